import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/lib/feedback/action';
import type { Tone } from '@/lib/theme/colors';
import { TOUCH } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction extends Action {
  icon: string;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: IconAction): ReactNode {
  return (
    <Touchable
      feedback="shade"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
