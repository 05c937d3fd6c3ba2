import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, Stat } from '../../../components';
import { useFormat } from '../../../i18n';
import { useHeadCount } from '../hooks';

export function HeadCountStat(): ReactElement {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  const format = useFormat();
  const { data: headCount } = useHeadCount();
  return (
    <Stat
      value={headCount === undefined ? '–' : format.number(headCount)}
      label={t('homeCount', { count: headCount ?? 0 })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Farm' })}
    />
  );
}

export function AddAnimalTile(): ReactElement {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="plus"
      label={t('animal')}
      accessibilityLabel={t('addAnimal')}
      onPress={() => navigation.navigate('AnimalForm')}
    />
  );
}
