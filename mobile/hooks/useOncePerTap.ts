import { useRef } from 'react';

/** About the longest gap between the two taps of a double tap. */
const DOUBLE_TAP_MS = 500;

/**
 * For rows or questions that leave when they are answered, so that the next one's button comes under the finger.
 * The function that it gives runs an action, unless one has only just been run.
 */
export function useOncePerTap(): (action: () => void) => void {
  const lastAt = useRef(-Infinity);
  return (action) => {
    const now = performance.now();
    if (now - lastAt.current < DOUBLE_TAP_MS) return;
    lastAt.current = now;
    action();
  };
}
