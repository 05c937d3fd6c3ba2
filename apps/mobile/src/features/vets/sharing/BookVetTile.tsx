import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../../components';

export function BookVetTile({ animal }: { animal: { id: string } }): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="stethoscope"
      tone="info"
      label={t('animalTile')}
      onPress={() => navigation.navigate('VetPicker', { animalId: animal.id })}
    />
  );
}
