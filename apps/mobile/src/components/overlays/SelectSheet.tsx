import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { createSearchMatcher, normalizeSearchText } from '../../text';
import { spacing } from '../../theme';
import type { Option } from '../controls/Chip';
import { SearchField } from '../controls/SearchField';
import { NoResults } from '../feedback/states';
import { CardSegment, ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
}

function OptionRow<Value>({
  option,
  value,
  onSelect,
}: Omit<OptionListProps<Value>, 'options'> & { option: Option<Value> }): ReactNode {
  return (
    <ListRow
      role="radio"
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      picture={option.picture}
      isSelected={option.value === value}
      onPress={() => onSelect(option.value)}
    />
  );
}

function SearchableOptions<Value>({ options, ...rowProps }: OptionListProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const searchTexts = useMemo(
    () =>
      options.map(({ label, description = '' }) => normalizeSearchText(`${label} ${description}`)),
    [options],
  );
  const isMatch = createSearchMatcher(query);
  const matches = options.filter((_, index) => isMatch(searchTexts[index] ?? ''));

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(_: Option<Value>, index: number) => String(index)}
        renderItem={({ item, index }: { item: Option<Value>; index: number }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <OptionRow option={item} {...rowProps} />
          </CardSegment>
        )}
        ListEmptyComponent={<NoResults isCompact onReset={() => setQuery('')} />}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

/** A single choice in a sheet, which closes on selection. A long list gets a search field. */
export function SelectSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionListProps<Value> & Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>): ReactNode {
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const selectValue = (selectedValue: Value) => {
    sheetProps.onClose();
    onSelect(selectedValue);
  };

  return (
    <Sheet {...sheetProps} isTall={hasSearch}>
      {hasSearch ? (
        <SearchableOptions options={options} value={value} onSelect={selectValue} />
      ) : (
        <ListCard>
          {options.map((option, index) => (
            <OptionRow key={index} option={option} value={value} onSelect={selectValue} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: spacing.gutter } });
