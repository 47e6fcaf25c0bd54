import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const recognise = recogniserOf(builtInCatalogue(), 'GBP');

describe('the details of a line', () => {
  it.each([
    ['Klarna\nCard payment · GBP · 12 Mill Road · Klarna*selfridges London GBR', 'selfridges'],
    ['Ollerton Party\nCard payment · GBP · EB *Ollerton Party', 'eventbrite'],
    ['PayPro S.A.\nNr transakcji 4821 www.doladowania.t-mobile.pl', 't-mobile'],
    ['Ollerton\nCard payment · GBP · Tesco Retail Park', null],
  ])('%j name %s', (text, id) => expect(recognise(text).merchant?.id ?? null).toBe(id));

  it.each([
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
