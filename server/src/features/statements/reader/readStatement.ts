import { decodeText, encodingOf } from '../../../platform/decodeText';
import { isZip } from '../../../platform/unzip';
import { isFrom } from './apps';
import { isCamt, readCamt } from './camt';
import { readDelimited } from './delimited';
import { isMt940, readMt940 } from './mt940';
import { isOfx, readOfx } from './ofx';
import { cashflow, readOwnExport } from './ownExport';
import { isQif, readQif } from './qif';
import { readTable } from './readTable';
import type { Table } from './table';
import { unreadable, type ReadOptions, type Statement } from './types';
import { isTextWorkbook, readWorkbook } from './workbook';
import { isYnabPlan, readYnabPlan } from './ynabPlan';
import { openZip } from './zip';

const FORMATS = 'CSV, Excel, OFX, QIF, CAMT or MT940';
const OTHER_FORMAT = `This kind of file cannot be imported. Download the statement as ${FORMATS}.`;
const PDF = `A PDF cannot be imported. Download the statement from your bank as ${FORMATS}.`;

function readAnyTable(table: Table, format: string, options: ReadOptions): Promise<Statement> {
  if (isYnabPlan(table))
    throw unreadable(
      'This is YNAB’s plan, which has no transactions. Choose the whole zip that YNAB exported.',
    );
  return isFrom(cashflow, table) ? readOwnExport(table, options) : readTable(table, format, options);
}

const readExcel = (file: { bytes: Buffer } | { text: string }, options: ReadOptions): Promise<Statement> =>
  readWorkbook(file, options, (table) => readAnyTable(table, 'Excel', options));

async function readText(text: string, options: ReadOptions): Promise<Statement> {
  if (isOfx(text)) return readOfx(text, options);
  if (isCamt(text)) return readCamt(text, options);
  if (isTextWorkbook(text)) return readExcel({ text }, options);
  if (isMt940(text)) return readMt940(text, options);
  if (isQif(text)) return readQif(text, options);
  // JSON, or any other XML or web page.
  if (/^\s*((\[\s*)?\{|<[!?a-z][^>]*>\s*<)/i.test(text.slice(0, 400))) throw unreadable(OTHER_FORMAT);
  return readAnyTable(await readDelimited(text), 'CSV', options);
}

/** A workbook, this app's or YNAB's export, a bank's CAMT files, or any one statement. */
async function readZip(bytes: Buffer, options: ReadOptions): Promise<Statement> {
  const { names, unpack } = await openZip(bytes);
  const named = (pattern: RegExp): string | undefined => names.find((name) => pattern.test(name));
  async function unpackAll(): Promise<Buffer[]> {
    const files = [];
    for (const name of names) files.push(await unpack(name));
    return files;
  }
  if (named(/^(xl[/\\]workbook\.\w+|content\.xml)$/i)) {
    // The library would unpack any amount, so the size is checked first.
    await unpackAll();
    return readExcel({ bytes }, options);
  }
  const main =
    named(/(^|\/)transactions\.csv$|Register\.[ct]sv$/) ?? (names.length === 1 ? names[0] : undefined);
  if (!main) {
    const joined = names.every((name) => /\.xml$/i.test(name)) ? Buffer.concat(await unpackAll()) : null;
    if (joined && isCamt(joined.toString('latin1', 0, 16_384))) return readFile(joined, options);
    throw unreadable('This zip holds several files. Unpack it, and import each statement.');
  }
  const statement = await readFile(await unpack(main), options);
  const plan = named(/(Plan|Budget)\.[ct]sv$/);
  if (!plan || statement.reading.format !== 'YNAB' || statement.rows.length === 0) return statement;
  const text = decodeText(await unpack(plan), 'utf-8');
  // A plan with no months has only its header.
  const hasMonths = text.trim().includes('\n');
  return {
    ...statement,
    budgets: hasMonths ? readYnabPlan(await readDelimited(text), options.currency) : [],
  };
}

async function readFile(bytes: Buffer, options: ReadOptions): Promise<Statement> {
  const opening = bytes.toString('latin1', 0, 1024);
  if (bytes.length === 0) throw unreadable('This file is empty.');
  if (/^\W*%PDF/.test(opening)) throw unreadable(PDF);
  if (opening.startsWith('\xd0\xcf\x11\xe0')) return readExcel({ bytes }, options);
  // PNG, JPEG, gzip, or a zip inside a zip.
  if (['\x89PNG', '\xff\xd8\xff', '\x1f\x8b', 'PK\x03\x04'].some((start) => opening.startsWith(start)))
    throw unreadable(OTHER_FORMAT);
  const encoding = options.choices?.encoding ?? encodingOf(bytes);
  if (!encoding) throw unreadable(OTHER_FORMAT);
  const statement = await readText(decodeText(bytes, encoding), options);
  return {
    ...statement,
    reading: { ...statement.reading, encoding: encoding === 'ascii' ? null : encoding },
  };
}

/** Reads a bank's statement or a money app's export, whose format is told by its content. */
export async function readStatement(bytes: Buffer, options: ReadOptions): Promise<Statement> {
  return isZip(bytes) ? readZip(bytes, options) : readFile(bytes, options);
}
