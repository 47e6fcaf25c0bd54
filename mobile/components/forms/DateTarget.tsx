import {
  EARLIEST_DATE,
  LATEST_DATE,
  earlierOf,
  fromUtcDate,
  laterOf,
  type CalendarDate,
} from '@cashflow/core/calendar/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { dateLabel } from '@/lib/locale/dates';
import { useColors, useScheme } from '@/lib/theme/useColors';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';

export interface DateTargetProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  min?: CalendarDate;
  max?: CalendarDate;
}

// The pickers work in instants. Noon in the device's zone is the same day whatever the clocks do.
const atLocalNoon = (date: CalendarDate): Date => new Date(`${date}T12:00:00`);
const localDay = (date: Date): CalendarDate =>
  fromUtcDate(new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())));

/** Lies unseen over its parent, and opens the platform's date picker. */
export function DateTarget({
  label,
  value,
  onChange,
  min = EARLIEST_DATE,
  max = LATEST_DATE,
}: DateTargetProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { accent } = useColors();
  const scheme = useScheme();
  // The calendar never selects a day outside its range, and Done takes the day that it shows.
  const shown = earlierOf(max, laterOf(min, value ?? localDay(new Date())));
  const picker = {
    mode: 'date',
    value: atLocalNoon(shown),
    minimumDate: atLocalNoon(min),
    maximumDate: atLocalNoon(max),
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date)),
  } as const;

  function show(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(true);
  }

  function accept(): void {
    onChange(shown);
    setOpen(false);
  }

  return (
    <>
      <Touchable
        feedback="shade"
        aria-label={value ? `${label}, ${dateLabel(value)}` : label}
        onPress={show}
        style={StyleSheet.absoluteFill}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        footer={<Button label="Done" onPress={accept} />}
      >
        <DateTimePicker
          {...picker}
          display="inline"
          accentColor={accent}
          themeVariant={scheme}
          style={styles.calendar}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
