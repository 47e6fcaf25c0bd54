import { fromDecimalText, toDecimalText } from '@cashflow/core/money/amounts';
import { joinNames, splitNames } from './csvText';

// The `parts` column of transactions.csv reads `Gifts: 50.00, Health: 4.20`.

export interface NamedPart {
  /** Empty for Uncategorised. */
  categoryName: string;
  amountMinor: number;
}

export function joinParts(parts: readonly NamedPart[], currency: string): string {
  return joinNames(parts.map((part) => `${part.categoryName}: ${toDecimalText(part.amountMinor, currency)}`));
}

/** Null when the cell is not a list of parts. */
export function splitParts(cell: string, currency: string): NamedPart[] | null {
  const parts: NamedPart[] = [];
  for (const text of splitNames(cell)) {
    const colon = text.lastIndexOf(':');
    const amountMinor = fromDecimalText(text.slice(colon + 1).trim(), currency);
    if (colon < 0 || amountMinor === null || amountMinor <= 0) return null;
    parts.push({ categoryName: text.slice(0, colon).trim(), amountMinor });
  }
  return parts;
}
