import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useFormat } from '../../../i18n';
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
  const { getMedicationName, getVaccineName, getDoseText } = useHealthText();

  const typeName = t(`type.${entry.type}`);
  const diagnosis = entry.diagnosis && getVaccineName({ ...entry, vaccine: entry.diagnosis });
  const medicine = joinDetails([getMedicationName(entry), getDoseText(entry.doseMl)]);
  const headings = entry.type === 'treatment' ? [medicine, diagnosis] : [diagnosis, medicine];
  const [title, detail] = headings.filter(Boolean);

  const openEntry = () =>
    entry.entityType === 'vaccination'
      ? navigation.navigate('VaccinationDetail', { vaccinationId: entry.id })
      : navigation.navigate('HealthRecordDetail', { recordId: entry.id });

  return (
    <ListRow
      {...RECORD_APPEARANCE[entry.type]}
      title={title ?? typeName}
      subtitle={joinDetails([format.date(entry.date), title && typeName.toLowerCase(), detail])}
      badge={
        entry.confirmedByVetId
          ? { label: t('confirmed.badge'), tone: 'success', icon: 'check-decagram' }
          : null
      }
      onPress={isReadOnly ? undefined : openEntry}
    />
  );
}
