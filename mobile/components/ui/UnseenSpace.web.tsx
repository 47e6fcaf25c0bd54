import type { ReactNode } from 'react';
import { SECTION } from '@/lib/theme/tokens';
import type { UnseenProps } from './UnseenSpace';

const STEPS = [0, 0.1, 0.2, 0.3, 0.5, 1];

/** A browser calls `onLayout` only when a view changes size, and not when it moves up into view. */
export function UnseenSpace({ onSeen }: UnseenProps): ReactNode {
  function watch(element: HTMLDivElement): () => void {
    const shows = ({ intersectionRect }: IntersectionObserverEntry): boolean =>
      intersectionRect.height > SECTION.sliver;
    const observer = new IntersectionObserver((seen) => seen.some(shows) && onSeen(), { threshold: STEPS });
    observer.observe(element);
    return () => observer.disconnect();
  }
  return <div ref={watch} aria-busy style={{ height: SECTION.height, flexShrink: 0 }} />;
}
