import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconCircle } from '@/components/ui/IconCircle';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';
import { FieldFrame, FieldValue, type FieldLabels } from './FieldFrame';
import type { Bound } from './useZodForm';

interface RowProps<T> extends FieldLabels {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  placeholder?: string;
}

export function OptionRow<T extends string | null>({
  label,
  hint,
  error,
  placeholder = 'Choose',
  ...choice
}: RowProps<T>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  const leading = chosen?.icon ? <IconCircle icon={chosen.icon} color={chosen.iconColor} size={24} /> : null;
  return (
    <>
      <Touchable
        feedback="shade"
        aria-label={[label, chosen?.label ?? placeholder, error ?? hint].filter(Boolean).join(', ')}
        onPress={() => setOpen(true)}
      >
        <FieldFrame label={label} hint={hint} error={error}>
          <FieldValue text={chosen?.label} placeholder={placeholder} leading={leading} />
        </FieldFrame>
      </Touchable>
      <OptionSheet open={open} onClose={() => setOpen(false)} title={label} {...choice} />
    </>
  );
}

export function OptionField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...row
}: Bound<Typed, Parsed> & Omit<RowProps<string | null>, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <OptionRow value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...row} />
  );
}
