import { amountFieldOf } from '@cashflow/core/model/writable';
import { MAX_AMOUNT_MINOR, toDecimalText } from '@cashflow/core/money/amounts';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { isNull, sql, type SQL } from 'drizzle-orm';
import { accounts } from '../banks/tables';
import { budgets } from '../budgets/tables';
import { conflict } from '../../platform/errors';
import { tables, type LedgerKind } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';

/** Figures that the server worked out. They follow the currency too, and may be rounded. */
const DERIVED_AMOUNTS: [LedgerKind, string][] = [
  ['budgetAlert', 'spentMinor'],
  ['budgetAlert', 'limitMinor'],
  ['netWorthSnapshot', 'assetsMinor'],
  ['netWorthSnapshot', 'liabilitiesMinor'],
];

/** Keeps every figure as it reads (12.50 stays 12.50) in a currency with other decimals, or refuses. */
export async function relabelLedger(write: LedgerWrite, currency: string): Promise<void> {
  const from = write.ledger.currency;
  const shift = decimalsOf(currency) - decimalsOf(from);
  // An account known only from statement files took its currency from the ledger, and has no balance.
  await write.update('account', { currency }, isNull(accounts.connectionId));
  if (shift === 0) return;
  const scaled = (field: string): SQL => sql`(${sql.identifier(field)} * ${sql.raw(`1e${shift}`)})`;

  for (const [kind, field] of Object.entries(amountFieldOf) as [LedgerKind, string][]) {
    const ofLiveBudget = sql`and "budgetId" in (select id from ${budgets} where "deletedAt" is null)`;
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
  for (const [kind, field] of DERIVED_AMOUNTS)
    await write.update(kind, { [field]: sql`round(${scaled(field)})` });
}
