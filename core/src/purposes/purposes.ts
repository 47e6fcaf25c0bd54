// A purpose is what money was for, in terms that every ledger shares. Merchants have fine ones ("cafe"), and
// categories have one of any breadth ("food"). Each lists the broader purposes that may stand in for it, in
// order of preference, so that a cafe lands in Coffee, else in Eating out, else in Food.

/** Money out, money in, or money moved between the user's own pockets. */
export type PurposeKind = 'expense' | 'income' | 'transfer';

interface Facts<Broader extends string> {
  kind: PurposeKind;
  /** Also the name of a new category for it. */
  label: string;
  icon: string;
  broader: readonly Broader[];
}

const ofKind =
  (kind: PurposeKind) =>
  <const Broader extends string = never>(
    label: string,
    icon: string,
    ...broader: Broader[]
  ): Facts<NoInfer<Broader>> => ({ kind, label, icon, broader });
const spent = ofKind('expense');
const earned = ofKind('income');
const moved = ofKind('transfer');

const TABLE = {
  food: spent('Food', 'food'),
  groceries: spent('Groceries', 'cart', 'food'),
  bakery: spent('Bakery', 'baguette', 'groceries', 'food', 'eating_out'),
  alcohol: spent('Drink', 'bottle-wine', 'groceries', 'food'),
  eating_out: spent('Eating out', 'silverware-fork-knife', 'food'),
  restaurant: spent('Restaurants', 'silverware-variant', 'eating_out', 'food'),
  cafe: spent('Coffee', 'coffee', 'eating_out', 'food'),
  takeaway: spent('Takeaways', 'food-takeout-box', 'eating_out', 'food'),
  bar: spent('Pubs and bars', 'glass-cocktail', 'eating_out', 'leisure', 'food'),

  transport: spent('Transport', 'bus', 'travel'),
  public_transport: spent('Public transport', 'train', 'transport', 'travel'),
  taxi: spent('Taxis', 'taxi', 'transport', 'travel'),
  car: spent('Car', 'car', 'transport', 'travel'),
  fuel: spent('Fuel', 'gas-station', 'car', 'transport', 'travel'),
  parking: spent('Parking and tolls', 'parking', 'car', 'transport', 'travel'),

  travel: spent('Travel', 'airplane'),
  flights: spent('Flights', 'airplane-takeoff', 'travel', 'transport'),
  lodging: spent('Lodging', 'bed', 'travel'),
  car_hire: spent('Car hire', 'car-key', 'travel', 'car', 'transport'),

  shopping: spent('Shopping', 'shopping', 'supplies'),
  marketplace: spent('Online shopping', 'package-variant-closed', 'shopping', 'supplies'),
  clothes: spent('Clothes', 'tshirt-crew', 'shopping'),
  electronics: spent('Electronics', 'laptop', 'shopping', 'supplies'),
  home: spent('Home and furniture', 'sofa', 'shopping', 'housing', 'supplies'),
  repairs: spent('Repairs', 'hammer-wrench', 'home', 'housing', 'shopping', 'supplies'),
  books: spent('Books', 'book-open-variant', 'shopping', 'leisure', 'education', 'supplies'),
  gifts: spent('Gifts', 'gift', 'shopping'),
  pets: spent('Pets', 'paw', 'shopping'),
  vet: spent('Vet', 'dog', 'pets', 'health'),
  children: spent('Children', 'baby-carriage', 'other'),
  toys: spent('Toys', 'teddy-bear', 'children', 'shopping'),
  childcare: spent('Childcare', 'baby-face', 'children', 'education', 'bills'),
  education: spent('Education', 'school', 'bills'),

  housing: spent('Housing', 'home'),
  rent: spent('Rent', 'home-city', 'housing', 'workspace', 'bills'),
  mortgage: spent('Mortgage', 'home-percent', 'housing', 'loan', 'bills'),
  bills: spent('Bills', 'flash'),
  utilities: spent('Utilities', 'lightbulb', 'bills', 'housing', 'workspace'),
  energy: spent('Energy', 'lightning-bolt', 'utilities', 'bills', 'housing', 'workspace'),
  water: spent('Water', 'water', 'utilities', 'bills', 'housing', 'workspace'),
  phone: spent('Phone and internet', 'cellphone', 'utilities', 'bills', 'subscriptions', 'workspace'),
  council_tax: spent('Council tax', 'town-hall', 'bills', 'utilities', 'housing', 'tax'),
  insurance: spent('Insurance', 'shield-check', 'bills'),
  loan: spent('Loans', 'hand-coin', 'bills'),

  subscriptions: spent('Subscriptions', 'autorenew', 'software', 'bills'),
  streaming: spent('Streaming', 'television-play', 'subscriptions', 'leisure', 'bills', 'software'),
  software: spent('Software', 'application-cog', 'subscriptions', 'bills'),
  news: spent('News', 'newspaper', 'subscriptions', 'books', 'leisure'),

  health: spent('Health', 'heart-pulse'),
  pharmacy: spent('Pharmacy', 'pill', 'health', 'personal_care', 'shopping'),
  doctor: spent('Doctors and dentists', 'stethoscope', 'health'),
  personal_care: spent('Personal care', 'content-cut', 'health', 'shopping'),
  fitness: spent('Sport and fitness', 'dumbbell', 'health', 'leisure'),

  leisure: spent('Leisure', 'ticket'),
  entertainment: spent('Cinema and events', 'movie-open', 'leisure'),
  games: spent('Games', 'gamepad-variant', 'leisure', 'shopping'),
  gambling: spent('Betting and lottery', 'dice-multiple', 'leisure'),

  supplies: spent('Supplies', 'package-variant', 'shopping'),
  postage: spent('Postage', 'email-fast', 'supplies', 'shopping'),
  workspace: spent('Workspace', 'office-building', 'bills'),
  advertising: spent('Marketing', 'bullhorn', 'other'),
  services: spent('Professional services', 'account-tie', 'bills'),

  cash: spent('Cash', 'cash'),
  fees: spent('Fees', 'percent', 'bills'),
  interest_charged: spent('Interest', 'percent-box', 'fees', 'loan', 'bills'),
  tax: spent('Tax', 'bank', 'bills'),
  government: spent('Fines and permits', 'gavel', 'fees', 'tax', 'bills'),
  charity: spent('Charity', 'hand-heart', 'gifts', 'other'),
  /** Nothing is suggested for it, except that a category named so takes the purposes that list it. */
  other: spent('Other', 'dots-horizontal'),

  other_income: earned('Other income', 'cash-plus'),
  pay: earned('Salary', 'briefcase', 'other_income'),
  client_work: earned('Client work', 'handshake', 'sales', 'other_income'),
  sales: earned('Sales', 'storefront', 'client_work', 'other_income'),
  interest: earned('Interest and dividends', 'chart-line', 'other_income'),
  benefits: earned('Benefits and pension', 'bank-check', 'other_income'),
  refund: earned('Refunds', 'cash-refund', 'other_income'),
  contributions: earned('Contributions', 'account-cash', 'other_income'),

  card_issuer: moved('Card repayments', 'credit-card'),
  savings: moved('Savings', 'piggy-bank'),
  broker: moved('Investments', 'finance', 'savings'),
  /** A wallet's top-up, an owner's drawings, or any other move to an account of one's own. */
  own_account: moved('Transfers', 'swap-horizontal'),
};

export type Purpose = keyof typeof TABLE;

export const PURPOSES: Record<Purpose, Facts<Purpose>> = TABLE;
export const PURPOSE_IDS = Object.keys(TABLE) as [Purpose, ...Purpose[]];

/** The purpose itself, then those that may stand in for it. */
export function purposeChain(purpose: Purpose): readonly Purpose[] {
  return [purpose, ...PURPOSES[purpose].broader];
}
