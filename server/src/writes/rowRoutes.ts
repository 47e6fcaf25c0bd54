import { currencyField, idField, instantField } from '@cashflow/core/model/fields';
import type { Rows, LedgerKind } from '@cashflow/core/model/rows';
import { writableSchemas, type WritableKind } from '@cashflow/core/model/writable';
import type { Change } from '@cashflow/core/sync/operations';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { nounOf } from '@cashflow/core/model/allKinds';
import { requireLedger } from '../platform/access/ledgerAccess';
import type { Db } from '../platform/db/database';
import { actAsServer, actAsUser, readAsUser } from '../platform/db/security';
import { ApiError, badInput, conflict, notFound } from '../platform/errors';
import { idParams } from '../platform/http/schemas';
import type { Api, Services } from '../platform/services';
import { applyChanges } from './applyChanges';
import { tables, type SyncedTable } from './kinds';
import { readRows } from './readRows';

type RowKind = LedgerKind & WritableKind;

/** What every PUT accepts beside the row's own fields. */
export const putFields = {
  ledgerId: idField.optional(),
  updatedAt: instantField.optional().describe('When the change was made. The default is now.'),
  currency: currencyField.optional().describe("The amounts' currency. Any but the ledger's is refused."),
};

export const timeOf = (updatedAt?: string): number | undefined =>
  updatedAt === undefined ? undefined : Date.parse(updatedAt);

export interface NamedRow {
  id: string;
  ledgerId?: string;
  currency?: string;
}

/** The ledger of the row that a request names, or for a new row the one that its body gives. */
export async function ledgerOfRow(
  services: Services,
  tx: Db,
  userId: string,
  { kind, id, ledgerId, currency }: NamedRow & { kind: LedgerKind },
): Promise<string> {
  const table: SyncedTable = tables[kind];
  await actAsUser(tx, userId, services.now());
  const [row] = await tx.select({ ledgerId: table.ledgerId }).from(table).where(eq(table.id, id));
  await actAsServer(tx);
  if (row && ledgerId && row.ledgerId !== ledgerId) {
    throw badInput(`A ${nounOf(kind)} cannot change ledger. Delete it, and create another with a new id.`);
  }
  const found = (row?.ledgerId as string | undefined) ?? ledgerId;
  if (!found)
    throw new ApiError(404, 'not_found', `${notFound(nounOf(kind)).message} A new one needs ledgerId.`);
  if (currency) {
    const ledger = await requireLedger(services, tx, { ledgerId: found, userId, need: 'write' });
    if (ledger.currency !== currency) {
      throw conflict(`This ledger is in ${ledger.currency}, and amounts in ${currency} are not converted.`);
    }
  }
  return found;
}

type PutBody = z.infer<z.ZodObject<typeof putFields>> & Record<string, unknown>;

interface RowRoutes<K extends RowKind> {
  kind: K;
  /** The path's first segment, such as `tags`. */
  plural: string;
  /** More fields for the PUT body, and how the body then becomes the row's fields. */
  extra?: { shape: z.ZodRawShape; toFields: (body: Record<string, unknown>) => object };
  /** Sees the row as saved. By throwing, it refuses the request and nothing changes. */
  check?: (saved: Rows[K], named: Record<string, unknown>) => void;
}

/** `PUT` and `DELETE /PLURAL/:id`, as adapters over the write pipeline. Both reply with the row. */
export function addRowRoutes<K extends RowKind>(
  api: Api,
  services: Services,
  { kind, plural, extra, check }: RowRoutes<K>,
): void {
  const fieldsSchema: z.ZodObject = writableSchemas[kind];
  const save = (userId: string, id: string, body: PutBody): Promise<Rows[RowKind] | undefined> =>
    services.db.transaction(async (tx) => {
      const { ledgerId: given, updatedAt, currency, ...fields } = body;
      const ledgerId = await ledgerOfRow(services, tx, userId, { kind, id, ledgerId: given, currency });
      const rows = [{ ...(extra?.toFields(fields) ?? fields), id }];
      const change = { kind, ledgerId, currency, rows } as Change;
      await applyChanges(services, tx, { userId, at: timeOf(updatedAt) }, [change]);
      const [saved] = await readRows(tx, kind, eq(tables[kind].id, id));
      if (saved) check?.(saved, fields);
      return saved;
    });

  const body = fieldsSchema.partial().extend({ ...putFields, ...extra?.shape });
  api.put(
    `/${plural}/:id`,
    { schema: { summary: `Create a ${nounOf(kind)}, or set the fields named`, params: idParams, body } },
    (request) => save(request.userId, request.params.id, request.body as PutBody),
  );

  const querystring = z.object(
    'replacedById' in fieldsSchema.shape ? { replacedById: idField.optional() } : {},
  );
  api.delete(
    `/${plural}/:id`,
    { schema: { summary: `Delete a ${nounOf(kind)}`, params: idParams, querystring } },
    ({ userId, params, query }) =>
      save(userId, params.id, { ...query, deletedAt: services.now().toISOString() }),
  );
}

/** `GET /ledgers/:id/PLURAL`: the rows that are not deleted. */
export function addListRoute(
  api: Api,
  services: Services,
  { kind, plural, orderBy }: { kind: LedgerKind; plural: string; orderBy: SQL },
): void {
  const table: SyncedTable = tables[kind];
  api.get(
    `/ledgers/:id/${plural}`,
    { schema: { summary: `List a ledger's ${plural}`, params: idParams } },
    ({ userId, params }) =>
      readAsUser(services, userId, async (tx) => {
        await requireLedger(services, tx, { ledgerId: params.id, userId, need: 'read' });
        const live = and(eq(table.ledgerId, params.id), isNull(table.deletedAt));
        return { [plural]: await readRows(tx, kind, live, orderBy) };
      }),
  );
}
