import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { textScale } from '@/lib/theme/platformText';
import { TOUCH } from '@/lib/theme/tokens';
import { BAR_WIDTH, flowLayout, type FlowShare } from './flowLayout';
import { FlowRibbons } from './FlowRibbons';
import { useWidth } from './useWidth';

export interface FlowItem {
  name: string;
  amountMinor: number;
  figure: string;
  color: string;
  onPress: () => void;
}

interface Props {
  inflows: readonly FlowItem[];
  outflows: readonly FlowItem[];
}

const LINE_HEIGHT = 18;
const LETTER_WIDTH = 8;
const MOST_NAME_LINES = 3;
/** Between a name and its figure, where a thin ribbon runs. */
const RIBBON_ROOM = 4;
const LANE_MARGIN = 8;

export function FlowDiagram({ inflows, outflows }: Props): ReactNode {
  const [width, measuring] = useWidth();
  const labelWidth = width / 2 - BAR_WIDTH;
  const textWidth = (labelWidth - 2 * BAR_WIDTH) / textScale();
  const items = [...inflows, ...outflows];

  function shareOf({ name, amountMinor }: FlowItem): FlowShare {
    const nameLines = Math.ceil((name.length * LETTER_WIDTH) / textWidth);
    const lines = Math.min(MOST_NAME_LINES, nameLines) + 1;
    return {
      amountMinor,
      room: Math.max(TOUCH, lines * LINE_HEIGHT * textScale() + RIBBON_ROOM + LANE_MARGIN),
    };
  }

  const layout = width > 0 && flowLayout(inflows.map(shareOf), outflows.map(shareOf), width);
  return (
    <View {...measuring} role="group" aria-label="Flow diagram">
      {layout && <FlowRibbons layout={layout} width={width} colors={items.map(({ color }) => color)} />}
      {layout &&
        items.map(({ name, figure, onPress }, index) => {
          const align = index < inflows.length ? undefined : 'right';
          return (
            <Touchable
              key={index}
              aria-label={`${name}, ${figure}`}
              onPress={onPress}
              style={[
                styles.label,
                align ? styles.out : styles.in,
                layout.bands[index]?.lane,
                { width: labelWidth },
              ]}
            >
              <Text variant="label" align={align} numberOfLines={MOST_NAME_LINES}>
                {name}
              </Text>
              <Text
                variant={figure.length * LETTER_WIDTH > textWidth ? 'micro' : 'label'}
                weight="bold"
                align={align}
                tabular
              >
                {figure}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', justifyContent: 'center', gap: RIBBON_ROOM },
  in: { left: 0, paddingLeft: 2 * BAR_WIDTH },
  out: { right: 0, paddingRight: 2 * BAR_WIDTH },
});
