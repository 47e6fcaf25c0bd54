import type { Appearance } from './appearance';

export function applyAppearance(appearance: Appearance): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
}
