import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { textScale } from '@/lib/theme/platformText';
import { TOUCH } from '@/lib/theme/tokens';
import { flowLayout, type FlowShare } from './flowLayout';
import { FlowRibbons } from './FlowRibbons';
import { INSET, useWidth } from './useWidth';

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
const LETTER_WIDTH = 7.6;
const MOST_NAME_LINES = 3;
const LANE_MARGIN = 8;
const LABEL_GAP = 6;
const NARROWEST_RIBBONS = 72;

/** What a column needs for its figures, and for its names to wrap between words. */
function wantedWidth(items: readonly FlowItem[]): number {
  const letters = items
    .flatMap(({ name, figure }) => [figure, ...name.split(' ')])
    .map(({ length }) => length);
  return Math.max(TOUCH, Math.max(0, ...letters) * LETTER_WIDTH * textScale() + LABEL_GAP);
}

/** The labels have a column on either side, and the ribbons run between them, so the two never meet. */
export function FlowDiagram({ inflows, outflows }: Props): ReactNode {
  const [width, measuring] = useWidth(INSET.inCard);
  const wanted = { in: wantedWidth(inflows), out: wantedWidth(outflows) };
  const squeeze = Math.min(1, (width - NARROWEST_RIBBONS) / (wanted.in + wanted.out));
  const columns = { in: wanted.in * squeeze, out: wanted.out * squeeze };
  const between = width - columns.in - columns.out;
  const variant = squeeze < 1 ? 'micro' : 'label';
  const items = [...inflows, ...outflows];

  function shareOf({ name, amountMinor }: FlowItem, column: number): FlowShare {
    const nameLines = Math.ceil((name.length * LETTER_WIDTH * textScale()) / (column - LABEL_GAP + 1));
    const lines = Math.min(MOST_NAME_LINES, nameLines) + 1;
    return { amountMinor, room: Math.max(TOUCH, lines * LINE_HEIGHT * textScale() + LANE_MARGIN) };
  }

  const layout =
    width > 0 &&
    flowLayout(
      inflows.map((item) => shareOf(item, columns.in)),
      outflows.map((item) => shareOf(item, columns.out)),
      between,
    );
  return (
    <View {...measuring} role="group" aria-label="Flow diagram">
      {layout && (
        <View style={{ marginLeft: columns.in }}>
          <FlowRibbons layout={layout} width={between} colors={items.map(({ color }) => color)} />
        </View>
      )}
      {layout &&
        items.map(({ name, figure, onPress }, index) => {
          const side = index < inflows.length ? 'in' : 'out';
          const align = side === 'in' ? 'right' : undefined;
          return (
            <Touchable
              key={index}
              aria-label={`${name}, ${figure}`}
              onPress={onPress}
              style={[styles.label, styles[side], layout.bands[index]?.lane, { width: columns[side] }]}
            >
              <Text variant={variant} align={align} numberOfLines={MOST_NAME_LINES}>
                {name}
              </Text>
              <Text variant={variant} weight="bold" align={align} tabular>
                {figure}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', justifyContent: 'center' },
  in: { left: 0, paddingRight: LABEL_GAP },
  out: { right: 0, paddingLeft: LABEL_GAP },
});
