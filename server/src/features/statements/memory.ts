import type { StatementChoices } from '@cashflow/core/statements/choices';
import { and, eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { Db } from '../../platform/db/database';
import { statementShapes } from './tables';

const hashOf = (shape: string): string => createHash('sha256').update(shape).digest('base64url');

export async function recallChoices(
  db: Db,
  ledgerId: string,
  shape: string,
): Promise<StatementChoices | undefined> {
  const [found] = await db
    .select({ choices: statementShapes.choices })
    .from(statementShapes)
    .where(and(eq(statementShapes.ledgerId, ledgerId), eq(statementShapes.shapeHash, hashOf(shape))));
  return found?.choices;
}

export async function rememberChoices(
  db: Db,
  ledgerId: string,
  shape: string,
  choices: StatementChoices,
): Promise<void> {
  await db
    .insert(statementShapes)
    .values({ ledgerId, shapeHash: hashOf(shape), choices })
    .onConflictDoUpdate({ target: [statementShapes.ledgerId, statementShapes.shapeHash], set: { choices } });
}
