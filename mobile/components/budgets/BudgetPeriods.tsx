import { isBlank, recentRecord, RECORD_PERIODS, type BudgetRecord } from '@cashflow/core/budgets/history';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INSET, useWidth } from '@/components/charts/useWidth';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useBudgetHistories, useForecasts } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { balanceLabel, recordLabel } from '@/lib/budgets/wording';
import { SPACE } from '@/lib/theme/tokens';
import { PeriodRow } from './PeriodRow';
import { PeriodStrip } from './PeriodStrip';

const FIRST_ROWS = 6;
const MORE_ROWS = 12;

/** A budget's record, and its periods from the newest back. */
export function BudgetPeriods({ budget }: { budget: BudgetTimeline }): ReactNode {
  const today = useToday(useCurrentLedger());
  const [shown, setShown] = useState(FIRST_ROWS);
  const { data, error } = useBudgetHistories([budget], { last: Math.max(RECORD_PERIODS, shown + 1) });
  const forecast = useForecasts(data !== undefined)[budget.id];
  if (error) return <Failure error={error} />;
  if (!data) return <Skeleton height={180} />;

  const periods = data.histories[0]?.periods ?? [];
  const record = recentRecord(periods, today, data.firstTransactionDate);
  const newestFirst = periods
    .filter((each) => each.end >= today || !isBlank(each, data.firstTransactionDate))
    .reverse();
  if (newestFirst.length === 0) return null;

  return (
    <Group>
      {record.periods.length + record.lookBack.length > 0 && <RecordHeading record={record} />}
      {newestFirst.slice(0, shown).map((period) => (
        <PeriodRow
          key={period.start}
          budget={budget}
          period={period}
          forecast={period.end >= today ? forecast : undefined}
          usualBefore={newestFirst.find(
            (each) => each.start < period.start && !each.isException && !each.isCutShort,
          )}
        />
      ))}
      {newestFirst.length > shown && (
        <Button kind="text" label="Show earlier periods" onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </Group>
  );
}

function RecordHeading({ record }: { record: BudgetRecord }): ReactNode {
  const { currency } = useCurrentLedger();
  const [width, measuring] = useWidth(INSET.inCard);
  const { periods, lookBack, held, total } = record;
  const before =
    lookBack.length > 0 ? `. Before that, it would have held in ${held} of ${lookBack.length}` : '';
  return (
    <View style={styles.record}>
      <View {...measuring}>
        <Text variant="title">{recordLabel(record)}</Text>
        <Text variant="caption" tone="muted">
          {periods.length > 0
            ? `${balanceLabel(total, currency, true)} in total${before}`
            : 'A look back, from before you set this budget'}
        </Text>
      </View>
      <PeriodStrip periods={[...lookBack, ...periods]} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  record: { padding: SPACE.card, gap: SPACE.between },
});
