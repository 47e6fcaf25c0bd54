import { describe, expect, it } from 'vitest';
import { lines, read, transactionsOf } from '../testing/read';

/** The rows that were left out with a warning, with no question. */
async function warnedOf(...rows: string[]) {
  const { skipped, questions, notices } = await read(lines(...rows));
  expect([questions, notices]).toEqual([[], []]);
  return skipped.filter(({ isRoutine }) => !isRoutine).map(({ row }) => row);
}

const options = { today: '2025-06-01' };
const rowsOf = async (file: string, oddRows: string) => {
  const { rows, questions } = await read(file, { ...options, choices: { oddRows } });
  expect(questions).toEqual([]);
  return rows.map(({ row }) => row);
};

/** The rows that the one question is about. */
async function askedOf(...rows: string[]) {
  const file = lines(...rows);
  const { questions } = await read(file, options);
  expect(questions.map(({ choice }) => choice)).toEqual(['oddRows']);
  const [all, rest] = await Promise.all(questions[0]!.options.map(({ value }) => rowsOf(file, value)));
  return all!.filter((row) => !rest!.includes(row));
}

/** The rows that are imported with a warning, which offers to leave them out. */
async function flaggedOf(...rows: string[]) {
  const { rows: all, reading, notices } = await read(lines(...rows), options);
  expect(notices).toEqual([reading.oddRows?.message]);
  const rest = await rowsOf(lines(...rows), reading.oddRows!.leaveOut);
  return all.map(({ row }) => row).filter((row) => !rest.includes(row));
}

const withStatuses = (heading: string, ...labels: string[]) => [
  `Date,Payee,Amount,${heading}`,
  ...labels.map((label, at) => `2025-01-1${at},Shop ${'ABCDE'[at]},-${at + 1}.37,${label}`),
];

describe('a status column', () => {
  it.each([
    ['State', 'APPROVED', 'NOT APPROVED'],
    ['Status', 'Payment sent', 'Payment failed'],
  ])('headed %s, among "%s", leaves out "%s"', async (heading, usual, odd) => {
    expect(await warnedOf(...withStatuses(heading, odd, usual, usual))).toEqual([2]);
  });

  it.each([
    ['Status', 'Posted', 'Approved'],
    ['Status', 'Posted', ''],
    ['Status', 'Teljesült', 'Függőben'],
    ['Buchungsstatus', 'Gebucht', 'In Prüfung'],
    ['Stage', 'Settled', 'Lapsed'],
    ['Storno', '', 'X'],
    ['decline_reason', '', 'INSUFFICIENT_FUNDS'],
  ])('headed %s, among "%s", asks about "%s"', async (heading, usual, odd) => {
    expect(await askedOf(...withStatuses(heading, usual, usual, odd))).toEqual([4]);
  });

  it.each([
    ['Hasil', 'Berhasil', 'Gagal'],
    ['매입구분', '매입', '승인취소'],
    ['Cleared', 'Y', 'N'],
  ])('under the unknown heading %s, among "%s", warns of "%s"', async (heading, usual, odd) => {
    expect(await flaggedOf(...withStatuses(heading, usual, usual, odd))).toEqual([4]);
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
    ['Card Member', 'JO DOE', 'SAM DOE'],
    ['Type', 'Card', 'Standing order'],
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

it('leaves out a hold that the available balance counts', async () => {
  const rows = [
    '04,Visa Hold,Kiosk,-2.00,92.25',
    '03,EFTPOS,Grocer,-1.25,94.25',
    '02,EFTPOS,Baker,-4.50,95.50',
  ];
  expect(await warnedOf('Date,Type,Details,Amount,Balance', ...rows.map((row) => `2025-01-${row}`))).toEqual([
    2,
  ]);
});

it('warns of the newest row with no second date, although the balance counts it', async () => {
  const rows = [
    '04,,Kiosk,-2.00,92.25',
    '03,2025-01-04,Grocer,-1.25,94.25',
    '02,2025-01-03,Baker,-4.50,95.50',
  ];
  expect(
    await flaggedOf('Date,Käsitelty,Details,Amount,Balance', ...rows.map((row) => `2025-01-${row}`)),
  ).toEqual([2]);
});

describe('what only booked rows have', () => {
  it('is a booking date, even beside a balance', async () => {
    const rows = [',2025-01-04,Kiosk,-2.00,93.50', '2025-01-03,2025-01-02,Baker,-4.50,95.50'];
    expect(await warnedOf('Posting date,Transaction date,Payee,Amount,Balance', ...rows)).toEqual([2]);
  });

  const header = 'Date,Payee,Amount,Balance';
  const booked = ['2025-01-03,Grocer,-1.25,94.25', '2025-01-02,Baker,-4.50,95.50'];
  it('is a balance', async () => {
    expect(await askedOf(header, '2025-01-04,Kiosk,-2.00,', ...booked)).toEqual([2]);
  });
  it('is not a balance that the bank gives once a day', async () => {
    expect(await warnedOf(header, '2025-01-03,Kiosk,-2.00,', ...booked, '2025-01-02,Bus,-3.00,')).toEqual([]);
  });
});

describe('a row that is unlike the rest, in any language,', () => {
  const SPENT = ['02,Prisma,-12.57', '03,HSL,-3.10', '04,Alepa,-8.25', '05,VR,-41.00', '06,Kioski,-2.20'];
  const usual = SPENT.map((row) => `2025-01-${row}`);
  const coded = usual.map((row, at) => `${row},R100${at}`);

  it.each([
    [
      'a word among references',
      [...coded.slice(0, 2), '2025-01-03,Hotelli,-90.00,VARAUS', ...coded.slice(2)],
      [4],
    ],
    ['no reference, as the newest', [...coded, '2025-01-07,Hotelli,-90.00,'], [7]],
    ['no reference, as the oldest', ['2025-01-01,Alku,812.44,', ...coded], [2]],
  ])('is warned of for %s', async (_, rows, odd) => {
    expect(await flaggedOf('Date,Payee,Amount,Arkisto', ...rows)).toEqual(odd);
  });

  it.each([
    ['a title of its own', [...usual, 'Katevaraukset', '2025-01-07,Hotelli,-90.00'], [8]],
    ['a sum', [...usual.slice(0, 2), '2025-01-03,Yhteensä,-15.67', ...usual.slice(2)], [4]],
    [
      'a balance for each day',
      [
        '2025-01-01,Alku,100.00',
        usual[0],
        '2025-01-02,Tila,87.43',
        usual[1],
        '2025-01-03,Tila,84.33',
        usual[2],
      ],
      [4, 6],
    ],
    ['a copy further up', [...usual, ...usual.slice(1, 4)], [7, 8, 9]],
    ['a date to come', [...usual, '2025-07-01,Vuokra,-700.00'], [7]],
    ['a mark', [...usual, '2025-01-07,Hotelli (declined),-90.00'], [7]],
  ])('is asked about for %s', async (_, rows, odd) => {
    expect(await askedOf('Date,Payee,Amount,Arkisto', ...(rows as string[]))).toEqual(odd);
  });

  it('is warned of for money on both sides, and asked about for being the whole balance', async () => {
    const sides = [
      'Rimi,4.50,',
      'Käive,4.50,0',
      'Acme,,90.00',
      'Bolt,2.00,',
      'Käive,2.00,90.00',
      'Elron,1.10,',
    ];
    expect(await flaggedOf('Date,Payee,Debit,Credit', ...sides.map((row) => `2025-01-02,${row}`))).toEqual([
      3, 6,
    ]);
    const opened = [
      '2025-01-01,Algseis,80.00,80.00',
      '2025-01-02,Rimi,-4.50,75.50',
      '2025-01-03,Bolt,-2.00,73.50',
    ];
    expect(await askedOf('Date,Payee,Amount,Balance', ...opened)).toEqual([2]);
  });

  it('is asked about for leaving the balance as it was', async () => {
    const rows = ['02,Rimi,-4.00,96.00', '03,Katse,-98.00,96.00', '04,Bolt,-6.00,90.00', '05,VR,-2.00,88.00'];
    expect(await askedOf('Date,Payee,Amount,Balance', ...rows.map((row) => `2025-01-${row}`))).toEqual([3]);
  });

  it('is left out with no question when it is both called a total and one', async () => {
    const rows = [...usual.slice(0, 2), '2025-01-03,Total,-15.67', ...usual.slice(2)];
    expect(await transactionsOf(lines('Date,Payee,Amount', ...rows))).toHaveLength(5);
  });

  it("is not proven by another account's balance", async () => {
    const own = ['02,Rimi,-4.00,96.00,Kész', '03,Bolt,-6.00,90.00,Kész', '04,Hotel,-70.00,,Függő'].map(
      (row) => `Main,2025-01-${row}`,
    );
    const saved = ['02,Pank,1.10,501.10,Kész', '04,Pank,1.20,502.30,Kész'].map(
      (row) => `Spare,2025-01-${row}`,
    );
    expect(await askedOf('Account,Date,Payee,Amount,Balance,Status', ...own, ...saved)).toEqual([4]);
  });

  it('is not asked about where the balance proves it', async () => {
    const rows = [
      '02,Rimi,-4.00,96.00,A',
      '03,Bolt,-6.00,90.00,B',
      '04,Rimi,-1.00,89.00,A',
      '05,VR,-2.00,87.00,A',
    ];
    expect(await warnedOf('Date,Payee,Amount,Balance,Olek2', ...rows.map((row) => `2025-01-${row}`))).toEqual(
      [],
    );
  });

  it('is named in the question, whose answers show their rows', async () => {
    const [question] = (await read(lines(...withStatuses('Status', 'Berhasil', 'Gagal', 'Berhasil'))))
      .questions;
    expect(question?.message).toContain('row 3, with “Gagal” under “Status”');
    expect(question?.options.map(({ value, rows }) => [value, rows?.map(({ row }) => row)])).toEqual([
      ['import:4=Gagal', [2, 3]],
      ['skip:4=Gagal', [2]],
    ]);
  });

  it('is answered for by the last file, but only if it is of the same kind', async () => {
    const recall = async () => ({ oddRows: 'skip:4=Gagal' });
    const file = (odd: string) => lines(...withStatuses('Status', 'Berhasil', odd, 'Berhasil'));
    expect(await read(file('Gagal'), { recall })).toMatchObject({
      skipped: [{ row: 3 }],
      reading: { reused: ['oddRows'] },
    });
    expect((await read(file('Ditunda'), { recall })).questions).toHaveLength(1);
  });
});
