import type { EntryMerchant } from '@cashflow/core/merchants/choices';
import type { MerchantChoice } from '@cashflow/core/model/rows';
import { useDeviceState } from './useDevice';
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
