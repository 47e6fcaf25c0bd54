import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from './colors';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

/** Makes a hook for styles that need colours. Each scheme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T => (sheets[scheme] ??= StyleSheet.create(build(COLORS[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}

export const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  income: { color: colors.income },
  expense: { color: colors.expense },
  warning: { color: colors.warning },
}));
