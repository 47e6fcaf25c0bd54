import { catalogueIdOf } from '@cashflow/core/merchants/keys';
import QuickLRU from 'quick-lru';
import { learnCodesInText, wayOfCode } from './bankCodes';
import { learnBankName } from './bankName';
import { learnCardLabel } from './cardLabel';
import { conclude, withAccount, type BankLine, type Recognition } from './conclude';
import { wayInDetails, withDetails } from './details';
import { shopIn } from './fields';
import { learnIdlePurpose } from './idleWords';
import { linesOf, type Line } from './lines';
import { learnMisspellings } from './misspellings';
import { learnPayees } from './payees';
import { readSeller } from './readSeller';
import { accountEndIn, businessOf } from './rowBusiness';
import type { Knowledge, Seller, SellerReader } from './seller';
import { studyHome, type LedgerPlace } from './studyHome';

export type { BankLine, Recognition };

/** Raise this when a change to these files should reach the transactions that are already stored. */
export const RECOGNISER_VERSION = 9;

const MEMO_SIZE = 20_000;

export type Recogniser = (line: BankLine) => Recognition;

/** A text of the ledger's, stored or about to be. */
export interface SampleText extends Partial<BankLine> {
  bankText: string;
  merchantKey?: string | null;
}

function memoised<T>(): (key: string, find: () => T) => T {
  const memo = new QuickLRU<string, T>({ maxSize: MEMO_SIZE });
  return (key, find) => {
    let found = memo.get(key);
    if (found === undefined) memo.set(key, (found = find()));
    return found;
  };
}

/** A recogniser for one ledger, which learns the country, the bank's wording and the spellings from `sample`. */
export function createRecogniser(
  knowledge: Knowledge,
  ledger: LedgerPlace,
  sample: SampleText[],
): Recogniser {
  const bankTexts = sample.map(({ bankText }) => bankText);
  const [respelt, codeInText] = [learnMisspellings(bankTexts), learnCodesInText(bankTexts)];
  const relabelled = learnCardLabel(bankTexts);
  const readLine = (bankText: string): Line => linesOf(relabelled(respelt(bankText)), ledger.currency);
  const lines = bankTexts.map(readLine);
  const sampled = new Map(bankTexts.map((bankText, at) => [bankText, lines[at]!]));
  const home = studyHome(knowledge, ledger, new Set(lines.map(([text]) => text)));
  const [sellers, parties] = [memoised<Seller>(), memoised<Seller>()];
  const read: SellerReader = (text, way) =>
    sellers(`${way ?? ''} ${text}`, () => readSeller(knowledge, home, text, way));
  const behindBankName = learnBankName(lines, read);
  function partyOf(line: Line, bankCode?: string | null): Seller {
    const [text, details] = line;
    // PayPal's debits and credits are purchases and refunds, whatever the bank calls them.
    if (shopIn(text)) return read(text, 'card');
    const coded = bankCode ? wayOfCode(bankCode) : null;
    if (!details) return behindBankName(line) ?? read(text, coded);
    return parties(
      `${coded} ${text}\n${details}`,
      () =>
        behindBankName(line) ?? withDetails(read(text, wayInDetails(details) ?? coded), text, details, read),
    );
  }

  // A stored row of a known merchant says nothing of the unknown ones, and need not be read again.
  const rows = sample.flatMap(({ merchantKey, type, bankCode }, at) => {
    if (merchantKey && catalogueIdOf(merchantKey)) return [];
    const line = lines[at]!;
    return { line, seller: partyOf(line, bankCode), type, storedKey: merchantKey };
  });
  const payees = learnPayees(knowledge, ledger, home, rows);
  const idlePurpose = learnIdlePurpose(
    lines.filter((_, at) => sample[at]!.type !== 'income'),
    partyOf,
  );

  function recognise(texts: Line, line: BankLine): Recognition {
    const seller = partyOf(texts, line.bankCode);
    const written = payees.nameOf(seller);
    const said = businessOf(seller, texts, line);
    const isIdle = said?.purpose === idlePurpose && line.type === 'expense' && !seller.isNameless;
    const business = isIdle ? undefined : said;
    if (!written || seller.merchant) {
      const known = conclude({ ...seller, written }, business, line);
      // An employer whose name only begins like a brand's is another firm.
      return known.purpose === 'pay' && seller.goesOn ? { ...known, merchant: null } : known;
    }
    if (seller.isPerson)
      return conclude({ ...seller, written }, business, line, payees.holderNamed(written.name));
    // The fuller spelling of a cut-off name may say its trade.
    const fuller = !seller.purpose && written.name !== seller.written?.name ? read(written.name) : undefined;
    const purpose = fuller && !fuller.merchant ? fuller.purpose : seller.purpose;
    return conclude({ ...seller, written, purpose }, business, line);
  }

  const recognitions = memoised<Recognition>();
  return (given) => {
    const line = { ...given, bankCode: codeInText(given.bankText) ?? given.bankCode };
    const texts = sampled.get(line.bankText) ?? readLine(line.bankText);
    const account = accountEndIn(line.bankText);
    return recognitions(`${line.type} ${line.bankCode ?? ''} ${account ?? ''} ${texts.join('\n')}`, () =>
      withAccount(recognise(texts, line), line, account),
    );
  };
}
