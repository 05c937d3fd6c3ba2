import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipRow, type Option } from '../controls/Chip';
import { OptionCards } from '../controls/OptionCards';
import { Toggle } from '../controls/Toggle';
import { SelectSheet } from '../overlays/SelectSheet';
import { FieldFrame } from './FieldFrame';
import { PickerInput } from './PickerInput';
import { type FieldProps, useField } from './useField';

interface OptionFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

/** A few options, all visible. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant = 'chips',
  ...frameProps
}: OptionFieldProps<Values, Output> & { variant?: 'chips' | 'cards' | 'pictures' }): ReactNode {
  const { value, error, setValue } = useField(control, name);
  const choiceProps = { label: frameProps.label, options, value, onChange: setValue };
  return (
    <FieldFrame {...frameProps} error={error}>
      {variant === 'chips' ? (
        <ChipRow {...choiceProps} isWrapping />
      ) : (
        <OptionCards {...choiceProps} variant={variant} />
      )}
    </FieldFrame>
  );
}

/** Many options, in a sheet. Clearing an optional field sets it to null. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...inputProps
}: OptionFieldProps<Values, Output> & { placeholder?: string }): ReactNode {
  const { value, error, setValue } = useField(control, name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput
        {...inputProps}
        text={options.find((option) => option.value === value)?.label}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={inputProps.isOptional ? () => setValue(null) : undefined}
      />
      <SelectSheet
        isOpen={isOpen}
        title={inputProps.label}
        options={options}
        value={value}
        onSelect={setValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { value, error, setValue } = useField(control, name);
  return (
    <FieldFrame label={label} error={error} isLabelHidden>
      <Toggle label={label} description={hint} isOn={value === true} onChange={setValue} />
    </FieldFrame>
  );
}
