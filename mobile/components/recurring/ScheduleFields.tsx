import { cadenceLabel } from '@cashflow/core/recurrence/schedule';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { DateField } from '@/components/forms/DateField';
import { PickerField } from '@/components/forms/PickerField';
import { SwitchField } from '@/components/forms/SwitchField';
import { Group } from '@/components/ui/Group';
import { mayMeanMonthEnd, type RuleDraft, type RuleValues } from '@/lib/recurring/ruleDraft';

const FREQUENCIES = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];
const INTERVALS = Array.from({ length: 12 }, (_, index) => index + 1);

export function ScheduleFields({ control }: { control: Control<RuleDraft, unknown, RuleValues> }): ReactNode {
  const [frequency, nextRun] = useWatch({ control, name: ['frequency', 'nextRun'] });
  const intervals = INTERVALS.map((interval) => ({
    value: String(interval),
    label: cadenceLabel({ frequency, interval }),
  }));
  return (
    <Group>
      <PickerField control={control} name="frequency" label="Frequency" options={FREQUENCIES} />
      <PickerField control={control} name="interval" label="Interval" options={intervals} />
      <DateField control={control} name="nextRun" label="Next date" />
      {mayMeanMonthEnd({ frequency, nextRun }) && (
        <SwitchField control={control} name="atMonthEnd" label="On the last day of each month" />
      )}
      <DateField control={control} name="endDate" label="End date" placeholder="Never" optional />
    </Group>
  );
}
