import { correctionChange } from '@cashflow/core/merchants/choices';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { csv, householdFile, importingLedger } from './testing/importingLedger';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });
const newLedger = async () => {
  const user = await server.signIn();
  return { user, ...(await importingLedger(user)) };
};

describe('a transfer', () => {
  it('is found on a card’s file alone, which shows that it is a card’s', async () => {
    const { send, totals, accounts } = await newLedger();
    const file = csv('2026-03-02,ALDER BOOKS,-100.00', '2026-03-20,PAYMENT - THANK YOU,100.00');
    expect(await send(file, { spending: 'negative' })).toMatchObject({ added: 2, transfers: 1 });
    expect(await totals()).toEqual({ expense: 100, income: 0 });
    expect(await accounts()).toMatchObject([{ name: 'Credit card', kind: 'credit' }]);
  });

  it('to a card issuer is spending until the card’s purchases are in, and again once they are undone', async () => {
    const { into, totals, rows, undo } = await newLedger();
    await into('Current', '2026-03-19,BARCLAYCARD DD,-300.00');
    expect(await totals()).toEqual({ expense: 300, income: 0 });
    const { id } = await into('Card', '2026-03-02,IKEA,-300.00', '2026-03-20,Payment By Direct Debit,300.00');
    expect(await totals()).toEqual({ expense: 300, income: 0 });
    const [, paid, received] = await rows();
    expect([paid?.pairedWith, received?.pairedWith]).toEqual([received?.id, paid?.id]);
    await undo(id);
    expect(await rows()).toMatchObject([{ status: 'posted', isTransfer: false, pairedWith: null }]);
  });

  it('stays one on the card when the paying account’s file is undone', async () => {
    const { into, totals, undo } = await newLedger();
    await into('Card', '2026-03-02,IKEA,-300.00', '2026-03-20,DIRECT DEBIT PAYMENT,300.00');
    await undo((await into('Current', '2026-03-19,HALIFAX CREDIT CARD,-300.00')).id);
    expect(await totals()).toEqual({ expense: 300, income: 0 });
  });

  it('to a known card does not wait for the card’s next file, unlike one to another card', async () => {
    const { into, totals } = await newLedger();
    await into('Card', '2026-02-20,PAYMENT RECEIVED,50.00', '2026-03-02,IKEA,-300.00');
    await into(
      'Current',
      '2026-02-19,BARCLAYCARD,-50.00',
      '2026-03-19,BARCLAYCARD,-300.00',
      '2026-03-19,MBNA CREDIT CARD,-70.00',
    );
    expect(await totals()).toEqual({ expense: 370, income: 0 });
  });

  it.each([
    ['TRANSFER TO SAVINGS', -200, true],
    ['Online Transfer to SAV ...4471', -200, true],
    ['To pocket GBP Holiday', -200, true],
    ['Umbuchung Tagesgeld', -200, true],
    ['VIR LIVRET A', -200, true],
    ['ROBINHOOD FUNDS', -200, true],
    ['VANGUARD ASSET MANAGEMENT', -200, true],
    ['TRADING 212', -200, true],
    ['TRANSFER FROM SAVINGS 30917744', 200, true],
    ['Top-up by *4412', 200, true],
    ['Transfer to Mira Okafor', -40, false],
    ['Transfer to Isa Moreno', -40, false],
    ['VODAFONE TOP UP', -10, false],
    ['SAVINGS INTEREST', 3, false],
    ['CAMBRIDGE SAVINGS BANK MORTGAGE', -900, false],
    ['TRANSFER FEE', -5, false],
  ])('from one side: %s of %i is %s', async (text, amount, isTransfer) => {
    const { into, rows } = await newLedger();
    await into('Current', `2026-03-02,${text},${amount}.00`);
    expect(await rows()).toMatchObject([{ isTransfer, status: isTransfer ? 'dismissed' : 'posted' }]);
  });

  it.each([
    ['STANDING ORDER J HARGREAVES RENT', 'ACME JOINERY INV-100'],
    ['STANDING ORDER', 'NORTHWIND LTD SALARY'],
    ['Transfer to Bo Lindqvist', 'Transfer from Acme Joinery'],
    ['Überweisung Hausverwaltung Berg', 'Überweisung Anna Vogt'],
    ['Osteria Fiume', 'Transfer from Mira Okafor'],
    ['Zelle payment to Bo Lindqvist', 'Zelle payment from Mira Okafor'],
  ])('is not made of %s and %s', async (paid, received) => {
    const { into, totals } = await newLedger();
    await into('Current', `2026-03-02,${paid},-500.00`);
    await into('Business', `2026-03-04,${received},500.00`);
    expect(await totals()).toEqual({ expense: 500, income: 500 });
  });

  it('is not made of rent and a card’s repayment from elsewhere', async () => {
    const { into, totals } = await newLedger();
    await into('Current', '2026-03-02,J HARGREAVES,-500.00');
    await into('Card', '2026-03-03,PAYMENT THANK YOU,500.00');
    expect(await totals()).toEqual({ expense: 500, income: 0 });
  });

  it.each([
    ['Transfer to Sam Adeyemi', 'SAM ADEYEMI'],
    ['ONLINE TRANSFER REF 0921', 'TRANSFER'],
    ['REVOLUT**4412*', 'Apple Pay Top-Up by *4412'],
  ])('is made of %s and %s', async (paid, received) => {
    const { into, totals } = await newLedger();
    await into('Current', `2026-03-02,${paid},-500.00`);
    await into('Second', `2026-03-07,${received},500.00`);
    expect(await totals()).toEqual({ expense: 0, income: 0 });
  });

  it('needs its sides within five days, in different accounts', async () => {
    const { into, totals } = await newLedger();
    await into('Current', '2026-03-02,TRANSFER,-500.00', '2026-03-03,TRANSFER,500.00');
    await into('Second', '2026-03-08,TRANSFER,500.00');
    expect(await totals()).toEqual({ expense: 500, income: 1000 });
  });

  it('follows what the user has said of a merchant', async () => {
    const { user, ledger, into, rows } = await newLedger();
    await into('Current', '2026-02-02,OAKFIELD FUND,-50.00', '2026-02-03,TRANSFER TO SAVINGS,-60.00');
    const [fund, savings] = await rows();
    await user.write(
      correctionChange(ledger.id, fund?.merchantKey ?? '', { isTransfer: true }),
      correctionChange(ledger.id, savings?.merchantKey ?? '', { isTransfer: false }),
    );
    await into('Current', '2026-03-02,OAKFIELD FUND,-50.00', '2026-03-03,TRANSFER TO SAVINGS,-60.00');
    expect((await rows()).slice(2)).toMatchObject([{ isTransfer: true }, { isTransfer: false }]);
  });
});

describe('money back', () => {
  it('goes under the category of its purchase, also from an earlier file', async () => {
    const { user, ledger, into, rows, totals } = await newLedger();
    await into('Current', '2026-03-02,TESCO STORES 2841,-253.29');
    await user.put(`/transactions/${(await rows())[0]?.id}`, { categoryId: ledger.category('Shopping') });
    expect(await into('Current', '2026-03-20,TESCO STORES 2841,189.00')).toMatchObject({ refunds: 1 });
    expect((await rows())[1]).toMatchObject({ type: 'income', categoryId: ledger.category('Shopping') });
    expect(await totals()).toEqual({ expense: 64.29, income: 0 });
  });

  it.each([
    [1400, 60],
    [200, 220],
  ])('is pay when %i comes each month from a shop where %i is spent', async (pay, spent) => {
    const { ledger, into, rows, totals } = await newLedger();
    const months = ['01', '02', '03'].flatMap((month) => [
      `2026-${month}-05,TESCO STORES 2841,-${spent}.00`,
      `2026-${month}-28,TESCO STORES,${pay}.00`,
    ]);
    await into('Current', ...months);
    expect(await totals()).toEqual({ expense: 3 * spent, income: 3 * pay });
    expect((await rows()).map(({ categoryId }) => categoryId)).not.toContain(ledger.category('Refunds'));
  });

  it('on a card is no repayment, and neither is its cashback', async () => {
    const { into, rows } = await newLedger();
    await into(
      'Card',
      '2026-03-02,QUILL & FERN,-40.00',
      '2026-03-09,QUILL & FERN,40.00',
      '2026-03-10,CASHBACK,5.00',
      '2026-03-11,IKEA,25.00',
    );
    expect((await rows()).filter(({ isTransfer }) => isTransfer)).toEqual([]);
  });
});

it.each([
  ['current-18m.csv', 'card-18m.csv'],
  ['card-18m.csv', 'current-18m.csv'],
])('gives a household’s true expenses from %s and then %s', async (...names) => {
  const { send, totals, accounts } = await newLedger();
  for (const name of names) await send(householdFile(name));
  const { expense } = await totals('2026');
  expect(Math.abs(expense / 39_980 - 1)).toBeLessThan(0.01);
  expect(await accounts()).toMatchObject([{ kind: 'depository' }, { kind: 'credit' }]);
});
