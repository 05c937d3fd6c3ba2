import { useNavigation } from '@react-navigation/native';
import type { Medication, MedicationCategory } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../../components';
import { MedicationRow } from '../components/MedicationRow';
import { ReferenceList } from '../components/ReferenceList';
import { isSpeciesListed, listSpecies } from '@yaylov/common/dose';
import { useMedications } from '../queries';
import { matchesMedication } from '../search';

const CATEGORIES: MedicationCategory[] = [
  'antibiotic',
  'antiparasitic',
  'anti_inflammatory',
  'hormone',
  'mineral',
  'other',
];

export function MedicationListScreen(): ReactNode {
  const { t } = useTranslation(['reference', 'common']);
  const navigation = useNavigation();
  const query = useMedications();
  const formatSpecies = (medication: Medication) =>
    listSpecies(medication)
      .map((species) => t(`common:species.${species}`))
      .join(' · ');

  return (
    <Screen title={t('medications.title')} isScrollable={false}>
      <ReferenceList
        query={query}
        searchPlaceholder={t('medications.search')}
        matchesText={matchesMedication}
        matchesSpecies={isSpeciesListed}
        sections={CATEGORIES}
        getSection={(medication) => medication.category}
        getSectionTitle={(category) => t(`categories.${category}`)}
        renderItem={(medication, species) => (
          <MedicationRow
            medication={medication}
            onPress={() =>
              navigation.navigate('MedicationDetail', { medicationId: medication.id, species })
            }
          >
            <Text variant="caption">{formatSpecies(medication)}</Text>
          </MedicationRow>
        )}
      />
    </Screen>
  );
}
