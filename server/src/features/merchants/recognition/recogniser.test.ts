import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { writableSchemas } from '@cashflow/core/model/writable';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const recognise = recogniserOf(builtInCatalogue());
const merchantOf = (text: string) => recognise(text).merchant?.id ?? null;

describe('recognising a merchant', () => {
  it.each([
    ['PAYPAL *SPOTIFY', 'spotify'],
    ['PAYPAL     INST XFER  STARBUCKS    WEB ID: PAYPALSI77', 'starbucks'],
    ['PayPal Europe S.a.r.l. et Cie S.C.A 1034 PP.4711.PP . Zalando SE', 'zalando'],
    ['GOOGLE *YouTubePremium', 'youtube'],
    ['CRV*LIDL GB LONDON', 'lidl'],
    ['APPLE PAY TESCO STORES 2211', 'tesco'],
    ['AplPay STARBUCKS SEATTLE WA', 'starbucks'],
    ['dnhgodaddy.com', 'godaddy'],
    ['DRI SONY STORE', 'sony'],
    ['INTUIT *TurboTax', 'turbotax'],
  ])('sees through the wallet or processor in %s', (text, id) => expect(merchantOf(text)).toBe(id));

  it.each([
    ['CARD PAYMENT TO ASDA SUPERSTORE ON 12-03-2025', 'asda'],
    ['RECURRING PAYMENT AUTHORIZED ON 03/12 Netflix.com 866-5797172 CA', 'netflix'],
    ['4821 12MAR25 C , PRET A MANGER , LONDON GB', 'pret-a-manger'],
    ['PAIEMENT PAR CARTE X4821 INTERMARCHE PARIS 12/03', 'intermarche'],
    ['CB MONOP 1234', 'monoprix'],
    ['Kartenzahlung girocard DM DROGERIEMARKT SAGT DANKE', 'dm'],
    ['BEA, Betaalpas Albert Heijn 1403,PAS123', 'albert-heijn'],
    ['COMPRA TARJ. 5540XXXXXXXX4821 MERCADONA-VALENCIA', 'mercadona'],
    ['TOMSBRIDGE N/B GREGGS', 'greggs'],
    ['[PR]WALMART 4821', 'walmart'],
    ['Card transaction of 10.00 USD issued by Netflix.com', 'netflix'],
    ['SEPA iDEAL IBAN: NL00BANK0123456789 BIC: BANKNL2A Naam: bol.com b.v. Omschrijving: 123', 'bol'],
    ['/TRTP/iDEAL/IBAN/NL00BANK0123456789/BIC/BANKNL2A/NAME/Coolblue/REMI/123', 'coolblue'],
    ['Auftraggeber: Telekom Deutschland GmbH Buchungstext: Festnetz', 'telekom'],
    ['ORIG CO NAME:VERIZON ORIG ID:123456 CO TRANSACTION DESCR:BILL IND NAME:JO DOE', 'verizon'],
    ['CHECK CRD PURCHASE 03/12 STARBUCKS 4821', 'starbucks'],
    ['PRELEVEMENT EUROPEEN 4821 DE: EDF clients particuliers ID: FR00ZZZ', 'edf'],
    ['Operazione Mastercard del 12/03/2025 alle ore 12:30 presso ESSELUNGA', 'esselunga'],
    ['Adeudo a su cargo Vodafone', 'vodafone'],
    ['Withdrawal Debit Card/ WENDYS 4821', 'wendys'],
  ])('sees past the wording, dates and places in %s', (text, id) => expect(merchantOf(text)).toBe(id));

  it.each([
    ['ŻABKA Z4821 K.1', 'zabka'],
    ['CAFFÈ NERO 112', 'caffe-nero'],
    ['MCDONALD’S F4821', 'mcdonalds'],
    ['MC DONALD S 4821', 'mcdonalds'],
    ['HOMEDEPOT.COM', 'the-home-depot'],
    ['SPOTIFYUSA', 'spotify'],
    ['BARNES &amp; NOBLE #2211', 'barnes-and-noble'],
    ['MARKS AND SPENCER', 'marks-and-spencer'],
    ['AMERICAN AIRLI 0012345', 'american-airlines'],
    ['SINGAPORE AI 6182345678901', 'singapore-airlines'],
    ['PREMIER INNS TORQUAY', 'premier-inn'],
    ['BOOTSPHARMACY 482', 'boots'],
    ['IKEARETAIL', 'ikea'],
    ['DOORDASHTHAIPALACE', 'doordash'],
    ['WHOLEFDS MKT 10234', 'whole-foods-market'],
    ['AMZNMktplace*2K4LM01Z2', 'amazon'],
    ['STRBCKS 4821', 'starbucks'],
    ['HOEFFNER BERLIN', 'hoffner'],
    ['MENULOGPTYL', 'menulog'],
    ['AMZN Mktp US*2K4LM01Z2', 'amazon'],
  ])('reads the spelling of %s', (text, id) => expect(merchantOf(text)).toBe(id));

  it.each([
    ['MOTO TOMSBRIDGE COSTA', 'costa-coffee'],
    ['ROYAL HOSPITAL WH SMITH', 'whsmith'],
    ['HOTEL MERCURE ANNECY', 'mercure'],
    ['EST. SERV. BP LAS PALOMAS', 'bp'],
    ['DENVER MARRIOTT WEST', 'marriott'],
    ['OLSENS ACE HARDWARE', 'ace-hardware'],
    ['TAPESTRY BY HILTON RENO', 'hilton'],
    ['THE CHEESECAKE FACTORY 48', 'cheesecake-factory'],
    ['FS BACKBLAZE', 'backblaze'],
  ])('finds the name further into %s', (text, id) => expect(merchantOf(text)).toBe(id));

  it.each([
    ['UBER *EATS', 'uber-eats'],
    ['UBER *TRIP', 'uber'],
    ['APPLEBEES 0412', 'applebees'],
    ['APPLE.COM/BILL', 'apple-services'],
    ['DELTA DENTAL OF WA', 'delta-dental'],
    ['DELTA 0062345678901', 'delta-air-lines'],
    ['TARGET T-1234 SEATTLE WA', 'target'],
    ['SHELL MARKET ROAD 114', 'shell'],
    ['GOOGLE *Some Game', 'google'],
    ['CO-OP GROUP 070512', 'co-op'],
    ['Co-op', 'co-op'],
    ['AVIVA LIFE PENSIONS LTD', 'aviva'],
    ['SUBWAY CHURCH STREET', 'subway'],
    ['SUBWAY JAMES STREET', 'subway'],
    ['MOBIL OAKFIELD FILLING STN', 'exxonmobil'],
    ['H&M TOMSBRIDGE', 'h-and-m'],
    ['COOP-1234 ZUERICH', 'coop'],
  ])('tells %s from its namesakes', (text, id) => expect(merchantOf(text)).toBe(id));

  it.each([
    "SHELLEY'S BAKERY",
    'SHELL BEACH CAFE',
    'SUBWAY TILE SHOP',
    'MR J LIDL',
    'Marriott Jane',
    'JANE MARRIOTT',
    'PETER KROGER',
    'TALLERES COSTA',
    'HOTEL IBERIA',
    'GLASGOW SUBWAY',
    'LA PANERA',
    'HM LAND REGISTRY',
    'B P WALSH',
    'EB TO ACCOUNT 4821',
    'WENDYS SALON ST LOUIS',
    'UBER PRINTS LTD',
    'NIKE ENGINEERING',
    'SHELL BEACH GAS',
    'PRIMARKETING',
    'Überweisung Frau Anna Lidl',
    'APPLE VALLEY DENTAL',
    'TARGET SPORTS',
    'SQ *TARGET',
    'BOOTS AND SADDLES',
    "WENDY'S HAIR SALON",
    'HILTON HEAD GOLF CLUB',
    'DELTA AIR CONDITIONING',
    'ORANGE COUNTY TAX',
    'WATERSTONE FINANCIAL',
    'JOES PIZZA 4821 WALMART DR',
    'ATM WITHDRAWAL TESCO',
    'TRANSFER TO SAM FOR NETFLIX',
    'GOOGLE PAY JOES DINER',
    'PAYPAL *HANDMADE BY JO',
    'PAYPAL *24 SEVEN PRINTS',
    'INTUIT *FERN GARDEN CARE',
  ])('gives no merchant to %s', (text) => expect(merchantOf(text)).toBeNull());

  it('suggests Fuel for a supermarket’s filling station', () => {
    expect(recognise('TESCO PAY AT PUMP 4821').purpose).toBe('fuel');
    expect(recognise('TESCO STORES 4821').purpose).toBe('groceries');
  });
});

describe('money sent between people', () => {
  it.each([
    'ZELLE TO JOHN LEWIS',
    'Zelle payment to John Lewis JPM99a1b2c3d',
    'ZELLE FROM JOHN LEWIS ON 03/12 REF # PP0A1B2C3 TICKETS',
    'Zelle payment from JOHN LEWIS for "rent"; Conf# a1b2c3',
    'Zelle Transfer Conf# a1b2c3; John Lewis',
    'CASH APP*JOHN LEWIS 8005550100 CA',
    'Zelle: John Lewis',
    'VENMO *John Lewis',
  ])('is named after the person, never a shop, in %s', (text) => {
    expect(recognise(text)).toMatchObject({ merchant: null, written: { name: 'John Lewis' } });
  });

  it.each([
    ['ZELLE PAYMENT 48210', 'zelle'],
    ['CASH APP*CASH OUT', 'cash-app'],
    ['VENMO PAYMENT 1048210', 'venmo'],
  ])('is named after the service when %s names nobody', (text, id) => expect(merchantOf(text)).toBe(id));
});

describe('an unknown merchant', () => {
  it.each([
    ["SHELLEY'S BAKERY", "Shelley's Bakery"],
    ['SQ *BLUE HERON COFFEE Oakland CA', 'Blue Heron Coffee'],
    ['POS DEBIT CORNER DELI #12 SAN JOSE CA', 'Corner Deli'],
    ['CARD PAYMENT TO HOUSE OF TILES LTD,12.50 GBP ON 12-03-2025', 'House of Tiles'],
    ['VIR SEPA ATELIER DUPONT', 'Atelier Dupont'],
    ['SEPA-Dauerauftrag Hausverwaltung Nord', 'Hausverwaltung Nord'],
    ['Zettle_*Café Müller', 'Café Müller'],
    ['PAG*CasaDoOllerton', 'Casa Do Ollerton'],
    ['www.fernandfig.co.uk', 'Fernandfig'],
    ['ACME CORP PAYROLL PPD ID: 123456', 'Acme Corp Payroll'],
    ['NORTHWIND LABS LTD SALARY BGC', 'Northwind Labs'],
    ['Empfänger: Hausverwaltung Nord Kto/IBAN: DE00123456789 Buchungstext: Miete', 'Hausverwaltung Nord'],
    ['BILL PAYMENT VIA FASTER PAYMENT TO MILL LETTINGS REFERENCE RENT', 'Mill Lettings'],
    ['FASTER PAYMENTS RECEIPT REF.JUNE FROM NORTHWIND LABS', 'Northwind Labs'],
    ['J HARGREAVES RENT 14 ELM RD', 'J Hargreaves'],
    ['Καφές Αθήνα', 'Καφές Αθήνα'],
    ['კაფე თბილისი', 'კაფე თბილისი'],
    ['UPI/DR/482148214821/OLLERTON', 'Ollerton'],
    ['PayU S.A.\nPłatność BLIK 12.03.2025 Nr transakcji 4821 www.ollerton.pl', 'Ollerton'],
    ['ONLINE TRANSFER REF #IBABCDEFGH TO VISA XXXXXXXXXXXX4821 ON 12/07/25', 'Card 4821'],
  ])('gets a tidy name from %s', (text, name) => expect(recognise(text).written?.name).toBe(name));

  it.each(['ONLINE PAYMENT, THANK YOU', 'AUTOMATIC PAYMENT - THANK', 'Payment By Direct Debit'])(
    'is a card’s repayment when %s comes in',
    (text) => expect(recognise(text, { type: 'income' }).written?.name).toBe('Card repayment'),
  );

  it('keeps one key across store numbers, dates, case and processors', () => {
    const texts = [
      'CORNER DELI 0412',
      'SQ *Corner Deli',
      'POS 03/12 CORNER DELI #77 BRONX NY',
      'corner deli ltd',
    ];
    expect(texts.map((text) => recognise(text).written?.key)).toEqual(texts.map(() => '~cornerdeli'));
  });

  it.each(['', '12345678', '***'])('is nobody when the text is "%s"', (text) => {
    expect(recognise(text)).toEqual({ merchant: null, purpose: null, written: null });
  });

  it('always gets a name and a key that can be stored', () => {
    const { merchantKey, merchantName } = writableSchemas.transaction.shape;
    const text = fc.string({ unit: 'grapheme', maxLength: 300 }).map((made) => made.replaceAll('\0', ''));
    fc.assert(
      fc.property(text, (bankText) => {
        const { written } = recognise(bankText);
        expect(merchantKey.parse(written?.key ?? null)).toBe(written?.key ?? null);
        expect(merchantName.parse(written?.name ?? null)).toBe(written?.name ?? null);
      }),
    );
  });
});
