import {
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

import type { FieldFrameProps } from './FieldFrame';

export interface FieldProps<Values extends FieldValues, Output> extends Omit<
  FieldFrameProps,
  'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldBinding {
  value: unknown;
  /** The value when it is a string, otherwise blank. */
  text: string;
  error: string | undefined;
  setValue: (value: unknown) => void;
  markTouched: () => void;
  /** The ref of a text input, which lets the form focus it. */
  registerInput: RefCallBack;
}

/** Binds a control to a form field. The field's schema guarantees the type of `value`. */
export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): FieldBinding {
  const { field, fieldState } = useController({ control, name });
  const value: unknown = field.value;
  return {
    value,
    text: typeof value === 'string' ? value : '',
    error: fieldState.error?.message,
    setValue: field.onChange,
    markTouched: field.onBlur,
    registerInput: field.ref,
  };
}
