import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { dateLabel } from '@/lib/locale/dates';
import { IconButton } from '@/components/ui/IconButton';
import { DateTarget, type DateTargetProps } from './DateTarget';
import { FieldFrame, FieldValue, type FieldLabels } from './FieldFrame';
import type { Bound } from './useZodForm';

interface RowProps extends FieldLabels, DateTargetProps {
  placeholder?: string;
  onClear?: () => void;
}

export function DateRow({ hint, error, placeholder, onClear, ...target }: RowProps): ReactNode {
  const { label, value } = target;
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <FieldFrame label={label} hint={hint} error={error}>
          <FieldValue
            text={value ? dateLabel(value) : undefined}
            placeholder={placeholder}
            icon="calendar-blank-outline"
          />
        </FieldFrame>
        <DateTarget {...target} />
      </View>
      {onClear && value ? (
        <IconButton icon="close" tone="muted" label={`Clear ${label}`} onPress={onClear} />
      ) : null}
    </View>
  );
}

type FieldProps = Omit<RowProps, 'value' | 'onChange' | 'onClear'> & { optional?: boolean };

export function DateField<Typed extends FieldValues, Parsed>({
  control,
  name,
  optional,
  ...row
}: Bound<Typed, Parsed> & FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const onClear = optional ? () => field.onChange(null) : undefined;
  return (
    <DateRow
      value={field.value}
      onChange={field.onChange}
      onClear={onClear}
      error={fieldState.error?.message}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
});
