import { sectorOf, type Sector } from './sectors';
import { tradeOfWord } from './trades';
import { wordSet } from './words';

/** Words that follow a name without saying anything about whose it is. */
export const FILLER = wordSet(`
  com co net org uk us usa gb gbr de fr es it nl be ie at ch pl eu europe intl
  plc ltd limited inc corp gmbh ag se sa sas sarl bv nv ab spa srl
  store stores superstore kiosk online web internet app fil filiale sagt danke dankt
  purchase card payment payments pmt pmts pymt pymts bill billing billpay withdrawal debit subscription recurring refund order autopay payroll
  topup des ppd id ref on cd dd clp cpm bcc bpy pac pty ltda llc ca au aus nz br canada australia kg ohg sp nr no
  crd ach ct qps qp ecomm ecom mktp sco as asa oy aps sl sau nordic norge sverige polska nederland brasil
`);

/** What a chain calls a part of itself. An ordinary word followed by one of these may still be anybody. */
export const DIVISIONS = wordSet(`
  retail direct express market office shop digital media mobile wireless services svcs ads advertising group
  holdings international america ireland deutschland france espana italia
`);

/** These follow a brand in the name of its company. */
export const CORPORATE = wordSet(
  'labs products distribution publishing technologies systems software brands',
);

/** What a chain calls a kind of branch: Tesco Extra, Carrefour City. */
export const FORMATS = wordSet(`
  extra local metro city central centre center super hyper hiper mini maxi plus go to contact daily fresh xl select
  supercenter neighborhood warehouse factory home kids
`);

const OFTEN_CUT = [
  ...wordSet(`
    online limited ptyltd corporation company australia america international ireland deutschland stores services
    holdings industries payments subscription membership marketplace enterprises canada entertainment
  `),
];

/** What is left of such a word where the bank's field ended: "ONLI", "PTYL". */
export const isCutFiller = (word: string): boolean =>
  word.length > 2 && OFTEN_CUT.some((whole) => whole.startsWith(word));

export const COMPANY_FORMS = wordSet('ltd limited llc inc gmbh pty ltda');

/**
 * Words that show a name to be another firm's than a chain's, besides those of `trade-words/sure.csv`. `none` has the
 * trades that no chain adds to its name, such as the "dental" in "Best Buy Dental". Those of `other` may follow
 * a distinctive name: Adobe Systems, Starbucks University.
 */
const TRADES: Partial<Record<Sector | 'other', string>> = {
  eating_out: `cafe caffe coffee bakery bakers deli diner grill bar pub tavern restaurant ristorante
    restaurante bistro brasserie kitchen pizza pizzeria sushi burger burgers bbq taqueria cantina takeaway
    chippy kebab catering brewing brewery winery lounge steakhouse seafood donuts bagels tearoom tandoori
    shack`,
  travel: 'hotel hotels motel inn inns suites resort hostel lodge guesthouse tours travel cruises',
  transport: 'taxi taxis cab cabs parking motors auto tire tyres towing bus trains',
  health: 'pharmacy chemist apotheke pharmacie optical opticians medical fitness gym yoga',
  leisure: 'cinema theatre theater museum golf arena casino festival',
  groceries: 'grocery supermarket wholesale butchers liquor liquors farm',
  shopping:
    'boutique gifts jewelry jewellers florist flowers furniture books shoes antiques gallery hardware tile tiles carpet carpets flooring games',
  fuel: 'fuels',
  bills: 'insurance',
  finance: 'bank loan loans mortgage finance financial savings',
  none: `atm plumbing heating roofing electrical construction builders contractors landscaping lawn
    cleaning cleaners laundry conditioning pest salon barber barbers hair nails beauty tattoo massage dental
    dentist dentistry clinic chiropractic vet veterinary church school academy
    nursery daycare realty properties property apartments estates lettings law solicitors consulting
    accounting associates foundation council county township photography studio studios funeral kennels
    storage movers repair repairs rentals`,
  other: `technologies technology systems solutions scientific laboratories engineering industries industrial
    manufacturing mfg supply supplies uniforms printing signs publishing hospital college university`,
};

const SECTOR_OF_TRADE: ReadonlyMap<string, string> = new Map(
  Object.entries(TRADES).flatMap(([sector, words]) => [...wordSet(words)].map((word) => [word, sector])),
);

/** The sector of the trade that a word names. */
export function sectorNamed(word: string): Sector | 'other' | undefined {
  const listed = SECTOR_OF_TRADE.get(word) as Sector | 'other' | undefined;
  const trade = listed ? undefined : tradeOfWord(word);
  return trade ? sectorOf(trade) : listed;
}

/** A brand named after one of these is a memo, a landmark or a surname, not the party that was paid. */
export const ASIDES = wordSet(
  'atm cash transfer xfer from to for near opp behind next at by via fee mr mrs miss herr frau mme mlle',
);

/** Sectors whose branches are named after a place, which may come before the brand. */
export const HAS_BRANCHES: ReadonlySet<Sector> = new Set(['eating_out', 'groceries', 'fuel']);

/** A supermarket's filling station. */
export const FUEL_WORDS = wordSet(
  'petrol petro pfs fuel gas pump tankstelle carburant essence dac gasoline posto tank',
);

/** Only a filling station writes these, so they settle what an ordinary word like "Marathon" means. */
export const FILLING_STATIONS = wordSet('sstn fstn petrol filling tankstelle gasolinera');

const STATION =
  'e s es ee ss eess est estac estacion de ser serv servic servicio service station gasolinera tankstelle posto auto stacja paliw';
const SHOP = 'tienda magasin negozio loja lojas sklep';

/** For each sector, the words that announce a branch: "HOTEL IBIS", "E.S. SHELL", "TIENDA NIKE". */
export const OUTLET_WORDS: ReadonlyMap<Sector, ReadonlySet<string>> = new Map([
  ['fuel', wordSet(STATION)],
  [
    'groceries',
    wordSet(
      `${STATION} ${SHOP} supermercado supermercados superm sup hipermercado supermarche supermercato hiper centre`,
    ),
  ],
  ['travel', wordSet('hotel hotels grand suite')],
  ['shopping', wordSet(SHOP)],
  ['bills', wordSet(SHOP)],
]);

/** Titles, and common given names that are not also towns. Beside one, a brand is a surname. */
export const GIVEN_NAMES = wordSet(`
  mr mrs miss dr adam alan alex alice amanda amy ana andrea andreas andrew angela ann anna anne anthony barbara
  ben brian carlos carmen carol catherine chris christine christopher claire claudia daniel david deborah
  edward elena emily emma eric eva francesca gary giulia giuseppe hannah hans helen ian isabel jack james jane
  janet jason javier jean jennifer jessica joao john jonathan jose joseph joshua juan julia julie karen kate
  kevin laura linda lisa luca lucy luis manuel marco margaret maria marie mark mary matthew melissa michael
  michelle monika nancy nicole oliver olivia patricia patrick paul pedro peter petra pierre rachel rebecca
  richard robert ryan sabine sam sandra sara sarah simon sophie stefan stephen steve steven susan thomas tom
  william
`);

/** These join the words of a name. */
export const SMALL_WORDS = wordSet(
  'of the and for on in at to by de la le du des del di da dos das el en et und von van am im',
);
