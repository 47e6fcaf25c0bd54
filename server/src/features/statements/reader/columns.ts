import {
  COLUMN_LABELS,
  COLUMN_ROLES,
  NO_COLUMN,
  type ColumnRole,
  type StatementChoices,
} from '@cashflow/core/statements/choices';
import type { StatementQuestion } from '@cashflow/core/statements/reading';
import type { StatementColumn } from '@cashflow/core/statements/replies';
import { sameName } from '@cashflow/core/text/fold';
import { findAccountColumn } from './accountColumn';
import { isBlank } from './amountCells';
import { currenciesOf, currencySignsIn, isForeign } from './currencySigns';
import { dateRefusal } from './dateCells';
import { findFee } from './feeColumn';
import { amountsOf, bestNamed, currencyBeside, findMoney } from './moneyColumns';
import { isKind, type Profile } from './profiles';
import { clip, oneLine, quoted } from './text';
import { unreadable } from './types';
import { directionOf, ranksOf } from './vocabulary';

/** Each role's column, counted from 0. */
export type Columns = Partial<Record<ColumnRole, number>>;

export const describeColumn = ({ index, heading, cells }: Profile): StatementColumn => ({
  number: index + 1,
  heading: clip(heading, 60),
  example: clip(oneLine(cells.find(Boolean) ?? ''), 40),
});

const QUESTIONS: Partial<Record<ColumnRole, string>> = {
  date: 'No column looks like a date. Which one is it?',
  amount: 'The file does not show which column is the amount. Which one is it?',
  moneyOut: 'Several columns hold amounts. Which one is money out?',
};

function ask(choice: ColumnRole, candidates: Profile[]): StatementQuestion {
  if (candidates.length === 0)
    throw unreadable('A statement needs a column of dates and a column of amounts.');
  const options = candidates.map(describeColumn).map(({ number, heading, example }) => ({
    value: String(number),
    label: `${heading || `Column ${number}`}: ${example}`,
  }));
  return { choice, message: QUESTIONS[choice] ?? '', options };
}

function chosenColumn(profiles: Profile[], role: ColumnRole, choice: string): Profile {
  const column =
    profiles.find(({ index }) => String(index + 1) === choice) ??
    profiles.find(({ heading }) => sameName(heading, choice));
  if (!column)
    throw unreadable(`This file has no column ${quoted(choice)} to use as ${COLUMN_LABELS[role]}.`);
  return column;
}

/** Without a heading to say so, "Credit" in every row is as likely the kind of card, and a lone "C" a status. */
function holdsDirections({ cells, directions }: Profile): boolean {
  const labels = cells.filter(Boolean);
  const sides = new Set(labels.map(directionOf).filter(Boolean));
  const isFlag = labels.length < cells.length && labels.every(({ length }) => length > 1);
  return sides.size > 1 ? directions >= labels.length * 0.75 : isFlag && directions >= labels.length * 0.9;
}

/** These roles go to the column with the best heading. */
const BY_HEADING = ['direction', 'balance', 'category', 'note', 'tags', 'account'] as const;

const holdsDates = ({ dates, serials, amounts, ranks, cells }: Profile): boolean =>
  dates + (ranks.date === 0 || amounts === 0 ? serials : 0) > cells.length / 2;

function findDate(free: Profile[]): Profile | undefined {
  // One date in every row is the statement's own, if another column has several.
  const varying = free.filter((column) => holdsDates(column) && column.distinct.length > 2);
  const dated = free.filter(
    (column) => holdsDates(column) && (column.distinct.length > 1 || varying.length === 0),
  );
  const date = bestNamed(dated, 'date')[0] ?? dated[0] ?? bestNamed(free, 'date')[0];
  const unread = free.find(
    ({ heading, dates, serials, filled }) =>
      filled > 0 && dates + serials === 0 && 'date' in ranksOf(heading),
  );
  if (date || !unread) return date;
  throw unreadable(
    `${dateRefusal(unread.distinct[0] ?? '').reason}. Each row needs a day, a month and a year.`,
  );
}

function findCurrency(
  amount: Profile | undefined,
  free: Profile[],
  profiles: Profile[],
  currency: string,
): Profile | undefined {
  const beside = amount && currencyBeside(amount, profiles);
  // Under an unknown heading, codes are the amount's when the row has no other figure that they could belong to.
  const isOnlyUnit = ({ ranks, distinct }: Profile): boolean =>
    !ranks.foreignUnit &&
    distinct.some((sign) => currenciesOf(sign).includes(currency) || /^[A-Z]{3}$|\p{Sc}/u.test(sign)) &&
    !free.some((other) => other.looksPriced && other.isMoney && !other.isNamed);
  const unit =
    bestNamed(free, 'currency')[0] ??
    free.find(
      (column) =>
        column.filled > 0 && column.currencies === column.filled && (!column.heading || isOnlyUnit(column)),
    );
  // An amount's heading can name its currency, and the column is then another figure's.
  if (beside || !unit || currencySignsIn(amount?.heading ?? '').length > 0) return beside;
  const isAbroad = unit.cells.map((cell) => isForeign(cell, currency));
  // A price abroad is told by its heading, or by differing from the charge in just the rows in other currencies.
  const isPriceAbroad = ({ ranks, index, looksPriced, numbers }: Profile): boolean =>
    ranks.foreignAmount !== undefined ||
    (looksPriced &&
      !free.some((other) => 'fee' in other.ranks) &&
      Math.abs(index - unit.index) === 1 &&
      Math.abs((amount?.index ?? unit.index) - unit.index) > 1 &&
      isAbroad.includes(true) &&
      numbers.every(
        (number, row) =>
          isAbroad[row] === (!!number && Math.abs(number) !== Math.abs(amount?.numbers[row] ?? 0)),
      ));
  // A column that is filled in just the rows that have some other figure is that figure's.
  const goesWithUnit = ({ numbers }: Profile): boolean =>
    unit.filled < unit.cells.length &&
    numbers.every((number, row) => !number === isBlank(unit.cells[row] ?? ''));
  if (free.some((other) => !('fee' in other.ranks) && goesWithUnit(other))) return undefined;
  const isOfPrice =
    free.some(isPriceAbroad) && !free.some(({ ranks }) => ranks.foreignUnit) && isAbroad.includes(false);
  return isOfPrice ? undefined : unit;
}

/** A column of names has at least this share of a memo column's words. A column of kinds of payment has far less. */
const NAMES_SHARE = 1 / 4;

/** The column with the most words, unless that is a memo full of references beside a column of plain names. */
function likeliestPayee(columns: Profile[]): Profile | undefined {
  const weight = ({ wording, filled }: Profile): number => wording * filled;
  const isMemo = ({ distinct }: Profile): boolean =>
    distinct.filter((cell) => /\d{4}/.test(cell)).length > distinct.length / 2;
  const [wordiest, ...others] = columns.toSorted((a, b) => weight(b) - weight(a));
  if (!wordiest || !isMemo(wordiest)) return wordiest;
  // Banks put the payee before the memo. What follows a description is its town or its category.
  const names = others.find((column) => column.index < wordiest.index && !isMemo(column) && !isKind(column));
  return names && weight(names) >= weight(wordiest) * NAMES_SHARE ? names : wordiest;
}

/** Gives each column at most one role: first as chosen, then by its heading and what it holds. */
export function findColumns(
  profiles: Profile[],
  choices: StatementChoices,
  currency: string,
): { columns: Columns; questions: StatementQuestion[] } {
  const given: Partial<Record<ColumnRole, Profile>> = {};
  const questions: StatementQuestion[] = [];
  const free = (): Profile[] => profiles.filter((column) => !Object.values(given).includes(column));
  const unnamed = (): Profile[] => free().filter(({ isNamed, filled }) => !isNamed && filled > 0);
  function give(role: ColumnRole, column: Profile | undefined): void {
    if (column && !choices[role]) given[role] ??= column;
  }
  for (const role of COLUMN_ROLES) {
    const choice = choices[role];
    if (choice && choice !== NO_COLUMN) given[role] = chosenColumn(profiles, role, choice);
  }

  if (!given.date) give('date', findDate(free()));
  if (!given.date)
    questions.push(
      ask(
        'date',
        free().filter(({ serials, dates }) => serials + dates > 0),
      ),
    );

  if (given.amount && (given.moneyOut ?? given.moneyIn))
    throw unreadable('Choose either an Amount column, or Money out and Money in.');
  const money = findMoney(
    given,
    free().filter((column) => !holdsDates(column)),
    profiles,
    currency,
  );
  if ('ask' in money) questions.push(ask(money.ask, money.among));
  else for (const [role, column] of Object.entries(money)) give(role as ColumnRole, column);

  give('currency', findCurrency(given.amount, free(), profiles, currency));
  for (const role of BY_HEADING) give(role, bestNamed(free(), role)[0]);
  const fee = choices.fee || questions.length > 0 ? {} : findFee(given, free(), currency);
  give('fee', fee.value);
  if (fee.question) questions.push(fee.question);
  const headings = amountsOf(given)
    .map(({ heading }) => heading)
    .join();
  if (
    /(?<![a-z])(cents|pence|minor|milliunits)(?![a-z])/i.test(headings.replace(/(?<=[a-z])(?=[A-Z])/g, ' '))
  )
    throw unreadable(`${quoted(headings)} is not in whole units of money. Give amounts such as 12.50.`);
  // Beside an address, a state is part of it.
  const hasAddress = profiles.some(({ heading }) => /\b(city|zip|cidade|ciudad|citt)/i.test(heading));
  give(
    'status',
    bestNamed(
      free().filter(({ heading }) => !hasAddress || /statu/i.test(heading)),
      'status',
    )[0],
  );
  give('direction', unnamed().find(holdsDirections));
  give('account', findAccountColumn(free(), given));

  // The same text in every row names the account, and not the payee.
  const described = free().filter(({ ranks }) => 'description' in ranks);
  const varies = ({ distinct, filled, cells, heading }: Profile): boolean =>
    distinct.length > 1 || filled < cells.length || /1$|^to$/i.test(heading);
  give(
    'description',
    bestNamed(described.filter(varies), 'description')[0] ?? bestNamed(described, 'description')[0],
  );
  const { note, category } = given;
  const wordiest = likeliestPayee(unnamed().filter(({ wording, ranks }) => wording > 0 && !ranks.noName));
  // A bank's "Memo" is all the description that it gives.
  const isOnlyText =
    note && !choices.note && (!note.ranks.ownNote || (!category && (!wordiest || wordiest.ranks.type)));
  if (!given.description && !choices.description && isOnlyText) {
    given.description = note;
    delete given.note;
  } else if (!note || !category) {
    // With a note and a category it is a money app's export, which may well have no payee.
    give('description', wordiest);
  }
  return {
    columns: Object.fromEntries(Object.entries(given).map(([role, { index }]) => [role, index])),
    questions,
  };
}
