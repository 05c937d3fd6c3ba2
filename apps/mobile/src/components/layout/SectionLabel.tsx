import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radius, sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';

interface SectionLabelProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="section" color="textMuted" style={styles.title}>
        {title}
      </Text>
      <View style={styles.line} />
      {action && (
        <Touchable
          aria-label={`${title}: ${action.label}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  title: { flexShrink: 1 },
  line: { flexGrow: 1, height: borderWidths.thin, backgroundColor: colors.border },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.md,
    borderRadius: radius.input,
  },
});
