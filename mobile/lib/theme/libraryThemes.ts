import { DefaultTheme, type Theme } from 'expo-router';
// Paper's Babel plugin knows this name for its light theme. With `MD3LightTheme` it bundles every component.
import { configureFonts, DefaultTheme as MaterialTheme, type MD3Theme } from 'react-native-paper';
import { COLORS, withAlpha, type Scheme } from './colors';
import { RADIUS } from './tokens';
import { FONTS, TYPE } from './typography';

/** Our own variants of text, and those that Paper's controls take. */
const MATERIAL_FONTS = Object.assign(
  configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
  {
    ...TYPE,
    labelLarge: TYPE.strong,
    bodyLarge: TYPE.input,
    headlineSmall: TYPE.title,
  },
);

/** Sets every Material role, so that none of Paper's own lavender shows through. */
export function paperThemeFor(scheme: Scheme): MD3Theme {
  const { page, card, raised, fill, text, muted, accent, onAccent, ...colors } = COLORS[scheme];
  return {
    ...MaterialTheme,
    dark: scheme === 'dark',
    roundness: RADIUS / 5,
    // In a browser Paper animates by rendering every frame.
    animation: { scale: 0 },
    fonts: MATERIAL_FONTS,
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: fill,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: fill,
      onSecondaryContainer: text,
      tertiary: muted,
      onTertiary: onAccent,
      tertiaryContainer: fill,
      onTertiaryContainer: text,
      error: colors.expense,
      onError: onAccent,
      errorContainer: colors.expenseTint,
      onErrorContainer: colors.expense,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: fill,
      onSurfaceVariant: muted,
      surfaceDisabled: withAlpha(text, 0.12),
      onSurfaceDisabled: withAlpha(text, 0.38),
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: accent,
      inverseOnSurface: onAccent,
      inversePrimary: onAccent,
      shadow: 'transparent',
      scrim: colors.backdrop,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export function navigationThemeFor(scheme: Scheme): Theme {
  const { page, card, text, outline, accent, expense } = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { background: page, card, text, border: outline, primary: accent, notification: expense },
  };
}
