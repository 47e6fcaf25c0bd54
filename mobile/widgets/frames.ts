import catalogue from './catalogue.json';
import { APP_URL } from './links';
import { notice, type Face, type WidgetName } from './parts';

export const WIDGET_NAMES = Object.keys(catalogue) as WidgetName[];

export interface Frame {
  /** The instant from which it shows, until the next frame's. */
  from: number;
  faces: Record<WidgetName, Face>;
}

/** All that the widgets show until the app next runs, oldest frame first. */
export type Snapshot = Frame[];

export function frameOf(from: number, faceOf: (name: WidgetName) => Face): Frame {
  const faces = Object.fromEntries(WIDGET_NAMES.map((name) => [name, faceOf(name)]));
  return { from, faces: faces as Frame['faces'] };
}

export function noticeFrame(message: string, advice: string, from = 0, url = APP_URL): Frame {
  return frameOf(from, (name) => notice(catalogue[name].label, message, advice, url));
}

export function outOfDateFrame(from?: number, url?: string): Frame {
  return noticeFrame('Out of date', 'Open Cashflow to refresh', from, url);
}

export function frameAt(snapshot: Snapshot, now: number): Frame {
  return snapshot.filter(({ from }) => from <= now).at(-1) ?? outOfDateFrame();
}
