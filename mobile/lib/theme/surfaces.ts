import type { ViewStyle } from 'react-native';
import type { Colors } from './colors';
import { SPACE } from './tokens';

type Outline = Pick<ViewStyle, 'backgroundColor' | 'borderColor' | 'borderWidth'>;

/** A card's fill and outline. */
export function outlined({ card, outline }: Colors): Outline {
  return { backgroundColor: card, borderColor: outline, borderWidth: 1 };
}

/** The strip of buttons that stays under a screen's or a sheet's content. */
export function footerStrip({ page, outline }: Colors): ViewStyle {
  const spacing = { gap: SPACE.tight, padding: SPACE.screen, paddingTop: SPACE.between };
  return { ...spacing, borderTopWidth: 1, borderColor: outline, backgroundColor: page };
}
