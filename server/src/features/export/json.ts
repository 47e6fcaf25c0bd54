import { withTemplate } from '../recurring/template';
import type { Snapshot } from './snapshot';
import type { ExportedTransaction } from './transactions';

/** One JSON object, in pieces, with a transaction a line. */
export async function* jsonExport(
  { exportedAt, user, lists }: Snapshot,
  batches: AsyncIterable<ExportedTransaction[]>,
): AsyncGenerator<string> {
  const head = { exportedAt, user, ...lists, rules: lists.rules.map(withTemplate) };
  yield `${JSON.stringify(head, null, 2).slice(0, -2)},\n  "transactions": [`;
  let separator = '';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + batch.map((transaction) => `\n    ${JSON.stringify(transaction)}`).join(',');
    separator = ',';
  }
  yield '\n  ]\n}\n';
}
