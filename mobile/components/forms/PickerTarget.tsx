import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '@/lib/theme/useColors';
import type { Choice } from '@/components/ui/Segmented';
import { SheetTarget } from './SheetTarget';

export interface PickerTargetProps<T> {
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Lies unseen over its parent, and opens the platform's picker: a menu, or on iOS a wheel in a sheet. */
export function PickerTarget<T extends string>(props: PickerTargetProps<T>): ReactNode {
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

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view that is fully transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    cursor: 'pointer',
  },
});
