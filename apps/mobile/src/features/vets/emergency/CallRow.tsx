import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, Text, useDial } from '../../../components';
import { useFormat } from '../../../i18n';
import { colors, radius, sizes } from '../../../theme';

interface CallRowProps {
  name: string;
  phone: string;
  summary?: string | null;
}

/** The whole row opens the dialer, so a hurried tap cannot miss. */
export function CallRow({ name, phone, summary }: CallRowProps): ReactNode {
  const { t } = useTranslation('vets');
  const format = useFormat();
  const dial = useDial();
  return (
    <ListRow
      title={name}
      subtitle={summary}
      accessibilityLabel={[t('actions.callVet', { name }), summary].filter(Boolean).join(', ')}
      onPress={() => dial(phone)}
      trailing={
        <View style={styles.callMark}>
          <Icon name="phone" color="onPrimary" />
        </View>
      }
    >
      <Text variant="label" color="textSecondary">
        {format.phone(phone)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  callMark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
