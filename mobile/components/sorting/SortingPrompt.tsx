import type { Direction, Ledger } from '@cashflow/core/model/rows';
import { sortingProgress, type SortingProgress } from '@cashflow/core/sorting/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import type { LedgerScope } from '@/lib/db/scope';
import { allTimeTotals, hasUnsortedMerchant } from '@/lib/db/sortingQueries';
import { moneyLabel } from '@/lib/locale/money';
import { SIDE_NAMES } from './wording';

async function mostToSort(
  scope: LedgerScope,
  above: number,
): Promise<(SortingProgress & { type: Direction }) | null> {
  const totals = await allTimeTotals(scope);
  for (const type of ['expense', 'income'] as const) {
    const progress = sortingProgress(totals, type);
    if (progress.uncategorisedPercent > above && (await hasUnsortedMerchant(scope, type)))
      return { ...progress, type };
  }
  return null;
}

interface Props {
  ledger: Ledger;
  /** Stays away while this percentage or less is uncategorised. */
  above?: number;
}

/** Says how much is uncategorised, and leads to sorting it. It says "all time", as it stands under one month's figures. */
export function SortingPrompt({ ledger, above = 0 }: Props): ReactNode {
  const writable = useReadOnlyReason(ledger) === null;
  const { data } = useLedgerQuery(ledger.id, ['mostToSort', above], (scope) => mostToSort(scope, above), {
    enabled: writable,
    ahead: true,
    minor: true,
  });
  if (!data || !writable) return null;
  const amount = moneyLabel(data.uncategorisedMinor, ledger.currency, { whole: true });
  return (
    <Group>
      <Row
        icon="shape-plus"
        title={`${data.uncategorisedPercent}% of ${SIDE_NAMES[data.type]} is uncategorised`}
        subtitle={`${amount} over all time. Sort it by merchant`}
        onPress={() => router.push('/sort')}
      />
    </Group>
  );
}
