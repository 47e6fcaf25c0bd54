import { utils, write } from '@e965/xlsx';
import { MAX_STATEMENT_BYTES } from '@cashflow/core/statements/choices';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { lines, read, transactionsOf } from '../testing/read';

const TRANSACTIONS = [
  ['2025-01-02', -450, 'Café Müller'],
  ['2025-01-13', 123_450, 'Acme payroll'],
];

function zipOf(files: Record<string, string | Buffer>) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', compressionOptions: { level: 1 } });
}

describe('a workbook', () => {
  const day = (v: number) => ({ t: 'n', v, z: 'm/d/yy' });
  const rows = [
    ['Statement'],
    [],
    ['Date', 'Text', 'Amount'],
    [day(45659), 'Café Müller', -4.4 - 0.1],
    [day(45670), 'Acme payroll', 1234.5],
  ];
  function workbook(bookType: string, sheets: Record<string, unknown[][]>): Buffer {
    const book = utils.book_new();
    for (const [name, cells] of Object.entries(sheets))
      utils.book_append_sheet(book, utils.aoa_to_sheet(cells), name);
    return write(book, { type: 'buffer', bookType: bookType as 'xlsx' });
  }

  it.each(['xlsx', 'xls', 'xlml'])('is read as %s, by its values and not their display', async (type) => {
    expect(await transactionsOf(workbook(type, { About: [['Your bank']], Account: rows }))).toEqual(
      TRANSACTIONS,
    );
  });

  it('can be a web page', async () => {
    const cells = [
      ['Datum', 'Text', 'Betrag'],
      ['02.01.2025', 'Café Müller', '-4,50'],
      ['13.01.2025', 'Acme payroll', '1.234,50'],
    ];
    const html = `<html><table>${cells.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')}</table></html>`;
    expect(await transactionsOf(html)).toEqual(TRANSACTIONS);
  });

  it('asks which of two sheets', async () => {
    const file = workbook('xlsx', { Card: rows.slice(0, 4), Current: rows });
    expect((await read(file)).questions).toMatchObject([
      { choice: 'sheet', options: [{ value: 'Card' }, { value: 'Current' }] },
    ]);
    expect(await transactionsOf(file, { choices: { sheet: 'Current' } })).toEqual(TRANSACTIONS);
  });

  it('is refused when its cells share a text that unfolds past the limit', async () => {
    const book = utils.book_new(utils.aoa_to_sheet(Array(2000).fill(['a'.repeat(30_000)])));
    await expect(read(write(book, { type: 'buffer', bookSST: true }))).rejects.toThrow('too large');
  });

  it('is refused when it is damaged, or too large once unpacked', async () => {
    await expect(read(workbook('xls', { Account: rows }).subarray(0, 700))).rejects.toThrow('damaged');
    const half = Buffer.alloc(MAX_STATEMENT_BYTES / 2 + 1);
    await expect(
      read(await zipOf({ 'xl/workbook.xml': half, 'xl/sharedStrings.xml': half })),
    ).rejects.toThrow('at most 50 MB');
  });
});

describe('CAMT', () => {
  const amount = (figure: string, side: string) =>
    `<Amt Ccy="EUR">${figure}</Amt><CdtDbtInd>${side}</CdtDbtInd>`;
  const balance = (code: string, figure: string) =>
    `<Bal><Tp><CdOrPrtry><Cd>${code}</Cd></CdOrPrtry></Tp>${amount(figure, 'CRDT')}</Bal>`;
  const entry = (money: string, date: string, parties: string, status = 'BOOK') =>
    `<Ntry>${money}<Sts><Cd>${status}</Cd></Sts><BookgDt><Dt>${date}</Dt></BookgDt><NtryDtls><TxDtls><Amt Ccy="USD">9.99</Amt>
     <RltdPties>${parties}</RltdPties><RmtInf><Ustrd>For January</Ustrd></RmtInf></TxDtls></NtryDtls></Ntry>`;
  const parties = (from: string, to: string) =>
    `<Dbtr><Pty><Nm>${from}</Nm></Pty></Dbtr><Cdtr><Pty><Nm>${to}</Nm></Pty></Cdtr>`;
  const file = `<Document><BkToCstmrAcctRpt><Rpt><Acct><Id><IBAN>DE02120300000000202051</IBAN></Id></Acct>
    ${balance('OPBD', '10.00')}${balance('CLBD', '1240.00')}
    ${entry(amount('4.5', 'DBIT'), '2025-01-02', parties('Jo Doe', 'Café Müller'))}
    ${entry(amount('1234.500', 'CRDT'), '2025-01-13', parties('Acme payroll', 'Jo Doe'))}
    ${entry(amount('8.00', 'DBIT'), '2025-01-14', '', 'PDNG')}</Rpt></BkToCstmrAcctRpt></Document>`;

  it('names the other party, skips what is pending, and checks the balances', async () => {
    expect(await transactionsOf(file.replace(/<(\/?)/g, '<$1ns2:'))).toEqual(TRANSACTIONS);
    expect(await read(file)).toMatchObject({
      rows: [{ details: 'For January', account: { name: 'Account ••2051' } }, {}],
      skipped: [{ row: 3 }],
      reading: { format: 'CAMT', proof: { kind: 'ends', gap: null } },
    });
  });

  it("reads a bank's zip of daily files as one", async () => {
    expect(await transactionsOf(await zipOf({ 'a.xml': file, 'b.xml': file }))).toEqual([
      ...TRANSACTIONS,
      ...TRANSACTIONS,
    ]);
  });

  it('is refused when it was cut short', () =>
    expect(read(file.slice(0, -200))).rejects.toThrow('ends too early'));
});

it('reads MT940 with its reversals, structured texts and a booking across New Year', async () => {
  const file = lines(
    '{1:F01BANK}{4::20:1',
    ':25:12030000/0000202051EUR',
    ':60F:C241231EUR10,00',
    ':61:2412310102DR4,5NMSCNONREF',
    ':86:106?00KARTENZAHLUNG?20Früh?21stück?32Café M?33',
    'üller',
    ':61:250113C1234,50NTRFNONREF',
    ':86:/NAME/Acme payroll/REMI/January',
    ':61:250114RC40,NTRFNONREF',
    ':86:Credit',
    ':86:taken back',
    ':90D:2EUR44,50',
    ':62F:C250114EUR1200,00',
    '-}',
  );
  expect(await transactionsOf(file)).toEqual([...TRANSACTIONS, ['2025-01-14', -4000, 'Credit taken back']]);
  expect(await read(file)).toMatchObject({
    rows: [{ details: 'Frühstück', typeCode: 'KARTENZAHLUNG' }, { details: 'January' }, {}],
    reading: { proof: { gap: null } },
  });
  await expect(read(file, { currency: 'USD' })).rejects.toThrow('This file is in EUR');
});

it('reads QIF with its accounts, transfers and splits, and asks about its dates', async () => {
  const file =
    `!Type:Cat|NFood|DEating|^|!Account|NCurrent|TBank|^|!Type:Bank|D1/ 1'25|T900.00|POpening Balance|L[Current]|^
    D1/ 2'25|T-1,120.00|PGrocer|LFood:Groceries|SFood:Groceries|$-1,070.00|SGifts|$-50.00|^|D1/ 3'25|T-20.00|MSaving up|L[Savings]|^`.replaceAll(
      '|',
      '\r\n',
    );
  expect((await read(file)).questions[0]?.choice).toBe('dateOrder');
  expect((await read(file, { choices: { dateOrder: 'mdy' } })).rows).toMatchObject([
    {
      date: '2025-01-02',
      amountMinor: -112_000,
      categoryName: 'Groceries',
      parts: [{ categoryName: 'Gifts', amountMinor: 5000 }],
      account: { name: 'Current' },
    },
    { text: 'Saving up', isTransfer: true },
  ]);
});

describe('the encoding', () => {
  const file = (name: string, encoding: string) =>
    iconv.encode(`Date,Payee,Amount\n2025-01-02,${name},-5\n`, encoding);

  it.each([
    ['Crème brûlée', 'windows-1252'],
    ['£4.50 at Søren’s', 'windows-1252'],
    ['Płatność kartą w sklepie Księgarnia Łąka na podstawie rachunku', 'windows-1250'],
    ['Оплата товаров и услуг по карте в магазине Пятёрочка на проспекте', 'windows-1251'],
    ['さくら食堂でのランチのお支払いとコンビニでのお買い物', 'cp932'],
    ['在青禾面馆的消费和在一家大商场的生活用品', 'gb18030'],
    ['Księgarnia', 'utf-8'],
    ['Café', 'utf-16-be'],
  ])('of %s is found to be %s', async (text, encoding) => {
    expect(await read(file(text, encoding))).toMatchObject({ rows: [{ text }], reading: { encoding } });
  });

  it.each(['utf-8', 'windows-1252'])('is found to be %s by an accent far into the file', async (encoding) => {
    const text = `Date,Amount,Payee\n${`2025-01-02,-1.00,${'Shop '.repeat(40)}\n`.repeat(2000)}2025-01-03,-1.00,Café`;
    expect((await read(iconv.encode(text, encoding))).rows.at(-1)?.text).toBe('Café');
  });

  it('does not lose the pounds of a short Windows file, whichever it is found to be', async () => {
    const bytes = iconv.encode('Date,Payee,Amount\n2025-01-02,FERN GARDEN CENTRE,-£31.00\n', 'windows-1252');
    for (const encoding of [undefined, 'windows-1250'] as const)
      expect((await read(bytes, { currency: 'GBP', choices: { encoding } })).rows).toMatchObject([
        { amountMinor: -3100 },
      ]);
  });

  it('can be picked', async () => {
    const { rows } = await read(file('Φούρνος', 'windows-1253'), { choices: { encoding: 'windows-1253' } });
    expect(rows[0]?.text).toBe('Φούρνος');
  });
});

describe('a file that is no statement', () => {
  const one = 'Date,Text,Amount\n2025-01-02,Shop,-1.00\n';

  it('has its blank lines passed over, and counted', async () => {
    const { rows, skipped } = await read(`${one}${'\n'.repeat(300_000)}soon,Shop,-1.00`);
    expect([rows.length, skipped[0]?.row]).toEqual([1, 300_003]);
  });

  it.each([
    ['a line of 45 million commas', () => one + ','.repeat(45e6), 'Row 3 is too long'],
    ['a row of endless lines', () => one + `"\n"${','.repeat(1000)}`.repeat(1000), 'too long'],
    ['endless lines of QIF', () => `!Type:Bank${'\n'.repeat(3e6)}`, 'at most 2,000,000 lines'],
    ['endless nesting', () => `<BkToCstmrStmt>${'<a>'.repeat(500)}`, 'damaged'],
  ])('is refused for %s', (_, file, message) => expect(read(file())).rejects.toThrow(message));
});
