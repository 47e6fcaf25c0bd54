import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Sends a digit typed outside any field to this input, since a click on a key or a category takes its focus. */
export function useStrayDigits(input: RefObject<TextInput | null>): void {
  useEffect(() => {
    const onKey = ({ key, target }: KeyboardEvent): void => {
      const inField = target instanceof Element && target.matches('input, textarea, select');
      if (!inField && /^([\d.,]|Backspace)$/.test(key)) input.current?.focus();
    };
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [input]);
}
