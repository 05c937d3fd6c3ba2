import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Medication, Species } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipRow,
  Column,
  Divider,
  IconTile,
  QueryView,
  Row,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { DosageCard } from '../components/DosageCard';
import { FORM_ICONS } from '../components/MedicationRow';
import { MedicationWarnings, RetiredMedicationNotice } from '../components/MedicationWarnings';
import { MissingItem } from '../components/MissingItem';
import { ReviewBadge, SourceSection } from '../components/SourceSection';
import { getDosagesForSpecies, listSpecies } from '@yaylov/common/dose';
import { useMedication } from '../queries';
import { useMedicationText } from '../useMedicationText';

function MedicationSummary({ medication }: { medication: Medication }): ReactNode {
  const { t } = useTranslation('reference');
  const format = useFormat();
  const text = useMedicationText();

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={FORM_ICONS[medication.form]} tone="success" size="md" />
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="heading">
            {format.localized(medication, 'name')}
          </Text>
          <Text variant="caption">
            {`${t(`categories.${medication.category}`)} · ${t(`forms.${medication.form}`)}`}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Column gap="xxs">
        <Text variant="headline">{text.strength(medication)}</Text>
        <Text variant="caption">{t('medications.compareStrength')}</Text>
      </Column>
      <ReviewBadge item={medication} />
    </Card>
  );
}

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
    <Screen title={t('medications.detailTitle')} footer={footer}>
      <QueryView query={query} empty={<MissingItem />}>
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
      </QueryView>
    </Screen>
  );
}
