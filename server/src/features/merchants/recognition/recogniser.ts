import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import QuickLRU from 'quick-lru';
import type { Merchant } from '../merchantList';
import { bankBusinessOf, type BankBusiness } from './bankBusiness';
import { codeInText, purposeOfCode } from './bankCodes';
import { learnBankName } from './bankName';
import { withDetails } from './details';
import { withoutLabels } from './labelledCells';
import { holderTest, withoutMailDomains } from './people';
import { readSeller, sells, type Knowledge, type Seller } from './readSeller';
import { joinSpellings, type Written } from './spellings';
import { studyHome, type LedgerPlace } from './studyHome';
import { isSign, levelText, wordsOf } from './words';

/** Raise this when a change to these files should reach the transactions that are already stored. */
export const RECOGNISER_VERSION = 7;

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

/** A text's first line names the other party, and its second has the bank's further details. */
function linesOf(bankText: string): [text: string, details: string] {
  const [first = '', second = ''] = bankText.split('\n', 2);
  const [text, details] = withoutLabels(first, second);
  const level = (line: string): string => levelText(withoutMailDomains(line.slice(0, READ_LENGTH)));
  return [level(text), level(details)];
}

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
function purposeOfMoneyIn({ merchant, purpose, isPerson, isByCard }: Seller): Purpose | null {
  if (isPerson) return 'contributions';
  if (isByCard) return 'refund';
  if (!sells(purpose)) return purpose;
  if (!merchant) return null;
  // Tax offices pay out allowances, and say so when it is a refund.
  return purpose === 'tax' ? 'benefits' : 'refund';
}

function recognise(seller: Seller, [text, details]: string[], { type, bankCode }: BankLine): Recognition {
  const { merchant, written } = seller;
  const coded = bankCode ? purposeOfCode(bankCode) : undefined;
  const clues = {
    type,
    coded,
    namesSeller: sells(seller.purpose) && !seller.isGuess,
    namesFirm: merchant !== null,
  };
  const businessIn = (
    words: string | null | undefined,
    namesSeller = clues.namesSeller,
  ): BankBusiness | undefined =>
    words ? bankBusinessOf(spelledOut(words), { ...clues, namesSeller }) : undefined;
  const business = businessIn(text) ?? businessIn(bankCode, false) ?? businessIn(details);
  if (business?.name) {
    const { name, purpose } = business;
    return { merchant: null, purpose, written: { name, key: writtenKeyOf(name) } };
  }
  if (business) return { merchant, purpose: business.purpose, written };
  if (seller.isHolder) return { merchant, purpose: null, written };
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
  const lines = sample.map(({ bankText }) => linesOf(bankText));
  const home = studyHome(knowledge, ledger, new Set(lines.map(([text]) => text)));
  const sellers = memoised<Seller>();
  const sellerOf = (text: string): Seller => sellers(text, () => readSeller(knowledge, home, text));
  const behindBankName = learnBankName(lines, sellerOf);
  const namesHolder = holderTest(ledger.holder);

  const joined = joinSpellings(
    sample.flatMap(({ merchantKey }, at) => {
      const { merchant, written } = behindBankName(lines[at]!) ?? sellerOf(lines[at]![0]);
      return written && !merchant ? { ...written, storedKey: merchantKey } : [];
    }),
  );

  const recognitions = memoised<Recognition>();
  return (given) => {
    const line = { ...given, bankCode: codeInText(given.bankText) ?? given.bankCode };
    const [text, details] = linesOf(line.bankText);
    return recognitions(`${line.type} ${line.bankCode ?? ''} ${text}\n${details}`, () => {
      const seller =
        behindBankName([text, details]) ??
        (details ? withDetails(sellerOf(text), text, details, sellerOf) : sellerOf(text));
      const written = seller.written && joined(seller.written);
      // The fuller spelling of a cut-off name may say its trade.
      const isRespelt = written && !seller.merchant && written.name !== seller.written?.name;
      const fuller = isRespelt && !seller.purpose ? sellerOf(written.name) : undefined;
      const purpose = fuller && !fuller.merchant ? fuller.purpose : seller.purpose;
      const isHolder = seller.isPerson && !!written && namesHolder(written.name);
      return recognise({ ...seller, written, purpose, isHolder }, [text, details], line);
    });
  };
}
