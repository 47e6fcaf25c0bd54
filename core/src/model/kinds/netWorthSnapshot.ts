import * as z from 'zod';
import { deletedAt, describeKind, writtenByServer } from '../description';
import { dateField } from '../fields';

export const netWorthSnapshot = writtenByServer(
  describeKind({
    date: { schema: dateField, blank: 'keep' },
    assetsMinor: { schema: z.int(), money: 'derived', blank: { value: 0 } },
    liabilitiesMinor: { schema: z.int(), money: 'derived', blank: { value: 0 } },
    deletedAt,
  }),
);
