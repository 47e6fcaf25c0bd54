import type { Purpose } from '@cashflow/core/purposes/purposes';
import { isListed } from '../merchantList';
import { isOfTown, namesOwnCompany, namesOwnTrade, nameStops } from './context';
import {
  billerAtStart,
  isBiller,
  isUnmistakable,
  merchantAbbreviated,
  merchantAfterCode,
  merchantAfterNumber,
  merchantAtStart,
  merchantBeforeDash,
  SHORT_WORD,
} from './matchAtStart';
import { merchantAtAddress, merchantCutOff, merchantWithin } from './matchWithin';
import { COLLECTOR } from './processors';
import { isNearSector, sectorOf } from './sectors';
import { sells, type Seller } from './seller';
import { isOrdinaryName, sightingsAt, tradesIn, type Scene, type Sighting } from './sightings';
import type { TradeGuesser } from './tradeGuesser';
import { sureTrades } from './trades';
import { COMPANY_FORMS, DIVISIONS, FILLER, FUEL_WORDS } from './vocabulary';
import { withHumpsApart, wordsOf } from './words';
import type { Unwrapped } from './wrapping';

// Which merchant of the catalogue was paid, and for what.

interface Given {
  text: string;
  unwrapped: Unwrapped;
}

/** A friend's request to be paid back comes in the name of their bank. */
const PAYMENT_REQUEST = /betaalverzoek|payment request/;
/** What the words after a bank's name say that it was paid for. */
const BANK_PRODUCTS: [RegExp, Purpose][] = [
  [/^(?:\w+ ){0,3}(?:mortg\w*|mtg\w*|home (?:loan|lending))\b/, 'mortgage'],
  [/^(?:\w+ ){0,3}(?:loans?|ln|auto (?:fin\w*|carpay|directpay)|pl pymt)\b/, 'loan'],
  [
    /^(?:\w+ ){0,3}(?:credit ?)?(?:cards?|crd|cc|visa|mc|masterc\w+|platin\w*)\b(?! \d)|\bvsa\b/,
    'card_issuer',
  ],
];
const OWN_TRANSFER = /\b(?:\w*transfer|\w*trnsfr|xfer|acctverify|top ?up|cash ?out|add cash)\b/;
/** How far from a name its other words are looked for. */
const NEARBY = 2;
const LONGEST_FIRM = 6;
const ONLINE: ReadonlySet<Purpose | null> = new Set(['games', 'streaming', 'marketplace']);
const LENT_OR_INSURED: ReadonlySet<Purpose | undefined> = new Set(['mortgage', 'loan', 'insurance']);

/** Regional cafés and restaurants do use the card readers of small businesses. */
const isSmallChain = ({ alias: { merchant, sector, strictness }, isPartial }: Sighting): boolean =>
  !!merchant.isRegional && sector === 'eating_out' && strictness === 'leading' && !isPartial;

/** Shopify's code stands before large web shops too. */
const isWebShop = (scene: Scene, { alias, end }: Sighting, processor: string | null): boolean =>
  /^sp\b/i.test(processor ?? '') &&
  !alias.merchant.isIndexed &&
  alias.length > SHORT_WORD &&
  !isOrdinaryName(scene, alias) &&
  (nameStops(scene, end) || namesOwnCompany(scene, alias, end));

/** Brazil's readers also take payments on the web, and then the firm's name is all that the text has. */
const isOnline = ({ words }: Scene, { alias: { merchant, strictness }, end, isPartial }: Sighting): boolean =>
  ONLINE.has(merchant.purpose) &&
  strictness !== 'qualified' &&
  !merchant.isIndexed &&
  !isPartial &&
  end === words.length;

/** Whoever has one early in their name is no person. */
const hasLegalForm = ({ words, firstNames }: Scene): boolean =>
  !firstNames.has(words[0]) && words.slice(1, LONGEST_FIRM).some((word) => COMPANY_FORMS.has(word));

/** A firm that was paid by a transfer, as people are. */
function merchantSentTo(scene: Scene): Sighting | undefined {
  const isFirstName = scene.firstNames.has(scene.words[0]);
  const isWholeName = ({ alias, end, isPartial }: Sighting): boolean =>
    !isFirstName && !isPartial && !alias.merchant.isIndexed && nameStops(scene, end);
  const isFollowedByName = (end: number): boolean =>
    end === scene.words.length - 1 &&
    (/^\p{L}$/u.test(scene.words[end]!) || scene.firstNames.has(scene.words[end]));
  // Italo Ferraz is not the railway, nor "HYATT C" the hotel.
  const isPersons = ({ alias, end }: Sighting): boolean =>
    alias.wordCount === 1 && ((isFirstName && !nameStops(scene, end)) || isFollowedByName(end));
  return merchantAtStart(
    scene,
    (each) => !isPersons(each) && (isUnmistakable(each) || isBiller(scene, each) || isWholeName(each)),
  );
}

/**
 * "GOOGLE *Some App" is a purchase from Google, but "PAYPAL *Some Shop" is not one from PayPal, nor is
 * "MS* Some Shop" one from M&S.
 */
function platformIn(scene: Scene, processor: string | null): Sighting | undefined {
  const isPlatform = ({ alias, end }: Sighting): boolean =>
    alias.sector !== 'finance' && !alias.merchant.isIndexed && (end >= alias.wordCount || alias.length > 2);
  return processor === null
    ? undefined
    : merchantAtStart({ ...scene, words: wordsOf(processor) }, isPlatform);
}

function merchantPaid(scene: Scene, { unwrapped }: Given): Sighting | undefined {
  const { seller: text, processor, payee } = unwrapped;
  if (payee === 'person') return undefined;
  if (payee === 'nobody') return merchantAtStart(scene) ?? platformIn(scene, processor);
  if (payee === 'seldom a chain')
    return merchantAtStart(
      scene,
      (each) =>
        (isUnmistakable(each) && each.alias.merchant.purpose !== 'insurance') ||
        isSmallChain(each) ||
        isWebShop(scene, each, processor) ||
        (scene.region.countries[0] === 'br' && isOnline(scene, each)),
    );
  if (payee === 'often a person' && !hasLegalForm(scene)) return merchantSentTo(scene);
  const platform = platformIn(scene, processor);
  const seller = merchantAtStart(scene, ({ alias }) => !platform || !alias.merchant.isIndexed);
  return (
    seller ??
    platform ??
    (unwrapped.way === 'bill' ? billerAtStart(scene) : undefined) ??
    merchantBeforeDash(scene, text) ??
    merchantAfterCode(scene) ??
    merchantAfterNumber(scene) ??
    merchantWithin(scene, unwrapped.way === 'card') ??
    merchantAtAddress(scene, text) ??
    merchantCutOff(scene) ??
    merchantAbbreviated(scene)
  );
}

/** A supermarket also sells fuel and medicine, and a bank also lends and insures. */
function purposeAt({ alias: { merchant, sector }, end }: Sighting, { words }: Scene): Purpose | null {
  const rest = words.slice(end);
  if (sector === 'groceries' && words.some((word) => FUEL_WORDS.has(word))) return 'fuel';
  const product = sureTrades.ofName(rest.slice(0, 3));
  if (sector === 'groceries' && product === 'pharmacy') return product;
  if (sector !== 'finance') return merchant.purpose;
  if (merchant.purpose === 'mortgage') return merchant.purpose;
  // The product may be part of the alias.
  const said = words.slice(1).join(' ');
  if (PAYMENT_REQUEST.test(said)) return null;
  const named = BANK_PRODUCTS.find(([pattern]) => pattern.test(said))?.[1];
  if (named) return named;
  if (LENT_OR_INSURED.has(product)) return product!;
  const isAnyBank = merchant.purpose === null || merchant.purpose === 'card_issuer';
  return isAnyBank && OWN_TRANSFER.test(said) ? 'own_account' : merchant.purpose;
}

/** "Lakeland Windscreens" only shares a word with a chain. */
function isNamesake({ alias, end }: Sighting, scene: Scene, trades: TradeGuesser): boolean {
  const { merchant, wordCount, sector, strictness } = alias;
  if (wordCount > 1 || sector === 'finance' || namesOwnCompany(scene, alias, end)) return false;
  // At home, the main lists say for themselves where that can be.
  if (isListed(merchant) && (strictness === 'distinctive' || tradesIn(scene.region, merchant))) return false;
  const next = scene.words
    .slice(end, end + NEARBY)
    .filter((_, offset) => !isOfTown(scene, end + offset, end));
  const trade = trades.ofWords(next, scene.region);
  return trade !== undefined && !isNearSector(sectorOf(trade), sector);
}

/** The shop that follows the name of a firm that collected for it: "KLARNA SHEIN.COM". */
function shopAfter(scene: Scene, { alias, end }: Sighting): Sighting | undefined {
  if (!COLLECTOR.test(alias.merchant.name)) return undefined;
  const start = Math.max(end, scene.words.indexOf('*') + 1);
  const rest = { ...scene, words: scene.words.slice(start) };
  const shop = merchantAtStart(
    rest,
    ({ alias: { sector, merchant } }) => sector !== 'finance' && !merchant.isIndexed,
  );
  return shop && { ...shop, end: shop.end + start };
}

/** A part of the same firm that the text names further on: "UBER CANADA/UBEREATS". */
function branchAfter(scene: Scene, { alias: { merchant }, end }: Sighting): Sighting | undefined {
  if (!isListed(merchant) || merchant.purpose === null) return undefined;
  for (let start = end; start < Math.min(scene.words.length, end + NEARBY); start++) {
    const part = sightingsAt(scene, start).find(({ alias }) =>
      alias.merchant.id.startsWith(`${merchant.id}-`),
    );
    if (part && !part.isPartial) return part;
  }
  return undefined;
}

/** A name whose words are told apart only by their capitals: "JustCutsWestfield". */
function merchantInHumps(scene: Scene, { unwrapped: { seller, payee } }: Given): Sighting | undefined {
  const apart = withHumpsApart(seller);
  if (apart === seller || payee !== 'anyone') return undefined;
  const sighting = merchantAtStart({ ...scene, words: wordsOf(apart) }, isUnmistakable);
  return sighting && { ...sighting, end: 1 };
}

/** A name that begins with what we took for the bank's last words: "POS DEBIT CARD FACTORY". */
function merchantUnderWording(scene: Scene, { text, unwrapped }: Given): Sighting | undefined {
  const isNameless = unwrapped.payee === 'nobody';
  if ((unwrapped.seller === text && !isNameless) || unwrapped.processor !== null) return undefined;
  if (unwrapped.payee === 'person') return undefined;
  const all = wordsOf(text);
  const taken = all.length - (isNameless ? 0 : scene.words.length);
  for (let start = Math.max(0, taken - NEARBY); start < taken; start++) {
    const isWhole = ({ alias, end, isPartial }: Sighting): boolean =>
      !isPartial &&
      !alias.merchant.isIndexed &&
      (isNameless ? alias.sector === 'finance' : start + end > taken);
    const sighting = merchantAtStart({ ...scene, words: all.slice(start) }, isWhole);
    if (sighting) return { ...sighting, end: start + sighting.end - (isNameless ? 0 : taken) };
  }
  return undefined;
}

export function knownMerchant(
  scene: Scene,
  given: Given,
  trades: TradeGuesser,
): Pick<Seller, 'merchant' | 'purpose' | 'goesOn'> | undefined {
  // The bank of "ANZ INTERNET BANKING" only carried the money.
  if (given.unwrapped.payee === 'nobody' && scene.words.includes('banking')) return undefined;
  const paid =
    merchantPaid(scene, given) ?? merchantUnderWording(scene, given) ?? merchantInHumps(scene, given);
  const sighting = paid && (shopAfter(scene, paid) ?? branchAfter(scene, paid) ?? paid);
  if (!sighting || isNamesake(sighting, scene, trades)) return undefined;
  const { alias, end } = sighting;
  const next = scene.words[end] ?? '';
  const goesOn =
    !nameStops(scene, end) && !FILLER.has(next) && !DIVISIONS.has(next) && !namesOwnTrade(scene, alias, end);
  const purpose = purposeAt(sighting, scene);
  // A bank that stands before the sender's name only carried the money.
  if (goesOn && purpose === 'own_account' && given.unwrapped.way === 'transfer' && hasLegalForm(scene))
    return undefined;
  return { merchant: alias.merchant, purpose, goesOn: goesOn && alias.wordCount === 1 && sells(purpose) };
}
