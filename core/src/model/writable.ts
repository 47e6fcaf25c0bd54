import * as z from 'zod';
import {
  amountField,
  catalogueIdField,
  colorField,
  currencyField,
  dateField,
  directionField,
  iconField,
  idField,
  instantField,
  nameField,
  tagIdsField,
  textField,
  timeZoneField,
  wholeField,
} from './fields';

const deletedAt = instantField.nullable();
const replacedById = idField.nullable();
const position = wholeField(0, 1_000_000);
const note = textField(200);
const merchantKey = textField(120).min(1);

export const MAX_LEDGERS_PER_USER = 200;

/** For each kind of row, the fields that a client may write. Each field merges on its own. */
export const writableSchemas = {
  user: z.object({
    displayName: nameField(60),
    notificationsEnabled: z.boolean(),
    ledgerOrder: z.array(idField).max(MAX_LEDGERS_PER_USER),
    defaultLedgerId: idField.nullable(),
  }),
  ledger: z.object({
    name: nameField(40),
    currency: currencyField,
    icon: iconField,
    color: colorField,
    timeZone: timeZoneField,
    importMode: z.enum(['auto', 'review']),
    showMerchantLogos: z.boolean(),
    archivedAt: instantField.nullable(),
    deletedAt,
  }),
  category: z.object({
    name: nameField(30),
    kind: directionField,
    icon: iconField,
    color: colorField,
    position,
    archived: z.boolean(),
    replacedById,
    deletedAt,
  }),
  tag: z.object({ name: nameField(24), replacedById, deletedAt }),
  transaction: z.object({
    amountMinor: amountField,
    type: directionField,
    date: dateField,
    categoryId: idField.nullable(),
    note,
    tagIds: tagIdsField,
    accountId: idField.nullable(),
    source: z.enum(['manual', 'import', 'recurring']),
    bankState: z.enum(['posted', 'pending']),
    reviewState: z.enum(['accepted', 'needs_review', 'dismissed']),
    isTransfer: z.boolean(),
    bankText: textField(500).nullable(),
    merchantKey: merchantKey.nullable(),
    merchantName: textField(80).nullable(),
    merchantLogoUrl: z
      .string()
      .regex(/^\/logos\/[a-z0-9-]{1,64}$/, 'Must be a /logos/ path')
      .nullable(),
    deletedAt,
  }),
  budget: z.object({
    categoryId: idField,
    alertPercent: wholeField(1, 100).nullable(),
    deletedAt,
  }),
  // A revision sets one term (limit, cycle, active or rollover) and leaves the rest null, so edits merge.
  budgetRevision: z.object({
    budgetId: idField,
    effectiveFrom: dateField,
    scope: z.enum(['onward', 'once']),
    limitMinor: amountField.nullable(),
    period: z.enum(['weekly', 'monthly', 'custom']).nullable(),
    customDays: wholeField(1, 365).nullable(),
    anchorDate: dateField.nullable(),
    active: z.boolean().nullable(),
    rollover: z.boolean().nullable(),
    deletedAt,
  }),
  rule: z.object({
    amountMinor: amountField,
    type: directionField,
    categoryId: idField.nullable(),
    note,
    tagIds: tagIdsField,
    frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
    interval: wholeField(1, 12),
    nextRun: dateField,
    anchorDay: wholeField(1, 31),
    endDate: dateField.nullable(),
    deletedAt,
  }),
  merchantChoice: z.object({
    merchantKey,
    catalogueId: catalogueIdField.nullable(),
    name: nameField(80).nullable(),
    useCategoryIcon: z.boolean(),
    categoryId: idField.nullable(),
    deletedAt,
  }),
};

export type WritableKind = keyof typeof writableSchemas;
export type WritableFields = { [K in WritableKind]: z.infer<(typeof writableSchemas)[K]> };

/** What a new row holds in the fields that its first write leaves out. The others are required. */
export const fieldDefaults: { [K in WritableKind]: Partial<WritableFields[K]> } = {
  user: { notificationsEnabled: true, ledgerOrder: [], defaultLedgerId: null },
  ledger: {
    icon: 'wallet',
    color: '#6366F1',
    timeZone: 'UTC',
    importMode: 'auto',
    showMerchantLogos: true,
    archivedAt: null,
    deletedAt: null,
  },
  category: {
    icon: 'tag',
    color: '#64748B',
    position: 0,
    archived: false,
    replacedById: null,
    deletedAt: null,
  },
  tag: { replacedById: null, deletedAt: null },
  transaction: {
    categoryId: null,
    note: '',
    tagIds: [],
    accountId: null,
    source: 'manual',
    bankState: 'posted',
    reviewState: 'accepted',
    isTransfer: false,
    bankText: null,
    merchantKey: null,
    merchantName: null,
    merchantLogoUrl: null,
    deletedAt: null,
  },
  budget: { alertPercent: null, deletedAt: null },
  budgetRevision: {
    scope: 'onward',
    limitMinor: null,
    period: null,
    customDays: null,
    anchorDate: null,
    active: null,
    rollover: null,
    deletedAt: null,
  },
  rule: { categoryId: null, note: '', tagIds: [], interval: 1, endDate: null, deletedAt: null },
  merchantChoice: {
    catalogueId: null,
    name: null,
    useCategoryIcon: false,
    categoryId: null,
    deletedAt: null,
  },
};

/** The writable fields that hold money, and so follow a change of the ledger's currency. */
export const amountFieldOf: { [K in WritableKind]?: keyof WritableFields[K] } = {
  transaction: 'amountMinor',
  budgetRevision: 'limitMinor',
  rule: 'amountMinor',
};
