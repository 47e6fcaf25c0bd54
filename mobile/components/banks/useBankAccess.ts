import type { Ledger } from '@cashflow/core/model/rows';
import { useReadOnlyReason } from '@/hooks/useLedgers';

export interface BankAccess {
  /** Nothing syncs without the owner's Pro, or in an archived ledger. */
  paused: boolean;
  mayLink: boolean;
  maySync: boolean;
  /** Always open to the owner, so that a lapse never holds on to their credentials. */
  mayDisconnect: boolean;
}

export function useBankAccess(ledger: Ledger): BankAccess {
  const readOnly = useReadOnlyReason(ledger);
  const paused = !ledger.ownerIsPro || ledger.archivedAt !== null;
  const isOwner = ledger.role === 'owner';
  return {
    paused,
    mayLink: isOwner && !readOnly,
    maySync: !readOnly && !paused,
    mayDisconnect: isOwner && readOnly !== 'expired',
  };
}
