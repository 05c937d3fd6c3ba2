import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListSkeleton, Screen, Text } from '../../../components';
import { AnimalPickerSheet } from '../../farm';
import { MedicationWarnings, ReviewBadge } from '../../reference';
import { DoseHero } from '../components/DoseHero';
import { NoDoseNotice } from '../components/NoDoseNotice';
import { PlanAdjustments } from '../components/PlanAdjustments';
import { RecordButton } from '../components/RecordButton';
import { SelectionCard } from '../components/SelectionCard';
import { WeightCard } from '../components/WeightCard';
import { ProhibitionNotices, WithdrawalPreview } from '../components/WithdrawalPreview';
import { type DoseCalculatorParams, useDoseSelection } from '../useDoseSelection';
import { useTreatmentPlan } from '../useTreatmentPlan';

export function DoseCalculatorScreen({
  route,
}: StaticScreenProps<DoseCalculatorParams | undefined>): ReactNode {
  const { t } = useTranslation('doseCalculator');
  const [isAnimalPickerOpen, setIsAnimalPickerOpen] = useState(false);
  const selection = useDoseSelection(route.params);
  const plan = useTreatmentPlan(selection);
  const { medication, animal, weight } = selection;
  const openAnimalPicker = () => setIsAnimalPickerOpen(true);

  function renderFooter(): ReactNode {
    if (!medication || !plan || selection.isLoading) return null;
    return animal ? (
      <RecordButton animalId={animal.id} medication={medication} plan={plan} />
    ) : (
      <Button variant="outline" label={t('chooseAnimalToRecord')} onPress={openAnimalPicker} />
    );
  }

  return (
    <Screen title={t('title')} footer={renderFooter()}>
      {selection.isLoading ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <>
          <SelectionCard selection={selection} onAnimalPress={openAnimalPicker} />
          <WeightCard selection={selection} />
          {medication && plan ? (
            <>
              <ProhibitionNotices plan={plan} sex={animal?.sex} />
              <DoseHero
                medication={medication}
                plan={plan}
                weightKg={weight.value}
                isFlock={animal?.isFlock ?? false}
              />
              <PlanAdjustments plan={plan} weightKg={weight.value} />
              <WithdrawalPreview plan={plan} sex={animal?.sex} />
              <MedicationWarnings medication={medication} />
              <Text variant="caption">{t('source', { name: medication.sourceName })}</Text>
              <ReviewBadge item={medication} />
            </>
          ) : (
            <NoDoseNotice selection={selection} />
          )}
        </>
      )}
      <AnimalPickerSheet
        isOpen={isAnimalPickerOpen}
        onClose={() => setIsAnimalPickerOpen(false)}
        value={animal?.id}
        onSelect={({ id }) => selection.selectAnimal(id)}
      />
    </Screen>
  );
}
