import { plusDays } from '@cashflow/core/calendar/dates';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { matchFeed, refKey } from './matchFeed';
import { matchFile } from './matchFile';
import { spanOf, type KnownTransaction } from './matching';
import type { FeedOrigin, IncomingRow } from './types';

const day = (n: number) => plusDays('2025-03-01', n - 1);
const row = (n: number, fields: Partial<IncomingRow> = {}): IncomingRow => ({
  accountId: null,
  externalId: null,
  date: day(n),
  amountMinor: -350,
  text: 'STARBUCKS 0881 LEEDS',
  ...fields,
});
const known = (from: IncomingRow, fields: Partial<KnownTransaction> = {}): KnownTransaction => ({
  id: crypto.randomUUID(),
  linkId: null,
  pending: false,
  withdrawn: false,
  imported: true,
  ...from,
  fromApp: from.fromApp ?? false,
  ...fields,
});
const history = (transactions: KnownTransaction[]) => ({
  transactions,
  feedAccountIds: new Set(['card', 'current']),
  spans: new Map(
    transactions.map(({ linkId }) => [linkId, spanOf(transactions.filter((e) => e.linkId === linkId))!]),
  ),
});
const addedByFile = async (rows: IncomingRow[], transactions: KnownTransaction[]) =>
  (await matchFile(rows, history(transactions))).added;
const fed = (n: number, fields: Partial<IncomingRow> = {}) =>
  known(row(n, { accountId: 'card', externalId: `feed-${n}`, ...fields }), { linkId: 'link' });

describe('a statement file', () => {
  it('ends up as the whole statement, however it is cut into overlapping files', async () => {
    const line = fc.record({ n: fc.integer({ min: 1, max: 8 }), amountMinor: fc.constantFrom(-350, -900) });
    const cut = fc.tuple(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 0, max: 7 }));
    await fc.assert(
      fc.asyncProperty(fc.array(line), fc.array(cut), fc.boolean(), async (lines, cuts, withIds) => {
        const statement = lines.map(({ n, amountMinor }, index) =>
          row(n, { amountMinor, externalId: withIds ? `id${index}` : null }),
        );
        const transactions: KnownTransaction[] = [];
        for (const [first, length] of [...cuts, [1, 7] as const]) {
          const file = statement.filter(({ date }) => date >= day(first) && date <= day(first + length));
          transactions.push(...(await addedByFile(file, transactions)).map((added) => known(added)));
        }
        const content = (all: IncomingRow[]) => all.map((r) => `${r.date} ${r.amountMinor}`).sort();
        expect(content(transactions)).toEqual(content(statement));
      }),
    );
  });

  it('keeps a twin purchase that has an id of its own', async () => {
    expect(
      await addedByFile([row(1, { externalId: 'b' })], [known(row(1, { externalId: 'a' }))]),
    ).toHaveLength(1);
  });

  it('is recognised when the bank gives new ids with each download', async () => {
    const download = (prefix: string) => [1, 2, 3].map((n) => row(n, { externalId: `${prefix}${n}` }));
    const before = download('a').map((line) => known(line));
    expect(await addedByFile(download('b'), before)).toEqual([]);
  });

  it('is new when the bank numbers each file from 1', async () => {
    expect(
      await addedByFile([row(3, { externalId: '1' })], [known(row(1, { externalId: '1' }))]),
    ).toHaveLength(1);
  });

  it('is recognised in another format that cuts the text short', async () => {
    expect(await addedByFile([row(1, { text: 'Starbucks 0881 Lee' })], [known(row(1))])).toEqual([]);
    expect(
      await addedByFile([row(1, { text: 'Shop 12' })], [known(row(1, { text: 'Shop 1' }))]),
    ).toHaveLength(1);
  });

  it('keeps the same purchase made from another account', async () => {
    expect(
      await addedByFile([row(1, { accountId: 'his' })], [known(row(1, { accountId: 'hers' }))]),
    ).toHaveLength(1);
  });

  it('matches a feed that dates and words the purchase differently', async () => {
    const line = row(4, { text: 'CARD PAYMENT TO STARBUCKS' });
    expect(await addedByFile([line], [fed(2), fed(9, { amountMinor: -1 })])).toEqual([]);
  });

  it('does not take another shop in the same town for the feed’s', async () => {
    expect(await addedByFile([row(2, { text: 'GREGGS LEEDS' })], [fed(2)])).toHaveLength(1);
  });

  it('keeps the coffee of the day before a feed begins', async () => {
    expect(await addedByFile([row(9), row(10)], [fed(11), fed(12)])).toHaveLength(2);
  });
});

describe('a feed', () => {
  const sync = (rows: IncomingRow[], transactions: KnownTransaction[], origin: Partial<FeedOrigin> = {}) =>
    matchFeed(
      rows,
      { kind: 'feed', linkId: 'link', removed: [], listings: [], ...origin },
      history(transactions),
      new Map(
        transactions.map((transaction) => [
          refKey(transaction.accountId, transaction.externalId),
          transaction,
        ]),
      ),
    );
  const fresh = (n: number, fields: Partial<IncomingRow> = {}) =>
    row(n, { accountId: 'card', externalId: 'new', ...fields });
  const removing = (externalId: string) => ({ removed: [{ accountId: 'card', externalId }] });

  it('tells apart accounts that use the same id', async () => {
    expect(
      (await sync([fresh(1, { accountId: 'current', externalId: 'feed-1' })], [fed(1)])).added,
    ).toHaveLength(1);
  });

  it('adds a second identical purchase', async () => {
    expect((await sync([fresh(1)], [fed(1)])).added).toHaveLength(1);
  });

  it('gives each hold its own posting when a daily purchase repeats', async () => {
    const [monday, tuesday] = [fed(1, { pending: true }), fed(2, { pending: true })];
    const result = await sync([fresh(2)], [monday, tuesday], removing('feed-1'));
    expect([...result.matched.values()]).toEqual([monday]);
    expect(result.withdrawn).toEqual([]);
  });

  it('does not take an unrelated purchase for a withdrawn hold', async () => {
    const hold = fed(1, { pending: true, text: 'HOTEL DEPOSIT', amountMinor: -5000 });
    expect(await sync([fresh(2)], [hold], removing('feed-1'))).toMatchObject({
      added: [fresh(2)],
      withdrawn: [hold],
    });
  });

  it('finds a hold that was withdrawn a sync before it posted', async () => {
    const hold = { ...fed(1, { pending: true }), withdrawn: true };
    expect([...(await sync([fresh(3, { amountMinor: -400 })], [hold])).matched.values()]).toEqual([hold]);
  });

  it('adds one row when a hold and its posting arrive together', async () => {
    const posted = fresh(2, { replacesExternalId: 'hold' });
    expect((await sync([fresh(1, { externalId: 'hold', pending: true }), posted], [])).added).toEqual([
      posted,
    ]);
  });

  it('withdraws what a complete listing leaves out, but nothing older than it', async () => {
    const [old, recent] = [fed(1), fed(20)];
    const listings = [{ accountId: 'card', postedFrom: day(10) }];
    expect((await sync([], [old, recent], { listings })).withdrawn).toEqual([recent]);
  });

  it('takes over what a file or an earlier link brought, but not what was typed', async () => {
    expect((await sync([fresh(1)], [known(row(1))])).added).toEqual([]);
    expect((await sync([fresh(1)], [fed(1)], { linkId: 'second' })).added).toEqual([]);
    expect((await sync([fresh(1)], [known(row(1), { imported: false })])).added).toHaveLength(1);
  });
});
