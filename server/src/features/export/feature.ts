import { Readable } from 'node:stream';
import { EXPORT_TYPES, exportFileName } from '@cashflow/core/export/formats';
import { idField } from '@cashflow/core/model/fields';
import * as z from 'zod';
import type { Feature } from '../../platform/services';
import { csvExport } from './csv';
import { jsonExport } from './json';
import { takeSnapshot } from './snapshot';
import { transactionBatches } from './transactions';

export const dataExport: Feature = {
  routes(api, services) {
    api.get(
      '/export',
      {
        schema: {
          summary: "All of the user's data, as JSON or as a zip of CSV files",
          querystring: z.object({
            format: z.enum(['json', 'csv']).default('json'),
            ledgerId: idField.optional().describe('Only this ledger.'),
          }),
        },
        config: { rateLimit: { max: 30, timeWindow: 60_000 } },
      },
      async ({ userId, query: { format, ledgerId } }, reply) => {
        const snapshot = await takeSnapshot(services, userId, ledgerId);
        const batches = transactionBatches(services, snapshot);
        const body =
          format === 'json'
            ? Readable.from(jsonExport(snapshot, batches), { objectMode: false })
            : csvExport(snapshot, batches);
        const name = exportFileName(format, snapshot.exportedAt.slice(0, 10));
        return reply
          .type(EXPORT_TYPES[format].mimeType)
          .header('content-disposition', `attachment; filename="${name}"`)
          .send(body);
      },
    );
  },
};
