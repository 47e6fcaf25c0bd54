import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface Measuring {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A view's width, known before its first paint. Spread the second value on the view. */
export function useWidth(): [number, Measuring] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(ref.current?.getBoundingClientRect().width ?? 0), []);
  // A screen under another has no width on the web; its chart need not be redrawn for that.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setWidth((known) => layout.width || known);
  return [Math.round(width), { ref, onLayout }];
}
