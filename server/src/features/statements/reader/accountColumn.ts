import { sameName } from '@cashflow/core/text/fold';
import { isAccountNumber } from './accounts';
import { amountsOf, movesOf, type MoneyColumns } from './moneyColumns';
import type { Profile } from './profiles';
import { bareText } from './rowText';
import { BANK_PRODUCT } from './vocabulary';

/** The other party's number is missing from card payments, and neither leads the row nor stays the same for long. */
function holdsOwnAccounts({ index, ranks, cells, distinct }: Profile): boolean {
  const changes = cells.filter((cell, row) => cell !== cells[row - 1]).length;
  const repeats = distinct.length <= cells.length / 2;
  const isOwn = ranks.ownAccount
    ? index < 2 || (repeats && changes === distinct.length)
    : index === 0 && repeats && cells.every(({ length }) => length >= 10);
  return isOwn && distinct.length > 1 && distinct.length <= 10 && cells.map(bareText).every(isAccountNumber);
}

/** Whether each of its labels has a balance of its own, which the rows as a whole do not follow. */
function partsBalance({ cells, distinct, currencies }: Profile, money: MoneyColumns): boolean {
  const { balance } = money;
  if (!balance || currencies > 0 || distinct.length < 2 || distinct.length > Math.min(10, cells.length - 1))
    return false;
  const stepsOf = (has: (row: number) => boolean): number => {
    const part = (column: Profile): Profile => ({
      ...column,
      numbers: column.numbers.filter((_, row) => has(row)),
    });
    return movesOf(part(balance), amountsOf(money).map(part)).filter(Boolean).length;
  };
  const steps = distinct.reduce((sum, label) => sum + stepsOf((row) => cells[row] === label), 0);
  // Any column can cut the rows just where their balance breaks, so it must explain more, or hold cards' numbers.
  const isCards = distinct.every((label) => /[*x•]{2} ?\d{4}$/i.test(label));
  return steps >= (cells.length - distinct.length) * 0.9 && stepsOf(() => true) < steps + Number(isCards);
}

/** The column that tells a file's accounts apart, where no heading plainly says so. */
export function findAccountColumn(free: Profile[], money: MoneyColumns): Profile | undefined {
  const isProduct = ({ heading, cells }: Profile): boolean =>
    sameName(heading, 'Product') && cells.every((cell) => BANK_PRODUCT.test(cell));
  const labels = free.filter(
    ({ isNamed, looksPriced, dates, ranks }) => !isNamed && !looksPriced && !dates && !ranks.type,
  );
  return (
    labels.find(isProduct) ??
    labels.find(holdsOwnAccounts) ??
    labels.find((column) => partsBalance(column, money))
  );
}
