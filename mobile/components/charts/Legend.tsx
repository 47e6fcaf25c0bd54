import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE, TOUCH } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { DASHES } from './LineMarks';
import { leadOf, type ChartModel, type PointShape } from './model';
import { Point } from './victory';

interface KeyProps {
  name: string;
  figure: string;
  color: string;
  dashes?: string;
  shape?: PointShape;
  /** Many keys line up in two columns; a few take the width they need. */
  inGrid?: boolean;
  onPress?: () => void;
}

/** Names each line but the lead, with its value in the slot being read. */
export function Legend({ model, selected }: { model: ChartModel; selected: number }): ReactNode {
  const { text } = useColors();
  const { guide, currency } = model;
  const others = model.series.filter((series) => series !== leadOf(model));
  if (others.length === 0 && !guide) return null;
  return (
    <View style={styles.legend}>
      {others.map(({ name, nameAt, color, mark, shape, values, onOpen }, index) => {
        const value = values[selected] ?? null;
        return (
          <Key
            key={index}
            name={nameAt?.(selected) ?? name}
            inGrid={others.length > 2}
            figure={value === null ? '–' : moneyLabel(value, currency)}
            color={color}
            dashes={mark === 'backdrop' ? DASHES.backdrop : undefined}
            shape={shape}
            onPress={onOpen && value !== null ? () => onOpen(selected) : undefined}
          />
        );
      })}
      {guide && (
        <Key
          name={guide.name}
          figure={moneyLabel(guide.value, currency)}
          color={text}
          dashes={DASHES.guide}
        />
      )}
    </View>
  );
}

function Key({ name, figure, color, dashes, shape, inGrid, onPress }: KeyProps): ReactNode {
  const layout = [styles.key, inGrid && styles.inGrid];
  const content = (
    <>
      <Svg width={20} height={18}>
        <Line
          x1={1}
          x2={19}
          y1={9}
          y2={9}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={dashes}
        />
        {shape && <Point x={10} y={9} symbol={shape} size={3.75} style={{ fill: color }} />}
      </Svg>
      <View style={styles.words}>
        <Text variant="caption" tone="muted">
          {name}
        </Text>
        <Text variant="strong" tabular>
          {figure}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View style={layout}>{content}</View>;
  return (
    <Touchable aria-label={`${name}, ${figure}`} onPress={onPress} style={layout}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 4 },
  inGrid: { width: hasLargeText() ? '100%' : '49%' },
  key: { maxWidth: '100%', minHeight: TOUCH, flexDirection: 'row', gap: SPACE.tight },
  words: { flexShrink: 1 },
});
