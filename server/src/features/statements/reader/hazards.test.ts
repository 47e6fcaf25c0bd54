import { statementChoicesSchema } from '@cashflow/core/statements/choices';
import { describe, expect, it } from 'vitest';
import { lines, read, transactionsOf } from '../testing/read';

// Files that look as if they had been read, while their figures or names are wrong.

const amountsOf = async (...file: Parameters<typeof transactionsOf>) =>
  (await transactionsOf(...file)).map(([, amountMinor]) => amountMinor);
const askedOf = async (...rows: string[]) => (await read(lines(...rows))).questions[0]?.choice;

describe('quoting that a bank got wrong', () => {
  it.each([
    ['2025-01-02, "Smith, Jones", "-4.50"', 'Smith, Jones'],
    ['2025-01-02,"Joe\'s" Pizza,"-4.50"', '"Joe\'s" Pizza'],
    ['2025-01-02,"The "Crown" Inn, Leeds","-4.50"', 'The "Crown" Inn, Leeds'],
    ['"2025-01-02","UAB "Naktida"","-4.50"', 'UAB "Naktida"'],
    ['2025-01-02,"Bar \\"Sol\\"",-4.50', 'Bar "Sol"'],
    ['2025-01-02,"Shop, ""Main"", Leeds,","-4.50"\t', 'Shop, "Main", Leeds,'],
  ])('shifts no cell: %s', async (row, text) => {
    expect(await transactionsOf(lines('Date,Payee,Amount', row, '2025-01-03,"Grocer",-1.00'))).toEqual([
      ['2025-01-02', -450, text],
      ['2025-01-03', -100, 'Grocer'],
    ]);
  });
});

describe('a file of several tables', () => {
  it('is read by the header of each', async () => {
    const file = lines(
      'Date,Payee,Debit,Credit',
      '2025-01-02,Baker,4.50,',
      'Card',
      'Date,Payee,Credit,Debit,Category',
      '2025-01-03,Grocer,,7.00,Food',
      '2025-01-04,Florist,2.00,,Gifts',
    );
    expect(await amountsOf(file)).toEqual([-450, -700, 200]);
  });

  it('has the pending one left out', async () => {
    const part = (title: string, row: string) => lines(title, 'Date,Payee,Amount', row);
    const file = lines(
      part('Pending transactions', '2025-01-09,Hotel,-90.00'),
      part('Posted transactions', '2025-01-02,Baker,-4.50'),
    );
    expect(await read(file)).toMatchObject({
      rows: [{ text: 'Baker' }],
      skipped: [{ row: 3 }, { isRoutine: true }],
    });
  });
});

describe('a short year', () => {
  const file = (...dates: string[]) => ['Date,Payee,Amount', ...dates.map((date) => `${date},Shop,-1.00`)];

  it('is asked about where it could come first', async () => {
    expect(await askedOf(...file('25/01/13', '25/01/20', '25/02/03'))).toBe('dateOrder');
    expect(await askedOf(...file('25.01.13', '25.01.20', '25.02.03'))).toBe('dateOrder');
  });

  it('comes last where that keeps the rows in one year', async () => {
    expect((await transactionsOf(lines(...file('13-01-25', '20-01-25'))))[0]?.[0]).toBe('2025-01-13');
  });
});

it('takes the order of dates from the title', async () => {
  const file = lines('Period: 01/01/2025 - 01/31/2025', 'Date,Payee,Amount', '01/02/2025,Shop,-1.00');
  expect(await transactionsOf(file)).toEqual([['2025-01-02', -100, 'Shop']]);
});

it("dates rows by their own column, and not by the statement's date", async () => {
  const rows = [1, 2, 3].map((day) => `2025-01-31;2025-01-0${day};Shop;-1.00`);
  expect((await transactionsOf(lines(...rows)))[2]?.[0]).toBe('2025-01-03');
});

it('asks where the money is not under its headings', async () => {
  const rows = ['Date,Payee,,Debit,Credit', '2025-01-02,Baker,4.50,,', '2025-01-03,Acme,,900.00,'];
  expect(await askedOf(...rows)).toBe('moneyOut');
  expect(await amountsOf(lines(...rows), { choices: { moneyOut: '3' } })).toEqual([-450, 90_000]);
});

it('asks about a column of unknown name that holds the money of a few rows', async () => {
  const rows = Array.from(
    { length: 40 },
    (_, row) => `2025-01-02,Shop ${row},${row % 8 ? '4.50,' : ',80.10'}`,
  );
  expect(await askedOf('Date,Merchant,Amount,Payback', ...rows)).toBe('moneyOut');
  const amounts = await amountsOf(lines('Date,Merchant,Amount,Payback', ...rows), {
    choices: { moneyOut: '3' },
  });
  expect([amounts.length, ...amounts.slice(0, 2)]).toEqual([40, 8010, -450]);
});

it.each(['01/15/2025  Wed', '01/15/2025, Wednesday'])('reads a weekday after the date: %s', async (date) => {
  expect(await transactionsOf(`"${date}",Baker,-4.50`)).toEqual([['2025-01-15', -450, 'Baker']]);
});

it("asks about a card's month of little but repayments", async () => {
  const rows = ['Payment - thank you,-80.00', 'Refund,-9.00', 'Autopay payment,-20.00', 'Baker,4.50'];
  expect(await askedOf('Date,Payee,Amount', ...rows.map((row) => `2025-01-02,${row}`))).toBe('spending');
});

it('does not take unsigned pay in the first row for spending', async () => {
  const rows = ['Salary,900.00,1000.00', 'Baker,4.00,996.00', 'Grocer,6.00,990.00', 'Florist,9.00,981.00'];
  const file = lines('Date,Payee,Amount,Balance', ...rows.map((row) => `2025-01-02,${row}`));
  expect(await amountsOf(file)).toEqual([90_000, -400, -600, -900]);
});

it.each([
  ['Date,Payee,Currency,Foreign amount,Amount', 'EUR,0,-4.50', 'USD,-10.00,-9.20'],
  ['Date,Payee,Amount,Currency,Amount on card,Card currency', '-4.50,EUR,-4.50,EUR', '-10.00,USD,-9.20,EUR'],
])('takes what was charged, and not the price abroad: %s', async (header, ...rows) => {
  expect(await amountsOf(lines(header, ...rows.map((row) => `2025-01-02,Shop,${row}`)))).toEqual([
    -450, -920,
  ]);
});

it('knows R$ in a heading for the real', async () => {
  expect(await amountsOf('Data;Histórico;Valor (R$)\n13/01/2025;Padaria;-4,50', { currency: 'BRL' })).toEqual(
    [-450],
  );
});

it.each(['POS Card purchase', '4835-****-****-5733 Df'])('looks for the shop beside “%s”', async (kind) => {
  const { rows } = await read(
    lines('Date,Description,Memo,Amount', `2025-01-02,${kind},Lantern Bakery,-4.50`),
  );
  expect(rows).toMatchObject([{ text: 'Lantern Bakery', details: kind }]);
});

it('tells the rows that moved no money from those that could not be read', async () => {
  const rows = ['2025-01-01,Opening balance,90.00', '2025-01-02,Shop,-1.00', '2025-01-03,Shop,n/a'];
  const { skipped } = await read(lines('Date,Payee,Amount', ...rows));
  expect(skipped.map(({ isRoutine }) => isRoutine)).toEqual([true, undefined]);
});

it("reads an app's export that a spreadsheet saved again with decimal commas", async () => {
  const rows = ['Shop;;Food;-4,50', 'Landlord;;Rent;-1.250'].map((row) => `Current;2025-01-02;${row};true`);
  expect(await amountsOf(lines('Account;Date;Payee;Notes;Category;Amount;Cleared', ...rows))).toEqual([
    -450, -125_000,
  ]);
});

it('asks where a lone credit has the sign of the debits', async () => {
  const rows = ['Debit,4.00', 'Debit,6.00', 'Credit,900.00', 'Adjustment,-1.00'];
  expect(await askedOf('Date,Type,Amount', ...rows.map((row) => `2025-01-02,${row}`))).toBe('spending');
});

it('leaves out the rows under a title that calls them future ones', async () => {
  const file = lines(
    'data;lançamento;valor',
    '31/10/2025;Padaria;-4,50',
    'lançamentos futuros;;',
    '04/11/2025;IOF;-1,00',
  );
  expect(await amountsOf(file)).toEqual([-450]);
  expect(await amountsOf(lines('Excludes pending transactions', 'Date,Amount', '2025-01-02,-4.50'))).toEqual([
    -450,
  ]);
});

it('pairs two sides under unknown headings, though one row fills both', async () => {
  const rows = [...Array(12).fill('4.50;0.00'), ...Array(5).fill('0.00;9.00'), '3.00;1.00'];
  const file = lines('Kelt;Nev;Aa;Bb', ...rows.map((row) => `2025-01-02;Shop;${row}`));
  const amounts = await amountsOf(file, { choices: { moneyOut: 'Aa' } });
  expect([...new Set(amounts)]).toEqual([-450, 900, -200]);
});

it.each(['Date,Payee,Amount (EUR),Hinta,Currency', 'Date,Payee,Amount,Hinta,Currency'])(
  'gives a column of currencies to the price beside it: %s',
  async (header) => {
    const file = lines(header, '2025-01-02,Shop,-4.50,-4.50,EUR', '2025-01-03,Shop,-9.20,-10.00,USD');
    expect(await amountsOf(file)).toEqual([-450, -920]);
  },
);

it('takes the year from the title, across New Year too, and asks where the file has none', async () => {
  const rows = ['Fecha;Concepto;Importe', '01/12;Tienda;-1,00', '28/12;Tienda;-1,00', '05/01;Tienda;-1,00'];
  const dates = (await transactionsOf(lines('Emitido;15/01/2026', ...rows))).map(([date]) => date);
  expect(dates).toEqual(['2025-12-01', '2025-12-28', '2026-01-05']);
  const [question] = (await read(lines(...rows), { today: '2026-01-03' })).questions;
  expect([question?.choice, question?.options[0]?.value]).toEqual(['year', '2025']);
  const answered = await transactionsOf(lines(...rows), { choices: { year: '2026' } });
  expect(answered.map(([date]) => date)).toEqual(dates);
  const named = lines('Date,Description,Amount', 'Jun. 12,Shop,-1.00');
  expect(await transactionsOf(named, { choices: { year: '2025' } })).toEqual([['2025-06-12', -100, 'Shop']]);
});

it("dates an instalment with no year before the bill's own purchases", async () => {
  const rows = [
    '26/11;Loja 7/12;-9,00',
    '14/08;Sofa 11/12;-4,00',
    '21/06;Padaria;-1,00',
    '03/07;Posto;-2,00',
  ];
  const dated = await transactionsOf(lines('Data;Histórico;Valor', ...rows), { choices: { year: '2023' } });
  expect(dated.map(([date]) => date)).toEqual(['2022-11-26', '2022-08-14', '2023-06-21', '2023-07-03']);
});

it('reads a last cell with a space after its quotation mark', async () => {
  expect(await amountsOf('"Date","Amount"\n"2025-01-02","-4.50" ')).toEqual([-450]);
});

it.each(['Total for January', 'Subtotal', 'B/F', 'Brought forward', 'PENDING - Hotel'])(
  'leaves out “%s” among the rows',
  async (text) => {
    const rows = ['Baker,-4.50', `${text},-90.00`, 'Grocer,-1.00'].map((row) => `2025-01-02,${row}`);
    expect(await amountsOf(lines('Date,Payee,Amount', ...rows))).toEqual([-450, -100]);
  },
);

it('imports neither cents as whole units, nor amounts cut at their decimal comma', async () => {
  await expect(read('date,amount_cents\n2025-01-02,-450')).rejects.toThrow('not in whole units');
  expect((await read('2025-01-02,Baker,-4,50\n2025-01-03,Grocer,-12,99')).skipped).toHaveLength(2);
});

it("does not take a shop's sales for a card's purchases", async () => {
  const rows = ['Sale,40.50', 'Sale,12.99', 'Sale,3.00', 'Payout,-30.00'];
  expect(await askedOf('Date,Type,Amount', ...rows.map((row) => `2025-01-02,${row}`))).toBe('spending');
});

it('offers a column of unknown labels although one amount is a reversal', async () => {
  const rows = ['Otto,4.50', 'Otto,9.00', 'Otto,-9.00', 'Pano,900.00'];
  const file = lines('Date,Laji,Amount,Payee', ...rows.map((row) => `2025-01-02,${row},Shop`));
  expect((await read(file)).questions[0]?.options.map(({ value }) => value)).toContain('2=Pano');
  expect(await amountsOf(file, { choices: { spending: '2=Pano' } })).toEqual([-450, -900, 900, 90_000]);
});

it.each([
  ['Date,Type,Amount', 'ACH Debit,4.50', 'Interest Credit,9.00'],
  ['Date,Amount', 'DR 4.50', '9.00 Credit'],
])('reads the side from its word: %s', async (header, ...rows) => {
  expect(await amountsOf(lines(header, ...rows.map((row) => `2025-01-02,${row}`)))).toEqual([-450, 900]);
});

it('does not take a balance under the table for a day number', async () => {
  const rows = ['2025-01-02,Baker,4.50,', '2025-01-03,Grocer,1.25,', '45661,Kiosk,2.00,'];
  const file = lines('Date,Payee,Debit,Credit', ...rows, 'Opening,,Debits,Credits', '45100.5,,7.75,0');
  expect(await amountsOf(file)).toEqual([-450, -125, -200]);
});

it('reads a web page whose statement runs on in a second table', async () => {
  const table = (...rows: string[]) =>
    `<table>${rows.map((row) => `<tr><td>${row.replaceAll(',', '</td><td>')}</td></tr>`).join('')}</table>`;
  const page = table('Date,Payee,Amount', '2025-01-02,Baker,-4.50') + table('2025-01-03,Grocer,-1.25');
  expect(await amountsOf(`<html>${page}</html>`)).toEqual([-450, -125]);
});

it.each([
  ['Beneficiary/Payer,Details', 'Baker,Bread for the week'],
  ['Dane kontrahenta,Tytuł', 'Baker,Płatność kartą'],
  ['Verwendungszweck,Beg\ufffdnstigter/Zahlungspflichtiger', 'EC 1001 CE3,Baker'],
  ['Comment', 'Baker'],
  ['Opis,Odbiorca/Zleceniodawca', 'Czynsz,Baker'],
  ['Wording,Sector', 'Baker,Bread and pastry shops'],
  ['Transaction ID,Notes,Name', 'qwzrtplk,Baker,'],
])('takes the name from the right one of %s', async (headings, cells) => {
  const file = lines(`Date,Amount,${headings}`, `2025-01-02,-4.50,${cells}`);
  expect(await transactionsOf(file)).toEqual([['2025-01-02', -450, 'Baker']]);
});

it.each(['Frais', 'Poplatek v měně účtu'])(
  'asks whether “%s” is in the amount, where no balance tells',
  async (fee) => {
    const file = lines(`Date;Libellé;Montant;${fee}`, '2025-01-02;Retrait;-40,00;1,50');
    const [question] = (await read(file)).questions;
    expect(question?.options.map(({ value, rows }) => [value, rows?.[0]?.amountMinor])).toEqual([
      ['none', -4000],
      ['4', -4150],
    ]);
  },
);

it('asks between the amount and a figure that differs from it in some rows', async () => {
  const rows = ['Baker,-4.50,-4.50', 'Sofa,-900.00,-300.00', 'Bus,-2.00,-2.00'];
  expect(await askedOf('Date,Payee,Amount,Veloitus', ...rows.map((row) => `2025-01-02,${row}`))).toBe(
    'amount',
  );
});

it('does not guess which of two unknown headings is money out', async () => {
  const rows = ['4.50;', '3.00;', '9.00;', ';90.00'].map((row) => `2025-01-02;Shop;${row}`);
  expect(await askedOf('Kelt;Nev;Aa;Bb', ...rows)).toBe('moneyOut');
});

it.each(['EUR;USD', 'Importe en euros;Importe en dólares'])(
  'does not take %s for two sides',
  async (headings) => {
    const rows = ['-4.50;', '-3.00;', '-9.00;', ';-90.00'].map((row) => `2025-01-02;Shop;${row}`);
    const { rows: found, skipped } = await read(lines(`Date;Payee;${headings}`, ...rows));
    expect([found.length, skipped]).toMatchObject([3, [{ row: 5, reason: 'It has no amount' }]]);
  },
);

it.each(['Salary', 'Acme'])('asks about a cash book, whose debit from %s is money in', async (payer) => {
  const rows = ['Baker,,4.50,95.50', `${payer},900.00,,995.50`, 'Rent,,300.00,695.50'];
  expect(await askedOf('Date,Text,Debit,Credit,Balance', ...rows.map((row) => `2025-01-02,${row}`))).toBe(
    'moneyOut',
  );
});

it.each([
  ['C', 'A'],
  ['W', 'D'],
])('does not trust a letter beside an unknown one: %s and %s', async (out, into) => {
  const rows = [`${out},4.50`, `${into},900.00`, `${into},5.00`, `${out},3.00`];
  const file = lines('Date,Type,Amount', ...rows.map((row) => `2025-01-02,${row}`));
  expect((await read(file)).questions[0]?.options.map(({ value }) => value)).toContain(`2=${into}`);
});

it.each([
  ['2!=Otto', 'Otto,4.50', 'Pano,900.00', 'Korko,1.00', 'Otto,3.00'],
  ['words', 'Baker,4.50', 'Salary,900.00', 'Refund,1.00', 'Bus,3.00'],
  ['negative', 'Purchase,4.50', 'Payment,900.00', 'Refund,1.00', 'Purchase,3.00'],
])('offers the answer %s where several kinds of row are money in', async (spending, ...rows) => {
  const file = lines('Date,Type,Amount,Payee', ...rows.map((row) => `2025-01-02,${row},Shop`));
  expect((await read(file)).questions[0]?.options.map(({ value }) => value)).toContain(spending);
  expect(await amountsOf(file, { choices: { spending } })).toEqual([-450, 90_000, 100, -300]);
});

describe('a title partway down', () => {
  const file = (first: string, second: string, sign = '-') =>
    lines(first, 'Date,Payee,Amount', `2025-01-02,Baker,${sign}4.50`, second, `2025-01-03,Shop,${sign}9.00`);

  it.each(['Currency: USD', 'Savings (USD)', 'Account 4711,USD'])('gives its currency: %s', async (title) => {
    expect(await read(file('Statement', title))).toMatchObject({
      rows: [{ text: 'Baker' }],
      skipped: [{ isRoutine: true }, { row: 5, currency: 'USD' }],
    });
  });

  it('gives its account', async () => {
    const { rows, account } = await read(file('Account: 11112222', 'Account: 33334444'));
    expect([account, ...rows.map((row) => row.account?.name)]).toEqual([
      null,
      'Account ••2222',
      'Account ••4444',
    ]);
  });

  it('gives its direction', async () => {
    expect(await amountsOf(file('Withdrawals', 'Deposits and additions', ''))).toEqual([-450, 900]);
  });

  it('is not in a currency for saying ALL', async () => {
    expect(await amountsOf(file('ALL TRANSACTIONS', 'Page 2'))).toEqual([-450, -900]);
  });
});

it("keeps apart the accounts under “Account Number”, and not the other parties'", async () => {
  const accountsOf = async (...rows: string[]) =>
    (await read(lines(...rows))).rows.map(({ account }) => account?.name);
  const own = ['11112222,2025-01-02,Baker,-4.50', '33334444,2025-01-03,Shop,-9.00'];
  expect(await accountsOf('Account Number,Date,Payee,Amount', ...own)).toEqual([
    'Account ••2222',
    'Account ••4444',
  ]);
  const others = ['2025-01-02,Baker,11112222,-4.50', '2025-01-03,Shop,33334444,-9.00'];
  expect(await accountsOf('Date,Payee,Account Number,Amount', ...others)).toEqual([undefined, undefined]);
});

it('sees a second currency under a heading that it does not know', async () => {
  const file = lines('Date,Payee,Amount,Pénznem', '2025-01-02,Baker,-4.50,EUR', '2025-01-03,Shop,-9.00,USD');
  expect((await read(file)).skipped).toMatchObject([{ row: 3, currency: 'USD' }]);
});

it('tells a dated total of one side from the petrol station', async () => {
  const rows = ['2025-01-02,Total,-4.50', '2025-01-04,Bus,-2.00', '2025-01-31,Total debits,-6.50'];
  expect(await amountsOf(lines('Date,Payee,Amount', ...rows))).toEqual([-450, -200]);
});

it("knows a card's repayment in Spanish", async () => {
  const rows = ['2025-01-02,Baker,4.50', '2025-01-03,Su pago gracias,-90.00', '2025-01-04,Shop,-2.00'];
  expect(await amountsOf(lines('Date,Payee,Amount', ...rows))).toEqual([-450, 9000, 200]);
});

it('leaves out a row in another currency where signs stand under an unknown heading', async () => {
  const rows = ['2025-01-02,Shop,-4.50,€', '2025-01-03,Cafe,-3.00,€', '2025-01-04,Store,-9.20,usd'];
  expect(await amountsOf(lines('Date,Payee,Amount,Penznem', ...rows))).toEqual([-450, -300]);
});

it('leaves out a hold that only its reference marks', async () => {
  const rows = [
    '2025-01-02,A17,Hold Fast Cafe,-4.50',
    '2025-01-03,HOLD,Shop,-9.20',
    '2025-01-04,A18,Shop,-1.00',
  ];
  expect(await amountsOf(lines('Date,Reference,Payee,Amount', ...rows))).toEqual([-450, -100]);
});

it('does not offer a count of instalments as the amount', async () => {
  const file = lines('2025/7/3,Baker,1402,1,1,1402', '2025/7/4,Bus,66,1,1,66');
  expect(await amountsOf(file, { currency: 'JPY', choices: { spending: 'positive' } })).toEqual([-1402, -66]);
});

it("does not take the amount for a fee beside a card's number", async () => {
  expect(
    await askedOf('Kelt,Nev,Kartya,Aa', '2025-01-02,Baker,-51002,4.50', '2025-01-03,Bus,-51002,2.00'),
  ).toBe('amount');
});

it('lists the rows of a first table whose header it does not know', async () => {
  const first = ['Pvm,Saaja,Euroa', '2025-01-02,Baker,-4.50', '2025-01-03,Bus,-2.00'];
  const { skipped } = await read(lines(...first, 'Date,Payee,Amount', '2025-01-04,Shop,-1.00'));
  expect(skipped).toMatchObject([{ row: 2 }, { row: 3 }]);
});

it('takes the charge where the first purchase abroad is far down a long file', async () => {
  const row = (price: string, charge: string) => `2025-01-02,Shop,${price},${charge},EUR`;
  const usual = Array.from({ length: 900 }, (_, at) => row(`-${at + 1}.13,EUR`, `-${at + 1}.13`));
  const file = lines(
    'Date,Payee,Amount,Currency,Amount on card,Card currency',
    ...usual,
    row('-10.00,USD', '-9.20'),
  );
  expect((await amountsOf(file)).at(-1)).toBe(-920);
});

it('gives a currency that only some rows have to the figure that only they have', async () => {
  const rows = ['4.50,-,-,-,Baker', '-,90.00,-,-,Acme', '9.20,-,10,USD,Shop'].map(
    (row) => `2025-01-02,${row}`,
  );
  expect(await amountsOf(lines('Date,Debit,Credit,Ulkomaan,Currency,Payee', ...rows))).toEqual([
    -450, 9000, -920,
  ]);
});

it.each([
  ['Sale,400.00', 'Sale,600.00', 'Payroll,-500.00'],
  ['Automatic Payment,-50.00', 'Baker,-4.50', 'Acme,900.00'],
])('does not turn the signs round for a word alone: %s', async (...rows) => {
  expect(await askedOf('Date,Payee,Amount', ...rows.map((row) => `2025-01-02,${row}`))).toBe('spending');
});

it('follows the labels beside a lone column of costs', async () => {
  const rows = ['Expense,4.50', 'Income,900.00'].map((row) => `2025-01-02,Shop,${row}`);
  expect(await amountsOf(lines('Date,Payee,Type,Cost', ...rows))).toEqual([-450, 90_000]);
});

it('takes the answer that it offers for a label with a line break', async () => {
  const rows = ['"Pix\nEnviado",4.50', '"Pix\nRecebido",9.00', '"Pix\nEnviado",2.00'].map(
    (row) => `2025-01-02,Shop,${row}`,
  );
  const file = lines('Data,Payee,Operação,Valor', ...rows);
  const spending = (await read(file)).questions[0]?.options[2]?.value;
  expect(statementChoicesSchema.parse({ spending })).toEqual({ spending: '3=Pix Recebido' });
  expect(await amountsOf(file, { choices: { spending } })).toEqual([-450, 900, -200]);
});

it("takes the header of a card's rows, and not its summary's", async () => {
  const summary = [
    'Name,Date,Due date,Minimum amount,Cash amount,Dollar amount',
    'Jo,2025-02-06,2025-02-21,27.00,63.00,2.00',
  ];
  const rows = ['2025-01-05,Baker,42.00,0.00', '2025-01-06,Bus,11.50,0.00', '2025-01-07,Shop,0.00,9.00'];
  const file = lines(...summary, 'Date,,Local,Dollars', ...rows);
  expect(await read(file, { currency: 'CRC', choices: { spending: 'positive' } })).toMatchObject({
    rows: [{ amountMinor: -4200 }, { amountMinor: -1150 }],
    skipped: [{ row: 2 }, { row: 6, reason: 'The amount is zero, but another column has a figure' }],
  });
});
