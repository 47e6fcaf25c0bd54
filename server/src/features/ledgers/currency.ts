import { LEDGER_KINDS } from '@cashflow/core/model/allKinds';
import { enteredAmountsOf, placesOf } from '@cashflow/core/model/derived';
import { MAX_AMOUNT_MINOR, toDecimalText } from '@cashflow/core/money/amounts';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { isNull, sql, type SQL } from 'drizzle-orm';
import { conflict } from '../../platform/errors';
import { tables } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';

const entered = LEDGER_KINDS.flatMap((kind) => enteredAmountsOf(kind).map((place) => ({ kind, ...place })));
const derived = LEDGER_KINDS.flatMap((kind) =>
  placesOf(kind, ({ money }) => money === 'derived').map((place) => ({ kind, ...place })),
);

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
  const scaled = (field: string): SQL => sql`(${sql.identifier(field)} * ${sql.raw(`1e${shift}`)})`;

  for (const { kind, field } of entered) {
    const ofLiveBudget = sql`and "budgetId" in (select id from ${tables.budget} where "deletedAt" is null)`;
    const { rows } = await write.tx.execute<{ amount: number }>(sql`
      select ${sql.identifier(field)} as amount from ${tables[kind]}
      where "ledgerId" = ${write.ledger.id} and "deletedAt" is null ${kind === 'budgetRevision' ? ofLiveBudget : undefined}
        and (${scaled(field)} % 1 <> 0 or ${scaled(field)} > ${MAX_AMOUNT_MINOR}) limit 1`);
    if (rows[0]) {
      const figure = toDecimalText(rows[0].amount, from);
      throw conflict(
        shift < 0
          ? `${currency} has fewer decimals than ${from}, so an amount of ${figure} in this ledger would lose some.`
          : `An amount of ${figure} in this ledger would be too large in ${currency}.`,
      );
    }
    // Only deleted rows can need rounding here.
    const amount = sql`least(greatest(round(${scaled(field)}), 1), ${MAX_AMOUNT_MINOR})`;
    await write.update(kind, { [field]: amount }, sql`${sql.identifier(field)} is not null`);
  }
  for (const { kind, field } of derived) await write.update(kind, { [field]: sql`round(${scaled(field)})` });
}
