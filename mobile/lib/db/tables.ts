import type { TransactionStatus } from '@cashflow/core/transactions/status';
import type { Direction } from '@cashflow/core/model/rows';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// For queries. migrations.ts creates these, with their indexes and the tables of sums and of search.

/** A transaction's status, with transfers and tombstones told apart. Only `posted` counts. */
export type Standing = TransactionStatus | 'transfer' | 'deleted';

/** Stands for Uncategorised, because null cannot be part of a key. */
export const NO_CATEGORY = '';

/** The category column of a split. Its categories are in `shares`, and the category index finds all splits. */
export const SPLIT = 'split';

/** The conditions of two partial indexes. `rest` holds a field only when it is set. */
export const IS_BETWEEN_LEDGERS = `instr(rest, '"otherLedgerId":')`;
export const HAS_RATE = `instr(rest, '"exchangeRate":')`;

export const transactions = sqliteTable('transactions', {
  id: text('id').notNull(),
  ledgerId: text('ledger_id').notNull(),
  date: text('date').notNull(),
  createdAt: text('created_at').notNull(),
  standing: text('standing').$type<Standing>().notNull(),
  type: text('type').$type<Direction>().notNull(),
  amountMinor: integer('amount_minor').notNull(),
  categoryId: text('category_id').notNull(),
  tagIds: text('tag_ids').notNull(),
  accountId: text('account_id'),
  merchantKey: text('merchant_key'),
  searchText: text('search_text').notNull(),
  /** The remaining fields as JSON, without those that hold their default. */
  rest: text('rest').notNull(),
  /** For a split, `sharesOf` as a JSON object from category to amount. */
  shares: text('shares'),
});

const keyedJson = {
  kind: text('kind').notNull(),
  id: text('id').notNull(),
  ledgerId: text('ledger_id').notNull(),
  body: text('body'),
};

/** Every row that is not a transaction. */
export const records = sqliteTable('records', keyedJson);

/** The server's version of each row that a queued write has changed; null when it has none yet. */
export const shadows = sqliteTable('shadows', keyedJson);
