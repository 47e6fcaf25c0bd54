import { decimalsOf } from '@cashflow/core/money/currencies';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { amountText } from '@/lib/locale/money';
import { Input, type InputProps } from '@/components/ui/Input';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import type { Bound } from './useZodForm';

type RowProps = FieldLabels & InputProps;

export function TextRow({ label, hint, error, style, ...input }: RowProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input aria-label={label} aria-invalid={!!error} style={[styles.input, style]} {...input} />
    </FieldFrame>
  );
}

export function TextField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...row
}: Bound<Typed, Parsed> & RowProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextRow
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...row}
    />
  );
}

/** Holds text; `amountRule` turns it into minor units. */
export function AmountField<Typed extends FieldValues, Parsed>({
  currency,
  label,
  ...field
}: Bound<Typed, Parsed> & RowProps & { currency: string }): ReactNode {
  return (
    <TextField
      label={`${label} (${currency})`}
      inputMode={decimalsOf(currency) === 0 ? 'numeric' : 'decimal'}
      placeholder={amountText(0, currency)}
      autoComplete="off"
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  // The input is a full touch target, which reaches into the space around its line.
  input: { marginVertical: -10, paddingVertical: 10 },
});
