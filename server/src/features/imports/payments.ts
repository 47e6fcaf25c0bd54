import { DAY_MS, type CalendarDate } from '@cashflow/core/calendar/dates';
import type { Account, Direction } from '@cashflow/core/model/rows';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Description } from '../merchants/describer';
import { wordingOf, type Wording } from './wording';

/** A ledger to read from, with or without its lock. */
export type LedgerView = Pick<LedgerWrite, 'services' | 'tx' | 'ledger'>;

export interface KnownAccount extends Pick<Account, 'id' | 'name' | 'kind' | 'connectionId'> {
  /** The last digits of its number, where a file gave that. */
  numberEnd: string | null;
  /** Null for an account whose name was made up, because its file gave none. */
  fingerprint: string | null;
  isKindChosen: boolean;
}

export type KnownAccounts = ReadonlyMap<string | null, KnownAccount>;

/** A bank's row, new or stored, as the rules for transfers, refunds and joins see it. */
export interface Payment {
  id: string;
  accountId: string | null;
  batchId: string | null;
  date: CalendarDate;
  /** Positive is money in. */
  amountMinor: number;
  text: string;
  /** Its further text, and the bank's code for its kind. */
  remarks: string;
  /** The source calls it a transfer, which may well be to someone else. */
  transferHint: boolean;
  /** Set where a person has already decided whether it is a transfer. */
  isTransfer?: boolean;
  description: Description;
}

export const directionOf = ({ amountMinor }: { amountMinor: number }): Direction =>
  amountMinor > 0 ? 'income' : 'expense';

export const dayNumber = ({ date }: { date: CalendarDate }): number => Date.parse(date) / DAY_MS;

/** Unrelated payments often share a round amount, and seldom any other. */
export const isRound = ({ amountMinor }: { amountMinor: number }): boolean => amountMinor % 500 === 0;

export type WordingReader = (payment: Pick<Payment, 'text' | 'remarks'>) => Wording;

/** Reads each wording once. Most rows differ from an earlier one only in their numbers. */
export function wordingReader(): WordingReader {
  const known = new Map<string, Wording>();
  return ({ text, remarks }) => {
    const key = `${text}\n${remarks}`.replace(/\d+/g, '0');
    let wording = known.get(key);
    if (!wording) known.set(key, (wording = wordingOf(text, remarks)));
    return wording;
  };
}

export function groupedBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
