import { toDecimalText } from '@cashflow/core/money/amounts';
import { decimalsOf } from '@cashflow/core/money/currencies';
import type { SkippedRow } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import { likelyCurrency, WrongCurrency } from './currencySigns';
import { clip, oneLine } from './text';
import type { Refusal, Statement, StatementRow } from './types';

/** A heading is a row that only announces the rows below it, as the first row of a split does. */
export type Outcome = StatementRow | Refusal | { foreignSign: string } | { isHeading: true };

/** Gathers what became of each row of a file, so that none is dropped or changed silently. */
export class Collector {
  private rows: StatementRow[] = [];
  private readonly skipped: SkippedRow[] = [];
  private rounded = 0;
  private foreignSign = '';

  constructor(private readonly currency: string) {}

  add(row: number, source: readonly string[], outcome: Outcome): void {
    if ('isHeading' in outcome) return;
    if ('foreignSign' in outcome) {
      this.foreignSign = outcome.foreignSign;
      const reason = `It is in ${outcome.foreignSign}, and the ledger is in ${this.currency}`;
      this.skip(row, source, { reason, currency: likelyCurrency(outcome.foreignSign) });
    } else if ('reason' in outcome) this.skip(row, source, outcome);
    else if (outcome.amountMinor === 0)
      this.skip(row, source, { reason: 'The amount is zero', isRoutine: true });
    else {
      this.rounded += Number(outcome.rounded);
      this.rows.push(outcome);
    }
  }

  get added(): readonly StatementRow[] {
    return this.rows;
  }

  /** Skips rows that turn out to be no transactions once all are known. */
  withdraw(found: readonly StatementRow[], refusal: Refusal): void {
    if (found.length === 0) return;
    const gone = new Set(found);
    for (const { row, date, text, amountMinor } of this.rows.filter((row) => gone.has(row)))
      this.skip(row, [date, text, toDecimalText(amountMinor, this.currency)], refusal);
    this.rows = this.rows.filter((row) => !gone.has(row));
    this.skipped.sort((a, b) => a.row - b.row);
  }

  private skip(row: number, source: readonly string[], why: Refusal & { currency?: string }): void {
    this.skipped.push({ row, ...why, text: clip(oneLine(source.filter(Boolean).join(' · ')), 120) });
  }

  finish(): Pick<Statement, 'rows' | 'skipped' | 'notices'> {
    const { rows, skipped, rounded, currency, foreignSign } = this;
    if (rows.length === 0 && foreignSign) throw new WrongCurrency(foreignSign, currency);
    const notice = `Rounded to ${decimalsOf(currency)} decimals: ${countOf(rounded, 'amount')}.`;
    return { rows, skipped, notices: rounded > 0 ? [notice] : [] };
  }
}
