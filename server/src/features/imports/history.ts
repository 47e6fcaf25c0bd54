import { earlierOf, plusDays, type DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import { inBatches } from '../../writes/store';
import { accounts } from '../accounts/tables';
import { hasBankDateIn } from '../transactions/bankDateSql';
import { transactions } from '../transactions/tables';
import { HOLD_DAYS } from './matchFeed';
import { spanOf, type History, type KnownTransaction } from './matching';
import type { TypedRow } from './joins/findJoins';
import { IS_TYPED, readTypedRows } from './joins/typedRows';
import { TRANSFER_DAYS } from './transfers/findTransfers';
import type { FeedOrigin, IncomingRow } from './types';

export type LedgerMoney = Pick<Ledger, 'id' | 'currency'>;

type Sought = Pick<IncomingRow, 'date' | 'amountMinor'>;

export interface StoredTransaction extends KnownTransaction {
  batchId: string | null;
  details: string;
  bankCode: string | null;
  transferHint: boolean;
  isTransfer: boolean;
  /** It is not deleted or paired yet, and the user has not said what else it is. */
  mayPair: boolean;
  /** The typed row that it waits to join. */
  mayJoin: string | null;
  partedFrom: string | null;
}

export interface StoredHistory extends History {
  transactions: StoredTransaction[];
  /** The typed and scheduled rows that a bank's row could join. */
  typed: TypedRow[];
}

/** The user has set one of the fields that say what kind of payment it is. */
const isClassifiedByUser = sql`jsonb_exists_any(stamps::jsonb, '{amountMinor,type,isTransfer}')
  or coalesce((stamps ->> 'categoryId')::float8, 0) > 0`;

export function bankAmountMinor({ currency }: LedgerMoney): SQL {
  return sql`coalesce(round("bankAmount" * ${sql.raw(`1e${decimalsOf(currency)}`)}::float8)::bigint,
    case type when 'income' then "amountMinor" else -"amountMinor" end)`;
}

/** Transactions that a row could be, or could be the other side of. */
function nearRows(ledger: LedgerMoney, rows: readonly Sought[], span: DateRange): SQL {
  const amounts = [...new Set(rows.map(({ amountMinor }) => Math.abs(amountMinor)))];
  const near = { start: plusDays(span.start, -TRANSFER_DAYS), end: plusDays(span.end, TRANSFER_DAYS) };
  return sql`(${hasBankDateIn(near)} and abs(${bankAmountMinor(ledger)}) = any(${sql.param(amounts)}::bigint[]))`;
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
export async function readTransactions(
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
          split_part(coalesce("bankText", ''), e'\\n', 1) as text, split_part(coalesce("bankText", ''), e'\\n', 2) as details,
          "bankCode", coalesce("fromApp", false) as "fromApp", "isTransfer", "partedFrom",
          case when "deletedAt" is null and "reviewState" = 'needs_review' then "mayJoin" end as "mayJoin",
          "bankState" = 'pending' as pending, "withdrawnAt" is not null and "deletedAt" is not null as withdrawn,
          coalesce("transferHint", false) as "transferHint",
          "bankDate" is not null and ("deletedByBank" is true or coalesce("deletedAt", "withdrawnAt") is null)
            and "pairedWith" is null and ("isTransfer" or not (${isClassifiedByUser})) as "mayPair"
        from ${transactions} where ${isAnyOf(transactions.id, batch)}) transaction`);
    stored.push(...(rows[0]?.found ?? []));
  }
  return stored;
}

/** Reads the transactions that bear on these rows. Deleted ones are among them. */
export async function loadHistory(
  tx: Db,
  ledger: LedgerMoney,
  rows: readonly Sought[],
  feed?: { origin: FeedOrigin; namedIds: string[] },
): Promise<StoredHistory> {
  const span = spanOf(rows);
  const bears = or(
    span ? nearRows(ledger, rows, span) : sql`false`,
    feed && openToFeed(feed.origin, span),
    feed && isAnyOf(transactions.id, feed.namedIds),
  );
  const wasOrIsHeld = sql`("bankDate" is not null or "deletedAt" is null and "joinedWith" is null)`;
  const { rows: found } = await tx.execute<{ isTyped: boolean; ids: string }>(sql`
    select ${IS_TYPED} as "isTyped", string_agg(id::text, ' ') as ids from ${transactions}
    where "ledgerId" = ${ledger.id} and ${and(bears, wasOrIsHeld)} group by 1`);
  const idsOf = (typed: boolean): string[] =>
    found.find(({ isTyped }) => isTyped === typed)?.ids.split(' ') ?? [];
  const stored = await readTransactions(tx, ledger, idsOf(false));
  const spokenFor = new Set(stored.map(({ mayJoin }) => mayJoin));
  const typed = await readTypedRows(
    tx,
    idsOf(true).filter((id) => !spokenFor.has(id)),
  );

  const ownLinkId = feed?.origin.linkId ?? null;
  const hasOtherSource = stored.some(({ imported, linkId }) => imported && linkId !== ownLinkId);
  const feedAccounts = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.ledgerId, ledger.id), isNotNull(accounts.connectionId)));
  return {
    transactions: stored,
    typed,
    feedAccountIds: new Set(feedAccounts.map(({ id }) => id)),
    spans: hasOtherSource ? await spansOfSources(tx, ledger.id) : new Map(),
  };
}
