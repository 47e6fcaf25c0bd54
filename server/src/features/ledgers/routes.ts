import type { LedgersReply } from '@cashflow/core/api/replies';
import { DATA_VERSION } from '@cashflow/core/api/versions';
import { newLedgerChanges, type LedgerDraft } from '@cashflow/core/ledgers/newLedger';
import { inUserOrder } from '@cashflow/core/plans/access';
import { idField } from '@cashflow/core/model/fields';
import type { Ledger } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import { change, type Change } from '@cashflow/core/sync/operations';
import { eq, gte, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { forClient, ledgersOf, requireLedger } from '../../platform/access/ledgerAccess';
import { ledgers } from '../../platform/access/ledgerTables';
import { readRestores } from '../../platform/access/restores';
import type { Db } from '../../platform/db/database';
import { readAsUser } from '../../platform/db/security';
import { idParams } from '../../platform/http/schemas';
import type { Api, Services } from '../../platform/services';
import { lockUser, applyChanges } from '../../writes/applyChanges';
import { formatCursor } from '../../writes/cursor';
import { putFields, timeOf } from '../../writes/rowRoutes';
import type { Author } from '../../writes/types';
import { readUser } from '../auth/users';
import { changesToCopy } from './copy';
import { restorableSince } from './purge';

export function ledgerRoutes(api: Api, services: Services): void {
  async function save(tx: Db, author: Author, ledgerId: string, changes: Change[]): Promise<Ledger> {
    await applyChanges(services, tx, author, changes);
    return forClient(await requireLedger(services, tx, { ledgerId, userId: author.userId, need: 'recover' }));
  }

  const setDeletedAt = (userId: string, id: string, deletedAt: string | null): Promise<Ledger> =>
    services.db.transaction(async (tx) => {
      await requireLedger(services, tx, { ledgerId: id, userId, need: 'recover' });
      return save(tx, { userId }, id, [change('ledger', id, { id, deletedAt })]);
    });

  api.get('/ledgers', { schema: { summary: 'The user, and the ledgers they can open' } }, (request) =>
    readAsUser(services, request.userId, async (tx): Promise<LedgersReply> => {
      const user = await readUser(services, tx, request.userId);
      const live = await ledgersOf(services, tx, request.userId, isNull(ledgers.deletedAt));
      return {
        user,
        ledgers: inUserOrder(live, user).map((ledger) => ({
          ...forClient(ledger),
          cursor: formatCursor(ledger),
        })),
        sessionExpiresAt: request.session.expiresAt,
        dataVersion: DATA_VERSION,
        restores: await readRestores(tx),
      };
    }),
  );

  api.get('/ledgers/deleted', { schema: { summary: 'Deleted ledgers that can be restored' } }, ({ userId }) =>
    readAsUser(services, userId, async (tx) => {
      const restorable = gte(ledgers.deletedAt, restorableSince(services.now()));
      return { ledgers: (await ledgersOf(services, tx, userId, restorable)).map(forClient) };
    }),
  );

  api.put(
    '/ledgers/:id',
    {
      schema: {
        summary: 'Create a ledger with the default categories, or set the fields named',
        params: idParams,
        body: writableSchemas.ledger.partial().extend({
          updatedAt: putFields.updatedAt,
          copyFrom: idField
            .optional()
            .describe("For a new ledger: start from this one's categories, tags and budgets."),
        }),
      },
    },
    ({ userId, params: { id }, body: { updatedAt, copyFrom, ...fields } }) =>
      services.db.transaction(async (tx) => {
        await lockUser(tx, userId);
        const row = { ...fields, id } as LedgerDraft;
        const isNew = (await tx.$count(ledgers, eq(ledgers.id, id))) === 0;
        const changes = !isNew
          ? [change('ledger', id, row)]
          : copyFrom
            ? await changesToCopy(services, tx, { userId, sourceId: copyFrom }, row)
            : newLedgerChanges(row, randomUUID);
        return save(tx, { userId, at: timeOf(updatedAt) }, id, changes);
      }),
  );

  api.delete(
    '/ledgers/:id',
    { schema: { summary: 'Delete a ledger. It can be restored for 30 days', params: idParams } },
    ({ userId, params }) => setDeletedAt(userId, params.id, services.now().toISOString()),
  );

  api.post(
    '/ledgers/:id/restore',
    { schema: { summary: 'Restore a deleted ledger', params: idParams } },
    ({ userId, params }) => setDeletedAt(userId, params.id, null),
  );
}
