import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Stored } from '../../../writes/kinds';
import type { LedgerWrite } from '../../../writes/ledgerWrite';
import { loadRows } from '../../../writes/store';
import { lateJoins } from '../../imports/joins/lateJoins';
import { transactions } from '../../transactions/tables';
import { inServiceSince } from './ledger';

/** Keeps one payment one row, where the server imported the bank's side of it before the typed side came back. */
export async function rejoin(write: LedgerWrite, added: readonly Stored<'transaction'>[]): Promise<void> {
  const { tx, ledger } = write;
  if (added.some(({ joinedWith, mayJoin }) => joinedWith ?? mayJoin)) {
    const twin = sql`(select bank."movedToId" from ${transactions} bank
      where bank.id = transactions."joinedWith" and bank."ledgerId" = ${ledger.id})`;
    await write.update(
      'transaction',
      { joinedWith: twin },
      and(isNotNull(transactions.joinedWith), isNotNull(twin)),
    );
  }

  // The device saw every older row of the bank's, so those that it holds apart stay apart.
  const since = await inServiceSince(tx);
  const isNews = and(
    eq(transactions.ledgerId, ledger.id),
    isNotNull(transactions.bankDate),
    sql`"createdAt" >= ${since}`,
  );
  const typed = added.filter(({ source, stamps }) => source !== 'import' && !('joinedWith' in stamps));
  if (typed.length === 0 || (await tx.$count(transactions, isNews)) === 0) return;
  const found = await lateJoins(
    write,
    typed.map((after) => ({ before: null, after })),
  );
  const banks = await loadRows(
    tx,
    'transaction',
    ledger.id,
    found.map(({ id, joinedWith }) => joinedWith ?? id),
  );
  const joins = found.filter(({ id, joinedWith }) => (banks.get(joinedWith ?? id)?.createdAt ?? '') >= since);
  await write.put('transaction', joins, { stamp: false });
}
