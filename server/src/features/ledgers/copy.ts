import { dateInZone } from '@cashflow/core/calendar/zones';
import { copiedLedgerChanges } from '@cashflow/core/ledgers/copyLedger';
import type { LedgerDraft } from '@cashflow/core/ledgers/newLedger';
import type { Rows, LedgerKind } from '@cashflow/core/model/rows';
import type { Change } from '@cashflow/core/sync/operations';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { requireLedger } from '../../platform/access/ledgerAccess';
import type { Db } from '../../platform/db/database';
import { actAsServer, actAsUser } from '../../platform/db/security';
import type { Services } from '../../platform/services';
import { tables } from '../../writes/kinds';
import { readRows } from '../../writes/readRows';
import { readUser } from '../auth/users';

/** The changes that create `ledger` as a copy of one that the user can read. It inherits that one's time zone. */
export async function changesToCopy(
  services: Services,
  tx: Db,
  { userId, sourceId }: { userId: string; sourceId: string },
  ledger: LedgerDraft,
): Promise<Change[]> {
  const now = services.now();
  const { currency, timeZone } = await requireLedger(services, tx, {
    ledgerId: sourceId,
    userId,
    need: 'read',
  });
  const { isPro } = await readUser(services, tx, userId);
  const all = <K extends LedgerKind>(kind: K): Promise<Rows[K][]> =>
    readRows(tx, kind, eq(tables[kind].ledgerId, sourceId));

  await actAsUser(tx, userId, now);
  const source = {
    currency,
    categories: await all('category'),
    tags: await all('tag'),
    budgets: await all('budget'),
    revisions: await all('budgetRevision'),
  };
  await actAsServer(tx);

  const copy = { timeZone, ...ledger };
  const clock = { today: dateInZone(now, copy.timeZone), now: now.toISOString() };
  return copiedLedgerChanges(copy, source, { newId: randomUUID, clock, ownerIsPro: isPro });
}
