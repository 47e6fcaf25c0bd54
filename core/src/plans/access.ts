import type { Ledger, User } from '../model/rows';

export type ReadOnlyReason = 'viewer' | 'locked' | 'archived';

/** Why the app offers no edit controls in a ledger; null when it does. */
export function readOnlyReason(
  ledger: Pick<Ledger, 'role' | 'locked' | 'archivedAt'>,
): ReadOnlyReason | null {
  if (ledger.role === 'viewer') return 'viewer';
  if (ledger.archivedAt) return 'archived';
  return ledger.locked ? 'locked' : null;
}

type Orderable = Pick<Ledger, 'id' | 'createdAt' | 'role'>;

/** The user's own order; ledgers they have not placed follow: their own, then shared ones, oldest first. */
export function inUserOrder<T extends Orderable>(
  ledgers: readonly T[],
  user: Pick<User, 'ledgerOrder'>,
): T[] {
  const place = ({ id }: T): number =>
    user.ledgerOrder.includes(id) ? user.ledgerOrder.indexOf(id) : ledgers.length + user.ledgerOrder.length;
  const shared = ({ role }: T): number => Number(role !== 'owner');
  return [...ledgers].sort(
    (a, b) =>
      place(a) - place(b) ||
      shared(a) - shared(b) ||
      a.createdAt.localeCompare(b.createdAt) ||
      a.id.localeCompare(b.id),
  );
}

/** The ledger the user chose as default, else the oldest that they own. */
export function defaultLedgerOf<T extends Orderable>(
  ledgers: readonly T[],
  user: Pick<User, 'defaultLedgerId'>,
): T | undefined {
  return (
    ledgers.find(({ id }) => id === user.defaultLedgerId) ?? inUserOrder(ledgers, { ledgerOrder: [] })[0]
  );
}
