import type { DateRange } from '@cashflow/core/calendar/dates';
import { customRangeSchema } from '@cashflow/core/trends/periods';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/forms/DateField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  initial: DateRange;
  onClose: () => void;
  onChoose: (range: DateRange) => void;
}

export function CustomRangeSheet({ open, ...props }: Props & { open: boolean }): ReactNode {
  return (
    <Sheet open={open} onClose={props.onClose} title="Custom period">
      <RangeForm {...props} />
    </Sheet>
  );
}

function RangeForm({ initial, onClose, onChoose }: Props): ReactNode {
  const { control, handleSubmit } = useZodForm(customRangeSchema, initial);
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
