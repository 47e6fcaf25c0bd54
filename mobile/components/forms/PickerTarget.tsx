import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '@/lib/theme/useColors';
import { Button } from '@/components/ui/Button';
import type { Choice } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';

export interface PickerTargetProps<T> {
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Lies unseen over its parent, and opens the platform's picker: a menu, or on iOS a wheel in a sheet. */
export function PickerTarget<T extends string>({
  label,
  options,
  value,
  onChange,
}: PickerTargetProps<T>): ReactNode {
  const [open, setOpen] = useState(false);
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

  const close = (): void => setOpen(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Touchable
        feedback="shade"
        aria-label={`${label}, ${chosen?.label ?? ''}`}
        onPress={() => setOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      <Sheet open={open} onClose={close} title={label} footer={<Button label="Done" onPress={close} />}>
        {picker}
      </Sheet>
    </>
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
