import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bound } from './bound';
import { FieldFrame, FieldValue, type FieldLabels } from './FieldFrame';
import { PickerTarget, type PickerTargetProps } from './PickerTarget';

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

export const PickerField = bound(PickerRow<string>);
