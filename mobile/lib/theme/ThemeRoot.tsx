import { ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperTheme } from 'react-native-paper';
import { useAppearance } from './appearance';
import { applyAppearance } from './applyAppearance';
import { COLORS } from './colors';
import { navigationThemeFor, paperThemeFor } from './libraryThemes';
import { useAppFonts } from './useAppFonts';
import { SchemeContext } from './useColors';

export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  const { appearance, restored } = useAppearance();
  const fontsReady = useAppFonts();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const paper = useMemo(() => paperThemeFor(scheme), [scheme]);
  const navigation = useMemo(() => navigationThemeFor(scheme), [scheme]);

  useEffect(() => {
    if (!restored) return;
    applyAppearance(appearance);
    void setBackgroundColorAsync(COLORS[scheme].page);
  }, [restored, appearance, scheme]);

  if (!restored || !fontsReady) return null;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperTheme theme={paper}>
        <NavigationTheme value={navigation}>{children}</NavigationTheme>
      </PaperTheme>
    </SchemeContext>
  );
}
