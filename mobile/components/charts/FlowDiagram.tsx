import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { textScale } from '@/lib/theme/platformText';
import { TOUCH } from '@/lib/theme/tokens';
import { BAR_WIDTH, flowLayout, type FlowBand } from './flowLayout';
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

export function FlowDiagram({ inflows, outflows }: Props): ReactNode {
  const [width, measuring] = useWidth();
  const labelWidth = width / 2 - 3 * BAR_WIDTH;
  const items = [...inflows, ...outflows];
  const longest = Math.max(...items.map(({ name }) => name.length));
  const nameLines = Math.min(3, Math.ceil((longest * 7.5 * textScale()) / labelWidth));
  const labelHeight = Math.max(TOUCH, (nameLines + 1) * LINE_HEIGHT * textScale() + 8);
  const amounts = (side: readonly FlowItem[]): number[] => side.map(({ amountMinor }) => amountMinor);
  const layout = width > 0 && flowLayout(amounts(inflows), amounts(outflows), width, labelHeight);

  const labels = (side: readonly FlowItem[], bands: FlowBand[], edge: 'left' | 'right'): ReactNode =>
    side.map(({ name, figure, onPress }, index) => {
      const { y = 0, height = 0 } = bands[index] ?? {};
      const align = edge === 'right' ? edge : undefined;
      const place = {
        [edge]: 0,
        top: y - labelHeight,
        height: labelHeight + height,
        paddingBottom: height + 2,
      };
      return (
        <Touchable
          key={index}
          aria-label={`${name}, ${figure}`}
          onPress={onPress}
          style={[styles.label, place, { width: labelWidth }]}
        >
          <Text variant="label" align={align} numberOfLines={3}>
            {name}
          </Text>
          <Text variant="label" weight="bold" align={align} tabular>
            {figure}
          </Text>
        </Touchable>
      );
    });

  return (
    <View {...measuring} role="group" aria-label="Flow diagram">
      {layout && (
        <>
          <FlowRibbons layout={layout} width={width} colors={items.map(({ color }) => color)} />
          {labels(inflows, layout.inflows, 'left')}
          {labels(outflows, layout.outflows, 'right')}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', justifyContent: 'flex-end' } });
