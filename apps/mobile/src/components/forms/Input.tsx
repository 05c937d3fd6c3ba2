import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { inputStyles } from '../controls/inputStyles';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface InputProps extends FieldFrameProps, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  unit?: string;
  /** A control at the end of the box, such as an `IconButton`. */
  action?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A labelled text input that is not bound to a form. */
export function Input({
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  unit,
  action,
  onBlur,
  style,
  ...inputProps
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hint, error, isOptional, isLabelHidden }}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          error ? inputStyles.invalidBox : null,
          inputProps.readOnly && inputStyles.disabledBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[inputStyles.text, inputProps.multiline && styles.multiline, style]}
        />
        {unit ? (
          <Text color="neutral" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {action}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: sizes.textArea, paddingVertical: spacing.md, textAlignVertical: 'top' },
  unit: { paddingRight: spacing.md },
});
