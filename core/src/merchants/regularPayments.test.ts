import { describe, expect, it } from 'vitest';
import { plusDays, plusMonths } from '../calendar/dates';
import { expectedDates, isCommitment, noticeRegularPayments, type Payment } from './regularPayments';

const TODAY = '2026-12-20';
const monthly = (first: string, amounts: number[]): Payment[] =>
  amounts.map((amountMinor, place) => ({ date: plusMonths(first, place), amountMinor }));
const every = (days: number, first: string, amounts: number[]): Payment[] =>
  amounts.map((amountMinor, place) => ({ date: plusDays(first, days * place), amountMinor }));
const notice = (payments: Payment[], today = TODAY, latest = today) =>
  noticeRegularPayments(
    [...payments].sort((a, b) => a.date.localeCompare(b.date)),
    { today, latest },
  );

describe('a regular payment', () => {
  it('has a yearly cost at its present price, a next date and its rise', () => {
    const [payment] = notice(monthly('2026-07-14', [1099, 1099, 1099, 1099, 1299, 1299]));
    expect(payment).toMatchObject({
      cadence: { frequency: 'monthly', interval: 1 },
      amountMinor: 1299,
      yearlyMinor: 15588,
      nextDate: '2027-01-14',
      rise: { fromMinor: 1099, since: '2026-11-14' },
    });
    expect(expectedDates(payment!, '2027-03-13')).toEqual(['2027-01-14', '2027-02-14']);
  });

  it('keeps its day when a weekend pushes one payment into the next month', () => {
    const dates = ['2026-07-31', '2026-08-31', '2026-09-30', '2026-11-02'];
    const payments = dates.map((date) => ({ date, amountMinor: 90000 }));
    expect(notice(payments, '2026-11-10')).toMatchObject([{ nextDate: '2026-11-30' }]);
  });

  it('follows its day when that has moved', () => {
    const payments = [...monthly('2026-03-21', Array(7).fill(1499)), ...monthly('2026-11-02', [1499, 1499])];
    expect(notice(payments)).toMatchObject([{ nextDate: '2027-01-02' }]);
  });

  it('leaves one large purchase out of a varying price', () => {
    expect(notice(monthly('2026-03-03', [735, 740, 745, 750, 7200, 735, 740, 745, 750, 760]))).toMatchObject([
      { varies: true, amountMinor: 744 },
    ]);
  });

  it('shows a new price that a small purchase follows', () => {
    const snacks = every(16, '2026-09-15', [608, 350, 425, 510, 290, 615]);
    expect(notice([...monthly('2026-08-03', [9286, 9286, 9286, 9286, 10268]), ...snacks])).toMatchObject([
      { amountMinor: 10268, nextDate: '2027-01-03', rise: { fromMinor: 9286 } },
    ]);
  });

  it('is no commitment when it is fuel, a card’s repayment or a few meals', () => {
    const [short, long] = [3, 6].map((count) => notice(every(-30, TODAY, Array(count).fill(2500)))[0]!);
    const kept = (payment) =>
      ['fuel', 'card_issuer', 'cafe', 'phone'].filter((one) => isCommitment(payment, one));
    expect([kept(short), kept(long)]).toEqual([['phone'], ['cafe', 'phone']]);
  });

  it('may vary, as an energy bill does, and then has no rise', () => {
    expect(notice(monthly('2026-09-03', [8000, 9000, 11000, 12000]))).toMatchObject([
      { varies: true, amountMinor: 10000, rise: null },
    ]);
  });

  it('has not risen when its old price comes back after a discount', () => {
    expect(notice(monthly('2026-06-05', [999, 999, 999, 499, 999, 999, 999]))).toMatchObject([
      { rise: null },
    ]);
  });

  it('has not risen from a first part month, but has from an opening offer', () => {
    expect(notice(monthly('2026-08-05', [7531, 100845, 100845, 100845, 100845]))).toMatchObject([
      { rise: null },
    ]);
    expect(notice(monthly('2026-09-05', [100, 100, 100, 999]))).toMatchObject([{ rise: { fromMinor: 100 } }]);
  });

  it.each([
    [7, 52],
    [14, 26],
    [28, 13],
  ])('every %i days is paid %i times a year', (days, times) => {
    expect(notice(every(-days, TODAY, Array(6).fill(500)))).toMatchObject([{ yearlyMinor: 500 * times }]);
  });

  it('is yearly after two renewals', () => {
    expect(notice(every(365, '2025-03-01', [41000, 45500]))).toMatchObject([
      { yearlyMinor: 45500, nextDate: '2027-03-01', rise: { fromMinor: 41000 } },
    ]);
  });

  it('is found among purchases, and beside another from the same merchant', () => {
    const purchases = every(9, '2026-06-01', [2310, 4599, 1200, 780, 15999, 3420, 650, 2875, 9100, 1999]);
    const membership = monthly('2026-05-08', [799, 799, 799, 799, 899, 899, 899, 899]);
    const storage = monthly('2026-08-19', [299, 299, 299, 299, 299]);
    expect(notice([...purchases, ...membership, ...storage])).toMatchObject([
      { amountMinor: 899, rise: { fromMinor: 799 } },
      { amountMinor: 299, rise: null },
    ]);
  });

  it('has stopped once the ledger has gone on without it, but not while the ledger is only behind', () => {
    const payments = monthly('2026-07-20', [999, 999, 999, 999]);
    expect(notice(payments)).toEqual([]);
    expect(notice(payments, TODAY, '2026-10-31')).toHaveLength(1);
  });
});

it('a weekly shop, a daily coffee and two chance visits are not regular payments', () => {
  expect(notice(every(-7, TODAY, [6210, 5890, 7120, 6455, 5999, 6800, 6120]))).toEqual([]);
  expect(notice(every(-2, TODAY, Array(30).fill(320)))).toEqual([]);
  expect(notice(every(360, '2025-06-01', [2400, 5100]))).toEqual([]);
});
