import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const catalogue = builtInCatalogue();

function namesIn(currency: string, texts: string[]) {
  const recognise = recogniserOf(catalogue, currency, texts);
  return texts.map((text) => recognise(text)).map(({ merchant, written }) => merchant?.name ?? written?.name);
}

describe('the ledger’s country', () => {
  it.each([
    ['AUD', 'COLES 0583 BRUNSWICK', 'coles'],
    ['CAD', 'COLES 0583', 'coles-ca'],
    ['GBP', 'COLES 0583', undefined],
    ['AUD', 'WOOLWORTHS 1234', 'woolworths'],
    ['ZAR', 'WOOLWORTHS 1234', 'woolworths-za'],
    ['PLN', 'DINO RYBNO', 'dino'],
    ['USD', 'DINO 12', undefined],
    ['GBP', 'TARGET 12', undefined],
    ['USD', 'MISTER CAR WASH #1 PALMDALE CA', 'mister-car-wash'],
  ])('of %s makes %s %s', (currency, text, id) => {
    expect(recogniserOf(catalogue, currency)(text).merchant?.id).toBe(id);
  });

  it('and its other lines make an ordinary word a supermarket’s branch', () => {
    expect(recogniserOf(catalogue, 'NOK')('KIWI STORGATEN').merchant).toBeNull();
    const recognise = recogniserOf(catalogue, 'NOK', ['KIWI 512 OSLO']);
    expect(recognise('KIWI STORGATEN').merchant?.id).toBe('kiwi');
    expect(recognise('KIWI TAXI').merchant).toBeNull();
  });

  it('gives way to the place that a text names', () => {
    const recognise = recogniserOf(catalogue, 'GBP');
    expect(recognise('COLES 0583 SYDNEY AUS').merchant?.id).toBe('coles');
    expect(recognise('TARGET 1234 SEATTLE WA').merchant?.id).toBe('target');
  });

  it('comes from the time zone for the euro, or else from the chains that the ledger shops at', () => {
    const dutch = ['HOOGVLIET 12', 'TREKPLEISTER 40', 'DEKAMARKT 7'];
    expect(recogniserOf(catalogue, 'EUR')('BRUNA 12').merchant).toBeNull();
    expect(recogniserOf(catalogue, 'EUR', [], 'Europe/Amsterdam')('BRUNA 12').merchant?.id).toBe('bruna');
    expect(recogniserOf(catalogue, 'EUR', dutch)('BRUNA 12').merchant?.id).toBe('bruna');
  });
});

describe('a bank’s wording that nobody listed', () => {
  const shops = ['SPOTIFY', 'LIDL 77', 'NETFLIX.COM', 'KALLIO KUKKA', 'VIRTANEN OY'];

  it('is taken off the front of each line', () => {
    const texts = shops.map((shop, at) => `ZZK OSTOTAPAHTUMA 4111${at} 1${at},50 VELOITUS ${shop}`);
    expect(namesIn('EUR', texts)).toEqual(['Spotify', 'Lidl', 'Netflix', 'Kallio Kukka', 'Virtanen']);
  });

  it('is taken off the end', () => {
    const names = namesIn(
      'EUR',
      shops.map((shop) => `${shop} KORTTIMAKSU KOTIMAASSA`),
    );
    expect(names[3]).toBe('Kallio Kukka');
  });

  it('is found in a ledger where most lines come from another bank', () => {
    const others = Array.from({ length: 26 }, (_, at) => `${String.fromCharCode(65 + at)}OLMA TRADING`);
    expect(namesIn('EUR', [...shops.map((shop) => `ZZK VELOITUS ${shop}`), ...others])[3]).toBe(
      'Kallio Kukka',
    );
  });

  it.each([
    [['HARBOUR DELI NORTH', 'HARBOUR DELI QUAY', 'HARBOUR DELI WHARF'], 'Harbour Deli Quay'],
    [
      ['KIRAN PATEL SPOTIFY', 'KIRAN PATEL LUNCH', 'KIRAN PATEL NETFLIX', 'ALDI', 'ASDA', 'LIDL'],
      'Kiran Patel Lunch',
    ],
    [['DOORDASH SUBWAY', 'DOORDASH KFC', 'DOORDASH CHIPOTLE', 'DOORDASH WENDYS'], 'DoorDash'],
  ])('is never a name that many lines share, as in %j', (texts, name) => {
    expect(namesIn('USD', texts)[1]).toBe(name);
  });
});

describe('an unknown merchant is one merchant', () => {
  const keysOf = (sample: { bankText: string; merchantKey?: string }[], currency = 'GBP') => {
    const recognise = catalogue.recogniserFor({ currency, timeZone: 'UTC' }, sample);
    return sample.map(({ bankText }) => recognise({ bankText, type: 'expense' }).written);
  };

  it('across its branches’ towns and its references', () => {
    const texts = ['OLLERTON VINYL LEEDS GB', 'OLLERTON VINYL HARROGATE', 'OLLERTON VINYL 8a5c1e49'];
    expect(new Set(keysOf(texts.map((bankText) => ({ bankText }))).map((written) => written?.key)).size).toBe(
      1,
    );
  });

  it('where a bank cut its name off, but not where a shorter name is whole', () => {
    const texts = [
      'HARBOUR FISH COMPA',
      'HARBOUR FISH COMPANIONS',
      'MAPLE LEAF TOYS',
      'MAPLE LEAF TOYS OUTLET',
    ];
    expect(keysOf(texts.map((bankText) => ({ bankText }))).map((written) => written?.name)).toEqual([
      'Harbour Fish Companions',
      'Harbour Fish Companions',
      'Maple Leaf Toys',
      'Maple Leaf Toys Outlet',
    ]);
  });

  it('and keeps the key that the ledger has for it, unless that key was many merchants', () => {
    const written = keysOf([
      { bankText: 'OLLERTON VINYL HARROGATE', merchantKey: '~ollertonvinylharrogate' },
      { bankText: 'OLLERTON VINYL RIPON' },
      { bankText: 'POS POSTGATE TOYS', merchantKey: '~pos' },
      { bankText: 'POS POSY FLOWERS', merchantKey: '~pos' },
    ]);
    expect(written.map((each) => each?.key)).toEqual([
      '~ollertonvinylharrogate',
      '~ollertonvinylharrogate',
      '~postgatetoys',
      '~posyflowers',
    ]);
  });
});

describe('"ATM" before a name', () => {
  const purposes = (texts: string[]) =>
    texts.map((text) => recogniserOf(catalogue, 'USD', texts)(text)).map(({ purpose }) => purpose);

  it('is a card where it stands before many places to eat, and cash where the text says so', () => {
    const places = ['Vexley Pizza', 'Quorn Sushi', 'Korn Burger', 'Vogt Restaurant'].map(
      (name) => `ATM ${name}`,
    );
    expect(purposes([...places, 'ATM Vexley Pharmacy', 'ATM Withdrawal Main St']).slice(-2)).toEqual([
      'pharmacy',
      'cash',
    ]);
  });

  it('is cash otherwise', () => {
    expect(purposes(['ATM Vexley Pizza', 'ATM Vexley Pharmacy'])).toEqual(['cash', 'cash']);
  });
});

it.each([
  ['EUR', 'LUBECK DE'],
  ['USD', 'BAKERSFIELD CA'],
  ['AUD', 'COFFS HARBOU AUS'],
  ['BRL', 'PETROPOLIS BRA'],
])('in %s, the town %s gives its shops no trade', (currency, town) => {
  expect(recogniserOf(catalogue, currency, [], 'Europe/Berlin')(`VEXLEY QUORN ${town}`).purpose).toBeNull();
});

describe('a word for cash or a fee beside a chain', () => {
  const chains = ['WALMART 12', 'TARGET 0012', 'KROGER 55', 'WALGREENS 1', 'STARBUCKS 44'];
  const purposeOfLast = (texts: string[]) => recogniserOf(catalogue, 'USD', texts)(texts.at(-1)!).purpose;

  it.each(['ATM Card', 'Charge Card', 'Interest Checking'])(
    'is only the name %s when most rows have it',
    (name) => {
      expect(purposeOfLast([...chains, 'VEXLEY QUORN'].map((text) => `${text}\n${name}`))).toBeNull();
    },
  );

  it('is meant when half the payments to chains lack it', () => {
    expect(purposeOfLast([...chains, ...chains.map((text) => `${text}\nATM`)])).toBe('cash');
  });
});
