import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Species } from '@yaylov/api-client';
import { getDosagesForSpecies, listSpecies } from '@yaylov/common/dose';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, SectionLabel } from '../../../components';
import { DosageCard } from '../components/DosageCard';
import { MedicationSummary } from '../components/MedicationSummary';
import { MedicationWarnings, RetiredMedicationNotice } from '../components/MedicationWarnings';
import { ReferenceItemScreen } from '../components/ReferenceItemScreen';
import { SourceSection } from '../components/SourceSection';
import { useMedication } from '../queries';

export function MedicationDetailScreen({
  route,
}: StaticScreenProps<{ medicationId: string; species?: Species }>): ReactNode {
  const { t } = useTranslation(['reference', 'common']);
  const navigation = useNavigation();
  const { medicationId } = route.params;
  const query = useMedication(medicationId);
  const [selectedSpecies, setSelectedSpecies] = useState(route.params.species);
  const listedSpecies = query.data ? listSpecies(query.data) : [];
  const species = listedSpecies.find((value) => value === selectedSpecies) ?? listedSpecies[0];

  const footer = query.data?.isRetired === false && (
    <Button
      label={t('medications.calculate')}
      icon="calculator-variant"
      onPress={() => navigation.navigate('DoseCalculator', { medicationId, species })}
    />
  );

  return (
    <ReferenceItemScreen title={t('medications.detailTitle')} query={query} footer={footer}>
      {(medication) => (
        <>
          {medication.isRetired && <RetiredMedicationNotice />}
          <MedicationSummary medication={medication} />
          <SectionLabel title={t('medications.dosages')} />
          <ChipRow
            options={listedSpecies.map((value) => ({
              value,
              label: t(`common:species.${value}`),
            }))}
            value={species}
            onChange={setSelectedSpecies}
          />
          {getDosagesForSpecies(medication, species).map((dosage, index) => (
            <DosageCard key={index} dosage={dosage} />
          ))}
          <MedicationWarnings medication={medication} />
          <SourceSection item={medication} />
        </>
      )}
    </ReferenceItemScreen>
  );
}
