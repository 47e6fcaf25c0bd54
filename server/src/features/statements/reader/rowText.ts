import { isInstalmentHeading } from '../../imports/instalments';
import type { Columns } from './columns';
import { isKind, isWording, type Profile } from './profiles';
import { cellAt, commonest } from './table';
import { oneLine } from './text';
import { namesNobody } from './vocabulary';

/** Where a row's text is, beside its description column. */
export interface TextColumns {
  /** The description, and its continuations: "Description 2" follows "Description 1". */
  parts: number[];
  /** It is the last column, where an unquoted delimiter only splits the text. */
  runsOn: boolean;
  /** All the words come after the money, so an unquoted delimiter in them shifts no figure. */
  followsMoney?: boolean;
  /** For a row whose description is empty or names nobody, best first. */
  standIns: number[];
  /** Every other column of words. */
  details: number[];
  /** Names who paid, where the description names who was paid. One of the two is the account's holder. */
  payer?: number;
  /** The name that stands on either side of most rows. */
  holder?: string;
  /** The bank's own remark, which names the seller where the payee is only PayPal. */
  remark?: number;
  type?: number;
  mcc?: number;
  instalment?: number;
  /** A broker's number for the security that a row is about. */
  isin?: number;
}

/** A bank's code, such as COBADEFF, looks like a word. */
const BANK_CODE = /\b(bic|swift|blz)\b/i;

const withoutNumber = (heading: string): string => heading.replace(/\W*\d$/, '');
/** One text in every row is not about the row. */
const isAboutRow = ({ distinct, filled, cells }: Profile): boolean =>
  distinct.length !== 1 || filled < Math.max(3, cells.length);
const indexes = (columns: Profile[]): number[] => columns.map(({ index }) => index);

/** For a known app, whose other columns hold its own settings. */
export const onlyDescription = ({ description }: Columns): TextColumns => ({
  parts: description === undefined ? [] : [description],
  runsOn: false,
  standIns: [],
  details: [],
});

export function textColumnsOf(profiles: Profile[], columns: Columns): TextColumns {
  const [own, note] = [profiles[columns.description ?? -1], profiles[columns.note ?? -1]];
  const free = profiles.filter(({ index }) => !Object.values(columns).includes(index));
  const sequels = free.filter(
    ({ heading }) =>
      own &&
      (/^sub.?description$/i.test(heading) ||
        (/\D1$/.test(own.heading) &&
          /\d$/.test(heading) &&
          withoutNumber(heading) === withoutNumber(own.heading))),
  );
  const named = free
    .filter((column) => 'description' in column.ranks)
    .sort((a, b) => Number(a.ranks.description) - Number(b.ranks.description));
  const payer = free.find(({ ranks }) => ranks.payer && profiles.some((other) => other.ranks.payee));
  // Between a payer and a payee, a note is the payment's message.
  const bankNote = note && (!note.ranks.ownNote || payer) ? [note] : [];
  // A column can be empty in the sample and hold words further down.
  const details = free.filter(
    (column) =>
      !BANK_CODE.test(column.heading) && (column.wording > 0 || column.filled === 0) && isAboutRow(column),
  );
  // Beside a category, a type is a money app's own code and says nothing of the payee.
  const wordy = details.filter(({ ranks }) => !ranks.noName).sort((a, b) => b.wording - a.wording);
  const others = columns.category === undefined ? [...(note ? [note] : []), ...wordy] : [];
  const { date, amount, moneyOut, moneyIn, fee, direction, currency, status } = columns;
  const lastFigure = Math.max(
    ...[date, amount, moneyOut, moneyIn, fee, direction, currency, status].map((index) => index ?? -1),
  );
  const sides = own && payer ? own.distinct.filter((name) => payer.distinct.includes(name)) : [];
  return {
    parts: own ? indexes([own, ...sequels]) : [],
    runsOn: !!own?.heading && own.index === profiles.length - 1,
    followsMoney:
      profiles.every(({ index, wording }) => wording === 0 || index === currency || index > lastFigure) &&
      !!profiles.at(-1)?.wording,
    standIns: own
      ? indexes([...named, ...bankNote, ...others].sort((a, b) => Number(isKind(a)) - Number(isKind(b))))
      : [],
    details: indexes(details),
    payer: payer?.index,
    holder: commonest(
      [...(own?.cells ?? []), ...(payer?.cells ?? [])].filter((name) => sides.includes(name)),
    ),
    remark: bankNote[0]?.index,
    type: profiles.find((column) => column.ranks.type && isAboutRow(column))?.index,
    mcc: free.find(({ ranks }) => ranks.mcc)?.index,
    isin: free.find(({ heading }) => /\bisin\b/i.test(heading))?.index,
    instalment: free.find(({ heading, looksPriced }) => !looksPriced && isInstalmentHeading(heading))?.index,
  };
}

/** Without the apostrophe or the quotation marks that some banks put around every text. */
export function bareText(cell: string): string {
  const text = oneLine(cell);
  return text[0] === "'" || text[0] === '"' ? text.replace(/^(?:'([^']*)'|"(.*)")$|^'/, '$1$2') : text;
}

export function textOf(cells: readonly string[], { parts, runsOn, standIns, remark }: TextColumns): string {
  const pieces = runsOn ? cells.slice(parts[0]) : parts.map((index) => cells[index]);
  const text = bareText(pieces.filter(Boolean).join(runsOn ? ', ' : ' '));
  if (remark !== undefined && /^paypal \(?europe/i.test(text))
    return bareText(`${text} ${cellAt(cells, remark)}`);
  if (text && !(standIns.length > 0 && namesNobody(text))) return text;
  const words = standIns.map((index) => cellAt(cells, index)).filter(isWording);
  return bareText(words.find((other) => !namesNobody(other)) ?? (text || (words[0] ?? '')));
}

/** A reference as a person writes it, such as "INV-100". A bank's own codes are longer, or run together. */
const WRITTEN_REFERENCE = /^\p{L}{2,8}[-/#]?\d{1,6}([-/]\d{1,6})?$/u;

/** The texts that hold words or a reference, once each, without those that `known` already has. */
export function detailsOf(texts: readonly string[], known: string): string | undefined {
  const fresh = texts
    .filter((text) => text && text !== known && (isWording(text) || WRITTEN_REFERENCE.test(text)))
    .map(bareText)
    .filter((text) => !known.includes(text));
  return fresh.length > 0 ? [...new Set(fresh)].join(' · ') : undefined;
}
