import { MAX_PARTS } from '@cashflow/core/model/fields';
import type { StatementChoices } from '@cashflow/core/statements/choices';
import { sameName } from '@cashflow/core/text/fold';
import { sumOf } from './balances';
import type { Outcome } from './collector';
import type { Table } from './table';
import { oneLine } from './text';
import type { Refusal, StatementRow } from './types';

/** A program whose files we know, and what its rows mean beyond their columns. */
export interface App {
  name: string;
  /** Its files have all of these headings. */
  headings: string[];
  choices: StatementChoices;
  /** Its rows were typed or tidied by the user, and so differ from the bank's. */
  isMoneyApp: boolean;
  adjust(row: StatementRow, cell: (heading: string) => string, currency: string): Outcome;
}

export const NOT_MONEY: Refusal = {
  reason: 'It is a starting balance or a correction, and neither income nor spending',
  isRoutine: true,
};
const ADJUSTMENT = /^(starting balances?|((reconciliation|manual) )?balance (adjustments?|correction))$/i;
const MOVED = /^(transfers?( for cash spending)?|credit card payments?)$/i;

export const asTransfer = (row: StatementRow): StatementRow => ({
  ...row,
  categoryName: '',
  isTransfer: true,
});

const ynab: App = {
  name: 'YNAB',
  headings: ['Account', 'Flag', 'Date', 'Payee', 'Memo', 'Outflow', 'Inflow', 'Cleared'],
  choices: { description: 'Payee', note: 'Memo' },
  isMoneyApp: true,
  adjust(row, cell) {
    if (ADJUSTMENT.test(row.text)) return NOT_MONEY;
    const [mark = '', place, count] = /^\(?Split \(?(\d+)\/(\d+)\) ?/.exec(row.note) ?? [];
    const note = row.note.slice(mark.length);
    // A transfer has a category when it leaves the budget, as a mortgage payment does, and is then spending.
    if (/^Transfer ?: /.test(row.text) && !cell('Category')) return asTransfer({ ...row, note });
    const isPay = /^(ready to assign|to be budgeted|income: available .+)$/i.test(cell('Category'));
    const categoryName = isPay ? 'Salary' : oneLine(cell('Sub Category')) || row.categoryName;
    return {
      ...row,
      note,
      categoryName,
      split: place ? { key: `${count}`, isFirst: place === '1' } : undefined,
    };
  },
};

const actual: App = {
  name: 'Actual',
  headings: ['Account', 'Date', 'Payee', 'Notes', 'Category', 'Amount', 'Cleared'],
  choices: { description: 'Payee', amount: 'Amount', spending: 'negative' },
  isMoneyApp: true,
  adjust(row) {
    if ([row.text, row.note, row.categoryName].some((text) => ADJUSTMENT.test(text))) return NOT_MONEY;
    if (/^\(SPLIT INTO \d+\)/.test(row.note)) return { isHeading: true };
    const [mark = '', place, count] = /^\(SPLIT (\d+) OF (\d+)\) ?/.exec(row.note) ?? [];
    return {
      ...row,
      note: row.note.slice(mark.length),
      // "Income" is the category that Actual starts with for pay.
      categoryName: row.categoryName === 'Income' ? 'Salary' : row.categoryName,
      split: place ? { key: `${count}`, isFirst: place === '1' } : undefined,
    };
  },
};

const cashew: App = {
  name: 'Cashew',
  headings: ['account', 'amount', 'title', 'note', 'date', 'income', 'category name', 'subcategory name'],
  choices: {
    description: 'title',
    amount: 'amount',
    direction: 'none',
    spending: 'negative',
  },
  isMoneyApp: true,
  adjust(row, cell) {
    // A transfer is two corrections, with both accounts in the note.
    if (ADJUSTMENT.test(row.categoryName))
      return row.note.includes('→') ? asTransfer({ ...row, note: '' }) : NOT_MONEY;
    const split = row.text ? { key: `${cell('date')} ${row.text}` } : undefined;
    return { ...row, categoryName: oneLine(cell('subcategory name')) || row.categoryName, split };
  },
};

/** Monarch and Mint keep the bank's words beside their own name for the payee, and write a split as plain rows. */
const fedByBanks = (
  name: string,
  payee: string,
  original: string,
  account: string,
  choices: StatementChoices,
): App => ({
  name,
  headings: ['Date', payee, original, account, 'Category', 'Amount', 'Notes'],
  choices: { description: payee, ...choices },
  isMoneyApp: true,
  adjust(row, cell) {
    if (ADJUSTMENT.test(row.categoryName)) return NOT_MONEY;
    const text = oneLine(cell(original)) || row.text;
    const named = { ...row, text, payee: row.text === text ? undefined : row.text };
    return MOVED.test(row.categoryName) ? asTransfer(named) : { ...named, split: { key: text } };
  },
});

const APPS = [
  ynab,
  actual,
  cashew,
  fedByBanks('Monarch', 'Merchant', 'Original Statement', 'Account', { spending: 'negative' }),
  fedByBanks('Mint', 'Description', 'Original Description', 'Account Name', {}),
];

export const isFrom = (app: App, { headings }: Table): boolean =>
  app.headings.every((heading) => headings?.some((own) => sameName(own, heading)));
export const appOf = (table: Table): App | undefined => APPS.find((app) => isFrom(app, table));

function continues(group: StatementRow[], row: StatementRow): boolean {
  const [first] = group;
  if (!first?.split || first.split.key !== row.split?.key || row.split.isFirst || group.length > MAX_PARTS)
    return false;
  // Where the app does not number the parts, a second row in one category is a second purchase.
  const isRepeat =
    !first.split.isFirst && group.some(({ categoryName }) => categoryName === row.categoryName);
  const isAlike =
    first.date === row.date &&
    first.account?.key === row.account?.key &&
    first.amountMinor * row.amountMinor > 0;
  return isAlike && !isRepeat && !first.isTransfer && !row.isTransfer;
}

/** Makes one transaction of the rows of a split. Parts that run the other way, or are transfers, stay rows of their own. */
export function joinSplits(rows: readonly StatementRow[]): StatementRow[] {
  const groups: StatementRow[][] = [];
  for (const row of rows) {
    const open = groups.at(-1);
    if (open && continues(open, row)) open.push(row);
    else groups.push([row]);
  }
  return groups.flatMap(([first, ...rest]) => {
    if (!first || rest.length === 0) return first ?? [];
    const all = [first, ...rest];
    return {
      ...first,
      amountMinor: sumOf(all),
      note: [...new Set(all.map(({ note }) => note))].filter(Boolean).join('; '),
      details:
        [...new Set(rest.map(({ text }) => text))].filter((text) => text !== first.text).join(' · ') ||
        undefined,
      tagNames: all.flatMap(({ tagNames }) => tagNames),
      parts: rest.map(({ categoryName, amountMinor }) => ({
        categoryName,
        amountMinor: Math.abs(amountMinor),
      })),
    };
  });
}
