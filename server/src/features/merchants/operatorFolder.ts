import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { catalogueIdField, nameField } from '@cashflow/core/model/fields';
import { purposeOfName } from '@cashflow/core/purposes/inferPurpose';
import * as z from 'zod';
import { decodeText } from '../../platform/decodeText';
import { aliasesColumn, isListed, optional, parseMerchantList, type Merchant } from './merchantList';

const LIST_NAME = 'merchants.csv';
const MAX_LOGO_BYTES = 100 * 1024;

const listColumns = z.object({
  id: catalogueIdField,
  name: optional(nameField(80)),
  category: optional(nameField(30)),
  aliases: aliasesColumn,
});

/** No SVG: it can hold scripts, and can make the phone fetch from another host. */
export const IMAGE_TYPES: Record<string, string | undefined> = {
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.webp': 'image/webp',
};

function filesIn(folder: string): { file: string; size: number; changedAt: number }[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder).flatMap((name) => {
    const file = path.join(folder, name);
    const stats = statSync(file, { throwIfNoEntry: false });
    return stats?.isFile() && !name.startsWith('.')
      ? [{ file, size: stats.size, changedAt: stats.mtimeMs }]
      : [];
  });
}

/** Changes whenever a file in the folder does. */
export function folderState(folder: string): string {
  return JSON.stringify(filesIn(folder));
}

/** The images of a folder by merchant id, and a sentence for each file that cannot be a logo. */
export function logosIn(folder: string): { files: Map<string, string>; refusals: string[] } {
  const files = new Map<string, string>();
  const refusals: string[] = [];
  for (const { file, size } of filesIn(folder)) {
    const { name, ext, base } = path.parse(file.toLowerCase());
    if (base === LIST_NAME) continue;
    if (!IMAGE_TYPES[ext] || !catalogueIdField.safeParse(name).success) {
      refusals.push(`${base} is ignored: a logo is a PNG, JPEG or WebP file named after its merchant's id.`);
    } else if (size > MAX_LOGO_BYTES) {
      refusals.push(`${base} is ignored: a logo can be at most ${MAX_LOGO_BYTES / 1024} kB.`);
    } else files.set(name, file);
  }
  return { files, refusals };
}

/** The merchants that the operator's list adds or changes. Throws when that list is not valid. */
export function operatorMerchants(builtIn: readonly Merchant[], folder: string): Merchant[] {
  const file = path.join(folder, LIST_NAME);
  const list = existsSync(file) ? decodeText(readFileSync(file)) : '';
  const own = new Map<string, Merchant>();
  for (const { id, category, ...row } of parseMerchantList(list, listColumns)) {
    const known = own.get(id) ?? builtIn.find((merchant) => merchant.id === id);
    const name = row.name ?? known?.name;
    if (name === undefined) throw new Error(`${id} is a new merchant, so it needs a name`);
    const isNew = !known || !isListed(known);
    own.set(id, {
      id,
      name,
      purpose: purposeOfName(category ?? '', 'expense') ?? known?.purpose ?? null,
      categoryName: category ?? known?.categoryName,
      image: known?.image,
      countries: [],
      aliases: [...(isNew && row.name ? [`~${name}`] : []), ...(known?.aliases ?? []), ...row.aliases],
    });
  }
  return [...own.values()];
}
