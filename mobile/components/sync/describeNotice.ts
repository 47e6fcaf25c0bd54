import { countOf } from '@cashflow/core/text/plural';
import type { LostWork, Notice } from '@/lib/sync/notices';
import { linesFor, namer, nounFor, type Description, type Held } from './describeOperation';

/** The sentence for a banner. */
export function noticeMessage(notice: Notice): string {
  if (notice.type === 'damaged') {
    const [was, it] = notice.count === 1 ? ['was', 'it'] : ['were', 'them'];
    return `${countOf(notice.count, 'unsynced change')} on this device ${was} damaged. Check your latest transactions, and enter ${it} again.`;
  }
  if (notice.type === 'putBack') {
    const { transactions, others } = notice;
    const parts = [
      transactions > 0 && countOf(transactions, 'transaction'),
      others > 0 && countOf(others, transactions > 0 ? 'other item' : 'item'),
    ];
    return `The server had lost some data. This device put back ${parts.filter(Boolean).join(' and ')}.`;
  }
  const { type, kind, rows } = notice;
  const what = `${rows.length === 1 ? 'a ' : ''}${nounFor(kind, rows.length)}`;
  return type === 'categoryDeleted'
    ? `Another device deleted the category of ${what} that you saved.`
    : `Another device ${type} ${what} without seeing the latest edit.`;
}

const WORDS = {
  deleted: { title: 'Deleted on another device', wayBack: 'Restore' },
  moved: { title: 'Moved without this edit', wayBack: 'Apply it there' },
  categoryDeleted: { title: 'Saved without its category', wayBack: 'Restore category' },
};

export function describeLostWork(notice: LostWork, held: Held): Description & { wayBack: string } {
  const { type, ledgerId, rows, wayBack } = notice;
  const nameOf = namer(held, ledgerId);
  const currency = held.ledgers.find(({ id }) => id === ledgerId)?.currency;
  const deleted = wayBack.flatMap(({ kind, rows }) =>
    type === 'categoryDeleted' && kind === 'category' ? rows.flatMap(({ id }) => nameOf(id) ?? []) : [],
  );
  return {
    ...WORDS[type],
    lines: linesFor(rows, currency, nameOf),
    place: `${deleted.length > 0 ? `${deleted.join(', ')} was deleted in` : 'In'} ${nameOf(ledgerId) ?? 'another ledger'}`,
  };
}
