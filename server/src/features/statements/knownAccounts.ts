import { foldText, sameName } from '@cashflow/core/text/fold';
import { and, desc, eq } from 'drizzle-orm';
import { signedAmount } from '@cashflow/core/transactions/totals';
import { hashToken } from '../../platform/access/sessions';
import type { KnownAccount, LedgerView } from '../imports/payments';
import { transactions } from '../transactions/tables';
import { keyClue, recall, shapeClueOf } from './memory';
import type { FileAccount, Statement, StatementRow } from './reader/types';

/** How many of an account's latest rows, and of a file's, are compared. */
const ROWS_COMPARED = 500;
/** The share of a file's payees that an account must know for the file to be proven its own. */
const KNOWN_PAYEES = 1 / 3;

// A key is often an account number, which has no need to be stored.
export const fingerprintOf = (key: string): string => hashToken(key);

/** By its key, or by its name where only that is known: a user and an export both say "Card ••1234". */
export async function accountOfKey(
  view: LedgerView,
  accounts: readonly KnownAccount[],
  { key, name }: FileAccount,
): Promise<KnownAccount | undefined> {
  const [last] = await recall(view, keyClue(key));
  const [ofKey, ofName] = [fingerprintOf(key), fingerprintOf(foldText(name))];
  return (
    accounts.find(({ id }) => id === last?.accountId) ??
    accounts.find(({ fingerprint }) => fingerprint === ofKey) ??
    accounts.find((account) => sameName(account.name, name) && [ofKey, account.fingerprint].includes(ofName))
  );
}

const payeeOf = (amountMinor: number, text: string): string =>
  `${amountMinor > 0} ${foldText(text.split('\n', 1)[0] ?? '')
    .replace(/[^\p{L}]+/gu, '')
    .slice(0, 12)}`;

async function shareOfKnownPayees(
  { tx, ledger }: LedgerView,
  accountId: string,
  rows: readonly StatementRow[],
): Promise<number> {
  const { type, amountMinor, bankText } = transactions;
  const latest = await tx
    .select({ type, amountMinor, bankText })
    .from(transactions)
    .where(and(eq(transactions.ledgerId, ledger.id), eq(transactions.accountId, accountId)))
    .orderBy(desc(transactions.date))
    .limit(ROWS_COMPARED);
  const known = new Set(latest.map((row) => payeeOf(signedAmount(row), row.bankText ?? '')));
  const payees = rows.slice(0, ROWS_COMPARED).map((row) => payeeOf(row.amountMinor, row.text));
  return payees.filter((payee) => known.has(payee)).length / payees.length;
}

/** Of the accounts whose earlier files had these columns, the one that knows most of this file's payees. */
export async function accountOfShape(
  view: LedgerView,
  accounts: readonly KnownAccount[],
  statement: Statement,
  rows: readonly StatementRow[],
): Promise<{ account: KnownAccount; isProven: boolean } | undefined> {
  const { spending } = statement.choices;
  let best: { account: KnownAccount; share: number } | undefined;
  for (const { accountId, choices } of await recall(view, shapeClueOf(statement))) {
    const account = accounts.find(({ id }) => id === accountId);
    if (!account || (spending && choices.spending && spending !== choices.spending)) continue;
    const share = await shareOfKnownPayees(view, accountId, rows);
    if (!best || share > best.share) best = { account, share };
  }
  return best && { account: best.account, isProven: best.share >= KNOWN_PAYEES };
}
