import * as z from 'zod';
import { EARLIEST_DATE } from '../../calendar/dates';
import { deletedAt, describeKind, optional } from '../description';
import {
  amountField,
  dateField,
  directionField,
  idField,
  noteField,
  tagIdsField,
  wholeField,
} from '../fields';

/** A recurring transaction: what to create, and when. */
export const rule = describeKind({
  amountMinor: { schema: amountField, money: 'entered', blank: { value: 1 } },
  type: { schema: directionField, blank: { value: 'expense' } },
  categoryId: { ...optional(idField), refersTo: 'category' },
  note: { schema: noteField, default: '' },
  tagIds: { schema: tagIdsField, default: [], refersTo: 'tag', mergesByItem: true },
  frequency: { schema: z.enum(['daily', 'weekly', 'monthly', 'yearly']), blank: { value: 'monthly' } },
  interval: { schema: wholeField(1, 12), default: 1 },
  nextRun: { schema: dateField, blank: { value: EARLIEST_DATE } },
  anchorDay: { schema: wholeField(1, 31), blank: { value: 1 } },
  endDate: optional(dateField),
  deletedAt,
});
