import * as z from 'zod';
import { deletedAt, describeKind, optional } from '../description';
import {
  colorField,
  currencyField,
  iconField,
  idField,
  instantField,
  nameField,
  timeZoneField,
} from '../fields';

export const ledger = describeKind({
  name: { schema: nameField(40), blank: 'keep' },
  currency: { schema: currencyField, blank: 'keep' },
  timeZone: { schema: timeZoneField, default: 'UTC' },
  icon: { schema: iconField, default: 'wallet' },
  color: { schema: colorField, default: '#6366F1' },
  importMode: { schema: z.enum(['auto', 'review']), default: 'auto' },
  showMerchantLogos: { schema: z.boolean(), default: true },
  ownerId: { schema: idField, writer: 'server', refersTo: 'user', blank: 'keep' },
  /** The role of the user who asked. */
  role: { schema: z.enum(['owner', 'editor', 'viewer']), writer: 'server', blank: 'keep' },
  archivedAt: optional(instantField),
  ownerIsPro: { schema: z.boolean(), default: false, writer: 'server', exported: false },
  /** The owner has no Pro and this is not their default ledger, so it is read-only. */
  locked: { schema: z.boolean(), default: false, writer: 'server', exported: false },
  deletedAt,
});
