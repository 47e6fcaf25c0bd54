import {
  correctionChange,
  NO_CORRECTION,
  NO_MERCHANT,
  type Correction,
} from '@cashflow/core/merchants/choices';
import { change } from '@cashflow/core/sync/operations';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { writeLedger } from '../../writes/ledgerWrite';
import { redescribe } from './redescribe';
import { importTexts } from './testing/importTexts';

const server = await serverForFile();

async function openLedger() {
  const user = await server.signIn({ pro: true });
  const ledger = await user.createLedger();
  return {
    user,
    ledger,
    add: (...lines: Parameters<typeof importTexts>[2]) => importTexts(server.services, ledger.id, lines),
    correct: (key: string, fields: Partial<Correction>) =>
      user.write(correctionChange(ledger.id, key, fields)),
    async stored(transactions: { id: string }[]) {
      const rows = await user.rows(ledger.id, 'transaction');
      return transactions.map(({ id }) => rows.find((row) => row.id === id));
    },
  };
}

describe('an import', () => {
  it('gets its merchant’s name, logo and suggested category', async () => {
    const { add, ledger } = await openLedger();
    expect(await add('TESCO STORES 2211', 'WAITROSE 704', 'SQ *CORNER DELI', '0012345')).toMatchObject([
      {
        merchantKey: 'tesco',
        merchantName: 'Tesco',
        merchantLogoUrl: '/logos/tesco',
        categoryId: ledger.category('Groceries'),
      },
      {
        merchantName: 'Waitrose',
        merchantLogoUrl: '/logos/waitrose',
        categoryId: ledger.category('Groceries'),
      },
      {
        merchantKey: '~cornerdeli',
        merchantName: 'Corner Deli',
        merchantLogoUrl: null,
        categoryId: ledger.category('Eating out'),
      },
      { merchantKey: null, merchantName: null },
    ]);
  });

  it('is a refund when a shop pays in, unless it reads as wages', async () => {
    const { add, ledger } = await openLedger();
    const lines = ['TESCO STORES 2211', 'TESCO PAYROLL', 'VENMO CASHOUT'];
    const transactions = await add(...lines.map((bankText) => ({ bankText, type: 'income' as const })));
    expect(transactions.map(({ categoryId }) => categoryId)).toEqual([
      ledger.category('Refunds'),
      ledger.category('Salary'),
      null,
    ]);
  });

  it('follows a suggested category that was renamed or replaced, and avoids an archived one', async () => {
    const { add, ledger, user } = await openLedger();
    await user.put(`/categories/${ledger.category('Groceries')}`, { name: 'Food shop' });
    await user.delete(`/categories/${ledger.category('Fuel')}?replacedById=${ledger.category('Transport')}`);
    await user.put(`/categories/${ledger.category('Eating out')}`, { archived: true });
    const transactions = await add('LIDL GB', 'SHELL 4821', 'MCDONALDS 1234');
    expect(transactions.map(({ categoryId }) => categoryId)).toEqual([
      ledger.category('Groceries'),
      ledger.category('Transport'),
      null,
    ]);
  });
});

describe('what the user files', () => {
  const file = (ledger, rows, name) =>
    change('transaction', ledger.id, ...rows.map(({ id }) => ({ id, categoryId: ledger.category(name) })));

  it('outranks the catalogue for later imports, and gives an unknown shop its category', async () => {
    const { add, ledger, user } = await openLedger();
    await user.write(file(ledger, await add('TESCO STORES 2211', 'SQ *ZORBLAT'), 'Leisure'));
    const later = await add('TESCO STORES 9', 'SQ *ZORBLAT');
    expect(later.map(({ categoryId }) => categoryId)).toEqual(['Leisure', 'Leisure'].map(ledger.category));
  });

  it('leaves a supermarket’s fuel under Fuel', async () => {
    const { add, ledger, user } = await openLedger();
    await user.write(file(ledger, await add('TESCO STORES 2211'), 'Leisure'));
    expect(await add('TESCO PETROL 3312')).toMatchObject([{ categoryId: ledger.category('Fuel') }]);
  });

  it.each(['CHEQUE 000123', 'VENMO PAYMENT 1020', 'ONLINE PAYMENT'])(
    'under %s, which hides who was paid, teaches only when three agree and none differs',
    async (text) => {
      const { add, ledger, user } = await openLedger();
      const rows = await add(...Array(4).fill(text));
      await user.write(file(ledger, rows.slice(0, 2), 'Housing'));
      expect(await add(text)).toMatchObject([{ categoryId: null }]);
      await user.write(file(ledger, rows.slice(2, 3), 'Housing'));
      expect(await add(text)).toMatchObject([{ categoryId: ledger.category('Housing') }]);
      await user.write(file(ledger, rows.slice(3), 'Leisure'));
      expect(await add(text)).toMatchObject([{ categoryId: null }]);
    },
  );

  it('teaches nothing when it is one exception among many', async () => {
    const { add, ledger, user } = await openLedger();
    const rows = await add(...Array(5).fill('TESCO STORES 2211'));
    await user.write(file(ledger, rows.slice(0, 1), 'Leisure'));
    expect(await add('TESCO STORES 9')).toMatchObject([{ categoryId: ledger.category('Groceries') }]);
  });
});

describe('a merchant', () => {
  it('that is merged takes the other’s name and usual category, and gets its own back', async () => {
    const { add, correct, stored, ledger } = await openLedger();
    const rows = await add('SQ *ZORBLAT', 'SQ *QUUXLY');
    await correct('~quuxly', { mergedInto: '~zorblat', name: 'Zorblat' });
    await correct('~zorblat', { name: 'The club', categoryId: ledger.category('Leisure') });
    const merged = { merchantName: 'The club', categoryId: ledger.category('Leisure') };
    expect([...(await stored(rows)), ...(await add('SQ *QUUXLY'))]).toMatchObject([merged, merged, merged]);

    await correct('~quuxly', NO_CORRECTION);
    expect(await stored(rows)).toMatchObject([merged, { merchantName: 'Quuxly' }]);
  });

  it('that was given to one row by hand stays, and the row follows that merchant alone', async () => {
    const { add, correct, stored, ledger, user } = await openLedger();
    const rows = await add('SHELL 4821', 'SHELL 4821', 'SHELL 4821');
    const other = { merchantKey: '~shelly', merchantName: 'Shelly', merchantLogoUrl: null, purpose: null };
    await user.write(
      change('transaction', ledger.id, { id: rows[0]!.id, ...other }, { id: rows[1]!.id, ...NO_MERCHANT }),
    );
    await correct('shell', { name: 'The garage', categoryId: ledger.category('Transport') });
    await writeLedger(server.services, { ledgerId: ledger.id }, redescribe);
    expect(await stored(rows)).toMatchObject([
      { ...other, categoryId: ledger.category('Fuel') },
      { ...NO_MERCHANT, categoryId: ledger.category('Fuel') },
      { merchantName: 'The garage', categoryId: ledger.category('Transport') },
    ]);
  });

  it('keeps its correction when recognition gives it a new key, unless the old key was no merchant', async () => {
    const { add, correct, ledger } = await openLedger();
    await correct('~oldkey', { name: 'The club' });
    await correct('~visa', { name: 'Card' });
    await add(
      { bankText: 'SQ *ZORBLAT', merchantKey: '~oldkey' },
      ...['LIDL GB', 'NETFLIX.COM', 'SHELL 4821'].map((bankText) => ({ bankText, merchantKey: '~visa' })),
    );
    await writeLedger(server.services, { ledgerId: ledger.id }, redescribe);
    expect(await add('SQ *ZORBLAT', 'LIDL GB')).toMatchObject([
      { merchantName: 'The club' },
      { merchantName: 'Lidl' },
    ]);
  });

  it('that was typed offline is the catalogue’s, if that is its whole name', async () => {
    const { stored, ledger, user } = await openLedger();
    const typed = [{ merchantName: 'tesco', merchantKey: '~tesco' }, { merchantName: 'Tesco Tim' }];
    expect(await stored(await user.addTransactions(ledger.id, typed))).toMatchObject([
      { merchantKey: 'tesco', merchantName: 'Tesco', merchantLogoUrl: '/logos/tesco' },
      { merchantKey: '~tescotim', merchantLogoUrl: null },
    ]);
  });
});

describe('a correction', () => {
  it('takes a refund along with its merchant’s purchases, and leaves it a refund', async () => {
    const { add, correct, stored, ledger } = await openLedger();
    const rows = await add({
      bankText: 'AMZN Mktp',
      type: 'income',
      categoryId: ledger.category('Shopping'),
    });
    await writeLedger(server.services, { ledgerId: ledger.id }, redescribe);
    expect(await stored(rows)).toMatchObject([{ categoryId: ledger.category('Shopping') }]);
    await correct('amazon', { categoryId: ledger.category('Leisure') });
    expect(await stored(rows)).toMatchObject([{ categoryId: ledger.category('Leisure') }]);
  });

  it('reaches past and future transactions of that merchant, in that ledger alone', async () => {
    const { add, correct, stored, ledger, user } = await openLedger();
    const work = await user.createLedger({ name: 'Work' });
    await importTexts(server.services, work.id, ['TSX EXPRESS 0412']);
    const past = await add('TSX EXPRESS 0412', 'LIDL GB');
    await correct('~tsxexpress', { catalogueId: 'tesco', name: 'Little Tesco' });

    const corrected = {
      merchantName: 'Little Tesco',
      merchantLogoUrl: '/logos/tesco',
      categoryId: ledger.category('Groceries'),
    };
    expect(await stored(past)).toMatchObject([corrected, { merchantName: 'Lidl' }]);
    expect(await add('POS TSX EXPRESS 9981')).toMatchObject([corrected]);
    expect(await user.rows(work.id, 'transaction')).toMatchObject([
      { merchantName: 'TSX Express', merchantLogoUrl: null },
    ]);
  });

  it('never overrides a category that was set by hand, however often it changes', async () => {
    const { add, correct, stored, ledger, user } = await openLedger();
    const transactions = await add('AMZN Mktp', 'AMAZON.CO.UK', { bankText: 'AMAZON.CO.UK', type: 'income' });
    await user.write(
      change('transaction', ledger.id, { id: transactions[0]!.id, categoryId: ledger.category('Health') }),
    );
    const categories = async () => (await stored(transactions)).map((transaction) => transaction?.categoryId);

    for (const usual of ['Leisure', 'Housing']) {
      await correct('amazon', { categoryId: ledger.category(usual) });
      expect(await categories()).toEqual(['Health', usual, 'Refunds'].map(ledger.category));
    }
    await correct('amazon', { categoryId: null });
    expect(await categories()).toEqual(['Health', 'Shopping', 'Refunds'].map(ledger.category));
  });

  it('loses to an earlier hand edit that arrives later', async () => {
    const { add, correct, stored, ledger, user } = await openLedger();
    const transactions = await add('AMZN Mktp');
    const offline = user.operation(
      change('transaction', ledger.id, { id: transactions[0]!.id, categoryId: ledger.category('Health') }),
    );
    await correct('amazon', { categoryId: ledger.category('Leisure') });
    await user.post('/operations', offline);
    expect(await stored(transactions)).toMatchObject([{ categoryId: ledger.category('Health') }]);
  });

  it('takes a moved transaction’s unusual category for the user’s own', async () => {
    const { correct, stored, ledger, user } = await openLedger();
    const moved = { source: 'import', bankText: 'AMZN Mktp', merchantKey: 'amazon' } as const;
    const transactions = await user.addTransactions(
      ledger.id,
      ['Health', 'Shopping'].map((name) => ({ ...moved, categoryId: ledger.category(name) })),
    );
    await correct('amazon', { categoryId: ledger.category('Leisure') });
    await correct('amazon', { categoryId: ledger.category('Housing') });
    expect((await stored(transactions)).map((transaction) => transaction?.categoryId)).toEqual(
      ['Health', 'Housing'].map(ledger.category),
    );
  });

  it('merges with another member’s, and can be taken back', async () => {
    const { add, correct, stored, ledger, user } = await openLedger();
    const editor = await server.addMember(ledger.id, 'editor');
    const transactions = await add('SHELL 4821');
    await correct('shell', { catalogueId: 'aral', name: 'The garage' });
    await editor.write(correctionChange(ledger.id, 'shell', { categoryId: ledger.category('Transport') }));
    expect(await user.rows(ledger.id, 'merchantChoice')).toMatchObject([
      { name: 'The garage', categoryId: ledger.category('Transport') },
    ]);

    await correct('shell', NO_CORRECTION);
    expect(await stored(transactions)).toMatchObject([
      { merchantName: 'Shell', merchantLogoUrl: '/logos/shell', categoryId: ledger.category('Fuel') },
    ]);
  });

  it('is refused from a viewer', async () => {
    const { ledger } = await openLedger();
    const viewer = await server.addMember(ledger.id, 'viewer');
    const operation = viewer.operation(correctionChange(ledger.id, 'shell', { name: 'Mine' }));
    expect((await viewer.send('POST', '/operations', operation)).status).toBe(403);
  });
});
