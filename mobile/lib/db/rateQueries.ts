import { sql } from 'drizzle-orm';
import type { LedgerScope } from './scope';
import { HAS_RATE } from './tables';

/** By currency, latest first: the rate that the ledger was last given for it. */
export async function rememberedRates({ db, ledgerId }: LedgerScope): Promise<Record<string, string>> {
  const rows = await db.values<[string, string]>(sql`
    select rest ->> 'foreignCurrency', rest ->> 'exchangeRate', max(date || created_at) latest
    from transactions indexed by transactions_with_rate
    where ledger_id = ${ledgerId} and ${sql.raw(HAS_RATE)} and standing <> 'deleted'
    group by 1 order by latest desc`);
  return Object.fromEntries(rows.map(([currency, rate]) => [currency, rate]));
}
