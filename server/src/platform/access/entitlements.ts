import { eq, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../db/database';
import { entitlements } from './userTables';

export type Entitlement = Omit<typeof entitlements.$inferSelect, 'userId'>;

/** SQL for whether the user in this column has Pro. */
export function isProAt(userId: SQLWrapper, now: Date): SQL<boolean> {
  return sql`exists (select from ${entitlements} plan
    where plan."userId" = ${userId} and plan."expiresAt" > ${now.toISOString()})`;
}

/** Never shortens what the user already has. */
export async function grantPro(db: Db, userId: string, entitlement: Entitlement): Promise<void> {
  await db
    .insert(entitlements)
    .values({ userId, ...entitlement })
    .onConflictDoUpdate({
      target: entitlements.userId,
      set: entitlement,
      setWhere: lte(entitlements.expiresAt, entitlement.expiresAt),
    });
}

export async function endPro(db: Db, userId: string): Promise<void> {
  await db.delete(entitlements).where(eq(entitlements.userId, userId));
}

/** Null without Pro. */
export async function currentEntitlement(db: Db, userId: string, now: Date): Promise<Entitlement | null> {
  const { productId, expiresAt, source } = entitlements;
  const [held] = await db
    .select({ productId, expiresAt, source })
    .from(entitlements)
    .where(eq(entitlements.userId, userId));
  return held && held.expiresAt > now.toISOString() ? held : null;
}
