import { offerAnswerSchema } from '@cashflow/core/statements/offers';
import { eq } from 'drizzle-orm';
import { requireLedger } from '../../../platform/access/ledgerAccess';
import { idParams } from '../../../platform/http/schemas';
import type { Api, Services } from '../../../platform/services';
import { writeLedger } from '../../../writes/ledgerWrite';
import type { LedgerView } from '../payments';
import { offerNotices } from '../tables';
import { answerOffers } from './answerOffers';
import { findOffers } from './findOffers';

/** Looking for offers reads the whole ledger. */
const config = { rateLimit: { max: 60, timeWindow: 60_000 } };

/** How many offers wait in a ledger whose list nobody has opened yet. */
async function noticeCount(view: LedgerView): Promise<number> {
  const isOfLedger = eq(offerNotices.ledgerId, view.ledger.id);
  const [notice] = await view.tx.select().from(offerNotices).where(isOfLedger);
  if (!notice || notice.count !== null) return notice?.count ?? 0;
  const count = (await findOffers(view)).length;
  await view.tx.update(offerNotices).set({ count }).where(isOfLedger);
  return count;
}

export function offerRoutes(api: Api, services: Services): void {
  async function viewOf(userId: string, ledgerId: string): Promise<LedgerView> {
    const ledger = await requireLedger(services, services.db, { ledgerId, userId, need: 'write' });
    return { services, tx: services.db, ledger };
  }

  api.get(
    '/ledgers/:id/offers',
    {
      config,
      schema: {
        summary: 'List likely transfers, refunds and doubles among stored transactions',
        params: idParams,
      },
    },
    async ({ userId, params }) => ({ offers: await findOffers(await viewOf(userId, params.id)) }),
  );

  api.post(
    '/ledgers/:id/offers',
    {
      bodyLimit: 4 * 1024 * 1024,
      schema: {
        summary: 'Accept or decline offers, or undo either',
        params: idParams,
        body: offerAnswerSchema,
      },
    },
    async ({ userId, params, body }) => {
      await writeLedger(services, { ledgerId: params.id, userId }, (write) => answerOffers(write, body));
      return { answered: body.offers.length };
    },
  );

  api.get(
    '/ledgers/:id/offers/notice',
    { schema: { summary: 'Count the offers that nobody has looked at', params: idParams } },
    async ({ userId, params }) => ({ count: await noticeCount(await viewOf(userId, params.id)) }),
  );

  api.delete(
    '/ledgers/:id/offers/notice',
    { schema: { summary: 'Say that the offers have been looked at', params: idParams } },
    async ({ userId, params }) => {
      const { tx, ledger } = await viewOf(userId, params.id);
      await tx.delete(offerNotices).where(eq(offerNotices.ledgerId, ledger.id));
      return { count: 0 };
    },
  );
}
