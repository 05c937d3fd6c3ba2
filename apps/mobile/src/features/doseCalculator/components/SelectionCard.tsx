import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components';
import { AnimalPicture, AnimalRow } from '../../farm';
import { MedicationPickerSheet, MedicationRow, useMedicationText } from '../../reference';
import type { DoseSelection } from '../useDoseSelection';

interface SelectionCardProps {
  selection: DoseSelection;
  onAnimalPress: () => void;
}

export function SelectionCard({ selection, onAnimalPress }: SelectionCardProps): ReactNode {
  const { t } = useTranslation(['doseCalculator', 'common']);
  const text = useMedicationText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { medication, animal, dosage } = selection;
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      <ListCard>
        {medication ? (
          <MedicationRow
            medication={medication}
            subtitle={
              dosage
                ? `${text.strength(medication)} · ${text.routes(dosage)}`
                : text.summary(medication)
            }
            onPress={openPicker}
          />
        ) : (
          <ListRow icon="pill" tone="success" title={t('chooseMedication')} onPress={openPicker} />
        )}
        {animal ? (
          <AnimalRow
            animal={animal}
            leading={<AnimalPicture animal={animal} size="sm" />}
            subtitle={t(`common:animalKind.${animal.species}.${animal.sex}`)}
            onPress={onAnimalPress}
          />
        ) : (
          <ListRow
            icon="cow"
            title={t('chooseAnimal')}
            subtitle={t('chooseAnimalHint')}
            onPress={onAnimalPress}
          />
        )}
        {dosage && selection.dosages.length > 1 && (
          <ListRow
            icon="stethoscope"
            tone="info"
            title={text.indication(dosage)}
            onPress={() => selection.selectDosage(null)}
          />
        )}
      </ListCard>
      <MedicationPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        species={selection.species}
        value={medication?.id}
        onSelect={({ id }) => selection.selectMedication(id)}
      />
    </>
  );
}
