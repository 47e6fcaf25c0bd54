import { DAY_MS } from '@cashflow/core/calendar/dates';
import {
  INVITE_DAYS,
  inviteSchema,
  MAX_PEOPLE_PER_LEDGER,
  ROLE_POWERS,
  type Invite,
} from '@cashflow/core/sharing/members';
import { and, eq, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { hashToken, newToken } from '../../platform/access/sessions';
import { conflict, needsPro } from '../../platform/errors';
import { spendAllowance } from '../../platform/http/rateLimits';
import { idParams } from '../../platform/http/schemas';
import type { Mail } from '../../platform/mail/mailer';
import type { Api, Services } from '../../platform/services';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import { readUser } from '../auth/users';
import { isOpen, membersOf, openInvitesOf } from './queries';
import { invites } from './tables';

const INVITES_PER_USER = { max: 100, timeWindow: DAY_MS };

/** Line breaks, and the marks that turn the direction of the text after them. */
const NOT_INLINE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu;

async function checkRoom({ tx, ledger, now }: LedgerWrite, email: string): Promise<void> {
  if (!ledger.ownerIsPro) throw needsPro('Sharing a ledger needs Pro.');
  const members = await membersOf(tx, ledger.id);
  if (members.some((member) => member.email === email)) throw conflict(`${email} is already a member.`);
  const others = (await openInvitesOf(tx, now, ledger.id)).filter((invite) => invite.email !== email);
  if (members.length + others.length >= MAX_PEOPLE_PER_LEDGER) {
    throw conflict(`A ledger can have at most ${MAX_PEOPLE_PER_LEDGER} members and pending invites.`);
  }
}

function invitation(
  { email, role }: Invite,
  names: { owner: string; ledger: string },
  origin: string,
  path: string,
): Mail {
  const headline = `${names.owner} invited you to “${names.ledger}” on Cashflow`.replace(NOT_INLINE, ' ');
  return {
    to: email,
    subject: headline,
    text: [
      `${headline}. You will be able to ${ROLE_POWERS[role]}.`,
      `In a browser: ${origin}/app/${path}\nIn the phone app, set to the server ${origin}: cashflow://${path}`,
      `The link works once, for ${INVITE_DAYS} days, for whoever has it. If you did not expect it, ignore this message.\n`,
    ].join('\n\n'),
    terminalLine: `Invite for ${email}: ${origin}/app/${path}`,
  };
}

export function invitingRoutes(api: Api, services: Services): void {
  const { db, settings, now } = services;
  api.post(
    '/ledgers/:id/invites',
    { schema: { summary: 'Invite someone by email', params: idParams, body: inviteSchema } },
    async ({
      userId,
      params: { id: ledgerId },
      body,
      protocol,
      host,
    }): Promise<Invite & { link: string }> => {
      await spendAllowance(services, `invites ${userId}`, INVITES_PER_USER);
      const secret = newToken();
      const expiresAt = new Date(now().getTime() + INVITE_DAYS * DAY_MS).toISOString();
      const invite = { ...body, id: randomUUID(), ledgerId, status: 'pending', expiresAt } as const;
      const names = await writeLedger(services, { ledgerId, userId, need: 'own' }, async (write) => {
        await checkRoom(write, body.email);
        await write.tx.insert(invites).values({ ...invite, secretHash: hashToken(secret) });
        return { owner: (await readUser(services, write.tx, userId)).displayName, ledger: write.ledger.name };
      });

      const origin = settings.publicUrl ?? `${protocol}://${host}`;
      const path = `invite/${invite.id}_${secret}`;
      try {
        await services.mailer.send(invitation(invite, names, origin, path));
      } catch (error) {
        await db.delete(invites).where(eq(invites.id, invite.id));
        throw error;
      }
      const earlier = and(
        eq(invites.ledgerId, ledgerId),
        eq(invites.email, body.email),
        ne(invites.id, invite.id),
        isOpen(now()),
      );
      await db.update(invites).set({ status: 'revoked' }).where(earlier);
      return { ...invite, link: `${origin}/app/${path}` };
    },
  );
}
