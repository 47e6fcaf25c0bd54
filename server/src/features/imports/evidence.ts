import { and, eq, isNull } from 'drizzle-orm';
import { accounts } from '../accounts/tables';
import { loadDealings, type Dealings } from './dealings';
import {
  wordingReader,
  type KnownAccount,
  type KnownAccounts,
  type LedgerView,
  type Payment,
  type WordingReader,
} from './payments';

/** What the rules for transfers and refunds know beyond a payment itself. */
export interface Evidence extends Dealings {
  accounts: KnownAccounts;
  wordingOf: WordingReader;
}

export const numberEndIn = (name: string): string | null => /••(\w{4})$/.exec(name)?.[1] ?? null;

export async function loadAccounts({ tx, ledger }: LedgerView): Promise<Map<string, KnownAccount>> {
  const { id, name, kind, connectionId, numberEnd, fingerprint, isKindChosen } = accounts;
  const found = await tx
    .select({ id, name, kind, connectionId, numberEnd, fingerprint, isKindChosen })
    .from(accounts)
    .where(and(eq(accounts.ledgerId, ledger.id), isNull(accounts.deletedAt)));
  return new Map(
    found.map((account) => [
      account.id,
      { ...account, numberEnd: account.numberEnd ?? numberEndIn(account.name) },
    ]),
  );
}

export async function gatherEvidence(
  view: LedgerView,
  known: KnownAccounts,
  payments: readonly Payment[],
): Promise<Evidence> {
  return { accounts: known, wordingOf: wordingReader(), ...(await loadDealings(view, payments)) };
}
