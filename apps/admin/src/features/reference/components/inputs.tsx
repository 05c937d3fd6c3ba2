// Inputs of the editor's form. Each takes its label from the last segment of `name`.
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components';
import type { Catalogue } from '../../../i18n';
import { isBlank, LANGUAGE_SUFFIXES } from '../content/translations';
import { getFieldLabel, getOptionLabel } from '../labels';

const MAX_COLUMN_COUNT = 6;

function useInput(name: string) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const fieldName = name.slice(name.lastIndexOf('.') + 1);
  return { field, fieldName, label: getFieldLabel(t, fieldName), error: fieldState.error?.message };
}

interface TextInputProps {
  name: string;
  hint?: string;
  warning?: string;
  /** Makes it a text area of at least this many lines. */
  rowCount?: number;
  inputMode?: 'decimal' | 'url';
}

export function TextInput({ name, hint, warning, rowCount, inputMode }: TextInputProps): ReactNode {
  const { field, label, error } = useInput(name);
  const className = `control ${warning ? 'border-warning bg-warning-fill' : ''}`;
  return (
    <Field label={label} hint={hint} warning={warning} error={error}>
      {(controlProps) =>
        rowCount ? (
          <textarea
            {...controlProps}
            {...field}
            rows={rowCount}
            style={{ minHeight: `${rowCount + 1}lh` }}
            className={`${className} field-sizing-content grow`}
          />
        ) : (
          <input
            {...controlProps}
            {...field}
            inputMode={inputMode}
            autoComplete="off"
            className={className}
          />
        )
      }
    </Field>
  );
}

export function NumberInput({ name }: { name: string }): ReactNode {
  return <TextInput name={name} inputMode="decimal" />;
}

/** `<name>Uz` beside `<name>Ru`. The blank one is flagged when the other is filled. */
export function BilingualInput({ name, ...props }: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const names = LANGUAGE_SUFFIXES.map((suffix) => `${name}${suffix}`);
  const texts: unknown[] = useWatch({ name: names });
  return (
    <div className="grid gap-4 md:grid-cols-2">
      {names.map((inputName, index) => (
        <TextInput
          key={inputName}
          {...props}
          name={inputName}
          warning={
            isBlank(texts[index]) && !texts.every(isBlank)
              ? t('editor.missingTranslation')
              : undefined
          }
        />
      ))}
    </div>
  );
}

interface ChoiceProps {
  name: string;
  options: readonly string[];
  /** Replaces the label of `name`. */
  label?: string;
}

export function SelectInput({ name, options, label: ownLabel }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldName, label, error } = useInput(name);
  return (
    <Field label={ownLabel ?? label} error={error}>
      {(controlProps) => (
        <select {...controlProps} {...field} className="control">
          <option value="" hidden>
            {t('actions.choose')}
          </option>
          {options.map((option) => (
            <option key={option} value={option}>
              {getOptionLabel(t, fieldName, option)}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

export function ChipsInput({ name, options }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldName,
    label,
    error,
  } = useInput(name);
  const selected = value as string[];
  const toggleOption = (option: string) =>
    onChange(
      selected.includes(option)
        ? selected.filter((other) => other !== option)
        : [...selected, option],
    );
  return (
    <Field label={label} error={error}>
      {(controlProps) => (
        <div
          {...controlProps}
          ref={ref}
          tabIndex={-1}
          role="group"
          aria-label={label}
          className={`grid gap-2 outline-none ${options.length > MAX_COLUMN_COUNT ? 'grid-cols-2 md:grid-cols-4' : 'grid-cols-3 md:grid-cols-6'}`}
        >
          {options.map((option) => (
            <label
              key={option}
              className="flex h-10 cursor-pointer items-center gap-2 rounded-lg border border-control-border px-3 text-body hover:bg-subtle has-checked:border-primary has-checked:bg-primary-tint has-checked:text-primary"
            >
              <input
                type="checkbox"
                checked={selected.includes(option)}
                onChange={() => toggleOption(option)}
                className="size-4 accent-primary"
              />
              {getOptionLabel(t, fieldName, option)}
            </label>
          ))}
        </div>
      )}
    </Field>
  );
}

export function CheckboxInput({ name }: { name: keyof Catalogue['fields'] }): ReactNode {
  const {
    field: { value, ...field },
    label,
  } = useInput(name);
  return (
    <label className="flex w-fit cursor-pointer items-center gap-3 font-medium">
      <input
        type="checkbox"
        {...field}
        checked={value as boolean}
        className="size-4 accent-primary"
      />
      {label}
    </label>
  );
}
