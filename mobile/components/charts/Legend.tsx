import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { figureOf, leadOf, type ChartModel, type PointShape } from '@/lib/charts/model';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE, TOUCH } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { DASHES } from './LineMarks';
import { Point } from './victory';

interface KeyProps {
  name: string;
  figure: string;
  color: string;
  dashes?: string;
  shape?: PointShape;
  /** Whether it ever opens anything, so that its height holds still while the reader drags. */
  opens?: boolean;
  onPress?: () => void;
}

/** Names each line but the lead, with its value in the slot being read. */
export function Legend({ model, selected }: { model: ChartModel; selected: number }): ReactNode {
  const { text } = useColors();
  const { guide, currency } = model;
  // A limit and its look back share one line here, for whichever applies in the slot.
  const limits = model.series.filter(({ mark }) => mark === 'limit');
  const limit = limits.find(({ values }) => values[selected] !== null) ?? limits[0];
  const others = model.series.filter(
    (series) => series !== leadOf(model) && (series.mark !== 'limit' || series === limit),
  );
  if (others.length === 0 && !guide) return null;
  return (
    <View>
      {others.map(({ name, nameAt, color, mark, dashed, shape, values, onOpen }, index) => {
        const value = values[selected] ?? null;
        return (
          <Key
            key={index}
            name={nameAt?.(selected) ?? name}
            figure={figureOf(value, currency)}
            color={color}
            dashes={mark === 'backdrop' || dashed ? DASHES.backdrop : undefined}
            shape={shape}
            opens={!!onOpen}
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

function Key({ name, figure, color, dashes, shape, opens, onPress }: KeyProps): ReactNode {
  const layout = [styles.key, opens && styles.target];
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
      <Text variant="caption" tone="muted" style={styles.name}>
        {name}
      </Text>
      <Text variant="label" weight={opens ? 'bold' : 'medium'} tabular>
        {figure}
      </Text>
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
  key: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  target: { minHeight: TOUCH },
  swatch: { flexShrink: 0 },
  name: { flex: 1, minWidth: 0 },
});
