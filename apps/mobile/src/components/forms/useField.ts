import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import type { FieldFrameProps } from './FieldFrame';

export interface FieldProps<Values extends FieldValues, Output> extends Omit<
  FieldFrameProps,
  'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a control to a form field. The field's schema guarantees the type of `value`. */
export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const value: unknown = field.value;
  return {
    value,
    text: typeof value === 'string' ? value : '',
    error: fieldState.error?.message,
    setValue: field.onChange as (value: unknown) => void,
    markTouched: field.onBlur,
    registerInput: field.ref,
  };
}
