import type { LedgersReply } from '@cashflow/core/api/replies';
import { statusOf } from '@cashflow/core/transactions/status';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import { expect, test } from 'vitest';
import { TestUser } from '../testing/client';
import { serverForFile } from '../testing/serverForFile';
import { seedDemo } from './seed';

const server = await serverForFile({ now: '2028-02-29T12:00:00Z' });

test(
  'the demo has three years of filed, solvent history with logos, up to today',
  { timeout: 120_000 },
  async () => {
    const user = new TestUser(server.url, await seedDemo(server.services));
    const { ledgers } = await user.get<LedgersReply>('/ledgers');
    expect(user.session.user.isPro).toBe(true);
    expect(ledgers.map(({ currency }) => currency)).toEqual(['EUR', 'EUR', 'GBP', 'EUR']);
    expect(ledgers).toMatchObject([{ rhythm: 'payday' }, { isBusiness: true }, {}, { rhythm: 'whole' }]);
    const [home, studio, , trip] = ledgers;
    const draws = (await user.rows(studio!.id, 'transaction')).filter(
      (row) => row.otherLedgerId === home!.id,
    );
    expect(draws.map(({ isTransfer }) => isTransfer)).toEqual(Array(12).fill(true));
    const paidIn = (await user.rows(trip!.id, 'transaction')).map(({ foreignCurrency }) => foreignCurrency);
    expect(new Set(paidIn)).toEqual(new Set([null, 'DKK']));

    for (const { id } of ledgers.slice(0, 3)) {
      const posted = (await user.rows(id, 'transaction')).filter(
        (transaction) => !transaction.deletedAt && statusOf(transaction) === 'posted',
      );
      const dates = posted.map(({ date }) => date).sort();
      expect([dates[0]!.slice(0, 7), dates.at(-1)!.slice(0, 7)]).toEqual(['2025-02', '2028-02']);
      expect(posted.filter(({ categoryId }) => !categoryId).map(({ bankText }) => bankText)).toEqual([]);
      expect(posted.filter(({ merchantLogoUrl }) => merchantLogoUrl).length).toBeGreaterThan(
        posted.length / 2,
      );
      expect(cashflowOf(posted).netMinor).toBeGreaterThan(0);
    }
    expect(await user.rows(ledgers[0]!.id, 'connection')).toMatchObject([{ status: 'active' }]);
    expect((await user.rows(ledgers[0]!.id, 'netWorthSnapshot')).length).toBeGreaterThan(200);
  },
);
