import { EXPORT_TOO_LARGE, listNameOf, MAX_EXPORT_BYTES } from '@cashflow/core/export/formats';
import { fieldsOf, nounOf, ROW_KINDS } from '@cashflow/core/model/allKinds';
import type { RowKind } from '@cashflow/core/model/rows';
import { parse } from 'csv-parse';
import JSZip from 'jszip';
import { setImmediate } from 'node:timers/promises';
import * as z from 'zod';
import { ApiError, badInput } from '../../platform/errors';
import { refuseHugeShape } from '../../platform/http/jsonShape';
import { isZip, unpack } from '../../platform/unzip';
import { splitNames, unescapeFormula } from '../export/csvText';

export type ExportedRow = Record<string, unknown>;
/** An export's rows by kind, not yet checked. */
export type ExportedRows = Record<RowKind, ExportedRow[]>;

const MAX_ROWS = 250_000;
const SHAPE = { depth: 16, containers: 5 * MAX_ROWS, values: 50 * MAX_ROWS };

const notAnExport = (): ApiError =>
  badInput('This is not a Cashflow export. Choose the JSON or zip file that Export made.');
const tooLarge = (): ApiError => new ApiError(413, 'too_large', EXPORT_TOO_LARGE);

const isRow = (value: unknown): value is ExportedRow => typeof value === 'object' && value !== null;

function readJson(bytes: Buffer): ExportedRows {
  const text = new TextDecoder().decode(bytes);
  refuseHugeShape(text, SHAPE);
  let lists: unknown;
  try {
    lists = JSON.parse(text);
  } catch {
    throw text.trimStart().startsWith('{') ? badInput('This export is cut short or damaged.') : notAnExport();
  }
  if (!isRow(lists)) throw notAnExport();
  const rows = {} as ExportedRows;
  for (const kind of ROW_KINDS) {
    const list = kind === 'user' ? [lists.user ?? {}] : (lists[listNameOf(kind)] ?? []);
    if (!Array.isArray(list) || !list.every(isRow)) throw notAnExport();
    rows[kind] = kind === 'rule' ? list.map((rule) => ({ ...rule, ...(rule.template as object) })) : list;
  }
  return rows;
}

/** How a CSV cell becomes a value of this field. A list of objects stays text, for its own reader. */
function cellReader(schema: z.ZodType): (cell: string) => unknown {
  if (schema instanceof z.ZodNullable) return cellReader(schema.unwrap() as z.ZodType);
  if (schema instanceof z.ZodNumber) return Number;
  if (schema instanceof z.ZodBoolean) return (cell) => z.stringbool().safeParse(cell).data ?? cell;
  if (schema instanceof z.ZodArray && !(schema.element instanceof z.ZodObject)) return splitNames;
  return String;
}

async function readCsv(kind: RowKind, name: string, bytes: Buffer): Promise<ExportedRow[]> {
  const readers = new Map(fieldsOf(kind).map(([field, { schema }]) => [field, cellReader(schema)]));
  const parser = parse({
    columns: true,
    bom: true,
    skip_records_with_empty_values: true,
    skip_empty_lines: true,
    max_record_size: 65_536,
  });
  const rows: ExportedRow[] = [];
  parser.on('data', (cells: Record<string, string>) => {
    const row: ExportedRow = {};
    for (const [column, cell] of Object.entries(cells))
      if (cell !== '') row[column] = (readers.get(column) ?? String)(unescapeFormula(cell));
    rows.push(row);
  });
  const ended = new Promise<Error | void>((resolve) => parser.on('end', resolve).on('error', resolve));
  // A piece at a time, so that others are served meanwhile.
  for (let start = 0; start < bytes.length && !parser.destroyed; start += 262_144) {
    parser.write(bytes.subarray(start, start + 262_144));
    await setImmediate();
    if (rows.length > MAX_ROWS) throw tooLarge();
  }
  parser.end();
  if (await ended) throw badInput(`${name} is damaged near row ${rows.length + 2}. Export it again.`);
  return rows;
}

async function readZip(bytes: Buffer): Promise<ExportedRows> {
  const zip = await JSZip.loadAsync(bytes).catch(() => Promise.reject(notAnExport()));
  const rows = {} as ExportedRows;
  let room = MAX_EXPORT_BYTES;
  for (const kind of ROW_KINDS) {
    const name = `${kind === 'user' ? kind : nounOf(listNameOf(kind)).replaceAll(' ', '_')}.csv`;
    // Zipping the unpacked folder again puts the files one level down.
    const [file] = zip.filter((path) => `/${path}`.endsWith(`/${name}`));
    const text = file ? await unpack(file, room, tooLarge()) : Buffer.alloc(0);
    room -= text.length;
    rows[kind] = await readCsv(kind, name, text);
  }
  return rows;
}

/** Reads either of the files that `GET /export` makes. */
export async function readExport(bytes: Buffer): Promise<ExportedRows> {
  const rows = isZip(bytes) ? await readZip(bytes) : readJson(bytes);
  if (rows.ledger.length === 0) throw notAnExport();
  if (Object.values(rows).reduce((count, list) => count + list.length, 0) > MAX_ROWS) throw tooLarge();
  return rows;
}
