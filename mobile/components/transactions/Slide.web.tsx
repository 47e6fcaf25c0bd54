import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type PointerEvent, type ViewStyle } from 'react-native';
import { SLIDE, type SlideProps } from './slideRules';

/** On the browser's pointer events, since setting up a gesture handler costs more than the row inside it. */
export function Slide({ enabled, onAside, onFar, style, children }: SlideProps): ReactNode {
  const start = useRef<{ x: number; y: number; isSliding: boolean } | null>(null);
  const [offset, setOffset] = useState(0);

  function begin({ nativeEvent: { clientX, clientY, button } }: PointerEvent): void {
    start.current = enabled && button === 0 ? { x: clientX, y: clientY, isSliding: false } : null;
  }
  function follow({
    nativeEvent: { clientX, clientY, pointerId, buttons },
    currentTarget,
  }: PointerEvent): void {
    const from = start.current;
    if (!from) return;
    if (!from.isSliding) {
      if (buttons === 0 || Math.abs(clientY - from.y) > SLIDE.scrollsAt) return end();
      if (from.x - clientX < SLIDE.startsAt) return;
      from.isSliding = true;
      // The click that ends the slide then comes here, and not to the row.
      (currentTarget as unknown as Element).setPointerCapture(pointerId);
      onAside(true);
    }
    setOffset(Math.min(0, clientX - from.x));
  }
  function release({ nativeEvent: { clientX } }: PointerEvent): void {
    if (start.current?.isSliding && start.current.x - clientX > SLIDE.far) onFar();
    end();
  }
  function end(): void {
    if (start.current?.isSliding)
      setTimeout(() => start.current?.isSliding || onAside(false), SLIDE.returnMs);
    start.current = null;
    setOffset(0);
  }

  return (
    <View
      onPointerDown={begin}
      onPointerMove={follow}
      onPointerUp={release}
      onPointerCancel={end}
      style={[style, styles.slide, offset === 0 ? styles.returning : { transform: [{ translateX: offset }] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { touchAction: 'pan-y' } as ViewStyle,
  returning: { transitionProperty: 'transform', transitionDuration: `${SLIDE.returnMs}ms` } as ViewStyle,
});
