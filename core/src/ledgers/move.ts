import { amountMapper, carriedFields, idsAt, mapIds, referencesOf } from '../model/derived';
import type { Category, Tag, Transaction } from '../model/rows';
import { MAX_AMOUNT_MINOR } from '../money/amounts';
import { convertAmount } from '../money/exchange';
import { changeAll, type RowPatch } from '../sync/operations';
import { fittedParts } from '../transactions/parts';
import { nextPosition } from './categories';
import { addedCategoryId, copyIdsIn } from './moveIds';
import { canMove, CANNOT_MOVE, previewMove, type MoveSide, type Pairing } from './movePreview';
import type { UndoableEdit } from './transactionEdits';

/** A rate as plain decimal text or, for a single transaction, its amount in the new currency. */
export type Conversion = { rate: string } | { amountMinor: number };

export interface MoveRequest {
  transactions: readonly Transaction[];
  from: MoveSide;
  to: MoveSide;
  /** Needed between currencies. */
  conversion?: Conversion;
  /** By source category id: a category of the other ledger, or null for Uncategorised. */
  categoryChoices?: ReadonlyMap<string, string | null>;
  /** Leaves off the tags that the other ledger lacks, instead of adding them to it. */
  dropUnmatchedTags?: boolean;
}

interface Placement<Row> {
  /** From each source id to its id in the other ledger. */
  ids: Map<string | null, string | null>;
  created: Row[];
}

/** What a transaction comes to in the other ledger. It throws a message for the user when that cannot be stored. */
export function movedAmount(
  transaction: Transaction,
  { transactions, from, to, conversion }: MoveRequest,
): number {
  if (from.currency === to.currency) return transaction.amountMinor;
  if (conversion && 'amountMinor' in conversion && transactions.length === 1) return conversion.amountMinor;
  if (!conversion || !('rate' in conversion))
    throw new Error(`Enter a rate from ${from.currency} to ${to.currency}`);
  const amountMinor = convertAmount(transaction.amountMinor, from.currency, to.currency, conversion.rate);
  if (amountMinor >= 1 && amountMinor <= MAX_AMOUNT_MINOR) return amountMinor;
  const outcome = amountMinor < 1 ? 'round to 0' : 'be too large';
  throw new Error(`At this rate, the transaction of ${transaction.date} would ${outcome}`);
}

function placeCategories(
  pairings: readonly Pairing<Category>[],
  { transactions, to, categoryChoices }: MoveRequest,
): Placement<RowPatch<'category'>> {
  const placement: Placement<RowPatch<'category'>> = { ids: new Map(), created: [] };
  const places = referencesOf('transaction', 'category');
  for (const { source, match } of pairings) {
    let id = categoryChoices?.has(source.id) ? categoryChoices.get(source.id) : match?.id;
    const first = transactions.find((transaction) => idsAt(transaction, places).includes(source.id));
    if (id === undefined && first) {
      const position = nextPosition(to.categories) + placement.created.length;
      id = addedCategoryId(to.id, first);
      placement.created.push({
        ...carriedFields('category', source),
        id,
        position,
        archived: false,
        deletedAt: null,
      });
    }
    placement.ids.set(source.id, id ?? null);
  }
  return placement;
}

function placeTags(
  pairings: readonly Pairing<Tag>[],
  { dropUnmatchedTags }: MoveRequest,
  newId: () => string,
): Placement<RowPatch<'tag'>> {
  const placement: Placement<RowPatch<'tag'>> = { ids: new Map(), created: [] };
  for (const { source, match } of pairings) {
    if (!match && dropUnmatchedTags) continue;
    const id = match?.id ?? newId();
    if (!match) placement.created.push({ ...carriedFields('tag', source), id });
    placement.ids.set(source.id, id);
  }
  return placement;
}

/**
 * A move is one operation: tombstones in one ledger, and copies under new ids in the other.
 * The tombstones keep their bank ids, so a moved import stays away and an undo brings back the very same rows.
 */
export function planMove(request: MoveRequest, newId: () => string, now: string): UndoableEdit {
  const { transactions, from, to } = request;
  if (from.id === to.id) throw new Error('Choose another ledger.');
  if (!transactions.every(canMove)) throw new Error(CANNOT_MOVE);

  const preview = previewMove(transactions, from, to);
  const categories = placeCategories(preview.categories, request);
  const tags = placeTags(preview.tags, request, newId);
  const copyId = copyIdsIn(to.id);
  const [categoryPlaces, tagPlaces] = [
    referencesOf('transaction', 'category'),
    referencesOf('transaction', 'tag'),
  ];
  const copies = transactions.map((transaction) => {
    const moved = movedAmount(transaction, request);
    const scale = (amountMinor: number): number =>
      Math.max(1, Math.round((amountMinor / transaction.amountMinor) * moved));
    let fields = carriedFields('transaction', transaction);
    if (moved !== transaction.amountMinor) fields = amountMapper('transaction', scale)(fields);
    // The rate was to the currency that it leaves.
    if (from.currency !== to.currency) delete fields.exchangeRate;
    // Each part is rounded on its own, which can take their sum past the amount.
    if (fields.parts) fields.parts = fittedParts({ amountMinor: moved, parts: fields.parts });
    fields = mapIds(fields, categoryPlaces, (id) => categories.ids.get(id) ?? null);
    fields = mapIds(fields, tagPlaces, (id) => tags.ids.get(id) ?? null);
    // Another device may have made this copy, and undone it.
    return { ...fields, id: copyId(transaction), deletedAt: null };
  });
  // Each tombstone names the row that took its place, so the server can refuse a second place for it.
  const departures = transactions.map((row) => ({ id: row.id, deletedAt: now, movedToId: copyId(row) }));
  const returns = departures.map(({ id, movedToId }) => ({ id: movedToId, deletedAt: now, movedToId: id }));
  // Someone may have used what the move added, and only the server can know.
  const withdrawn = (
    rows: readonly { id: string }[],
  ): { id: string; deletedAt: string; unlessUsed: true }[] =>
    rows.map(({ id }) => ({ id, deletedAt: now, unlessUsed: true }));

  return {
    count: transactions.length,
    changes: [
      changeAll('category', to.id, categories.created),
      changeAll('tag', to.id, tags.created),
      { ...changeAll('transaction', to.id, copies), currency: to.currency },
      changeAll('transaction', from.id, departures),
    ],
    undo: [
      changeAll(
        'transaction',
        from.id,
        transactions.map(({ id }) => ({ id, deletedAt: null })),
      ),
      changeAll('transaction', to.id, returns),
      changeAll('tag', to.id, withdrawn(tags.created)),
      changeAll('category', to.id, withdrawn(categories.created)),
    ],
  };
}
