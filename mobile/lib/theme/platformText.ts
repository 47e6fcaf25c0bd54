import { PixelRatio, type TextStyle } from 'react-native';

/** A text size that follows the user's setting. Phones scale plain numbers by themselves. */
export function scalable(size: number): number {
  return size;
}

/** 1 at the usual text size, 2 at 200%. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}

export function fontStack(family: string): string {
  return family;
}

export const TEXT_BOX: TextStyle = {};

/** A phone cannot lay text out in a font that has not loaded. */
export const WAITS_FOR_FONTS: boolean = true;
