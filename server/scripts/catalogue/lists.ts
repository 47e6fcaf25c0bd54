import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { catalogueIdField, colorField, nameField } from '@cashflow/core/model/fields';
import { PURPOSE_IDS } from '@cashflow/core/purposes/purposes';
import * as z from 'zod';
import { aliasesColumn, optional, parseMerchantList } from '../../src/features/merchants/merchantList';
import { shippedPath } from '../../src/paths';

const LISTS = shippedPath('server/catalogue');
/** Images and further aliases for brands that the index supplies. Every other file lists merchants of our own. */
const INDEX_LOOKS = 'index-looks.csv';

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
  countries: z.string().transform((cell) => cell.split(' ').filter(Boolean)),
});

export type Look = z.output<typeof lookColumns>;

function read<T>(name: string, columns: z.ZodType<T>): T[] {
  try {
    return parseMerchantList(readFileSync(path.join(LISTS, name), 'utf8'), columns);
  } catch (cause) {
    throw new Error(`${name} cannot be read`, { cause });
  }
}

export const readIndexLooks = (): Look[] => read(INDEX_LOOKS, lookColumns);

export function readLists(): z.output<typeof listColumns>[] {
  const names = readdirSync(LISTS).filter((name) => name !== INDEX_LOOKS);
  return names.sort().flatMap((name) => read(name, listColumns));
}
