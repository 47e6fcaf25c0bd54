import type { Feature } from '../../platform/services';
import { writeLedgerRow } from './ledgerRow';
import { purgeLedgers } from './purge';
import { ledgerRoutes } from './routes';

export const ledgers: Feature = {
  routes: ledgerRoutes,
  jobs: [purgeLedgers],
  rowWriters: { ledger: writeLedgerRow },
};
