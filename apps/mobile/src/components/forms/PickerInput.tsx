import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { inputStyles } from '../controls/inputStyles';
import { Touchable } from '../controls/Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface PickerInputProps extends FieldFrameProps {
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A box that looks like an input and opens a picker. Its accessible name is "label: value". */
export function PickerInput({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...frameProps
}: PickerInputProps): ReactNode {
  const { t } = useTranslation();
  const { label, error } = frameProps;
  const isClearable = Boolean(text) && onClear !== undefined;
  return (
    <FieldFrame {...frameProps}>
      <View style={[inputStyles.box, error ? inputStyles.invalidBox : null]}>
        <Touchable
          aria-label={text ? `${label}: ${text}` : label}
          onPress={onPress}
          style={styles.button}
        >
          <Text color={text ? 'text' : 'textMuted'} style={styles.text}>
            {text ?? placeholder ?? t('actions.choose')}
          </Text>
          {!isClearable && <Icon name={icon} />}
        </Touchable>
        {isClearable && (
          <IconButton icon="close" label={t('form.clearField', { label })} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  text: { flex: 1 },
});
