import { foldText } from '@cashflow/core/text/fold';

// A card bills a purchase in instalments under the purchase's own date, shop and often amount, so only the
// instalment's number tells those rows apart.

const WORDS = String.raw`install?ments?|parc(?:elas?|elamento)?|prestacao|cuotas?|mensualidad|plazo|taksit|rata|cicilan`;
const NUMBER = String.raw`(\d{1,3})(?: ?(?:/|of|de|di|z) ?\d{1,3})`;

const HEADING = new RegExp(String.raw`\b(?:${WORDS})\b|分期|今回回数`);
const CELL = new RegExp(`^${NUMBER}?$`);
/** Without a word before it, "02/03" is as likely a date. */
const IN_TEXT = new RegExp(
  String.raw`\b(?:${WORDS})[ .:#]*${NUMBER}(?![\d/])|(?:^| · )instalment (\d{1,3})\b`,
);
/** A quick test that spares most rows the folding. */
const MAY_HAVE_ONE = /\d ?(?:\/|of|de|di|z) ?\d|instalment/i;

function numberIn(text = ''): number | undefined {
  const found = MAY_HAVE_ONE.test(text) ? IN_TEXT.exec(foldText(text)) : null;
  return found ? Number(found[1] ?? found[2]) : undefined;
}

/** Which instalment of a purchase a row says that it is. */
export function instalmentOf({ text, details }: { text: string; details?: string }): number | undefined {
  return numberIn(text) ?? numberIn(details);
}

export const isInstalmentHeading = (heading: string): boolean => HEADING.test(foldText(heading));

/** A cell under such a heading, in words that can be kept with the row's details. */
export const instalmentInWords = (cell: string): string => (CELL.test(cell) ? `Instalment ${cell}` : '');
