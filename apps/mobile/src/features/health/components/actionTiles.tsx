import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../../components';
import type { Animal, AnimalGroup } from '../../farm';

function VaccinationTile(recipients: { animalId: string } | { groupId: string }): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="needle"
      tone="success"
      label={t('tiles.vaccination')}
      accessibilityLabel={t('vaccination.add')}
      onPress={() => navigation.navigate('VaccinationForm', recipients)}
    />
  );
}

export function AnimalHealthTiles({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  return (
    <>
      <ActionTile
        icon="note-plus-outline"
        label={t('tiles.record')}
        accessibilityLabel={t('record.add')}
        onPress={() => navigation.navigate('HealthRecordForm', { animalId: animal.id })}
      />
      <VaccinationTile animalId={animal.id} />
    </>
  );
}

export function GroupVaccinationTile({ group }: { group: AnimalGroup }): ReactNode {
  return <VaccinationTile groupId={group.id} />;
}
