import { wordSet } from './words';

/** After these, a brand's name is part of a place: Hilton Head, Shell Beach, Walmart Drive. */
export const PLACE_ENDINGS = wordSet(`
  head beach point creek river valley lake island rock cove bay hill hills knob
  road rd street avenue ave drive dr lane ln blvd plaza pkwy
`);

/** These end a place's name too, but may also come straight after a brand: Shell Station, Hilton Park Lane. */
export const SITES = wordSet('st station stn park square sq green airport');

export const MALLS = wordSet(
  'westfield stockland mall dfo downtown uptown midtown cbd hbf hauptbahnhof gare centraal galleria passeio',
);

/** Trades that streets and towns are named after. */
export const LANDMARKS = wordSet('church school college university hospital county farm lodge');

/** Airports, campuses, and the UK's motorway services and their operators. They put their own name first. */
export const STOPOVERS = wordSet(`
  airport aeropuerto aeroport flughafen foodcourt hospital university autogrill ssp hmshost msa mwsa moto welcome welc
  abington annandale baldock beaconsfield birch birchanger blyth bridgwater burtonwood charnock cherwell
  chieveley clacket cobham corley cullompton doncaster donington exeter ferrybridge frankley gordano grantham
  gretna hartshead heston hopwood keele killington kinross knutsford lymm magor medway membury michaelwood
  mimms pagnell reading rivington rownhams sandbach sedgemoor southwaite stafford strensham tamworth tebay
  thurrock tibshelf toddington trowell wetherby woodall woolley
`);

/** After these, a trade word is part of an address: Market Street, College Road. */
export const STREETS = wordSet(
  'st street rd road ave avenue blvd lane ln drive sq square str strasse straat',
);

/** A word that begins an address, or a street's name written as one word. */
export const STREET_WORD =
  /^(?:ul|ulica|aleja|rua|av|avenida|rue|calle|viale|piazza|galeria)$|...(?:strasse|str|platz|allee|damm|straat|plein|gatan|vagen|torget|gata|veien|gade|vej|katu)$/;

const STATES = {
  us: `al ak az ar ca co ct de dc fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny nc nd
    oh ok or pa ri sc sd tn tx ut vt va wa wv wi wy`,
  ca: 'ab bc mb nb nl ns on pe qc sk',
  au: 'nsw ns vic vi qld ql wa sa tas ta act nt',
};

/** The countries that have a state or province with this code. */
export const COUNTRY_OF_STATE = new Map<string, string[]>();
for (const [country, states] of Object.entries(STATES)) {
  for (const state of wordSet(states))
    COUNTRY_OF_STATE.set(state, [...(COUNTRY_OF_STATE.get(state) ?? []), country]);
}

/** Each country's two letters, then the other codes that banks write for it. Codes that are words are left out. */
const CODES = `us usa, gb uk gbr eng lnd, ie irl, de deu, fr fra, es esp, it ita, nl nld, be bel, at aut, ch che, pl pol, pt prt,
  se swe, no nor, dk dnk, fi fin, cz cze, hu hun, ro rou, gr grc, hr hrv, lu lux, cy cyp, tr tur, ca can, au aus, nz nzl,
  br bra, mx mex, za zaf, jp jpn, sg sgp, th tha, lt ltu, lv lva, ee est, sk svk, si svn, bg bgr, mt mlt, is isl, ua ukr,
  rs srb, cn chn, hk hkg, tw twn, kr kor, in ind, id idn, my mys, ph phl, vn vnm, ae are, il isr, eg egy, ma mar,
  ar arg, cl chl, co col, pe per, uy ury, cr cri, np npl, lk lka, kh khm, fj fji, pk pak, bd bgd, qa qat, mv mdv, ng nga,
  tz tza, ec ecu, gt gtm, bb brb, bs bhs`;
const WORDS = wordSet(
  'it be at no is in id my si ee co ma il ar pe sk mt lt rs cr np lk kh fj pk bd qa mv ng tz ec gt bb bs est are mar per col',
);

/** The currencies of one country, which a payment abroad names beside its amount. */
export const CURRENCIES = wordSet(
  'gbp cad aud nzd chf sek nok dkk pln czk huf ron isk jpy cny hkd twd krw sgd myr thb idr vnd inr aed zar mxn brl',
);

export const COUNTRY_CODES: ReadonlyMap<string, string> = new Map([
  ...CODES.split(',').flatMap((line) => {
    const codes = [...wordSet(line)];
    return codes.filter((code) => !WORDS.has(code)).map((code) => [code, codes[0]!] as const);
  }),
  ...[...wordSet(STATES.ca)].filter((state) => state !== 'ab').map((state) => [`${state}ca`, 'ca'] as const),
  // Some banks join the state to the country: "ORUS", "NSWAU".
  ...[...wordSet(STATES.us)].map((state) => [`${state}us`, 'us'] as const),
  ...[...wordSet(STATES.au)].map((state) => [`${state}au`, 'au'] as const),
]);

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
  luton walsall wolverhampton solihull swindon plymouth portsmouth norwich ipswich swansea dundee croydon
  watford northampton peterborough bournemouth sunderland middlesbrough stockport blackpool dortmund bochum
  mannheim karlsruhe augsburg salzburg montpellier rennes grenoble zaragoza murcia alicante valladolid
  indianapolis milwaukee albuquerque tucson tulsa omaha memphis louisville cincinnati honolulu
`);

/** The first and the last words of US cities that have two. */
export const CITY_STARTS = wordSet(
  'san santa los las new fort ft st saint el north south east west palo long',
);
export const CITY_ENDS = wordSet(
  'city beach park springs falls heights ridge hills valley view worth rapids',
);
