import { budgetFields, budgetFieldsSchema, type BudgetFields } from '@cashflow/core/budgets/fields';
import { MAX_HISTORY_PERIODS } from '@cashflow/core/budgets/history';
import { countPeriodsIn } from '@cashflow/core/budgets/periods';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import { dateField } from '@cashflow/core/model/fields';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { requireLedger } from '../../platform/access/ledgerAccess';
import type { Db } from '../../platform/db/database';
import { readAsUser } from '../../platform/db/security';
import { badInput, notFound } from '../../platform/errors';
import { idParams } from '../../platform/http/schemas';
import type { Api, Services } from '../../platform/services';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import { ledgerOfRow, putFields, timeOf, type NamedRow } from '../../writes/rowRoutes';
import { readBudgets, readHistories } from './queries';
import { saveBudget } from './save';
import { budgets } from './tables';

const putBody = budgetFieldsSchema.partial().extend({
  ...putFields,
  effectiveFrom: dateField.optional().describe('A date in the first period to change. The default is today.'),
  scope: z.enum(['onward', 'once']).optional().describe('`once` sets the limit of that period only.'),
});

const historyQuery = z.object({
  from: dateField.optional().describe("The default is the budget's start."),
  to: dateField.optional().describe('The default is today.'),
});

function flat(budget: BudgetTimeline, today: CalendarDate): BudgetFields & { id: string; ledgerId: string } {
  return { id: budget.id, ledgerId: budget.ledgerId, ...budgetFields(budget, today) };
}

async function requireBudget(tx: Db, ledgerId: string, id: string): Promise<BudgetTimeline> {
  const budget = (await readBudgets(tx, ledgerId)).find((each) => each.id === id);
  if (!budget) throw notFound('budget');
  return budget;
}

export function budgetRoutes(api: Api, services: Services): void {
  const todayIn = async (tx: Db, ledgerId: string, userId: string): Promise<CalendarDate> => {
    const { timeZone } = await requireLedger(services, tx, { ledgerId, userId, need: 'read' });
    return dateInZone(services.now(), timeZone);
  };
  const writeBudget = <T>(
    userId: string,
    row: NamedRow,
    work: (write: LedgerWrite) => Promise<T>,
  ): Promise<T> =>
    services.db.transaction(async (tx) => {
      const ledgerId = await ledgerOfRow(services, tx, userId, { kind: 'budget', ...row });
      return writeLedger(services, { ledgerId, userId, tx }, work);
    });

  api.get(
    '/ledgers/:id/budgets',
    { schema: { summary: "List a ledger's budgets", params: idParams } },
    ({ userId, params }) =>
      readAsUser(services, userId, async (tx) => {
        const today = await todayIn(tx, params.id, userId);
        return { budgets: (await readBudgets(tx, params.id)).map((budget) => flat(budget, today)) };
      }),
  );

  api.put(
    '/budgets/:id',
    { schema: { summary: 'Create a budget, or revise the fields named', params: idParams, body: putBody } },
    ({ userId, params: { id }, body: { ledgerId, updatedAt, currency, ...edit } }) =>
      writeBudget(userId, { id, ledgerId, currency }, async (write) => {
        await saveBudget(write, id, edit, timeOf(updatedAt));
        return flat(await requireBudget(write.tx, write.ledger.id, id), write.today);
      }),
  );

  api.delete(
    '/budgets/:id',
    { schema: { summary: 'Delete a budget with its history', params: idParams } },
    ({ userId, params: { id } }) =>
      writeBudget(userId, { id }, async (write) => {
        const deleted = { id, deletedAt: write.now.toISOString() };
        await write.put('budget', [deleted]);
        return deleted;
      }),
  );

  api.get(
    '/budgets/:id/history',
    { schema: { summary: "A budget's periods, oldest first", params: idParams, querystring: historyQuery } },
    ({ userId, params, query }) =>
      readAsUser(services, userId, async (tx) => {
        const [row] = await tx
          .select({ ledgerId: budgets.ledgerId })
          .from(budgets)
          .where(eq(budgets.id, params.id));
        if (!row) throw notFound('budget');
        const today = await todayIn(tx, row.ledgerId, userId);
        const budget = await requireBudget(tx, row.ledgerId, params.id);
        const range = { start: query.from ?? budget.start, end: query.to ?? today };
        if (countPeriodsIn(budget, range) > MAX_HISTORY_PERIODS) {
          throw badInput(
            `Ask for at most ${MAX_HISTORY_PERIODS.toLocaleString('en')} periods at once, with from and to.`,
          );
        }
        const histories = await readHistories(tx, row.ledgerId, [budget], range);
        const periods = histories.flatMap((history) => history.periods);
        return {
          periods: periods.map(({ start, end, limitMinor, spentMinor, rollover, carriedMinor }) => ({
            start,
            end,
            limitMinor,
            spentMinor,
            ...(rollover && { carriedMinor }),
          })),
        };
      }),
  );
}
