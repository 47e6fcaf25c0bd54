import * as z from 'zod';
import type { CalendarDate } from '../calendar/dates';
import { dateField } from '../model/fields';
import { writableSchemas } from '../model/writable';
import { standingTerms } from './periods';
import type { BudgetTimeline } from './timeline';

const budget = writableSchemas.budget.shape;
const revision = writableSchemas.budgetRevision.shape;

/** A budget as its form and the API see it: one flat record, without revisions. */
export const budgetFieldsSchema = z.object({
  categoryId: budget.categoryId,
  limitMinor: revision.limitMinor.unwrap(),
  period: revision.period.unwrap(),
  customDays: revision.customDays,
  anchorDate: dateField,
  alertPercent: budget.alertPercent,
  active: z.boolean(),
  rollover: z.boolean(),
});

export type BudgetFields = z.infer<typeof budgetFieldsSchema>;

export function budgetFields(timeline: BudgetTimeline, today: CalendarDate): BudgetFields {
  const { categoryId, alertPercent } = timeline;
  return { categoryId, alertPercent, ...standingTerms(timeline, today) };
}
