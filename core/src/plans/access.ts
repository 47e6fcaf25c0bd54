import type { Ledger, User } from '../model/rows';

export type ReadOnlyReason = 'viewer' | 'locked' | 'archived';

/** Why the app offers no edit controls in a ledger; null when it does. */
export function readOnlyReason(
  ledger: Pick<Ledger, 'role' | 'locked' | 'archivedAt'>,
): ReadOnlyReason | null {
  if (ledger.role === 'viewer') return 'viewer';
  if (ledger.locked) return 'locked';
  return ledger.archivedAt ? 'archived' : null;
}

type Orderable = Pick<Ledger, 'id' | 'createdAt'>;

/** The user's own order; ledgers they have not placed follow, oldest first. */
export function inUserOrder<T extends Orderable>(
  ledgers: readonly T[],
  user: Pick<User, 'ledgerOrder'>,
): T[] {
  const place = ({ id }: T): number =>
    user.ledgerOrder.includes(id) ? user.ledgerOrder.indexOf(id) : ledgers.length + user.ledgerOrder.length;
  return [...ledgers].sort(
    (a, b) => place(a) - place(b) || a.createdAt.localeCompare(b.createdAt) || a.id.localeCompare(b.id),
  );
}

/** The ledger the user chose as default, else their oldest. */
export function defaultLedgerOf<T extends Orderable>(
  ledgers: readonly T[],
  user: Pick<User, 'defaultLedgerId'>,
): T | undefined {
  return (
    ledgers.find(({ id }) => id === user.defaultLedgerId) ?? inUserOrder(ledgers, { ledgerOrder: [] })[0]
  );
}
