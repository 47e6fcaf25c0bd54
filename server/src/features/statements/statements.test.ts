import { MAX_STATEMENT_BYTES } from '@cashflow/core/statements/choices';
import { change } from '@cashflow/core/sync/operations';
import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import type { TestUser } from '../../testing/client';
import { serverForFile } from '../../testing/serverForFile';
import { lines, ofxFile } from './testing/read';

const server = await serverForFile({ now: '2025-06-01T12:00:00Z' });

const csv = (...rows: string[]) => lines('Date,Description,Amount', ...rows);
const COFFEE = '2025-01-14,STARBUCKS 0412,-4.50';
const JANUARY = csv('2025-01-02,LIDL BERLIN,-30.00', COFFEE, COFFEE, '2025-01-28,ACME PAYROLL,2500.00');

async function ledgerOf(user: TestUser, fields = {}) {
  const ledger = await user.createLedger(fields);
  const path = `/ledgers/${ledger.id}/statements`;
  async function send(file: string | Uint8Array, suffix = '', as = user) {
    const response = await as.fetch(path + suffix, { method: 'POST', body: file });
    return { status: response.status, ...((await response.json()) as Record<string, never>) };
  }
  const transactions = async () =>
    (await user.rows(ledger.id, 'transaction'))
      .filter(({ deletedAt }) => !deletedAt)
      .sort((a, b) => a.date.localeCompare(b.date));
  return { user, ledger, path, send, transactions };
}
const newLedger = async (fields = {}) => ledgerOf(await server.signIn(), fields);

it('previews a file without writing, then imports it with merchants, logos and categories', async () => {
  const { ledger, send, transactions } = await newLedger();
  const file = `${JANUARY}\nsoon,Shop,-1.00`;
  expect(await send(file, '/preview')).toMatchObject({
    rowCount: 4,
    duplicates: 0,
    range: { start: '2025-01-02', end: '2025-01-28' },
    cashflow: { incomeMinor: 250_000, expenseMinor: 3_900 },
    choices: { date: '1', description: '2', amount: '3' },
    skippedCount: 1,
  });
  expect(await transactions()).toEqual([]);

  expect(await send(file)).toMatchObject({ status: 200, added: 4, duplicates: 0, skipped: [{ row: 6 }] });
  expect((await transactions())[0]).toMatchObject({
    amountMinor: 3_000,
    type: 'expense',
    source: 'import',
    status: 'posted',
    merchantName: 'Lidl',
    merchantLogoUrl: '/logos/lidl',
    categoryId: ledger.category('Groceries'),
  });
});

it('adds nothing twice from the same, an overlapping or a converted file, and keeps twin purchases', async () => {
  const { send, transactions } = await newLedger();
  await send(JANUARY);
  expect(await send(JANUARY, '/preview')).toMatchObject({ duplicates: 4 });
  expect(await send(JANUARY)).toMatchObject({ id: null, added: 0, duplicates: 4 });
  expect(await send(csv(COFFEE, COFFEE, COFFEE, '2025-02-01,RENT,-900.00'))).toMatchObject({
    added: 2,
    duplicates: 2,
  });
  const asOfx = ofxFile('<STMTTRN><DTPOSTED>20250102<TRNAMT>-30.00<FITID>7<NAME>LIDL BERLIN</STMTTRN>');
  expect(await send(asOfx)).toMatchObject({ added: 0, duplicates: 1 });
  expect(await transactions()).toHaveLength(6);
});

it("knows a named account's rows again in the bank's OFX, but not in another account's CSV", async () => {
  const { send } = await newLedger();
  await send(csv(COFFEE), '?accountName=Visa');
  const asOfx = ofxFile('<STMTTRN><DTPOSTED>20250114<TRNAMT>-4.50<FITID>7<NAME>STARBUCKS 0412</STMTTRN>');
  expect(await send(asOfx)).toMatchObject({ added: 0 });
  expect(await send(csv(COFFEE), '?accountName=Amex')).toMatchObject({ added: 1 });
});

it('knows a numbered account by the name that it shows, and tells it from another number', async () => {
  const { send } = await newLedger();
  const numbered = (number: string) => lines('Date,Description,Amount,Account', `${COFFEE},${number}`);
  await send(numbered('00441234'));
  expect(await send(csv(COFFEE), `?accountName=${encodeURIComponent('Account ••1234')}`)).toMatchObject({
    added: 0,
  });
  expect(await send(numbered('00551234'))).toMatchObject({ added: 1 });
});

it('refuses an ambiguous file, naming the answers, and remembers choices for that shape', async () => {
  const { send, transactions } = await newLedger();
  const file = (date: string) =>
    lines('When,Shop,Branch name and address,Paid', `${date},Bakery,1 High Street,-2.00`);
  expect(await send(file('03/04/2025'))).toMatchObject({
    status: 400,
    error: {
      code: 'ambiguous_statement',
      message: expect.stringContaining('dateOrder=dmy (Day first: 3 April 2025)'),
    },
  });
  await send(file('03/04/2025'), '?dateOrder=dmy&description=shop');
  await send(file('04/05/2025'));
  expect(await transactions()).toMatchObject([
    { date: '2025-04-03', bankText: 'Bakery\n1 High Street' },
    { date: '2025-05-04', bankText: 'Bakery\n1 High Street' },
  ]);
  expect(await (await newLedger()).send(file('04/05/2025'))).toMatchObject({ status: 400 });
});

it('undoes one import, after which its file can be imported again', async () => {
  const { user, path, send, transactions } = await newLedger();
  await send(csv('2025-02-01,RENT,-900.00'));
  const { id } = await send(JANUARY, '?fileName=january.csv');
  expect((await user.get(path)).imports).toContainEqual(
    expect.objectContaining({ id, fileName: 'january.csv', added: 4 }),
  );
  const stranger = await newLedger();
  expect((await stranger.user.send('POST', `${stranger.path}/${id}/undo`)).status).toBe(404);

  expect(await user.post(`${path}/${id}/undo`)).toEqual({ removed: 4 });
  expect(await transactions()).toMatchObject([{ bankText: 'RENT' }]);
  expect((await user.get(path)).imports).toHaveLength(1);
  expect(await send(JANUARY)).toMatchObject({ added: 4 });
});

it('imports and undoes a file that is written in parts, with its transfers', async () => {
  const { user, path, send, transactions } = await newLedger();
  await send(csv('2025-01-19,VISA CARD PAYMENT,-100.00'), '?accountName=Current');
  const purchases = Array.from({ length: 2_600 }, () => COFFEE);
  const { id } = await send(csv(...purchases, '2025-01-20,PAYMENT THANK YOU,100.00'), '?accountName=Visa');
  const imported = await transactions();
  expect([imported.length, imported.filter(({ isTransfer }) => isTransfer).length]).toEqual([2_602, 2]);
  expect(await user.post(`${path}/${id}/undo`)).toEqual({ removed: 2_601 });
  expect(await transactions()).toMatchObject([{ status: 'posted', isTransfer: false }]);
});

it('follows the import mode, and sets aside a payment between two named accounts', async () => {
  const { send, transactions } = await newLedger({ importMode: 'review' });
  await send(csv('2025-01-02,LIDL,-100.00', '2025-01-20,PAYMENT THANK YOU,100.00'), '?accountName=Visa');
  await send(csv('2025-01-19,VISA CARD PAYMENT,-100.00'), '?accountName=Current');
  expect(await transactions()).toMatchObject([
    { status: 'needs_review' },
    { isTransfer: true },
    { isTransfer: true },
  ]);
});

it.each([
  ['Date,Product,Description,Amount', 'Current,To pocket EUR Trip', 'Savings,To pocket EUR Trip'],
  ['date,account,category,amount', "Card,To 'Cash'", "Cash,From 'Card'"],
])('sets aside a move between two accounts of a file headed %s', async (header, from, to) => {
  const { send } = await newLedger();
  const file = lines(header, `2025-01-19,${from},-20.00`, `2025-01-19,${to},20.00`);
  expect(await send(file)).toMatchObject({ added: 2, transfers: 2 });
});

it('finds the seller behind an escaped ampersand, and in the remark of a PayPal debit', async () => {
  const { send, transactions } = await newLedger();
  await send(
    lines(
      'Datum,Empfänger,Verwendungszweck,Betrag',
      '01.01.2025,AT&amp;T*BILL PAYMENT,,-1.00',
      '02.01.2025,PayPal Europe S.a.r.l. et Cie S.C.A,"1039123/PP.4711.PP/. Spotify AB, Ihr Einkauf",-1.00',
      '03.01.2025,PayPal Europe S.a.r.l. et Cie S.C.A,"1039124 PP.4711.PP . , Ihr Einkauf bei",-1.00',
    ),
  );
  expect((await transactions()).map(({ merchantName }) => merchantName)).toEqual([
    'AT&T',
    'Spotify',
    'PayPal',
  ]);
});

it('reports progress, and leaves nothing behind when it fails part of the way', async () => {
  const { user, path, transactions } = await newLedger();
  const events = async (file: string) =>
    (await user.fetch(`${path}?progress=true`, { method: 'POST', body: file })).text();
  await server.services.database.run(
    `alter table statement_imports add constraint full_disk check (added <> 4) not valid`,
  );
  expect(await events(JANUARY)).toMatch(/^event: progress\ndata: {"written":4,"total":4}\n\nevent: error\n/);
  expect(await transactions()).toEqual([]);
  await server.services.database.run('alter table statement_imports drop constraint full_disk');
  expect(await events(JANUARY)).toMatch(/event: result\ndata: .*"added":4/);
});

it("takes this app's own export back, with its history", async () => {
  const user = await server.signIn({ pro: true });
  const [home, work] = [await ledgerOf(user), await ledgerOf(user, { name: 'Work', currency: 'USD' })];
  const [tagId, categoryId] = [randomUUID(), randomUUID()];
  await user.write(
    change('tag', home.ledger.id, { id: tagId, name: 'a; "b"' }),
    change('category', home.ledger.id, { id: categoryId, name: '+Pets', kind: 'expense' }),
  );
  await work.send(csv('2025-01-05,ADOBE,-20.00'));
  await home.send(JANUARY, '?accountName=Visa');
  await user.addTransactions(home.ledger.id, [
    { date: '2025-02-01', note: '=1+1 Καφές ☕', categoryId, tagIds: [tagId] },
    { date: '2025-02-02', type: 'income', reviewState: 'dismissed', isTransfer: true },
    { date: '2025-02-03' },
    { date: '2025-02-03' },
  ]);
  const zip = new Uint8Array(await (await user.fetch('/export?format=csv')).arrayBuffer());
  expect(await home.send(zip)).toMatchObject({
    status: 400,
    error: { questions: [{ choice: 'fromLedger' }] },
  });
  expect(await home.send(zip, '?fromLedger=Home')).toMatchObject({ added: 0, duplicates: 8 });

  const copy = await newLedger();
  expect(await copy.send(zip, '?fromLedger=Work')).toMatchObject({ error: { code: 'wrong_currency' } });
  expect(await copy.send(zip, '?fromLedger=Home')).toMatchObject({ added: 8, skipped: [] });
  const unzipped = await (await JSZip.loadAsync(zip)).file('transactions.csv')?.async('uint8array');
  expect(await copy.send(unzipped ?? '', '?fromLedger=Home')).toMatchObject({ added: 0, duplicates: 8 });

  const kept = [
    'date',
    'amountMinor',
    'type',
    'note',
    'category',
    'tags',
    'account',
    'status',
    'isTransfer',
    'merchantName',
    'merchantLogoUrl',
  ];
  const history = async ({ user, ledger }: typeof home) =>
    (await user.get<{ transactions: Record<string, unknown>[] }>('/export')).transactions
      .filter(({ ledgerId }) => ledgerId === ledger.id)
      .map((transaction) => kept.map((field) => transaction[field]));
  expect(await history(copy)).toEqual(await history(home));
});

it('refuses viewers, strangers and other currencies', async () => {
  const { ledger, send, transactions } = await ledgerOf(await server.signIn({ pro: true }));
  expect(await send(JANUARY, '', await server.addMember(ledger.id, 'viewer'))).toMatchObject({ status: 403 });
  expect(await send(JANUARY, '/preview', await server.signIn())).toMatchObject({ status: 404 });
  expect(await send(csv('2025-01-02,Shop,-$1.00'))).toMatchObject({
    status: 400,
    error: { code: 'wrong_currency' },
  });
  expect(await transactions()).toEqual([]);
});

it('refuses a file over the size limit before receiving it', async () => {
  const { user, path } = await newLedger();
  const headers = { authorization: `Bearer ${user.token}`, 'content-length': MAX_STATEMENT_BYTES + 1 };
  const upload = request(server.url + path, { method: 'POST', headers });
  upload.flushHeaders();
  const status = await new Promise((resolve) =>
    upload.on('response', ({ statusCode }) => resolve(statusCode)),
  );
  upload.on('error', () => {}).destroy();
  expect(status).toBe(413);
});
