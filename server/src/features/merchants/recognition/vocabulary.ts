import { wordSet } from './words';

/** Words that follow a name without saying anything about whose it is. */
export const FILLER = wordSet(`
  com co net org uk us usa gb gbr de fr es it nl be ie at ch pl eu europe intl
  plc ltd limited inc corp gmbh ag se sa sas sarl bv nv ab spa srl
  store stores superstore kiosk online web internet app fil filiale sagt danke
  purchase card payment payments pmt pymt bill billing billpay withdrawal debit subscription recurring refund order autopay
  topup des ppd id ref on cd dd clp cpm bcc
`);

/** What a chain calls a part of itself. An ordinary word followed by one of these may still be anybody. */
export const DIVISIONS = wordSet(`
  retail direct express market office shop digital media mobile wireless services svcs ads advertising group
  holdings international america ireland deutschland france espana italia
`);

export const COMPANY_FORMS = wordSet('ltd limited llc inc');

/** Trades that no catalogue merchant adds to its name, such as the "dental" in "Best Buy Dental". */
export const NO_CHAIN = 'No chain';
/** The category of banks and payment services. */
export const FINANCE = 'Finance';

const TRADES: Record<string, string> = {
  'Eating out': `cafe caffe coffee bakery bakers deli diner grill bar pub tavern restaurant ristorante
    restaurante bistro brasserie kitchen pizza pizzeria sushi burger burgers bbq taqueria cantina takeaway
    chippy kebab catering brewing brewery winery lounge steakhouse seafood donuts bagels tearoom tandoori
    shack`,
  Travel: 'hotel hotels motel inn inns suites resort hostel lodge guesthouse tours travel cruises',
  Transport: 'taxi taxis cab cabs parking motors auto tire tyres towing bus trains',
  Health: 'pharmacy chemist apotheke pharmacie optical opticians medical fitness gym yoga',
  Leisure: 'cinema theatre theater museum golf arena casino festival',
  Groceries: 'grocery supermarket wholesale butchers liquor liquors farm',
  Shopping:
    'boutique gifts jewelry jewellers florist flowers furniture books shoes antiques gallery hardware tile tiles carpet carpets flooring games',
  Fuel: 'fuels',
  Bills: 'insurance',
  [FINANCE]: 'bank loan loans mortgage finance financial savings',
  [NO_CHAIN]: `atm plumbing heating roofing electrical construction builders contractors landscaping lawn
    cleaning cleaners laundry conditioning pest salon barber barbers hair nails beauty tattoo massage dental
    dentist dentistry clinic chiropractic vet veterinary church school academy
    nursery daycare realty properties property apartments estates lettings law solicitors consulting
    accounting associates foundation council county township photography studio studios funeral kennels
    storage movers repair repairs rentals`,
  // Unlike those above, these may follow a distinctive name: Adobe Systems, Starbucks University.
  Other: `technologies technology systems solutions scientific laboratories engineering industries industrial
    manufacturing mfg supply supplies uniforms printing signs publishing hospital college university`,
};

/** For each word that names a trade, the category that the trade belongs to. */
export const TRADE_OF: ReadonlyMap<string, string> = new Map(
  Object.entries(TRADES).flatMap(([category, words]) => [...wordSet(words)].map((word) => [word, category])),
);

/** A brand named after one of these is a memo, a landmark or a surname, not the party that was paid. */
export const ASIDES = wordSet(
  'atm cash transfer xfer from to for near opp behind next at by via fee mr mrs miss herr frau mme mlle',
);

/** Categories whose branches are named after a place, which may come before the brand. */
export const HAS_BRANCHES: ReadonlySet<string | null> = new Set(['Eating out', 'Groceries', 'Fuel']);

/** A supermarket's filling station. */
export const FUEL_WORDS = wordSet('petrol petro pfs fuel gas pump tankstelle carburant essence dac');

/** Only a filling station writes these, so they settle what an ordinary word like "Marathon" means. */
export const FILLING_STATIONS = wordSet('sstn fstn petrol filling tankstelle gasolinera');

const STATION =
  'e s es ee ss eess est estac estacion de ser serv servic servicio service station gasolinera tankstelle';
const SHOP = 'tienda magasin negozio';

/** For each category, the words that announce a branch: "HOTEL IBIS", "E.S. SHELL", "TIENDA NIKE". */
export const OUTLET_WORDS: ReadonlyMap<string | null, ReadonlySet<string>> = new Map([
  ['Fuel', wordSet(STATION)],
  ['Groceries', wordSet(`${STATION} ${SHOP} supermercado supermarche supermercato hiper centre`)],
  ['Travel', wordSet('hotel hotels grand suite')],
  ['Shopping', wordSet(SHOP)],
  ['Bills', wordSet(SHOP)],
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
