import * as z from 'zod';
import { PURPOSE_IDS } from '../../purposes/purposes';
import { deletedAt, describeMovableKind, optional, replacedById, unlessUsed } from '../description';
import { colorField, directionField, iconField, nameField, wholeField } from '../fields';

export const MAX_CATEGORY_NAME = 30;

export const category = describeMovableKind({
  name: { schema: nameField(MAX_CATEGORY_NAME), move: 'carry', blank: { value: 'Deleted' } },
  kind: { schema: directionField, move: 'carry', blank: 'keep' },
  icon: { schema: iconField, default: 'tag', move: 'carry' },
  color: { schema: colorField, default: '#64748B', move: 'carry' },
  position: { schema: wholeField(0, 1_000_000), default: 0, move: 'carry' },
  archived: { schema: z.boolean(), default: false, move: 'carry' },
  /** Which merchants are suggested for it. While this is null, its name and icon decide. */
  purpose: { ...optional(z.enum(PURPOSE_IDS)), move: 'carry' },
  replacedById: { ...replacedById, refersTo: 'category' },
  unlessUsed,
  deletedAt,
});
