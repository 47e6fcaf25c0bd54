import { expect, it } from 'vitest';
import { netWorthOf } from './netWorth';
import { netWorthLine } from './netWorthLine';

it('takes cards and loans from deposits and investments, in the ledger’s currency alone', () => {
  const worth = netWorthOf(
    [
      { kind: 'depository', currency: 'EUR', balanceMinor: 1000 },
      { kind: 'investment', currency: 'EUR', balanceMinor: 500 },
      { kind: 'credit', currency: 'EUR', balanceMinor: 200 },
      { kind: 'loan', currency: 'EUR', balanceMinor: 30 },
      { kind: 'loan', currency: 'EUR', balanceMinor: null },
      { kind: 'depository', currency: 'USD', balanceMinor: 9999 },
    ],
    'EUR',
  );
  expect(worth).toEqual({ assetsMinor: 1500, liabilitiesMinor: 230 });
});

const snapshot = (date: string, assetsMinor: number) => ({ date, assetsMinor, liabilitiesMinor: 10 });

it('carries net worth over days that have no snapshot', () => {
  const line = netWorthLine([snapshot('2025-03-03', 50), snapshot('2025-03-01', 30)]);
  expect(line.map(({ netMinor }) => netMinor)).toEqual([20, 20, 40]);
});

it('thins years of snapshots, and still ends on the latest', () => {
  const line = netWorthLine([snapshot('2020-01-01', 30), snapshot('2025-03-03', 50)]);
  expect(line.length).toBeLessThanOrEqual(120);
  expect(line.at(-1)).toEqual({ date: '2025-03-03', netMinor: 40 });
});
