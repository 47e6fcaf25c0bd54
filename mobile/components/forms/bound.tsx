import type { ComponentType, ReactNode } from 'react';
import { useController, type ControllerRenderProps, type FieldValues } from 'react-hook-form';
import type { Bound } from './useZodForm';

export type Handlers = Pick<ControllerRenderProps, 'ref' | 'onChange' | 'onBlur'>;

type Field<Props> = <Typed extends FieldValues, Parsed>(
  props: Bound<Typed, Parsed> & Omit<Props, 'value' | 'onChange'>,
) => ReactNode;

/** Makes a form's field of a row that takes a value, an error and a way to report a change. */
export function bound<Props extends object>(
  Row: ComponentType<Props>,
  handlersOf: (field: Handlers) => object = ({ onChange }) => ({ onChange }),
): Field<Props> {
  return function BoundField({ control, name, ...row }) {
    const { field, fieldState } = useController({ control, name });
    const props = { value: field.value, error: fieldState.error?.message, ...handlersOf(field), ...row };
    return <Row {...(props as Props)} />;
  };
}
