import * as z from 'zod';
import { deletedAt, describeKind, optional } from '../description';
import {
  amountField,
  colorField,
  currencyField,
  dateField,
  iconField,
  idField,
  instantField,
  nameField,
  timeZoneField,
  wholeField,
} from '../fields';

const dayOfYearField = z
  .string()
  .refine((day) => dateField.safeParse(`2001-${day}`).success, 'Choose a day that every year has, as MM-DD');

export const ledger = describeKind({
  name: { schema: nameField(40), blank: 'keep' },
  currency: { schema: currencyField, blank: 'keep' },
  timeZone: { schema: timeZoneField, default: 'UTC' },
  icon: { schema: iconField, default: 'wallet' },
  color: { schema: colorField, default: '#6366F1' },
  importMode: { schema: z.enum(['auto', 'review']), default: 'auto' },
  showMerchantLogos: { schema: z.boolean(), default: true },
  /** The period that it is read by: the calendar month, a month from payday, or the whole of it. */
  rhythm: { schema: z.enum(['month', 'payday', 'whole']), default: 'month' },
  /** The day on which a month from payday begins. A shorter month uses its last day. */
  payday: { schema: wholeField(1, 31), default: 25 },
  /** What the whole of a trip or a project may cost. */
  totalBudgetMinor: { ...optional(amountField), money: 'entered' },
  /** It reads as revenue, costs and profit. */
  isBusiness: { schema: z.boolean(), default: false },
  yearStart: { schema: dayOfYearField, default: '01-01' },
  ownerId: { schema: idField, writer: 'server', refersTo: 'user', blank: 'keep' },
  /** The role of the user who asked. */
  role: { schema: z.enum(['owner', 'editor', 'viewer']), writer: 'server', blank: 'keep' },
  /** Each member's name by their id, so that a device can say who did what while it is offline. */
  memberNames: { schema: z.record(idField, z.string()), default: {}, writer: 'server', exported: false },
  archivedAt: optional(instantField),
  ownerIsPro: { schema: z.boolean(), default: false, writer: 'server', exported: false },
  /** The owner has no Pro and this is not their default ledger, so it is read-only. */
  locked: { schema: z.boolean(), default: false, writer: 'server', exported: false },
  deletedAt,
});
