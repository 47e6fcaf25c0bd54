import {
  COLUMN_LABELS,
  COLUMN_ROLES,
  NO_COLUMN,
  type ColumnRole,
  type StatementChoices,
} from '@cashflow/core/statements/choices';
import type { StatementColumn, StatementQuestion } from '@cashflow/core/statements/replies';
import { sameName } from '@cashflow/core/text/fold';
import { alternate, FITS, profileColumns, runsAsBalance, type Profile } from './profiles';
import type { Table } from './table';
import { clip, oneLine, quoted } from './text';
import { unreadable } from './types';
import { BANK_PRODUCT, headingRank, isCurrencyOf, isPersonalNote } from './vocabulary';

/** Each role's column, counted from 0. */
export type Columns = Partial<Record<ColumnRole, number>>;

interface Layout {
  columns: Columns;
  all: StatementColumn[];
  questions: StatementQuestion[];
}

const MONEY_ROLES: readonly ColumnRole[] = ['amount', 'moneyOut', 'moneyIn'];

const describe = ({ index, heading, cells }: Profile): StatementColumn => ({
  number: index + 1,
  heading: clip(heading, 60),
  example: clip(oneLine(cells.find(Boolean) ?? ''), 40),
});

function ask(choice: ColumnRole, message: string, candidates: Profile[]): StatementQuestion {
  const options = candidates.map(describe).map(({ number, heading, example }) => ({
    value: String(number),
    label: `${heading || `Column ${number}`}: ${example}`,
  }));
  return { choice, message, options };
}

function chosenColumn(profiles: Profile[], role: ColumnRole, choice: string): number {
  const column =
    profiles.find(({ index }) => String(index + 1) === choice) ??
    profiles.find(({ heading }) => sameName(heading, choice));
  if (!column)
    throw unreadable(`This file has no column ${quoted(choice)} to use as ${COLUMN_LABELS[role]}.`);
  return column.index;
}

/** Gives each column at most one role: first as chosen, then by its heading, then by what it holds. */
class Assignment {
  readonly columns: Columns = {};
  readonly questions: StatementQuestion[] = [];

  constructor(
    private readonly profiles: Profile[],
    private readonly choices: StatementChoices,
  ) {
    for (const role of COLUMN_ROLES) {
      const choice = choices[role];
      if (choice && choice !== NO_COLUMN) this.columns[role] = chosenColumn(profiles, role, choice);
    }
  }

  private free(): Profile[] {
    const taken = Object.values(this.columns);
    return this.profiles.filter(({ index }) => !taken.includes(index));
  }

  private has(role: ColumnRole): boolean {
    return this.columns[role] !== undefined;
  }

  private give(role: ColumnRole, column: Profile | undefined): void {
    if (column && !this.has(role) && !this.choices[role]) this.columns[role] = column.index;
  }

  private named(role: ColumnRole): Profile[] {
    const rank = ({ heading }: Profile): number => headingRank(heading, role) ?? Infinity;
    const fitting = this.free().filter((column) => rank(column) < Infinity && (FITS[role]?.(column) ?? true));
    const used = fitting.filter(({ filled }) => filled > 0);
    const candidates = used.length > 0 ? used : fitting;
    return candidates.filter((column) => rank(column) === Math.min(...candidates.map(rank)));
  }

  date(): void {
    this.give('date', this.named('date')[0] ?? this.free().find(({ dates, filled }) => dates > filled / 2));
    if (this.has('date')) return;
    const candidates = this.free().filter(({ filled }) => filled > 0);
    this.questions.push(ask('date', 'No column looks like a date. Which one is it?', candidates));
  }

  money(): void {
    if (this.has('amount') && (this.has('moneyOut') || this.has('moneyIn'))) {
      throw unreadable('Choose either an Amount column, or Money out and Money in.');
    }
    if (this.has('amount')) return;
    const [[out], [into], amounts] = [this.named('moneyOut'), this.named('moneyIn'), this.named('amount')];
    if (this.has('moneyOut') || this.has('moneyIn') || (out && into) || amounts.length === 0) {
      this.give('moneyOut', out);
      this.give('moneyIn', into);
    } else if (amounts.length === 1) this.give('amount', amounts[0]);
    if (this.has('amount') || (this.has('moneyOut') && this.has('moneyIn'))) return;

    const unnamed = this.free().filter((column) => column.isMoney && !column.isNamed);
    const half = this.profiles.find(({ index }) => index === (this.columns.moneyOut ?? this.columns.moneyIn));
    if (!half) return this.moneyByContent(amounts.length > 1 ? amounts : unnamed);
    const [role, otherRole] = this.has('moneyOut')
      ? (['moneyOut', 'moneyIn'] as const)
      : (['moneyIn', 'moneyOut'] as const);
    this.give(
      otherRole,
      unnamed.find((other) => alternate(half, other)),
    );
    // Alone and with both signs it is a signed column, whatever its heading says.
    if (!this.has(otherRole) && !this.choices[role] && half.negatives > 0 && half.negatives < half.values) {
      delete this.columns[role];
      this.columns.amount = half.index;
    }
  }

  private moneyByContent(numeric: Profile[]): void {
    const first = numeric.find((column) => numeric.some((other) => alternate(column, other)));
    const second = first && numeric.find((other) => alternate(first, other));
    if (first && second) {
      // Money out is the side with minus signs; with none, it comes first and is the busier side.
      const signed = [first, second].filter(({ negatives }) => negatives > 0);
      const out = signed.length === 1 ? signed[0] : first.values > second.values ? first : undefined;
      if (!out) {
        this.questions.push(
          ask('moneyOut', 'Two columns hold amounts. Which one is money out?', [first, second]),
        );
        return;
      }
      this.give('moneyOut', out);
      this.give('moneyIn', out === first ? second : first);
      return;
    }
    const steps = numeric.filter((column) => !numeric.some((other) => runsAsBalance(column, other)));
    const isFull = ({ amounts, cells }: Profile): boolean => amounts >= cells.length * 0.9;
    const amounts = steps.filter((column) => column.looksPriced || isFull(column) || !steps.some(isFull));
    if (amounts.length === 1) this.give('amount', amounts[0]);
    if (this.has('amount')) return;
    const [message, candidates] =
      amounts.length > 1
        ? ['Several columns hold numbers. Which one is the amount?', amounts]
        : [
            'No column looks like an amount. Which one is it?',
            this.free().filter(({ filled }) => filled > 0),
          ];
    this.questions.push(ask('amount', message, candidates));
  }

  others(): void {
    const amountHeading = this.profiles[this.columns.amount ?? -1]?.heading ?? '';
    this.give(
      'currency',
      this.free().find(({ heading, currencies }) => currencies > 0 && isCurrencyOf(heading, amountHeading)),
    );
    for (const role of COLUMN_ROLES) {
      if (role === 'date' || MONEY_ROLES.includes(role)) continue;
      // A net amount has its fee taken off already.
      if (role === 'fee' && /net/i.test(amountHeading)) continue;
      this.give(role, this.named(role)[0]);
    }
    const unnamed = (): Profile[] => this.free().filter(({ isNamed, filled }) => !isNamed && filled > 0);
    this.give(
      'direction',
      unnamed().find(({ directions, filled }) => directions === filled),
    );
    this.give(
      'currency',
      unnamed().find(({ heading, currencies, filled }) => !heading && currencies === filled),
    );
    this.give(
      'account',
      unnamed().find(
        ({ heading, cells }) =>
          sameName(heading, 'Product') && cells.every((cell) => BANK_PRODUCT.test(cell)),
      ),
    );

    const note = this.profiles[this.columns.note ?? -1];
    if (this.has('description') || this.choices.description) return;
    if (note && !this.choices.note && !isPersonalNote(note.heading)) {
      // A bank's "Memo" is all the description that it gives.
      this.columns.description = note.index;
      delete this.columns.note;
    } else if (!note || !this.has('category')) {
      // With a note and a category it is a money app's export, which may well have no payee.
      const wordy = unnamed().filter(({ wording, dates }) => wording > 0 && dates === 0);
      this.give('description', wordy.sort((a, b) => b.wording - a.wording)[0]);
    }
  }
}

export function findLayout(table: Table, choices: StatementChoices): Layout {
  const profiles = profileColumns(table);
  const assignment = new Assignment(profiles, choices);
  assignment.date();
  assignment.money();
  assignment.others();
  const { columns, questions } = assignment;
  if (questions.some(({ options }) => options.length === 0)) {
    throw unreadable('A statement needs a column of dates and a column of amounts.');
  }
  const shown = profiles.filter(({ heading, filled }) => heading !== '' || filled > 0);
  return { columns, questions, all: shown.map(describe) };
}
