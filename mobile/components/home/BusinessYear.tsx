import { ledgerYear, yearName } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/hooks/useToday';
import { dateLabel } from '@/lib/locale/dates';
import { useMatchingSum } from './useMatchingSum';

/** The profit of the business year so far. It opens Insights at that year. */
export function BusinessYear({ ledger }: { ledger: Ledger }): ReactNode {
  const year = ledgerYear(ledger, useToday(ledger));
  const range = { from: year.start, to: year.end };
  const sum = useMatchingSum(ledger.id, { ...range, status: 'posted' });
  if (!sum?.count) return null;
  return (
    <Group>
      <Row
        title={`Profit in ${yearName(year)}`}
        subtitle={`Since ${dateLabel(year.start, 'day')}`}
        value={<Money signed tone="sign" amountMinor={sum.netMinor} currency={ledger.currency} />}
        onPress={() => router.navigate({ pathname: '/insights', params: range })}
      />
    </Group>
  );
}
