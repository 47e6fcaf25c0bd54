import type { Colors } from '@/lib/theme/colors';
import type catalogue from './catalogue.json';

export type WidgetName = keyof typeof catalogue;
export type Tone = keyof Colors;

/** What one widget shows. It is plain data, which each platform draws in its own way. */
export interface Face {
  /** Where a tap leads. */
  url: string;
  /** What a screen reader says in place of the parts. */
  spoken: string;
  /** From top to bottom. */
  parts: Part[];
}

export interface TextPart {
  kind: 'text';
  text: string;
  size: number;
  weight: 'medium' | 'semibold' | 'bold';
  tone: Tone;
  /** What too long a text does. An amount shrinks, since a cut one would read as another. */
  overflow: 'cut' | 'shrink' | 'wrap';
}

export interface Bar {
  /** Of the chart's height, up to 1. */
  share: number;
  tone: Tone;
  opacity: number;
}

export interface Tile {
  text: string;
  tone: Tone;
  fill: Tone;
  /** Of the fill. */
  opacity: number;
}

export type Part =
  | TextPart
  /** Takes the height that is left over. */
  | { kind: 'space' }
  /** One line: `start` gives way to `end`. */
  | { kind: 'spread'; start: Part[]; end: Part }
  /** Of equal width. They take the height that is left over if `fill` is set. */
  | { kind: 'columns'; columns: Part[][]; fill: boolean }
  /** `height` is for iOS, which does not tell a widget its size. On Android they take what is left over. */
  | { kind: 'bars'; bars: Bar[]; gap: number; height: number }
  | { kind: 'meter'; share: number; tone: Tone }
  /** Rows of equal tiles, which take the height that is left over if `fill` is set. */
  | { kind: 'tiles'; rows: Tile[][]; fill: boolean }
  | { kind: 'addButton'; url: string; spoken: string };

/** In points. The smallest iPhone widget is 148 high, which leaves 120 for the parts. */
export const METRICS = {
  padding: 14,
  gap: 2,
  columnGap: 12,
  tileText: 10,
  tileRadius: 4,
  barRadius: 3,
  button: 44,
};

export const SPACE: Part = { kind: 'space' };

export function caption(
  text: string,
  overflow: TextPart['overflow'] = 'cut',
  tone: Tone = 'muted',
): TextPart {
  return { kind: 'text', text, size: 12, weight: 'medium', tone, overflow };
}

export function strong(text: string, overflow: TextPart['overflow'] = 'cut', tone: Tone = 'text'): TextPart {
  return { kind: 'text', text, size: 14, weight: 'semibold', tone, overflow };
}

export function figure(text: string, tone: Tone = 'text'): TextPart {
  return { kind: 'text', text, size: 24, weight: 'bold', tone, overflow: 'shrink' };
}

/** A tile with nothing behind its text. */
export function bareTile(text: string): Tile {
  return { text, tone: 'muted', fill: 'fill', opacity: 0 };
}

const STUB_SHARE = 0.05;

/** A bar for each amount, against the largest. Nothing spent leaves a grey stub; one bar stands out. */
export function barsOf(amounts: readonly number[], standsOut: number): Bar[] {
  const largest = Math.max(...amounts.map(Math.abs));
  return amounts.map((amount, place) =>
    amount === 0
      ? { share: STUB_SHARE, tone: 'fill', opacity: 1 }
      : {
          share: Math.max(STUB_SHARE, Math.abs(amount) / largest),
          // A widget has no room under its bars, so a day that refunds took below zero is green.
          tone: amount < 0 ? 'incomeBar' : 'expenseBar',
          opacity: place === standsOut ? 1 : 0.55,
        },
  );
}

/** A face with words in place of figures. */
export function notice(title: string, message: string, advice: string, url: string): Face {
  return {
    url,
    spoken: `${title}. ${message}. ${advice}.`,
    parts: [caption(title), SPACE, strong(message, 'wrap'), caption(advice, 'wrap')],
  };
}
