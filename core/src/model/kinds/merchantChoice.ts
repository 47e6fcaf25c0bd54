import * as z from 'zod';
import { deletedAt, describeKind, optional } from '../description';
import { catalogueIdField, idField, merchantKeyField, nameField } from '../fields';

/** A ledger's own correction of a recognised merchant. */
export const merchantChoice = describeKind({
  merchantKey: { schema: merchantKeyField, blank: { value: 'deleted' } },
  catalogueId: { ...optional(catalogueIdField), refersTo: 'outside' },
  name: optional(nameField(80)),
  useCategoryIcon: { schema: z.boolean(), default: false },
  categoryId: { ...optional(idField), refersTo: 'category' },
  /** Whether the merchant's future imports are transfers. Null leaves that to each import. */
  isTransfer: optional(z.boolean()),
  /** The key of the merchant that this one counts as. */
  mergedInto: optional(merchantKeyField),
  deletedAt,
});
