import {
  EARLIEST_DATE,
  LATEST_DATE,
  earlierOf,
  fromUtcDate,
  laterOf,
  type CalendarDate,
} from '@cashflow/core/calendar/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dateLabel } from '@/lib/locale/dates';
import { useColors, useScheme } from '@/lib/theme/useColors';
import { SheetTarget } from './SheetTarget';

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
export function DateTarget(props: DateTargetProps): ReactNode {
  const { label, value, onChange, min = EARLIEST_DATE, max = LATEST_DATE } = props;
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

  function showDialog(): void {
    Keyboard.dismiss();
    DateTimePickerAndroid.open(picker);
  }

  return (
    <SheetTarget
      label={label}
      text={value && dateLabel(value)}
      onPress={Platform.OS === 'android' ? showDialog : undefined}
      onDone={() => onChange(shown)}
    >
      <DateTimePicker
        {...picker}
        display="inline"
        accentColor={accent}
        themeVariant={scheme}
        style={{ alignSelf: 'center' }}
      />
    </SheetTarget>
  );
}
