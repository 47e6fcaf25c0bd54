import type { Feature } from '../../platform/services';
import { checkBudgetAlerts, raiseAlertsAfter } from './alerts';
import { holdBudgetLimit } from './planLimit';
import { budgetRoutes } from './routes';

export const budgets: Feature = {
  routes: budgetRoutes,
  jobs: [checkBudgetAlerts],
  hooks: { budget: { after: holdBudgetLimit }, finish: raiseAlertsAfter },
};
