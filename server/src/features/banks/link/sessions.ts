import { dateInZone } from '@cashflow/core/calendar/zones';
import { and, eq, gt } from 'drizzle-orm';
import { requireLedger, type OpenLedger } from '../../../platform/access/ledgerAccess';
import { hashToken, newToken } from '../../../platform/access/sessions';
import { ApiError } from '../../../platform/errors';
import type { Services } from '../../../platform/services';
import { refuseIfPaused, requireConnection } from '../connections';
import type { BankProvider, LinkContext, LinkState } from '../provider';
import { requireProvider } from '../providers';
import { openState, sealState } from '../sealedState';
import { linkSessions } from '../tables';

const IDLE_MS = 30 * 60_000;

type LinkSession = typeof linkSessions.$inferSelect;

interface LinkRequest {
  provider?: string;
  connectionId?: string;
  openedFrom?: 'phone' | 'web';
}

export interface OpenLink {
  session: LinkSession;
  ledger: OpenLedger;
  provider: BankProvider;
  state: LinkState | null;
  context: LinkContext;
}

const expiryFrom = ({ now }: Services): string => new Date(now().getTime() + IDLE_MS).toISOString();

async function linkableLedger(services: Services, ledgerId: string, userId: string): Promise<OpenLedger> {
  const ledger = await requireLedger(services, services.db, { ledgerId, userId, need: 'own' });
  refuseIfPaused(ledger);
  return ledger;
}

/** Returns the token for the page's address. */
export async function startLink(
  services: Services,
  { ledgerId, userId }: { ledgerId: string; userId: string },
  { provider: providerId, connectionId, openedFrom }: LinkRequest,
): Promise<string> {
  await linkableLedger(services, ledgerId, userId);
  const connection = connectionId ? await requireConnection(services.db, connectionId, ledgerId) : undefined;
  const provider = requireProvider(services, connection?.provider ?? providerId).id;
  const token = newToken();
  await services.db.insert(linkSessions).values({
    ...{ ledgerId, userId, provider, connectionId, openedFrom },
    tokenHash: hashToken(token),
    expiresAt: expiryFrom(services),
  });
  return token;
}

/** Checks the owner's access afresh, as it may have ended since the page was opened. */
export async function openLink(services: Services, token: string): Promise<OpenLink> {
  const now = services.now();
  const [session] = await services.db
    .select()
    .from(linkSessions)
    .where(and(eq(linkSessions.tokenHash, hashToken(token)), gt(linkSessions.expiresAt, now.toISOString())));
  if (!session) throw new ApiError(404, 'not_found', 'This page has expired. Open it again from Cashflow.');

  const ledger = await linkableLedger(services, session.ledgerId, session.userId);
  const provider = requireProvider(services, session.provider);
  const connection = session.connectionId ? await requireConnection(services.db, session.connectionId) : null;
  const sealed = session.draft ?? connection?.feed.state;
  const { id: ledgerId, currency, timeZone } = ledger;
  const isSignedOut = connection?.status === 'needs_reauth' && !session.draft;
  return {
    ...{ session, ledger, provider },
    state: sealed ? await openState(services, provider, sealed) : null,
    context: {
      now,
      timeZone,
      ledgerId,
      currency,
      today: dateInZone(now, timeZone),
      connected: !!connection,
      signedOutBecause: isSignedOut ? (connection.statusMessage ?? '') : undefined,
    },
  };
}

/** Keeps the page open, with what has not been saved to a connection yet. */
export async function continueLink(
  services: Services,
  { session, provider }: OpenLink,
  draft: LinkState | null,
): Promise<void> {
  await services.db
    .update(linkSessions)
    .set({ draft: draft && (await sealState(services, provider, draft)), expiresAt: expiryFrom(services) })
    .where(eq(linkSessions.tokenHash, session.tokenHash));
}

export async function endLink({ db }: Services, { session }: OpenLink): Promise<void> {
  await db.delete(linkSessions).where(eq(linkSessions.tokenHash, session.tokenHash));
}
