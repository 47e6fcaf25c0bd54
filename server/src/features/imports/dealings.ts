import { plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import { sql } from 'drizzle-orm';
import { transactions } from '../transactions/tables';
import { spanOf } from './matching';
import { dayNumber, groupedBy, type LedgerView, type Payment } from './payments';

/** How long after a purchase its refund is looked for. */
const RETURN_DAYS = 120;
/** A shop can book a refund before the purchase that it cancels. */
const EARLY_DAYS = 3;
/** Bounds the work for a merchant with thousands of rows. */
const MAX_DEALINGS = 200;

/** Money paid to a merchant, or received from it. */
export interface Dealing {
  id: string;
  merchantKey: string | null;
  date: CalendarDate;
  /** Positive is money in. */
  amountMinor: number;
  /** Left out for a row that is not stored yet. */
  categoryId?: string | null;
}

/** The user's dealings with a credit's merchant, latest first. */
export interface Dealings {
  purchasesBefore(credit: Payment): Dealing[];
  creditsAround(credit: Payment): Dealing[];
}

async function storedDealings(
  { tx, ledger }: LedgerView,
  credits: readonly Payment[],
  merchantKeys: string[],
): Promise<Dealing[]> {
  const span = spanOf(credits);
  if (!span || merchantKeys.length === 0) return [];
  const { rows } = await tx.execute<{ found: Dealing[] | null }>(sql`
    select json_agg(dealing) as found from (
      select id, "merchantKey", date, "categoryId",
        case type when 'income' then "amountMinor" else -"amountMinor" end as "amountMinor"
      from ${transactions}
      where "ledgerId" = ${ledger.id} and "merchantKey" = any(${sql.param(merchantKeys)}::text[])
        and date between ${plusDays(span.start, -RETURN_DAYS)} and ${plusDays(span.end, RETURN_DAYS)}
        and "deletedAt" is null and not "isTransfer") dealing`);
  return rows[0]?.found ?? [];
}

/** The place of the first dealing on or before `day`, in a list that runs from latest to earliest. */
function firstUpTo(dealings: readonly Dealing[], day: number): number {
  let [low, high] = [0, dealings.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (dayNumber(dealings[middle] as Dealing) > day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Looks among the stored rows and the payments themselves. */
export async function loadDealings(view: LedgerView, payments: readonly Payment[]): Promise<Dealings> {
  const credits = payments.filter(({ amountMinor }) => amountMinor > 0);
  const keys = new Set(credits.flatMap(({ description }) => description.merchantKey ?? []));
  const byId = new Map<string, Dealing>();
  for (const { id, date, amountMinor, description } of payments) {
    const { merchantKey } = description;
    if (merchantKey && keys.has(merchantKey)) byId.set(id, { id, merchantKey, date, amountMinor });
  }
  for (const dealing of await storedDealings(view, credits, [...keys])) byId.set(dealing.id, dealing);
  const latestFirst = [...byId.values()].sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));

  function finder(isMoneyIn: boolean, daysAhead: number): (credit: Payment) => Dealing[] {
    const ofSide = latestFirst.filter(({ amountMinor }) => amountMinor > 0 === isMoneyIn);
    const byMerchant = groupedBy(ofSide, ({ merchantKey }) => merchantKey);
    return (credit) => {
      const dealings = byMerchant.get(credit.description.merchantKey) ?? [];
      const day = dayNumber(credit);
      const start = firstUpTo(dealings, day + daysAhead);
      return dealings.slice(
        start,
        Math.min(firstUpTo(dealings, day - RETURN_DAYS - 1), start + MAX_DEALINGS),
      );
    };
  }
  return { purchasesBefore: finder(false, EARLY_DAYS), creditsAround: finder(true, RETURN_DAYS) };
}
