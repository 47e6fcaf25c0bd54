import { Dimensions, StyleSheet, type TextStyle } from 'react-native';
import { fontStack, scalable, TEXT_BOX, textScale } from './platformText';

export const FONTS = {
  regular: fontStack('Inter-Regular'),
  medium: fontStack('Inter-Medium'),
  semibold: fontStack('Inter-SemiBold'),
  bold: fontStack('Inter-Bold'),
};
export type Weight = keyof typeof FONTS;

export const WEIGHTS = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
});

function face(size: number, lineHeight: number, weight: Weight, letterSpacing = 0): TextStyle {
  return {
    fontSize: scalable(size),
    lineHeight: scalable(lineHeight),
    fontFamily: FONTS[weight],
    letterSpacing,
    // Or an English sentence that starts with an Arabic date or amount would run right to left.
    writingDirection: 'ltr',
    ...TEXT_BOX,
  };
}

const HERO_SIZE = 36;
const CAPTION_LINE = 18;

/** A style's own line height cannot be multiplied, since in a browser it has a unit. */
export const captionHeight = (lines: number): number => scalable(lines * CAPTION_LINE);

export const TYPE = StyleSheet.create({
  hero: face(HERO_SIZE, 44, 'bold', -1),
  figure: face(24, 30, 'bold', -0.5),
  title: face(19, 24, 'bold', -0.3),
  heading: face(17, 22, 'semibold', -0.2),
  input: face(16, 22, 'medium', -0.1),
  strong: face(15, 20, 'semibold', -0.1),
  body: face(15, 21, 'regular', -0.1),
  label: face(13, 18, 'medium'),
  caption: face(13, CAPTION_LINE, 'regular'),
  micro: face(11, 14, 'medium'),
});
export type TextVariant = keyof typeof TYPE;

/** Read once, since style sheets that depend on it are built once. */
const WINDOW_WIDTH = Dimensions.get('window').width;
/** The width that a row needs for a long word beside an amount, at the usual text size. */
const ROW_WIDTH = 280;

/** Whether text is so large that things side by side should stack instead. A narrow phone gets there sooner. */
export function hasLargeText(): boolean {
  const scale = textScale();
  return scale >= 1.4 || (scale > 1 && scale * ROW_WIDTH > WINDOW_WIDTH);
}

/** The letters that fit a button or a chip on the narrowest phone, at the usual text size. */
const LINE_LENGTH = 24;

/** Whether Paper's button or chip can show a label whole. They cut it off at one line. */
export function fitsOneLine(label: string): boolean {
  // Capitals are wider than the average letter, and the letters of East Asian scripts twice as wide.
  const capitals = label.match(/[A-ZΑ-ΩА-Я]/g)?.length ?? 0;
  const wide = label.match(/[\u2e80-\ud7ff]/g)?.length ?? 0;
  return (label.length + capitals / 3 + wide) * textScale() <= LINE_LENGTH;
}

/** The hero's type, made as much smaller as an amount needs to stay on one line of this width. */
export function heroFitting(amount: string, width: number): TextStyle {
  // In Inter Bold a digit or sign is two thirds as wide as the type is high. Letters are wider.
  const widthOf = (character: string): number =>
    /[.,\s]/.test(character) ? 0.3 : /[A-Z]/.test(character) ? 0.8 : 0.67;
  const ems = [...amount].reduce((sum, character) => sum + widthOf(character), 0);
  const size = Math.min(HERO_SIZE, Math.floor(width / (ems * textScale())));
  return face(size, Math.round(size * 1.22), 'bold', -size / HERO_SIZE);
}
