import { Parser } from 'htmlparser2';
import { isOnlyBoilerplate } from '../../merchants/bankText';
import { numberedAccount } from './accounts';
import { readBankAmount } from './amountCells';
import { Collector, type Outcome } from './collector';
import { isForeign } from './currencySigns';
import { dateReadings, dateRefusal } from './dateCells';
import { withTrueSigns } from './ofxSigns';
import { checkRowCount, spansOf } from './pacing';
import { detailsOf } from './rowText';
import { oneLine } from './text';
import {
  bankRow,
  emptyStatement,
  PENDING_ROW,
  SUMMARY_ROW,
  unreadable,
  type FileAccount,
  type ReadOptions,
  type Refusal,
  type Statement,
  type StatementRow,
} from './types';
import { isBalanceText, namesNobody } from './vocabulary';

/** The values inside a statement or a transaction, by their tag in lower case. */
type Fields = Partial<Record<string, string>>;

/** What a statement says for all its transactions. */
interface Heading {
  curdef?: string;
  account: FileAccount | null;
}

const STATEMENTS: Partial<Record<string, FileAccount['kind']>> = {
  stmtrs: 'depository',
  ccstmtrs: 'credit',
  invstmtrs: 'investment',
};
const ACCOUNT_NAMES = { depository: 'Account', credit: 'Card', loan: 'Loan', investment: 'Investments' };
const MAX_DEPTH = 100;

export const isOfx = (text: string): boolean => /<OFX[\s>]/i.test(text.slice(0, 4096));

function accountOf({ acctid, accttype, tag = '' }: Fields): FileAccount | null {
  if (!acctid) return null;
  const kind = accttype === 'CREDITLINE' ? 'credit' : (STATEMENTS[tag] ?? 'depository');
  const label = accttype === 'SAVINGS' ? 'Savings' : ACCOUNT_NAMES[kind];
  return numberedAccount(acctid, label, kind);
}

function readTransaction(
  row: number,
  fields: Fields,
  { curdef, account }: Heading,
  currency: string,
): Outcome {
  const { dtuser = '', dtposted = dtuser, trnamt = '', name = '', memo = '' } = fields;
  // CURRENCY means that the amount is in that currency; ORIGCURRENCY, that it was converted from it.
  const sign = ('currency' in fields ? fields.cursym : undefined) ?? curdef ?? '';
  if (isForeign(sign, currency)) return { foreignSign: sign };
  // The day is the bank's own, so its zone is not applied.
  const date = dateReadings(dtposted.slice(0, 8)).certain ?? dateReadings(dtposted).certain;
  if (!date) return dateRefusal(dtposted);
  const amount = readBankAmount(trnamt, currency);
  if ('reason' in amount) return amount;
  // NAME is cut at 32 characters or only says how it was paid, and MEMO then holds the whole.
  const text =
    memo.startsWith(name) || (memo && (isOnlyBoilerplate(name) || namesNobody(name))) ? memo : name;
  // Some banks list each day's balance as a transaction.
  if (isBalanceText(text)) return SUMMARY_ROW;
  if (fields.trntype === 'HOLD') return PENDING_ROW;
  return bankRow({
    row,
    date,
    ...amount,
    text,
    note: text === memo || memo.includes(name) ? '' : memo,
    // A note can be edited, so the memo is kept with the bank's other words too.
    details: detailsOf([name, memo], text),
    typeCode: fields.trntype,
    mcc: /^\d{4}$/.exec(fields.sic ?? '')?.[0],
    account,
    externalId: fields.fitid ?? null,
    transferHint: fields.trntype === 'XFER',
  });
}

/** Reads both dialects: XML, and the older SGML, whose values have no closing tags. */
export async function readOfx(text: string, options: ReadOptions): Promise<Statement> {
  const { currency, choices = {} } = options;
  const collector = new Collector(currency);
  const types: string[] = [];
  const byId = new Map<string, StatementRow>();
  const corrected: StatementRow[] = [];
  let statement: Fields = {};
  let heading: Heading | null = null;
  let transaction: Fields | null = null;
  let [tag, value, count, depth, isComplete] = ['', '', 0, 0, false];

  const keepValue = (): void => {
    const fields = transaction ?? statement;
    if (tag) fields[tag] ||= oneLine(value) || undefined;
    [tag, value] = ['', ''];
  };
  /** A correction takes back an earlier row of the file. It is undefined where the row is to be read. */
  const correction = ({ correctaction, correctfitid }: Fields, { account }: Heading): Refusal | undefined => {
    if (!correctaction) return undefined;
    const earlier = byId.get(`${account?.key} ${correctfitid}`);
    if (!earlier) return { reason: 'It corrects an earlier transaction; change that one by hand' };
    corrected.push(earlier);
    return correctaction === 'DELETE'
      ? { reason: 'It takes back an earlier row', isRoutine: true }
      : undefined;
  };
  const endTransaction = (): void => {
    if (!transaction) return;
    checkRowCount(++count);
    const { dtposted = '', name = '', trnamt = '', trntype = '' } = transaction;
    types[count] = trntype.toUpperCase();
    heading ??= { curdef: statement.curdef, account: accountOf(statement) };
    const outcome =
      correction(transaction, heading) ?? readTransaction(count, transaction, heading, currency);
    if ('externalId' in outcome) byId.set(`${heading.account?.key} ${outcome.externalId}`, outcome);
    collector.add(count, [dtposted, name, trnamt], outcome);
    transaction = null;
  };
  const parser = new Parser(
    {
      onopentagname(name) {
        keepValue();
        if (++depth > MAX_DEPTH) throw unreadable('This OFX file is damaged. Download it again.');
        if (Object.hasOwn(STATEMENTS, name)) [statement, heading] = [{ tag: name }, null];
        else if (name === 'stmttrn') {
          endTransaction();
          transaction = {};
        } else if (name === 'invtran') {
          collector.add(++count, [], { reason: 'It is an investment trade, not a payment' });
        } else tag = name;
      },
      ontext(piece) {
        value += piece;
      },
      onclosetag(name, isImplied) {
        keepValue();
        depth--;
        if (name === 'stmttrn') endTransaction();
        if (name === 'ofx' && !isImplied) isComplete = true;
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  for await (const [start, end] of spansOf(text)) parser.write(text.slice(start, end));
  parser.end();

  if (!isComplete) throw unreadable('This OFX file ends too early. Download it again.');
  if (count === 0) throw unreadable('This OFX file holds no transactions.');
  collector.withdraw(corrected, { reason: 'A later row corrects it', isRoutine: true });
  return withTrueSigns({ ...emptyStatement('OFX', choices), ...collector.finish() }, types, options);
}
