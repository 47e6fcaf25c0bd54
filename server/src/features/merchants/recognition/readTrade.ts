import type { Purpose } from '@cashflow/core/purposes/purposes';
import { Lexicon } from './lexicon';
import type { Region } from './regions';
import { isNearSector, sectorOf } from './sectors';
import type { TradeGuesser } from './tradeGuesser';
import { memos, notes, sureTrades } from './trades';
import { isNumber, wordsOf } from './words';
import type { Unwrapped } from './wrapping';

/** A trade that is named after this many words is part of an address. */
const LONGEST_NAME = 5;
const CODE_BEFORE_STAR = /\b[a-z]+(?=_? ?\*)/i;
const POSSESSIVE = /^(?:\S+ )?\p{L}{3,}['’]s\b/iu;
const CAPITAL_WITHIN = /(?<=\p{Ll})(?=\p{Lu})/gu;

const tills = new Lexicon(['tills']);

/** A text that names no merchant of the catalogue. */
export interface UnknownPayee {
  text: string;
  unwrapped: Unwrapped;
  /** The words of the tidied name. */
  name: string[];
  /** The words from the name to the end of the text. */
  words: string[];
  region: Region;
}

export interface Trade {
  purpose: Purpose | null;
  isGuess: boolean;
}

/** The till or payment service whose code stands before the seller, as in "TST* OLLERTON". */
function tradeOfTill({ text, unwrapped }: UnknownPayee): Purpose | undefined {
  const code = /^[a-z]+/i.exec(unwrapped.processor ?? '') ?? CODE_BEFORE_STAR.exec(text);
  return code ? tills.ofWord(code[0].toLowerCase()) : undefined;
}

/** The trade in what tidying took off the name, or in a name whose capitals show its words: "RainbowFood". */
function tradeAroundName(
  trades: TradeGuesser,
  { unwrapped, words, region }: UnknownPayee,
): Purpose | undefined {
  const early = trades.withoutTowns(words, region).slice(0, LONGEST_NAME);
  const end = early.findIndex((word, at) => at > 0 && isNumber(word));
  const [first = ''] = unwrapped.seller.split(' ', 1);
  const parted = first.replace(CAPITAL_WITHIN, ' ');
  return (
    sureTrades.ofName(early) ??
    trades.ofWords(end < 0 ? early : early.slice(0, end), region) ??
    (parted === first ? undefined : trades.ofName(wordsOf(parted), region)?.purpose)
  );
}

/** A name that is only "Lou's" or "Big Lou's" is nine times in ten a place to eat. */
const isSomeonesPlace = ({ name, unwrapped }: UnknownPayee): boolean =>
  name.length > 0 &&
  name.length <= 2 &&
  wordsOf(POSSESSIVE.exec(unwrapped.seller)?.[0] ?? '').join() === name.join();

/** What a payment to an unknown shop or a person was for. */
export function readTrade(trades: TradeGuesser, payee: UnknownPayee): Trade {
  const { text, unwrapped, name, region } = payee;
  const all = wordsOf(text);
  // The names of people are full of loose words: Baker, Rice, Church.
  if (unwrapped.payee === 'person' || unwrapped.payee === 'often a person') {
    const sure = sureTrades.ofName(name) ?? memos.ofName(all);
    return { purpose: sure ?? notes.ofName(all) ?? null, isGuess: sure === undefined };
  }

  const named = trades.ofName(name, region);
  const sure = named?.isSure ? named.purpose : memos.ofName(all);
  const till = tradeOfTill(payee);
  // A restaurant's till stands in nothing else, even in the Tailor's Son.
  if (till === 'restaurant' && !(sure && isNearSector(sectorOf(sure), 'eating_out')))
    return { purpose: till, isGuess: true };
  if (sure) return { purpose: sure, isGuess: false };
  const guess =
    named?.purpose ??
    (name.length > 0 ? tradeAroundName(trades, payee) : undefined) ??
    till ??
    (isSomeonesPlace(payee) ? 'restaurant' : undefined);
  return { purpose: guess ?? null, isGuess: true };
}
