import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumber, formatPhone, parseMoney } from '../../text';
import { Input, type InputProps } from './Input';
import { type FieldProps, useField } from './useField';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** Rewrites the text when the input loses focus; doing so while typing moves the cursor. */
    formatText?: (text: string) => string;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { text, error, setValue, markTouched, registerInput } = useField(control, name);
  return (
    <Input
      {...inputProps}
      ref={registerInput}
      value={text}
      error={error}
      onChangeText={setValue}
      onBlur={() => {
        if (formatText) setValue(formatText(text));
        markTouched();
      }}
    />
  );
}

/** Holds the typed text; `fieldSchemas.decimal` or `fieldSchemas.integer` parses it. */
export function NumberField<Values extends FieldValues, Output>({
  isInteger,
  ...props
}: TextFieldProps<Values, Output> & { isInteger?: boolean }): ReactNode {
  return <TextField inputMode={isInteger ? 'numeric' : 'decimal'} {...props} />;
}

function formatMoneyText(text: string): string {
  const amount = parseMoney(text);
  return amount !== null && Number.isSafeInteger(amount) ? formatNumber(amount, 0) : text;
}

export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField inputMode="numeric" unit={t('units.uzs')} formatText={formatMoneyText} {...props} />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      placeholder={t('form.phonePlaceholder')}
      formatText={formatPhone}
      {...props}
    />
  );
}
