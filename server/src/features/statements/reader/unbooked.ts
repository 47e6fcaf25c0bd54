import { foldText } from '@cashflow/core/text/fold';
import type { Evidence } from './conventions';
import type { Profile } from './profiles';
import { cellAt, commonest } from './table';
import type { TableFormat } from './tableRows';
import { oneLine, quoted } from './text';
import { PENDING_ROW, type Refusal } from './types';
import * as words from './vocabulary';

// The ways in which a table shows that a row's money has not moved, or not yet.

type Check = (row: Evidence) => Refusal | undefined;

const FEW_LABELS = 8;
const notYet = (what: string): Refusal => ({ reason: `It has no ${what} yet; import it once it has posted` });
const isBooked = (label = ''): boolean => words.BOOKED_STATUS.test(foldText(label));
const isBookingDate = (heading = ''): boolean => words.BOOKING_HEADING.test(foldText(heading));

export function refusalOfState(state: string): Refusal | undefined {
  if (words.PENDING_STATUS.test(state)) return PENDING_ROW;
  if (words.FAILED_STATUS.test(state)) return { reason: `Its status is ${quoted(state)}` };
  return words.HOLD_TYPE.test(state)
    ? { reason: 'It is only a hold; the payment has its own row', isRoutine: true }
    : undefined;
}

/** The column that holds nothing but each row's status. "Info" can be any text, and "State" part of an address. */
function statusColumn({ profiles, columns }: TableFormat): Profile | undefined {
  const hasAddress = profiles.some(({ heading }) => /\b(city|zip|cidade|ciudad|citt)/i.test(heading));
  const isDoubtful = ({ heading }: Profile): boolean =>
    /info|impact|guthaben|pending/i.test(heading) || (hasAddress && !/statu/i.test(heading));
  const named = profiles[columns.status ?? -1];
  if (named && !isDoubtful(named)) return named;
  return (named ? [named] : profiles.filter(({ isNamed }) => !isNamed)).find(
    ({ distinct }) => distinct.length < FEW_LABELS && distinct.some(isBooked),
  );
}

/** A status is trusted if it is known to mean booked. In a column with no such word, so is the usual one. */
function byStatus(column: Profile | undefined): Check {
  if (!column) return () => undefined;
  const isAgainst = (label: string): boolean => words.UNBOOKED_WORD.test(foldText(label));
  const labels = column.cells.filter((label) => !isAgainst(label) && !refusalOfState(label));
  const usual = labels.some(isBooked) ? undefined : commonest(labels);
  function judge(label: string): Refusal | undefined {
    const reason = `Its status is ${quoted(oneLine(label))}`;
    if (isAgainst(label)) return { reason };
    if (label === usual || isBooked(label) || words.MOVED_WORD.test(foldText(label))) return undefined;
    return { reason: `${reason}, which may mean that it is not booked` };
  }
  const known = new Map(column.distinct.map((label) => [label, judge(label)]));
  return ({ cells }) => {
    const label = cellAt(cells, column.index);
    if (!/[\p{L}\d]/u.test(label)) return undefined;
    return known.has(label) ? known.get(label) : judge(label);
  };
}

/** Whether a row stands before the first row that has something, or after the last. */
function outside(dated: readonly Evidence[], has: (row: Evidence) => unknown): (row: Evidence) => boolean {
  const [first, last] = [dated.find(has)?.row ?? 0, dated.findLast(has)?.row ?? Infinity];
  return ({ row }) => row < first || row > last;
}

/** The day that the bank booked a row is told by its heading, or by being in nearly all rows but those at an end. */
function byBookingDate(dated: readonly Evidence[], unused: readonly Profile[]): Check[] {
  return unused.flatMap(({ index, heading, dates, filled, cells }): Check | [] => {
    const isNamed = dates > 0 && dates >= filled / 2 && isBookingDate(heading);
    if (!isNamed && (dates < filled || dates < Math.max(4, cells.length * 0.75))) return [];
    const hasDay = (row: Evidence): boolean => /[1-9]/.test(cellAt(row.cells, index));
    const isAtEnd = outside(dated, hasDay);
    return (row) => {
      const signs = [isNamed, !row.balance, isAtEnd(row)].filter(Boolean);
      return !hasDay(row) && signs.length >= 2 ? notYet('booking date') : undefined;
    };
  });
}

/** Where every row has a balance up to some day, the rows of later days are not in it yet. */
function byBalance({ choices, profiles, columns }: TableFormat, dated: readonly Evidence[]): Check {
  if (isBookingDate(profiles[columns.date ?? -1]?.heading)) return () => undefined;
  const dayOf = ({ dates }: Evidence): string => dates.certain ?? dates[choices.dateOrder ?? 'dmy'] ?? '';
  const balanced = dated.filter(({ balance }) => balance);
  const lastDay = balanced.reduce((last, row) => (dayOf(row) > last ? dayOf(row) : last), '');
  const isKept = balanced.length > 1 && dated.every((row) => row.balance ?? dayOf(row) >= lastDay);
  return (row) => (isKept && dayOf(row) > lastDay ? notYet('balance') : undefined);
}

/** Tells why a dated row of a bank's file is not booked, where no plain word for pending has said so. */
export function unbookedRefuser(
  format: TableFormat,
  dated: readonly Evidence[],
  unused: readonly Profile[],
): Check {
  const status = statusColumn(format);
  const statusOf = ({ cells }: Evidence): string => cellAt(cells, status?.index);
  // A bank's empty status means not posted, while a payment app leaves it off refunds and transfers.
  const isUsuallyPosted = /^(posted|booked|cleared|gebucht)$/i.test(commonest(status?.cells ?? []) ?? '');
  const isAtEnd = outside(dated, statusOf);
  const refusalOfStatus = byStatus(status);
  const lacks: Check[] = [
    (row) => (isUsuallyPosted && isAtEnd(row) ? notYet('status') : undefined),
    ...byBookingDate(dated, unused),
    byBalance(format, dated),
  ];
  return (row) => {
    const refusal = refusalOfStatus(row);
    if (refusal || (status && isBooked(statusOf(row)))) return refusal;
    return lacks.map((check) => check(row)).find(Boolean);
  };
}
