import { correctionChange, NO_CORRECTION, type Correction } from '@cashflow/core/merchants/choices';
import { change } from '@cashflow/core/sync/operations';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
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
      { merchantName: 'Waitrose', merchantLogoUrl: null, categoryId: ledger.category('Groceries') },
      { merchantKey: '~cornerdeli', merchantName: 'Corner Deli', merchantLogoUrl: null, categoryId: null },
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
    await user.put(`/categories/${ledger.category('Subscriptions')}`, { archived: true });
    const transactions = await add('LIDL GB', 'SHELL 4821', 'NETFLIX.COM');
    expect(transactions.map(({ categoryId }) => categoryId)).toEqual([
      ledger.category('Groceries'),
      ledger.category('Transport'),
      null,
    ]);
  });
});

describe('a correction', () => {
  it('reaches past and future transactions of that merchant, in that ledger alone', async () => {
    const { add, correct, stored, ledger, user } = await openLedger();
    const work = await user.createLedger({ name: 'Work' });
    await importTexts(server.services, work.id, ['TSC EXPRESS 0412']);
    const past = await add('TSC EXPRESS 0412', 'LIDL GB');
    await correct('~tscexpress', { catalogueId: 'tesco', name: 'Little Tesco' });

    const corrected = {
      merchantName: 'Little Tesco',
      merchantLogoUrl: '/logos/tesco',
      categoryId: ledger.category('Groceries'),
    };
    expect(await stored(past)).toMatchObject([corrected, { merchantName: 'Lidl' }]);
    expect(await add('POS TSC EXPRESS 9981')).toMatchObject([corrected]);
    expect(await user.rows(work.id, 'transaction')).toMatchObject([
      { merchantName: 'TSC Express', merchantLogoUrl: null },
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
