import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { FontDisplay, useFonts } from 'expo-font';
import { WAITS_FOR_FONTS } from './platformText';

const display = FontDisplay.SWAP;
const FILES = {
  'Inter-Regular': { uri: require('@/assets/fonts/Inter-Regular.ttf'), display },
  'Inter-Medium': { uri: require('@/assets/fonts/Inter-Medium.ttf'), display },
  'Inter-SemiBold': { uri: require('@/assets/fonts/Inter-SemiBold.ttf'), display },
  'Inter-Bold': { uri: require('@/assets/fonts/Inter-Bold.ttf'), display },
  ...MaterialCommunityIcons.font,
};

/** Loads the fonts, and says whether text can be drawn yet. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null || !WAITS_FOR_FONTS;
}
