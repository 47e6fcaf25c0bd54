import { isNotNull } from 'drizzle-orm';
import { ApiError } from '../../platform/errors';
import type { Job } from '../../platform/services';
import { writeLedger } from '../../writes/ledgerWrite';
import { transactions } from '../transactions/tables';
import { redescribe } from './redescribe';
import { catalogueOf } from './serverCatalogue';
import { appliedCatalogue } from './tables';

export const recogniseLedger: Job<{ ledgerId: string }> = {
  name: 'recognise-ledger',
  async run(services, { ledgerId }) {
    await writeLedger(services, { ledgerId }, redescribe).catch((error: unknown) => {
      const wasPurged = error instanceof ApiError && error.status === 404;
      if (!wasPurged) throw error;
    });
  },
};

/** After an upgrade or a change in the operator's folder, old imports are recognised again. */
export const followCatalogue: Job = {
  name: 'follow-catalogue',
  cron: '* * * * *',
  async run(services) {
    const catalogue = catalogueOf(services);
    catalogue.prepare();
    const { version, isComplete } = catalogue;
    // A typing error in the operator's list must not strip their merchants from every ledger.
    if (!isComplete) return;
    await services.db.transaction(async (tx) => {
      const [applied] = await tx.select().from(appliedCatalogue);
      if (applied?.version === version) return;
      await tx.delete(appliedCatalogue);
      await tx.insert(appliedCatalogue).values({ version });
      // A new database has nothing from an earlier catalogue.
      if (!applied) return;
      const importing = await tx
        .selectDistinct({ ledgerId: transactions.ledgerId })
        .from(transactions)
        .where(isNotNull(transactions.bankText));
      for (const ledger of importing) await services.jobs.enqueue(recogniseLedger, ledger, { tx });
    });
  },
};
