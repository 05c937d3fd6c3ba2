import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValueRow, ListCard, ListRow, LoadedScreen, SectionLabel } from '../../../components';
import { getLastDoseDate, type HealthRecord } from '../../../database';
import { useFormat, useToday } from '../../../i18n';
import { useAnimal } from '../../farm';
import { EntryDetail } from '../components/EntryDetail';
import { PRODUCT_ICONS } from '../withdrawal/productIcons';
import { useHealthRecord } from '../hooks';
import { useHealthText } from '../useHealthText';
import { getApplicableProducts, type Product, toRestriction } from '../withdrawal/rules';

interface PeriodRowProps {
  record: HealthRecord;
  product: Product;
  onEdit: () => void;
}

function PeriodRow({ record, product, onEdit }: PeriodRowProps) {
  const { t } = useTranslation('health');
  const format = useFormat();
  const today = useToday();
  const { getPeriodText } = useHealthText();
  const period = record[`${product}Withdrawal`];
  const key = record[`${product}WithdrawalKey`];
  if (period === null) return null;

  const isRunning = key !== null && key >= today;
  const runningTone = period.status === 'prohibited' ? 'danger' : 'warning';
  function getAdvice() {
    if (key === null) return t('withdrawal.none');
    const { status, endDate } = toRestriction(key);
    if (status === 'prohibited') return t(`withdrawal.prohibition.${product}`);
    if (!endDate) return t('withdrawal.enterFromLabel');
    const date = format.date(endDate);
    return t(isRunning ? `withdrawal.until.${product}` : 'withdrawal.ended', { date });
  }

  return (
    <ListRow
      icon={isRunning ? PRODUCT_ICONS[product] : 'check'}
      tone={isRunning ? runningTone : 'success'}
      title={`${t(`product.${product}`)}: ${getPeriodText(period)}`}
      subtitle={getAdvice()}
      subtitleTone={isRunning ? runningTone : undefined}
      onPress={period.status === 'unknown' && !record.confirmedByVetId ? onEdit : undefined}
    />
  );
}

function RecordDetail({ record }: { record: HealthRecord }) {
  const { t } = useTranslation(['health', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const { getMedicationName, getDoseText } = useHealthText();
  const animal = useAnimal(record.animalId).data;
  const { type, medicationId, courseDayCount } = record;
  const medicationName = getMedicationName(record);
  const isCourse = courseDayCount > 1;

  return (
    <EntryDetail
      title={t(`type.${type}`)}
      entityType="healthRecord"
      entry={record}
      onEdit={() => navigation.navigate('HealthRecordForm', { recordId: record.id })}
    >
      <ListCard>
        {medicationName && (
          <ListRow
            icon="pill"
            tone="success"
            title={medicationName}
            subtitle={getDoseText(record.doseMl)}
            onPress={
              medicationId
                ? () => navigation.navigate('MedicationDetail', { medicationId })
                : undefined
            }
          />
        )}
        <KeyValueRow label={t(`record.diagnosis.${type}`)} value={record.diagnosis} />
        <KeyValueRow label={t('record.date')} value={format.date(record.date, { hasYear: true })} />
        <KeyValueRow
          label={t('record.course')}
          value={isCourse ? t('common:counts.days', { count: courseDayCount }) : null}
        />
        <KeyValueRow
          label={t('record.lastDose')}
          value={isCourse ? format.date(getLastDoseDate(record)) : null}
        />
        <KeyValueRow label={t('details.vetName')} value={record.vetName} />
      </ListCard>
      {animal && record.meatWithdrawal && (
        <>
          <SectionLabel title={t('withdrawal.title')} />
          <ListCard>
            {getApplicableProducts(animal).map((product) => (
              <PeriodRow
                key={product}
                record={record}
                product={product}
                onEdit={() =>
                  navigation.navigate('WithdrawalForm', {
                    recordIds: [record.id],
                    species: animal.species,
                  })
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </EntryDetail>
  );
}

export function HealthRecordDetailScreen({
  route,
}: StaticScreenProps<{ recordId: string }>): ReactNode {
  const { t } = useTranslation('health');
  return (
    <LoadedScreen title={t('record.title')} query={useHealthRecord(route.params.recordId)}>
      {(record) => <RecordDetail record={record} />}
    </LoadedScreen>
  );
}
