import type { EntryMerchant } from '@cashflow/core/merchants/choices';
import type { MerchantChoice, Transaction } from '@cashflow/core/model/rows';
import { typicalEntry } from '@/lib/db/merchantQueries';
import { useDeviceState } from './useDevice';
import { useLedgerQuery, type LedgerResult } from './useLedgerQuery';
import { useRecords } from './useLedgers';

export function useMerchantChoice(ledgerId: string, merchantKey: string | null): MerchantChoice | undefined {
  return useRecords(ledgerId, 'merchantChoice').find((choice) => choice.merchantKey === merchantKey);
}

/** The server renames stored entries later; reading the choice here makes a rename instant, offline too. */
export function useMerchantName(
  entry: { ledgerId: string } & Pick<EntryMerchant, 'merchantKey' | 'merchantName'>,
): string | null {
  return useMerchantChoice(entry.ledgerId, entry.merchantKey)?.name ?? entry.merchantName;
}

export function useShowsLogos(ledgerId: string): boolean {
  return useDeviceState(({ ledgers }) =>
    ledgers.some(({ id, showMerchantLogos }) => id === ledgerId && showMerchantLogos),
  );
}

/** Null when the ledger has no entry with this merchant. */
export function useTypicalEntry(ledgerId: string, merchantKey: string): LedgerResult<Transaction | null> {
  return useLedgerQuery(ledgerId, ['typicalEntry', merchantKey], (scope) => typicalEntry(scope, merchantKey));
}
