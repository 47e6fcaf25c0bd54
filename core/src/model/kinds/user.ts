import * as z from 'zod';
import { describeKind, optional } from '../description';
import { emailField, idField, instantField, nameField } from '../fields';

export const MAX_LEDGERS_PER_USER = 200;

export const user = describeKind({
  email: { ...optional(emailField), writer: 'server' },
  displayName: { schema: nameField(60), blank: 'keep' },
  notificationsEnabled: { schema: z.boolean(), default: true },
  defaultLedgerId: { ...optional(idField), refersTo: 'ledger' },
  ledgerOrder: { schema: z.array(idField).max(MAX_LEDGERS_PER_USER), default: [], refersTo: 'ledger' },
  isPro: { schema: z.boolean(), default: false, writer: 'server' },
  proExpiresAt: { ...optional(instantField), writer: 'server' },
});
