import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useProfile } from '../../../session';
import { ConsoleRow } from '../day/ConsoleRow';

/** Opens the console for a vet, and the application for anyone else. */
export function VetSettingsRow(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  if (useProfile().role === 'vet') return <ConsoleRow />;
  return (
    <ListRow
      icon="stethoscope"
      tone="info"
      title={t('settings.become')}
      subtitle={t('settings.becomeHint')}
      onPress={() => navigation.navigate('VetApplication')}
    />
  );
}
