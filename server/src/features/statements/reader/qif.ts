import { MAX_PARTS } from '@cashflow/core/model/fields';
import { readAmountCell, signedMinorOf } from './amountCells';
import { asTransfer, NOT_MONEY, type App } from './apps';
import { sumOf } from './balances';
import { checkLineCount, checkRowCount, linesOf } from './pacing';
import { readTable } from './readTable';
import { NO_TRANSACTIONS, type TableRow } from './table';
import { oneLine } from './text';
import { unreadable, type ReadOptions, type Statement, type StatementRow } from './types';

// A QIF record is a few lines, each a letter and a value. The records become a table, since QIF leaves
// the order of dates and the decimal mark as open as CSV does.

const HEADINGS = ['Date', 'Payee', 'Amount', 'Memo', 'Account', 'Path', 'Section', 'Splits'];
const MAX_SPLIT_LINES = 100;
const MONEY_SECTION = /^type: ?(bank|cash|ccard|oth [al]|invst)/;

export const isQif = (text: string): boolean => /^\s*!(type:|account\s|option:)/im.test(text.slice(0, 4096));

/** "Food:Groceries/Holiday" is a category, a subcategory and a class. */
const categoryOf = (path: string): string => oneLine(path.split('/')[0]?.split(':').at(-1) ?? '');

/** The row split by `cell`, where the shares all run one way and add up. Any other stays whole. */
function withSplits(row: StatementRow, cell: string, currency: string): StatementRow {
  const shares = cell.split('\n').map((line) => {
    const [path = '', amount = ''] = line.split('\t');
    const amountMinor = (signedMinorOf(readAmountCell(amount), currency) ?? 0) * Math.sign(row.amountMinor);
    return { categoryName: categoryOf(path), amountMinor };
  });
  const [first, ...parts] = shares;
  const isPlain = shares.every(
    ({ categoryName, amountMinor }) => amountMinor > 0 && !categoryName.startsWith('['),
  );
  if (!first || !isPlain || parts.length > MAX_PARTS || sumOf(shares) !== Math.abs(row.amountMinor))
    return row;
  return { ...row, categoryName: first.categoryName, parts };
}

const quicken = (isSigned: boolean): App => ({
  name: 'QIF',
  headings: HEADINGS,
  // Some card issuers write purchases as positive, and not all of them say that it is a card.
  choices: {
    date: 'Date',
    amount: 'Amount',
    description: 'Payee',
    direction: 'none',
    ...(isSigned && { spending: 'negative' }),
  },
  isMoneyApp: false,
  adjust(row, cell, currency) {
    if (cell('Section') === 'invst') return { reason: 'It is an investment trade, not a payment' };
    if (/^opening balance$/i.test(row.text)) return NOT_MONEY;
    const account = row.account && {
      ...row.account,
      kind: cell('Section') === 'ccard' ? ('credit' as const) : row.account.kind,
    };
    const named = { ...row, account, ...(!row.text && { text: oneLine(row.note), note: '' }) };
    if (cell('Path').startsWith('[')) return cell('Splits').includes('\n') ? named : asTransfer(named);
    return withSplits({ ...named, categoryName: categoryOf(cell('Path')) }, cell('Splits'), currency);
  },
});

export async function readQif(text: string, options: ReadOptions): Promise<Statement> {
  const rows: TableRow[] = [];
  let [section, account, isCard, lineCount] = ['', '', false, 0];
  let [fields, splits]: [Partial<Record<string, string>>, string[]] = [{}, []];
  function endRecord(): void {
    const { D = '', T = fields.U ?? '', P = '', M = '', N = '', L = '' } = fields;
    const kind = MONEY_SECTION.exec(section)?.[1];
    if (section === 'account') account = N;
    else if (kind && D + T) {
      isCard ||= kind === 'ccard';
      // Quicken writes 2 October 2020 as "10/ 2'20".
      const date = D.slice(0, 50)
        .replace(/ *([/'.-]) */g, '$1')
        .replace(/^(\d+([/.-])\d+)'(\d+)$/, (_, start, mark, year) => start + mark + year.padStart(2, '0'));
      checkRowCount(
        rows.push({ number: rows.length + 1, cells: [date, P, T, M, account, L, kind, splits.join('\n')] }),
      );
    }
    [fields, splits] = [{}, []];
  }
  for await (const lines of linesOf(text)) {
    checkLineCount((lineCount += lines.length));
    for (const line of lines) {
      const [code = '', value] = [line.trimStart()[0], line.trim().slice(1).trim()];
      if (code === '^') endRecord();
      else if (code === '!') section = /^(option|clear):/i.test(value) ? section : value.toLowerCase();
      else if (splits.length > MAX_SPLIT_LINES && 'S$'.includes(code)) continue;
      else if (code === 'S') splits.push(value);
      else if (code === '$') splits.push(`${splits.pop() ?? ''}\t${value}`);
      // A record that lacks its closing line must not swallow the next one.
      else if (code === 'D' && fields.D && fields.T && section !== 'account') {
        endRecord();
        fields.D = value;
      } else if (code)
        fields[code] =
          code === 'M' && fields.M ? `${fields.M} ${value}`.slice(0, 1000) : (fields[code] ?? value);
    }
  }
  endRecord();
  if (rows.length === 0) throw unreadable(NO_TRANSACTIONS);
  const table = { delimiter: '', headings: HEADINGS, above: [], rows, usualWidth: HEADINGS.length };
  return {
    ...(await readTable(
      table,
      'QIF',
      options,
      quicken(!isCard && rows.some(({ cells }) => cells[2]?.includes('-'))),
    )),
    columns: [],
  };
}
