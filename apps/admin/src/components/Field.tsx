import { type ReactNode, useId } from 'react';

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldProps {
  label: string;
  hint?: string;
  warning?: string;
  error?: string;
  children: (controlProps: ControlProps) => ReactNode;
}

/** Shows one line under its control: the error, or else the warning, or else the hint. */
export function Field({ label, hint, warning, error, children }: FieldProps): ReactNode {
  const id = useId();
  const messageId = useId();
  const hintClass = warning ? 'font-medium text-warning' : 'text-muted';
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="text-[13px] font-semibold text-body">
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': messageId })}
      <p
        id={messageId}
        className={`text-xs empty:hidden ${error ? 'font-medium text-danger' : hintClass}`}
      >
        {error ?? warning ?? hint}
      </p>
    </div>
  );
}
