import { decimalsOf } from '@cashflow/core/money/currencies';
import type { BalanceInfo, Statement as Page, Transaction } from 'mt940-js';
import { numberedAccount } from './accounts';
import { readBankAmount } from './amountCells';
import { endsProof, firstFailing } from './balances';
import { Collector, type Outcome } from './collector';
import { isForeign } from './currencySigns';
import { dateReadings, dateRefusal } from './dateCells';
import { offThread } from './offThread';
import { checkRowCount, eachInTurns } from './pacing';
import { detailsOf } from './rowText';
import { NO_TRANSACTIONS } from './table';
import { oneLine } from './text';
import { bankRow, emptyStatement, unreadable, type ReadOptions, type Statement } from './types';

const DAMAGED = 'This MT940 file is damaged. Download it again.';

export const isMt940 = (text: string): boolean =>
  /(^|\{4:)\s{0,8}:20:/m.test(text.slice(0, 4096)) && /^\s{0,8}:25:/m.test(text.slice(0, 4096));

/** Banks divide the description into numbered fields (`?32Name`) or named ones (`/NAME/Name/`), or not at all. */
function wordsOf(description: string): { text: string; others: string[]; typeCode?: string } {
  const mark = /^\d{3}([?~<>^])\d\d/.exec(description)?.[1];
  if (mark) {
    const fields = description.split(mark).slice(1);
    const join = (numbers: RegExp): string =>
      oneLine(
        fields
          .filter((field) => numbers.test(field))
          .map((field) => field.slice(2))
          .join(''),
      ).trim();
    const [name, purpose, type] = [join(/^3[23]/), join(/^(2\d|6[0-3])/), join(/^00/)];
    return { text: name || purpose || type, others: [purpose], typeCode: type || undefined };
  }
  if (!/^\/[A-Z]{4}\//.test(description)) return { text: description, others: [] };
  const name = /\/(?:NAME|CNTP\/[^/]*\/[^/]*)\/([^/]+)/.exec(description)?.[1];
  const purpose = /\/REMI\/+(?:USTD\/+)?(.*?)\/?(?=\/[A-Z]{4}\/|$)/.exec(description)?.[1] ?? '';
  return { text: name ?? (purpose || description), others: [purpose] };
}

/** The day of booking comes without a year, and can lie across New Year from the value date. */
function dayOf({ valueDate, entryDate }: Transaction): string {
  const years = Math.round((Number(valueDate.slice(5, 7)) - Number(entryDate.slice(5, 7))) / 12);
  return entryDate ? Number(valueDate.slice(0, 4)) + years + entryDate.slice(4) : valueDate;
}

function readLine(row: number, line: Transaction, { accountId }: Page, currency: string): Outcome {
  if (isForeign(line.currency, currency)) return { foreignSign: line.currency };
  const date = dateReadings(dayOf(line)).certain ?? dateReadings(line.valueDate).certain;
  if (!date) return dateRefusal(line.valueDate);
  const amount = readBankAmount((line.isCredit ? line.amount : -line.amount).toFixed(4), currency);
  if ('reason' in amount) return amount;
  const { text, others, typeCode } = wordsOf(oneLine(line.description));
  const number = accountId?.replace(/(?<=\d) ?[A-Z]{3}$/, '');
  return bankRow({
    row,
    date,
    ...amount,
    text,
    details: detailsOf(
      [...others, line.customerReference.replace(/^(NONREF|EREF|MARF|KREF|PREF)\b.*/, '')],
      text,
    ),
    typeCode,
    account: number ? numberedAccount(number, 'Account', 'depository') : null,
  });
}

export async function readMt940(text: string, { currency, choices }: ReadOptions): Promise<Statement> {
  const { pages, lineCount } = await offThread<{ pages: Page[]; lineCount: number }>(
    { format: 'mt940', text },
    DAMAGED,
  );
  const lines = pages.flatMap((page) => page.transactions.map((line) => ({ line, page })));
  if (lines.length !== lineCount) throw unreadable(DAMAGED);
  if (lineCount === 0) throw unreadable(NO_TRANSACTIONS);
  checkRowCount(lineCount);
  const collector = new Collector(currency);
  const sums = new Map<Page, number>();
  let row = 0;
  await eachInTurns(lines, ({ line, page }) => {
    const outcome = readLine(++row, line, page, currency);
    if ('amountMinor' in outcome) sums.set(page, (sums.get(page) ?? 0) + outcome.amountMinor);
    collector.add(row, [line.valueDate, String(line.amount), line.description], outcome);
  });
  const minorOf = ({ value, isCredit }: BalanceInfo): number =>
    Math.round(value * 10 ** decimalsOf(currency)) * (isCredit ? 1 : -1) || 0;
  const proofs = pages.map((page) => {
    const { openingBalance: opening, closingBalance: closing } = page;
    return opening?.currency === currency && closing?.currency === currency
      ? endsProof(minorOf(opening), minorOf(closing), sums.get(page) ?? 0)
      : null;
  });
  const empty = emptyStatement('MT940', choices);
  return { ...empty, ...collector.finish(), reading: { ...empty.reading, proof: firstFailing(proofs) } };
}
