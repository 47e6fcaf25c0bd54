import {
  earlierOf,
  laterOf,
  rangeContains,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import { isSamePayee, textKey } from '../merchants/bankText';
import { instalmentOf } from './instalments';
import { daysAround, pairOff, type PairingRule } from './pairing';
import type { IncomingRow } from './types';

/** How far apart a file and a feed may date one purchase: one has the day of sale, the other of booking. */
export const DATE_DRIFT_DAYS = 4;

/** A transaction as its bank last described it, whatever the user has made of it since. */
export interface KnownTransaction {
  id: string;
  accountId: string | null;
  externalId: string | null;
  /** The feed that last listed it. Null when only a file has. */
  linkId: string | null;
  /** The import that added it. */
  batchId?: string | null;
  date: CalendarDate;
  amountMinor: number;
  text: string;
  details?: string;
  pending: boolean;
  /** The bank took it back in an earlier sync. */
  withdrawn: boolean;
  /** False for a transaction that was typed in, or moved here from another ledger. */
  imported: boolean;
  fromApp: boolean;
}

/** Whether two accounts are one under two names, where their rows have shown it. */
export type AccountRelations = (ofRow: string, stored: string) => 'same' | 'different' | undefined;

/** What the ledger already has that bears on an import. */
export interface History {
  transactions: readonly KnownTransaction[];
  feedAccountIds: ReadonlySet<string>;
  /** The dates that each feed link (and, under null, the files) has reported on. */
  spans: ReadonlyMap<string | null, DateRange>;
  relations?: AccountRelations;
}

export interface Matching {
  added: IncomingRow[];
  matched: Map<IncomingRow, KnownTransaction>;
}

export type MatchRule = PairingRule<IncomingRow, KnownTransaction>;

export function spanOf(rows: readonly { date: CalendarDate }[]): DateRange | null {
  if (!rows[0]) return null;
  const span = { start: rows[0].date, end: rows[0].date };
  for (const { date } of rows) {
    span.start = earlierOf(span.start, date);
    span.end = laterOf(span.end, date);
  }
  return span;
}

/** Tells the transactions that came in a file which has none of the ordinary purchases among these rows. */
function otherBills(
  rows: readonly IncomingRow[],
  stored: readonly KnownTransaction[],
): (transaction: KnownTransaction) => boolean {
  const keyOf = ({ date, amountMinor }: IncomingRow | KnownTransaction): string => `${date} ${amountMinor}`;
  const ordinary = new Set(rows.filter((row) => instalmentOf(row) === undefined).map(keyOf));
  if (ordinary.size === 0) return () => false;
  const sameBill = new Set(stored.filter((one) => ordinary.has(keyOf(one))).map(({ batchId }) => batchId));
  return ({ batchId, linkId }) => !!batchId && linkId === null && !sameBill.has(batchId);
}

/** Applies rules in turn, surest first. Each transaction answers for one row, so two real coffees stay two. */
export class Matcher {
  readonly rows: Set<IncomingRow>;
  readonly transactions: Set<KnownTransaction>;
  readonly matched = new Map<IncomingRow, KnownTransaction>();
  readonly span: DateRange | null;
  private readonly hasInstalments: boolean;
  private readonly isOfOtherBill: (transaction: KnownTransaction) => boolean;

  constructor(
    rows: readonly IncomingRow[],
    private readonly history: History,
  ) {
    this.rows = new Set(rows);
    this.transactions = new Set(history.transactions);
    this.span = spanOf(rows);
    this.hasInstalments = this.transactions.size > 0 && rows.some((row) => instalmentOf(row) !== undefined);
    this.isOfOtherBill = otherBills(this.hasInstalments ? rows : [], history.transactions);
  }

  claim(row: IncomingRow, transaction: KnownTransaction | undefined): void {
    if (!transaction || !this.rows.has(row) || !this.transactions.delete(transaction)) return;
    this.rows.delete(row);
    this.matched.set(row, transaction);
  }

  /** Under every rule, two instalments of one purchase are two rows. */
  async apply(rule: MatchRule): Promise<void> {
    if (!this.hasInstalments) return this.pair(rule);
    const where = (test: MatchRule['accepts']): MatchRule => ({
      ...rule,
      accepts: (row, other) => rule.accepts(row, other) && test(row, other),
    });
    await this.pair(where((row, other) => instalmentOf(row) === instalmentOf(other)));
    // A row that was stored without its number can be any instalment of its own bill.
    await this.pair(
      where(
        (row, other) =>
          instalmentOf(row) === undefined ||
          (instalmentOf(other) === undefined && !this.isOfOtherBill(other)),
      ),
    );
  }

  /** The same day, amount and text. */
  async applyExact(eligible: MatchRule['accepts']): Promise<void> {
    const content = ({ amountMinor, text }: IncomingRow | KnownTransaction): string =>
      `${amountMinor} ${textKey(text)}`;
    const inAccount = (line: IncomingRow | KnownTransaction): string => `${line.accountId} ${content(line)}`;
    await this.apply({ rowKey: inAccount, otherKey: inAccount, dayOffsets: [0], accepts: eligible });
    await this.applyByAmount(
      [0],
      (row, transaction) => eligible(row, transaction) && textKey(row.text) === textKey(transaction.text),
    );
  }

  /** One purchase as two sources tell it: the same amount, but their own dates and wording. */
  async applyAcrossSources(eligible: MatchRule['accepts']): Promise<void> {
    await this.applyByAmount(
      daysAround(DATE_DRIFT_DAYS),
      (row, transaction) =>
        eligible(row, transaction) &&
        this.overlaps(row, transaction) &&
        isSamePayee(row.text, transaction.text),
    );
    await this.applyByAmount(
      [0],
      (row, transaction) => eligible(row, transaction) && this.sharesAccount(row, transaction),
    );
  }

  /** Another app holds what its user typed or renamed, so within one account the amount and date must do. */
  async applyAcrossApps(): Promise<void> {
    const isMixed: MatchRule['accepts'] = (row, transaction) =>
      transaction.imported && (row.fromApp ?? false) !== transaction.fromApp;
    await this.applyAcrossSources(isMixed);
    await this.applyByAmount(
      daysAround(DATE_DRIFT_DAYS),
      (row, transaction) =>
        isMixed(row, transaction) && this.sharesAccount(row, transaction) && this.overlaps(row, transaction),
    );
  }

  async applyByAmount(dayOffsets: readonly number[], accepts: MatchRule['accepts']): Promise<void> {
    const amount = ({ amountMinor }: IncomingRow | KnownTransaction): number => amountMinor;
    await this.apply({
      rowKey: amount,
      otherKey: amount,
      dayOffsets,
      accepts: (row, transaction) => this.mayShareAccount(row, transaction) && accepts(row, transaction),
    });
  }

  result(): Matching {
    return { added: [...this.rows], matched: this.matched };
  }

  private async pair(rule: MatchRule): Promise<void> {
    for (const [row, transaction] of await pairOff(this.rows, this.transactions, rule))
      this.matched.set(row, transaction);
  }

  private sharesAccount({ accountId: a }: IncomingRow, { accountId: b }: KnownTransaction): boolean {
    return a !== null && b !== null && (a === b || this.history.relations?.(a, b) === 'same');
  }

  /** A feed, another app, an OFX file and a CSV file, which has no ids, each name one account differently. */
  private mayShareAccount(row: IncomingRow, transaction: KnownTransaction): boolean {
    const [a, b] = [row.accountId, transaction.accountId];
    if (a === b || a === null || b === null) return true;
    const relation = this.history.relations?.(a, b);
    if (relation) return relation === 'same';
    if ((row.fromApp ?? false) !== transaction.fromApp) return true;
    const { feedAccountIds } = this.history;
    if (feedAccountIds.has(a) || feedAccountIds.has(b))
      return feedAccountIds.has(a) !== feedAccountIds.has(b);
    return transaction.imported && (row.externalId === null) !== (transaction.externalId === null);
  }

  /** Where one source ends and the other begins, yesterday's coffee is not today's. */
  private overlaps(row: IncomingRow, transaction: KnownTransaction): boolean {
    const theirs = this.history.spans.get(transaction.linkId);
    return (
      (this.span !== null && rangeContains(this.span, transaction.date)) ||
      (theirs !== undefined && rangeContains(theirs, row.date))
    );
  }
}
