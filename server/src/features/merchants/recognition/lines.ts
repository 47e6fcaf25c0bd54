import { withoutLabels } from './labelledCells';
import { withoutMailDomains } from './people';
import { reworded } from './rewordings';
import { levelText } from './words';

/** The merchant comes early in a text; what follows is references. */
const READ_LENGTH = 200;

/** A text's first line names the other party, and its second has the bank's further details. */
export type Line = [text: string, details: string];

export function linesOf(bankText: string, currency: string): Line {
  const [first = '', second = ''] = reworded(bankText, currency).split('\n', 2);
  const [text, details] = withoutLabels(first, second);
  const level = (line: string): string => levelText(withoutMailDomains(line.slice(0, READ_LENGTH)));
  return [level(text), details && level(details)];
}
