import type { Feature } from '../../platform/services';
import { checkBudgetAlerts, raiseAlertsAfter } from './alerts';
import { holdBudgetLimit, holdRevisionLimit } from './planLimit';
import { keepFinishedPeriods } from './retire';
import { budgetRoutes } from './routes';

export const budgets: Feature = {
  routes: budgetRoutes,
  jobs: [checkBudgetAlerts],
  hooks: {
    budget: { after: holdBudgetLimit },
    budgetRevision: { after: holdRevisionLimit },
    category: { before: keepFinishedPeriods },
    finish: raiseAlertsAfter,
  },
};
