import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../../testing/serverForFile';
import { importingLedger } from '../../statements/testing/importingLedger';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';
import type { BankLine } from './recogniser';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });
const catalogue = builtInCatalogue();

/** A text that begins with a plus is money in. */
function recognised(currency: string, texts: string[]) {
  const lines = texts.map((text): BankLine => ({
    bankText: text.replace(/^\+/, ''),
    type: text[0] === '+' ? 'income' : 'expense',
  }));
  return lines.map(catalogue.recogniserFor({ currency, timeZone: 'UTC' }, lines));
}
const namesIn = (currency: string, texts: string[]) =>
  recognised(currency, texts).map(({ written }) => written?.name);

describe('one person', () => {
  it('is one merchant across titles, references, memos and the order of their names', () => {
    const texts = [
      'E-TRANSFER SENT KLAUS KORN UKCLLE',
      'E-TRANSFER SENT KLAUS KORN 6CCZ74',
      '+Fast Transfer From MR KLAUS KORN see you soon',
      'Transfer to KORN, KLAUS',
      'Transfer to Korn Klaus',
      'TRANSFER TO KLAUS KORN THANKS',
    ];
    expect(new Set(namesIn('CAD', texts))).toEqual(new Set(['Klaus Korn']));
  });

  it('is not their relative, nor a Brazilian with the same first surname', () => {
    const names = ['Ana Korn Lima', 'Ana Korn Souza', 'Pedro Korn Lima'];
    expect(
      namesIn(
        'BRL',
        names.map((name) => `Pix enviado - ${name}`),
      ),
    ).toEqual(names);
    expect(namesIn('EUR', ['KORN, KLAUS', 'KORN, ANNA'])).toEqual(['Klaus Korn', 'Anna Korn']);
  });

  it.each([
    ['Transfer to Jessica Lawn', null],
    ['Transfer To K KORN CommBank App loan', null],
    ['Internet Banking E-TRANSFER 48210 Klaus Korn', null],
    ['Zelle payment to Ollerton Plumbing LLC', 'repairs'],
    ['Pix enviado - ITALO KORN', null],
  ])('makes %s a payment for %s', (text, purpose) => {
    expect(recognised('USD', [text])[0]).toMatchObject({ merchant: null, purpose });
  });
});

describe('the account’s holder', () => {
  const purposes = (texts: string[]) => recognised('GBP', texts).map(({ purpose }) => purpose);

  it('is likely the person with whom money goes both ways most, whose money is no income', () => {
    const both = ['+Transfer from Klaus Korn', 'Transfer to Klaus Korn'];
    expect(purposes([...both, ...both, '+Transfer from KLAUS KOR', '+Transfer from Anna Korn'])).toEqual([
      ...[null, null, null, null, null],
      'contributions',
    ]);
  });

  it('is likely somebody whom the firms’ direct debits name', () => {
    const debits = ['VEXNUM LTD\nDirect debit · 4821 Klaus Korn', 'ZORBLAT LTD\nDirect debit · KORN, KLAUS'];
    expect(
      purposes(['+Transfer from Klaus Korn', '+Transfer from Anna Korn', ...debits]).slice(0, 2),
    ).toEqual([null, 'contributions']);
  });

  it('is the only person to whom an “own transfer” is one', () => {
    const texts = ['JAN KORN\nPrzelew własny', '+JAN KORN\nPrzelew własny', 'EWA NOWAK\nPrzelew własny'];
    expect(recognised('PLN', texts).map(({ isOwnMoney }) => !!isOwnMoney)).toEqual([true, true, false]);
  });
});

describe('an import', () => {
  it('marks a move between one’s own accounts as a transfer, and names it after the account', async () => {
    const { into, rows } = await importingLedger(await server.signIn());
    await into(
      'Bank',
      '2026-03-01,Transfer to xx4821 NetBank rent,-50.00',
      '2026-03-02,TRANSFER TO 070116 12345678,-60.00',
      '2026-03-03,Transfer to Klaus Korn NetBank rent,-70.00',
    );
    expect((await rows()).map(({ merchantName, isTransfer }) => [merchantName, !!isTransfer])).toEqual([
      ['Account 4821', true],
      ['Account 5678', false],
      ['Klaus Korn', false],
    ]);
  });

  it('takes a shop’s refund on a card for no repayment, though its address names a bank', async () => {
    const { send, rows } = await importingLedger(await server.signIn());
    await send(
      'Date,Description,Amount,Address\n2026-03-13,GREGGS,-5.00,MILL ROAD\n2026-03-14,ARGOS,20.00,RIVER BANK',
      {
        accountName: 'Credit card',
        spending: 'negative',
      },
    );
    expect((await rows()).map(({ isTransfer }) => !!isTransfer)).toEqual([false, false]);
  });

  it('reads the bank’s remark, which is also the note', async () => {
    const { send, rows } = await importingLedger(await server.signIn(), { currency: 'EUR' });
    await send(
      [
        'Buchungstag;Name Zahlungsbeteiligter;Buchungstext;Verwendungszweck;Betrag',
        '13.03.2026;Klaus Korn;Dauerauftrag;Miete März;-800,00',
        '14.03.2026;VR Payment GmbH;Kartenzahlung;EDEKA KORN//Kassel/DE 2026-03-13T14:22;-45,10',
        '15.03.2026;REWE MARKT;Kartenzahlung;2026-03-13T14:22 Debitk.1 2027-12 Bargeldausz. 50,00 EUR;-75,10',
      ].join('\n'),
      { spending: 'negative' },
    );
    const stored = await rows();
    expect(stored.map(({ merchantName, purpose }) => [merchantName, purpose])).toEqual([
      ['Klaus Korn', 'rent'],
      ['Edeka', 'groceries'],
      ['Rewe', 'groceries'],
    ]);
    expect(stored[0]!.note).toBe('Miete März');
  });
});

it('takes a payment that an app calls a top-up for the sender’s, whatever their first name', () => {
  const recognise = recogniserOf(catalogue, 'GBP');
  const purposeOf = (text: string) =>
    recognise(`${text}\nTOPUP`, { type: 'income', bankCode: 'TOPUP' }).purpose;
  expect(['Payment from Vexley Quorn', 'Top-Up by *1234'].map(purposeOf)).toEqual([
    'contributions',
    'own_account',
  ]);
});
