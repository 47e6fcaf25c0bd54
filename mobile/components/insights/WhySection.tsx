import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import type { Basis, Comparison } from '@cashflow/core/trends/comparison';
import type { Subject } from '@cashflow/core/trends/points';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { loadExplanation, type ExplainedChange } from '@/lib/db/explanationQueries';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';
import { BASIS_NAMES, differenceSentence, visitsOrPrices } from '@/lib/trends/explanationWording';
import { spanLabel } from '@/lib/trends/wording';
import { CauseRow, RestRow } from './CauseRow';

interface Props {
  ledger: Ledger;
  subject: Subject;
  comparisons: readonly Comparison[];
  today: CalendarDate;
}

/** The few merchants and purchases that make up the difference from an earlier period. */
export function WhySection({ ledger, subject, comparisons, today }: Props): ReactNode {
  const [basis, setBasis] = useState<Basis>('previous');
  const comparison = comparisons.find((each) => each.basis === basis) ?? comparisons[0];
  const { data, error } = useLedgerQuery(
    ledger.id,
    ['explanation', subject, comparison],
    async (scope) => (comparison ? loadExplanation(scope, subject, comparison) : null),
    { keepPrevious: true },
  );
  const isBare = data?.causes.length === 0 && data.now.amountMinor === 0 && comparisons.length === 1;
  if (!comparison || isBare) return null;
  return (
    <>
      <SectionHeading title="Why it changed" />
      {error ? (
        <Failure error={error} />
      ) : !data ? (
        <Skeleton height={320} />
      ) : (
        <Group>
          <View style={styles.lead}>
            <Answer explained={data} currency={ledger.currency} today={today} />
            {comparisons.length > 1 && (
              <Segmented
                label="Compared with"
                options={comparisons.map((each) => ({ value: each.basis, label: BASIS_NAMES[each.basis] }))}
                value={comparison.basis}
                onChange={setBasis}
              />
            )}
          </View>
          {data.causes.map((cause, index) => (
            <CauseRow key={index} ledger={ledger} explained={data} cause={cause} />
          ))}
          {data.restMinor !== 0 && <RestRow explained={data} currency={ledger.currency} />}
        </Group>
      )}
    </>
  );
}

function Answer({
  explained,
  currency,
  today,
}: {
  explained: ExplainedChange;
  currency: string;
  today: CalendarDate;
}): ReactNode {
  const { comparison, subject, now, before } = explained;
  const usual =
    comparison.basis === 'usual' ? `, the median of ${comparison.earlier.length} earlier periods` : '';
  const sentences = [
    `${moneyLabel(now.amountMinor, currency)} in ${spanLabel(comparison.now, today)}, against ${moneyLabel(before.amountMinor, currency)}${usual}`,
    comparison.isPart && 'Only the months that both periods have are compared',
    visitsOrPrices(explained, subject.type, currency),
  ];
  return (
    <View aria-live="polite" style={styles.answer}>
      <Text variant="heading">{differenceSentence(explained, comparison, currency, today)}</Text>
      <Text variant="caption" tone="muted">
        {sentences.filter(Boolean).join('. ')}.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { padding: SPACE.rowX, gap: SPACE.between },
  answer: { gap: 2 },
});
