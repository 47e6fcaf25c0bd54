import type { DeletionPreview } from '@cashflow/core/sharing/members';
import * as z from 'zod';
import { ledgersOf } from '../../platform/access/ledgerAccess';
import type { Feature } from '../../platform/services';
import { membersOf } from '../sharing/queries';
import { deleteAccount, eraseAccount } from './deletion';

export const profile: Feature = {
  jobs: [eraseAccount],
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
        await deleteAccount(services, userId);
        return {};
      },
    );
  },
};
