import type { ReactNode } from 'react';
import type { Action } from '@/lib/feedback/action';
import { RADIUS } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const ADD_BUTTON_SIZE = 58;

export function AddButton({ label, onPress }: Action): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="plus" size={28} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 6px 16px #12141838',
  },
}));
