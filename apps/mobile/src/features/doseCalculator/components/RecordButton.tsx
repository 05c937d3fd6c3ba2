import { useNavigation } from '@react-navigation/native';
import type { Medication } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import { useRecordTreatments } from '../../health';
import type { TreatmentPlan } from '../useTreatmentPlan';

interface RecordButtonProps {
  animalId: string;
  medication: Medication;
  plan: TreatmentPlan;
}

export function RecordButton({ animalId, medication, plan }: RecordButtonProps): ReactNode {
  const { t } = useTranslation('doseCalculator');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const record = useRecordTreatments();

  function recordTreatment(): void {
    const { meatWithdrawal, milkWithdrawal, eggWithdrawal } = plan.dosage;
    const treatment = {
      date: today,
      medicationId: medication.id,
      medicationName: format.localized(medication, 'name'),
      courseDayCount: plan.courseDayCount,
      meatWithdrawal,
      milkWithdrawal,
      eggWithdrawal,
    };
    const doses = [{ animalId, doseMl: plan.recordedDoseMl }];
    record.mutate(
      { treatment, doses },
      { onSuccess: () => navigation.goBack(), onError: toast.showError },
    );
  }

  return (
    <Button
      label={t('record')}
      isLoading={record.isPending || record.isSuccess}
      isDisabled={plan.recordedDoseMl === null}
      onPress={recordTreatment}
    />
  );
}
