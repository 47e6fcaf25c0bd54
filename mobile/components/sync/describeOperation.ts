import type { WritableKind } from '@cashflow/core/model/writable';
import type { Operation } from '@cashflow/core/sync/operations';
import { countOf } from '@cashflow/core/text/plural';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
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
  Record<'name' | 'note' | 'date' | 'categoryId' | 'deletedAt' | 'archivedAt', string | null> &
    Record<'amountMinor' | 'limitMinor', number>
>;

function verbOf({ deletedAt, archivedAt }: Telling): string {
  if (deletedAt) return 'Delete';
  if (archivedAt === undefined) return 'Save';
  return archivedAt ? 'Archive' : 'Bring back';
}

/** A queued action in words, with enough of its values to enter it again. */
export function describeOperation(
  { changes }: Operation,
  { ledgers, books }: Pick<DeviceState, 'ledgers' | 'books'>,
): { title: string; detail: string } {
  const rank = (kind: WritableKind): number => Object.keys(NOUNS).indexOf(kind);
  const { kind, ledgerId, currency, rows } = changes.reduce((main, next) =>
    rank(next.kind) < rank(main.kind) ? next : main,
  );
  const first = rows[0] as Telling;
  const { name, note, date, categoryId, amountMinor, limitMinor } = first;
  const nameOf = (id: string | null): string | undefined => ledgers.find((ledger) => ledger.id === id)?.name;
  if (kind === 'ledger') return { title: `${verbOf(first)} ledger`, detail: name ?? nameOf(ledgerId) ?? '' };

  const amount = amountMinor ?? limitMinor;
  const values = [
    name,
    amount && currency && moneyLabel(amount, currency),
    books[ledgerId ?? '']?.categoriesById.get(categoryId ?? '')?.name,
    note,
    date && dateLabel(date),
  ];
  // A move and its undo both write the arrivals first.
  const departure = changes.find((other) => other.kind === 'transaction' && other.ledgerId !== ledgerId);
  const place = (word: string, id: string | null): string | undefined =>
    nameOf(id) && `${word} ${nameOf(id)}`;
  const places = departure
    ? [place('from', departure.ledgerId), place('to', ledgerId)]
    : [place('in', ledgerId)];
  const noun = rows.length === 1 ? NOUNS[kind][0] : countOf(rows.length, ...NOUNS[kind]);
  return {
    title: `${departure ? 'Move' : verbOf(first)} ${noun}`,
    detail: [...(rows.length === 1 ? values : []), ...places].filter(Boolean).join(' · '),
  };
}
