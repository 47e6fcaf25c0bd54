import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

/** Ties a field to a form. */
export interface Bound<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

export function useZodForm<Typed extends FieldValues, Parsed>(
  schema: ZodType<Parsed, Typed>,
  defaultValues: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm({ resolver: zodResolver(schema), defaultValues: defaultValues as DefaultValues<Typed> });
}
