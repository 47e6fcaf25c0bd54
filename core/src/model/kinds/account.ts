import * as z from 'zod';
import { deletedAt, describeKind, optional, writtenByServer } from '../description';
import { currencyField, idField, instantField } from '../fields';

/** A bank account, card or loan. */
export const account = writtenByServer(
  describeKind({
    /** Null for an account known only from statement files. */
    connectionId: { ...optional(idField), refersTo: 'connection' },
    name: { schema: z.string(), blank: { value: '' } },
    kind: { schema: z.enum(['depository', 'credit', 'loan', 'investment']), blank: { value: 'depository' } },
    currency: { schema: currencyField, blank: 'keep' },
    /** Positive when owed, for credit and loan accounts. */
    balanceMinor: { ...optional(z.int()), money: 'foreign' },
    updatedAt: { schema: instantField, blank: 'keep' },
    deletedAt,
  }),
);
