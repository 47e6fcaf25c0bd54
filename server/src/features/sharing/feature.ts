import type { Feature } from '../../platform/services';
import { answeringRoutes } from './answering';
import { invitingRoutes } from './inviting';
import { memberRoutes } from './members';

export const sharing: Feature = {
  routes(api, services) {
    memberRoutes(api, services);
    invitingRoutes(api, services);
    answeringRoutes(api, services);
  },
};
