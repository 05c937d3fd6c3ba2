import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Without it there is no back arrow and the title is large. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, onBack && styles.rowWithBack]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            color="primary"
            label={t('actions.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  rowWithBack: { paddingLeft: spacing.sm, paddingRight: spacing.sm },
  titles: { flex: 1 },
});
