import type { DateRange } from '@cashflow/core/calendar/dates';
import type { Direction, Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { rankedMerchants } from '@/lib/db/merchantQueries';
import { MerchantTotalRow } from './MerchantTotalRow';

const SHOWN = 3;

/** A period's largest merchants, and the way to all of them. */
export function TopMerchants({
  ledger,
  range,
  type,
}: {
  ledger: Ledger;
  range: DateRange;
  type: Direction;
}): ReactNode {
  const { data } = useLedgerQuery(
    ledger.id,
    ['largestMerchants', range, type],
    (scope) => rankedMerchants(scope, range, type, SHOWN),
    { keepPrevious: true },
  );
  if (!data?.length) return null;
  const open = (view: string): void =>
    router.push({ pathname: '/merchants', params: { view, from: range.start, to: range.end } });
  return (
    <>
      <SectionHeading title="Merchants" action={{ label: 'All merchants', onPress: () => open(type) }} />
      <Group>
        {data.map((merchant) => (
          <MerchantTotalRow
            key={merchant.merchantKey}
            merchant={merchant}
            type={type}
            currency={ledger.currency}
          />
        ))}
        {type === 'expense' && (
          <Row icon="calendar-sync" title="Regular payments" onPress={() => open('regular')} />
        )}
      </Group>
    </>
  );
}
