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
      place(a) - place(b) || shared(a) - shared(b) || (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1),
  );
}

/**
 * The ledger that the user chose as default, else the oldest that they own. An archived one is the last resort.
 * The default among their own ledgers stays editable without Pro. The SQL function `ledger_access` repeats
 * this, and a test holds the two equal.
 */
export function defaultLedgerOf<T extends Orderable & Pick<Ledger, 'archivedAt'>>(
  ledgers: readonly T[],
  user: Pick<User, 'defaultLedgerId'>,
): T | undefined {
  const active = ledgers.filter(({ archivedAt }) => !archivedAt);
  const ledgerOrder = user.defaultLedgerId ? [user.defaultLedgerId] : [];
  return inUserOrder(active.length > 0 ? active : ledgers, { ledgerOrder })[0];
}
