import type { WritableFields } from '../model/writable';
import { change, changeAll, type Change } from '../sync/operations';
import { DEFAULT_CATEGORIES, type CategorySeed } from './categorySets';

export type LedgerDraft = { id: string } & Pick<WritableFields['ledger'], 'name' | 'currency'> &
  Partial<WritableFields['ledger']>;

/** The changes that create a ledger with its first categories, on a device or on the server. */
export function newLedgerChanges(
  ledger: LedgerDraft,
  newId: () => string,
  categories: readonly CategorySeed[] = DEFAULT_CATEGORIES,
): Change[] {
  const rows = categories.map((category, position) => ({ ...category, id: newId(), position }));
  return [change('ledger', ledger.id, ledger), changeAll('category', ledger.id, rows)];
}
