import type { WritableKind } from '@cashflow/core/model/writable';
import { countOf } from '@cashflow/core/text/plural';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { NAMED_ROWS } from '@/lib/sync/prepare';
import type { QueuedOperation } from '@/lib/sync/queue';
import type { DeviceState } from '@/lib/sync/state';

/** The most telling kind comes first: a transaction's new tag is not what the action was about. */
const NOUNS: Record<WritableKind, [one: string, many?: string]> = {
  ledger: ['ledger'],
  transaction: ['transaction'],
  rule: ['recurring transaction'],
  budget: ['budget'],
  budgetRevision: ['budget change'],
  category: ['category', 'categories'],
  tag: ['tag'],
  merchantChoice: ['merchant'],
  user: ['account setting'],
};

type Telling = Partial<
  Record<
    'name' | 'merchantName' | 'note' | 'date' | 'categoryId' | 'deletedAt' | 'archivedAt',
    string | null
  > &
    Record<'amountMinor' | 'limitMinor', number>
>;
type NameOf = (id: string | null | undefined) => string | undefined;
export type Held = Pick<DeviceState, 'ledgers' | 'books'>;

export interface Description {
  title: string;
  /** One for each row, with enough of its values to enter it again. */
  lines: string[];
  /** The ledger or ledgers. */
  place: string;
}

/** "transaction", or "3 transactions". */
export const nounFor = (kind: WritableKind, count: number): string =>
  count === 1 ? NOUNS[kind][0] : countOf(count, ...NOUNS[kind]);

/** Looks among the device's ledgers and categories, and then among the names that were kept with an operation. */
export function namer(
  { ledgers, books }: Held,
  ledgerId: string | null,
  kept: Record<string, string | undefined> = {},
): NameOf {
  return (id) =>
    ledgers.find((ledger) => ledger.id === id)?.name ??
    books[ledgerId ?? '']?.categoriesById.get(id ?? '')?.name ??
    kept[id ?? ''];
}

export function linesFor(rows: readonly object[], currency: string | undefined, nameOf: NameOf): string[] {
  const lines = rows.slice(0, NAMED_ROWS).flatMap((row: Telling) => {
    const { name, merchantName, note, date, categoryId, amountMinor, limitMinor } = row;
    const amount = amountMinor ?? limitMinor;
    const values = [
      name,
      merchantName,
      note,
      amount && currency && moneyLabel(amount, currency),
      nameOf(categoryId),
      date && dateLabel(date),
    ];
    return values.filter(Boolean).join(' · ') || [];
  });
  const more = rows.length - NAMED_ROWS;
  return lines.length > 0 && more > 0 ? [...lines, `and ${more.toLocaleString()} more`] : lines;
}

function verbOf({ deletedAt, archivedAt, ...rest }: Telling): string {
  if (deletedAt) return 'Delete';
  if (archivedAt !== undefined) return archivedAt ? 'Archive' : 'Bring back';
  return deletedAt === null && Object.keys(rest).length === 1 ? 'Restore' : 'Save';
}

/** A queued action in words. */
export function describeOperation(
  { operation: { changes }, about }: Pick<QueuedOperation, 'operation' | 'about'>,
  held: Held,
): Description {
  const rank = (kind: WritableKind): number => Object.keys(NOUNS).indexOf(kind);
  const { kind, ledgerId, currency, rows } = changes.reduce((main, next) =>
    rank(next.kind) < rank(main.kind) ? next : main,
  );
  const first = (rows[0] ?? {}) as Telling;
  const nameOf = namer(held, ledgerId, about?.names);
  if (kind === 'ledger')
    return {
      title: `${verbOf(first)} ledger`,
      lines: [first.name ?? nameOf(ledgerId) ?? []].flat(),
      place: '',
    };

  // A move and its undo both write the arrivals first.
  const departure = changes.find((other) => other.kind === 'transaction' && other.ledgerId !== ledgerId);
  const at = (word: string, id: string | null): string | undefined => nameOf(id) && `${word} ${nameOf(id)}`;
  const places = departure ? [at('from', departure.ledgerId), at('to', ledgerId)] : [at('in', ledgerId)];
  const known = rows.map((row, place) =>
    place < NAMED_ROWS ? { ...about?.transactions[row.id], ...row } : row,
  );
  return {
    title: `${departure ? 'Move' : verbOf(first)} ${nounFor(kind, rows.length)}`,
    lines: linesFor(known, currency, nameOf),
    place: places.filter(Boolean).join(' '),
  };
}
