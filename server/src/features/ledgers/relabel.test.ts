import { MAX_AMOUNT_MINOR } from '@cashflow/core/money/amounts';
import { relabelRow } from '@cashflow/core/sync/relabel';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';

const server = await serverForFile();

const currency = fc.constantFrom('JPY', 'EUR', 'JOD');
// Mostly round, or nearly every change to fewer decimals would be refused.
const amountMinor = fc.oneof(
  { weight: 12, arbitrary: fc.integer({ min: 1, max: 999_999 }).map((thousands) => thousands * 1000) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 9999 }) },
  { weight: 1, arbitrary: fc.constantFrom(MAX_AMOUNT_MINOR, 999_999_999_000, 1_000_000_000) },
);
const part = fc.record({ categoryId: fc.constant(null), amountMinor });
const rows = fc.array(fc.record({ amountMinor, parts: fc.array(part, { maxLength: 2 }) }), {
  minLength: 1,
  maxLength: 3,
});

test('relabelling a ledger in SQL keeps, or refuses, exactly what core does', async () => {
  const user = await server.signIn({ pro: true });
  const outcomes = new Set<number>();
  await fc.assert(
    fc.asyncProperty(currency, currency, rows, async (from, to, drafts) => {
      const ledger = await user.createLedger({ currency: from });
      const saved = await user.addTransactions(ledger.id, drafts);
      const inCore = drafts.map((draft) => relabelRow('transaction', draft, from, to));
      const isRefused = inCore.some((result) => 'refusal' in result);

      const { status } = await user.send('PUT', `/ledgers/${ledger.id}`, { currency: to });
      outcomes.add(status);
      expect(status).toBe(isRefused ? 409 : 200);
      const stored = await user.rows(ledger.id, 'transaction');
      expect(saved.map(({ id }) => stored.find((row) => row.id === id))).toMatchObject(
        isRefused ? drafts : inCore.flatMap((result) => ('row' in result ? result.row : [])),
      );
    }),
    { numRuns: 30 },
  );
  expect(outcomes.size).toBe(2);
});
