import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { Category } from '@cashflow/core/model/rows';
import type { LedgerBook } from './book';
import type { Db } from './connection';
import { NO_CATEGORY } from './tables';

/** Everything that a query of one ledger needs. */
export interface LedgerScope {
  db: Db;
  ledgerId: string;
  /** Undefined once the ledger has left the device. */
  currency: string | undefined;
  book: LedgerBook;
  /** Whether the device has every transaction from this date on. */
  holdsAllSince(date: CalendarDate): boolean;
}

/** Thrown in place of a total that would leave out transactions which are still on their way. */
export class StillSyncing extends Error {}

export function requireAllSince(scope: LedgerScope, date: CalendarDate): void {
  if (!scope.holdsAllSince(date)) throw new StillSyncing('This ledger is still syncing.');
}

/** The category that a stored id counts under. Rows keep a deleted category's id until the server rewrites them. */
export function liveCategory({ book }: LedgerScope, storedId: string | null): Category | null {
  return followForwarding(book.categoriesById, storedId);
}

export function liveCategoryId(scope: LedgerScope, storedId: string | null): string | null {
  return liveCategory(scope, storedId)?.id ?? null;
}

/** Every stored id that counts under one of these categories; null is Uncategorised. */
export function storedCategoryIds(scope: LedgerScope, categoryIds: readonly (string | null)[]): string[] {
  return [NO_CATEGORY, ...scope.book.categoriesById.keys()].filter((id) =>
    categoryIds.includes(liveCategoryId(scope, id)),
  );
}

export function storedTagIds({ book }: LedgerScope, tagId: string): string[] {
  return [...book.tagsById.keys()].filter((id) => followForwarding(book.tagsById, id)?.id === tagId);
}

/** A query's result, or null while the transactions that it depends on are still on their way. */
export function unlessSyncing<T>(query: Promise<T>): Promise<T | null> {
  return query.catch((error: unknown) => (error instanceof StillSyncing ? null : Promise.reject(error)));
}
