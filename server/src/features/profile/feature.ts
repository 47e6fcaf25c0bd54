import type { DeletionPreview } from '@cashflow/core/sharing/members';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { ledgersOf } from '../../platform/access/ledgerAccess';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import type { Feature, Services } from '../../platform/services';
import { lockUser } from '../../writes/applyChanges';
import { writeLedger } from '../../writes/ledgerWrite';
import { revokeAppleAccess } from '../apple/accounts';
import { signInCodes } from '../auth/tables';
import { membersOf } from '../sharing/queries';
import { invites } from '../sharing/tables';
import { transactions } from '../transactions/tables';

async function deleteAccount(services: Services, tx: Db, userId: string): Promise<void> {
  await lockUser(tx, userId);
  await revokeAppleAccess(services, tx, userId);
  // Their own ledgers, sessions, memberships and bank connections go with the row.
  const [gone] = await tx.delete(users).where(eq(users.id, userId)).returning({ email: users.email });
  if (gone?.email) {
    await tx.delete(invites).where(eq(invites.email, gone.email));
    await tx.delete(signInCodes).where(eq(signInCodes.email, gone.email));
  }
  const isTheirs = eq(transactions.createdBy, userId);
  const written = await tx
    .selectDistinct({ ledgerId: transactions.ledgerId })
    .from(transactions)
    .where(isTheirs)
    .orderBy(transactions.ledgerId);
  for (const { ledgerId } of written) {
    await writeLedger(services, { ledgerId, tx }, (write) =>
      write.update('transaction', { createdBy: null }, isTheirs),
    );
  }
}

export const account: Feature = {
  routes(api, services) {
    api.get(
      '/account/deletion',
      { schema: { summary: 'The ledgers that deleting the account would erase, and who else uses them' } },
      async ({ userId }): Promise<DeletionPreview> => {
        const ledgers: DeletionPreview['ledgers'] = [];
        for (const { id, name, role, deletedAt } of await ledgersOf(services, services.db, userId)) {
          if (role !== 'owner' || deletedAt) continue;
          const others = (await membersOf(services.db, id)).filter((member) => member.userId !== userId);
          ledgers.push({ name, otherMembers: others.map(({ displayName }) => displayName) });
        }
        return { ledgers };
      },
    );

    api.post(
      '/account/deletion',
      {
        schema: {
          summary: 'Erase the account and the ledgers it owns, at once and for good',
          body: z.object({ confirm: z.string().regex(/^delete my account$/, 'Must be "delete my account"') }),
        },
      },
      async ({ userId }) => {
        await services.db.transaction((tx) => deleteAccount(services, tx, userId));
        return {};
      },
    );
  },
};
