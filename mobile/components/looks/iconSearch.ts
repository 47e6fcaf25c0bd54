import { foldText } from '@cashflow/core/text/fold';

/** The icons offered before any search, each with the words that people look for it by. */
const KEYWORDS: Record<string, string> = {
  wallet: 'money everyday personal',
  home: 'house rent mortgage housing',
  briefcase: 'work job salary business',
  airplane: 'travel flight trip holiday vacation',
  cart: 'groceries supermarket food',
  'silverware-fork-knife': 'restaurant eating out dinner lunch food',
  coffee: 'cafe tea drink',
  pizza: 'takeaway delivery food',
  'bread-slice': 'bakery food',
  'glass-cocktail': 'bar drinks night alcohol',
  beer: 'pub drinks alcohol',
  'cake-variant': 'birthday party sweets',
  bus: 'transport commute',
  train: 'transport rail commute',
  car: 'transport auto vehicle',
  taxi: 'transport cab ride',
  bike: 'bicycle cycling',
  'gas-station': 'fuel petrol diesel',
  'ev-station': 'charging electric',
  parking: 'car',
  shopping: 'bag clothes',
  'tshirt-crew': 'clothes clothing fashion',
  'shoe-sneaker': 'shoes clothes',
  gift: 'present birthday christmas',
  sofa: 'furniture',
  'hammer-wrench': 'repairs diy maintenance',
  broom: 'cleaning',
  'washing-machine': 'laundry appliances',
  flower: 'garden plants',
  flash: 'bills electricity power energy utilities',
  water: 'bills utilities',
  fire: 'heating gas bills',
  wifi: 'internet broadband',
  cellphone: 'mobile phone',
  autorenew: 'subscriptions recurring',
  television: 'streaming tv',
  'heart-pulse': 'health doctor medical',
  pill: 'pharmacy medicine health',
  tooth: 'dentist health',
  glasses: 'optician',
  dumbbell: 'gym fitness sport',
  soccer: 'football sport',
  'content-cut': 'haircut barber hairdresser',
  lipstick: 'beauty cosmetics',
  ticket: 'leisure events entertainment',
  movie: 'cinema film entertainment',
  music: 'concert',
  'gamepad-variant': 'games gaming',
  'book-open-variant': 'books reading',
  palette: 'art hobby hobbies',
  camera: 'photo activities sightseeing',
  bed: 'hotel lodging accommodation',
  beach: 'holiday vacation',
  tent: 'camping',
  'bag-suitcase': 'luggage trip travel',
  'baby-carriage': 'children kids childcare',
  school: 'education tuition university',
  paw: 'pets dog cat vet',
  'account-group': 'family shared friends',
  ring: 'wedding',
  'hand-heart': 'charity donation giving',
  'shield-check': 'insurance',
  bank: 'tax government loan',
  'credit-card': 'debt payment',
  percent: 'fees interest',
  'piggy-bank': 'savings fund',
  'chart-line': 'investments dividends stocks pension',
  cash: 'money withdrawal atm',
  'cash-plus': 'income bonus',
  'cash-refund': 'refunds',
  'account-cash': 'contributions allowance',
  handshake: 'client freelance',
  storefront: 'shop sales',
  laptop: 'computer equipment electronics',
  'application-cog': 'software apps',
  'office-building': 'workspace',
  'package-variant': 'supplies shipping postage',
  bullhorn: 'marketing advertising',
  'account-hard-hat': 'contractors builder renovation',
  receipt: 'invoice bill',
  notebook: 'ledger',
  star: 'favourite',
  tag: 'label',
  'dots-horizontal': 'other miscellaneous',
};

const MOST_MATCHES = 120;

/** Matches among the everyday icons come first, then the rest of the font's, shortest name first. */
export function searchIcons(search: string, allIcons: readonly string[]): string[] {
  const words = foldText(search)
    .split(/[\s-]+/)
    .filter(Boolean);
  const matches = (icon: string): boolean => {
    const text = ` ${icon.replaceAll('-', ' ')} ${KEYWORDS[icon] ?? ''}`;
    return words.every((word) => text.includes(` ${word}`));
  };
  const everyday = Object.keys(KEYWORDS).filter(matches);
  if (words.length === 0) return everyday;
  const others = allIcons.filter((icon) => !icon.endsWith('-outline') && matches(icon));
  return [...new Set([...everyday, ...others.sort((a, b) => a.length - b.length)])].slice(0, MOST_MATCHES);
}
