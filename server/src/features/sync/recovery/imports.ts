import { fieldNames } from '@cashflow/core/model/allKinds';
import type { Transaction } from '@cashflow/core/model/rows';
import { newerFields } from '@cashflow/core/sync/recover';
import { foldText } from '@cashflow/core/text/fold';
import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';
import { insertInto, recordsOf } from '../../../platform/db/sql';
import type { Stored } from '../../../writes/kinds';
import type { LedgerWrite } from '../../../writes/ledgerWrite';
import { loadRows } from '../../../writes/store';
import type { Patch } from '../../../writes/types';
import { accounts, connections } from '../../accounts/tables';
import { externalIds } from '../../imports/tables';
import { fingerprintOf } from '../../statements/knownAccounts';
import { transactionIdsWhere } from '../../transactions/ids';
import { transactions } from '../../transactions/tables';
import { inServiceSince } from './ledger';

type TransactionPatch = Patch<'transaction'>;

const USER_FIELDS = fieldNames('transaction', ({ writer }) => !writer);

/** A device has no bank credentials. An account whose link is lost comes back as one that files name. */
export async function recoverAccounts(
  { tx, ledger }: LedgerWrite,
  patches: Patch<'account'>[],
): Promise<Patch<'account'>[]> {
  const links = await tx
    .select({ id: connections.id })
    .from(connections)
    .where(eq(connections.ledgerId, ledger.id));
  return patches.map((account) =>
    account.connectionId === undefined || links.some(({ id }) => id === account.connectionId)
      ? account
      : {
          ...account,
          ...(account.connectionId && { connectionId: null, balanceMinor: null }),
          fingerprint: fingerprintOf(foldText(account.name ?? '')),
        },
  );
}

/**
 * The patches that put transactions back without doubling an import. The server may have imported the same line
 * again since the restore, under a new id. The device's edits then go to that twin, and its own row points there.
 */
export async function recoverImports(
  write: LedgerWrite,
  missing: readonly Transaction[],
  newer: readonly TransactionPatch[],
): Promise<TransactionPatch[]> {
  // A hold that nobody edited counts for nothing, and only the feed that lists it again could ever settle it.
  const wanted = missing.filter(
    ({ bankState, stamps }) => bankState !== 'pending' || Object.keys(stamps).length > 1,
  );
  const imported = wanted.filter(({ bankDate }) => bankDate);
  const twins = await findTwins(write, imported);
  await rememberFeedIds(
    write,
    imported.filter(({ id }) => !twins.has(id)),
  );
  const deletedAt = write.now.toISOString();
  return [
    ...newer.map((patch) =>
      patch.bankDate && patch.accountId ? { ...patch, bankAccountId: patch.accountId } : patch,
    ),
    ...wanted.flatMap((row): TransactionPatch[] => {
      const twin = twins.get(row.id);
      if (!twin) return [{ ...row, bankAccountId: row.bankDate ? row.accountId : null }];
      const edits = newerFields<Transaction>(twin, { ...row, updatedAt: twin.updatedAt }, USER_FIELDS);
      const stamps = { ...row.stamps, deletedAt: write.now.getTime(), movedToId: write.now.getTime() };
      const pointer = { ...row, stamps, deletedAt, updatedAt: deletedAt, movedToId: twin.id };
      return [
        { ...pointer, bankDate: null, bankAmount: null, externalId: null },
        { ...edits, ...(row.mayJoin && row.deletedAt && { mayJoin: row.mayJoin, deletedAt }), id: twin.id },
      ];
    }),
  ];
}

const lineOf = ({ bankDate, bankAmount, bankText }: Transaction): string =>
  `${bankDate} ${bankAmount} ${bankText}`;

/** By the id of each row that has one, its twin. A twin stands for one row, so two equal coffees stay two. */
async function findTwins(
  write: LedgerWrite,
  rows: readonly Transaction[],
): Promise<Map<string, Stored<'transaction'>>> {
  const twins = new Map<string, Stored<'transaction'>>();
  if (rows.length === 0) return twins;
  const { tx, ledger } = write;
  const since = await inServiceSince(tx);
  const byFeedId = await tx.execute<{ id: string; twinId: string }>(sql`
    select named."transactionId" as id, known."transactionId" as "twinId" from ${recordsOf(externalIds, refsOf(write, rows))} named
    join ${externalIds} known using ("ledgerId", "accountId", "externalId")`);
  const named = new Map(byFeedId.rows.map(({ id, twinId }) => [id, twinId]));
  const dates = [...new Set(rows.map(({ bankDate }) => bankDate))];
  const sameDays = await transactionIdsWhere(
    tx,
    ledger.id,
    and(
      sql`"bankDate" = any(${sql.param(dates)}::date[])`,
      gte(transactions.createdAt, since),
      sql`id not in (select "movedToId" from ${transactions} where "ledgerId" = ${ledger.id} and "movedToId" is not null)`,
    ),
  );
  const candidates = await loadRows(tx, 'transaction', ledger.id, [
    ...new Set([...sameDays, ...named.values()]),
  ]);
  const takenById = new Set(named.values());
  const byLine = new Map<string, Stored<'transaction'>[]>();
  for (const twin of candidates.values()) {
    if (!takenById.has(twin.id)) byLine.set(lineOf(twin), [...(byLine.get(lineOf(twin)) ?? []), twin]);
  }
  for (const row of rows) {
    const alike = byLine.get(lineOf(row)) ?? [];
    const place = alike.findIndex(({ createdAt }) => createdAt > row.createdAt);
    const twin =
      candidates.get(named.get(row.id) ?? '') ?? (place < 0 ? undefined : alike.splice(place, 1)[0]);
    if (twin) twins.set(row.id, twin);
  }
  return twins;
}

function refsOf({ ledger }: LedgerWrite, rows: readonly Transaction[]): (typeof externalIds.$inferSelect)[] {
  return rows.flatMap(({ id, accountId, externalId }) =>
    accountId && externalId ? { ledgerId: ledger.id, accountId, externalId, transactionId: id } : [],
  );
}

/** The feed will list these again, since its cursor went back with the restore. */
async function rememberFeedIds(write: LedgerWrite, rows: readonly Transaction[]): Promise<void> {
  const refs = refsOf(write, rows);
  if (refs.length === 0) return;
  await write.tx
    .execute(sql`${insertInto(externalIds)} select named.* from ${recordsOf(externalIds, refs)} named
    join ${accounts} on ${accounts.id} = named."accountId" and ${isNotNull(accounts.connectionId)}
    on conflict do nothing`);
}
