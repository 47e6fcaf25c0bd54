import type { Direction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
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

/** Habits are learnt from a ledger's latest transactions. This many are about six years of a household's. */
const RECENT_ROWS = 10_000;

export async function filingsIn(
  { tx, ledger }: Pick<LedgerWrite, 'tx' | 'ledger'>,
  merchantKeys?: string[],
): Promise<Filing[]> {
  if (merchantKeys?.length === 0) return [];
  // `isChosenCategory`, in SQL. Imported rows are told by their text, which is much quicker than parsing it.
  const isChosen = sql`stamps::text <> '{"*":0}' and (stamps::text like '%"categoryId"%' or stamps ->> '*' <> '0')`;
  const isAsked = merchantKeys ? sql`= any(${sql.param(merchantKeys)}::text[])` : sql`is not null`;
  const { rows } = await tx.execute<{ found: Filing[] | null }>(sql`
    select json_agg(filing) as found from (
      select "merchantKey", type, "categoryId", count(*) as "all", count(*) filter (where ${isChosen}) as chosen,
        max(date) as "lastDate"
      from (select "merchantKey", type, "categoryId", date, stamps, "isTransfer" from ${transactions}
        where "ledgerId" = ${ledger.id} and "deletedAt" is null
        order by date desc, id desc limit ${RECENT_ROWS}) recent
      where "merchantKey" ${isAsked} and "categoryId" is not null and not "isTransfer"
      group by 1, 2, 3) filing`);
  return rows[0]?.found ?? [];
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

/** One cheque for a gift says nothing of the next, but this many for the rent do, if none was for anything else. */
const STEADY_HABIT = 3;

export function isSteady(filings: readonly Filing[]): boolean {
  const chosen = filings.reduce((sum, filing) => sum + filing.chosen, 0);
  const isUnanimous = new Set(filings.map(({ categoryId }) => categoryId)).size === 1;
  return isUnanimous && chosen >= STEADY_HABIT;
}
