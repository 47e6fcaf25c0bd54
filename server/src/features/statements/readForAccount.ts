import { dateInZone } from '@cashflow/core/calendar/zones';
import type { StatementChoices } from '@cashflow/core/statements/choices';
import type { LedgerView } from '../imports/payments';
import { recall, recallForLedger, shapeClue, withoutSign, type Memory } from './memory';
import { placeInAccounts } from './placing';
import type { StatementQuery } from './query';
import { readStatement } from './reader/readStatement';
import type { Statement } from './reader/types';

/** Each may cost a reading of the whole file. */
const MAX_ACCOUNTS_TRIED = 4;

/** These answers are used only where a file leaves them open. */
const settlesOnlyDoubts = ({ choices }: Memory): boolean =>
  Object.keys(choices).every((choice) => ['dateOrder', 'decimalMark', 'oddRows'].includes(choice));

/**
 * Reads a file with the answers that its own account was given, and no other's. Whose it is may show only in its
 * rows, so each account that has had such a file is tried in turn.
 */
export async function readForAccount(
  view: LedgerView,
  bytes: Buffer,
  query: StatementQuery,
): Promise<Statement> {
  const { fileName, accountName, accountKind, keep, join, ...choices } = query;
  const { currency, timeZone } = view.ledger;
  const options = { currency, timeZone, choices, today: dateInZone(view.services.now(), timeZone) };
  let memories: Memory[] = [];
  const first = await readStatement(bytes, {
    ...options,
    async recall(shape) {
      memories = await recall(view, shapeClue(shape));
      return memories[0]?.choices ?? recallForLedger(view, shape);
    },
  });
  const isPlain = first.questions.length === 0 && first.reading.reused.length === 0;
  if (memories.length === 0 || (isPlain && memories.every(settlesOnlyDoubts))) return first;

  const readings = new Map([[JSON.stringify(memories[0]?.choices), first]]);
  async function readWith(answers: StatementChoices): Promise<Statement> {
    const key = JSON.stringify(answers);
    const statement =
      readings.get(key) ?? (await readStatement(bytes, { ...options, recall: async () => answers }));
    readings.set(key, statement);
    return statement;
  }
  async function fit({ accountId }: Memory, statement: Statement): Promise<'proven' | 'likely' | null> {
    const { placed } = await placeInAccounts(view, statement, query);
    const own = placed.find(({ account }) => account.id === accountId);
    return own ? (own.isProven ? 'proven' : 'likely') : null;
  }

  const tried = memories.slice(0, MAX_ACCOUNTS_TRIED);
  let likely: Memory | undefined;
  for (const memory of tried) {
    const statement = await readWith(memory.choices);
    const found = await fit(memory, statement);
    if (found === 'proven') return statement;
    if (found) likely ??= memory;
  }
  // The wrong sign turns every figure round, so only proof brings that answer back.
  return readWith(likely ? withoutSign(likely.choices) : {});
}
