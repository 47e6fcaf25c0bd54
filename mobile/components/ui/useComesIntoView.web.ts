import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Sighting } from './useComesIntoView';

const STEPS = [0, 0.1, 0.2, 0.3, 0.5, 1];

/** A browser calls `onLayout` only when a view changes size, and not when it moves up into view. */
export function useComesIntoView(view: RefObject<View | null>, { least, onSeen }: Sighting): undefined {
  const check = useEffectEvent((entries: IntersectionObserverEntry[]) => {
    if (entries.some(({ intersectionRect }) => intersectionRect.height > least)) onSeen();
  });
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => check(entries), { threshold: STEPS });
    observer.observe(view.current as unknown as Element);
    return () => observer.disconnect();
  }, [view]);
}
