import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { matchesSearch } from '../../text';
import { Column } from '../basics/Stack';
import { Chip, ChipGroup, type Option } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { SelectSheet } from '../overlays/SelectSheet';
import { Input } from './Input';
import { type FieldProps, useField } from './useField';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionFieldProps<Values extends FieldValues, Output, Item> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option<Item>[];
  /** True while the text is the label of a chosen option. */
  hasSelection: boolean;
  /** Called with the chosen option's value, and with null when typing replaces that choice. */
  onSelect?: (item: Item | null) => void;
  /** Labels the button that opens every option in a sheet. */
  listLabel: string;
  placeholder?: string;
}

/** Free text that can also be filled from a list. A short list is suggested before any typing. */
export function SuggestionField<Values extends FieldValues, Output, Item>({
  control,
  name,
  options,
  hasSelection,
  onSelect,
  listLabel,
  ...inputProps
}: SuggestionFieldProps<Values, Output, Item>): ReactNode {
  const { text, error, setValue, markTouched, registerInput } = useField(control, name);
  const [isListOpen, setIsListOpen] = useState(false);
  const isSuggesting =
    !hasSelection && (options.length <= MAX_SUGGESTION_COUNT || text.trim() !== '');
  const suggestions = isSuggesting
    ? options.filter(({ label }) => matchesSearch(label, text)).slice(0, MAX_SUGGESTION_COUNT)
    : [];

  function selectItem(item: Item) {
    Keyboard.dismiss();
    setValue(options.find(({ value }) => value === item)?.label);
    onSelect?.(item);
  }

  function changeText(newText: string) {
    setValue(newText);
    if (hasSelection) onSelect?.(null);
  }

  const listButton = (
    <IconButton
      icon="format-list-bulleted"
      color="primary"
      label={listLabel}
      onPress={() => setIsListOpen(true)}
    />
  );

  return (
    <Column gap="xs">
      <Input
        {...inputProps}
        ref={registerInput}
        value={text}
        error={error}
        action={options.length > 0 ? listButton : undefined}
        onChangeText={changeText}
        onBlur={markTouched}
      />
      {suggestions.length > 0 && (
        <ChipGroup isWrapping>
          {suggestions.map(({ label, value }, index) => (
            <Chip key={index} label={label} onPress={() => selectItem(value)} />
          ))}
        </ChipGroup>
      )}
      <SelectSheet
        isOpen={isListOpen}
        title={inputProps.label}
        options={options}
        onSelect={selectItem}
        onClose={() => setIsListOpen(false)}
      />
    </Column>
  );
}
