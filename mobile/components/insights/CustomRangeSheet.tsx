import type { DateRange } from '@cashflow/core/calendar/dates';
import { dateField } from '@cashflow/core/model/fields';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/form/DateField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Group } from '@/components/ui/Group';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  initial: DateRange;
  onClose: () => void;
  onChoose: (range: DateRange) => void;
}

const rangeSchema = z
  .object({ start: dateField, end: dateField })
  .refine(({ start, end }) => start <= end, { path: ['end'], error: 'Choose a day on or after the first' });

export function CustomRangeSheet({ open, ...props }: Props & { open: boolean }): ReactNode {
  return (
    <Sheet open={open} onClose={props.onClose} title="Custom period">
      <RangeForm {...props} />
    </Sheet>
  );
}

function RangeForm({ initial, onClose, onChoose }: Props): ReactNode {
  const { control, handleSubmit } = useZodForm(rangeSchema, initial);
  const submit = handleSubmit((range) => {
    onClose();
    onChoose(range);
  });
  return (
    <>
      <Group>
        <DateField control={control} name="start" label="First day" />
        <DateField control={control} name="end" label="Last day" />
      </Group>
      <Button label="Show" onPress={() => void submit()} />
    </>
  );
}
