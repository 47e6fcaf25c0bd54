import type { BalanceProof } from '@cashflow/core/statements/reading';
import { Parser } from 'htmlparser2';
import { numberedAccount } from './accounts';
import { readBankAmount } from './amountCells';
import { endsProof, firstFailing } from './balances';
import { Collector, type Outcome } from './collector';
import { isForeign } from './currencySigns';
import { dateReadings, dateRefusal } from './dateCells';
import { checkRowCount, spansOf } from './pacing';
import { detailsOf } from './rowText';
import { NO_TRANSACTIONS } from './table';
import { oneLine } from './text';
import {
  bankRow,
  emptyStatement,
  PENDING_ROW,
  unreadable,
  type FileAccount,
  type ReadOptions,
  type Refusal,
  type Statement,
} from './types';

/** The values inside an entry, a balance or an account, each with its path from there, such as "BookgDt/Dt". */
type Fields = [path: string, value: string][];

const STATEMENTS = ['Stmt', 'Rpt', 'Ntfctn'];
const RECORDS = ['Acct', 'Bal', 'Ntry'];
const MAX_DEPTH = 100;
const MAX_FIELDS = 2_000;
const DAMAGED = 'This CAMT file is damaged or ends too early. Download it again.';

export const isCamt = (text: string): boolean =>
  /<(\w+:)?BkToCstmr(Stmt|AcctRpt|DbtCdtNtfctn)/.test(text.slice(0, 16_384));

const valuesAt = (fields: Fields, path: RegExp): string[] =>
  fields.filter(([at]) => path.test(at)).map(([, value]) => value);
const valueAt = (fields: Fields, path: RegExp): string => fields.find(([at]) => path.test(at))?.[1] ?? '';

function amountOf(fields: Fields, currency: string): { amountMinor: number; rounded: boolean } | Refusal {
  const [figure, side] = [valueAt(fields, /^Amt$/), valueAt(fields, /^CdtDbtInd$/)];
  if (side !== 'DBIT' && side !== 'CRDT')
    return { reason: 'Nothing says whether it is money in or money out' };
  return readBankAmount(figure && (side === 'DBIT' ? '-' : '') + figure.replace(/^[-+]/, ''), currency);
}

function readEntry(row: number, fields: Fields, account: FileAccount | null, currency: string): Outcome {
  const sign = valueAt(fields, /^Amt@$/);
  if (isForeign(sign, currency)) return { foreignSign: sign };
  if (/^(PDNG|INFO|FUTR)$/.test(valueAt(fields, /^Sts(\/Cd)?$/))) return PENDING_ROW;
  // The day is the bank's own, so its zone is not applied.
  const day = (valueAt(fields, /^BookgDt\//) || valueAt(fields, /^ValDt\//)).slice(0, 10);
  const date = dateReadings(day).certain;
  if (!date) return dateRefusal(day);
  const amount = amountOf(fields, currency);
  if ('reason' in amount) return amount;
  // A reversal keeps the parties of the payment that it undoes.
  const wasPaidOut = amount.amountMinor < 0 !== (valueAt(fields, /^RvslInd$/) === 'true');
  const names = valuesAt(
    fields,
    wasPaidOut ? /RltdPties\/(Ultmt)?Cdtr\/(Pty\/)?Nm$/ : /RltdPties\/(Ultmt)?Dbtr\/(Pty\/)?Nm$/,
  );
  const remittance = valuesAt(fields, /Ustrd$/).join(' ');
  const words = [...names, remittance, ...valuesAt(fields, /Addtl(Ntry|Tx|Rmt)Inf$/)];
  const text = words.find(Boolean) ?? '';
  return bankRow({
    row,
    date,
    ...amount,
    text,
    details: detailsOf(words, text),
    typeCode: valueAt(fields, /SubFmlyCd$/) || undefined,
    account,
  });
}

/** Reads ISO 20022 statements (camt.053), account reports (camt.052) and notifications (camt.054). */
export async function readCamt(text: string, { currency, choices }: ReadOptions): Promise<Statement> {
  const collector = new Collector(currency);
  const proofs: BalanceProof[] = [];
  const path: string[] = [];
  let statement = { account: null as FileAccount | null, balances: new Map<string, number>(), sum: 0 };
  let record: { depth: number; fields: Fields } | null = null;
  let [value, count] = ['', 0];

  function endRecord(name: string, fields: Fields): void {
    if (name === 'Acct') {
      const number = valueAt(fields, /^Id\/(IBAN|BBAN|(Othr|PrtryAcct)\/Id)$/);
      statement.account = number ? numberedAccount(number, 'Account', 'depository') : null;
    } else if (name === 'Bal') {
      const balance = amountOf(fields, currency);
      if ('amountMinor' in balance && !isForeign(valueAt(fields, /^Amt@$/), currency))
        statement.balances.set(valueAt(fields, /^Tp\/(CdOrPrtry\/)?Cd$/), balance.amountMinor);
    } else {
      checkRowCount(++count);
      const outcome = readEntry(count, fields, statement.account, currency);
      if ('amountMinor' in outcome) statement.sum += outcome.amountMinor;
      collector.add(count, valuesAt(fields, /^(BookgDt\/|Amt$|AddtlNtryInf)/), outcome);
    }
  }
  function endStatement({ balances, sum }: typeof statement): void {
    const [opening, closing] = [balances.get('OPBD') ?? balances.get('PRCD'), balances.get('CLBD')];
    if (opening !== undefined && closing !== undefined) proofs.push(endsProof(opening, closing, sum));
    statement = { account: null, balances: new Map(), sum: 0 };
  }
  function keep(suffix: string, kept = ''): void {
    if (record && kept.trim() && record.fields.length < MAX_FIELDS)
      record.fields.push([path.slice(record.depth).join('/') + suffix, oneLine(kept.trim())]);
  }
  const parser = new Parser(
    {
      onopentag(tag, { Ccy }) {
        const name = tag.slice(tag.indexOf(':') + 1);
        const isRecord = !record && RECORDS.includes(name) && STATEMENTS.includes(path.at(-1) ?? '');
        if (path.push(name) > MAX_DEPTH) throw unreadable(DAMAGED);
        if (isRecord) record = { depth: path.length, fields: [] };
        keep('@', Ccy);
        value = '';
      },
      ontext(piece) {
        value += piece;
      },
      onclosetag(_, isImplied) {
        keep('', value);
        value = '';
        const name = path.pop() ?? '';
        if (isImplied && (name === 'Ntry' || STATEMENTS.includes(name))) throw unreadable(DAMAGED);
        if (record && path.length < record.depth) {
          endRecord(name, record.fields);
          record = null;
        } else if (!record && STATEMENTS.includes(name)) endStatement(statement);
      },
    },
    { xmlMode: true },
  );
  for await (const [start, end] of spansOf(text)) parser.write(text.slice(start, end));
  parser.end();
  if (count === 0) throw unreadable(NO_TRANSACTIONS);
  const empty = emptyStatement('CAMT', choices);
  return { ...empty, ...collector.finish(), reading: { ...empty.reading, proof: firstFailing(proofs) } };
}
