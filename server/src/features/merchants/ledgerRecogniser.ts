import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { memberships } from '../../platform/access/ledgerTables';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { transactions } from '../transactions/tables';
import type { BankLine, Recogniser } from './recognition/recogniser';
import { spreadOver } from './recognition/spread';
import type { LedgerPlace } from './recognition/studyHome';
import { catalogueOf } from './serverCatalogue';

/** Enough texts to learn a bank's wording from, and few enough to cost little beside a small import. */
const STORED_SAMPLE = 1_000;
const INCOMING_SAMPLE = 2_000;

/** Rows from all parts of a long list, as many as recognition learns from. */
export function sampleOf<Row>(rows: readonly Row[]): Row[] {
  return spreadOver(rows, INCOMING_SAMPLE);
}

async function holderOf(tx: Db, ledgerId: string): Promise<Pick<LedgerPlace, 'holder' | 'isShared'>> {
  const members = await tx
    .select({ name: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.ledgerId, ledgerId));
  return { holder: members[0]?.name ?? undefined, isShared: members.length > 1 };
}

/** Recognises the bank lines of one ledger. `incoming` holds the lines that are about to be recognised. */
export async function ledgerRecogniser(
  { services, tx, ledger }: Pick<LedgerWrite, 'services' | 'tx' | 'ledger'>,
  incoming: readonly BankLine[],
): Promise<Recogniser> {
  const { bankCode, merchantKey, type } = transactions;
  const stored = await tx
    .select({ bankText: sql<string>`${transactions.bankText}`, bankCode, merchantKey, type })
    .from(transactions)
    .where(and(eq(transactions.ledgerId, ledger.id), isNotNull(transactions.bankText)))
    .orderBy(desc(transactions.date), desc(transactions.id))
    .limit(STORED_SAMPLE);
  const fresh = sampleOf(incoming).map(({ bankText, bankCode, type }) => ({ bankText, bankCode, type }));
  const sample = [...stored, ...fresh];
  const place = { ...ledger, ...(await holderOf(tx, ledger.id)) };

  // Most bank syncs bring nothing new, and then nothing needs to be learnt.
  let recognise: Recogniser | undefined;
  return (line) => (recognise ??= catalogueOf(services).recogniserFor(place, sample))(line);
}
