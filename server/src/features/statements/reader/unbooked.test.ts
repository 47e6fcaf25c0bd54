import { describe, expect, it } from 'vitest';
import { lines, read, transactionsOf } from '../testing/read';

/** The rows that were left out with a warning. */
async function warnedOf(...rows: string[]) {
  const { skipped, questions } = await read(lines(...rows));
  expect(questions).toEqual([]);
  return skipped.filter(({ isRoutine }) => !isRoutine).map(({ row }) => row);
}
const withStatuses = (heading: string, ...labels: string[]) => [
  `Date,Payee,Amount,${heading}`,
  ...labels.map((label, at) => `2025-01-1${at},Shop ${'ABCDE'[at]},-${at + 1}.37,${label}`),
];

describe('a status column', () => {
  it.each([
    ['State', 'APPROVED', 'NOT APPROVED'],
    ['Status', 'Posted', 'Approved'],
    ['Status', 'Posted', ''],
    ['Status', 'Payment sent', 'Payment failed'],
    ['Status', 'Teljesült', 'Függőben'],
    ['Buchungsstatus', 'Gebucht', 'In Prüfung'],
    ['Stage', 'Settled', 'Lapsed'],
  ])('headed %s, among "%s", leaves out "%s"', async (heading, usual, odd) => {
    expect(await warnedOf(...withStatuses(heading, odd, usual, usual))).toEqual([2]);
  });

  it('leaves out rows that failed even when they are the most', async () => {
    expect(await warnedOf(...withStatuses('Status', 'Card declined', 'Card declined', 'Fine'))).toEqual([
      2, 3,
    ]);
  });

  it.each([
    ['Status', 'Card charged', 'Card refunded'],
    ['Status', 'Reconciled', 'Not reconciled'],
    ['Info', 'Lunch', 'Not mine'],
    ['State,City', 'TX,Waco', 'OH,Akron'],
  ])('headed %s keeps "%s" and "%s"', async (heading, usual, odd) => {
    expect(await warnedOf(...withStatuses(heading, odd, usual, usual))).toEqual([]);
  });

  it('is not asked about an unknown word once the user has turned it off', async () => {
    const file = lines(...withStatuses('Status', 'Odd', 'Posted', 'Posted'));
    expect(await transactionsOf(file, { choices: { status: 'none' } })).toHaveLength(3);
  });
});

describe('a mark in the text', () => {
  const file = (text: string) => ['2025-01-02,Baker,Food,-4.50', `2025-01-03,${text},-2.10`];
  it.each([
    'Prel Kiosk,Food',
    'Kiosk,PENDING CARD PURCHASE',
    'Vorgemerkt: Kiosk,Food',
    'Kiosk [pending],Food',
  ])('leaves out %s', async (text) => expect(await warnedOf(...file(text))).toEqual([2]));
  it.each([
    'Prelude Music',
    'Pending Records',
    'Reserved - Berlin',
    'Patent Pending Cafe',
    'Declined item fee',
  ])('is not the name %s', async (name) => expect(await warnedOf(...file(`${name},Shops`))).toEqual([]));
});

describe('what only booked rows have', () => {
  it('is a booking date, even beside a balance', async () => {
    const rows = [',2025-01-04,Kiosk,-2.00,93.50', '2025-01-03,2025-01-02,Baker,-4.50,95.50'];
    expect(await warnedOf('Posting date,Transaction date,Payee,Amount,Balance', ...rows)).toEqual([2]);
  });

  const header = 'Date,Payee,Amount,Balance';
  const booked = ['2025-01-03,Grocer,-1.25,94.25', '2025-01-02,Baker,-4.50,95.50'];
  it('is a balance', async () => {
    expect(await warnedOf(header, '2025-01-04,Kiosk,-2.00,', ...booked)).toEqual([2]);
  });
  it('is not a balance that the bank gives once a day', async () => {
    expect(await warnedOf(header, '2025-01-03,Kiosk,-2.00,', ...booked, '2025-01-02,Bus,-3.00,')).toEqual([]);
  });
});
