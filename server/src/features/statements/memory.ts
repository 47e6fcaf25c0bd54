import type { StatementChoices } from '@cashflow/core/statements/choices';
import { and, desc, eq, sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { LedgerView } from '../imports/payments';
import type { Statement } from './reader/types';
import { accountClues, statementShapes } from './tables';

const hashOf = (text: string): string => createHash('sha256').update(text).digest('base64url');

/** An account that an earlier file with some clue went to, and the answers that were given for that file. */
export interface Memory {
  accountId: string;
  choices: StatementChoices;
}

export const shapeClue = (shape: string): string => `shape ${shape}`;
export const keyClue = (key: string): string => `account ${key}`;
export const shapeClueOf = ({ memory, reading }: Statement): string =>
  shapeClue(memory?.shape ?? reading.format);

/** The latest first. */
export function recall({ tx, ledger }: LedgerView, clue: string): Promise<Memory[]> {
  return tx
    .select({ accountId: accountClues.accountId, choices: accountClues.choices })
    .from(accountClues)
    .where(and(eq(accountClues.ledgerId, ledger.id), eq(accountClues.clueHash, hashOf(clue))))
    .orderBy(desc(accountClues.lastWrite));
}

export async function remember(
  { tx, ledger }: LedgerView,
  memories: (Memory & { clue: string })[],
): Promise<void> {
  const rows = new Map(
    memories.map(({ clue, ...memory }) => [
      `${clue} ${memory.accountId}`,
      { ...memory, ledgerId: ledger.id, clueHash: hashOf(clue), lastWrite: ledger.seq },
    ]),
  );
  if (rows.size === 0) return;
  await tx
    .insert(accountClues)
    .values([...rows.values()])
    .onConflictDoUpdate({
      target: [accountClues.ledgerId, accountClues.clueHash, accountClues.accountId],
      set: { choices: sql`excluded.choices`, lastWrite: ledger.seq },
    });
}

/** Answers that were stored before files had accounts. Their sign is left out, as it may be another account's. */
export async function recallForLedger({ tx, ledger }: LedgerView, shape: string): Promise<StatementChoices> {
  const [found] = await tx
    .select({ choices: statementShapes.choices })
    .from(statementShapes)
    .where(and(eq(statementShapes.ledgerId, ledger.id), eq(statementShapes.shapeHash, hashOf(shape))));
  return withoutSign(found?.choices ?? {});
}

export const withoutSign = ({ spending, ...others }: StatementChoices): StatementChoices => others;
