import { toDecimalText } from '@cashflow/core/money/amounts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { transactionsOf, lines, read } from '../testing/read';

const TRANSACTIONS = [
  ['2025-01-02', -450, 'Café Müller'],
  ['2025-01-13', -123450, 'Rent'],
  ['2025-03-28', 250000, 'Acme payroll'],
];
const CLEAN = lines(
  'Date,Description,Amount',
  '2025-01-02,Café Müller,-4.50',
  '2025-01-13,Rent,-1234.50',
  '2025-03-28,Acme payroll,2500.00',
);
/** The same three transactions, with each column spelled as given. */
function statement({
  header = 'Date;Description;Amount',
  dates = ['2025-01-02', '2025-01-13', '2025-03-28'],
  amounts = ['-4.50', '-1234.50', '2500.00'],
}) {
  return lines(header, ...TRANSACTIONS.map(([, , text], at) => `${dates[at]};${text};${amounts[at]}`));
}
const table = (...rows: string[]) => lines('Date,Description,Amount', ...rows);

describe('a file as it is really saved gives the same transactions', () => {
  it.each([
    ['commas', CLEAN],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['each line saved as one cell', CLEAN.replace(/[^,\n]+/g, '""$&""').replace(/.+/g, '"$&"')],
    ['a separator of three signs', CLEAN.replaceAll(',', '~|~')],
    [
      'a title of labelled dates',
      `Start date: 2025-01-01,End date: 2025-03-31,Currency: EUR\n${CLEAN.replace('Description', 'Selite')}`,
    ],
    ['spaces after separators', CLEAN.replaceAll(',', ', ')],
    ['every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('50\n', '50\r')],
    ['UTF-8 with a byte order mark', `\ufeff${CLEAN}`],
    ['Windows text', Buffer.from(CLEAN, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
    ['accents stored apart', CLEAN.normalize('NFD')],
    ['title rows', `sep=,\nStatement\nPrinted,2025-04-01\nClosing balance,1261.00\n\n${CLEAN}`],
    ['empty rows', `${CLEAN.replaceAll('\n', '\n\n,,\n')}\n \n`],
    ['a header on each page', CLEAN.replace('2025-03', 'Date,Description,Amount\n2025-03')],
    ['no header', CLEAN.slice(CLEAN.indexOf('\n'))],
    ['an unknown header', statement({ header: 'Pvm;Selite;Summa' })],
    [
      'a running balance and no header',
      statement({ header: '', amounts: ['-4.50;95.50', '-1234.50;-1139', '2500;1361'] }),
    ],
  ])('with %s', async (_, file) => expect(await transactionsOf(file)).toEqual(TRANSACTIONS));

  it.each([
    ['02/01/2025', '13/01/2025', '28/03/2025'],
    ['1/2/25', '1/13/25', '3/28/25'],
    ['01.02.2025', '01.13.2025', '03.28.2025'],
    ['02.01.25', '13.01.25', '28.03.25'],
    ['2025/01/02 09:15', '2025/01/13 11:59 PM', '2025/03/28 00:00:00'],
    ['20250102', '20250113120000[0:GMT]', '20250328'],
    ['02-Jan-25', 'Mon, January 13th, 2025', '28 Mar 2025'],
    ['2 janv. 2025', 'mar 13 de enero de 2025', '28. März 2025'],
    ['02/01/2568', '13/01/2568', '28/03/68'],
    ['114/01/02', '114/01/13', '114/03/28'],
    ['٢٠٢٥/٠١/٠٢', '٢٠٢٥/٠١/١٣', '٢٠٢٥/٠٣/٢٨'],
    ['10:00 02/01/2025', '13/01/2025 - 10:00 a. m.', '28/03/2025 10.15.00'],
    ['2025/01/02(木)', '2025-01-13 오전 10:00', '20250328 10:00:00'],
    ['R7.1.2', '令和7年1月13日', 'R07.03.28'],
    ['1735819200', '1736769600000', '1743163200'],
    ['020125', '130125', '280325'],
    ['2 січня 2025', '13 Ιαν 2025', '28 Maret 2025'],
    ['45659', '45670', '45744.5'],
  ])('with dates like %s', async (...dates) =>
    expect(await transactionsOf(statement({ dates }))).toEqual(TRANSACTIONS),
  );

  it.each([
    ['-4,5', '-1.234,50', '2.500'],
    ['−4,50 €', '−1\u00a0234,50 €', '+2\u202f500,00 €'],
    ['(€4.50)', '(€1,234.50)', '€2,500'],
    ['4.50-', "1'234.50-", "2'500.-"],
    ['EUR -4.50', '-1.2345E+03', '2500'],
    ['4.50', '1234.50', '2500.00 CR'],
    ['4.50 (Dr)', "'1234.50 Dr", '2500.00(Cr)'],
    ['4,50 S', '1.234,50 S', '2.500,00 H'],
  ])('with amounts like %s, %s and %s', async (...amounts) => {
    expect(await transactionsOf(statement({ amounts }))).toEqual(TRANSACTIONS);
  });

  it.each([
    ['Date;Details;Paid out;Paid in;Balance', '4.50;;1.00', '1234.50;;2.00', ';2500.00;3.00'],
    ['Buchungstag;Empfänger;Soll (EUR);Haben (EUR)', '-4,50;0,00', '-1.234,50;0,00', '0,00;2.500,00'],
    ['Date opération;Libellé;Crédit;Débit', '-;4,50', '-;1234,50', '2500,00;-'],
    ['Datum;Naam / Omschrijving;Af Bij;Bedrag (EUR)', 'Af;4,50', 'Af;1234,50', 'Bij;2500,00'],
    ['Date;Payee;+/-;Amount', '-;4.50', '-;1234.50', '+;2500.00'],
    ['Fecha;Concepto;Saldo;Importe', '1,00;-4,50', '2,00;-1234,50', '3,00;2500,00'],
    ['Data operazione;Descrizione;Uscite;Entrate', '4,50;', '1234,50;', ';2500,00'],
    ['Date;Libell\ufffd;D\ufffdbit;Cr\ufffddit', '4,50;', '1234,50;', ';2500,00'],
    ['Ngày/Date;Zzz/Details;Nợ/Debit;Có/Credit', '4.50;', '1234.50;', ';2500.00'],
    ['Date;Payee;Amount;\n;;Credit;Debit', ';4.50', ';1234.50', '2500.00;'],
    ['Date;Payee;Операція;Amount', 'Дебет;4.50', 'Дебет;1234.50', 'Кредит;2500.00'],
    ['Date;Payee;Amount;Billed (with fees)', '-4.50;-4.50', '-1234.50;-1234.50', '2500;2500'],
    ['거래일시;적요;출금액;입금액', '4.50;0', '1234.50;0', '0;2500.00'],
    ['Date;Payee;Kind;Amount', 'WITHDRAWAL;4.50', 'TRANSFER_OUT;1234.50', 'TRANSFER_IN;2500.00'],
    ['Date;Payee;Original amount;Billed amount', '-5.00;-4.50', '-1400;-1234.50', '2800;2500'],
    ['Date;Payee;Gross;Fee', '-4.00;0.50', '-1234.50;0.00', '2501.00;1.00'],
    ['Date;Payee;Amount;Fee;Net', '--;-4.50;-4.50', '-1234.50;0;-1234.50', '2501;1;2500'],
    ['Date;Name;Gross;Fee;Net', '-4.00;-0.50;-4.50', '-1234.50;0;-1234.50', '2501;-1;2500'],
    ['', '4.50;;95.50', '1234.50;;-1139.00', ';2500.00;1361.00'],
  ])('with the columns "%s"', async (header, ...amounts) => {
    expect(await transactionsOf(statement({ header, amounts }))).toEqual(TRANSACTIONS);
  });

  it('for any amount in any of the usual locales', async () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'nl-NL', 'sv-SE', 'pt-PT');
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 99_999_999_999 }), locales, async (minor, locale) => {
        const style = { style: 'currency', currency: 'EUR', currencySign: 'accounting' } as const;
        const cell = Number(toDecimalText(-minor, 'EUR')).toLocaleString(locale, style);
        expect(await transactionsOf(table(`2025-01-02,Shop,"${cell}"`))).toEqual([
          ['2025-01-02', -minor, 'Shop'],
        ]);
      }),
    );
  });
});

it.each([
  ['Windows', 'João’s pão € Œuvre', Buffer.from('Jo\xe3o\x92s p\xe3o \x80 \x8cuvre', 'latin1')],
  ['Windows', 'é', Buffer.from('é', 'latin1')],
  ['UTF-8', 'é', Buffer.from('é')],
  ['UTF-8', 'Καφές ☕', Buffer.from('Καφές ☕')],
])('keeps the letters of a one-line %s file: %s', async (_, text, bytes) => {
  const file = Buffer.concat([Buffer.from('Date,Amount,Payee\n2025-01-02,-1.00,'), bytes]);
  expect(await transactionsOf(file)).toEqual([['2025-01-02', -100, text]]);
});

describe('what the file does not settle is asked', () => {
  it('day or month first', async () => {
    const file = table('03/04/2025,Shop,-1.00');
    const { questions, rows } = await read(file);
    expect(rows).toEqual([]);
    expect(questions[0]?.message).toContain('Row 2 has the date “03/04/2025”');
    expect(questions[0]?.options.map(({ label }) => label)).toEqual([
      'Day first: 3 April 2025',
      'Month first: 4 March 2025',
    ]);
    expect((await read(file, { choices: { dateOrder: 'mdy' } })).rows[0]?.date).toBe('2025-03-04');
  });

  it.each([
    ['dateOrder', table('13/04/2025,Shop,-1.00', '04/13/2025,Shop,-1.00')],
    ['decimalMark', table('2025-01-02,Shop,-1.250')],
    ['spending', statement({ amounts: ['4.50', '1234.50', '-2500.00'] })],
    ['spending', table('2025-01-02,Shop,12.00', '2025-01-03,Bakery,3.00')],
    ['amount', lines('2025-01-02,Shop,-12.00,-13.10', '2025-01-03,Bakery,-3.00,-3.30')],
    ['moneyOut', lines('2025-01-02,Shop,12.00,', '2025-01-03,Bakery,,3.00')],
    ['date', lines('45659,Shop,-12.00')],
  ])('%s', async (choice, file) => expect((await read(file)).questions[0]?.choice).toBe(choice));

  it('unless it was answered for this shape, and the file does not contradict that', async () => {
    const recall = async () => ({ dateOrder: 'dmy', spending: 'positive' }) as const;
    expect(await transactionsOf(table('03/04/2025,Shop,1.00'), { recall })).toEqual([
      ['2025-04-03', -100, 'Shop'],
    ]);
    expect(await transactionsOf(table('03/14/2025,Shop,1.00'), { recall })).toEqual([
      ['2025-03-14', -100, 'Shop'],
    ]);
    expect((await read(table('03/04/2025,Shop,-1.00'), { recall })).questions[0]?.choice).toBe('spending');
  });
});

it('lists every row that it skips, with the reason', async () => {
  const { rows, skipped } = await read(
    lines(
      'Date,Description,Amount,Currency,State',
      '2025-01-01,Opening balance,90.00,EUR,',
      '2025-01-02,Shop,-1.00,EUR,COMPLETED',
      '2025-02-30,Shop,-1.00,EUR,',
      '2025-01-02,Shop,#N/A,EUR,',
      '2025-01-02,Shop,0.00,EUR,',
      '2025-01-02,Shop,-1,234.50,EUR,',
      '2025-01-02,Shop,-1.00,USD,',
      '2025-01-02,Shop,-1.00,EUR,PENDING',
      '2025-01-02,Shop,-1.00,EUR,REVERTED',
      '2025-01-02,Shop,-99999999999.00,EUR,',
      ',Shop,-1.00,EUR,',
      '1925-01-02,Shop,-1.00,EUR,',
      '2025-01-02,"Shop,-1.00,EUR,',
      '2025-01-03,Shop",-2.00,EUR,',
    ),
  );
  expect(rows).toHaveLength(1);
  expect(skipped.map(({ row, reason }) => `${row}: ${reason}`)).toEqual([
    '2: It is a total or a balance',
    '4: “2025-02-30” is not a date',
    '5: “#N/A” is not an amount',
    '6: The amount is zero',
    '7: It has more cells than the file has columns',
    '8: It is in USD, and the ledger is in EUR',
    '9: It is pending; import it once it has posted',
    '10: Its status is “REVERTED”',
    '11: The amount is too large',
    '12: It has no date',
    '13: “1925-01-02” is not a date from 1970 to 2099',
    '14: A stray quotation mark runs its cells or rows together',
  ]);
});

it('keeps the categories, notes, tags and accounts of another app', async () => {
  const { rows } = await read(
    lines(
      'Date,Account,Type,Amount,Category,Note,Labels',
      '2025-01-02,Wallet,Expense,4.50,Coffee,With Sam,#trip #work',
    ),
  );
  expect(rows).toMatchObject([
    {
      amountMinor: -450,
      categoryName: 'Coffee',
      note: 'With Sam',
      tagNames: ['trip', 'work'],
      account: { name: 'Wallet' },
    },
  ]);
});

it('keeps income as income when a labelled file has a refund with a minus', async () => {
  const cells = ['Expense,10.00', 'Expense,20.00', 'Expense,30.00', 'Income,2500.00', 'Expense,-5.00'];
  const { rows } = await read(lines('Date,Type,Amount', ...cells.map((row) => `2025-01-02,${row}`)));
  expect(rows.map(({ amountMinor }) => amountMinor)).toEqual([-1000, -2000, -3000, 250_000, 500]);
});

it("dates an instant in the ledger's zone, and leaves a midnight stamp alone", async () => {
  const file = table('2025-10-31T21:40Z,Shop,-1.00', '2025-10-31T00:00:00Z,Shop,-1.00');
  const datesIn = async (timeZone: string) =>
    (await transactionsOf(file, { timeZone })).map(([date]) => date);
  expect(await datesIn('Australia/Brisbane')).toEqual(['2025-11-01', '2025-10-31']);
  expect(await datesIn('America/New_York')).toEqual(['2025-10-31', '2025-10-31']);
});

it("uses the currency's own decimals, and says when it rounds", async () => {
  expect((await read(table('2025-01-02,Shop,"-1,500"'), { currency: 'JPY' })).rows[0]?.amountMinor).toBe(
    -1500,
  );
  expect((await read(table('2025-01-02,Shop,-0.234'), { currency: 'JOD' })).rows[0]?.amountMinor).toBe(-234);
  expect(await read(table('2025-01-02,Shop,-19.989999'))).toMatchObject({
    rows: [{ amountMinor: -1999 }],
    notices: ['Rounded to 2 decimals: 1 amount.'],
  });
});

it.each([
  ['a currency sign', table('2025-01-02,Shop,-£1.00'), 'This file is in £'],
  ['a currency in the heading', statement({ header: 'Date;Text;Amount (CHF)' }), 'This file is in CHF'],
  ['a currency in the title', `Currency:,USD\n${CLEAN}`, 'This file is in USD'],
  ['a quotation mark left open', table('2025-01-02,"Shop,-1.00', '2025-01-03,Shop,-1.00'), 'Row 2'],
  ['only a header', table(), 'No transactions'],
  ['nothing', '', 'empty'],
  ['a PDF', '%PDF-1.7', 'A PDF cannot be imported'],
  ['half a zip', 'PK\x03\x04', 'This zip file is damaged'],
])('refuses a file with %s', (_, file, message) => expect(read(file)).rejects.toThrow(message));

describe('a file without headings', () => {
  it('has its payee in the column of names, though the memo after it has more words', async () => {
    const file = lines(
      '13.03.2026;Vexley GmbH;Lastschrift;Kundennummer 482148 Abschlag Februar;-11,00',
      '14.03.2026;Quorn Markt;Lastschrift;NR482148 Kassel Kaufumsatz;-12,50',
      '15.03.2026;Anna Korn;Überweisung;Rechnung 2026 Klavierstunden;-40,00',
    );
    expect((await transactionsOf(file)).map(([, , text]) => text)).toEqual([
      'Vexley GmbH',
      'Quorn Markt',
      'Anna Korn',
    ]);
  });
});

describe('a row’s further words', () => {
  it('leave out a bank’s code and a type that every row has, and keep a payment’s message', async () => {
    const { rows } = await read(
      lines(
        'Date,Type,From,To,BIC,Note,Amount',
        '2026-03-13,Cash,Jo Korn,Anna Vogt,COBADEFFXXX,Rent,-400.00',
        '2026-03-14,Cash,Jo Korn,Tom Vogt,PBNKDEFF,Pizza,-12.50',
        '2026-03-15,Cash,Jo Korn,Eva Vogt,GENODEFF,Tickets,-30.00',
      ),
    );
    expect(rows[1]).toMatchObject({ text: 'Tom Vogt', details: 'Pizza', typeCode: undefined });
  });
});
