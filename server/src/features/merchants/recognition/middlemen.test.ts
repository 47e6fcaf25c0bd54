import { describe, expect, it } from 'vitest';
import { readStatement } from '../../statements/reader/readStatement';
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

it('files a fee for changing currency as a fee, whichever shop it names', () =>
  expect(read('PLN', 'SPOTIFY\nProwizja za przewalutowanie Płatność kartą 12.03.2025')).toMatchObject({
    merchant: null,
    purpose: 'fees',
  }));

it('takes a shop in a broker’s export for its shares only where the row has an ISIN', async () => {
  const file = `Datum;Typ;Wert;Notiz;ISIN
13.03.2025;Kauf;-100,50;Amazon.com;US0231351067
14.03.2025;Dividende;2,50;Starbucks;US8552441094
15.03.2025;Entnahme;-20,50;Amazon;`;
  const { rows } = await readStatement(Buffer.from(file), { currency: 'EUR', timeZone: 'Europe/Berlin' });
  const recognitions = rows.map(({ text, details, typeCode, amountMinor }) =>
    recogniserOf(catalogue, 'EUR')(`${text}\n${details}`, {
      type: amountMinor > 0 ? 'income' : 'expense',
      bankCode: typeCode,
    }),
  );
  expect(recognitions.map(({ merchant, purpose }) => [merchant?.id, purpose])).toEqual([
    [undefined, 'broker'],
    [undefined, 'interest'],
    ['amazon', 'marketplace'],
  ]);
});
