import { MAX_TAGS_PER_ENTRY } from '../model/fields';
import type { Category, Transaction } from '../model/rows';
import { changeAll, type Change, type RowPatch } from '../sync/operations';

/** One action on several entries, with the action that takes it back. */
export interface UndoableEdit {
  changes: Change[];
  undo: Change[];
  /** How many entries it changes. */
  count: number;
}

type Editable = 'categoryId' | 'tagIds' | 'deletedAt';

/** Writes one field of the entries where it differs, so that other edits to them still merge. */
function setField<F extends Editable>(
  ledgerId: string,
  entries: readonly Transaction[],
  field: F,
  valueFor: (entry: Transaction) => Transaction[F],
): UndoableEdit {
  const rows: RowPatch<'transaction'>[] = [];
  const before: RowPatch<'transaction'>[] = [];
  for (const entry of entries) {
    const value = valueFor(entry);
    if (String(value) === String(entry[field])) continue;
    rows.push({ id: entry.id, [field]: value });
    before.push({ id: entry.id, [field]: entry[field] });
  }
  return {
    changes: [changeAll('transaction', ledgerId, rows)],
    undo: [changeAll('transaction', ledgerId, before)],
    count: rows.length,
  };
}

/** Income never takes an expense category, nor the reverse: those entries are left as they are. */
export function recategoriseEntries(
  entries: readonly Transaction[],
  { id, ledgerId, kind }: Pick<Category, 'id' | 'ledgerId' | 'kind'>,
): UndoableEdit {
  return setField(ledgerId, entries, 'categoryId', (entry) => (entry.type === kind ? id : entry.categoryId));
}

export function retagEntries(
  ledgerId: string,
  entries: readonly Transaction[],
  { add, remove }: { add: readonly string[]; remove: readonly string[] },
): UndoableEdit {
  return setField(ledgerId, entries, 'tagIds', (entry) => {
    const tagIds = [...new Set([...entry.tagIds.filter((id) => !remove.includes(id)), ...add])];
    if (tagIds.length > MAX_TAGS_PER_ENTRY) {
      throw new Error(`The transaction of ${entry.date} would have more than ${MAX_TAGS_PER_ENTRY} tags.`);
    }
    return tagIds;
  });
}

export function deleteEntries(ledgerId: string, entries: readonly Transaction[], now: string): UndoableEdit {
  return setField(ledgerId, entries, 'deletedAt', () => now);
}
