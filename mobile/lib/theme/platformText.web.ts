import type { TextStyle } from 'react-native';

const ROOT_SIZE = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_SIZE;

/** Browsers apply the user's text size to `rem` only. React Native's types know no units. */
export function scalable(size: number): number {
  return `${size / ROOT_SIZE}rem` as unknown as number;
}

export function textScale(): number {
  return scale;
}

export function fontStack(family: string): string {
  return `${family}, system-ui, sans-serif`;
}

/** Lays text out as a phone does, where it shrinks only when told to. So what fits here fits there. */
export const TEXT_BOX: TextStyle = { flexShrink: 0, minWidth: 0, maxWidth: '100%' };

export const WAITS_FOR_FONTS: boolean = false;
