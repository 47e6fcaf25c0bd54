import { DAY_MS } from '@cashflow/core/calendar/dates';
import type { User } from '@cashflow/core/model/rows';
import { PRODUCT_IDS, type ProductId } from '@cashflow/core/plans/limits';
import * as z from 'zod';
import { currentEntitlement, endPro, grantPro, type Entitlement } from '../../platform/access/entitlements';
import { ApiError } from '../../platform/errors';
import type { Feature } from '../../platform/services';
import { readUser } from '../auth/users';

const TERM_DAYS: Record<ProductId, number> = { 'pro.monthly': 31, 'pro.yearly': 366 };

export const billing: Feature = {
  offers: ({ settings }) => ({ localBilling: settings.localBilling }),

  routes(api, services) {
    const { db, now, settings } = services;

    const planOf = async (userId: string): Promise<{ entitlement: Entitlement | null; user: User }> => ({
      entitlement: await currentEntitlement(db, userId, now()),
      user: await readUser(services, db, userId),
    });

    async function preHandler(): Promise<void> {
      if (settings.localBilling) return;
      throw new ApiError(403, 'billing_off', 'This server does not sell Pro. Ask the person who runs it.');
    }

    api.get(
      '/billing/entitlement',
      { schema: { summary: "The user's Pro entitlement, or null" } },
      ({ userId }) => planOf(userId),
    );

    api.post(
      '/billing/purchase',
      {
        preHandler,
        schema: { summary: 'Local billing: take Pro', body: z.object({ productId: z.enum(PRODUCT_IDS) }) },
      },
      async ({ userId, body: { productId } }) => {
        const expiresAt = new Date(now().getTime() + TERM_DAYS[productId] * DAY_MS).toISOString();
        await grantPro(db, userId, { productId, expiresAt, source: 'local' });
        return planOf(userId);
      },
    );

    api.post(
      '/billing/restore',
      { preHandler, schema: { summary: 'Local billing: restore a purchase that still runs' } },
      ({ userId }) => planOf(userId),
    );

    api.delete(
      '/billing/entitlement',
      { preHandler, schema: { summary: 'Local billing: end Pro now' } },
      async ({ userId }) => {
        await endPro(db, userId);
        return planOf(userId);
      },
    );
  },
};
