import { currencySignOf } from '@cashflow/core/model/typedAmount';
import { useRef, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Keyboard, Platform, Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { FieldError } from '@/components/ui/form/FieldFrame';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { DEVICE_LOCALE } from '@/lib/locale/device';
import { hasLargeText, TYPE } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import type { TransactionDraft, TransactionValues } from '@/lib/transactions/transactionDraft';
import { useStrayDigits } from './useStrayDigits';

type TransactionControl = Control<TransactionDraft, unknown, TransactionValues>;

interface Props {
  control: TransactionControl;
  currency: string;
  autoFocus: boolean;
  onFocus: () => void;
  onSubmit: () => void;
}

const LONG_AMOUNT = 10;

/** A real input, for pasting and hardware keyboards, that leaves the system's keyboard closed. */
export function AmountDisplay({ control, currency, autoFocus, onFocus, onSubmit }: Props): ReactNode {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const { field, fieldState } = useController({ control, name: 'amount' });
  const [type, nature] = useWatch({ control, name: ['type', 'nature'] });
  const isGain = type === 'income' && nature !== 'transfer';
  const variant = field.value.length > LONG_AMOUNT || hasLargeText() ? 'figure' : 'hero';
  const { fontSize, fontFamily, letterSpacing } = TYPE[variant];
  useStrayDigits(input);

  function takeOverFromKeyboard(): void {
    // Android leaves the keyboard of the field before open, under the keypad.
    if (Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
    onFocus();
  }

  return (
    <View style={styles.display}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => input.current?.focus()} style={styles.line}>
        <Text variant="figure" weight="semibold" tone="muted">
          {currencySignOf(currency, DEVICE_LOCALE)}
        </Text>
        <View style={styles.box}>
          {/* An input cannot size itself to its text, so this unseen twin does. */}
          <Text aria-hidden variant={variant} numberOfLines={1} tabular style={styles.twin}>
            {field.value || '0'}
          </Text>
          <Input
            ref={(node) => {
              input.current = node;
              field.ref(node);
            }}
            aria-label="Amount"
            aria-invalid={fieldState.invalid}
            placeholder="0"
            value={field.value}
            onChangeText={field.onChange}
            onFocus={takeOverFromKeyboard}
            onSubmitEditing={onSubmit}
            autoFocus={autoFocus}
            autoComplete="off"
            inputMode="none"
            showSoftInputOnFocus={false}
            style={[
              styles.input,
              { fontSize, fontFamily, letterSpacing, color: isGain ? colors.income : colors.text },
            ]}
          />
        </View>
      </Pressable>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', marginVertical: -4 },
  line: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  box: { flexShrink: 1, minHeight: 52, justifyContent: 'center' },
  twin: { opacity: 0, paddingRight: 6 },
  input: { ...StyleSheet.absoluteFill, width: '100%', fontVariant: ['tabular-nums'] },
});
