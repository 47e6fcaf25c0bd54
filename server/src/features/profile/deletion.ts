import { and, eq } from 'drizzle-orm';
import { ledgers, memberships } from '../../platform/access/ledgerTables';
import { sessions, users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import type { Job, Services } from '../../platform/services';
import { lockUser } from '../../writes/applyChanges';
import { writeInSteps } from '../../writes/inSteps';
import { revokeAppleAccess } from '../apple/accounts';
import { signInCodes } from '../auth/tables';
import { eraseLedger } from '../ledgers/purge';
import { invites } from '../sharing/tables';
import { transactionIdsWhere } from '../transactions/ids';
import { transactions } from '../transactions/tables';

const LONG_AGO = new Date(0).toISOString();
/** The request erases the data itself. The job takes over if the server stops midway. */
const TAKE_OVER_SECONDS = 600;

/** From this one short step on, no one can reach the account or its ledgers, and the address is free again. */
async function closeAccount(services: Services, tx: Db, userId: string): Promise<void> {
  await lockUser(tx, userId);
  await revokeAppleAccess(services, tx, userId);
  const [{ email } = { email: null }] = await tx
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  if (email) {
    await tx.delete(invites).where(eq(invites.email, email));
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  }
  await tx
    .update(users)
    .set({ email: null, authSubject: `deleted:${userId}` })
    .where(eq(users.id, userId));
  await tx.update(ledgers).set({ deletedAt: LONG_AGO }).where(eq(ledgers.ownerId, userId));
  await tx.delete(memberships).where(eq(memberships.userId, userId));
  await tx.delete(sessions).where(eq(sessions.userId, userId));
  await services.jobs.enqueue(eraseAccount, { userId }, { tx, afterSeconds: TAKE_OVER_SECONDS });
}

export const eraseAccount: Job<{ userId: string }> = {
  name: 'erase-account',
  async run(services, { userId }) {
    const { db } = services;
    for (const { id } of await db.select({ id: ledgers.id }).from(ledgers).where(eq(ledgers.ownerId, userId)))
      await eraseLedger(db, id);

    // What they added to other people's ledgers stays, without their name.
    const isTheirs = eq(transactions.createdBy, userId);
    const written = await db.selectDistinct({ id: transactions.ledgerId }).from(transactions).where(isTheirs);
    for (const { id: ledgerId } of written) {
      await writeInSteps(
        services,
        ledgerId,
        await transactionIdsWhere(db, ledgerId, isTheirs),
        (write, ids) =>
          write.update('transaction', { createdBy: null }, and(isAnyOf(transactions.id, ids), isTheirs)),
      );
    }
    await db.delete(users).where(eq(users.id, userId));
  },
};

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await services.db.transaction((tx) => closeAccount(services, tx, userId));
  await eraseAccount.run(services, { userId });
}
