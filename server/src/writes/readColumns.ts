import type { Columns } from '@cashflow/core/api/columns';
import type { LedgerKind, Rows } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/db/database';
import { blankForGuests, clientFields, isHiddenFromGuest, tables } from './kinds';

export interface Selection {
  where: SQL;
  orderBy?: SQL;
  limit?: number;
}

/**
 * The rows of each selection in turn, as clients see them, or only their `wanted` fields.
 * For many rows, the database is twice as quick at this as at `readRows`.
 */
export async function readColumns<K extends LedgerKind>(
  tx: Db,
  kind: K,
  selections: readonly Selection[],
  wanted?: readonly string[],
): Promise<Columns<Rows[K]>> {
  if (selections.length === 0) return { count: 0, shared: {}, lists: {} };
  const fields = clientFields(kind).filter(({ name }) => wanted?.includes(name) ?? true);
  const all = [{ name: 'isHidden', value: isHiddenFromGuest(kind) }, ...fields];
  const values = sql.raw(all.map(({ name, value }) => `${value} as "${name}"`).join());
  const aggregates = sql.raw(all.map(({ name }) => `json_agg("${name}") as "${name}"`).join());
  const selected = selections.map(
    ({ where, orderBy, limit = null }) =>
      sql`(select ${values} from ${tables[kind]} where ${where} ${orderBy && sql`order by ${orderBy}`} limit ${limit})`,
  );
  const { rows } = await tx.execute<Record<string, unknown[] | null>>(
    sql`select ${aggregates} from (${sql.join(selected, sql` union all `)}) selected`,
  );

  const hidden = rows[0]?.isHidden ?? [];
  const blank = hidden.includes(true) ? blankForGuests(kind) : {};
  const shared: Record<string, unknown> = {};
  const lists: Record<string, unknown[]> = {};
  for (const { name, isInstant } of fields) {
    let list = rows[0]?.[name] ?? [];
    if (isInstant) list = isoTimes(list as (string | null)[]);
    if (name in blank) list = list.map((value, place) => (hidden[place] ? blank[name] : value));
    if (isUniform(list)) shared[name] = list[0];
    else lists[name] = list;
  }
  return { count: hidden.length, shared, lists } as Columns<Rows[K]>;
}

/** Neighbours from one import share their times, so most need no converting. */
function isoTimes(times: (string | null)[]): (string | null)[] {
  let last = { stored: '', iso: '' };
  return times.map((stored) => {
    if (stored && stored !== last.stored) last = { stored, iso: new Date(stored).toISOString() };
    return stored && last.iso;
  });
}

function isUniform(list: readonly unknown[]): boolean {
  const [first] = list;
  if (typeof first !== 'object' || first === null) return list.every((value) => value === first);
  const text = JSON.stringify(first);
  return list.every((value) => JSON.stringify(value) === text);
}
