import { expect, it } from 'vitest';
import { transactionsOf, ofxFile, read } from '../testing/read';

const COFFEE =
  '<STMTTRN><DTPOSTED>20250102000000.000[+10:AEST]<TRNAMT>-4,50<FITID>a1<NAME>B&B Café</STMTTRN>';

it("reads SGML, keeping the bank's own day, id and account", async () => {
  expect((await read(ofxFile(COFFEE), { timeZone: 'America/New_York' })).rows).toMatchObject([
    {
      date: '2025-01-02',
      amountMinor: -450,
      text: 'B&B Café',
      externalId: 'a1',
      account: { key: '00441234', name: 'Account ••1234', kind: 'depository' },
    },
  ]);
});

it('takes the memo as the text when the name only says how it was paid', async () => {
  const file = ofxFile('<STMTTRN><DTPOSTED>20250102<TRNAMT>-4.50<NAME>POS DEBIT<MEMO>KROGER 412</STMTTRN>');
  expect((await read(file)).rows).toMatchObject([{ text: 'KROGER 412', note: '' }]);
});

it('takes the memo when the name has only a date and a card number', async () => {
  const file = ofxFile(
    '<STMTTRN><DTPOSTED>20250102<TRNAMT>-4.50<NAME>250822 CB****0000<MEMO>OPTIQUE</STMTTRN>',
  );
  expect((await read(file)).rows).toMatchObject([{ text: 'OPTIQUE', details: '250822 CB****0000' }]);
});

it('reads XML with several accounts', async () => {
  const transaction = (amount: string, texts: string) =>
    `<STMTTRN><DTPOSTED>20250102</DTPOSTED><TRNAMT>${amount}</TRNAMT>${texts}</STMTTRN>`;
  const { rows } = await read(`<?xml version="1.0"?><?OFX VERSION="211"?><OFX>
    <STMTRS><BANKACCTFROM><ACCTID>1111</ACCTID><ACCTTYPE>SAVINGS</ACCTTYPE></BANKACCTFROM>
      ${transaction('+0012.5000', '<NAME>Interest for the per</NAME><MEMO><![CDATA[Interest for the period ]]></MEMO>')}
    </STMTRS>
    <CCSTMTRS><CCACCTFROM><ACCTID>2222</ACCTID></CCACCTFROM>
      ${transaction('-8', '<NAME>M&amp;S</NAME><MEMO>Contactless</MEMO>')}
    </CCSTMTRS></OFX>`);
  expect(rows).toMatchObject([
    { amountMinor: 1250, text: 'Interest for the period', note: '', account: { name: 'Savings ••1111' } },
    { amountMinor: -800, text: 'M&S', note: 'Contactless', account: { name: 'Card ••2222', kind: 'credit' } },
  ]);
});

it('takes a converted amount, and skips one that is still in another currency', async () => {
  const priced = (tag: string) =>
    COFFEE.replace('</STMTTRN>', `<${tag}><CURRATE>1.1<CURSYM>USD</${tag}></STMTTRN>`);
  const { rows, skipped } = await read(ofxFile(priced('ORIGCURRENCY') + priced('CURRENCY')));
  expect(rows).toHaveLength(1);
  expect(skipped).toMatchObject([{ row: 2, reason: 'It is in USD, and the ledger is in EUR' }]);
});

const typed = (...rows: [type: string, amount: string][]) =>
  ofxFile(
    rows
      .map(
        ([type, amount]) =>
          `<STMTTRN><TRNTYPE>${type}<DTPOSTED>20250102<TRNAMT>${amount}<NAME>Shop</STMTTRN>`,
      )
      .join(''),
  );
const amountsOf = async (...file: Parameters<typeof transactionsOf>) =>
  (await transactionsOf(...file)).map(([, amountMinor]) => amountMinor);

it('goes by the types when no amount has a minus, and else by the signs', async () => {
  expect(await amountsOf(typed(['DEBIT', '4'], ['FEE', '1'], ['CREDIT', '9']))).toEqual([-400, -100, 900]);
  expect(await amountsOf(typed(['DEBIT', '-4'], ['DEBIT', '1'], ['CREDIT', '9']))).toEqual([-400, 100, 900]);
  expect(await amountsOf(typed(['POS', '4']))).toEqual([400]);
});

it('asks when the signs contradict the types', async () => {
  const file = typed(['DEBIT', '4.50'], ['CREDIT', '-9']);
  await expect(amountsOf(file)).rejects.toThrow('“Shop” for 4.50, money out or money in?');
  expect(await amountsOf(file, { choices: { spending: 'positive' } })).toEqual([-450, 900]);
  expect(await amountsOf(file, { choices: { spending: 'negative' } })).toEqual([450, -900]);
});

it.each([
  ['in another currency', ofxFile(COFFEE, { currency: 'CAD' }), 'This file is in CAD'],
  ['that was cut short', ofxFile(COFFEE).slice(0, -30), 'ends too early'],
  ['with no transactions', ofxFile(''), 'no transactions'],
  ['nested without end', `<OFX>${'<A>'.repeat(500)}`, 'damaged'],
])('refuses a file %s', (_, file, message) => expect(transactionsOf(file)).rejects.toThrow(message));

it('dates a row that has no posting date by the day that it was made', async () => {
  const file = ofxFile('<STMTTRN><DTUSER>20250102<TRNAMT>1.90<MEMO>Interest</STMTTRN>');
  expect((await read(file)).rows).toMatchObject([{ date: '2025-01-02', amountMinor: 190 }]);
});

it('leaves out the balances and holds that a bank lists as transactions', async () => {
  const line = (type: string, name: string) =>
    `<STMTTRN><TRNTYPE>${type}<DTPOSTED>20250102<TRNAMT>-4.50<MEMO>${name}</STMTTRN>`;
  const file = ofxFile(line('OTHER', 'Saldo do dia') + line('HOLD', 'Hotel') + line('DEBIT', 'Padaria'));
  expect(await read(file)).toMatchObject({
    rows: [{ text: 'Padaria' }],
    skipped: [{ isRoutine: true }, { row: 2 }],
  });
});

it('takes a correction in place of the row that it corrects', async () => {
  const line = (id: string, amount: string, more = '') =>
    `<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20250102<TRNAMT>${amount}<FITID>${id}<NAME>Shop${more}</STMTTRN>`;
  const corrects = (id: string, action: string) => `<CORRECTFITID>${id}<CORRECTACTION>${action}`;
  const file = ofxFile(
    line('1', '-60.00') +
      line('2', '-7.00') +
      line('3', '-65.00', corrects('1', 'REPLACE')) +
      line('4', '-7.00', corrects('2', 'DELETE')),
  );
  expect((await read(file)).rows).toMatchObject([{ amountMinor: -6500 }]);
});

it('asks about a card whose rows are nearly all credits', async () => {
  const line = (amount: string) =>
    `<STMTTRN><TRNTYPE>OTHER<DTPOSTED>20250102<TRNAMT>${amount}<NAME>Shop</STMTTRN>`;
  const file = ofxFile(['4.50', '9.00', '2.00', '-15.50'].map(line).join('')).replaceAll(
    'STMTRS>',
    'CCSTMTRS>',
  );
  expect((await read(file)).questions[0]?.options.map(({ rows }) => rows?.[0]?.amountMinor)).toEqual([
    -450, 450,
  ]);
});
