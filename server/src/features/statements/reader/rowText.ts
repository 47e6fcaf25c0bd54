import type { Columns } from './columns';
import { oneLine } from './text';
import { headingRank, isPayee, isPayer, isPersonalNote, isType } from './vocabulary';

/** Where a row's text is, beside its description column. */
export interface TextColumns {
  /** The description, and its continuations: "Description 2" follows "Description 1". */
  parts: number[];
  /** It is the last column, where an unquoted delimiter only splits the text. */
  runsOn: boolean;
  /** For a row whose description is empty, best first. */
  standIns: number[];
  /** Names the other party of money in, where the description column then names the account's holder. */
  payer?: number;
  /** The bank's own remark, which names the seller where the payee is only PayPal. */
  remark?: number;
}

const withoutNumber = (heading: string): string => heading.replace(/\W*\d$/, '');

export function textColumnsOf(headings: readonly string[], columns: Columns): TextColumns {
  const { description, note } = columns;
  if (description === undefined) return { parts: [], runsOn: false, standIns: [] };
  const own = headings[description] ?? '';
  const taken = Object.values(columns);
  const free = headings.flatMap((heading, index) => (taken.includes(index) ? [] : { heading, index }));
  const sequels = free.filter(
    ({ heading }) => /\D1$/.test(own) && withoutNumber(heading) === withoutNumber(own),
  );
  const others = free
    .map(({ heading, index }) => ({ index, rank: headingRank(heading, 'description') ?? Infinity }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank);
  const bankNote = headings.flatMap((heading, index) =>
    index === note && !isPersonalNote(heading) ? index : [],
  );
  // Beside a category, a type is a money app's own code and says nothing of the payee.
  const types = free.filter(({ heading }) => columns.category === undefined && isType(heading));
  return {
    parts: [description, ...sequels.map(({ index }) => index)],
    runsOn: description === headings.length - 1,
    standIns: [...others.map(({ index }) => index), ...bankNote, ...types.map(({ index }) => index)],
    remark: bankNote[0],
    payer: free.find(({ heading }) => isPayer(heading) && headings.some(isPayee))?.index,
  };
}

/** Without the apostrophe or the quotation marks that some banks put around every text. */
export function bareText(cell: string): string {
  const text = oneLine(cell);
  return text[0] === "'" || text[0] === '"' ? text.replace(/^'|^"(.*)"$/, '$1') : text;
}

export function textOf(cells: readonly string[], { parts, runsOn, standIns, remark }: TextColumns): string {
  const pieces = runsOn ? cells.slice(parts[0]) : parts.map((index) => cells[index]);
  const text = bareText(pieces.filter(Boolean).join(runsOn ? ', ' : ' '));
  if (remark !== undefined && /^paypal \(?europe/i.test(text))
    return bareText(`${text} ${cells[remark] ?? ''}`);
  return text || bareText(cells[standIns.find((index) => cells[index]) ?? -1] ?? '');
}
