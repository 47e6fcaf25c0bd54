import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { lines, read, transactionsOf } from '../testing/read';

const amountsOf = async (...file: Parameters<typeof transactionsOf>) =>
  (await transactionsOf(...file)).map(([, amountMinor]) => amountMinor);
const proofOf = async (file: string) => (await read(file)).reading.proof;
const money = (minor: number) => (minor / 100).toFixed(2);

describe('a running balance', () => {
  it('finds the amounts among cheque numbers, in any order of columns and rows, with no header', async () => {
    const payments = fc.uniqueArray(fc.integer({ min: 101, max: 99_999 }), { minLength: 5, maxLength: 12 });
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
    await fc.assert(
      fc.asyncProperty(payments, order, fc.boolean(), async (sizes, columns, isNewestFirst) => {
        const amounts = sizes.map((size, at) => (at === 2 ? size : -size));
        let balance = 5_000_000;
        const rows = amounts.map((amount, at) => {
          const cells = [
            `2025-01-${10 + at}`,
            'Shop',
            `${2040 + at}`,
            money(amount),
            money((balance += amount)),
          ];
          return columns.map((column) => cells[column]).join(';');
        });
        const { rows: found, reading } = await read(lines(...(isNewestFirst ? rows.toReversed() : rows)));
        expect(found.map(({ amountMinor }) => amountMinor)).toEqual(
          isNewestFirst ? amounts.toReversed() : amounts,
        );
        expect(reading.proof).toEqual({ kind: 'running', gap: null });
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('outranks a heading', async () => {
    const rows = ['5.00,-4.60,95.40', '11.00,-10.10,85.30', '2.00,-1.80,83.50', '7.00,-6.40,77.10'];
    const file = lines('Date,Amount,Veloitus,Saldo', ...rows.map((row) => `2025-01-02,${row}`));
    expect(await amountsOf(file)).toEqual([-460, -1010, -180, -640]);
  });

  it('says where it stops adding up', async () => {
    const rows = ['-4.00,96.00', '-6.00,90.00', '-1.00,79.00', '-9.00,70.00'];
    const file = lines('Date,Amount,Balance', ...rows.map((row, at) => `2025-01-1${at},${row}`));
    expect(await proofOf(file)).toEqual({
      kind: 'running',
      gap: { row: 4, statedMinor: 7900, computedMinor: 8900 },
    });
  });

  it("can be the day's or the file's last, repeated on each row", async () => {
    const file = (...balances: string[]) =>
      lines(
        'Date,Amount,Balance',
        ...['10,-4.00', '11,-6.00', '11,-1.00', '12,-9.00'].map(
          (row, at) => `2025-01-${row},${balances[at]}`,
        ),
      );
    expect(await proofOf(file('96.00', '89.00', '89.00', '80.00'))).toEqual({ kind: 'running', gap: null });
    expect(await proofOf(file('80.00', '80.00', '80.00', '80.00'))).toBeNull();
  });

  it('tells apart the cards that each have their own', async () => {
    const rows = ['Blue,-4.00,96.00', 'Gold,-6.00,494.00', 'Blue,-1.00,95.00', 'Gold,-9.00,485.00'];
    const file = lines('Date,Payee,Kortti,Amount,Balance', ...rows.map((row) => `2025-01-10,Shop,${row}`));
    const { rows: found, reading } = await read(file);
    expect([found.map(({ account }) => account?.name).join(), reading.proof?.gap]).toEqual([
      'Blue,Gold,Blue,Gold',
      null,
    ]);
  });

  it('can count the holds that are left out', async () => {
    const rows = [
      'Payment,-4.00,96.00',
      'General Authorization,-6.00,90.00',
      'Payment,-6.00,84.00',
      'Void of Authorization,6.00,90.00',
      'Payment,-1.00,89.00',
    ];
    const { rows: found, reading } = await read(
      lines('Date,Name,Type,Amount,Balance', ...rows.map((row) => `2025-01-10,Shop,${row}`)),
    );
    expect([found.length, reading.proof?.gap]).toEqual([3, null]);
  });

  it('tells the direction of unsigned amounts, and what an unknown label means', async () => {
    const rows = ['M,4.00,96.00', 'M,6.00,90.00', 'T,50.00,140.00', 'M,9.00,131.00'];
    const dated = rows.map((row, at) => `2025-01-1${at},${row}`);
    expect(await amountsOf(lines('Date,Laji,Amount,Balance', ...dated))).toEqual([-400, -600, 5000, -900]);
    const bare = lines(
      'Date,Amount,Balance',
      '2025-01-09,,100.00',
      ...dated.map((row) => row.replace(/[MT],/, '')),
    );
    expect(await amountsOf(bare)).toEqual([-400, -600, 5000, -900]);
  });

  it('is asked about where a minus raises it, whatever the words suggest', async () => {
    const rows = [
      'Abono,-250.00,1250.00',
      'Luz,8.50,1241.50',
      'Pago nomina,80.00,1161.50',
      'Abono,-50.00,1211.50',
    ];
    const file = lines('Fecha,Concepto,Importe,Saldo', ...rows.map((row) => `2025-01-10,${row}`));
    expect((await read(file)).questions[0]?.choice).toBe('spending');
  });

  it.each(['Comissão', 'Kulu'])(
    'does not make money in of a fee that has its own row, under “%s”',
    async (heading) => {
      const rows = [
        '34.00,0.00,134.00',
        '-4.00,0.00,130.00',
        '-6.00,0.00,124.00',
        '0.00,20.79,103.21',
        '9.00,0.00,112.21',
        '-1.00,0.00,111.21',
      ];
      const file = lines(`Data,Montante,${heading},Saldo`, ...rows.map((row) => `2025-01-10,${row}`));
      expect(await amountsOf(file)).toEqual([3400, -400, -600, -2079, 900, -100]);
    },
  );

  it('finds a fee under any heading', async () => {
    const rows = [
      '-4.00,0.00,96.00',
      '-6.00,0.00,90.00',
      '-20.00,0.50,69.50',
      '0.00,7.99,61.51',
      '-1.00,0.00,60.51',
    ];
    const file = lines('Datum,Bedrag,Kosten,Saldo', ...rows.map((row) => `2025-01-10,${row}`));
    expect(await amountsOf(file)).toEqual([-400, -600, -2050, -799, -100]);
  });

  it('shows whether a fee is part of the amount', async () => {
    const file = (balance: string) =>
      lines('Date,Amount,Fee,Balance', '2025-01-10,-4.00,0,96.00', `2025-01-11,-6.00,1.00,${balance}`);
    expect(await amountsOf(file('89.00'))).toEqual([-400, -700]);
    expect(await amountsOf(file('90.00'))).toEqual([-400, -600]);
  });
});

describe('opening and closing balances', () => {
  const rows = ['2025-01-10,Baker,-4.00', '2025-01-11,Butcher,-6.00', '2025-01-12,Grocer,-7.00'];

  it('are checked, from the title or among the rows', async () => {
    const file = (closing: string) =>
      lines('Opening balance,100.00', 'Date,Text,Amount', ...rows, `2025-01-31,Closing balance,${closing}`);
    expect(await proofOf(file('83.00'))).toEqual({ kind: 'ends', gap: null });
    expect(await proofOf(file('80.00'))).toEqual({
      kind: 'ends',
      gap: { row: null, statedMinor: 8000, computedMinor: 8300 },
    });
  });

  const skip = { choices: { oddRows: 'skip' } };

  it('are asked about in a language that we do not know', async () => {
    const file = lines('2025-01-01,Staða upphaf,100.00', ...rows, '2025-01-31,Staða lok,83.00');
    expect((await read(file)).questions[0]?.message).toContain('rows 1, 5, with the sum');
    expect(await amountsOf(file, skip)).toEqual([-400, -600, -700]);
  });

  it('are no income beside the totals of each side, oldest or newest first', async () => {
    const all = [
      '2025-01-01,Alku,100.00',
      ...rows,
      '2025-01-20,Acme,50.00',
      '2025-01-31,Otot,-17.00',
      '2025-01-31,Panot,50.00',
      '2025-01-31,Loppu,133.00',
    ];
    expect(await amountsOf(lines(...all), skip)).toEqual([-400, -600, -700, 5000]);
    expect(await amountsOf(lines(...all.toReversed()), skip)).toEqual([5000, -700, -600, -400]);
  });

  it('are told by their word at either end, and a repayment of all purchases is none', async () => {
    expect(await amountsOf(lines('2024-12-31,Saldo a fine anno,8.60', ...rows))).toEqual([-400, -600, -700]);
    expect(await amountsOf(lines(...rows, '2025-01-31,Repayment,17.00'))).toEqual([-400, -600, -700, 1700]);
  });

  it('are not confused with payments', async () => {
    const texts = [
      'NEW BALANCE',
      'Balance transfer',
      'Solde prix prestations',
      'Saldo do dia',
      'CARTA DI CREDITO SALDO E/C',
    ];
    const file = lines('Date,Text,Amount', ...texts.map((text, at) => `2025-01-10,${text},-${at + 1}.10`));
    expect(await amountsOf(file)).toEqual([-110, -210, -310, -510]);
  });
});

describe('a column that could be the direction', () => {
  const file = lines(
    'Date,Payee,Laji,Amount',
    '2025-01-10,Baker,Otto,4.00',
    '2025-01-11,Acme,Pano,900.00',
    '2025-01-12,Grocer,Otto,7.00',
  );

  it("is asked about, with each answer's rows", async () => {
    const [question] = (await read(file)).questions;
    expect(
      question?.options.map(({ value, rows }) => [value, rows?.map(({ amountMinor }) => amountMinor)]),
    ).toEqual([
      ['positive', [-400, -90_000, -700]],
      ['3=Otto', [400, -90_000, 700]],
      ['3=Pano', [-400, 90_000, -700]],
      ['negative', [400, 90_000, 700]],
    ]);
    expect(await amountsOf(file, { choices: { spending: '3=Pano' } })).toEqual([-400, 90_000, -700]);
  });

  it('is not passed over for an answer from a file in which it never varied', async () => {
    expect((await read(file, { recall: async () => ({ spending: 'positive' }) })).questions).toHaveLength(1);
    expect((await read(file, { recall: async () => ({ spending: '3=Pano' }) })).reading.reused).toEqual([
      'spending',
    ]);
  });

  it('is asked about where the signs contradict it', async () => {
    const cells = ['D,-1.00', 'D,2.00', 'D,-3.00', 'D,4.00', 'K,50.00'];
    const mixed = lines('Date,Payee,D/K,Amount', ...cells.map((row) => `2025-01-10,Shop,${row}`));
    await expect(amountsOf(mixed)).rejects.toThrow('disagree');
    expect(await amountsOf(mixed, { choices: { spending: 'labels' } })).toEqual([
      -100, -200, -300, -400, 5000,
    ]);
  });

  it('is not the kind of card', async () => {
    const card = lines(
      'Date,Payee,Card,Amount',
      '2025-01-10,Baker,Credit,4.00',
      '2025-01-12,Grocer,Credit,7.00',
    );
    expect((await read(card)).questions[0]?.choice).toBe('spending');
  });
});

it('does not take the wages and refunds that a business pays for money in', async () => {
  const rows = ['Sale,40.00,140.00', 'Sale,60.00,200.00', 'Sale,10.00,210.00', 'Payroll,-50.00,160.00'];
  const { questions } = await read(
    lines('Date,Text,Amount,Balance', ...rows.map((row) => `2025-01-10,${row}`)),
  );
  expect(questions[0]?.choice).toBe('spending');
});

it('takes the order of dates from another column of dates', async () => {
  const file = lines('Date,Posted,Text,Amount', '12/03/2025,13/03/2025,Shop,-1.00');
  expect(await transactionsOf(file)).toEqual([['2025-03-12', -100, 'Shop']]);
});

it("keeps all of a row's words, from the lines below it too, and no account numbers", async () => {
  const { rows, skipped } = await read(
    lines(
      'Date,Name,Info 2,IBAN,Amount',
      '2025-01-10,Lantern,Bread and cakes,DE02 1203 0000 0000 2020 51,-4.00',
      ',Bakery,Leeds,,',
    ),
  );
  expect(rows).toMatchObject([{ text: 'Lantern Bakery', details: 'Bread and cakes · Leeds' }]);
  expect(skipped).toEqual([]);
});

it("keeps an invoice's number, and not a bank's own code", async () => {
  const { rows } = await read(
    lines(
      'Date,Counter Party,Reference,Amount',
      '2025-07-19,Acme Joinery Ltd,INV-100,1532.67',
      '2025-07-20,Duke Studios,DESK,-120.00',
      '2025-07-21,Lantern Bakery,7F3K9Q2XB81LM0,-4.00',
    ),
  );
  expect(rows.map(({ details }) => details)).toEqual(['INV-100', 'DESK', undefined]);
});

it('leaves out the newest rows while they have no booking date, and those that any label calls pending', async () => {
  const booked = [1, 2, 3, 4, 5].map(
    (day) =>
      `2025-01-0${day},2025-01-0${day},${['Butcher', 'Baker', 'Chandler', 'Grocer', 'Florist'][day - 1]},-1.00,${day === 3 ? 'Autorizzato' : 'Ok'}`,
  );
  const { rows, skipped } = await read(
    lines('Kelt,Konyveles,Nev,Osszeg,Jel', ...booked, '2025-01-09,,Shop,-1.00,Ok'),
    { choices: { oddRows: 'skip' } },
  );
  expect([rows.length, skipped.map(({ row }) => row)]).toEqual([4, [4, 7]]);
});
