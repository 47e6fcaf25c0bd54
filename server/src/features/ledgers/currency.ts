import { LEDGER_KINDS } from '@cashflow/core/model/allKinds';
import { enteredAmountsOf, placesOf } from '@cashflow/core/model/derived';
import { MAX_AMOUNT_MINOR, toDecimalText } from '@cashflow/core/money/amounts';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { eq, isNull, sql, type SQL } from 'drizzle-orm';
import { conflict } from '../../platform/errors';
import { tables } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { anyValueAt, convertedAt, firstValueAt } from '../../writes/placeSql';

const entered = LEDGER_KINDS.flatMap((kind) => enteredAmountsOf(kind).map((place) => ({ kind, ...place })));
const derived = LEDGER_KINDS.flatMap((kind) =>
  placesOf(kind, ({ money }) => money === 'derived').map((place) => ({ kind, ...place })),
);

const MAX_RESCALED = 10_000;

/** Every amount has to change at one moment, and on the embedded database everyone waits for that. */
async function refuseLongWait({ services, tx, ledger }: LedgerWrite, currency: string): Promise<void> {
  if (!services.database.embedded) return;
  if ((await tx.$count(tables.transaction, eq(tables.transaction.ledgerId, ledger.id))) <= MAX_RESCALED)
    return;
  throw conflict(
    `${currency} has other decimals than ${ledger.currency}, and this server can make that change in a ledger of up to ${MAX_RESCALED.toLocaleString('en')} transactions. Create a ledger in ${currency}, and move them there.`,
  );
}

/**
 * Keeps every figure as it reads (12.50 stays 12.50) in a currency with other decimals, or refuses.
 * This is `relabelRow` in SQL, and a test holds the two equal.
 */
export async function relabelLedger(write: LedgerWrite, currency: string): Promise<void> {
  const from = write.ledger.currency;
  const shift = decimalsOf(currency) - decimalsOf(from);
  // An account known only from statement files took its currency from the ledger, and has no balance.
  await write.update('account', { currency }, isNull(tables.account.connectionId));
  if (shift === 0) return;
  await refuseLongWait(write, currency);
  const scaled = (amount: SQL): SQL => sql`(${amount} * ${sql.raw(`1e${shift}`)})`;
  const cannotBeKept = (amount: SQL): SQL =>
    sql`(${scaled(amount)} % 1 <> 0 or ${scaled(amount)} > ${MAX_AMOUNT_MINOR})`;
  // Only deleted rows can need rounding here.
  const kept = (amount: SQL): SQL => sql`least(greatest(round(${scaled(amount)}), 1), ${MAX_AMOUNT_MINOR})`;
  const isSet = (amount: SQL): SQL => sql`${amount} is not null`;

  for (const { kind, ...place } of entered) {
    const ofLiveBudget = sql`and "budgetId" in (select id from ${tables.budget} where "deletedAt" is null)`;
    const { rows } = await write.tx.execute<{ amount: number }>(sql`
      select ${firstValueAt(place, 'bigint', cannotBeKept)} as amount from ${tables[kind]}
      where "ledgerId" = ${write.ledger.id} and "deletedAt" is null ${kind === 'budgetRevision' ? ofLiveBudget : undefined}
        and ${anyValueAt(place, 'bigint', cannotBeKept)} limit 1`);
    if (rows[0]) {
      const figure = toDecimalText(rows[0].amount, from);
      throw conflict(
        shift < 0
          ? `${currency} has fewer decimals than ${from}, so an amount of ${figure} in this ledger would lose some.`
          : `An amount of ${figure} in this ledger would be too large in ${currency}.`,
      );
    }
    await write.update(kind, convertedAt(place, 'bigint', kept), anyValueAt(place, 'bigint', isSet));
  }
  for (const { kind, ...place } of derived) {
    const rounded = convertedAt(place, 'bigint', (amount) => sql`round(${scaled(amount)})`);
    await write.update(kind, rounded, anyValueAt(place, 'bigint', isSet));
  }
}
