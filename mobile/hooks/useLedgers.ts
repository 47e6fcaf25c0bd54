import type { Ledger, RecordKind, RecordRows, User } from '@cashflow/core/model/rows';
import { readOnlyReason, type ReadOnlyReason } from '@cashflow/core/plans/access';
import { createContext, use } from 'react';
import { EMPTY_BOOK, type LedgerBook } from '@/lib/db/book';
import { useSession } from '@/lib/session/store';
import { useDeviceState } from './useDevice';

export function useUser(): User {
  return useDeviceState(({ user }) => user);
}

/** In the user's order, archived ones included. */
export function useLedgers(): Ledger[] {
  return useDeviceState(({ ledgers }) => ledgers);
}

/** Undefined for a ledger that the user cannot open. */
export function useLedger(id: string | null): Ledger | undefined {
  return useDeviceState(({ ledgers }) => (id ? ledgers.find((ledger) => ledger.id === id) : undefined));
}

/** Given where a screen may lag behind a switch of ledger. */
export const ShownLedgerId = createContext<string | undefined>(undefined);

/** For screens behind the guard that asks for a first ledger. */
export function useCurrentLedger(): Ledger {
  const shownId = use(ShownLedgerId);
  const ledger = useDeviceState(
    ({ ledgers, currentLedger }) => ledgers.find(({ id }) => id === shownId) ?? currentLedger,
  );
  if (!ledger) throw new Error('This screen needs a ledger.');
  return ledger;
}

export function useBook(ledgerId: string): LedgerBook {
  return useDeviceState(({ books }) => books[ledgerId] ?? EMPTY_BOOK);
}

/** A ledger's live rows of one kind. */
export function useRecords<K extends RecordKind>(ledgerId: string, kind: K): RecordRows[K][] {
  return useBook(ledgerId).rows[kind];
}

/** Why edit controls are hidden in this ledger; null when they are shown. */
export function useReadOnlyReason(ledger: Ledger): ReadOnlyReason | 'expired' | null {
  const expired = useSession((session) => session.expired);
  return expired ? 'expired' : readOnlyReason(ledger);
}
