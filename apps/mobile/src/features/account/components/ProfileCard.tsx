import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Icon, KeyValueRow, ListCard, ListRow } from '../../../components';
import { useProfile } from '../../../session';
import { formatPhone } from '../../../text';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const profile = useProfile();
  const name = profile.name ?? '';
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} tone="primary" />}
        title={name}
        subtitle={profile.email}
        trailing={<Icon name="pencil-outline" color="primary" />}
        accessibilityLabel={`${t('profile.editTitle')}: ${name}`}
        onPress={() => navigation.navigate('ProfileEdit')}
      />
      <KeyValueRow label={t('profile.phone')} value={profile.phone && formatPhone(profile.phone)} />
      <KeyValueRow
        label={t('profile.region')}
        value={profile.region && t(`common:regions.${profile.region}`)}
      />
    </ListCard>
  );
}
