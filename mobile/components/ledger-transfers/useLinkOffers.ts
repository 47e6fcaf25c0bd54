import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { MatchingRows } from '@cashflow/core/ledgers/ledgerTransfers';
import { linkOffers } from '@cashflow/core/ledgers/matchingRows';
import type { Ledger } from '@cashflow/core/model/rows';
import { useWritableLedgers } from '@/components/ledgers/LedgerPill';
import { useDeviceState } from '@/hooks/useDevice';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { oppositeRows } from '@/lib/db/ledgerTransferQueries';

/** Rows of this ledger and of another in its currency that look like the two sides of one transfer. */
export function useLinkOffers(ledger: Ledger, since: CalendarDate): MatchingRows[] {
  const others = useWritableLedgers().filter(
    ({ id, currency }) => id !== ledger.id && currency === ledger.currency,
  );
  const otherIds = others.map(({ id }) => id);
  const enabled = !useReadOnlyReason(ledger) && others.length > 0;
  // A query is read again when its own ledger changes. The cursors do the same for the others.
  const cursors = useDeviceState(({ progress }) => otherIds.map((id) => progress[id]?.cursor).join());
  const { data } = useLedgerQuery(
    ledger.id,
    ['linkOffers', since, otherIds, cursors],
    async (scope) => linkOffers(await oppositeRows(scope, otherIds, since), [ledger, ...others]),
    { enabled, keepPrevious: true, minor: true },
  );
  return (enabled && data) || [];
}
