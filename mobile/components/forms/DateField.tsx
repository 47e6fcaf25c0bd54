import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dateLabel } from '@/lib/locale/dates';
import { IconButton } from '@/components/ui/IconButton';
import { DateTarget, type DateTargetProps } from './DateTarget';
import { bound } from './bound';
import { FieldFrame, FieldValue, type FieldLabels } from './FieldFrame';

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

type FieldProps = Omit<RowProps, 'onChange'> & {
  optional?: boolean;
  onChange: (date: string | null) => void;
};

export const DateField = bound(({ optional, ...row }: FieldProps) => (
  <DateRow onClear={optional ? () => row.onChange(null) : undefined} {...row} />
));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
});
