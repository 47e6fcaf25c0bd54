import { deletedAt, describeMovableKind, replacedById, unlessUsed } from '../description';
import { nameField } from '../fields';

export const tag = describeMovableKind({
  name: { schema: nameField(24), move: 'carry', blank: { value: 'deleted' } },
  replacedById: { ...replacedById, refersTo: 'tag' },
  unlessUsed,
  deletedAt,
});
