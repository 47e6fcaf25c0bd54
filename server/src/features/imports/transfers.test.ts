import { expect, it } from 'vitest';
import { pairTransfers, type TransferLeg } from './transfers';

const common = { batchId: null, date: '2025-03-01', transferHint: false, isPurchase: false };
const sent: TransferLeg = {
  ...common,
  id: 'a',
  accountId: 'current',
  amountMinor: -100,
  text: 'BARCLAYCARD',
};
const received: TransferLeg = { ...common, id: 'b', accountId: 'card', amountMinor: 100, text: 'THANK YOU' };
const plain = { text: 'REF 0921' };
const noAccount = { accountId: null, text: 'TRANSFER' };

it.each<[string, Partial<TransferLeg>, Partial<TransferLeg>, number]>([
  ['a transfer-like text on one side', {}, {}, 1],
  ['a hint from the provider', { transferHint: true }, plain, 1],
  ['five days between them', {}, { date: '2025-03-06' }, 1],
  ['two files that name no account', { ...noAccount, batchId: '1' }, { ...noAccount, batchId: '2' }, 1],
  ['six days between them', {}, { date: '2025-03-07' }, 0],
  ['neither text nor hint', {}, plain, 0],
  ['unequal amounts', {}, { amountMinor: 101 }, 0],
  ['one account', {}, { accountId: 'current' }, 0],
  ['one file that names no account', noAccount, noAccount, 0],
  ['a shop on the other side', { isPurchase: true }, {}, 0],
  ['the words of an ordinary card purchase', { text: 'CARD PAYMENT TO BAKERY' }, plain, 0],
])('counts the transfers in two rows with %s', async (_, out, back, pairs) => {
  expect(await pairTransfers([{ ...received, ...back }], [{ ...sent, ...out }])).toHaveLength(pairs);
});

it('prefers the side that also reads as a transfer', async () => {
  const autopay = { ...sent, id: 'c', date: '2025-02-27', text: 'CARD AUTOPAY' };
  expect(await pairTransfers([received], [sent, autopay])).toEqual([[autopay, received]]);
});
