import { plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../../platform/db/sql';
import { transactions } from '../../transactions/tables';
import type { KnownAccounts, LedgerView, Payment } from '../payments';
import type { Leg, Transfers } from './findTransfers';

/** A repayment pays for purchases of up to about this long before it. */
const BILLING_DAYS = 45;
/** It shows on the card within this many days. */
const ARRIVAL_DAYS = 3;

type Card = {
  id: string;
  lastDate: CalendarDate;
  /** The merchants that its earlier repayments were paid to. */
  payees: (string | null)[];
};

async function storedCards({ tx, ledger }: LedgerView, cardIds: string[]): Promise<Card[]> {
  const { rows } = await tx.execute<Card>(sql`
    select card."accountId" as id, max(card.date)::text as "lastDate",
      coalesce(json_agg(distinct payer."merchantKey") filter (where payer.id is not null), '[]') as payees
    from ${transactions} card left join ${transactions} payer on payer.id = card."pairedWith"
    where card."ledgerId" = ${ledger.id} and ${isAnyOf(sql`card."accountId"`, cardIds)} and card."deletedAt" is null
    group by 1`);
  return rows;
}

/**
 * Payments to the issuer of a card whose purchases the ledger holds, but whose rows stop before the
 * repayment shows on it. Counting them would count those purchases twice.
 */
export async function repaymentsUnderWay(
  view: LedgerView,
  accounts: KnownAccounts,
  fresh: readonly Payment[],
  { pairs, unpaired }: Transfers,
): Promise<Leg[]> {
  const cardIds = [...accounts.values()].flatMap(({ id, kind }) => (kind === 'credit' ? id : []));
  const waiting = unpaired.filter(({ side, amountMinor }) => amountMinor < 0 && side !== 'named');
  if (cardIds.length === 0 || waiting.length === 0) return [];

  const cards = new Map((await storedCards(view, cardIds)).map((card) => [card.id, card]));
  for (const { accountId: id, date } of fresh) {
    if (!id || accounts.get(id)?.kind !== 'credit') continue;
    const card = cards.get(id) ?? { id, lastDate: date, payees: [] };
    if (date >= card.lastDate) cards.set(id, { ...card, lastDate: date });
  }
  for (const [paid, received] of pairs)
    cards.get(received.accountId ?? '')?.payees.push(paid.description.merchantKey);

  const open = [...cards.values()].map(({ lastDate, payees }) => ({
    from: plusDays(lastDate, 1 - ARRIVAL_DAYS),
    to: plusDays(lastDate, BILLING_DAYS),
    payees: new Set(payees),
  }));
  return waiting.filter(({ date, side, description: { merchantKey }, accountId }) =>
    open.some(({ from, to, payees }) => {
      if (date < from || date > to || cards.has(accountId ?? '')) return false;
      const isNamed = side === 'toIssuer' || (merchantKey !== null && side === 'unknown');
      return payees.size > 0 ? isNamed && payees.has(merchantKey) : side === 'toIssuer';
    }),
  );
}
