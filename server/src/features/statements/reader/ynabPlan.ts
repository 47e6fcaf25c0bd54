import { readAmountCell, signedMinorOf } from './amountCells';
import { dateReadings } from './dateCells';
import { cellAt, type Table } from './table';
import { oneLine } from './text';
import type { MonthlyAmount } from './types';

const HEADINGS = {
  month: ['Month'],
  group: ['Category Group', 'Master Category'],
  category: ['Sub Category', 'Category'],
  amount: ['Assigned', 'Budgeted'],
};

function columnOf(table: Table, field: keyof typeof HEADINGS): number | undefined {
  // The plan is no statement, so its header can be taken for a title.
  const headings = table.headings ?? table.above[0]?.cells;
  return HEADINGS[field].map((heading) => headings?.indexOf(heading) ?? -1).find((index) => index >= 0);
}

export const isYnabPlan = (table: Table): boolean =>
  (['month', 'group', 'amount'] as const).every((field) => columnOf(table, field) !== undefined);

/** What YNAB's plan assigned to each category in each month. */
export function readYnabPlan(table: Table, currency: string): MonthlyAmount[] {
  const [month, group, category, amount] = (['month', 'group', 'category', 'amount'] as const).map((field) =>
    columnOf(table, field),
  );
  return table.rows.flatMap(({ cells }) => {
    const firstDay = dateReadings(`1 ${cellAt(cells, month)}`).certain;
    const amountMinor = signedMinorOf(readAmountCell(cellAt(cells, amount)), currency);
    // Money set aside to repay a card is no budget for spending.
    if (!firstDay || amountMinor === undefined || cellAt(cells, group) === 'Credit Card Payments') return [];
    return { categoryName: oneLine(cellAt(cells, category)), month: firstDay, amountMinor };
  });
}
