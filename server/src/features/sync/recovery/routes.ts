import { MAX_RECOVERY_ROWS, type RecoveryReply } from '@cashflow/core/api/recovery';
import { LEDGER_KINDS, type LedgerKind } from '@cashflow/core/model/allKinds';
import { idField } from '@cashflow/core/model/fields';
import type { Ledger } from '@cashflow/core/model/rows';
import { isWritable } from '@cashflow/core/model/writable';
import * as z from 'zod';
import { idParams } from '../../../platform/http/schemas';
import type { Api, Services } from '../../../platform/services';
import { trustSides } from '../../ledgerTransfers/inStep';
import { capStamps, heldRowSchema } from './heldRows';
import { beginRecovery, recoverLedgerRow } from './ledger';
import { recoverRows } from './rows';

const MAX_BODY_BYTES = 4 * 1024 * 1024;

const body = z.object({
  ledger: heldRowSchema('ledger'),
  kind: z.enum(LEDGER_KINDS),
  rows: z.array(z.looseObject({ id: idField })).max(MAX_RECOVERY_ROWS),
});

/** A bank link is of no use without its credentials. An editor's import can add an account. */
function maySend(kind: LedgerKind, isOwner: boolean): boolean {
  return kind !== 'connection' && (isOwner || isWritable(kind) || kind === 'account');
}

/** Lets devices put back what a restored or new database lacks. */
export function addRecoveryRoute(api: Api, services: Services): void {
  api.post(
    '/ledgers/:id/recovery',
    {
      bodyLimit: MAX_BODY_BYTES,
      schema: {
        summary: "Merge a device's copy of some rows into a ledger that lost them",
        params: idParams,
        body,
      },
    },
    (request) =>
      services.db.transaction(async (tx): Promise<RecoveryReply> => {
        const {
          userId,
          params,
          body: { kind, rows },
        } = request;
        const held = { ...request.body.ledger, id: params.id } as Ledger;
        capStamps(held.stamps, services.now());
        const reply: RecoveryReply = { putBack: {}, refused: [] };
        if (await recoverLedgerRow(services, tx, userId, held)) reply.putBack.ledger = 1;
        const begun = await beginRecovery(services, tx, { ledgerId: held.id, userId });
        if (!begun) return reply;
        const { write, isOwner } = begun;
        if (maySend(kind, isOwner))
          await recoverRows({ write, userId, currency: held.currency, reply }, kind, rows);
        trustSides(write);
        await write.finish();
        return reply;
      }),
  );
}
