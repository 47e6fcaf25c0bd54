import * as z from 'zod';
import { EARLIEST_DATE } from '../../calendar/dates';
import { deletedAt, describeKind, optional } from '../description';
import { amountField, dateField, idField, wholeField } from '../fields';

/** A revision sets one term, such as the limit or the cycle, and leaves the rest null, so edits merge. */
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
  /** With `rollover`: the period in which it is turned on takes over what the one before had left. */
  carriesIn: optional(z.boolean()),
  /** A period that a change of cycle cuts short gets its share of the limit. Without this it keeps all of it. */
  prorated: optional(z.boolean()),
  /** What a period had cost when the category was deleted, since its transactions then join another's. */
  spentMinor: { ...optional(z.int()), money: 'derived' },
  deletedAt,
});
