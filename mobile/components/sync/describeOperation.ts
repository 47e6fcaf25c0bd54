import type { WritableKind } from '@cashflow/core/model/writable';
import type { Operation } from '@cashflow/core/sync/operations';
import { countOf } from '@cashflow/core/text/plural';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { DeviceState } from '@/lib/sync/state';

/** The most telling kind comes first: an entry's new tag is not what the action was about. */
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
  Record<'name' | 'note' | 'date' | 'categoryId' | 'deletedAt', string | null> &
    Record<'amountMinor' | 'limitMinor', number>
>;

/** A queued action in words, with enough of its values to enter it again. */
export function describeOperation(
  { changes }: Operation,
  { ledgers, books }: Pick<DeviceState, 'ledgers' | 'books'>,
): { title: string; detail: string } {
  const rank = (kind: WritableKind): number => Object.keys(NOUNS).indexOf(kind);
  const { kind, ledgerId, currency, rows } = changes.reduce((main, next) =>
    rank(next.kind) < rank(main.kind) ? next : main,
  );
  const { name, note, date, categoryId, deletedAt, amountMinor, limitMinor } = rows[0] as Telling;
  const amount = amountMinor ?? limitMinor;
  const values = [
    name,
    amount && currency && moneyLabel(amount, currency),
    books[ledgerId ?? '']?.categoriesById.get(categoryId ?? '')?.name,
    note,
    date && dateLabel(date),
  ];
  const ledger = kind === 'ledger' && name ? undefined : ledgers.find(({ id }) => id === ledgerId)?.name;
  return {
    title: `${deletedAt ? 'Delete' : 'Save'} ${rows.length === 1 ? NOUNS[kind][0] : countOf(rows.length, ...NOUNS[kind])}`,
    detail: [...(rows.length === 1 ? values : []), ledger && `in ${ledger}`].filter(Boolean).join(' · '),
  };
}
