import { nameField } from '@cashflow/core/model/fields';
import { account } from '@cashflow/core/model/kinds/account';
import { sameName } from '@cashflow/core/text/fold';
import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { conflict, notFound } from '../../platform/errors';
import { idParams } from '../../platform/http/schemas';
import type { Feature } from '../../platform/services';
import { writeLedger } from '../../writes/ledgerWrite';
import { readRows } from '../../writes/readRows';
import { ledgerOfRow } from '../../writes/rowRoutes';
import { accounts } from './tables';

const body = z.object({ name: nameField(80), kind: account.kind.schema }).partial();

export const accountEdits: Feature = {
  routes(api, services) {
    api.put(
      '/accounts/:id',
      {
        schema: { summary: "Change the name or kind of a statement file's account", params: idParams, body },
      },
      ({ userId, params: { id }, body: { name, kind } }) =>
        services.db.transaction(async (tx) => {
          const ledgerId = await ledgerOfRow(services, tx, userId, { kind: 'account', id }).catch(() => null);
          if (!ledgerId) throw notFound('account');
          await writeLedger(services, { ledgerId, userId, tx }, async (write) => {
            const ofFiles = await tx
              .select({ id: accounts.id, name: accounts.name })
              .from(accounts)
              .where(
                and(
                  eq(accounts.ledgerId, ledgerId),
                  isNull(accounts.connectionId),
                  isNull(accounts.deletedAt),
                ),
              );
            if (!ofFiles.some((other) => other.id === id))
              throw conflict("A connected account is changed on its bank's connection page.");
            if (name && ofFiles.some((other) => other.id !== id && sameName(other.name, name)))
              throw conflict('Another account has that name.');
            const updatedAt = write.now.toISOString();
            await write.put('account', [{ id, name, kind, isKindChosen: kind && true, updatedAt }]);
          });
          return (await readRows(tx, 'account', eq(accounts.id, id)))[0];
        }),
    );
  },
};
