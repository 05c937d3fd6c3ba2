import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, KeyValueRow, ListCard, ListRow, LoadedScreen } from '../../../components';
import type { Vaccination } from '../../../database';
import { useFormat, useToday } from '../../../i18n';
import { useDoseActions } from '../actions';
import { EntryDetail } from '../components/EntryDetail';
import { useVaccination } from '../hooks';
import { useHealthText } from '../useHealthText';
import { getVaccinationStatus } from '../vaccinations/rules';

const STATUS_TONES = { due: 'primary', overdue: 'danger', done: 'success' } as const;

function VaccinationDetail({ vaccination }: { vaccination: Vaccination }) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const format = useFormat();
  const { getVaccineName, getDueText } = useHealthText();
  const { completeDoses } = useDoseActions();
  const { id, dueDate, doneDate, boosterAfterDays, repeatIntervalMonths } = vaccination;
  const status = getVaccinationStatus(vaccination, useToday());

  const completeButton = (
    <Button
      icon="check"
      label={t('vaccination.markDoneToday')}
      onPress={() => void completeDoses(() => [id])}
    />
  );

  return (
    <EntryDetail
      title={t('type.vaccination')}
      entityType="vaccination"
      entry={vaccination}
      footer={status === 'done' ? undefined : completeButton}
      onEdit={() => navigation.navigate('VaccinationForm', { vaccinationId: id })}
    >
      <ListCard>
        <ListRow
          icon="needle"
          tone={STATUS_TONES[status]}
          title={getVaccineName(vaccination)}
          subtitle={
            status === 'overdue' ? getDueText(dueDate) : t(`vaccination.statuses.${status}`)
          }
          subtitleTone={STATUS_TONES[status]}
        />
        <KeyValueRow
          label={t(doneDate ? 'vaccination.doneDate' : 'vaccination.dueDate')}
          value={format.date(doneDate ?? dueDate, { hasYear: true })}
        />
        <KeyValueRow
          label={t('vaccination.firstDose')}
          value={boosterAfterDays ? t('vaccination.booster', { count: boosterAfterDays }) : null}
        />
        <KeyValueRow
          label={t('vaccination.repetition')}
          value={
            repeatIntervalMonths
              ? t('vaccination.everyMonths', { count: repeatIntervalMonths })
              : t('vaccination.noRepetition')
          }
        />
        <KeyValueRow label={t('details.vetName')} value={vaccination.vetName} />
      </ListCard>
    </EntryDetail>
  );
}

export function VaccinationDetailScreen({
  route,
}: StaticScreenProps<{ vaccinationId: string }>): ReactNode {
  const { t } = useTranslation('health');
  return (
    <LoadedScreen title={t('type.vaccination')} query={useVaccination(route.params.vaccinationId)}>
      {(vaccination) => <VaccinationDetail vaccination={vaccination} />}
    </LoadedScreen>
  );
}
