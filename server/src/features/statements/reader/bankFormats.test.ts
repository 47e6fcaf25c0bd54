import { expect, it } from 'vitest';
import { transactionsOf, lines, ofxFile, read } from '../testing/read';

/** Each file holds 4.50 paid to a bakery and 2,500.00 from an employer, in a shape that banks or apps export. */
it.each([
  [
    'one signed column headed Debit/Credit',
    ['Date;Merchant/Description;Debit/Credit', '15/01/2025;Bakery;-€4.50', '16/01/2025;Acme;+€2500.00'],
  ],
  ['one signed column headed Debit', ['Date,Name,Debit', '2025-01-15,Bakery,-4.50', '2025-01-16,Acme,2500']],
  [
    'a payer beside the payee',
    [
      'Buchungsdatum;Zahlungspflichtige*r;Zahlungsempfänger*in;Betrag (€)',
      '15.01.25;Jo Doe;Bakery;-4,5',
      '16.01.25;Acme;Jo Doe;2.500',
    ],
  ],
  [
    'a payee for only some rows',
    ['Date,Amount,Description,Merchant', '15-01-2025,-4.50,Card payment,Bakery', '16-01-2025,2500.00,Acme,'],
  ],
  [
    "a row with nothing but the bank's reference",
    ['Buchungstag;Verwendungszweck;Empfänger;Betrag', '15.01.25;;Bakery;-4,50', '16.01.25;Acme;;2500,00'],
  ],
  [
    'a description in numbered parts',
    ['Date,Description1,Description2,Amount', '2025-01-15,Bakery,,-4.50', '2025-01-16,,Acme,2500.00'],
  ],
  [
    'an apostrophe before every text',
    ['Date, Description, Value', `15/01/2025,"'Bakery",-4.50`, `16/01/2025,"'Acme",2500.00`],
  ],
  ['cheque numbers and no header', ['01/15/2025,-4.50,*,101,Bakery', '01/16/2025,2500.00,*,,Acme']],
  [
    'a total and no header',
    ['2025-01-15,Bakery,4.50,,95.50', '2025-01-16,Acme,,2500.00,2595.50', 'Total,,4.50,2500.00,'],
    { moneyOut: '3' },
  ],
  [
    'a row that starts like a heading, and no header',
    ['DEBIT;20250115;Bakery;-4,50', 'CREDIT;20250116;Acme;2500,00'],
  ],
  [
    'a date of booking after the value date',
    [
      'Data valor;Data mov.;Descrição;Valor',
      '14-01-2025;15-01-2025;Bakery;-4,50',
      '14-01-2025;16-01-2025;Acme;2500',
    ],
  ],
  [
    'rows that moved no money',
    [
      'Date,Name,Status,Net,Balance Impact',
      '01/15/2025,Bakery,Completed,-4.50,Memo',
      '01/15/2025,Bakery,Completed,-4.50,Debit',
      '01/16/2025,Acme,Completed,2500.00,Credit',
    ],
  ],
  [
    'holds, fees, and a type in place of a name',
    [
      'Date,Name,Type,Status,Amount,Fees,Total',
      '01/15/2025,Bakery,General Authorization,Completed,-4.50,0.00,-4.50',
      '01/15/2025,Bakery,Website Payment,Completed,-4.50,0.00,-4.50',
      '01/15/2025,,Reversal of General Account Hold,Completed,4.50,0.00,4.50',
      '01/16/2025,,Acme,Completed,2510.00,-10.00,2500.00',
    ],
  ],
  [
    'rows that moved no money, in German',
    [
      'Datum;Name;Status;Brutto;Gebühr;Netto;Guthaben;Auswirkung auf Guthaben',
      '15.01.2025;Bakery;Ausstehend;-4,50;0,00;-4,50;0,00;Soll',
      '15.01.2025;Bakery;Abgeschlossen;-4,50;0,00;-4,50;0,00;Memo',
      '15.01.2025;Bakery;Abgeschlossen;-4,50;0,00;-4,50;-4,50;Soll',
      '16.01.2025;Acme;Abgeschlossen;2.510,00;-10,00;2.500,00;2.495,50;Haben',
    ],
  ],
  [
    'a source and a target, in several currencies',
    [
      'Direction,Created on,Source fee amount,Source name,Source amount (after fees),Source currency,Target name,Target amount (after fees),Target currency',
      'OUT,2025-01-15 10:00:00,0.10,Jo Doe,4.40,EUR,Bakery,5.00,USD',
      'OUT,2025-01-15 11:00:00,0.00,Jo Doe,900,JPY,Kiosk,900,JPY',
      'IN,2025-01-16 10:00:00,1.00,Acme,2500.00,EUR,Jo Doe,2500.00,EUR',
    ],
  ],
  [
    'net sides beside a gross amount and a fee',
    [
      'DATE,DESCRIPTION,NET_CREDIT_AMOUNT,NET_DEBIT_AMOUNT,GROSS_AMOUNT,FEE_AMOUNT',
      '2025-01-15,Bakery,0.00,4.50,-4.50,0.00',
      '2025-01-16,Acme,2500.00,0.00,2600.00,-100.00',
    ],
  ],
  [
    'a delimiter after every row',
    ['Date,Name,Credit,Debit', '2025-01-15,Bakery,0,4.50,', '2025-01-16,Acme,2500,0.00,'],
  ],
  [
    'both sides in the credit column',
    ['Date,Name,Credit,Debit', '2025-01-15,Bakery,4.50Dr,', '2025-01-16,Acme,2500.00Cr,'],
  ],
  [
    'account numbers under Counterparty',
    [
      'Date;Amount;Counterparty;Name',
      '2025-01-15;-4,50;;Bakery',
      '2025-01-16;2500,00;NL00BANK0123456789;Acme',
    ],
  ],
])('reads a file with %s', async (_, rows, choices = {}) => {
  expect(await transactionsOf(lines(...rows), { choices })).toEqual([
    ['2025-01-15', -450, 'Bakery'],
    ['2025-01-16', 250_000, 'Acme'],
  ]);
});

it('gives back a fee that was refunded', async () => {
  const cells = ['100.00,-3.00', '-100.00,3.00'];
  const { rows } = await read(lines('Date,Gross,Fees', ...cells.map((row) => `2025-01-15,${row}`)));
  expect(rows.map(({ amountMinor }) => amountMinor)).toEqual([9700, -9700]);
});

it('keeps an unquoted comma in the last column, but never a split amount', async () => {
  const file = lines('Date,Amount,Memo', '2025-01-15,-9.00,SMITH, JONES', '2025-01-15,-1,234.50,RENT');
  expect(await read(file)).toMatchObject({ rows: [{ text: 'SMITH, JONES' }], skipped: [{ row: 3 }] });
});

it('tells a pending row by its date or its remark, and a petrol station from a total', async () => {
  const { rows, skipped } = await read(
    lines(
      'Buchungstag;Name;Betrag;Info',
      'offen;Aldi;-9,00;',
      '16.01.25;Aldi;-9,00;Umsatz vorgemerkt',
      '15.01.25;TOTAL;-60,00;Umsatz gebucht',
      '14.01.25;Aldi;-1,00;Umsatz gebucht',
      '31.01.25;Total;-61,00;',
    ),
  );
  expect(rows.map(({ amountMinor }) => amountMinor)).toEqual([-6000, -100]);
  expect(skipped.map(({ reason }) => /pending|total/.exec(reason)?.[0])).toEqual([
    'pending',
    'pending',
    'total',
  ]);
});

it("shows only the end of an account's number, and knows it again in OFX", async () => {
  const [csv] = (await read(lines('Date,Account,Amount', '2025-01-15,20-00-00 12345678,-1.00'))).rows;
  const transaction = '<STMTTRN><DTPOSTED>20250115<TRNAMT>-1.00</STMTTRN>';
  const [ofx] = (await read(ofxFile(transaction, { account: '20000012345678' }))).rows;
  expect(csv?.account?.name).toBe('Account ••5678');
  expect(csv?.account).toEqual(ofx?.account);
});

it("reads a money app's transfers and category codes, and takes no author, type or memo for a payee", async () => {
  const header = 'Date,Account,Category,Amount,Note,Author';
  expect((await read(lines(header, '2025-01-15,Cash,EATING_OUT,-4.50,Lunch,Jo Doe'))).rows).toMatchObject([
    { text: '', note: 'Lunch', categoryName: 'Eating out' },
  ]);
  const typed = [
    'Date,Payee,Type,Category,Memo,Amount',
    '2025-01-15,,null,Food,,-1',
    '2025-01-15,PayPal,null,Gifts,Lamp,-1',
  ];
  expect((await read(lines(...typed))).rows).toMatchObject([{ text: '' }, { text: 'PayPal', note: 'Lamp' }]);
  const moved = lines('Date,Account,Payee,Amount', '2025-01-15,Cash,Bank,-9.00', '2025-01-15,Bank,Cash,9.00');
  expect((await read(moved)).rows).toMatchObject([{ transferHint: true }, { transferHint: true }]);
});

it('keeps the last part of a category path that is too long for a name', async () => {
  const paths = ['Merchandise & Supplies-Groceries', 'Travel-Airline'];
  const { rows } = await read(
    lines('Date,Amount,Category', ...paths.map((path) => `2025-01-15,-1.00,${path}`)),
  );
  expect(rows.map(({ categoryName }) => categoryName)).toEqual(['Groceries', 'Travel-Airline']);
});
