import * as z from 'zod';
import { deletedAt, describeKind, writtenByServer } from '../description';
import { dateField, idField, instantField } from '../fields';

export const budgetAlert = writtenByServer(
  describeKind({
    budgetId: { schema: idField, refersTo: 'budget', partOf: true, blank: 'keep' },
    periodStart: { schema: dateField, blank: 'keep' },
    periodEnd: { schema: dateField, blank: 'keep' },
    spentMinor: { schema: z.int(), money: 'derived', blank: { value: 0 } },
    limitMinor: { schema: z.int(), money: 'derived', blank: { value: 0 } },
    sentAt: { schema: instantField, blank: 'keep' },
    recipientIds: { schema: z.array(idField), default: [], refersTo: 'user' },
    deletedAt,
  }),
);
