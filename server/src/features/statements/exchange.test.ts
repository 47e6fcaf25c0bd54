import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });

const TRIP = `Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
CARD_PAYMENT,Current,2027-01-02 12:00:00,2027-01-02 18:00:00,Easyjet,-184,0,GBP,COMPLETED,
CARD_PAYMENT,Current,2027-01-03 12:00:00,2027-01-03 18:00:00,Pingo Doce,-23.4,0,EUR,COMPLETED,
CARD_PAYMENT,Current,2027-01-03 12:00:00,2027-01-03 18:00:00,Cervejaria Ramiro,-78,0,EUR,COMPLETED,
CARD_PAYMENT,Current,2027-01-04 12:00:00,2027-01-04 18:00:00,Narita Express,-3070,0,JPY,COMPLETED,
`;
const IN_POUNDS =
  'Date,Counter Party,Amount (GBP)\n19/07/2026,Acme Joinery Ltd,1500.00\n21/07/2026,Adobe,-56.98\n';

async function euroLedger() {
  const user = await server.signIn();
  const ledger = await user.createLedger();
  async function send(body: string, query = '') {
    const init = { method: 'POST', body, headers: { 'content-type': 'text/csv' } };
    return (await user.fetch(`/ledgers/${ledger.id}/statements${query}`, init)).json();
  }
  const stored = async () =>
    (await user.rows(ledger.id, 'transaction')).sort((a, b) => b.amountMinor - a.amountMinor);
  return { user, send, stored };
}

test('rows in other currencies ask for their rates, one by one, and keep both amounts', async () => {
  const { send, stored } = await euroLedger();
  expect((await send(TRIP)).error.message).toMatch(/1 row .* in GBP.*rates=GBP:RATE/);
  expect((await send(TRIP, '?rates=GBP:1.17')).error.message).toContain('rates=GBP:1.17,JPY:RATE');
  expect((await send(TRIP, '?rates=GBP:0')).error.message).toContain('Give rates such as');
  expect(await stored()).toEqual([]);

  expect(await send(TRIP, '?rates=GBP:1.17,JPY:0.0062')).toMatchObject({ added: 4, skipped: [] });
  expect(await stored()).toMatchObject([
    {
      amountMinor: 21_528,
      type: 'expense',
      foreignAmountMinor: 18_400,
      foreignCurrency: 'GBP',
      exchangeRate: '1.17',
    },
    { amountMinor: 7800, foreignCurrency: null },
    { amountMinor: 2340, foreignCurrency: null },
    { amountMinor: 1903, foreignAmountMinor: 3070, foreignCurrency: 'JPY' },
  ]);
});

test('the same rows are known again at any rate, and new ones are offered the last', async () => {
  const { user, send, stored } = await euroLedger();
  expect(await send(TRIP, '?rates=GBP:1.17,JPY:skip')).toMatchObject({ added: 3, skipped: [{ row: 5 }] });
  await user.put(`/transactions/${(await stored())[0].id}`, { amountMinor: 22_080, exchangeRate: '1.2' });
  expect(await send(TRIP, '?rates=GBP:1.3,JPY:skip')).toMatchObject({ added: 0, duplicates: 3 });
  expect(await send(TRIP, '?rates=JPY:skip')).toMatchObject({ added: 0, duplicates: 3 });
  expect((await send(IN_POUNDS)).error.questions[0].options[0].value).toBe('GBP:1.2');
});

test('a whole file in another currency is converted too', async () => {
  const { send, stored } = await euroLedger();
  expect(await send(IN_POUNDS)).toMatchObject({ error: { code: 'wrong_currency' } });
  await send(IN_POUNDS, '?rates=GBP:1.2');
  expect(await stored()).toMatchObject([
    { amountMinor: 180_000, type: 'income', foreignAmountMinor: 150_000 },
    { amountMinor: 6838, type: 'expense', foreignAmountMinor: 5698 },
  ]);
});

test.each([
  ['every row', '', 1],
  ['some rows', '2027-01-03,Baker,-4.50\n', 2],
])('"kr" in %s asks which currency it is, and then for its rate', async (_, other, added) => {
  const { send, stored } = await euroLedger();
  const file = `Date,Payee,Amount\n${other}2027-01-02,Kiosk,-100.00 kr\n`;
  expect((await send(file)).error.questions).toMatchObject([{ choice: 'signCurrency' }]);
  expect((await send(file, '?signCurrency=NOK')).error.message).toContain('rates=NOK:RATE');
  expect(await send(file, '?signCurrency=NOK&rates=NOK:0.085')).toMatchObject({ added, skipped: [] });
  expect((await stored())[0]).toMatchObject({ amountMinor: 850, foreignCurrency: 'NOK' });
});
