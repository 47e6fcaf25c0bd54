import { isAccountNumber, numberedAccount } from './accounts';
import type { Direction } from './amountCells';
import { currenciesOf, currencySignsIn } from './currencySigns';
import { bareText } from './rowText';
import type { FileAccount } from './types';
import { directionOf, ranksOf } from './vocabulary';

/** What the titles above a row say of it. */
export interface Titles {
  /** The last title that fills a row alone. */
  section?: string;
  /** Where that title is "Deposits" or "Withdrawals". */
  direction?: Direction;
  currency?: string;
  account?: FileAccount;
}

/** In a title these are as likely a word or a name. */
const WORDLIKE_CODE = /^(ALL|AMD|ANG|BAM|BOB|CUP|GEL|MAD|MOP|PEN|RON|SOS|TOP|TRY)$/;

/** A row such as "Currency: USD" or "IBAN;DE89…", with each label apart from its value. */
export const labelled = (cells: readonly string[]): string[] =>
  cells.flatMap((cell) => cell.split(/[:：]\s*/)).filter(Boolean);

/** What holds below some title rows. Whatever they do not mention stays as it was. */
export function afterTitles(earlier: Titles, rows: readonly string[][]): Titles {
  const pieces = rows.map(labelled);
  const valueOf = (
    meaning: 'currency' | 'ownAccount',
    fits: (value: string) => unknown,
  ): string | undefined =>
    pieces.flatMap((row) =>
      row.filter((value, at) => fits(bareText(value)) && meaning in ranksOf(row[at - 1] ?? '')),
    )[0];
  const [code, otherCode] = new Set(
    pieces
      .flat()
      .flatMap((text) => currencySignsIn(text).filter((sign) => text === sign || !WORDLIKE_CODE.test(sign)))
      .filter((sign) => /^[A-Z]{3}$/.test(sign)),
  );
  const number = valueOf('ownAccount', isAccountNumber);
  const section =
    rows.map((cells) => cells.filter(Boolean)).findLast(({ length }) => length === 1)?.[0] ?? earlier.section;
  return {
    section,
    direction: directionOf(/^(\w{4,})s\b|^income$/i.exec(section ?? '')?.findLast(Boolean) ?? ''),
    currency:
      valueOf('currency', (sign) => currenciesOf(sign).length) ??
      (otherCode ? undefined : code) ??
      earlier.currency,
    account: number ? numberedAccount(number, 'Account', 'depository') : earlier.account,
  };
}
