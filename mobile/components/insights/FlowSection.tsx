import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import type { Ledger } from '@cashflow/core/model/rows';
import { flowGraphOf, type Stream } from '@cashflow/core/trends/flow';
import { totalsOf } from '@cashflow/core/trends/overview';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlowDiagram, type FlowItem } from '@/components/charts/FlowDiagram';
import { flowLayout, type FlowShare } from '@/components/charts/flowLayout';
import { FlowRibbons } from '@/components/charts/FlowRibbons';
import { useWidth } from '@/components/charts/useWidth';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useUser } from '@/hooks/useLedgers';
import { moneyLabel } from '@/lib/locale/money';
import { openPaywall } from '@/lib/navigation/paywall';
import { SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { openFigure } from '@/lib/trends/links';
import type { SectionProps } from './OverviewSections';

const TITLE = 'Money flow';
const MOST_STREAMS_AT_FIRST = 7;

export function useHasFlow(ledger: Ledger): boolean {
  return useUser().isPro || ledger.ownerIsPro;
}

export function FlowSection(props: SectionProps): ReactNode {
  return useHasFlow(props.ledger) ? <Flow {...props} /> : <LockedFlow />;
}

function Flow({ ledger, overview: { range, totals } }: SectionProps): ReactNode {
  const colors = useColors();
  const lookOf = useCategoryLook(ledger.id);
  const [asList, setAsList] = useState(hasLargeText);
  const [unfolded, setUnfolded] = useState(false);
  const graph = flowGraphOf(totalsOf(totals.whole), unfolded || asList ? Infinity : MOST_STREAMS_AT_FIRST);

  function itemOf(stream: Stream): FlowItem {
    const amount = {
      amountMinor: stream.amountMinor,
      figure: moneyLabel(stream.amountMinor, ledger.currency),
    };
    if (stream.kind === 'category' || stream.kind === 'refunded') {
      const { type, categoryId } = stream;
      const { name: category, color } = lookOf(categoryId);
      const name = stream.kind === 'refunded' ? `${category}, refunded` : category;
      return { ...amount, name, color, onPress: () => openFigure(range, { type, categoryId }) };
    }
    if (stream.kind === 'folded') {
      return {
        ...amount,
        name: `${stream.categories} more…`,
        color: colors.muted,
        onPress: () => setUnfolded(true),
      };
    }
    const look =
      stream.kind === 'saved'
        ? { name: 'Saved', color: colors.incomeBar }
        : { name: 'Overspent', color: colors.expenseBar };
    return { ...amount, ...look, onPress: () => openFigure(range) };
  }

  const sides = { inflows: graph.inflows.map(itemOf), outflows: graph.outflows.map(itemOf) };
  const total = moneyLabel(graph.totalMinor, ledger.currency);
  const toggle = { label: asList ? 'Show diagram' : 'Show list', onPress: () => setAsList(!asList) };
  return (
    <>
      <SectionHeading title={TITLE} action={graph.totalMinor > 0 ? toggle : undefined} />
      {graph.totalMinor === 0 ? (
        <Card>
          <Empty
            icon="chart-sankey"
            title="No money moved in this period"
            message="Choose another period, or a longer one."
          />
        </Card>
      ) : asList ? (
        <>
          <FlowList title="From" total={total} items={sides.inflows} />
          <FlowList title="To" total={total} items={sides.outflows} />
        </>
      ) : (
        <Card>
          <View style={styles.sides}>
            <Text variant="label" tone="muted">
              From
            </Text>
            <Text variant="label" tone="muted">
              To
            </Text>
          </View>
          <FlowDiagram {...sides} />
          {unfolded && <Button compact kind="text" label="Show fewer" onPress={() => setUnfolded(false)} />}
        </Card>
      )}
    </>
  );
}

function FlowList({ title, total, items }: { title: string; total: string; items: FlowItem[] }): ReactNode {
  return (
    <>
      <Note>{`${title} · ${total}`}</Note>
      <Group>
        {items.map(({ name, figure, onPress }, index) => (
          <Row
            key={index}
            title={name}
            value={
              <Text weight="bold" tabular>
                {figure}
              </Text>
            }
            onPress={onPress}
          />
        ))}
      </Group>
    </>
  );
}

const { cyan, purple, indigo, teal, orange, amber } = PALETTE;
const sketch = (...amounts: number[]): FlowShare[] =>
  amounts.map((amountMinor) => ({ amountMinor, room: 0 }));

/** An illustration, drawn from no one's figures. */
export function LockedFlow(): ReactNode {
  const [width, measuring] = useWidth();
  return (
    <>
      <SectionHeading title={TITLE} />
      <Card>
        <View {...measuring} aria-hidden style={styles.preview}>
          {width > 0 && (
            <FlowRibbons
              layout={flowLayout(sketch(8, 2), sketch(4, 3, 2, 1), width)}
              width={width}
              colors={[cyan, purple, indigo, teal, orange, amber]}
            />
          )}
        </View>
        <Empty
          icon="lock-outline"
          title="Unlock the flow diagram"
          message="Follow your income into each category, and see what is left."
          action={{ label: 'Upgrade to Pro', onPress: () => openPaywall('flow') }}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -SPACE.tight },
  preview: { opacity: 0.6, marginBottom: -SPACE.card },
});
