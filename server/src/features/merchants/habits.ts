import type { Direction } from '@cashflow/core/model/rows';
import { and, count, eq, inArray, isNotNull, isNull, max, sql } from 'drizzle-orm';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { transactions } from '../transactions/tables';

/** A merchant's transactions of one type in one category. */
export interface Filing {
  merchantKey: string;
  type: Direction;
  categoryId: string;
  all: number;
  /** Those whose category a person chose: by typing it, by changing it, or in another app. */
  chosen: number;
  lastDate: string | null;
}

export function filingsIn(
  { tx, ledger }: Pick<LedgerWrite, 'tx' | 'ledger'>,
  merchantKeys?: string[],
): Promise<Filing[]> {
  const { merchantKey, type, categoryId, stamps, date, deletedAt, isTransfer, ledgerId } = transactions;
  // `isChosenCategory`, in SQL.
  const isChosen = sql`${stamps} -> 'categoryId' is not null or ${stamps} ->> '*' <> '0'`;
  return tx
    .select({
      merchantKey: sql<string>`${merchantKey}`,
      type,
      categoryId: sql<string>`${categoryId}`,
      all: count(),
      chosen: sql`count(*) filter (where ${isChosen})`.mapWith(Number),
      lastDate: max(date),
    })
    .from(transactions)
    .where(
      and(
        eq(ledgerId, ledger.id),
        merchantKeys ? inArray(merchantKey, merchantKeys) : isNotNull(merchantKey),
        isNotNull(categoryId),
        isNull(deletedAt),
        eq(isTransfer, false),
      ),
    )
    .groupBy(merchantKey, type, categoryId);
}

/**
 * The category that the user keeps giving one merchant, or null if they mostly leave it to the suggestions.
 * A chosen category counts double, so one gift among a year of groceries teaches nothing.
 */
export function habitAmong(filings: readonly Filing[]): string | null {
  const tallies = new Map<string, { weight: number; isChosen: boolean; lastDate: string }>();
  for (const { categoryId, all, chosen, lastDate } of filings) {
    const tally = tallies.get(categoryId) ?? { weight: 0, isChosen: false, lastDate: '' };
    tally.weight += all + chosen;
    tally.isChosen ||= chosen > 0;
    if (lastDate && lastDate > tally.lastDate) tally.lastDate = lastDate;
    tallies.set(categoryId, tally);
  }
  const [best] = [...tallies].sort(
    ([, a], [, b]) =>
      b.weight - a.weight || Number(b.isChosen) - Number(a.isChosen) || b.lastDate.localeCompare(a.lastDate),
  );
  return best?.[1].isChosen ? best[0] : null;
}
