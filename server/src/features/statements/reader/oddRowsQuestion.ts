import { formatOddRows, parseOddRows, type Verdict } from '@cashflow/core/statements/oddRows';
import type { StatementQuestion } from '@cashflow/core/statements/reading';
import { countOf } from '@cashflow/core/text/plural';
import type { OddRows } from './oddRows';
import { sampleRow } from './samples';
import type { StatementRow } from './types';

const MOST_NAMED = 3;

function describe({ rows, sign }: OddRows): string {
  const numbers = rows.slice(0, MOST_NAMED).map(({ row }) => row);
  const more = rows.length > MOST_NAMED ? ` and ${rows.length - MOST_NAMED} more` : '';
  return `${rows.length > 1 ? 'rows' : 'row'} ${numbers.join(', ')}${more}, ${sign}`;
}

/** One question for all the rows that stand apart. Each answer also carries those that were `answered` before. */
export function oddRowsQuestion(
  groups: readonly OddRows[],
  all: readonly StatementRow[],
  answered = '',
): StatementQuestion {
  const odd = new Set<StatementRow>(groups.flatMap(({ rows }) => rows));
  // The same rows can stand apart in several ways.
  const kinds = new Map(
    groups.toReversed().map((group) => [`${group.rows[0]?.row} ${group.rows.length}`, group]),
  );
  const named = [...kinds.values()].reverse().slice(0, MOST_NAMED);
  const shown = new Set([
    ...named.flatMap(({ rows }) => rows.slice(0, named.length > 1 ? 1 : 2)),
    all.find((row) => !odd.has(row)),
  ]);
  function option(label: string, left: readonly OddRows[]): StatementQuestion['options'][number] {
    const verdicts = groups.map((group): [string, Verdict] => [
      group.key,
      left.includes(group) ? 'skip' : 'import',
    ]);
    const gone = new Set<StatementRow>(left.flatMap(({ rows }) => rows));
    return {
      value: formatOddRows([...parseOddRows(answered), ...verdicts]),
      label,
      rows: all.filter((row) => shown.has(row) && !gone.has(row)).map(sampleRow),
    };
  }
  const [them, are] = odd.size > 1 ? ['them', 'are'] : ['it', 'is'];
  return {
    choice: 'oddRows',
    message: `${countOf(odd.size, 'row')} ${are} unlike the rest: ${named.map(describe).join('; ')}. Such a row can be pending, declined or a total. Did its money really move?`,
    options: [
      option(`Yes, import ${them}`, []),
      option(`No, leave ${them} out`, groups),
      ...(named.length > 1 ? named.map((group) => option(`Leave out only ${describe(group)}`, [group])) : []),
    ],
  };
}
