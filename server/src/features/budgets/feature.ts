import type { Feature } from '../../services';
import { checkBudgetAlerts, raiseAlertsAfter } from './alerts';
import { budgetRoutes } from './routes';

export const budgets: Feature = {
  routes: budgetRoutes,
  jobs: [checkBudgetAlerts],
  hooks: { finish: raiseAlertsAfter },
};
