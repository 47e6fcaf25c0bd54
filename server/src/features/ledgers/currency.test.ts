import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { connectSandbox } from '../banks/testing/linkPage';

const server = await serverForFile();

test("a statement's account follows a change of currency, and a connected bank's does not", async () => {
  const user = await server.signIn({ pro: true });
  const { id: ledgerId } = await user.createLedger();
  await connectSandbox(user, ledgerId);
  await user.fetch(`/ledgers/${ledgerId}/statements?accountName=Giro`, {
    method: 'POST',
    body: 'Date,Description,Amount\n2025-03-06,Bakery,-3.20\n2025-03-07,Salary,900.00\n',
    headers: { 'content-type': 'text/csv' },
  });
  await user.put(`/ledgers/${ledgerId}`, { currency: 'CHF' });
  const accounts = await user.rows(ledgerId, 'account');
  expect(accounts.filter(({ currency }) => currency === 'CHF')).toMatchObject([{ name: 'Giro' }]);
  expect(accounts.map(({ currency }) => currency)).toContain('EUR');
});

test('a total budget reads the same after a change of currency, or the change is refused', async () => {
  const user = await server.signIn();
  const path = `/ledgers/${(await user.createLedger({ rhythm: 'whole', totalBudgetMinor: 90_050 })).id}`;
  expect((await user.send('PUT', path, { currency: 'JPY' })).status).toBe(409);
  await user.put(path, { totalBudgetMinor: 90_000 });
  expect(await user.put(path, { currency: 'JPY' })).toMatchObject({ totalBudgetMinor: 900 });
});
