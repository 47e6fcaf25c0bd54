import { sameCycle, type Cycle } from '@cashflow/core/budgets/cycles';
import type { BudgetEdit } from '@cashflow/core/budgets/edits';
import { budgetFieldsSchema, type BudgetFields } from '@cashflow/core/budgets/fields';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { amountRule } from '@/lib/locale/money';
import { ALL_SPENDING_PARAM } from '@/lib/trends/links';

const rules = budgetFieldsSchema.shape;

/** Blank is null. "80 %" and "80" are both 80. */
function typedWhole(text: string): number | null {
  const digits = text.replace('%', '').trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** The form's choice of category as a budget holds it. */
export function coveredBy(choice: string): string | null {
  return choice === ALL_SPENDING_PARAM ? null : choice;
}

export const alertRule = z.string().transform(typedWhole).pipe(rules.alertPercent);
const daysRule = z.string().transform(typedWhole).pipe(rules.customDays);

export interface TypedBudget {
  categoryId: string;
  limit: string;
  scope: 'onward' | 'once';
  period: Cycle['period'];
  days: string;
  anchorDate: CalendarDate;
  alert: string;
  rollover: boolean;
  active: boolean;
}

export type ParsedBudget = BudgetFields & Pick<TypedBudget, 'scope'>;

export type BudgetControl = Control<TypedBudget, unknown, ParsedBudget>;

/** Null while the number of days is not valid. */
export function typedCycle({
  period,
  days,
  anchorDate,
}: Pick<TypedBudget, 'period' | 'days' | 'anchorDate'>): Cycle | null {
  if (!rules.anchorDate.safeParse(anchorDate).success) return null;
  if (period !== 'custom') return { period, anchorDate, customDays: null };
  const customDays = daysRule.safeParse(days).data;
  return customDays ? { period, anchorDate, customDays } : null;
}

export function budgetFormRule(currency: string): z.ZodType<ParsedBudget, TypedBudget> {
  return z
    .object({
      categoryId: z.string().min(1, 'Choose a category').transform(coveredBy),
      limit: amountRule(currency),
      scope: z.enum(['onward', 'once']),
      period: rules.period,
      days: z.string(),
      anchorDate: rules.anchorDate,
      alert: alertRule,
      rollover: rules.rollover,
      active: rules.active,
    })
    .transform(({ limit, alert, days, ...same }, context) => {
      const cycle = typedCycle({ ...same, days });
      if (cycle) return { ...same, ...cycle, limitMinor: limit, alertPercent: alert };
      const message = rules.customDays.safeParse(0).error?.issues[0]?.message;
      context.addIssue({ code: 'custom', path: ['days'], message });
      return z.NEVER;
    });
}

/** Only what the user changed, so that saving cannot undo what another device changed meanwhile. */
export function editBetween(before: ParsedBudget, after: ParsedBudget): BudgetEdit {
  const { period, customDays, anchorDate, limitMinor, scope, categoryId, alertPercent, rollover, active } =
    after;
  const limitChanged = limitMinor !== before.limitMinor || scope !== before.scope;
  const edit: BudgetEdit = {
    ...(categoryId !== before.categoryId && { categoryId }),
    ...(alertPercent !== before.alertPercent && { alertPercent }),
    ...(rollover !== before.rollover && { rollover }),
    ...(active !== before.active && { active }),
  };
  return {
    ...edit,
    ...(!sameCycle(before, after) && { period, customDays, anchorDate }),
    ...(limitChanged && { limitMinor, scope }),
  };
}
