import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const catalogue = builtInCatalogue();
const recognise = recogniserOf(catalogue, 'GBP');

describe('an unknown shop', () => {
  it.each([
    ['OLLERTON PHARMACY', 'pharmacy'],
    ['Bäckerei Korn', 'bakery'],
    ['LANDBAECKEREI KORN', 'bakery'],
    ['KWIACIARNIA IRYS', 'gifts'],
    ['Padaria Estrela Azul', 'bakery'],
    ['TIERARZT DR. KORN', 'vet'],
    ['GOLDEN LOTUS RESTAU', 'restaurant'],
    ['THE OLLERTON HOTE', 'lodging'],
    ['OLLERTON MINI MAR', 'groceries'],
    ['OLLERTONRESTAURAN', 'restaurant'],
    ['OLLERTON NATURAL KITC', 'restaurant'],
    ['OLLERTON ANIMAL HOS', 'vet'],
    ['OLLERTON HOSPITALITY', null],
    ['OLLERTON BIBIMBAP', 'restaurant'],
    ['OLLERTON THEATRE CAFE', 'cafe'],
    ['OLLERTON SP ZOO', null],
    ['FSPRG*OLLERTON', 'software'],
    ['SP OLLERTON', 'shopping'],
    ['OLLERTON GENERAL SERVICES', null],
    ['OLLERTON PET INSURANCE', 'insurance'],
    ['OLLERTON HOTEL CAR PARK', 'parking'],
    ['OLLERTON BOROUGH COUNCIL', 'council_tax'],
    ['THE RED LION', 'bar'],
    ['TST* OLLERTON', 'restaurant'],
    ['K PATEL RENT MAY', 'rent'],
    ['Klaus Korn\nMiete Mai', 'rent'],
    ['ZELLE TO KLAUS KORN FOR LUNCH', 'restaurant'],
    ['Transfer to Anna Baker-Rice', null],
    ['OLLERTON MARKET STREET', null],
    ['OLLERTON STATION', null],
  ])('%j is for %s', (text, purpose) => expect(recognise(text)).toMatchObject({ merchant: null, purpose }));

  it('is read without its town, in Colorado too', () => {
    const inStates = recogniserOf(catalogue, 'USD');
    const texts = [
      'OLLERTON DENVER CO',
      'OLLERTON NEW YORK NY',
      'OLLERTON BISCUIT CO',
      'OLLERTON SAN FRANCISCOCA',
      'OLLERTON NATURAL KITC',
    ];
    expect(texts.map((text) => inStates(text).written?.name)).toEqual([
      'Ollerton',
      'Ollerton',
      'Ollerton Biscuit',
      'Ollerton',
      'Ollerton Natural Kitchen',
    ]);
    expect(inStates('BUFFALO WILD WNGS CENTENNIAL CO').merchant?.id).toBe('buffalo-wild-wings');
  });

  it('means what its word means in the ledger’s country', () => {
    expect(recognise('OLLERTON INN').purpose).toBe('bar');
    expect(recogniserOf(catalogue, 'USD')('OLLERTON INN').purpose).toBe('lodging');
    expect(recogniserOf(catalogue, 'NOK')('OLLERTON KRO').purpose).toBe('restaurant');
    expect(recognise('OLLERTON KRO').purpose).toBeNull();
  });

  it('takes its category code’s purpose over a guess, but not over a sure word or a known chain', () => {
    const purposes = ['OLLERTON', 'OLLERTON MARKET', 'OLLERTON PHARMACY', 'TESCO 12'].map(
      (text) => recognise(text, { bankCode: '5812' }).purpose,
    );
    expect(purposes).toEqual(['restaurant', 'restaurant', 'pharmacy', 'groceries']);
  });
});

describe('the bank’s own business', () => {
  it.each([
    ['LNK TESCO OLLERTON', null, 'cash', 'Cash withdrawal'],
    ['TESCO OLLERTON ATM', null, 'cash', 'Cash withdrawal'],
    ['SAINSBURYS OLLERTON', 'CPT', 'cash', 'Cash withdrawal'],
    ['REWE MARKT', 'Bargeldauszahlung', 'cash', 'Cash withdrawal'],
    ['WALMART 12', '6011', 'cash', 'Cash withdrawal'],
    ['NON-GBP TRANS FEE', null, 'fees', 'Foreign transaction fee'],
    ['ATM BALANCE INQUIRY FEE', null, 'fees', 'Cash machine fee'],
    ['OVERDRAFT FEE FOR A TRANSACTION POSTED ON 01/25 NETFLIX', null, 'fees', 'Overdraft fee'],
    ['Entgeltabrechnung siehe Anlage', null, 'fees', 'Bank fee'],
    ['PURCHASE INTEREST', null, 'interest_charged', 'Interest'],
  ])('%s (%s) is %s, and no shop’s', (text, bankCode, purpose, name) => {
    expect(recognise(text, { bankCode })).toMatchObject({ merchant: null, purpose, written: { name } });
  });

  it.each([
    ['OLLERTON CASH AND CARRY', 'groceries'],
    ['OLLERTON SCHOOL FEES', 'education'],
    ['PURCHASE WITH CASH BACK $ 20.00 AUTHORIZED ON 03/12 TESCO 12', 'groceries'],
    ['ATM/POS PURCHASE OLLERTON BAKERY', 'bakery'],
    ['OLLERTON BOOKS USD 12.00 INCL NON-STERLING TRANS FEE', 'books'],
  ])('is not %s', (text, purpose) => expect(recognise(text).purpose).toBe(purpose));
});

describe('money in', () => {
  it.each([
    ['NORTHWIND LABS SALARY', 'pay'],
    ['TESCO STORES PAYROLL', 'pay'],
    ['Northwind GmbH\nLohn/Gehalt 05', 'pay'],
    ['INTEREST (GROSS)', 'interest'],
    ['DWP UC', 'benefits'],
    ['ARGOS 12', 'refund'],
    ['Acme Joinery Ltd\nINV-100', 'client_work'],
    ['STRIPE PAYOUT', 'sales'],
    ['PAYMENT RECEIVED - THANK YOU', 'card_issuer'],
    ['Payment By Direct Debit', 'card_issuer'],
    ['ATM DEPOSIT', 'other_income'],
    ['ZELLE FROM KLAUS KORN', 'contributions'],
    ['Pix recebido - Ollerton Ltda', 'client_work'],
    ['Transfer from xx4821', 'own_account'],
    ['OLLERTON CAFE', null],
  ])('%j is %s', (text, purpose) => expect(recognise(text, { type: 'income' }).purpose).toBe(purpose));
});

describe('a money firm', () => {
  it.each([
    ['BARCLAYCARD', 'card_issuer'],
    ['TRADING 212', 'broker'],
    ['NS&I PREMIUM BONDS', 'savings'],
    ['REVOLUT 1234', 'own_account'],
    ['NATWEST MORTGAGE', 'mortgage'],
    ['HSBC CREDIT CARD', 'card_issuer'],
    ['PAYPAL PAYMENT', null],
  ])('%s is for %s', (text, purpose) => expect(recognise(text).purpose).toBe(purpose));

  it('gives way to the shop that the details name', () => {
    const paypal = 'PayPal Europe S.a.r.l. et Cie S.C.A\n1034 PP.4711.PP . ';
    expect(recognise(`${paypal}Spotify AB, Ihr Einkauf bei Spotify AB`).merchant?.id).toBe('spotify');
    expect(recognise(`${paypal}Ihr Einkauf bei Korn Versand`).written?.name).toBe('Korn Versand');
    expect(recognise('Klaus Korn\nNetflix').merchant).toBeNull();
  });
});
