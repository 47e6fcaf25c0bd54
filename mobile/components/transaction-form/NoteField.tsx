import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import type { Bound } from '@/components/forms/useZodForm';
import { Input, type InputProps } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { TYPE } from '@/lib/theme/typography';

/** Grows with its text. Enter finishes it, since a note is one paragraph. */
export function NoteField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...input
}: Bound<Typed, Parsed> & Pick<InputProps, 'placeholder' | 'onFocus'>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label="Note" error={error?.message}>
      <View style={styles.box}>
        {/* A browser's input cannot size itself to its text, so this unseen twin does. */}
        <Text aria-hidden variant="input" weight="medium" style={styles.twin}>
          {`${value} `}
        </Text>
        <Input
          ref={ref}
          aria-label="Note"
          aria-invalid={!!error}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\n+/g, ' '))}
          multiline
          blurOnSubmit
          scrollEnabled={false}
          enterKeyHint="done"
          style={styles.input}
          {...input}
        />
      </View>
    </FieldFrame>
  );
}

// The input is a full touch target, which reaches into the space around its lines.
const REACH = 12;

const styles = StyleSheet.create({
  box: { marginVertical: -REACH },
  twin: { opacity: 0, paddingVertical: REACH },
  input: {
    ...StyleSheet.absoluteFill,
    paddingTop: REACH,
    lineHeight: TYPE.input.lineHeight,
    textAlignVertical: 'top',
  },
});
