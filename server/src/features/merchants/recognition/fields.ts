import { anyOf } from './words';

// Layouts in which the other party is not first, but has a marked place further in.

// A look-behind follows its word, or it would scan the text again from every letter.
const LABEL = anyOf(String.raw`
  naam|auftraggeber|empf(?:ä|ae)nger|orig co name|name(?<=^name|^zelle.*)|from(?<=transfer.*)|(?:bnf|orig)(?<=^wire type.*)|a\/c(?<=wire transfer.*)|nazwa (?:odbiorcy|nadawcy)|odbiorca|nadawca|adres|nome|de|til|forretning
`);
const NEXT_LABEL = anyOf(String.raw`
  \/[a-z]{3,5}[/ ]| ?kto\/iban| mandato\b
  (?: co entry descr| orig id| adres \p{L}+| (?!\S+kto\/)[\p{L}/]+) ?:
`);
const FIELD = new RegExp(
  String.raw`(?:${anyOf(String.raw`
    \b(?:${LABEL}) ?: ?(?!adres ?:)|\/NAME\/|\/(?<=^vir.* \/)(?:de|ben) |\babw[ae]\+
    \b(?:presso|c\/o(?<=^pagament.*)|a favore di|no estabelecimento|t\/a|dba) (?=\S)|^pag(?:amento|to)(?: \p{L}+){1,3} - (?!data\b)
  `)})(.+?)(?=${NEXT_LABEL}|$)`,
  'iu',
);
const HAS_FIELDS = /[:+]|(?:^| )\/|presso|favore|c\/o|t\/a| dba |^pag/i;

/** The value of the field that names the other party, in a text made of labelled fields. */
export const namedField = (text: string): string | undefined =>
  HAS_FIELDS.test(text) ? FIELD.exec(text)?.[1] : undefined;

/** A transfer whose memo or confirmation code comes before the name. */
const AFTER_MEMO =
  /^(?:faster payments receipt ref.*? from|zelle[^;]*conf#? ?\w+;(?= ?\p{L})|.* - (?=osko payment to))/iu;

export const afterMemo = (text: string): string | undefined => {
  const [opening] = AFTER_MEMO.exec(text) ?? [];
  return opening && text.slice(opening.length).trim();
};

/** German banks break a long remark at fixed places, also inside words. */
const broken = (words: string): string => [...words.replaceAll(' ', '')].join(' ?');

/** How a collector's remark names the shop: PayPal's and Klarna's debits, Pekao's card refunds, and a girocard terminal's own line. */
const SHOP = new RegExp(
  anyOf(String.raw`
    (?:\bPP|0000|C\.A\.? |^)[ /]*\. ([\p{L}\d][^,]*), ?${broken('ihr ein')}
    \b(?:${broken('ihr einkauf bei')}|(?<=^|\d )purchase at |wykonanej:) ?(?!eref)(\p{L}.+)
  `),
  'iu',
);
const MAY_NAME_SHOP = /i ?h ?r|purchase at|wykonanej/i;
const TERMINAL_LINE = /[^:\s]\/\/[^/]+\/[a-z] ?[a-z]\b|\/[^/]+\/[a-z] ?[a-z] ?\d\d\.\d| Umsatz vom \d/i;

const SHOP_AGAIN = new RegExp(`${broken('ihr einkauf bei')} ?(.+)`, 'iu');

/** PayPal names the shop twice, so a space that only one spelling has is a break in the line. */
function withoutBreaks(name: string, again: string): string {
  const spaces = (text: string): number[] =>
    [...text.matchAll(/ /g)].map(({ index }, count) => index - count);
  const [letters, real] = [name.replaceAll(' ', ''), spaces(again)];
  if (!again.replaceAll(' ', '').startsWith(letters)) return name;
  const kept = spaces(name).filter((at) => real.includes(at));
  return letters.replace(/./g, (letter, at: number) => (kept.includes(at) ? ` ${letter}` : letter));
}

export function shopIn(text: string): string | undefined {
  const [, before, after] = (MAY_NAME_SHOP.test(text) && SHOP.exec(text)) || [];
  const again = before && SHOP_AGAIN.exec(text)?.[1];
  return again ? withoutBreaks(before, again) : (before ?? after);
}

export const namesShop = (text: string): boolean => SHOP.test(text) || TERMINAL_LINE.test(text);

const WEB_ADDRESS =
  /(?<![\w@.-])(?:[a-z\d-]+\.)+(?:pl|de|com|eu|nl|net|org|io|app|shop|store|online|care)\b/i;

/** The address of the web shop that a gateway's remark gives. */
export const webShopIn = (text: string): string | undefined => WEB_ADDRESS.exec(text)?.[0];
