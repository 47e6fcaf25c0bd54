import { describe, expect, it } from 'vitest';
import { change } from '@cashflow/core/sync/operations';
import { serverForFile } from '../../../testing/serverForFile';
import { importingLedger } from '../../statements/testing/importingLedger';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';
import type { Recognition } from './recogniser';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });
const catalogue = builtInCatalogue();
const nameOf = ({ merchant, written }: Recognition) => merchant?.name ?? written?.name;

describe('labelled cells', () => {
  const recognise = recogniserOf(catalogue, 'PLN');
  const at = (place: string) => `Lokalizacja: Kraj: POLSKA Miasto: KIELCE Adres: ${place}`;

  it.each([
    [`Tytuł: 0001 7400123\nPłatność kartą · ${at('LIDL 12')} · Numer karty: 4000**12`, 'Lidl'],
    [`Tytuł: 0001 7400123\nPłatność kartą · ${at('ZORBLAT')}`, 'Zorblat'],
    [`Tytuł: BANK 1020\nWypłata z bankomatu · ${at('UL. POLNA 1')}`, 'Cash withdrawal'],
    ['Rachunek odbiorcy: 11 2222 3333\nPrzelew · Nazwa odbiorcy: JAN KORN · Tytuł: NETFLIX', 'Jan Korn'],
    ['Rachunek nadawcy: 11 2222\nAdres nadawcy: POLNA 1 · Nazwa nadawcy: EWA KORN', 'Ewa Korn'],
    ['Nazwa odbiorcy: PAYU S.A.\nTytuł: 4821', 'Payu'],
    ['Reference: 4821\nMerchant: ZORBLAT', 'Zorblat'],
  ])('%j name %s', (text, name) => expect(nameOf(recognise(text))).toBe(name));
});

describe('a name that many rows share', () => {
  const shops = ['TESCO', 'LIDL', 'GREGGS', 'IKEA', ...[...'BCDFGHJK'].map((letter) => `${letter}ORBLAT`)];
  const namesUnder = (payee: string, details: string[]) => {
    const texts = details.map((each) => `${payee}\n${each}`);
    const recognise = recogniserOf(catalogue, 'GBP', texts);
    return texts.map((text) => nameOf(recognise(text)));
  };

  it('is the bank talking when their details name different shops', () => {
    const names = namesUnder(
      'Vexnum: 4821',
      shops.map((shop) => `Plovik: ${shop}`),
    );
    expect(names.slice(2, 6)).toEqual(['Greggs', 'IKEA', 'Borblat', 'Corblat']);
  });

  it('stays when it is a person’s, or the details name no shops', () => {
    expect(new Set(namesUnder('Klaus Korn', shops))).toEqual(new Set(['Klaus Korn']));
    const jobs = shops.map((_, at) => `Job ${at}`);
    expect(new Set(namesUnder('Vexnum', jobs))).toEqual(new Set(['Vexnum']));
  });
});

it.each(['JKORN@ICLOUD.COM D6GGSP', 'J.KORN@ICLOUD', 'jkorn@amazon.com', 'JKORN@ROGERS.COM'])(
  'the domain of %s names no merchant',
  (text) => expect(recogniserOf(catalogue, 'CAD')(text).merchant).toBeNull(),
);

it.each([
  ['INVESTMENT WS INVESTMENTS', 'Wealthsimple'],
  ['UTILITY BILL PMT EPCOR', 'EPCOR'],
  ['ACCOUNT PAYABLE PMT AIRBNB PAYMENTS', 'Airbnb'],
  ['Amazon.fr*5A0BC2D', 'Amazon'],
])('%s is %s', (text, name) => expect(nameOf(recogniserOf(catalogue, 'CAD')(text))).toBe(name));

describe('one’s own money', () => {
  it.each(['Transfer to xx4821 NetBank loan repay', 'TRANSFER BETWEEN ACCOUNTS RENT'])(
    'is what %s moves, whatever its memo',
    (text) => expect(recogniserOf(catalogue, 'AUD')(text).purpose).toBe('own_account'),
  );

  it('has no category when it comes in the holder’s name, unless the ledger is shared', async () => {
    const user = await server.signIn({ pro: true });
    await user.write(change('user', null, { id: user.id, displayName: 'Klaus Korn' }));
    const { ledger, into, rows } = await importingLedger(user);
    await into('Bank', '2026-03-01,VIR SEPA KORN KLAUS,50.00', '2026-03-02,VIR SEPA KORN ANNA,60.00');
    await server.addMember(ledger.id, 'editor');
    await into('Bank', '2026-03-03,VIR SEPA KORN KLAUS,70.00');
    expect((await rows()).map(({ categoryId }) => categoryId !== null)).toEqual([false, true, true]);
  });
});
