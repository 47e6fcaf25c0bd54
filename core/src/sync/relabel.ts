import { amountMapper } from '../model/derived';
import type { RowKind } from '../model/rows';
import { MAX_AMOUNT_MINOR, relabelAmount, toDecimalText } from '../money/amounts';

type Relabelled<Row> = { row: Row } | { refusal: string };

/** A row or patch that was written in one currency, as it reads in the ledger's new one: 12.50 stays 12.50. */
export function relabelRow<Row extends object>(kind: RowKind, row: Row, from = '', to = ''): Relabelled<Row> {
  if (!from || !to || from === to) return { row };
  let refusal: string | undefined;
  const relabelled = amountMapper(kind, (amountMinor) => {
    const kept = relabelAmount(amountMinor, from, to);
    if (kept !== null && kept <= MAX_AMOUNT_MINOR) return kept;
    const figure = `${from} ${toDecimalText(amountMinor, from)}`;
    refusal ??= `This ledger now uses ${to}, which cannot hold ${figure}. Enter it again.`;
    return amountMinor;
  })(row);
  return refusal ? { refusal } : { row: relabelled };
}
