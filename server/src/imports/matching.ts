import {
  earlierOf,
  laterOf,
  rangeContains,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import { isSamePayee, textKey } from './bankText';
import { daysAround, pairOff, type PairingRule } from './pairing';
import type { IncomingRow } from './types';

/** How far apart a file and a feed may date one purchase: one has the day of sale, the other of booking. */
export const DATE_DRIFT_DAYS = 4;

/** An entry as its bank last described it, whatever the user has made of it since. */
export interface KnownEntry {
  id: string;
  accountId: string | null;
  externalId: string | null;
  /** The feed that last listed it. Null when only a file has. */
  linkId: string | null;
  date: CalendarDate;
  amountMinor: number;
  text: string;
  pending: boolean;
  /** The bank took it back in an earlier sync. */
  withdrawn: boolean;
  /** False for an entry that was typed in, or moved here from another ledger. */
  imported: boolean;
}

/** What the ledger already has that bears on an import. */
export interface History {
  entries: readonly KnownEntry[];
  feedAccountIds: ReadonlySet<string>;
  /** The dates that each feed link (and, under null, the files) has reported on. */
  spans: ReadonlyMap<string | null, DateRange>;
}

export interface Matching {
  added: IncomingRow[];
  matched: Map<IncomingRow, KnownEntry>;
}

export type MatchRule = PairingRule<IncomingRow, KnownEntry>;

export function spanOf(rows: readonly { date: CalendarDate }[]): DateRange | null {
  if (!rows[0]) return null;
  const span = { start: rows[0].date, end: rows[0].date };
  for (const { date } of rows) {
    span.start = earlierOf(span.start, date);
    span.end = laterOf(span.end, date);
  }
  return span;
}

/** Applies rules in turn, surest first. Each entry answers for one row, so two real coffees stay two. */
export class Matcher {
  readonly rows: Set<IncomingRow>;
  readonly entries: Set<KnownEntry>;
  readonly matched = new Map<IncomingRow, KnownEntry>();
  readonly span: DateRange | null;

  constructor(
    rows: readonly IncomingRow[],
    private readonly history: History,
  ) {
    this.rows = new Set(rows);
    this.entries = new Set(history.entries);
    this.span = spanOf(rows);
  }

  claim(row: IncomingRow, entry: KnownEntry | undefined): void {
    if (!entry || !this.rows.has(row) || !this.entries.delete(entry)) return;
    this.rows.delete(row);
    this.matched.set(row, entry);
  }

  async apply(rule: MatchRule): Promise<void> {
    for (const [row, entry] of await pairOff(this.rows, this.entries, rule)) this.matched.set(row, entry);
  }

  /** The same day, amount and text. */
  async applyExact(eligible: MatchRule['accepts']): Promise<void> {
    const content = ({ amountMinor, text }: IncomingRow | KnownEntry): string =>
      `${amountMinor} ${textKey(text)}`;
    const inAccount = (line: IncomingRow | KnownEntry): string => `${line.accountId} ${content(line)}`;
    await this.apply({ rowKey: inAccount, otherKey: inAccount, dayOffsets: [0], accepts: eligible });
    await this.applyByAmount(
      [0],
      (row, entry) => eligible(row, entry) && textKey(row.text) === textKey(entry.text),
    );
  }

  /** One purchase as two sources tell it: the same amount, but their own dates and wording. */
  async applyAcrossSources(eligible: MatchRule['accepts']): Promise<void> {
    await this.applyByAmount(
      daysAround(DATE_DRIFT_DAYS),
      (row, entry) => eligible(row, entry) && this.overlaps(row, entry) && isSamePayee(row.text, entry.text),
    );
    await this.applyByAmount(
      [0],
      (row, entry) => eligible(row, entry) && row.accountId !== null && row.accountId === entry.accountId,
    );
  }

  async applyByAmount(dayOffsets: readonly number[], accepts: MatchRule['accepts']): Promise<void> {
    const amount = ({ amountMinor }: IncomingRow | KnownEntry): number => amountMinor;
    await this.apply({
      rowKey: amount,
      otherKey: amount,
      dayOffsets,
      accepts: (row, entry) => this.mayShareAccount(row, entry) && accepts(row, entry),
    });
  }

  result(): Matching {
    return { added: [...this.rows], matched: this.matched };
  }

  /** A feed, an OFX file and a CSV file, which has no ids, each name one account differently, or name none. */
  private mayShareAccount(row: IncomingRow, entry: KnownEntry): boolean {
    const [a, b] = [row.accountId, entry.accountId];
    if (a === b || a === null || b === null) return true;
    const { feedAccountIds } = this.history;
    if (feedAccountIds.has(a) || feedAccountIds.has(b))
      return feedAccountIds.has(a) !== feedAccountIds.has(b);
    return entry.imported && (row.externalId === null) !== (entry.externalId === null);
  }

  /** Where one source ends and the other begins, yesterday's coffee is not today's. */
  private overlaps(row: IncomingRow, entry: KnownEntry): boolean {
    const theirs = this.history.spans.get(entry.linkId);
    return (
      (this.span !== null && rangeContains(this.span, entry.date)) ||
      (theirs !== undefined && rangeContains(theirs, row.date))
    );
  }
}
