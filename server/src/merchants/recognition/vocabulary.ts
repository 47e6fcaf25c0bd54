import { wordSet } from './words';

/** Words that follow a name without saying anything about whose it is. */
export const FILLER = wordSet(`
  com co net org uk us usa gb gbr de fr es it nl be ie at ch pl eu europe intl
  plc ltd limited inc corp gmbh ag se sa sas sarl bv nv ab spa srl
  store stores superstore supermarket online web internet app fil filiale sagt danke
  purchase card payment payments pmt pymt bill billing billpay withdrawal debit subscription recurring refund order autopay
  des ppd id ref on cd dd clp cpm bcc
`);

/** Trades that no catalogue merchant adds to its name, such as the "dental" in "Best Buy Dental". */
export const NO_CHAIN = 'No chain';
/** The category of banks and payment services. */
export const FINANCE = 'Finance';

const TRADES: Record<string, string> = {
  'Eating out': `cafe caffe coffee bakery bakers deli diner grill bar pub tavern restaurant ristorante
    restaurante bistro brasserie kitchen pizza pizzeria sushi burger burgers bbq taqueria cantina takeaway
    chippy kebab catering brewing brewery winery lounge steakhouse seafood donuts bagels tearoom tandoori
    shack`,
  Travel: 'hotel hotels motel inn resort hostel lodge guesthouse tours travel cruises',
  Transport: 'taxi taxis cab cabs parking motors auto tire tyres towing',
  Health: 'pharmacy chemist apotheke pharmacie optical opticians medical fitness gym yoga',
  Leisure: 'cinema theatre theater museum golf arena casino festival',
  Groceries: 'grocery butchers liquor liquors farm',
  Shopping:
    'boutique gifts jewelry jewellers florist flowers furniture books shoes antiques gallery hardware tile tiles carpet carpets flooring',
  Fuel: 'fuels',
  Bills: 'insurance',
  [FINANCE]: 'bank loan loans mortgage finance financial savings',
  [NO_CHAIN]: `atm plumbing heating roofing electrical construction builders contractors landscaping lawn
    cleaning cleaners laundry conditioning pest salon barber barbers hair nails beauty tattoo massage dental
    dentist dentistry clinic chiropractic hospital vet veterinary church school academy college university
    nursery daycare realty properties property apartments estates lettings law solicitors consulting
    accounting associates foundation council county township photography studio studios funeral kennels
    storage movers repair repairs rentals`,
};

/** For each word that names a trade, the category that the trade belongs to. */
export const TRADE_OF: ReadonlyMap<string, string> = new Map(
  Object.entries(TRADES).flatMap(([category, words]) => [...wordSet(words)].map((word) => [word, category])),
);

/** After these, a brand's name is part of a place: Hilton Head, Shell Beach, Walmart Drive. */
export const PLACE_ENDINGS = wordSet(`
  head beach point creek river valley lake island rock cove bay hill hills knob
  road rd street avenue ave drive dr lane ln blvd plaza pkwy
`);

/** A brand named after one of these is a memo, a landmark or a surname, not the party that was paid. */
export const ASIDES = wordSet(
  'atm cash transfer xfer from to for near opp behind next at by via fee mr mrs miss herr frau mme mlle',
);

/** Categories whose branches are named after a place, which may come before the brand. */
export const HAS_BRANCHES: ReadonlySet<string | null> = new Set(['Eating out', 'Groceries', 'Fuel']);

/** A supermarket's filling station. */
export const FUEL_WORDS = wordSet('petrol petro pfs fuel gas pump tankstelle carburant essence dac');

export const US_STATES = wordSet(`
  al ak az ar ca co ct de dc fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny nc nd
  oh ok or pa ri sc sd tn tx ut vt va wa wv wi wy
`);

export const COUNTRIES = wordSet(`
  us usa uk gb gbr ie irl deu fr fra es esp ita nl nld bel aut pl pol pt prt swe lu lux
`);

/** Large cities with one-word names that banks often append. */
export const CITIES = wordSet(`
  london birmingham manchester liverpool leeds sheffield bristol glasgow edinburgh cardiff belfast newcastle
  nottingham leicester coventry southampton brighton oxford cambridge aberdeen dublin cork galway
  berlin hamburg munchen muenchen koln koeln frankfurt stuttgart dusseldorf duesseldorf leipzig dresden
  bremen hannover nurnberg wien graz zurich geneve basel paris marseille lyon toulouse nantes bordeaux lille
  strasbourg madrid barcelona valencia sevilla bilbao malaga lisboa porto roma milano napoli torino bologna
  firenze amsterdam rotterdam utrecht eindhoven groningen bruxelles brussel antwerpen gent luxembourg
  stockholm goteborg oslo kobenhavn helsinki warszawa krakow wroclaw praha budapest
  chicago houston phoenix philadelphia dallas austin seattle denver boston atlanta miami portland brooklyn
  minneapolis nashville detroit baltimore orlando tampa sacramento pittsburgh cupertino
`);

/** The first and the last words of US cities that have two. */
export const CITY_STARTS = wordSet(
  'san santa los las new fort ft st saint el north south east west palo long',
);
export const CITY_ENDS = wordSet(
  'city beach park springs falls heights ridge hills valley view worth rapids',
);
