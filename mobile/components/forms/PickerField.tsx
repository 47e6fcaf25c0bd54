import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame, FieldValue, type FieldLabels } from './FieldFrame';
import { PickerTarget, type PickerTargetProps } from './PickerTarget';
import type { Bound } from './useZodForm';

type RowProps<T> = FieldLabels & PickerTargetProps<T>;

export function PickerRow<T extends string>({ hint, error, ...target }: RowProps<T>): ReactNode {
  return (
    <View>
      <FieldFrame label={target.label} hint={hint} error={error}>
        <FieldValue text={target.options.find(({ value }) => value === target.value)?.label} />
      </FieldFrame>
      <PickerTarget {...target} />
    </View>
  );
}

export function PickerField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...row
}: Bound<Typed, Parsed> & Omit<RowProps<string>, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerRow value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...row} />
  );
}
