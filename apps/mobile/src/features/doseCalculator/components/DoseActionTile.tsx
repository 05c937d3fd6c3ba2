import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../../components';
import type { Animal } from '../../farm';

export function DoseActionTile({ animal }: { animal?: Animal }): ReactNode {
  const { t } = useTranslation('doseCalculator');
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="calculator-variant"
      tone="info"
      label={t('action')}
      onPress={() => navigation.navigate('DoseCalculator', { animalId: animal?.id })}
    />
  );
}
