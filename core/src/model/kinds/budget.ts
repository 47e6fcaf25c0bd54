import { deletedAt, describeKind, optional } from '../description';
import { idField, wholeField } from '../fields';

export const budget = describeKind({
  // Null is a budget for all spending.
  // Budget history follows the forwarding itself, so that it can tell a merged category from its heir.
  categoryId: { schema: idField.nullable(), refersTo: 'category', keepsDeleted: true, blank: 'keep' },
  alertPercent: optional(wholeField(1, 100)),
  deletedAt,
});
