import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGrid, ActionTile } from '../../../components';
import { DoseActionTile } from '../../doseCalculator';
import { EmergencyTile } from '../../vets';

export function QuickActions(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <ActionGrid>
      <ActionTile
        icon="plus"
        label={t('quickActions.animal')}
        accessibilityLabel={t('quickActions.addAnimal')}
        onPress={() => navigation.navigate('AnimalForm')}
      />
      <ActionTile
        icon="pill"
        tone="success"
        label={t('quickActions.treatment')}
        onPress={() => navigation.navigate('HealthRecordForm', { type: 'treatment' })}
      />
      <DoseActionTile />
      <EmergencyTile />
    </ActionGrid>
  );
}
