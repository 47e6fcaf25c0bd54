import type { Ledger } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { DateField } from '@/components/forms/DateField';
import { OptionField } from '@/components/forms/OptionField';
import { SwitchField } from '@/components/forms/SwitchField';
import { AmountField, TextField } from '@/components/forms/TextField';
import { Group } from '@/components/ui/Group';
import type { Option } from '@/components/ui/OptionSheet';
import type { RhythmDraft } from './rhythmForm';

const RHYTHMS: Option<Ledger['rhythm']>[] = [
  { value: 'month', label: 'Calendar month', subtitle: 'From the first to the last day' },
  { value: 'payday', label: 'Month from payday', subtitle: 'Starts when your pay arrives' },
  { value: 'whole', label: 'The whole of it', subtitle: 'For a trip or a project' },
];

export function rhythmName({ rhythm }: Pick<Ledger, 'rhythm'>): string | undefined {
  return RHYTHMS.find(({ value }) => value === rhythm)?.label;
}

/** The period that a ledger is read by, and whether it reads as a business. */
export function RhythmFields<Typed extends RhythmDraft, Parsed>(props: {
  control: Control<Typed, unknown, Parsed>;
}): ReactNode {
  const control = props.control as unknown as Control<RhythmDraft>;
  const [rhythm, isBusiness, currency] = useWatch({ control, name: ['rhythm', 'isBusiness', 'currency'] });
  return (
    <Group>
      <OptionField control={control} name="rhythm" label="Period" options={RHYTHMS} />
      {rhythm === 'payday' && (
        <TextField
          control={control}
          name="payday"
          label="Payday"
          hint="A day of the month. Use 31 for its last day."
          inputMode="numeric"
          maxLength={2}
        />
      )}
      {rhythm === 'whole' && (
        <AmountField
          control={control}
          name="totalBudget"
          label="Total budget"
          currency={currency}
          placeholder="Optional"
        />
      )}
      <SwitchField
        control={control}
        name="isBusiness"
        label="Business"
        hint="Reads as revenue, costs and profit."
      />
      {isBusiness && <DateField control={control} name="yearBegan" label="This business year began" />}
    </Group>
  );
}
