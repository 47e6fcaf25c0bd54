import type { InviteOffer } from '@cashflow/core/sharing/members';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { ledgers, memberships } from '../../platform/access/ledgerTables';
import { hashToken } from '../../platform/access/sessions';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { conflict, needsPro, notFound } from '../../platform/errors';
import { idParams } from '../../platform/http/schemas';
import type { Api, Services } from '../../platform/services';
import { writeLedger } from '../../writes/ledgerWrite';
import { isOpen, offersWhere } from './queries';
import { invites } from './tables';

const withSecret = z.object({ secret: z.string().max(100).optional() });

const CLOSED = {
  accepted: 'This invite has already been used.',
  revoked: 'This invite was withdrawn. Ask for a new one.',
  expired: 'This invite has expired. Ask for a new one.',
};

/** An invite that has ended says nothing of the ledger. */
const UNNAMED = { ledgerName: '', ledgerIcon: '', ledgerColor: '', ownerName: '' };

export function answeringRoutes(api: Api, services: Services): void {
  const { db, now } = services;
  const isAddressedTo = (userId: string): SQL =>
    inArray(invites.email, db.select({ email: users.email }).from(users).where(eq(users.id, userId)));
  // Apple's relay addresses never match the invited one, so the link's secret serves as well.
  const isFor = (userId: string, secret?: string): SQL | undefined =>
    or(isAddressedTo(userId), secret ? eq(invites.secretHash, hashToken(secret)) : undefined);

  async function offer(tx: Db, id: string, allowed: SQL | undefined): Promise<InviteOffer> {
    const [found] = await offersWhere(tx, now(), and(eq(invites.id, id), allowed));
    if (!found) throw notFound('invite');
    return found;
  }

  const isMember = async (tx: Db, ledgerId: string, userId: string): Promise<boolean> =>
    (await tx.$count(memberships, and(eq(memberships.ledgerId, ledgerId), eq(memberships.userId, userId)))) >
    0;

  api.get(
    '/invites',
    { schema: { summary: "The pending invites to the user's address" } },
    async ({ userId }) => ({
      invites: await offersWhere(db, now(), and(isAddressedTo(userId), isOpen(now()))),
    }),
  );

  api.get(
    '/invites/:id',
    {
      schema: {
        summary: 'An invite, for the invited address or with its secret',
        params: idParams,
        querystring: withSecret,
      },
    },
    async ({ userId, params, query }): Promise<InviteOffer> => {
      const invite = await offer(db, params.id, isFor(userId, query.secret));
      const mayKnow = invite.status === 'pending' || (await isMember(db, invite.ledgerId, userId));
      return mayKnow ? invite : { ...invite, ...UNNAMED };
    },
  );

  api.post(
    '/invites/:id/accept',
    { schema: { summary: 'Join the ledger', params: idParams, body: withSecret.nullish() } },
    async ({ userId, params: { id }, body }): Promise<InviteOffer> => {
      const { ledgerId } = await offer(db, id, isFor(userId, body?.secret));
      return writeLedger(services, { ledgerId }, async ({ tx, ledger }) => {
        // Read again under the lock, so that two people cannot both use one link.
        const invite = await offer(tx, id, undefined);
        // A second tap on Accept gets the same answer as the first.
        if (invite.status === 'accepted' && (await isMember(tx, ledgerId, userId))) return invite;
        if (invite.status !== 'pending') throw conflict(CLOSED[invite.status]);
        if (!ledger.ownerIsPro) throw needsPro('Sharing is paused until the ledger’s owner renews Pro.');
        const membership = { ledgerId, userId, role: invite.role, joinedAt: now().toISOString() };
        const joined = await tx.insert(memberships).values(membership).onConflictDoNothing().returning();
        if (joined.length === 0) throw conflict('You are already a member of this ledger.');
        await tx.update(invites).set({ status: 'accepted' }).where(eq(invites.id, id));
        return { ...invite, status: 'accepted' };
      });
    },
  );

  api.delete(
    '/invites/:id',
    {
      schema: {
        summary: 'Revoke an invite as the owner, or decline it',
        params: idParams,
        querystring: withSecret,
      },
    },
    async ({ userId, params: { id }, query }) => {
      const { ledgerId } = await offer(db, id, or(eq(ledgers.ownerId, userId), isFor(userId, query.secret)));
      return writeLedger(services, { ledgerId }, async ({ tx }) => {
        if ((await offer(tx, id, undefined)).status === 'accepted') throw conflict(CLOSED.accepted);
        await tx.update(invites).set({ status: 'revoked' }).where(eq(invites.id, id));
        return {};
      });
    },
  );
}
