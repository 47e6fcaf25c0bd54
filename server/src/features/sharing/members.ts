import { idField } from '@cashflow/core/model/fields';
import { guestRoleField, type MembersReply } from '@cashflow/core/sharing/members';
import { and, eq, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { requireLedger } from '../../platform/access/ledgerAccess';
import { memberships } from '../../platform/access/ledgerTables';
import { conflict, notFound } from '../../platform/errors';
import { idParams } from '../../platform/http/schemas';
import type { Api, Services } from '../../platform/services';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import { membersOf, openInvitesOf } from './queries';

const memberParams = idParams.extend({ userId: idField });

function guestRow({ ledger }: LedgerWrite, userId: string): SQL | undefined {
  if (userId === ledger.ownerId)
    throw conflict('The owner stays the owner. To leave this ledger, delete it.');
  return and(eq(memberships.ledgerId, ledger.id), eq(memberships.userId, userId));
}

// A membership changes under the ledger's lock, so no write that began with the old role lands after it.
export function memberRoutes(api: Api, services: Services): void {
  api.get(
    '/ledgers/:id/members',
    { schema: { summary: "A ledger's members and, for its owner, the pending invites", params: idParams } },
    async ({ userId, params: { id } }): Promise<MembersReply> => {
      const { db, now } = services;
      const { role } = await requireLedger(services, db, { ledgerId: id, userId, need: 'read' });
      return {
        members: await membersOf(db, id),
        invites: role === 'owner' ? await openInvitesOf(db, now(), id) : [],
      };
    },
  );

  api.put(
    '/ledgers/:id/members/:userId',
    {
      schema: {
        summary: "Change a member's role",
        params: memberParams,
        body: z.object({ role: guestRoleField }),
      },
    },
    ({ userId, params, body }) =>
      writeLedger(services, { ledgerId: params.id, userId, need: 'own' }, async (write) => {
        const [changed] = await write.tx
          .update(memberships)
          .set(body)
          .where(guestRow(write, params.userId))
          .returning();
        if (!changed) throw notFound('member');
        return changed;
      }),
  );

  api.delete(
    '/ledgers/:id/members/:userId',
    { schema: { summary: 'Remove a member, or leave a ledger', params: memberParams } },
    ({ userId, params }) =>
      writeLedger(
        services,
        { ledgerId: params.id, userId, need: params.userId === userId ? 'read' : 'own' },
        async (write) => {
          const removed = await write.tx
            .delete(memberships)
            .where(guestRow(write, params.userId))
            .returning();
          if (removed.length === 0) throw notFound('member');
          return {};
        },
      ),
  );
}
