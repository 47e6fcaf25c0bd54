import { fieldsOf, LEDGER_KINDS } from '@cashflow/core/model/allKinds';
import { placesOf, type Place } from '@cashflow/core/model/derived';
import type { LedgerKind } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import { tables } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { anyValueAt } from '../../writes/placeSql';
import { becameDeleted, type Edit } from '../../writes/types';

type Target = 'category' | 'tag';

function namesId(kind: LedgerKind, place: Place, id: string): SQL {
  const isList = fieldsOf(kind).some(([name, field]) => name === place.field && Array.isArray(field.default));
  return isList && !place.item
    ? sql`${id}::uuid = any(${sql.identifier(place.field)})`
    : anyValueAt(place, 'uuid', (value) => sql`${value} = ${id}`);
}

/** Whether a live row of any kind names it, or a deleted category or tag forwards to it. */
async function isUsed({ tx, ledger }: LedgerWrite, target: Target, id: string): Promise<boolean> {
  const uses = LEDGER_KINDS.flatMap((kind) =>
    placesOf(kind, ({ refersTo }) => refersTo === target).map(
      (place) => sql`exists (select 1 from ${tables[kind]} where "ledgerId" = ${ledger.id}
        and ${kind === target ? sql`true` : sql`"deletedAt" is null`} and ${namesId(kind, place, id)})`,
    ),
  );
  const { rows } = await tx.execute<{ used: boolean }>(sql`select ${sql.join(uses, sql` or `)} as used`);
  return rows[0]?.used === true;
}

/** A hook that calls off each deletion `unlessUsed` of something that is in use. */
export function keepIfUsed(target: Target): (write: LedgerWrite, edits: Edit<Target>[]) => Promise<void> {
  return async (write, edits) => {
    for (const { after } of edits.filter(becameDeleted)) {
      if (after.unlessUsed && (await isUsed(write, target, after.id)))
        Object.assign(after, { deletedAt: null, unlessUsed: null });
    }
  };
}
