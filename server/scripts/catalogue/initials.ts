import { foldText } from '@cashflow/core/text/fold';
import opentype from 'opentype.js';
import type { Drawing } from './drawImage';
import { readPackageFile } from './packages';

const FONT_SIZE = 100;
const MINOR_WORDS = /^(?:the|of|and|und|et|for|in|im|on|a|n|o|y|de|do|da|du|des|la|le|el|der|van|&|\+)$/i;

const file = readPackageFile('@fontsource/inter/files/inter-latin-800-normal.woff');
const font = opentype.parse(new Uint8Array(file).buffer);

/** A name that is initials already stays whole (BP, B&Q, H-E-B). Any other gives the first letters of two words. */
export function initialsOf(name: string): string | undefined {
  const plain = name
    .replace(/[ØŁÆĐ]/gi, (letter) => foldText(letter))
    .normalize('NFD')
    .replace(/[^ -~]|['.!]|^the |(?<=\b\w)-(?=\w\b)/gi, '');
  // Any other first word is part of the name: La Quinta, In-N-Out.
  const words = (plain.match(/[^ /-]+/g) ?? []).filter((word, at) => at === 0 || !MINOR_WORDS.test(word));
  if (/^[A-Z\d&]{2,3}$/.test(words[0] ?? '')) return words[0]!;
  const [first, second = ''] = words.map((word) => word[0]!.toUpperCase());
  if (first === undefined || !/[A-Z\d]/.test(first)) return undefined;
  // A digit or a doubled letter reads as something else: "O2" for Optic 2000, "SS" for Shake Shack.
  return /[A-Z]/.test(second) && second !== first ? first + second : first;
}

/** Letter by letter, since opentype.js cannot apply this font's ligatures. */
function outlineOf(letters: string): opentype.Path {
  const outline = new opentype.Path();
  let x = 0;
  for (const letter of letters) {
    const glyph = font.charToGlyph(letter);
    outline.extend(glyph.getPath(x, 0, FONT_SIZE));
    x += ((glyph.advanceWidth ?? 0) * FONT_SIZE) / font.unitsPerEm;
  }
  return outline;
}

/** Letters as outlines, so that the image does not depend on the fonts of the machine that builds it. */
export function drawInitials(letters: string): Drawing {
  const outline = outlineOf(letters);
  const { x1, x2 } = outline.getBoundingBox();
  const capHeight = -outlineOf('H').getBoundingBox().y1;
  // Up to two letters are set at one size, so that a column of tiles looks even.
  const side = Math.max(capHeight / 0.34, (x2 - x1) / 0.68);
  return {
    body: `<path fill="currentColor" d="${outline.toPathData(1)}"/>`,
    width: side,
    height: side,
    frame: { x: (x1 + x2 - side) / 2, y: -(capHeight + side) / 2, side },
  };
}
