import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from './appearance';

/** Makes the platform's own keyboard and pickers follow the app. */
export function applyAppearance(appearance: Appearance): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
