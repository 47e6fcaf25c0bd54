import { mergeCommitments, type Commitment } from '@cashflow/core/budgets/commitments';
import { dayOfMonth, plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import { hasEnded } from '@cashflow/core/recurrence/schedule';
import { sql } from 'drizzle-orm';
import { loadRegularPayments } from './regularPaymentQueries';
import { storedCategoryIds, type LedgerScope } from './scope';

/** Enough to find the last payment of a yearly schedule. */
const LOOK_BACK_DAYS = 400;

/** A schedule's payments are told by category and amount, so that those typed before it was set up count too. */
async function scheduled(
  scope: LedgerScope,
  today: CalendarDate,
  wanted: (id: string | null) => boolean,
): Promise<Commitment[]> {
  const { rows, categoriesById } = scope.book;
  const rules = rows.rule.filter((rule) => rule.type === 'expense' && wanted(rule.categoryId));
  if (rules.length === 0) return [];
  const asked = rules.flatMap(({ categoryId, amountMinor }, place) =>
    storedCategoryIds(scope, [categoryId]).map((storedId) => [place, storedId, amountMinor]),
  );
  const paid = await scope.db.values<[number, CalendarDate]>(sql`
    with asked as materialized (select value ->> 0 place, cast(value ->> 1 as text) stored_id, value ->> 2 amount
      from json_each(${JSON.stringify(asked)}))
    select distinct place, date from asked cross join transactions indexed by transactions_by_category
    where category_id = stored_id and date between ${plusDays(today, -LOOK_BACK_DAYS)} and ${today}
      and ledger_id = ${scope.ledgerId} and standing = 'posted' and type = 'expense' and amount_minor = amount`);
  return rules
    .map((rule, place) => ({
      name: rule.note || (categoriesById.get(rule.categoryId ?? '')?.name ?? 'a bill'),
      categoryId: rule.categoryId,
      amountMinor: rule.amountMinor,
      schedule: rule,
      payments: paid.flatMap(([own, date]) => (own === place ? { date, amountMinor: rule.amountMinor } : [])),
    }))
    .filter(({ schedule, payments }) => !hasEnded(schedule) || payments.length > 0);
}

/** The scheduled and regular payments that some budgets count; null among them is all spending. */
export async function loadCommitments(
  scope: LedgerScope,
  today: CalendarDate,
  covered: readonly (string | null)[],
): Promise<Commitment[]> {
  if (covered.length === 0) return [];
  const categoryIds = covered.includes(null) ? undefined : covered;
  const [regular, schedules] = await Promise.all([
    loadRegularPayments(scope, today, { categoryIds }),
    scheduled(scope, today, (id) => categoryIds?.includes(id) ?? true),
  ]);
  const noticed = regular.map(
    ({ merchantName, merchantKey, categoryId, amountMinor, cadence, nextDate, payments }): Commitment => ({
      name: merchantName ?? merchantKey,
      categoryId,
      amountMinor,
      schedule: { ...cadence, nextRun: nextDate, anchorDay: dayOfMonth(nextDate), endDate: null },
      payments,
    }),
  );
  return mergeCommitments(schedules, noticed);
}
