import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { Services } from '../../platform/services';
import { signInCodes } from './tables';

export const CODE_MINUTES = 10;
const MAX_ATTEMPTS = 5;

/** A slow hash, since there are only a million codes to try. */
async function hashCode(email: string, code: string): Promise<string> {
  return ((await promisify(scrypt)(code, email, 32)) as Buffer).toString('base64url');
}

/** A new code replaces the address's earlier one. */
export async function issueCode({ db, now }: Services, email: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fields = {
    codeHash: await hashCode(email, code),
    attempts: 0,
    expiresAt: new Date(now().getTime() + CODE_MINUTES * 60_000).toISOString(),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...fields })
    .onConflictDoUpdate({ target: signInCodes.email, set: fields });
  return code;
}

/** Uses the code up, if it is right. The attempt is counted first, so that parallel guesses count too. */
export async function redeemCode({ db, now }: Services, email: string, code: string): Promise<boolean> {
  const isTheirs = eq(signInCodes.email, email);
  const counted = await db
    .update(signInCodes)
    .set({ attempts: sql`${signInCodes.attempts} + 1` })
    .where(
      and(isTheirs, lt(signInCodes.attempts, MAX_ATTEMPTS), gt(signInCodes.expiresAt, now().toISOString())),
    )
    .returning({ email: signInCodes.email });
  if (counted.length === 0) return false;
  const matches = eq(signInCodes.codeHash, await hashCode(email, code));
  return (await db.delete(signInCodes).where(and(isTheirs, matches)).returning()).length > 0;
}
