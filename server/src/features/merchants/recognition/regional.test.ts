import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const catalogue = builtInCatalogue();
const merchantOf = (currency: string, text: string, texts: string[] = []) =>
  recogniserOf(catalogue, currency, texts)(text).merchant?.id ?? null;

describe('a regional firm', () => {
  it.each([
    ['USD', 'SCHNUCKS OLLERTON', 'schnucks'],
    ['USD', 'MRKT BSKT 4821', 'market-basket'],
    ['USD', '482 GREAT CLIPS AT OLLERTON', 'great-clips'],
    ['USD', 'SQ *BOBA GUYS OLLERTON', 'boba-guys'],
    ['CAD', "OLLERTON'S NO FRILLS #4821", 'no-frills'],
    ['AUD', 'THE HOYTS CORPORATIO', 'hoyts'],
    ['NOK', 'Til: Hafslund AS Betalt: 12.03.25', 'hafslund'],
    ['BRL', 'Pix enviado - Claro S.A.', 'claro'],
  ])('is known to a ledger in %s from %s', (currency, text, id) =>
    expect(merchantOf(currency, text)).toBe(id),
  );

  it.each([
    ['GBP', 'MAMBO LONDON'],
    ['MXN', 'Corner Shop'],
    ['MXN', 'CORNER SHOP 12'],
    ['USD', 'FIRE STONE'],
    ['GBP', 'LAKELAND WINDSCREENS'],
    ['USD', 'ROCKY MOUNTAIN VAIL CO'],
    ['USD', 'SQ *AVANT OLLERTON'],
    ['AUD', 'QUALITAS SYDNEY NSW'],
  ])('is not its namesake in %s, %s', (currency, text) => expect(merchantOf(currency, text)).toBeNull());

  it('has a tile of its initials, which it shares with others', () => {
    const { image } = catalogue.merchants.get('dierbergs')!;
    expect([image, catalogue.logoUrlOf('dierbergs')]).toEqual(['_d', '/logos/dierbergs']);
    expect(catalogue.logoFileOf('dierbergs')).toMatch(/_d\.png$/);
  });
});

describe('a well-known name', () => {
  it.each([
    ['USD', 'MOSES LAKE CONOC', 'conoco'],
    ['USD', 'ZZK VELOITUS WALGREENS 4821', 'walgreens'],
    ['USD', 'PAYPAL *TARGETCORPO', 'target'],
    ['USD', 'TARGET FALLS CHURCH VA', 'target'],
    ['BRL', 'Pag*Steam', 'steam'],
    ['GBP', 'Klarna shein.co.uk', 'shein'],
    ['CAD', 'UBER CANADA/UBEREATS TORONTO', 'uber-eats'],
    ['GBP', 'POS DEBIT CARD FACTORY 4821', 'card-factory'],
  ])('is found in %s in %s', (currency, text, id) => expect(merchantOf(currency, text)).toBe(id));

  it.each([
    'OLLERTON HARBOUR PAYMENT',
    'OLLERTON HARBOUR EXPRESS',
    'OLLERTON DENVER CO GOOGLE PAY ENDING IN 4821',
    'OLLERTON K A R SPOTIFY',
    'SUPERMERCADO L',
  ])('is not read into %s', (text) => expect(merchantOf('USD', text)).toBeNull());
});

describe('a chain with an ordinary name', () => {
  it.each(['REBEL OLLERBY, OLLERBY', 'REBEL OLLERBY STREET', 'REBEL WESTFIELD', 'REBEL PTY LTD'])(
    'is itself in %s',
    (text) => expect(merchantOf('AUD', text)).toBe('rebel'),
  );

  it('is itself where it begins the names of several branches', () => {
    expect(merchantOf('AUD', 'REBEL OLLERBY')).toBeNull();
    expect(merchantOf('AUD', 'REBEL OLLERBY', ['REBEL OLLERBY', 'REBEL ZORBLAT'])).toBe('rebel');
  });

  it('is itself before a place where two other chains have shops', () => {
    expect(merchantOf('AUD', 'REBEL OLLERBY')).toBeNull();
    expect(merchantOf('AUD', 'REBEL OLLERBY', ['OFFICEWORKS OLLERBY', 'KFC 12 OLLERBY'])).toBe('rebel');
  });
});

it('takes a few foreign chains among many of one’s own for online orders, not for a second home', () => {
  const american = ['WEGMANS 12', 'PUBLIX 12', 'MENARDS 12', 'SCHNUCKS 12'];
  const british = [...catalogue.merchants.values()]
    .filter(({ countries, aliases }) => countries.join() === 'gb' && /^[a-z]/.test(aliases[0]!))
    .map(({ aliases }) => aliases[0]!);
  expect(merchantOf('GBP', 'GELSONS OLLERBY', american)).toBe('gelsons');
  expect(merchantOf('GBP', 'GELSONS OLLERBY', [...american, ...british])).toBeNull();
});
