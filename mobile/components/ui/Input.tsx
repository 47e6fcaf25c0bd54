import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { TOUCH } from '@/lib/theme/tokens';
import { FONTS, TYPE } from '@/lib/theme/typography';
import { themedStyles, useColors } from '@/lib/theme/useColors';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input in the app's type and colours. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const { muted } = useColors();
  return (
    <TextInput
      placeholderTextColor={muted}
      style={[styles.input, !props.value && styles.empty, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    fontSize: TYPE.input.fontSize,
    fontFamily: FONTS.medium,
    minHeight: TOUCH,
    minWidth: 0,
    padding: 0,
    color: colors.text,
  },
  empty: { fontFamily: FONTS.regular },
}));
