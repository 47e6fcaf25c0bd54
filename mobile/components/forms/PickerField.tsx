import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '@/lib/theme/useColors';
import type { Choice } from '@/components/ui/Segmented';
import { bound } from './bound';
import { FieldFrame, FieldValue, type FieldLabels } from './FieldFrame';
import { SheetTarget } from './SheetTarget';

interface TargetProps<T> {
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Lies unseen over its parent, and opens the platform's picker: a menu, or on iOS a wheel in a sheet. */
export function PickerTarget<T extends string>(props: TargetProps<T>): ReactNode {
  const { label, options, value, onChange } = props;
  const { text } = useColors();
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      itemStyle={{ color: text }}
      style={!isWheel && styles.cover}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  if (!isWheel) return picker;
  return (
    <SheetTarget label={label} text={options.find((option) => option.value === value)?.label}>
      {picker}
    </SheetTarget>
  );
}

export function PickerRow<T extends string>({
  hint,
  error,
  ...target
}: FieldLabels & TargetProps<T>): ReactNode {
  return (
    <View>
      <FieldFrame label={target.label} hint={hint} error={error}>
        <FieldValue text={target.options.find(({ value }) => value === target.value)?.label} />
      </FieldFrame>
      <PickerTarget {...target} />
    </View>
  );
}

export const PickerField = bound(PickerRow<string>);

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    // TalkBack skips a view that is fully transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    cursor: 'pointer',
  },
});
