import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { migratedTables } from '../../platform/db/migrate';

/** A new table is backed up with no further code. Another program's, in the same database, is left alone. */
export async function listTables(tx: Db): Promise<{ name: string; columns: string[] }[]> {
  const { rows } = await tx.execute<{ name: string; columns: string[] }>(sql`
    select relname::text as name, json_agg(attname order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p' and relrowsecurity
      and relname in ${migratedTables()}
    group by relname order by relname`);
  return rows;
}

/** Statements that drop the tables' foreign keys, and that add them again. */
export async function listForeignKeys(tx: Db, tables: string[]): Promise<{ drop: string; add: string }[]> {
  const { rows } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %I drop constraint %I', relname, conname) as drop,
      format('alter table %I add constraint %I %s', relname, conname, pg_get_constraintdef(key.oid)) as add
    from pg_constraint key join pg_class on pg_class.oid = conrelid
    where contype = 'f' and relnamespace = 'public'::regnamespace and relname in ${tables}`);
  return rows;
}

export async function countRows(tx: Db, table: string): Promise<number> {
  const { rows } = await tx.execute<{ count: number }>(sql`select count(*) from ${sql.identifier(table)}`);
  return rows[0]?.count ?? 0;
}
