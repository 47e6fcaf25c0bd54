import * as z from 'zod';
import { deletedAt, describeKind, optional, writtenByServer } from '../description';
import { instantField } from '../fields';

/** A link to a bank. */
export const connection = writtenByServer(
  describeKind({
    provider: { schema: z.string(), blank: { value: '' } },
    institutionName: { schema: z.string(), blank: { value: '' } },
    status: { schema: z.enum(['active', 'needs_reauth', 'error', 'disconnected']), blank: 'keep' },
    lastSyncAt: optional(instantField),
    statusMessage: optional(z.string()),
    deletedAt,
  }),
);
