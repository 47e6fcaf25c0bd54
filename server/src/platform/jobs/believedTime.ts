import { DAY_MS } from '@cashflow/core/calendar/dates';
import type { Db } from '../db/database';
import { serverClock } from './tables';

const LEAP_MS = 2 * DAY_MS;
const PROOF_MS = 7 * DAY_MS;

interface Belief {
  believedAt: number;
  leaptAt: number | null;
}

function reconsider({ believedAt, leaptAt }: Belief, clock: number): Belief {
  if (clock <= believedAt + LEAP_MS) return { believedAt: clock, leaptAt: null };
  if (leaptAt === null || clock < leaptAt) return { believedAt, leaptAt: clock };
  if (clock < leaptAt + PROOF_MS) return { believedAt, leaptAt };
  // The clock may have leapt again since, and that leap has to prove itself too.
  return { believedAt: Math.min(clock, leaptAt + 2 * PROOF_MS), leaptAt: null };
}

/**
 * The time by which old data is erased for good. A clock that leaps ahead, whether by a fault or because the
 * server was off, is believed only once it has stood for a week. Until then this is the time before the leap.
 */
export async function believedTime(db: Db, clock: Date): Promise<Date> {
  const [held] = await db.select().from(serverClock);
  const { believedAt, leaptAt } = reconsider(
    {
      believedAt: held ? Date.parse(held.believedAt) : clock.getTime(),
      leaptAt: held?.leaptAt ? Date.parse(held.leaptAt) : null,
    },
    clock.getTime(),
  );
  const set = {
    believedAt: new Date(believedAt).toISOString(),
    leaptAt: leaptAt === null ? null : new Date(leaptAt).toISOString(),
  };
  await db.insert(serverClock).values(set).onConflictDoUpdate({ target: serverClock.id, set });
  return new Date(believedAt);
}
