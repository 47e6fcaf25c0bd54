import type { Account } from '@cashflow/core/model/rows';
import { foldText, sameName } from '@cashflow/core/text/fold';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { hashToken } from '../../platform/access/sessions';
import type { Db } from '../../platform/db/database';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { accounts } from '../accounts/tables';
import { cleanText } from './cleanText';

// A key is often an account number, which has no need to be stored.
const fingerprintOf = (key: string): string => hashToken(key);

/** By its key, or by its name where only that is known: a user and an export both say "Card ••1234". */
export async function findFileAccount(
  tx: Db,
  ledgerId: string,
  { key, name }: { key: string; name: string },
): Promise<string | undefined> {
  const known = await tx
    .select({ id: accounts.id, name: accounts.name, fingerprint: accounts.fingerprint })
    .from(accounts)
    .where(and(eq(accounts.ledgerId, ledgerId), isNull(accounts.connectionId)));
  const [ofKey, ofName] = [fingerprintOf(key), fingerprintOf(foldText(name))];
  const found =
    known.find(({ fingerprint }) => fingerprint === ofKey) ??
    known.find((account) => sameName(account.name, name) && [ofKey, account.fingerprint].includes(ofName));
  return found?.id;
}

/** The account that statement files name by `key`, created on first sight. */
export async function accountForFile(
  write: LedgerWrite,
  { key, name, kind }: { key: string } & Pick<Account, 'name' | 'kind'>,
): Promise<string> {
  const known = await findFileAccount(write.tx, write.ledger.id, { key, name });
  if (known) return known;
  const id = randomUUID();
  const named = { id, kind, name: cleanText(name, 80) || 'Account', fingerprint: fingerprintOf(key) };
  const updatedAt = write.now.toISOString();
  await write.add('account', [{ ...named, currency: write.ledger.currency, updatedAt }]);
  return id;
}
