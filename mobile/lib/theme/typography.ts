import { StyleSheet, type TextStyle } from 'react-native';
import { fontStack, scalable, TEXT_BOX, textScale } from './platformText';

export const FONTS = {
  regular: fontStack('Inter-Regular'),
  medium: fontStack('Inter-Medium'),
  semibold: fontStack('Inter-SemiBold'),
  bold: fontStack('Inter-Bold'),
};
export type Weight = keyof typeof FONTS;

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

export const TYPE = StyleSheet.create({
  hero: face(36, 44, 'bold', -1),
  figure: face(24, 30, 'bold', -0.5),
  title: face(19, 24, 'bold', -0.3),
  heading: face(17, 22, 'semibold', -0.2),
  input: face(16, 22, 'medium', -0.1),
  strong: face(15, 20, 'semibold', -0.1),
  body: face(15, 21, 'regular', -0.1),
  label: face(13, 18, 'medium'),
  caption: face(13, 18, 'regular'),
  micro: face(11, 14, 'medium'),
});
export type TextVariant = keyof typeof TYPE;

/** Whether text is so large that things side by side should stack instead. */
export function hasLargeText(): boolean {
  return textScale() >= 1.4;
}
