/** Inside a form, take `value`, `onChange` and `error` from react-hook-form's `useController`. */
export interface PickerFieldProps<Value> {
  label: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
  error?: string;
  hint?: string;
  /** Marks the label and adds a clear button. */
  isOptional?: boolean;
}
