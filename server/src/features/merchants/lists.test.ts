import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from './testing/builtInCatalogue';

const catalogue = builtInCatalogue();

describe('the built-in lists', () => {
  it.each([
    ['BRL', 'SENDAS DISTRIBUIDORA S/A', 'Assaí Atacadista', 'groceries'],
    ['BRL', 'COMPER 48', 'Comper', 'groceries'],
    ['PLN', 'TERG S.A.', 'Media Expert', 'electronics'],
    ['CAD', 'IND ALL LIFE', 'iA Financial', 'insurance'],
    ['GBP', 'LB HACKNEY', 'Hackney Council', 'council_tax'],
    ['USD', 'PMUSA 4821 OLLERTON', 'ParkMobile', 'parking'],
    ['USD', 'RAMADA OLLERTON', 'Ramada', 'lodging'],
    ['SEK', 'SL OLLERTON', 'SL', 'public_transport'],
    ['NOK', 'ALTIBOX AS', 'Altibox', 'phone'],
    ['INR', 'BUNDL TECHNOLOGIES', 'Swiggy', 'takeaway'],
  ])('tell a ledger in %s that %s is %s', (currency, text, name, purpose) =>
    expect(recogniserOf(catalogue, currency)(text)).toMatchObject({ merchant: { name }, purpose }),
  );

  it.each([
    ['AUD', 'OLLERTON EXPRESS PTY'],
    ['USD', 'NYX*OLLERTON'],
    ['USD', 'KRYSTAL KORN'],
    ['GBP', 'WILKINSON MARKET'],
  ])('give a ledger in %s no merchant for %s', (currency, text) =>
    expect(recogniserOf(catalogue, currency)(text).merchant?.name).toBeUndefined(),
  );
});
