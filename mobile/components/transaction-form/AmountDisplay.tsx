import type { Ledger } from '@cashflow/core/model/rows';
import { useRef, type ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, Platform, Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { FieldError } from '@/components/forms/FieldFrame';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { hasLargeText, TYPE } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { CurrencyButton } from './CurrencyButton';
import { setShownAmount, shownAmountOf } from './shownAmount';
import type { TransactionForm } from './transactionForm';
import { useStrayDigits } from './useStrayDigits';

interface Props {
  form: TransactionForm;
  ledger: Ledger;
  autoFocus: boolean;
  onFocus: () => void;
  onSubmit: () => void;
}

const LONG_AMOUNT = 10;

/** A real input, for pasting and hardware keyboards, that leaves the system's keyboard closed. */
export function AmountDisplay({ form, ledger, autoFocus, onFocus, onSubmit }: Props): ReactNode {
  const { control } = form;
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const { field, fieldState } = useController({ control, name: 'amount' });
  const [type, nature, foreign] = useWatch({ control, name: ['type', 'nature', 'foreign'] });
  const { errors } = useFormState({ control, name: 'foreign' });
  const text = shownAmountOf({ amount: field.value, foreign });
  const error = foreign.currency ? errors.foreign?.amount : fieldState.error;
  const isGain = type === 'income' && nature !== 'transfer';
  const variant = text.length > LONG_AMOUNT || hasLargeText() ? 'figure' : 'hero';
  const { fontSize, fontFamily, letterSpacing } = TYPE[variant];
  useStrayDigits(input);

  function takeOverFromKeyboard(): void {
    // Android leaves the keyboard of the field before open, under the keypad.
    if (Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
    onFocus();
  }

  return (
    <View style={styles.display}>
      <View style={styles.line}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => input.current?.focus()}
          style={StyleSheet.absoluteFill}
        />
        <CurrencyButton form={form} ledger={ledger} currency={foreign.currency ?? ledger.currency} />
        <View style={styles.box}>
          {/* An input cannot size itself to its text, so this unseen twin does. */}
          <Text aria-hidden variant={variant} numberOfLines={1} tabular style={styles.twin}>
            {text || '0'}
          </Text>
          <Input
            ref={(node) => {
              input.current = node;
              field.ref(node);
            }}
            aria-label="Amount"
            aria-invalid={error !== undefined}
            placeholder="0"
            value={text}
            onChangeText={(typed) => setShownAmount(form, ledger.currency, typed)}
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
      </View>
      <FieldError message={error?.message} />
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
