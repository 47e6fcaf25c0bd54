import type { Correction, TransactionMerchant } from '@cashflow/core/merchants/choices';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ownMerchants, typicalTransaction, type OwnMerchant } from '@/lib/db/merchantQueries';
import { createLogoStates, type LogoStates } from '@/lib/merchants/logoStates';
import type { Device } from '@/lib/sync/device';
import { useDevice, useDeviceState } from './useDevice';
import { useLedgerQuery, type LedgerResult } from './useLedgerQuery';
import { useBook } from './useLedgers';

export function useCorrection(ledgerId: string, merchantKey: string | null): Correction {
  return useBook(ledgerId).merchants.correctionOf(merchantKey);
}

/** The server renames stored transactions later; reading the choice here makes a rename instant, offline too. */
export function useMerchantName(
  transaction: { ledgerId: string } & Pick<TransactionMerchant, 'merchantKey' | 'merchantName'>,
): string | null {
  return useCorrection(transaction.ledgerId, transaction.merchantKey).name ?? transaction.merchantName;
}

export function useShowsLogos(ledgerId: string): boolean {
  return useDeviceState(({ ledgers }) =>
    ledgers.some(({ id, showMerchantLogos }) => id === ledgerId && showMerchantLogos),
  );
}

const logoStatesByDevice = new WeakMap<Device, LogoStates>();

export function useLogoStates(): LogoStates {
  return logoStatesOf(useDevice());
}

function logoStatesOf(device: Device): LogoStates {
  const states =
    logoStatesByDevice.get(device) ??
    createLogoStates(device.store.getState().user.id, AsyncStorage, device.store);
  logoStatesByDevice.set(device, states);
  return states;
}

/** Null when the ledger has no transaction with this merchant. */
export function useTypicalTransaction(
  ledgerId: string,
  merchantKey: string,
  type: Direction = 'expense',
): LedgerResult<Transaction | null> {
  return useLedgerQuery(ledgerId, ['typicalTransaction', merchantKey, type], (scope) =>
    typicalTransaction(scope, merchantKey, type),
  );
}

export function useOwnMerchants(ledgerId: string, enabled: boolean): LedgerResult<OwnMerchant[]> {
  return useLedgerQuery(ledgerId, ['ownMerchants'], ownMerchants, { enabled });
}
