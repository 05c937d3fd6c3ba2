import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { ProfileForm } from '../components/ProfileForm';

export function ProfileEditScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  return (
    <ProfileForm
      title={t('profile.editTitle')}
      onSaved={() => {
        toast.show(t('common:saved'));
        navigation.goBack();
      }}
    />
  );
}
