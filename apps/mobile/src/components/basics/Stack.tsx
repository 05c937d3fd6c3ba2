import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, isFlexible && { flex: 1 }, style]} />;
}

export function Row({
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
