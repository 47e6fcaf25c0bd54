import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Direction } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import type { Basis, Comparison } from '@cashflow/core/trends/comparison';
import { visitsAndPrices, type Cause, type Movement } from '@cashflow/core/trends/explanation';
import type { Tally } from '@cashflow/core/trends/points';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { spanLabel } from './wording';

export const BASIS_NAMES: Record<Basis, string> = {
  previous: 'Previous',
  lastYear: 'Last year',
  usual: 'Usual',
};

const WORDS = {
  expense: { one: 'purchase', up: 'Dearer', down: 'Cheaper' },
  income: { one: 'payment', up: 'Larger', down: 'Smaller' },
};

/** "€120.00 more than November 2025". */
export function differenceSentence(
  { differenceMinor }: Movement,
  { basis, earlier }: Comparison,
  currency: string,
  today: CalendarDate,
): string {
  const before = basis === 'usual' ? 'usual' : spanLabel(earlier[0], today);
  if (differenceMinor === 0) return `The same as ${before}`;
  return `${moneyLabel(Math.abs(differenceMinor), currency)} ${differenceMinor > 0 ? 'more' : 'less'} than ${before}`;
}

/** Whether it was more purchases or dearer ones, with the figures. Null unless both sides have some. */
export function visitsOrPrices(movement: Movement, type: Direction, currency: string): string | null {
  const leading = movement.differenceMinor === 0 ? null : visitsAndPrices(movement)?.leading;
  if (!leading) return null;
  const { now, before, differenceMinor } = movement;
  const { one, up, down } = WORDS[type];
  if (leading === 'visits')
    return `${differenceMinor > 0 ? 'More' : 'Fewer'} ${one}s: ${now.count} against ${before.count}`;
  const each = ({ amountMinor, count }: Tally): string =>
    moneyLabel(Math.round(amountMinor / count), currency);
  return `${differenceMinor > 0 ? up : down}: ${each(now)}${now.count > 1 ? ' each' : ''} against ${each(before)}`;
}

export function reasonFor(cause: Cause, type: Direction, basis: Basis, currency: string): string {
  const { now, before, purchase } = cause;
  const { one } = WORDS[type];
  if (purchase) {
    const when = dateLabel(
      purchase.date,
      basis === 'lastYear' && purchase.side === 'before' ? 'dayYear' : 'day',
    );
    return `One ${one} on ${when}${purchase.side === 'before' ? ', not repeated' : ''}`;
  }
  if (now.amountMinor < 0) return `${moneyLabel(-now.amountMinor, currency)} refunded`;
  if (before.amountMinor < 0) return `${moneyLabel(-before.amountMinor, currency)} was refunded then`;
  const some = ({ count }: Tally): string => (count === 1 ? `One ${one}` : countOf(count, one));
  if (before.count === 0) return `${some(now)}, ${basis === 'usual' ? 'usually none' : 'none before'}`;
  if (now.count === 0) return `${some(before)} ${basis === 'usual' ? 'usually' : 'before'}, none now`;
  const amounts = `${moneyLabel(now.amountMinor, currency)} against ${moneyLabel(before.amountMinor, currency)}`;
  return visitsOrPrices(cause, type, currency) ?? amounts;
}
