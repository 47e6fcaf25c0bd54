import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { FieldLabels } from './FieldFrame';
import type { Bound } from './useZodForm';

export function SwitchField<Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: Bound<Typed, Parsed> & Omit<FieldLabels, 'error'>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
