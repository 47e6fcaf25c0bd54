import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { memberName } from '@cashflow/core/sharing/members';
import type { LedgerBook } from '@/lib/db/book';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { UNCATEGORISED } from '@/lib/transactions/wording';

export const STATUS_LABELS: Record<NonNullable<TransactionFilter['status']>, string> = {
  posted: 'Posted',
  pending: 'Pending',
  needs_review: 'To review',
  transfer: 'Transfers',
  dismissed: 'Dismissed',
};

export const TYPE_LABELS = { expense: 'Expense', income: 'Income' };

function datesLabel({ from, to }: TransactionFilter, today: CalendarDate): string | undefined {
  if (from && to) return rangeLabel({ start: from, end: to }, today);
  return from ? `From ${dateLabel(from)}` : to && `Until ${dateLabel(to)}`;
}

/** Each part of a filter in words, with the change that takes it away. */
export function activeFilters(
  filter: TransactionFilter,
  ledger: Ledger,
  book: LedgerBook,
  today: CalendarDate,
  merchantName: string | null,
): { label: string; without: TransactionFilter }[] {
  const { type, status, categoryId, tagId, accountId, merchantKey, createdBy } = filter;
  const parts: [string | undefined, TransactionFilter][] = [
    [
      categoryId === null ? UNCATEGORISED : book.categoriesById.get(categoryId ?? '')?.name,
      { categoryId: undefined },
    ],
    [tagId && `#${book.tagsById.get(tagId)?.name}`, { tagId: undefined }],
    [
      merchantKey === null ? 'No merchant' : merchantKey && (merchantName ?? 'One merchant'),
      { merchantKey: undefined },
    ],
    [book.rows.account.find(({ id }) => id === accountId)?.name, { accountId: undefined }],
    [createdBy && `Added by ${memberName(ledger, createdBy)}`, { createdBy: undefined }],
    [datesLabel(filter, today), { from: undefined, to: undefined }],
    [type && TYPE_LABELS[type], { type: undefined }],
    [status && STATUS_LABELS[status], { status: undefined }],
  ];
  return parts.flatMap(([label, without]) => (label ? { label, without } : []));
}

/** What a report of a list says that it is limited to, besides its dates. */
export function reportConditions(
  filter: TransactionFilter,
  ledger: Ledger,
  book: LedgerBook,
  today: CalendarDate,
  merchantName: string | null,
): string[] {
  const labels = activeFilters(
    { ...filter, from: undefined, to: undefined },
    ledger,
    book,
    today,
    merchantName,
  ).map(({ label }) => label);
  return filter.search ? [...labels, `Search for "${filter.search}"`] : labels;
}
