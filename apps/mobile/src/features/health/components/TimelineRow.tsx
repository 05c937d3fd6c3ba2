import { useNavigation } from '@react-navigation/native';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import { toLocalDate } from '../../../text';
import { joinDetails } from '../../farm';
import { RECORD_APPEARANCE } from '../records/recordTypes';
import type { TimelineEntry } from '../records/timeline';
import { useHealthText } from '../useHealthText';

interface TimelineRowProps {
  entry: TimelineEntry;
  /** True for another person's entry, which has no screen to open. */
  isReadOnly?: boolean;
}

export function TimelineRow({ entry, isReadOnly = false }: TimelineRowProps): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { getMedicationName, getVaccineName, getDoseText } = useHealthText();

  const typeName = t(`type.${entry.type}`);
  const diagnosis = entry.diagnosis && getVaccineName({ ...entry, vaccine: entry.diagnosis });
  const medicine = getMedicationName(entry);
  const headings = entry.type === 'treatment' ? [medicine, diagnosis] : [diagnosis, medicine];
  const [title, secondHeading] = headings.filter(Boolean);
  const detail = joinDetails([secondHeading, getDoseText(entry.doseMl)]);
  // With its year, a date in words leaves no room for the detail.
  const isThisYear = isSameYear(toLocalDate(entry.date), toLocalDate(today));
  const date = isThisYear ? format.date(entry.date) : format.numericDate(entry.date);

  const openEntry = () =>
    entry.entityType === 'vaccination'
      ? navigation.navigate('VaccinationDetail', { vaccinationId: entry.id })
      : navigation.navigate('HealthRecordDetail', { recordId: entry.id });

  return (
    <ListRow
      {...RECORD_APPEARANCE[entry.type]}
      title={title ?? typeName}
      subtitle={joinDetails([date, detail || (title && typeName.toLowerCase())])}
      badge={
        entry.confirmedByVetId
          ? { label: t('confirmed.badge'), tone: 'success', icon: 'check-decagram' }
          : null
      }
      onPress={isReadOnly ? undefined : openEntry}
    />
  );
}
