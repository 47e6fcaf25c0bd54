import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import QuickLRU from 'quick-lru';
import type { Merchant } from '../merchantList';
import { accountEndIn, businessOf, isSaidToBeOwn } from './rowBusiness';
import { codeInText, purposeOfCode, wayOfCode } from './bankCodes';
import { learnBankName } from './bankName';
import { wayInDetails, withDetails } from './details';
import { learnHolder, type Holder } from './holder';
import { withoutLabels } from './labelledCells';
import { withoutMailDomains } from './people';
import { readSeller, sells, type Knowledge, type Seller, type SellerReader } from './readSeller';
import { joinPeople } from './samePerson';
import { joinSpellings, type Written } from './spellings';
import { studyHome, type LedgerPlace } from './studyHome';
import { levelText } from './words';

/** Raise this when a change to these files should reach the transactions that are already stored. */
export const RECOGNISER_VERSION = 8;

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
  /** It moved between the holder's own accounts, beyond doubt. */
  isOwnMoney?: boolean;
}

export type Recogniser = (line: BankLine) => Recognition;

/** A text of the ledger's, stored or about to be. */
export interface SampleText extends Partial<BankLine> {
  bankText: string;
  merchantKey?: string | null;
}

/** A text's first line names the other party, and its second has the bank's further details. */
type Line = [text: string, details: string];

function linesOf(bankText: string): Line {
  const [first = '', second = ''] = bankText.split('\n', 2);
  const [text, details] = withoutLabels(first, second);
  const level = (line: string): string => levelText(withoutMailDomains(line.slice(0, READ_LENGTH)));
  return [level(text), level(details)];
}

function memoised<T>(): (key: string, find: () => T) => T {
  const memo = new QuickLRU<string, T>({ maxSize: MEMO_SIZE });
  return (key, find) => {
    let found = memo.get(key);
    if (found === undefined) memo.set(key, (found = find()));
    return found;
  };
}

/** Money in from a shop is a refund. From an unknown firm it is earnings, which most ledgers file as Other income. */
function purposeOfMoneyIn({ merchant, purpose, isPerson, isFirm, way }: Seller): Purpose | null {
  if (isPerson) return 'contributions';
  if (way === 'card' && (!merchant || sells(purpose))) return 'refund';
  if (!merchant) return isFirm ? 'client_work' : null;
  if (!sells(purpose)) return purpose;
  if (way === 'transfer' && purpose !== 'tax') return 'client_work';
  // Tax offices pay out allowances, and say so when it is a refund.
  return purpose === 'tax' ? 'benefits' : 'refund';
}

const named = (name: string): Written => ({ name, key: writtenKeyOf(name) });

function recognise(seller: Seller, texts: Line, line: BankLine, holder?: Holder): Recognition {
  const { merchant, written } = seller;
  const business = businessOf(seller, texts, line);
  // People also write "own transfer" to their partners, and some banks write it on every transfer.
  const isOthers = business?.isOwnMoney && !holder && (seller.isNamedPerson || seller.isFirm);
  if (business && !isOthers) {
    const { name, ...facts } = business;
    // A shop's name on a move between one's own accounts is a memo.
    const isMemo = facts.isOwnMoney && sells(seller.purpose);
    return { ...facts, merchant: name || isMemo ? null : merchant, written: name ? named(name) : written };
  }
  if (holder === 'sure') return { merchant, purpose: 'own_account', written, isOwnMoney: true };
  if (line.type === 'income') return { merchant, purpose: holder ? null : purposeOfMoneyIn(seller), written };
  // What is lent to a friend, or paid back to one, is no instalment of a loan.
  if (seller.isPerson && seller.purpose === 'loan') return { merchant, purpose: null, written };
  const coded = (line.bankCode && purposeOfCode(line.bankCode)) || null;
  const isCodeBetter = sells(coded) && (seller.isGuess || seller.purpose === null);
  return { merchant, purpose: isCodeBetter ? coded : seller.purpose, written };
}

/** A move to or from an account that is known by its number is named after that. */
function withAccount(recognition: Recognition, end: string | undefined): Recognition {
  const { merchant, purpose } = recognition;
  if (!end || merchant || (purpose !== 'own_account' && purpose !== 'savings')) return recognition;
  return { ...recognition, written: named(`${purpose === 'savings' ? 'Savings' : 'Account'} ${end}`) };
}

/** A recogniser for one ledger, which learns the country, the bank's wording and the spellings from `sample`. */
export function createRecogniser(
  knowledge: Knowledge,
  ledger: LedgerPlace,
  sample: SampleText[],
): Recogniser {
  const lines = sample.map(({ bankText }) => linesOf(bankText));
  const texts = new Set(lines.map(([text]) => text));
  const home = studyHome(knowledge, ledger, texts);
  const [sellers, parties] = [memoised<Seller>(), memoised<Seller>()];
  const read: SellerReader = (text, way) =>
    sellers(`${way ?? ''} ${text}`, () => readSeller(knowledge, home, text, way));
  const behindBankName = learnBankName(lines, read);
  const partyOf = ([text, details]: Line, bankCode?: string | null): Seller =>
    parties(`${bankCode ?? ''} ${text}\n${details}`, () => {
      const first = read(text, (details && wayInDetails(details)) || (bankCode ? wayOfCode(bankCode) : null));
      return behindBankName([text, details]) ?? (details ? withDetails(first, text, details, read) : first);
    });

  const unknown = sample.flatMap(({ merchantKey, type, bankCode }, at) => {
    const seller = partyOf(lines[at]!, bankCode);
    const isPerson = seller.isPerson && !seller.isNameless;
    return seller.written && !seller.merchant
      ? { written: seller.written, isPerson, type, storedKey: merchantKey, line: lines[at]! }
      : [];
  });
  const people = unknown.filter(({ isPerson }) => isPerson);
  const personOf = joinPeople(
    people.map(({ written }) => written),
    knowledge.firstNames,
    home.countries[0],
  );
  const joined = joinSpellings(
    unknown.map(({ written, isPerson, storedKey }) => ({
      ...(isPerson ? personOf(written) : written),
      storedKey,
    })),
  );
  const dealings = people.map(({ written, type, line }) => ({
    name: joined(personOf(written)).name,
    type,
    saysOwn: isSaidToBeOwn(line.join(' ')),
  }));
  const holderNamed = learnHolder(ledger, [...texts], dealings);

  function recogniseAnew(texts: Line, line: BankLine): Recognition {
    const seller = partyOf(texts, line.bankCode);
    const written = seller.written && joined(seller.isPerson ? personOf(seller.written) : seller.written);
    if (!written || seller.merchant) return recognise({ ...seller, written }, texts, line);
    if (seller.isPerson) return recognise({ ...seller, written }, texts, line, holderNamed(written.name));
    // The fuller spelling of a cut-off name may say its trade.
    const fuller = !seller.purpose && written.name !== seller.written?.name ? read(written.name) : undefined;
    const purpose = fuller && !fuller.merchant ? fuller.purpose : seller.purpose;
    return recognise({ ...seller, written, purpose }, texts, line);
  }

  const recognitions = memoised<Recognition>();
  return (given) => {
    const line = { ...given, bankCode: codeInText(given.bankText) ?? given.bankCode };
    const texts = linesOf(line.bankText);
    const account = accountEndIn(line.bankText);
    return recognitions(`${line.type} ${line.bankCode ?? ''} ${account ?? ''} ${texts.join('\n')}`, () =>
      withAccount(recogniseAnew(texts, line), account),
    );
  };
}
