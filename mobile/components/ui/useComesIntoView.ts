import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Sighting {
  /** How much of the view must show. */
  least: number;
  /** Where the part of the window that shows it ends. */
  bottom: number;
  onSeen: () => void;
}

/** Returns the view's `onLayout`, which a phone calls each time that the view moves. */
export function useComesIntoView(
  view: RefObject<View | null>,
  { least, bottom, onSeen }: Sighting,
): (() => void) | undefined {
  return () =>
    view.current?.measureInWindow((_, y) => {
      if (y < bottom - least) onSeen();
    });
}
