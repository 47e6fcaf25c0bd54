import { arrivalStates, linkChanges, newSideId } from '@cashflow/core/ledgers/ledgerTransfers';
import { mayLink } from '@cashflow/core/ledgers/matchingRows';
import { areTwoSides } from '@cashflow/core/ledgers/transferSides';
import { amountField, dateField, idField, noteField } from '@cashflow/core/model/fields';
import type { Transaction } from '@cashflow/core/model/rows';
import { change, type Change } from '@cashflow/core/sync/operations';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { requireLedger } from '../../platform/access/ledgerAccess';
import type { Db } from '../../platform/db/database';
import { actAsServer, actAsUser } from '../../platform/db/security';
import { ApiError, badInput, forbidden, notFound } from '../../platform/errors';
import { idParams } from '../../platform/http/schemas';
import type { Api, Services } from '../../platform/services';
import { applyChanges } from '../../writes/applyChanges';
import { readRows } from '../../writes/readRows';
import { putFields, timeOf } from '../../writes/rowRoutes';
import { transactions } from '../transactions/tables';

const bodySchema = z
  .object({
    fromLedgerId: idField,
    toLedgerId: idField,
    amountMinor: amountField,
    toAmountMinor: amountField.describe("What arrives, in the receiving ledger's currency."),
    date: dateField,
    note: noteField,
    countsAsIncome: z.boolean().describe('Whether the receiving ledger counts it as income.'),
    toCategoryId: idField.nullable(),
    toTransactionId: idField.describe('A row that the receiving ledger holds already.'),
    updatedAt: putFields.updatedAt,
  })
  .partial();
type Body = z.infer<typeof bodySchema>;

interface Caller {
  services: Services;
  tx: Db;
  userId: string;
}

interface Sides {
  from: Transaction;
  to: Transaction;
}

async function visibleRow(
  { services, tx, userId }: Caller,
  id?: string | null,
): Promise<Transaction | undefined> {
  if (!id) return undefined;
  await actAsUser(tx, userId, services.now());
  const [row] = await readRows(tx, 'transaction', eq(transactions.id, id));
  await actAsServer(tx);
  return row;
}

/** The transfer that either side's id names. */
async function sidesOf(caller: Caller, id: string): Promise<Sides | undefined> {
  const named = await visibleRow(caller, id);
  if (!named?.otherSideId) return undefined;
  const other = await visibleRow(caller, named.otherSideId);
  if (!other) throw forbidden('You need to be able to change both ledgers of a transfer.');
  if (!areTwoSides(named, other)) return undefined;
  return named.type === 'expense' ? { from: named, to: other } : { from: other, to: named };
}

/** Checks that the caller may write both ledgers, and reads the amounts that the request gives for each. */
async function amountsFor(caller: Caller, fromId: string, toId: string, body: Body): Promise<Amounts> {
  const { services, tx, userId } = caller;
  const from = await requireLedger(services, tx, { ledgerId: fromId, userId, need: 'write' });
  const to = await requireLedger(services, tx, { ledgerId: toId, userId, need: 'write' });
  if (from.id === to.id) throw badInput('A transfer between ledgers needs two different ledgers.');
  const { amountMinor, toAmountMinor } = body;
  if (from.currency !== to.currency)
    return { sentMinor: amountMinor, receivedMinor: toAmountMinor, currency: to.currency };
  if (amountMinor && toAmountMinor && amountMinor !== toAmountMinor)
    throw badInput(`Both ledgers are in ${to.currency}, so toAmountMinor must equal amountMinor.`);
  return { sentMinor: amountMinor ?? toAmountMinor, receivedMinor: amountMinor ?? toAmountMinor };
}

interface Amounts {
  sentMinor?: number;
  receivedMinor?: number;
  /** The receiving ledger's, where it is another. */
  currency?: string;
}

async function editChanges(caller: Caller, { from, to }: Sides, body: Body): Promise<Change[]> {
  const { fromLedgerId = from.ledgerId, toLedgerId = to.ledgerId, toTransactionId = to.id } = body;
  const { sentMinor, receivedMinor } = await amountsFor(caller, from.ledgerId, to.ledgerId, body);
  if (fromLedgerId !== from.ledgerId || toLedgerId !== to.ledgerId || toTransactionId !== to.id)
    throw badInput(
      'A transfer cannot change its ledgers or rows. Delete it, and create another with a new id.',
    );
  const { date, note, countsAsIncome, toCategoryId } = body;
  return [
    change('transaction', from.ledgerId, { id: from.id, amountMinor: sentMinor, date, note }),
    change('transaction', to.ledgerId, {
      ...{ id: to.id, amountMinor: receivedMinor, date, note, categoryId: toCategoryId },
      ...(countsAsIncome !== undefined && arrivalStates(countsAsIncome)),
    }),
  ];
}

async function newChanges(caller: Caller, id: string, body: Body): Promise<Change[]> {
  const [sent, received] = [await visibleRow(caller, id), await visibleRow(caller, body.toTransactionId)];
  const { fromLedgerId = sent?.ledgerId, toLedgerId = received?.ledgerId, date, note } = body;
  if (!fromLedgerId || !toLedgerId)
    throw new ApiError(
      404,
      'not_found',
      `${notFound('transfer').message} A new one needs fromLedgerId and toLedgerId.`,
    );
  const { sentMinor, receivedMinor, currency } = await amountsFor(caller, fromLedgerId, toLedgerId, body);
  if (body.toTransactionId && !received) throw notFound('transaction');
  if (sent && !(mayLink(sent) && sent.type === 'expense' && sent.ledgerId === fromLedgerId))
    throw badInput('The id must be new, or name posted money out of fromLedgerId that is not linked yet.');
  if (received && !(mayLink(received) && received.type === 'income' && received.ledgerId === toLedgerId))
    throw badInput('toTransactionId must name posted money into toLedgerId that is not linked yet.');

  const amountMinor = sentMinor ?? sent?.amountMinor ?? (currency ? undefined : received?.amountMinor);
  const toAmountMinor = receivedMinor ?? received?.amountMinor ?? (currency ? undefined : amountMinor);
  if (currency && !toAmountMinor) throw badInput(`Give toAmountMinor too: what arrives in ${currency}.`);
  if (!currency && amountMinor !== toAmountMinor) throw badInput('The two rows must have the same amount.');
  const dateOf = (own?: Transaction, other?: Transaction): string | undefined =>
    date ?? (own ? undefined : other?.date);
  return linkChanges(
    { id, ledgerId: fromLedgerId, fields: { amountMinor, date: dateOf(sent, received), note } },
    {
      id: received?.id ?? newSideId(sent ?? { id, type: 'expense' }, toLedgerId),
      ledgerId: toLedgerId,
      fields: {
        amountMinor: toAmountMinor,
        date: dateOf(received, sent),
        note,
        categoryId: body.toCategoryId,
      },
    },
    body.countsAsIncome ?? false,
  );
}

export function ledgerTransferRoutes(api: Api, services: Services): void {
  function save(
    { userId, params: { id } }: { userId: string; params: { id: string } },
    plan: (caller: Caller, sides: Sides | undefined) => Promise<Change[]>,
    updatedAt?: string,
  ): Promise<object> {
    return services.db.transaction(async (tx) => {
      const caller = { services, tx, userId };
      const changes = await plan(caller, await sidesOf(caller, id));
      await applyChanges(services, tx, { userId, at: timeOf(updatedAt) }, changes);
      const saved = await sidesOf(caller, id);
      if (!saved) throw badInput('These rows were changed after updatedAt, so they are not linked.');
      const { from, to } = saved;
      const { amountMinor, date, note, deletedAt } = from;
      return {
        ...{
          id,
          fromLedgerId: from.ledgerId,
          toLedgerId: to.ledgerId,
          amountMinor,
          toAmountMinor: to.amountMinor,
        },
        ...{ date, note, countsAsIncome: !to.isTransfer, deletedAt, from, to },
      };
    });
  }

  const summary = 'Create a transfer between two ledgers, or set the fields named on both sides';
  api.put('/ledger-transfers/:id', { schema: { summary, params: idParams, body: bodySchema } }, (request) => {
    const { params, body } = request;
    return save(
      request,
      (caller, sides) => (sides ? editChanges(caller, sides, body) : newChanges(caller, params.id, body)),
      body.updatedAt,
    );
  });

  api.delete(
    '/ledger-transfers/:id',
    { schema: { summary: 'Delete both sides of a transfer between ledgers', params: idParams } },
    (request) =>
      save(request, async (_caller, sides) => {
        if (!sides) throw notFound('transfer');
        const deletedAt = services.now().toISOString();
        return [sides.from, sides.to].map(({ id, ledgerId }) =>
          change('transaction', ledgerId, { id, deletedAt }),
        );
      }),
  );
}
