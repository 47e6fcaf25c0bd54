import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '@/lib/theme/useColors';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** How a press shows: `shade` suits a row on a card, `fade` anything with its own fill. */
  feedback?: 'fade' | 'shade';
  style?: StyleProp<ViewStyle>;
}

/** For a view that only shows a control, whose presses and name belong to something around it. */
export const FOR_SHOW = { 'aria-hidden': true, inert: true, pointerEvents: 'none' } as const;

export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback], props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  fade: { opacity: 0.6 },
  shade: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
}));
