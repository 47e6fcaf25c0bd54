import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import type { Action } from '@/lib/feedback/action';
import type { Tone } from '@/lib/theme/colors';
import { TOUCH } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction extends Action {
  icon: string;
  tone?: Tone;
  disabled?: boolean;
  /** Draws a plain view, since Paper's button takes several times as long to render. */
  inList?: boolean;
}

export function IconButton({ icon, label, tone, inList, disabled, onPress }: IconAction): ReactNode {
  const glyph = <Icon name={icon} tone={tone} />;
  const control = { accessibilityLabel: label, disabled, onPress: () => onPress(), hitSlop: 0 };
  return inList ? (
    <Touchable feedback="shade" {...control} style={[styles.round, styles.centred]}>
      {glyph}
    </Touchable>
  ) : (
    <PaperIconButton icon={() => glyph} {...control} style={[styles.round, disabled && { opacity: 0.4 }]} />
  );
}

const styles = StyleSheet.create({
  round: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
