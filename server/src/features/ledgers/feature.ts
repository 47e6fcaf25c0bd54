import type { Feature } from '../../services';
import { holdBudgetLimit } from './budgetLimit';
import { purgeLedgers } from './purge';
import { ledgerRoutes } from './routes';

export const ledgers: Feature = {
  routes: ledgerRoutes,
  jobs: [purgeLedgers],
  hooks: { budget: { after: holdBudgetLimit } },
};
