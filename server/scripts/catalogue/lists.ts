import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { catalogueIdField, colorField, nameField } from '@cashflow/core/model/fields';
import { PURPOSE_IDS } from '@cashflow/core/purposes/purposes';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import { aliasesColumn, optional } from '../../src/features/merchants/merchantList';
import { shippedPath } from '../../src/paths';

const LISTS = shippedPath('server/catalogue');
/** Images and further aliases for the merchants of the index and of the regional lists. */
const LOOKS = 'looks.csv';
const REGIONAL = 'regions';

const spaced = z.string().transform((cell) => cell.split(' ').filter(Boolean));

const lookColumns = z.object({
  id: catalogueIdField,
  /** With no mark, the merchant gets a tile of its initials in this colour. */
  color: optional(colorField),
  ink: optional(colorField),
  mark: optional(z.string()),
  aliases: aliasesColumn,
});

const listColumns = lookColumns.extend({
  name: nameField(80),
  purpose: optional(z.enum(PURPOSE_IDS)),
  countries: spaced,
});

const regionalColumns = listColumns
  .pick({ name: true, countries: true, aliases: true })
  .extend({ purpose: z.enum(PURPOSE_IDS) });

export type Look = z.output<typeof lookColumns>;
export type RegionalRow = z.output<typeof regionalColumns>;

function read<T>(name: string, columns: z.ZodType<T>): T[] {
  try {
    return z.array(columns).parse(parse(readFileSync(path.join(LISTS, name)), { columns: true }));
  } catch (cause) {
    throw new Error(`${name} cannot be read`, { cause });
  }
}

const filesIn = (folder: string): string[] =>
  readdirSync(path.join(LISTS, folder))
    .filter((name) => name.endsWith('.csv'))
    .sort();

export const readLooks = (): Look[] => read(LOOKS, lookColumns);

export const readRegional = (): RegionalRow[] =>
  filesIn(REGIONAL).flatMap((name) => read(path.join(REGIONAL, name), regionalColumns));

export function readLists(): z.output<typeof listColumns>[] {
  const names = filesIn('.').filter((name) => name !== LOOKS);
  return names.flatMap((name) => read(name, listColumns));
}
