import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import { hashToken } from '../access/sessions';
import { ApiError } from '../errors';
import type { Api, Services } from '../services';
import { rateCounts } from './tables';

interface Allowance {
  max: number;
  /** In milliseconds. */
  timeWindow: number;
}

interface Count {
  current: number;
  endsAt: number;
}

/** For each user, or each address where there is no session. */
export const GENERAL_ALLOWANCE: Allowance = { max: 12_000, timeWindow: 60_000 };

function tooFast(waitMs: number): ApiError {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new ApiError(429, 'too_fast', `Too many requests. Try again in ${wait}.`, Math.ceil(waitMs / 1000));
}

/** Counts are in the database, so that all instances share them. */
async function addToCount(
  { db, now }: Services,
  key: string,
  hits: number,
  windowMs: number,
): Promise<Count> {
  const expiresAt = new Date(now().getTime() + windowMs).toISOString();
  // A count that ends further off than any window was made while the clock ran ahead.
  const tooFar = new Date(now().getTime() + 2 * windowMs).toISOString();
  const ended = sql`${rateCounts.expiresAt} not between ${new Date(now().getTime() + 1).toISOString()} and ${tooFar}`;
  const [row] = await db
    .insert(rateCounts)
    .values({ keyHash: hashToken(key), count: hits, expiresAt })
    .onConflictDoUpdate({
      target: rateCounts.keyHash,
      set: {
        count: sql`excluded.count + case when ${ended} then 0 else ${rateCounts.count} end`,
        expiresAt: sql`case when ${ended} then excluded."expiresAt" else ${rateCounts.expiresAt} end`,
      },
    })
    .returning();
  return { current: row?.count ?? hits, endsAt: Date.parse(row?.expiresAt ?? expiresAt) };
}

/** A limit on something other than the caller, such as the mail sent to one address. */
export async function spendAllowance(services: Services, key: string, allowance: Allowance): Promise<void> {
  const { current, endsAt } = await addToCount(services, key, 1, allowance.timeWindow);
  if (current > allowance.max) throw tooFast(endsAt - services.now().getTime());
}

const MAX_TRACKED_KEYS = 50_000;

function sharedStore(services: Services, scope: string): FastifyRateLimitStore {
  const tallies = new Map<string, Count & { unsaved: number }>();

  async function hit(key: string, { max, timeWindow }: Allowance): Promise<Count> {
    const now = services.now().getTime();
    let tally = tallies.get(key);
    if (!tally || tally.endsAt <= now || tally.endsAt > now + 2 * timeWindow) {
      if (tallies.size >= MAX_TRACKED_KEYS) tallies.clear();
      tallies.set(key, (tally = { current: 0, unsaved: 0, endsAt: now + timeWindow }));
    }
    if (++tally.current > max) return tally;
    // A large allowance is saved in steps of a three-hundredth, to keep the database off most requests.
    if (++tally.unsaved >= max / 300) {
      const hits = tally.unsaved;
      tally.unsaved = 0;
      const shared = await addToCount(services, `${scope} ${key}`, hits, timeWindow);
      Object.assign(tally, { current: shared.current + tally.unsaved, endsAt: shared.endsAt });
    }
    return tally;
  }

  return {
    incr(key, done, timeWindow = 0, max = 0) {
      hit(key, { max, timeWindow }).then(
        ({ current, endsAt }) => done(null, { current, ttl: endsAt - services.now().getTime() }),
        done,
      );
    },
    child(options) {
      const { routeInfo } = options as { routeInfo?: { method: string; url: string } };
      return sharedStore(services, `${routeInfo?.method} ${routeInfo?.url}`);
    },
  };
}

export async function limitRates(api: Api, services: Services): Promise<void> {
  const store = sharedStore(services, 'all');
  await api.register(rateLimit, {
    ...GENERAL_ALLOWANCE,
    store: class {
      incr = store.incr;
      child = store.child;
    },
    keyGenerator: (request) => request.userId || request.ip,
    errorResponseBuilder: (_request, { ttl }) => tooFast(ttl),
  });
}
