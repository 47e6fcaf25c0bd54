import { formatOddRows, parseOddRows, type Verdict } from '@cashflow/core/statements/oddRows';
import type { Reading, StatementQuestion } from '@cashflow/core/statements/reading';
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

/** The same rows can stand apart in several ways, of which the first is named. */
function namedOf(groups: readonly OddRows[]): OddRows[] {
  const kinds = new Map(
    groups.toReversed().map((group) => [`${group.rows[0]?.row} ${group.rows.length}`, group]),
  );
  return [...kinds.values()].reverse().slice(0, MOST_NAMED);
}

const rowsOf = (groups: readonly OddRows[]): Set<StatementRow> => new Set(groups.flatMap(({ rows }) => rows));

function summaryOf(groups: readonly OddRows[]): string {
  const { size } = rowsOf(groups);
  return `${countOf(size, 'row')} ${size > 1 ? 'are' : 'is'} unlike the rest: ${namedOf(groups).map(describe).join('; ')}.`;
}

/** An answer also carries those that were given before. */
const answer = (earlier: string, groups: readonly OddRows[], left: readonly OddRows[]): string =>
  formatOddRows([
    ...parseOddRows(earlier),
    ...groups.map((group): [string, Verdict] => [group.key, left.includes(group) ? 'skip' : 'import']),
  ]);

export const oddRowsWarning = (groups: readonly OddRows[], answered = ''): Reading['oddRows'] => ({
  message: `${summaryOf(groups)} Such a row is imported, but can be pending, declined or a total.`,
  leaveOut: answer(answered, groups, groups),
});

/** One question for all the rows that stand apart. Each answer shows some of them, or their absence, beside a usual row. */
export function oddRowsQuestion(
  groups: readonly OddRows[],
  all: readonly StatementRow[],
  answered = '',
): StatementQuestion {
  const [odd, named] = [rowsOf(groups), namedOf(groups)];
  const shown = new Set([
    ...named.flatMap(({ rows }) => rows.slice(0, named.length > 1 ? 1 : 2)),
    all.find((row) => !odd.has(row)),
  ]);
  function option(label: string, left: readonly OddRows[]): StatementQuestion['options'][number] {
    const gone = rowsOf(left);
    const rows = all.filter((row) => shown.has(row) && !gone.has(row)).map(sampleRow);
    return { value: answer(answered, groups, left), label, rows };
  }
  const them = odd.size > 1 ? 'them' : 'it';
  return {
    choice: 'oddRows',
    message: `${summaryOf(groups)} Such a row can be pending, declined or a total. Did the money really move?`,
    options: [
      option(`Yes, import ${them}`, []),
      option(`No, leave ${them} out`, groups),
      ...(named.length > 1 ? named.map((group) => option(`Leave out only ${describe(group)}`, [group])) : []),
    ],
  };
}
