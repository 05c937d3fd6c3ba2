import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible label. */
  placeholder?: string;
  onFilterPress?: () => void;
  activeFilterCount?: number;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  onFilterPress,
  activeFilterCount,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const label = placeholder ?? t('actions.search');
  return (
    <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focusedBox]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputStyles.text, styles.input]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('actions.clear')} onPress={() => onChangeText('')} />
      )}
      {onFilterPress && (
        <IconButton
          icon="tune-variant"
          color="primary"
          label={t('actions.filters')}
          count={activeFilterCount}
          onPress={onFilterPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md },
  input: { paddingHorizontal: spacing.sm },
});
