import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TOUCH } from '@/lib/theme/tokens';
import { TYPE, WEIGHTS } from '@/lib/theme/typography';
import { useColors, useTones } from '@/lib/theme/useColors';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input in the app's type and colours. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const looks = [styles.input, useTones().text, WEIGHTS[props.value ? 'medium' : 'regular'], style];
  return <TextInput placeholderTextColor={useColors().muted} style={looks} {...props} />;
}

const styles = StyleSheet.create({
  input: { fontSize: TYPE.input.fontSize, minHeight: TOUCH, minWidth: 0, padding: 0 },
});
