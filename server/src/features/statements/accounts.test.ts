import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { csv, householdFile, importingLedger } from './testing/importingLedger';
import { ofxFile } from './testing/read';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });
const newLedger = async () => {
  const user = await server.signIn();
  return { user, ...(await importingLedger(user)) };
};
const SHOPS = ['LIDL', 'BOOTS', 'GREGGS', 'SHELL', 'IKEA', 'ARGOS'];
const march = (from: number, to: number) =>
  csv(...SHOPS.map((shop, index) => `2026-03-0${index + 1},${shop},-${index + 1}.50`).slice(from - 1, to));

describe('a file’s account', () => {
  it('is the one that such a file went to before, under the name and kind that it has now', async () => {
    const { user, send, preview, accounts } = await newLedger();
    expect((await preview(march(1, 3))).accounts).toMatchObject([
      { name: 'Bank account', kind: 'depository', isNew: true },
    ]);
    await send(march(1, 3));
    const [{ id }] = await accounts();
    await user.put(`/accounts/${id}`, { name: 'Gold card', kind: 'credit' });
    expect((await preview(march(4, 6))).accounts).toMatchObject([
      { name: 'Gold card', kind: 'credit', isNew: false },
    ]);
    expect((await (await server.signIn()).send('PUT', `/accounts/${id}`, { name: 'Mine' })).status).toBe(404);
  });

  it('keeps the kind that the user gave it', async () => {
    const { send, totals } = await newLedger();
    const file = (month: string) =>
      csv(`2026-${month}-02,LIDL,-10.00`, `2026-${month}-20,PAYMENT - THANK YOU,90.00`);
    await send(file('03'), { accountName: 'Shop till', accountKind: 'depository' });
    await send(file('04'));
    expect(await totals()).toEqual({ expense: 20, income: 180 });
  });

  it('reads a short file’s dates as its long one showed them', async () => {
    const { send } = await newLedger();
    await send(householdFile('current-18m.csv'));
    expect(await send(householdFile('current-week.csv'))).toMatchObject({ added: 8 });
  });

  it('remembers what was said of unusual rows', async () => {
    const { send, preview } = await importingLedger(await server.signIn());
    const file = (month: string) =>
      [
        'Date,Payee,Amount,Status',
        ...['Baker,-4.50,Kész', 'Hotel,-90.00,Függő', 'Bus,-2.10,Kész'].map(
          (row) => `2025-${month}-02,${row}`,
        ),
      ].join('\n');
    const [question] = (await preview(file('01'))).questions;
    await send(file('01'), { oddRows: question!.options[1]!.value });
    expect(await preview(file('02'))).toMatchObject({
      rowCount: 2,
      skippedCount: 1,
      reading: { reused: ['oddRows'] },
    });
  });

  it('lends its sign to its own next file, and says so, but not to another account’s', async () => {
    const { send, preview } = await newLedger();
    const card = (month: string) =>
      csv(`2026-${month}-14,Quill and Fern,12.00`, `2026-${month}-15,Larch Deli,8.00`);
    await send(card('03'), { spending: 'positive', accountName: 'Visa' });
    expect(await preview(card('04'))).toMatchObject({
      ...{ accounts: [{ name: 'Visa' }], cashflow: { expenseMinor: 2000 } },
      reading: { reused: ['spending'] },
    });
    const savings = csv('2026-04-14,From Sam,200.00', '2026-04-15,From Alex,50.00');
    for (const query of [{}, { accountName: 'Savings' }] as Record<string, string>[])
      expect(await preview(savings, query)).toMatchObject({
        questions: [{ choice: 'spending' }],
        reading: { reused: [] },
      });
    expect((await preview(savings, { spending: 'negative' })).accounts).toMatchObject([{ isNew: true }]);
  });
});

describe('rows that seem to be in the ledger', () => {
  it('are noticed under another account’s name, and the import does what the preview said', async () => {
    const { send, preview } = await newLedger();
    await send(march(1, 5), { accountName: 'Visa' });
    const counts = { added: 1, duplicates: 5 };
    expect(await preview(march(1, 6), { accountName: 'My card' })).toMatchObject({
      ...counts,
      accounts: [{ overlaps: ['Visa'] }],
    });
    expect(await send(march(1, 6), { accountName: 'My card' })).toMatchObject(counts);
  });

  it('are known again when the payee is taken from another column', async () => {
    const { send } = await newLedger();
    await send(csv('2026-03-01,POS Card purchase,-4.50'));
    const withMemo = 'Date,Description,Memo,Amount\n2026-03-01,POS Card purchase,LIDL,-4.50';
    expect(await send(withMemo)).toMatchObject({ added: 0, duplicates: 1 });
  });

  it('are known again when a bare reference had been taken for the payee', async () => {
    const { send } = await newLedger();
    const file = 'Date,Payee,Ref,Amount\n2026-03-01,Vexley GmbH,DG4821482G0,-4.50';
    await send(file, { description: '3' });
    expect(await send(file, { description: '2' })).toMatchObject({ added: 0, duplicates: 1 });
  });

  it('are known again after other letters were picked', async () => {
    const { send } = await newLedger();
    const file = Buffer.from(csv('2026-03-01,\xa3\xb9ka,-4.50'), 'latin1');
    await send(file, { encoding: 'windows-1252' });
    expect(await send(file, { encoding: 'windows-1250' })).toMatchObject({ added: 0, duplicates: 1 });
  });

  it('are listed, and can be put back', async () => {
    const { send, preview, rows } = await newLedger();
    await send(march(1, 2), { accountName: 'Visa' });
    expect((await preview(march(2, 3))).leftOut).toMatchObject([
      { row: 2, text: 'BOOTS', other: { text: 'Visa' } },
    ]);
    expect(await send(march(2, 3), { keep: '2' })).toMatchObject({ added: 2, duplicates: 0 });
    expect(await rows()).toHaveLength(4);
  });

  it('do not include the same fare on a second card', async () => {
    const { send, accounts } = await newLedger();
    const FARE = '2026-03-03,TFL TRAVEL CH,-2.80';
    await send(csv('2026-03-01,LIDL,-9.00', FARE, '2026-03-09,BOOTS,-4.00'));
    expect(await send(csv('2026-03-02,ALDI,-7.00', FARE, '2026-03-08,GREGGS,-3.00'))).toMatchObject({
      added: 3,
    });
    expect(await accounts()).toHaveLength(2);
  });

  it('do not include a second purchase under a repeated id, but a statement that a file lists twice', async () => {
    const { send } = await importingLedger(await server.signIn(), { currency: 'EUR' });
    const line = (day: string) =>
      `<STMTTRN><DTPOSTED>202603${day}<TRNAMT>-2.90<FITID>0<NAME>Metro fare</STMTTRN>`;
    const file = ofxFile(['03', '03', '04', '03', '03', '04'].map(line).join(''));
    expect(await send(file)).toMatchObject({ added: 3 });
    expect(await send(file)).toMatchObject({ added: 0 });
  });

  it.each([
    ['actual.csv', 'current-18m.csv', 'card-18m.csv'],
    ['current-18m.csv', 'card-18m.csv', 'actual.csv'],
  ])('include all that %s, %s and %s share', async (...names) => {
    const { send, rows, accounts } = await newLedger();
    for (const name of names) await send(householdFile(name));
    // The banks' files have 699 and 601 rows. Only the export has the cash and savings accounts.
    const all = await rows();
    const counts = (await accounts()).map(
      ({ id }: { id: string }) => all.filter(({ accountId }) => accountId === id).length,
    );
    expect(counts.sort((a: number, b: number) => a - b)).toEqual([3, 6, 601, 699]);
  });
});

describe('undoing an import', () => {
  it('leaves the rows that a later file holds too, until that is undone', async () => {
    const { send, undo, rows } = await newLedger();
    const [first, second] = [await send(march(1, 4)), await send(march(3, 6))];
    expect(await undo(first.id)).toEqual({ removed: 2 });
    expect((await rows()).map(({ bankText }) => bankText)).toEqual(SHOPS.slice(2));
    expect(await undo(second.id)).toEqual({ removed: 4 });
  });

  it('sends a new device none of its rows, and keeps a dismissed one away', async () => {
    const { user, ledger, send, undo, rows } = await newLedger();
    const { id } = await send(march(1, 6));
    await user.put(`/transactions/${(await rows())[0]?.id}`, { status: 'dismissed' });
    await undo(id);
    expect(await user.rows(ledger.id, 'transaction')).toMatchObject([{ bankText: 'LIDL' }]);
    expect(await send(march(1, 6))).toMatchObject({ added: 5 });
  });

  it('is still offered after a lost reply', async () => {
    const { send, preview, rows } = await newLedger();
    const importId = randomUUID();
    const lost = await send(march(1, 6), { importId });
    expect(await send(march(1, 6), { importId })).toEqual({ ...lost, id: importId, added: 6 });
    expect((await preview(march(1, 6))).earlierImport).toMatchObject({ id: importId, added: 6 });
    expect(await rows()).toHaveLength(6);
    await expect(send(march(1, 2), { importId })).rejects.toThrow('used for another file');
  });
});
