import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const recognise = recogniserOf(builtInCatalogue(), 'GBP');

describe('the details of a line', () => {
  it.each([
    ['Klarna\nCard payment · GBP · 12 Mill Road · Klarna*selfridges London GBR', 'selfridges'],
    ['Ollerton Party\nCard payment · GBP · EB *Ollerton Party', 'eventbrite'],
    ['PayPro S.A.\nNr transakcji 4821 www.doladowania.t-mobile.pl', 't-mobile'],
    ['Ollerton\nCard payment · GBP · Tesco Retail Park', null],
    ['Visa Debit - Purchase - WATERST\nWATERSTONES LEEDS GB', 'waterstones'],
    ['Uber\nUBER *EATS HELP.UBER.COM', 'uber-eats'],
  ])('%j name %s', (text, id) => expect(recognise(text).merchant?.id ?? null).toBe(id));

  it.each([
    ['OLLERTON QUORN RENO NV\n4821 GROCERY STORE OLLERTON QUORN RENO NV · 4 HOSPITAL WAY', 'groceries'],
    ['The Ollerton\nTST* THE OLLERTON LEEDS', 'restaurant'],
    ['Klaus Korn\nFaster payment · GBP · Train', 'public_transport'],
    ['Food Pot\nPot transfer · GBP', 'savings'],
    ['Ollerton\nCard payment · GBP · 4 Coffee Yard', null],
    ['OLLERTON MART, 5541, RENO, NV, 4821', 'fuel'],
  ])('%j are for %s', (text, purpose) => expect(recognise(text).purpose).toBe(purpose));
});

describe('money in from somebody unknown', () => {
  it.each([
    ['K Korn\nFaster payment', 'contributions'],
    ['KORN KONRAD', 'contributions'],
    ['Zorblat\nMonzo-to-Monzo', 'contributions'],
    ['SQ *ZORBLAT', 'refund'],
    ['Konrad Korn GmbH', 'client_work'],
    ['Zorblat Securities\nFaster payment', null],
  ])('%j is %s', (text, purpose) => expect(recognise(text, { type: 'income' }).purpose).toBe(purpose));
});

describe('a German row whose party is not first', () => {
  const german = recogniserOf(builtInCatalogue(), 'EUR', [], 'Europe/Berlin');

  it.each([
    ['Kd 4821482 Wir sagen danke\nVodafone GmbH · Lastschrift', 'Vodafone'],
    ['Rechnungsnr. 482/2026\nVexley Quorn GmbH · Überweisung', 'Vexley Quorn'],
    ['PayPal Europe S.a.r.l. et Cie S.C.A . Vex ley Quorn, Ihr Einkauf bei Vexley Qu orn', 'Vexley Quorn'],
    ['Klarna Bank AB\nLastschrift · Vexley Quorn', 'Vexley Quorn'],
    ['4821 VEXLEY QUORN\nTesco Retail Park · Denver CO', 'Vexley Quorn'],
    ['Xiu Zorblat\nÜberweisung · Netflix', 'Xiu Zorblat'],
  ])('%j names %s', (text, name) => {
    const { merchant, written } = german(text);
    expect((merchant ?? written)?.name).toBe(name);
  });
});

describe('what a ledger’s other rows show', () => {
  const nameAmong = (currency: string, texts: string[]) => {
    const { merchant, written } = recogniserOf(builtInCatalogue(), currency, texts)(texts[0]!);
    return (merchant ?? written)?.name;
  };

  it('a bank’s word with a typo that repeats, or with a lost letter, is still the bank’s', () => {
    const people = ['Anna Korn', 'Jens Korn', 'Eva Zorblat'];
    expect(
      nameAmong(
        'EUR',
        people.map((name) => `SEPA « berweisung an ${name}`),
      ),
    ).toBe('Anna Korn');
    expect(nameAmong('PLN', ['ZAKUP PRZY U\ufffdYCIU KARTY\nVEXLEY QUORN /Kielce'])).toBe('Vexley Quorn');
    expect(nameAmong('BRL', ['Compra no dÃ©bito - Vexley Quorn'])).toBe('Vexley Quorn');
    expect(
      nameAmong(
        'EUR',
        people.map((name) => `Maestros ${name}`),
      ),
    ).toBe('Maestros Anna Korn');
  });

  it('a number before the state is a category code only if most such numbers are', () => {
    const purposeAmong = (numbers: number[]) => {
      const texts = numbers.map((number) => `POS PURCH - ZORBLAT ${number} NV RENO`);
      return recogniserOf(builtInCatalogue(), 'USD', texts)(texts[0]!).purpose;
    };
    expect(purposeAmong([5541, 5411, 5812, 5814, 5912])).toBe('fuel');
    expect(purposeAmong([5541, 1204, 2231, 9087, 2412])).toBeNull();
  });
});

it('a Brazilian taxpayer’s masked number shows a person, whatever their name', () => {
  const read = recogniserOf(builtInCatalogue(), 'BRL');
  const sentTo = (number: string) =>
    read(`Transferência enviada pelo Pix - Coelho Diniz - ${number} - BANCO`);
  expect(sentTo('•••.482.482-••')).toMatchObject({ merchant: null, written: { name: 'Coelho Diniz' } });
  expect(sentTo('12.345.678/0001-90').merchant?.name).toBe('Coelho Diniz');
});
