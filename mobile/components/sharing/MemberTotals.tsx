import type { DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { isShared, memberName } from '@cashflow/core/sharing/members';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useUser } from '@/hooks/useLedgers';
import { totalsByMember } from '@/lib/db/memberQueries';
import { moneyLabel } from '@/lib/locale/money';
import { transactionsHref } from '@/lib/transactions/filterParams';

interface Props {
  ledger: Ledger;
  range: DateRange;
  title: string;
}

/** In a shared ledger, the spending and the income that each member added. */
export function MemberTotals({ ledger, range, title }: Props): ReactNode {
  const user = useUser();
  const filter = { from: range.start, to: range.end };
  const { data: totals = [] } = useLedgerQuery(
    ledger.id,
    ['totalsByMember', filter],
    (scope) => totalsByMember(scope, filter),
    { enabled: isShared(ledger), keepPrevious: true },
  );
  if (!isShared(ledger) || totals.length === 0) return null;
  const spentMinor = totals.reduce((sum, { expenseMinor }) => sum + Math.max(0, expenseMinor), 0);
  return (
    <>
      <SectionHeading title={title} />
      <Group>
        {totals.map(({ userId, expenseMinor, incomeMinor }) => (
          <Row
            key={userId ?? ''}
            title={userId === user.id ? 'You' : memberName(ledger, userId)}
            subtitle={[
              expenseMinor > 0 && `${Math.round((100 * expenseMinor) / spentMinor)}% of spending`,
              incomeMinor !== 0 && `${moneyLabel(incomeMinor, ledger.currency)} in`,
            ]
              .filter(Boolean)
              .join(' · ')}
            value={<Money amountMinor={expenseMinor} currency={ledger.currency} />}
            trailing={null}
            onPress={
              userId ? () => router.push(transactionsHref({ ...filter, createdBy: userId })) : undefined
            }
          />
        ))}
      </Group>
    </>
  );
}
