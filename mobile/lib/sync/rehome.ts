import { fieldNames } from '@cashflow/core/model/allKinds';
import { idsAt, mapIds, referencesOf } from '@cashflow/core/model/derived';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { missingFields } from '@cashflow/core/sync/merge';
import { changeAll, type Change, type RowPatch } from '@cashflow/core/sync/operations';
import { sameName } from '@cashflow/core/text/fold';
import { resolveTags } from '@cashflow/core/transactions/tagging';
import type { LedgerBook } from '@/lib/db/book';
import type { LedgerScope } from '@/lib/db/scope';
import { readTransactionsById } from '@/lib/db/transactionRows';
import type { Device } from './device';
import { editsByRow } from './edits';
import type { LostWork } from './notices';
import type { About, QueuedOperation } from './queue';

// Ways to save work in another ledger than the one that it was meant for.

type Patch = RowPatch<'transaction'>;
type NameOf = (id: string) => string | undefined;

const CARRIED = new Set(['id', ...fieldNames('transaction', ({ move }) => move === 'carry')]);
const MONEY = new Set(fieldNames('transaction', ({ money, items }) => money ?? items?.amountMinor));
const MAX_HOPS = 20;

const only = (patch: Patch, keep: (field: string) => boolean): Patch =>
  Object.fromEntries(Object.entries(patch).filter(([field]) => keep(field))) as Patch;

const tagNamesIn = (changes: readonly Change[]): About['names'] =>
  Object.fromEntries(
    changes.flatMap(({ kind, rows }) => (kind === 'tag' ? rows.map(({ id, name }) => [id, name]) : [])),
  );

/** Categories and tags are matched by name. Tags that the ledger lacks are added to it. */
function changesIn(
  ledgerId: string,
  { rows }: LedgerBook,
  patches: Patch[],
  nameOf: NameOf,
  newId: () => string,
): Change[] {
  const [categoryPlaces, tagPlaces] = [
    referencesOf('transaction', 'category'),
    referencesOf('transaction', 'tag'),
  ];
  const tags = [
    ...new Set(patches.flatMap((patch) => idsAt(patch, tagPlaces).flatMap((id) => nameOf(id) ?? []))),
  ];
  const { tagIds, changes } = resolveTags(tags, ledgerId, rows.tag, newId);
  const categoryFor = (id: string): string | null =>
    rows.category.find(({ name }) => sameName(name, nameOf(id) ?? ''))?.id ?? null;
  const tagFor = (id: string): string | null => tagIds[tags.indexOf(nameOf(id) ?? '')] ?? null;
  const placed = patches.map((patch) =>
    mapIds(
      mapIds(
        only(patch, (field) => CARRIED.has(field)),
        categoryPlaces,
        categoryFor,
      ),
      tagPlaces,
      tagFor,
    ),
  );
  return [...changes, changeAll('transaction', ledgerId, placed)];
}

export interface Stranded {
  currency: string | undefined;
  /** Each new transaction, with the edits that were queued after it. */
  transactions: Patch[];
  /** The refused operations that are about nothing else. */
  operations: QueuedOperation[];
}

/** The new transactions of a refused operation. Undefined if it did something else, such as a move or an edit. */
export function strandedIn(
  refused: QueuedOperation,
  queue: readonly QueuedOperation[],
): Stranded | undefined {
  const transactionsOf = ({ operation }: QueuedOperation): string[] =>
    [...editsByRow([operation]).values()].flatMap(({ kind, id }) => (kind === 'transaction' ? id : []));
  const ids = new Set(transactionsOf(refused));
  const operations = queue.filter((queued) => {
    const named = queued.refusal && queued.place >= refused.place ? transactionsOf(queued) : [];
    return named.length > 0 && named.every((id) => ids.has(id));
  });
  const rows = [...editsByRow(operations.map(({ operation }) => operation)).values()].filter(
    ({ kind }) => kind === 'transaction',
  );
  const isNew = rows.every(
    ({ edits: [first] }) => first && missingFields('transaction', first.fields).length === 0,
  );
  const transactions = rows
    .map(({ edits }) => Object.assign({}, ...edits.map(({ fields }) => fields)) as Patch)
    .filter(({ deletedAt }) => !deletedAt);
  if (!isNew || transactions.length === 0) return undefined;
  return { currency: rows[0]?.edits[0]?.currency, transactions, operations };
}

/** The ledger must have the transactions' currency. */
export async function saveElsewhere(
  device: Device,
  { transactions, operations }: Stranded,
  ledger: Ledger,
  newId: () => string,
): Promise<void> {
  const names: About['names'] = Object.assign(
    {},
    ...operations.map(({ about }) => about?.names),
    tagNamesIn(operations.flatMap(({ operation }) => operation.changes)),
  );
  const copies = transactions.map((transaction) => ({ ...transaction, id: newId() }));
  await device.write(changesIn(ledger.id, device.scope(ledger.id).book, copies, (id) => names[id], newId));
  for (const queued of operations) await device.discard(queued);
}

async function whereItWent({ db }: LedgerScope, id: string): Promise<Transaction | undefined> {
  let [row] = await readTransactionsById(db, [id]);
  for (let hop = 0; row?.deletedAt && row.movedToId && hop < MAX_HOPS; hop++)
    [row] = await readTransactionsById(db, [row.movedToId]);
  return row?.deletedAt ? undefined : row;
}

export async function wasMoved({ db }: LedgerScope, id: string): Promise<boolean> {
  return (await readTransactionsById(db, [id])).some(({ movedToId }) => movedToId);
}

/** Makes edits that were meant for a ledger's transactions in the ledgers that they were moved to. */
export async function applyWhereMoved(
  device: Device,
  ledgerId: string,
  edits: readonly Change[],
  newId: () => string,
): Promise<void> {
  const { ledgers } = device.store.getState();
  const currencyOf = (id: string): string | undefined => ledgers.find((ledger) => ledger.id === id)?.currency;
  const scope = device.scope(ledgerId);
  const newTags = tagNamesIn(edits);
  const nameOf: NameOf = (id) =>
    (scope.book.categoriesById.get(id) ?? scope.book.tagsById.get(id))?.name ?? newTags[id];
  const byLedger = new Map<string, Patch[]>();
  for (const patch of edits.flatMap(({ kind, rows }) => (kind === 'transaction' ? rows : []))) {
    const moved = await whereItWent(scope, patch.id);
    if (!moved) throw new Error('This transaction was moved, and is not in any ledger that you can open.');
    if (
      currencyOf(moved.ledgerId) !== currencyOf(ledgerId) &&
      Object.keys(patch).some((field) => MONEY.has(field))
    )
      throw new Error('It was moved to a ledger with another currency. Open it there to change the amount.');
    byLedger.set(moved.ledgerId, [...(byLedger.get(moved.ledgerId) ?? []), { ...patch, id: moved.id }]);
  }
  await device.write(
    [...byLedger].flatMap(([id, patches]) => changesIn(id, device.scope(id).book, patches, nameOf, newId)),
  );
}

/** Takes a notice's way back, and dismisses it. Rejects with a message for the user. */
export async function takeWayBack(device: Device, notice: LostWork, newId: () => string): Promise<void> {
  if (notice.type === 'moved') await applyWhereMoved(device, notice.ledgerId, notice.wayBack, newId);
  else await device.write(notice.wayBack);
  await device.dismiss(notice);
}
