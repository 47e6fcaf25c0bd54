import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { writeLedger } from '../../writes/ledgerWrite';
import { connectSandbox } from '../banks/testing/linkPage';
import { accountForFile } from '../imports/fileAccount';

const server = await serverForFile();

test("a statement's account follows a change of currency, and a connected bank's does not", async () => {
  const user = await server.signIn({ pro: true });
  const { id: ledgerId } = await user.createLedger();
  await connectSandbox(user, ledgerId);
  await writeLedger(server.services, { ledgerId }, (write) =>
    accountForFile(write, { key: '1234', name: 'Giro', kind: 'depository' }),
  );
  await user.put(`/ledgers/${ledgerId}`, { currency: 'CHF' });
  const accounts = await user.rows(ledgerId, 'account');
  expect(accounts.filter(({ currency }) => currency === 'CHF')).toMatchObject([{ name: 'Giro' }]);
  expect(accounts.map(({ currency }) => currency)).toContain('EUR');
});
