import { idsAt, referencesOf } from '@cashflow/core/model/derived';
import type { Stamped, Transaction } from '@cashflow/core/model/rows';
import { MERGED_LISTS } from '@cashflow/core/sync/lists';
import { missingFields, stampOf } from '@cashflow/core/sync/merge';
import type { Change, Operation } from '@cashflow/core/sync/operations';
import { keyOf, type AnyRow, type EditedRow } from './edits';
import type { About } from './queue';
import type { RecordCache } from './recordCache';

// What is added to a user's changes, from the rows as they see them, before they are queued.

type Shown = ReadonlyMap<string, AnyRow>;
type Patch = { id: string } & Record<string, unknown>;

/** How many of an action's transactions the Sync screen names. */
export const NAMED_ROWS = 10;

/** A stamp later than any that this device has seen on the fields it is about to write. */
export function stampAfter(now: number, edited: readonly EditedRow[], shown: Shown): number {
  let at = now;
  for (const row of edited) {
    const held = shown.get(keyOf(row)) as Stamped | undefined;
    const fields = Object.assign({}, ...row.edits.map((edit) => edit.fields)) as object;
    if (held) for (const field of Object.keys(fields)) at = Math.max(at, stampOf(held.stamps, field) + 1);
    else if (missingFields(row.kind, fields).length > 0)
      throw new Error('That item is no longer in this ledger.');
  }
  return at;
}

/** Bringing back a moved transaction would count it twice, unless the same action deletes its copy. */
export function refuseSecondPlace(edited: readonly EditedRow[], shown: Shown): void {
  const named = new Set(edited.map(({ id }) => id));
  for (const row of edited) {
    const held = shown.get(keyOf(row)) as Partial<Transaction> | undefined;
    const isMoved = held?.deletedAt && held.movedToId && !named.has(held.movedToId);
    if (isMoved && row.edits.some(({ fields }) => fields.deletedAt === null))
      throw new Error('This transaction was moved to another ledger. Change it there.');
  }
}

/** Says what the author had seen, so that tags merge and a deletion that missed an edit can be told. */
export function withWhatWasSeen(change: Change, shown: Shown): Change {
  const rows = (change.rows as Patch[]).map((patch) => {
    const held = shown.get(keyOf({ kind: change.kind, id: patch.id })) as (Stamped & Patch) | undefined;
    if (!held) return patch;
    const lists = [...MERGED_LISTS.keys()].filter((field) => patch[field]);
    return {
      ...(lists.length > 0 && { seen: Object.fromEntries(lists.map((field) => [field, held[field]])) }),
      ...(change.kind === 'transaction' && patch.deletedAt
        ? { deletedAsOf: Math.max(...Object.values(held.stamps)) }
        : {}),
      ...patch,
    };
  });
  return { ...change, rows } as Change;
}

export function aboutOperation({ changes }: Operation, shown: Shown, cache: RecordCache): About {
  const about: About = { names: {}, transactions: {} };
  for (const { kind, ledgerId, rows } of changes) {
    if (!ledgerId) continue;
    about.names[ledgerId] = cache.one('ledger', ledgerId)?.name;
    if (kind !== 'transaction') continue;
    const named = rows.slice(0, NAMED_ROWS).flatMap(({ id }) => {
      const held = shown.get(keyOf({ kind, id })) as Transaction | undefined;
      if (!held) return [];
      const { amountMinor, date, categoryId, note, merchantName } = held;
      return (about.transactions[id] = { amountMinor, date, categoryId, note, merchantName });
    });
    for (const target of ['category', 'tag'] as const) {
      const places = referencesOf(kind, target);
      for (const id of new Set([...rows, ...named].flatMap((row) => idsAt(row, places))))
        about.names[id] = cache.get({ kind: target, id, ledgerId })?.name;
    }
  }
  return about;
}
