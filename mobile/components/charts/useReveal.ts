import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Runs from 0 to 1 whenever `subject` changes. It is 1 at once where motion is reduced. */
export function useReveal(subject: string): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: 260, easing: Easing.out(Easing.cubic) }));
  }, [progress, subject]);
  return progress;
}
