import { earlierOf, plusDays, type DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import { inBatches } from '../../writes/store';
import { accounts } from '../accounts/tables';
import { transactionIdsWhere } from '../transactions/ids';
import { transactions } from '../transactions/tables';
import { HOLD_DAYS } from './matchFeed';
import { spanOf, type History, type KnownTransaction } from './matching';
import { TRANSFER_DAYS, type TransferLeg } from './transfers';
import type { FeedOrigin, IncomingRow } from './types';

export type LedgerMoney = Pick<Ledger, 'id' | 'currency'>;

export interface StoredTransaction extends KnownTransaction, Omit<TransferLeg, 'isPurchase'> {
  /** The user has neither deleted nor classified it, and it is not yet one side of a transfer. */
  mayPair: boolean;
}

interface StoredHistory extends History {
  transactions: StoredTransaction[];
}

/** The user has set one of the fields that say what kind of payment it is. */
const isClassifiedByUser = sql`jsonb_exists_any(stamps::jsonb, '{amountMinor,type,isTransfer}')
  or coalesce((stamps ->> 'categoryId')::float8, 0) > 0`;

function bankAmountMinor({ currency }: LedgerMoney): SQL {
  return sql`coalesce(round("bankAmount" * ${sql.raw(`1e${decimalsOf(currency)}`)}::float8)::bigint,
    case type when 'income' then "amountMinor" else -"amountMinor" end)`;
}

/** Transactions that a row could be, or could be the other side of. */
function nearRows(ledger: LedgerMoney, rows: readonly IncomingRow[], span: DateRange): SQL {
  const amounts = [...new Set(rows.map(({ amountMinor }) => Math.abs(amountMinor)))];
  return sql`(coalesce("bankDate", date)
      between ${plusDays(span.start, -TRANSFER_DAYS)} and ${plusDays(span.end, TRANSFER_DAYS)}
    and abs(${bankAmountMinor(ledger)}) = any(${sql.param(amounts)}::bigint[]))`;
}

/** Transactions that a sync could post or withdraw without naming them. */
function openToFeed({ listings }: FeedOrigin, span: DateRange | null): SQL {
  const listed = listings.flatMap(({ postedFrom }) => postedFrom ?? []);
  return sql`("linkId" is not null and ${or(
    sql`"bankState" = 'pending' and "deletedAt" is null`,
    span ? sql`"bankState" = 'pending' and "bankDate" >= ${plusDays(span.start, -HOLD_DAYS)}` : undefined,
    listed.length > 0 ? sql`"bankDate" >= ${listed.reduce(earlierOf)}` : undefined,
  )})`;
}

async function spansOfSources(tx: Db, ledgerId: string): Promise<History['spans']> {
  const { rows } = await tx.execute<{ linkId: string | null; start: string; end: string }>(sql`
    select "linkId", min("bankDate")::text as start, max("bankDate")::text as end from ${transactions}
    where "ledgerId" = ${ledgerId} and "bankDate" is not null group by 1`);
  return new Map(rows.map(({ linkId, ...span }) => [linkId, span]));
}

/** A file that is imported again matches as many transactions as it has rows, so they come a batch at a time. */
async function readTransactions(
  tx: Db,
  ledger: LedgerMoney,
  ids: readonly string[],
): Promise<StoredTransaction[]> {
  const stored: StoredTransaction[] = [];
  for await (const batch of inBatches(ids)) {
    const { rows } = await tx.execute<{ found: StoredTransaction[] | null }>(sql`
      select json_agg(transaction) as found from (
        select id, "externalId", "linkId", "batchId", ${bankAmountMinor(ledger)} as "amountMinor",
          coalesce("bankDate", date) as date, "bankDate" is not null as imported,
          case when "bankDate" is null then "accountId" else "bankAccountId" end as "accountId",
          coalesce("bankText", case when "bankDate" is null then note else '' end) as text,
          "bankState" = 'pending' as pending, "withdrawnAt" is not null and "deletedAt" is not null as withdrawn,
          coalesce("transferHint", false) as "transferHint",
          "bankDate" is not null and ("deletedByBank" is true or coalesce("deletedAt", "withdrawnAt") is null)
            and "pairedWith" is null and not (${isClassifiedByUser}) as "mayPair"
        from ${transactions} where ${isAnyOf(transactions.id, batch)}) transaction`);
    stored.push(...(rows[0]?.found ?? []));
  }
  return stored;
}

/** Reads, in one pass over the ledger, the transactions that bear on these rows. Deleted ones are among them. */
export async function loadHistory(
  tx: Db,
  ledger: LedgerMoney,
  rows: readonly IncomingRow[],
  feed?: { origin: FeedOrigin; namedIds: string[] },
): Promise<StoredHistory> {
  const span = spanOf(rows);
  const bears = or(
    span ? nearRows(ledger, rows, span) : sql`false`,
    feed && openToFeed(feed.origin, span),
    feed && isAnyOf(transactions.id, feed.namedIds),
  );
  const wasOrIsHeld = sql`("bankDate" is not null or "deletedAt" is null)`;
  const stored = await readTransactions(
    tx,
    ledger,
    await transactionIdsWhere(tx, ledger.id, and(bears, wasOrIsHeld)),
  );

  const ownLinkId = feed?.origin.linkId ?? null;
  const hasOtherSource = stored.some(({ imported, linkId }) => imported && linkId !== ownLinkId);
  const feedAccounts = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.ledgerId, ledger.id), isNotNull(accounts.connectionId)));
  return {
    transactions: stored,
    feedAccountIds: new Set(feedAccounts.map(({ id }) => id)),
    spans: hasOtherSource ? await spansOfSources(tx, ledger.id) : new Map(),
  };
}
