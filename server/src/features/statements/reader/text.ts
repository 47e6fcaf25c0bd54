import { stripVTControlCharacters } from 'node:util';
import { PLAIN_TEXT } from '../../imports/cleanText';

/** Composed accents, and no control characters but line breaks and tabs. */
export function storableText(cell: string): string {
  if (cell === '' || PLAIN_TEXT.test(cell)) return cell;
  return stripVTControlCharacters(cell)
    .replace(/[^\P{Cc}\n\t]|[\u200b\u200e\u200f\ufeff]/gu, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}

export function oneLine(cell: string): string {
  return cell === '' || PLAIN_TEXT.test(cell) ? cell : storableText(cell).replace(/\s+/g, ' ');
}

export function clip(text: string, length: number): string {
  return text.length > length ? `${[...text.slice(0, length)].slice(0, -1).join('')}…` : text;
}

export function quoted(cell: string): string {
  return `“${clip(oneLine(cell), 40)}”`;
}
