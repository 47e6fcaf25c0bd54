import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Rows } from '@cashflow/core/model/rows';
import type { KeyedRow, RowAddress } from '@/lib/db/keyedRows';
import type { Notice } from './notices';
import type { ServerNote } from './serverNote';

/** How much of a ledger the device has. A ledger that was made here and never pulled has none, and is whole. */
export interface PullProgress {
  cursor: string | null;
  hasMore: boolean;
  completeFrom: CalendarDate | null;
}

export const progressNote = (ledgerId: string, body: PullProgress): KeyedRow => ({
  kind: 'progress',
  id: ledgerId,
  ledgerId,
  body,
});

interface Bodies extends Rows {
  progress: PullProgress;
  /** Present once the server has said which ledgers the user has. */
  listing: true;
  server: ServerNote;
  notice: Notice;
}

export type CachedKind = keyof Bodies;

/** The `records` table, in memory. */
export class RecordCache {
  private readonly byLedger = new Map<string, Map<string, Map<string, unknown>>>();

  get<K extends CachedKind>({ kind, id, ledgerId }: RowAddress<K>): Bodies[K] | undefined {
    return this.byLedger.get(ledgerId)?.get(kind)?.get(id) as Bodies[K] | undefined;
  }

  all<K extends CachedKind>(ledgerId: string, kind: K): Bodies[K][] {
    return [...(this.byLedger.get(ledgerId)?.get(kind)?.values() ?? [])] as Bodies[K][];
  }

  /** For the kinds that a ledger has one row of, under its own id. */
  one<K extends 'ledger' | 'progress'>(kind: K, ledgerId: string): Bodies[K] | undefined {
    return this.get({ kind, id: ledgerId, ledgerId });
  }

  ledgerIds(): string[] {
    return [...this.byLedger.keys()].filter(Boolean);
  }

  /** A null body removes the row. */
  put({ kind, id, ledgerId, body }: KeyedRow): void {
    const kinds = this.byLedger.get(ledgerId) ?? new Map<string, Map<string, unknown>>();
    const rows = kinds.get(kind) ?? new Map<string, unknown>();
    this.byLedger.set(ledgerId, kinds.set(kind, rows));
    if (body === null) rows.delete(id);
    else rows.set(id, body);
  }

  clearLedger(ledgerId: string): void {
    this.byLedger.delete(ledgerId);
  }
}
