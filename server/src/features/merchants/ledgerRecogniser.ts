import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { memberships } from '../../platform/access/ledgerTables';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { transactions } from '../transactions/tables';
import type { Recogniser } from './recognition/recogniser';
import { catalogueOf } from './serverCatalogue';

/** Enough texts to learn a bank's wording from, and few enough to cost little beside a small import. */
const STORED_SAMPLE = 1_000;
const INCOMING_SAMPLE = 2_000;

/** The name of a ledger's only member. In a shared one, what a member pays in may be their contribution. */
async function holderOf(tx: Db, ledgerId: string): Promise<string | undefined> {
  const members = await tx
    .select({ name: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.ledgerId, ledgerId));
  return (members.length === 1 && members[0]!.name) || undefined;
}

/** Recognises the bank lines of one ledger. `incoming` holds the texts that are about to be recognised. */
export async function ledgerRecogniser(
  { services, tx, ledger }: Pick<LedgerWrite, 'services' | 'tx' | 'ledger'>,
  incoming: readonly string[],
): Promise<Recogniser> {
  const stored = await tx
    .select({ bankText: sql<string>`${transactions.bankText}`, merchantKey: transactions.merchantKey })
    .from(transactions)
    .where(and(eq(transactions.ledgerId, ledger.id), isNotNull(transactions.bankText)))
    .orderBy(desc(transactions.date), desc(transactions.id))
    .limit(STORED_SAMPLE);
  const step = Math.ceil(incoming.length / INCOMING_SAMPLE);
  const sample = [
    ...stored,
    ...incoming.filter((_, at) => at % step === 0).map((bankText) => ({ bankText })),
  ];
  const place = { ...ledger, holder: await holderOf(tx, ledger.id) };

  // Most bank syncs bring nothing new, and then nothing needs to be learnt.
  let recognise: Recogniser | undefined;
  return (line) => (recognise ??= catalogueOf(services).recogniserFor(place, sample))(line);
}
