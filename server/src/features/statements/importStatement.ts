import { toDecimalText } from '@cashflow/core/money/amounts';
import { gapMessage } from '@cashflow/core/statements/reading';
import type { StatementResult } from '@cashflow/core/statements/replies';
import { eq } from 'drizzle-orm';
import { conflict } from '../../platform/errors';
import { writeLedgerInBulk } from '../../writes/draftWrite';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import { cleanText } from '../imports/cleanText';
import type { LedgerView } from '../imports/payments';
import type { ImportRequest } from '../imports/types';
import { writePlan } from '../imports/writePlan';
import { addBudgetHistory } from './budgetHistory';
import { keyClue, remember, shapeClueOf } from './memory';
import type { Placed } from './placing';
import { planStatement, type StatementPlan } from './planStatement';
import type { StatementQuery } from './query';
import type { Statement } from './reader/types';
import { statementImports } from './tables';

const ROWS_IN_ONE_TRANSACTION = 2_500;

interface Upload extends Pick<ImportRequest, 'onProgress'> {
  id: string;
  userId: string;
  statement: Statement;
  query: StatementQuery;
  fileHash: string;
}

/** Makes the new accounts that get rows, and updates the known ones. Resolves to both. */
async function saveAccounts(write: LedgerWrite, { placed, plan }: StatementPlan): Promise<Placed[]> {
  const used = new Set(plan.added.map(({ row }) => row.accountId));
  const [created, known] = [
    placed.filter(({ isNew, account }) => isNew && used.has(account.id)),
    placed.filter(({ isNew }) => !isNew),
  ];
  const common = { currency: write.ledger.currency, updatedAt: write.now.toISOString() };
  await write.add(
    'account',
    created.map(({ account }) => ({ ...account, ...common })),
  );
  const kinds = known.map(({ account: { id, kind, isKindChosen } }) => ({ id, kind, isKindChosen }));
  await write.last((final) => final.put('account', kinds));
  return [...created, ...known];
}

async function rememberFile(
  write: LedgerWrite,
  statement: Statement,
  placed: readonly Placed[],
): Promise<void> {
  // How a long file wrote its dates and amounts settles a short one that leaves that open.
  const { dateOrder, decimalMark } = statement.choices;
  const choices = {
    ...statement.memory?.choices,
    ...(dateOrder && { dateOrder }),
    ...(decimalMark && { decimalMark }),
  };
  await remember(
    write,
    placed.flatMap(({ account: { id: accountId }, named }) => [
      { accountId, clue: shapeClueOf(statement), choices },
      ...(named ? [{ accountId, clue: keyClue(named.key), choices: {} }] : []),
    ]),
  );
}

async function writeStatement(write: LedgerWrite, upload: Upload): Promise<StatementResult> {
  const { id, userId, statement, query, fileHash, onProgress } = upload;
  const { skipped, rows } = statement;
  const gap = statement.reading.proof?.gap;
  const money = (amountMinor: number): string => toDecimalText(amountMinor, write.ledger.currency);
  const notices = gap ? [...statement.notices, gapMessage(gap, money)] : statement.notices;
  const [done] = await write.tx.select().from(statementImports).where(eq(statementImports.id, id));
  if (done && (done.ledgerId !== write.ledger.id || done.fileHash !== fileHash || !done.counts))
    throw conflict('That importId was used for another file.');
  if (done?.counts) return { id, ...done.counts, skipped, notices };

  const planned = await planStatement(write, statement, query, id);
  const placed = await saveAccounts(write, planned);
  const origin = { kind: 'file', batchId: id } as const;
  const counts = await writePlan(write, { origin, createdBy: userId, onProgress }, planned.plan, rows.length);
  const isListed = planned.plan.added.length > 0;
  await write.last(async (final) => {
    await rememberFile(final, statement, placed);
    await addBudgetHistory(final, statement.budgets);
    if (!isListed) return;
    const alsoHolds = [...planned.plan.matched].flatMap(([row, other]) =>
      row.answer === 'keep' ? [] : other.id,
    );
    await final.tx.insert(statementImports).values({
      ...{ id, fileHash, counts },
      ledgerId: write.ledger.id,
      fileName: cleanText(query.fileName, 120) || 'Statement',
      added: counts.added,
      joined: counts.joined,
      alsoHolds: alsoHolds.length > 0 ? alsoHolds : null,
      createdAt: write.now.toISOString(),
    });
  });
  return { id: isListed ? id : null, ...counts, skipped, notices };
}

/** All or nothing. `view` has the ledger as it was when the statement was read. */
export function importStatement({ services, ledger }: LedgerView, upload: Upload): Promise<StatementResult> {
  const inLedger = upload.statement.rows.length > ROWS_IN_ONE_TRANSACTION ? writeLedgerInBulk : writeLedger;
  return inLedger(services, { ledgerId: ledger.id, userId: upload.userId }, (write) => {
    if (write.ledger.currency !== ledger.currency)
      throw conflict("The ledger's currency has just changed. Import the file again.");
    return writeStatement(write, upload);
  });
}
