import * as z from 'zod';
import { EARLIEST_DATE } from '../../calendar/dates';
import { deletedAt, describeKind, optional } from '../description';
import { amountField, dateField, idField, wholeField } from '../fields';

/** A revision sets one term (limit, cycle, active or rollover) and leaves the rest null, so edits merge. */
export const budgetRevision = describeKind({
  budgetId: { schema: idField, refersTo: 'budget', partOf: true, blank: 'keep' },
  effectiveFrom: { schema: dateField, blank: { value: EARLIEST_DATE } },
  scope: { schema: z.enum(['onward', 'once']), default: 'onward' },
  limitMinor: { ...optional(amountField), money: 'entered' },
  period: optional(z.enum(['weekly', 'monthly', 'custom'])),
  customDays: optional(wholeField(1, 365)),
  anchorDate: optional(dateField),
  active: optional(z.boolean()),
  rollover: optional(z.boolean()),
  deletedAt,
});
