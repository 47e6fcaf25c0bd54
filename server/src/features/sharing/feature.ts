import { and, eq } from 'drizzle-orm';
import type { Feature } from '../../platform/services';
import { answeringRoutes } from './answering';
import { invitingRoutes } from './inviting';
import { memberRoutes } from './members';
import { isOpen } from './queries';
import { invites } from './tables';

export const sharing: Feature = {
  admits: async ({ now }, tx, email) =>
    (await tx.$count(invites, and(eq(invites.email, email), isOpen(now())))) > 0,
  routes(api, services) {
    memberRoutes(api, services);
    invitingRoutes(api, services);
    answeringRoutes(api, services);
  },
};
