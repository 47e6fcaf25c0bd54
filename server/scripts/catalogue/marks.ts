import type { ArtworkCredit } from '@cashflow/core/merchants/catalogue';
import type { Drawing } from './drawImage';
import { readPackageFile, require } from './packages';

export interface Mark extends Drawing {
  credit: Omit<ArtworkCredit, 'merchantNames'>;
}

/** Licences that allow both commercial use and changes, such as our recolouring. */
const OPEN_LICENCE = /^(CC0-1\.0|CC-BY(-SA)?-\d\.\d|MIT|Apache-2\.0|BSD-3-Clause)$/;

export const licenceOf = (spdx: string): Pick<ArtworkCredit, 'licence' | 'licenceUrl'> => ({
  licence: spdx,
  licenceUrl: `https://spdx.org/licenses/${spdx}.html`,
});

function simpleIcon(slug: string): Mark | undefined {
  const icons: { slug: string; license?: { type: string } }[] = require('simple-icons/icons.json');
  const icon = icons.find((candidate) => candidate.slug === slug);
  if (!icon) return undefined;
  const svg = readPackageFile(`simple-icons/icons/${slug}.svg`).toString();
  return {
    body: `<g fill="currentColor">${svg}</g>`,
    width: 24,
    height: 24,
    credit: {
      title: 'Simple Icons',
      author: 'Simple Icons Collaborators',
      url: 'https://github.com/simple-icons/simple-icons',
      ...licenceOf(icon.license?.type ?? 'CC0-1.0'),
    },
  };
}

function iconifyIcon(set: string, name: string): Mark | undefined {
  const { icons, width, height } = require(`@iconify-json/${set}/icons.json`);
  const info = require(`@iconify-json/${set}/info.json`);
  if (!icons[name]) return undefined;
  return {
    width,
    height,
    ...icons[name],
    credit: {
      title: info.name,
      author: info.author.name,
      url: info.author.url,
      ...licenceOf(info.license.spdx),
    },
  };
}

/** `reference` is `set:name`, such as `simple-icons:tesco`. */
export function findMark(reference: string): Mark {
  const [set = '', name = ''] = reference.split(':');
  const mark = set === 'simple-icons' ? simpleIcon(name) : iconifyIcon(set, name);
  if (!mark) throw new Error(`There is no mark ${reference}`);
  if (!OPEN_LICENCE.test(mark.credit.licence)) {
    throw new Error(`${reference} cannot be used: its licence is ${mark.credit.licence}`);
  }
  return mark;
}
