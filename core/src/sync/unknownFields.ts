import { fieldNames, nounOf, ROW_KINDS } from '../model/allKinds';

/** What replies add to a row. These and the server's own fields are passed over, so a row can be sent back whole. */
const IN_REPLIES = ['id', 'ledgerId', 'stamps', 'createdAt', 'updatedAt', 'status', 'cursor'];

const OF_OPERATION = new Set(['id', 'at', 'changes']);
const OF_CHANGE = new Set(['kind', 'ledgerId', 'currency', 'rows']);
const OF_ROW = new Map<unknown, Set<string>>(
  ROW_KINDS.map((kind) => [kind, new Set([...fieldNames(kind), ...IN_REPLIES, 'seen'])]),
);

type Loose = Record<string, unknown>;

const objectsIn = (list: unknown): Loose[] =>
  Array.isArray(list) ? list.filter((item) => typeof item === 'object' && item !== null) : [];

function complaint(given: Loose, known: ReadonlySet<string>, noun: string): string | undefined {
  for (const name in given) if (!known.has(name)) return `${name.slice(0, 40)}: No such field in ${noun}.`;
  return undefined;
}

/** Names the first field of an operation that this version would drop. Other faults are left to the schema. */
export function unknownFieldIn(body: unknown): string | undefined {
  const [operation = {}] = objectsIn([body]);
  let found = complaint(operation, OF_OPERATION, 'an operation');
  for (const change of objectsIn(operation.changes)) {
    found ??= complaint(change, OF_CHANGE, 'a change');
    const known = OF_ROW.get(change.kind);
    if (!known) continue;
    const noun = `a ${nounOf(String(change.kind))}`;
    for (const row of objectsIn(change.rows)) found ??= complaint(row, known, noun);
  }
  return found;
}
