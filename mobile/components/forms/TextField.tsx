import { decimalsOf } from '@cashflow/core/money/currencies';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { amountText } from '@/lib/locale/money';
import { TOUCH } from '@/lib/theme/tokens';
import { TYPE, WEIGHTS } from '@/lib/theme/typography';
import { bound, type Handlers } from './bound';
import { FieldFrame, type FieldLabels } from './FieldFrame';

type RowProps = FieldLabels & Omit<TextInputProps, keyof FieldLabels | 'style'>;

/** The label is the frame's, because Paper's floating label does not grow with large text. */
export function TextRow({ label, hint, error, ...input }: RowProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        dense
        aria-label={label}
        aria-invalid={!!error}
        error={!!error}
        maxFontSizeMultiplier={0}
        underlineColor="transparent"
        style={styles.box}
        underlineStyle={styles.underline}
        contentStyle={[styles.input, !input.value && WEIGHTS.regular]}
        {...input}
      />
    </FieldFrame>
  );
}

const typing = ({ ref, onBlur, onChange }: Handlers): object => ({
  ref,
  onBlur,
  onChangeText: onChange,
});

export const TextField = bound(TextRow, typing);

function AmountRow({ currency, label, ...row }: RowProps & { currency: string }): ReactNode {
  return (
    <TextRow
      label={`${label} (${currency})`}
      inputMode={decimalsOf(currency) === 0 ? 'numeric' : 'decimal'}
      placeholder={amountText(0, currency)}
      autoComplete="off"
      {...row}
    />
  );
}

/** Holds text; `amountRule` turns it into minor units. */
export const AmountField = bound(AmountRow, typing);

const styles = StyleSheet.create({
  // The input is a full touch target, which reaches into the space around its line.
  box: { marginVertical: -10, paddingHorizontal: 0, backgroundColor: 'transparent' },
  input: { fontSize: TYPE.input.fontSize, minHeight: TOUCH, paddingTop: 10, paddingBottom: 10 },
  underline: { bottom: 7 },
});
