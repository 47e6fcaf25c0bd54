import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const catalogue = builtInCatalogue();
const read = (currency: string, text: string) =>
  recogniserOf(catalogue, currency, [], currency === 'EUR' ? 'Europe/Berlin' : undefined)(text);

const BY_CARD = '2025-03-12T11:18:08 KFN 3 VJ 2512 Kartenzahlung\nLastschrift';
const BY_BLIK = 'Płatność BLIK 12.03.2025 Nr transakcji 48214821482';

describe('a shop behind a bank or a gateway', () => {
  it.each([
    ['PLN', 'BANK PEKAO S.A.\nROZLICZENIE TRANSAKCJINA KARTĘ **** 4821WYKONANEJ: Spotify\\Box 1', 'spotify'],
    ['PLN', `KIP plac Andersa 3 Poznan\n${BY_BLIK} http://www.empik.com`, 'empik'],
    ['EUR', `ZARA/PSO.CASTELLANA 4/M ${BY_CARD}`, 'zara'],
    ['EUR', `BENNET/STRADA STATALE 4 ${BY_CARD}`, 'bennet'],
  ])('is found in %s: %j', (currency, text, id) => expect(read(currency, text).merchant?.id).toBe(id));

  it.each([
    ['PLN', `Autopay S.A. Sopot\n${BY_BLIK} sklep.vexley.pl`, 'shopping'],
    ['PLN', `Autopay S.A. Sopot\n${BY_BLIK} vexley.pl`, null],
    ['EUR', `Vexley Gastro GmbH GIR 48214821// ${BY_CARD}`, 'restaurant'],
    ['EUR', `VEXLEY/C. REINA MERCEDES ${BY_CARD}`, null],
  ])('is filed by its own name in %s: %j', (currency, text, purpose) =>
    expect(read(currency, text)).toMatchObject({ merchant: null, purpose }),
  );
});

it.each([
  ['EUR', 'NETTO 4821', 'netto'],
  ['PLN', 'NETTO 4821', 'netto-europe'],
  ['EUR', 'ALDI SAGT DANKE', 'aldi-europe'],
  ['EUR', 'ALDI SUED SAGT DANKE', 'aldi-sud'],
  ['GBP', 'ALDI 4821', 'aldi'],
])('two firms with one name are told apart in %s: %s', (currency, text, id) =>
  expect(read(currency, text).merchant?.id).toBe(id),
);
