import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { moneyLabel } from '@/lib/locale/money';
import { textScale } from '@/lib/theme/platformText';
import { SPACE, TOUCH } from '@/lib/theme/tokens';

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
  /** Many keys line up in columns; a few take the width they need. */
  width?: DimensionValue;
  onPress?: () => void;
}

const LONGEST_NAME_IN_A_COLUMN = 15;

/** Names each line but the lead, with its value in the slot being read. */
export function Legend({ model, selected }: { model: ChartModel; selected: number }): ReactNode {
  const { text } = useColors();
  const { guide, currency } = model;
  const others = model.series.filter((series) => series !== leadOf(model));
  if (others.length === 0 && !guide) return null;
  const columnWidth = others.some(({ name }) => name.length * textScale() > LONGEST_NAME_IN_A_COLUMN)
    ? '100%'
    : '49%';
  return (
    <View style={styles.legend}>
      {others.map(({ name, nameAt, color, mark, shape, values, onOpen }, index) => {
        const value = values[selected] ?? null;
        return (
          <Key
            key={index}
            name={nameAt?.(selected) ?? name}
            width={others.length > 2 ? columnWidth : undefined}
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

function Key({ name, figure, color, dashes, shape, width, onPress }: KeyProps): ReactNode {
  const layout = [styles.key, { width }];
  const content = (
    <>
      <Svg width={20} height={18} style={styles.swatch}>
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

  key: { maxWidth: '100%', minHeight: TOUCH, flexDirection: 'row', gap: SPACE.tight },
  swatch: { flexShrink: 0 },
  words: { flexShrink: 1 },
});
