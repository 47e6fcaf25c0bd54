import { planFile, type FilePlan } from '../imports/importRows';
import type { LedgerView } from '../imports/payments';
import { incomingRows } from './incoming';
import { placeInAccounts, type Placing } from './placing';
import type { StatementQuery } from './query';
import type { Statement } from './reader/types';

export interface StatementPlan extends Placing {
  plan: FilePlan;
}

/** A preview shows this plan and an import writes it, so that the two agree. */
export async function planStatement(
  view: LedgerView,
  statement: Statement,
  query: StatementQuery,
  batchId: string,
): Promise<StatementPlan> {
  const placing = await placeInAccounts(view, statement, query);
  const rows = await incomingRows(view, statement, placing.placed, query);
  return { ...placing, plan: await planFile(view, rows, { ...placing, batchId }) };
}
