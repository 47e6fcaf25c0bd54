import { withTemplate } from '../recurring/template';
import type { ExportedEntry } from './entries';
import type { Snapshot } from './snapshot';

/** One JSON object, in pieces, with a transaction a line. */
export async function* jsonExport(
  { exportedAt, user, ledgers, members, invites, budgets, records }: Snapshot,
  batches: AsyncIterable<ExportedEntry[]>,
): AsyncGenerator<string> {
  const head = {
    exportedAt,
    user,
    ledgers,
    members,
    invites,
    categories: records.category,
    tags: records.tag,
    budgets,
    budgetRevisions: records.budgetRevision,
    budgetAlerts: records.budgetAlert,
    rules: records.rule.map(withTemplate),
    merchantChoices: records.merchantChoice,
    connections: records.connection,
    accounts: records.account,
    netWorthSnapshots: records.netWorthSnapshot,
  };
  yield `${JSON.stringify(head, null, 2).slice(0, -2)},\n  "transactions": [`;
  let separator = '';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + batch.map((entry) => `\n    ${JSON.stringify(entry)}`).join(',');
    separator = ',';
  }
  yield '\n  ]\n}\n';
}
