import type { Feature } from '../../platform/services';
import { joinHooks } from './joins/hooks';
import { offerRoutes } from './offers/routes';

export const imports: Feature = { routes: offerRoutes, hooks: { transaction: joinHooks } };
