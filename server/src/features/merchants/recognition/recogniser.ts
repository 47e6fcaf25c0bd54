import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import QuickLRU from 'quick-lru';
import type { Merchant } from '../merchantList';
import { bankBusinessOf } from './bankBusiness';
import { purposeOfCode } from './bankCodes';
import { readSeller, sells, type Knowledge, type Seller } from './readSeller';
import { joinSpellings, type Written } from './spellings';
import { studyHome, type LedgerPlace } from './studyHome';
import { isSign, levelText, wordsOf } from './words';

/** Raise this when a change to these files should reach the transactions that are already stored. */
export const RECOGNISER_VERSION = 4;

const MEMO_SIZE = 20_000;
/** The merchant comes early in a text; what follows is references. */
const READ_LENGTH = 200;

export interface BankLine {
  bankText: string;
  type: Direction;
  /** The merchant category code, else the bank's word or code for the kind of payment. */
  bankCode?: string | null;
}

export interface Recognition {
  merchant: Merchant | null;
  /** What the money was for, also when the merchant is unknown. */
  purpose: Purpose | null;
  /** The seller as the text names it, tidied. Null when the text names nobody. */
  written: Written | null;
}

export type Recogniser = (line: BankLine) => Recognition;

/** A text of the ledger's, stored or about to be. */
export interface SampleText {
  bankText: string;
  merchantKey?: string | null;
}

/** A stored text has the bank's further details on a second line. */
const levelled = (bankText: string): string => levelText(bankText.slice(0, READ_LENGTH).split('\n', 1)[0]!);

const spelledOut = (text: string): string =>
  wordsOf(text)
    .filter((word) => !isSign(word))
    .join(' ');

function memoised<T>(): (key: string, find: () => T) => T {
  const memo = new QuickLRU<string, T>({ maxSize: MEMO_SIZE });
  return (key, find) => {
    let found = memo.get(key);
    if (found === undefined) memo.set(key, (found = find()));
    return found;
  };
}

/** Money in from a shop is a refund. From a trade that we only guess at, it is as likely wages or a sale. */
function purposeOfMoneyIn({ merchant, purpose }: Seller): Purpose | null {
  if (!sells(purpose)) return purpose;
  return merchant ? 'refund' : null;
}

function recognise(seller: Seller, text: string, { type, bankCode }: BankLine): Recognition {
  const { merchant, written } = seller;
  const coded = bankCode ? purposeOfCode(bankCode) : undefined;
  const clues = { type, coded, namesSeller: sells(seller.purpose) && !seller.isGuess };
  const business =
    bankBusinessOf(spelledOut(text), clues) ??
    (bankCode ? bankBusinessOf(spelledOut(bankCode), { ...clues, namesSeller: false }) : undefined);
  if (business?.name) {
    const { name, purpose } = business;
    return { merchant: null, purpose, written: { name, key: writtenKeyOf(name) } };
  }
  if (business) return { merchant, purpose: business.purpose, written };
  if (type === 'income') return { merchant, purpose: purposeOfMoneyIn(seller), written };
  const isCodeBetter = sells(coded ?? null) && (seller.isGuess || seller.purpose === null);
  return { merchant, purpose: isCodeBetter ? coded! : seller.purpose, written };
}

/** A recogniser for one ledger, which learns the country, the bank's wording and the spellings from `sample`. */
export function createRecogniser(
  knowledge: Knowledge,
  ledger: LedgerPlace,
  sample: SampleText[],
): Recogniser {
  const texts = sample.map(({ bankText }) => levelled(bankText));
  const home = studyHome(knowledge, ledger, new Set(texts));
  const sellers = memoised<Seller>();
  const sellerOf = (text: string): Seller => sellers(text, () => readSeller(knowledge, home, text));

  const joined = joinSpellings(
    sample.flatMap(({ merchantKey }, at) => {
      const { merchant, written } = sellerOf(texts[at]!);
      return written && !merchant ? { ...written, storedKey: merchantKey } : [];
    }),
  );

  const recognitions = memoised<Recognition>();
  return (line) => {
    const text = levelled(line.bankText);
    return recognitions(`${line.type} ${line.bankCode ?? ''} ${text}`, () => {
      const seller = sellerOf(text);
      return recognise({ ...seller, written: seller.written && joined(seller.written) }, text, line);
    });
  };
}
