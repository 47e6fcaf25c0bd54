import { fromDecimalText, MAX_AMOUNT_MINOR } from '@cashflow/core/money/amounts';
import { decimalsOf } from '@cashflow/core/money/currencies';
import type { DecimalMark } from '@cashflow/core/statements/choices';
import { currenciesOf } from './currencySigns';
import { quoted } from './text';
import type { Refusal } from './types';

export type Direction = 'in' | 'out';

/** An amount as it is written, before the file's conventions are applied. */
export interface AmountCell {
  /** Digits, points and commas. */
  figure: string;
  sign: '' | '+' | '-';
  /** From "CR" or "DR" beside the figure. */
  direction?: Direction;
  currencySign: string;
  /** The decimal mark that the figure proves; "either" for one such as 1,234. */
  mark?: DecimalMark | 'either';
}

const PLAIN = /^([+-]?)(\d+\.\d\d)$/;
const PARTS = /^([^\d]*?)([.,]?\d(?:[\d.,]|[ '’](?=\d{3}))*)(?:e([+-]?\d{1,2}))?([^\d]*)$/i;
const MARKER = /(?<!\p{L})(credit|debit|cr|dr|db|c|d|h|s)\.?$/iu;
const WELL_FORMED: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/,
  comma: /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
};

export function readAmountCell(cell: string): AmountCell | null {
  if (cell === '') return null;
  const plain = PLAIN.exec(cell);
  if (plain) return { figure: plain[2] ?? '', sign: plain[1] as '', currencySign: '', mark: 'point' };
  if (cell.length > 40) return null;
  const text = cell
    .normalize('NFKC')
    .replace(/[−–—‒△▲]/g, '-')
    .replace(/\p{Cf}/gu, '');
  // "12,-" is twelve with no cents, and the point of "kr." belongs to the sign.
  const parts = PARTS.exec(
    text
      .replace(/^'|['*]$/g, '')
      .replace(/\((cr|dr)\)/i, '$1')
      .replace(/^(cr|dr) (.*)/i, '$2 $1')
      .replace(/(\d)[.,]-+/, '$1')
      .replace(/(\p{L})\./gu, '$1'),
  );
  if (!parts) return null;
  const [, before = '', digits = '', exponent, after = ''] = parts;
  const marker = MARKER.exec(after)?.[1];
  const around = before + after.replace(MARKER, '');
  const currencySign = around.replace(/[-+()\s]/g, '');
  if (currencySign && currenciesOf(currencySign).length === 0) return null;

  const written = digits.replace(/[ '’]/g, '');
  const figure = exponent ? Number(`${written.replace(',', '.')}e${exponent}`).toFixed(6) : written;
  const [point, comma] = [WELL_FORMED.point.test(figure), WELL_FORMED.comma.test(figure)];
  if (!point && !comma) return null;
  return {
    figure,
    sign: /-|\(.*\)/.test(around) ? '-' : around.includes('+') ? '+' : '',
    direction: marker ? (/^[ch]/i.test(marker) ? 'in' : 'out') : undefined,
    currencySign,
    mark: !/[.,]/.test(figure) ? undefined : point && comma ? 'either' : point ? 'point' : 'comma',
  };
}

/** An empty cell, or the dash that banks print in its place. */
export function isBlank(cell: string): boolean {
  return cell === '' || /^[-–—]{1,2}$/.test(cell);
}

export function hasValue(amount: AmountCell | null): amount is AmountCell {
  return amount !== null && /[1-9]/.test(amount.figure);
}

interface Magnitude {
  minor: number;
  rounded: boolean;
}

/** The size of an amount, without its sign. `fileMark` settles a figure that could be read either way. */
export function magnitudeOf(
  amount: AmountCell,
  currency: string,
  fileMark?: DecimalMark,
): Magnitude | Refusal {
  // Nearly every amount is plain decimal text already.
  const plain = amount.mark === 'point' ? fromDecimalText(amount.figure, currency) : null;
  if (plain !== null && plain <= MAX_AMOUNT_MINOR) return { minor: plain, rounded: false };
  const mark = amount.mark === 'either' ? fileMark : amount.mark;
  const [whole = '', fraction = ''] = mark
    ? amount.figure.split(mark === 'comma' ? ',' : '.')
    : [amount.figure];
  const decimals = decimalsOf(currency);
  const dropped = fraction.slice(decimals);
  const rounded = /[1-9]/.test(dropped);
  if (rounded && decimals === 0) return { reason: `${currency} amounts have no decimals` };
  const kept = fromDecimalText(`0${whole.replace(/\D/g, '')}.${fraction.slice(0, decimals)}`, currency) ?? 0;
  const minor = kept + (dropped >= '5' ? 1 : 0);
  return minor > MAX_AMOUNT_MINOR ? { reason: 'The amount is too large' } : { minor, rounded };
}

/** An amount of OFX, CAMT or MT940, none of which has thousands marks. */
export function readBankAmount(
  figure: string,
  currency: string,
): { amountMinor: number; rounded: boolean } | Refusal {
  const amount = readAmountCell(figure);
  if (!amount) return { reason: figure ? `${quoted(figure)} is not an amount` : 'It has no amount' };
  const size = magnitudeOf(amount, currency, figure.includes(',') ? 'comma' : 'point');
  return 'reason' in size
    ? size
    : { amountMinor: amount.sign === '-' ? 0 - size.minor : size.minor, rounded: size.rounded };
}

const isMinus = ({ sign, direction }: AmountCell): boolean => sign === '-' || direction === 'out';

/** A balance or a share, with its sign. Undefined when there is none. */
export function signedMinorOf(
  amount: AmountCell | null,
  currency: string,
  fileMark?: DecimalMark,
): number | undefined {
  if (!amount) return undefined;
  const size = magnitudeOf(amount, currency, fileMark ?? thousandsMarkOf(amount, decimalsOf(currency)));
  return 'reason' in size ? undefined : isMinus(amount) ? 0 - size.minor : size.minor;
}

/** The decimal mark under which 1,234 is a thousand, unless the currency has three decimals. */
const thousandsMarkOf = ({ figure }: AmountCell, decimals = 2): DecimalMark =>
  figure.includes(',') === (decimals === 3) ? 'comma' : 'point';

/** In thousandths, for comparing cells before the file's conventions are known. NaN when there is no amount. */
export function roughValueOf(amount: AmountCell | null, columnMark?: AmountCell['mark']): number {
  if (!amount) return NaN;
  const mark = amount.mark === 'either' ? (columnMark ?? thousandsMarkOf(amount)) : amount.mark;
  const decimal = amount.figure.replace(mark === 'comma' ? /\./g : /,/g, '').replace(',', '.');
  return Math.round(Number(decimal) * (isMinus(amount) ? -1000 : 1000));
}
