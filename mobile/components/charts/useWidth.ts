import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, type LayoutChangeEvent, type View } from 'react-native';
import { COLUMN_WIDTH, SPACE } from '@/lib/theme/tokens';

interface Measuring {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** How much narrower than the screen a view is, in the two usual places. */
export const INSET = { onPage: 2 * SPACE.screen, inCard: 2 * (SPACE.screen + SPACE.card + 1) };

/**
 * A view's width, known before its first paint. Spread the second value on the view.
 * With `inset` the first render goes by the screen's width, which saves a layout and a second render.
 */
export function useWidth(inset?: number): [number, Measuring] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(() =>
    inset === undefined ? 0 : Math.round(Math.min(Dimensions.get('window').width, COLUMN_WIDTH) - inset),
  );
  useLayoutEffect(() => {
    if (inset === undefined) setWidth(Math.round(ref.current?.getBoundingClientRect().width ?? 0));
  }, [inset]);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen under another can have no width; its chart need not be redrawn for that.
    if (layout.width > 0) setWidth(Math.round(layout.width));
  }
  return [width, { ref, onLayout }];
}
