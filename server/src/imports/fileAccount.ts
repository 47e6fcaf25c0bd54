import type { Account } from '@cashflow/core/model/rows';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { hashToken } from '../auth/sessions';
import { accounts } from '../banks/tables';
import type { Db } from '../db/database';
import type { LedgerWrite } from '../writes/ledgerWrite';
import { cleanText } from './cleanText';

// A key is often an account number, which has no need to be stored.
const fingerprintOf = (key: string): string => hashToken(key);

export async function findFileAccount(tx: Db, ledgerId: string, key: string): Promise<string | undefined> {
  const [found] = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(
      and(
        eq(accounts.ledgerId, ledgerId),
        isNull(accounts.connectionId),
        eq(accounts.fingerprint, fingerprintOf(key)),
      ),
    );
  return found?.id;
}

/** The account that statement files name by `key`, created on first sight. */
export async function accountForFile(
  write: LedgerWrite,
  { key, name, kind }: { key: string } & Pick<Account, 'name' | 'kind'>,
): Promise<string> {
  const known = await findFileAccount(write.tx, write.ledger.id, key);
  if (known) return known;
  const id = randomUUID();
  const named = { id, kind, name: cleanText(name, 80) || 'Account', fingerprint: fingerprintOf(key) };
  const updatedAt = write.now.toISOString();
  await write.add('account', [{ ...named, currency: write.ledger.currency, updatedAt }]);
  return id;
}
