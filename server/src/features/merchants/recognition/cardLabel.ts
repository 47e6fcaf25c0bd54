import { sectorOf } from './sectors';
import { sureTrades } from './trades';
import { nameWords } from './words';

const BARE_ATM = /^ATM (?!.*\b(?:withdra?w|cash\b|w\/d|fee\b|dep|bank\b))(?=\p{L})/iu;
/** Cash machines stand in few places to eat, and a card is used in many. */
const ENOUGH_EATERIES = 4;
const EATERIES_SHARE = 0.15;

/** Some banks write "ATM" before whatever a debit card paid. Gives a function that words such a text as a purchase. */
export function learnCardLabel(texts: string[]): (text: string) => string {
  const names = new Set(texts.filter((text) => BARE_ATM.test(text)).map((text) => nameWords(text).join(' ')));
  const eateries = [...names].filter(
    (name) => sectorOf(sureTrades.ofName(name.split(' ')) ?? null) === 'eating_out',
  );
  const isCards = eateries.length >= Math.max(ENOUGH_EATERIES, names.size * EATERIES_SHARE);
  return (text) => (isCards ? text.replace(BARE_ATM, 'POS ') : text);
}
