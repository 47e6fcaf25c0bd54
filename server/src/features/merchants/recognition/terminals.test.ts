import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const catalogue = builtInCatalogue();
const read = (currency: string, text: string) => recogniserOf(catalogue, currency)(text);

describe('a name as card terminals spell it', () => {
  it.each([
    ['run together by PayPal', 'USD', 'PAYPAL *GRUBHUBFOOD', 'Grubhub'],
    ['with its legal form cut off', 'USD', 'PAYPAL *NORDSTROMIN', 'Nordstrom'],
    ['with its domain and legal form', 'GBP', 'PAYPAL *BOOHOOCOMUK', 'boohoo'],
    ['with each word shortened', 'GBP', 'CARPHONE WHOUSE', 'Carphone Warehouse'],
    ['without its last word', 'USD', 'CALIFORNIA PIZZ', 'California Pizza Kitchen'],
    ['cut off, though a stadium bears it too', 'USD', 'DICKS SPORTING GO', "Dick's Sporting Goods"],
    ['before a district', 'CAD', 'EARLS YALETOWN', 'Earls'],
    ['before a town that begins like a landmark', 'AUD', 'AMPOL LANE COVE 4821', 'Ampol'],
    ['after its franchisee', 'CAD', "KORN'S NF #4821", 'No Frills'],
    ['behind Shopify', 'USD', 'SP WYZE LABS, INC.', 'Wyze'],
    ['before a cut-off town that begins like a trade', 'AUD', 'PETBARN COFFS HARBOU AUS', 'Petbarn'],
    ['abroad, by a town of its country', 'CAD', 'CONTINENTE BOM DIA ALBUFEIRA', 'Continente'],
    ['abroad, beside a name like it at home', 'GBP', 'EUROSTARS PORTO', 'Eurostars'],
    ['after a campus’s initials', 'USD', 'OSU PANDA EXPRESS', 'Panda Express'],
    ['as a number before a dash', 'USD', '76 - OLLERTON', '76'],
  ])('is known %s', (_, currency, text, name) => expect(read(currency, text).merchant?.name).toBe(name));

  it.each([
    ['GBP', 'ST OLLERTONS PRIMAR'],
    ['USD', 'PAYPAL *MOBILEMEALS'],
    ['USD', 'PAYPAL *PARKWAYCONS'],
    ['USD', 'CHINA WOK DAYTON OH'],
    ['USD', 'WITHDRAWAL - CA SAN FRANCISCO'],
    ['USD', 'A & H FOOD MART'],
    ['USD', 'THALIA SURF SHOP'],
    ['USD', 'ENTERPRISE SECURITY IN DAYTON OH'],
    ['USD', 'BETHESDA COMMUNITY GARDEN'],
    ['USD', 'VEXLEY QUORN HOLLISTER CA'],
    ['GBP', 'REDDITCH SERVICE S'],
    ['BRL', 'FARMACIA MI'],
    ['AUD', 'ANZ INTERNET BANKING FUNDS TFER TRANSFER 482148 TO 482148214'],
  ])('is not seen by a ledger in %s in %s', (currency, text) =>
    expect(read(currency, text).merchant?.name).toBeUndefined(),
  );

  it('is not the brand’s when an employer’s name only begins with it', () => {
    const paidBy = (name: string) =>
      recogniserOf(catalogue, 'USD')(`${name} DES:DIRECT DEP`, { type: 'income' });
    expect(paidBy('MEDIACOM VEXLEY')).toMatchObject({ merchant: null, purpose: 'pay' });
    expect(paidBy('MEDIACOM')).toMatchObject({ merchant: { name: 'Mediacom' }, purpose: 'pay' });
  });

  it.each([
    ['USD', 'VEXLEY QUORN VIRGINIA BEACVA', 'Vexley Quorn'],
    ['USD', 'VEXLEY QUORN KORVANANEW YORK NY', 'Vexley Quorn Korvana'],
    ['AUD', 'VEXLEY SPORT MELBOURNE AUS', 'Vexley Sport'],
    ['GBP', 'WWW.VEXLEYQUORN.OR', 'Vexleyquorn'],
  ])('loses in %s the place that is run into %s', (currency, text, name) =>
    expect(read(currency, text).written?.name).toBe(name),
  );
});
