import { randomUUID } from 'node:crypto';
import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { change } from '@cashflow/core/sync/operations';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';

/** Monday noon in the ledger's zone, two days before its month's last. */
export const NOON = Date.parse('2025-04-28T12:00:00+12:00');

export async function openEmptyLedger() {
  const ledger = await openOfflineLedger();
  await ledger.device.write([
    change('ledger', ledger.ledgerId, { id: ledger.ledgerId, timeZone: 'Pacific/Auckland' }),
  ]);
  return ledger;
}

export async function openFullLedger() {
  const ledger = await openEmptyLedger();
  const { device, ledgerId, categoryId, add } = ledger;
  const [groceries, transport] = [categoryId('Groceries'), categoryId('Transport')];
  await add(
    { date: '2025-04-01', amountMinor: 250_000, type: 'income' },
    { date: '2025-04-05', amountMinor: 12_000, categoryId: groceries },
    { date: '2025-04-12', amountMinor: 4_000, categoryId: groceries },
    { date: '2025-04-15', amountMinor: 6_000, categoryId: transport },
    { date: '2025-04-28', amountMinor: 1_000, categoryId: groceries },
    { date: '2025-04-28', amountMinor: 250 },
    { date: '2025-04-28', amountMinor: 9_900, deletedAt: '2025-04-28T00:00:00.000Z' },
  );
  const budget = (category: string, limitMinor: number) =>
    newBudgetChanges(
      {
        id: randomUUID(),
        ledgerId,
        categoryId: category,
        limitMinor,
        period: 'monthly',
        anchorDate: '2025-04-01',
      },
      { today: '2025-04-28', now: new Date(NOON).toISOString() },
    );
  await device.write([...budget(groceries, 20_000), ...budget(transport, 5_000)]);
  return ledger;
}
