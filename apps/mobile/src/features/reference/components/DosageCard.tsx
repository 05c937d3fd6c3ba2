import type { Dosage, WithdrawalPeriod } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps, Card, Column, KeyValueRow, Row, Text } from '../../../components';
import { type Unit, useFormat } from '../../../i18n';
import { borderWidths, colors, spacing } from '../../../theme';
import { formatFigures, useMedicationText } from '../useMedicationText';

function WithdrawalBadges({ dosage }: { dosage: Dosage }): ReactNode {
  const { t } = useTranslation(['reference', 'common']);
  const products = [dosage.species === 'poultry' ? 'egg' : 'milk', 'meat'] as const;

  function describePeriod({ status, days }: WithdrawalPeriod): BadgeProps {
    if (status === 'prohibited') {
      return { label: t('withdrawal.prohibited'), tone: 'danger', icon: 'cancel' };
    }
    if (days == null) {
      return { label: t('withdrawal.unknown'), tone: 'neutral', icon: 'help-circle-outline' };
    }
    if (days === 0) return { label: t('withdrawal.none'), tone: 'success', icon: 'check' };
    const label = t('common:counts.days', { count: Math.ceil(days) });
    return { label, tone: 'warning', icon: 'timer-sand' };
  }

  return (
    <Column gap="sm" style={styles.withdrawal}>
      <Text variant="label">{t('withdrawal.title')}</Text>
      {products.map((product) => (
        <Row key={product} justify="space-between" accessible>
          <Text variant="bodySmall" color="textSecondary">
            {t(`withdrawal.${product}`)}
          </Text>
          <Badge {...describePeriod(dosage[`${product}Withdrawal`])} />
        </Row>
      ))}
    </Column>
  );
}

export function DosageCard({ dosage }: { dosage: Dosage }): ReactNode {
  const { t } = useTranslation(['reference', 'common']);
  const format = useFormat();
  const text = useMedicationText();
  const { intervalHours, maxTreatmentDays, doseMgPerKg, doseMgPerKgUpper } = dosage;
  const formatLimit = (value: number | null, unit: Unit) =>
    value === null ? null : format.quantity(value, unit);
  const activeDose = formatFigures([doseMgPerKg, doseMgPerKgUpper]);

  return (
    <Card isFlush>
      <Column gap="xs" style={styles.header}>
        <Text variant="bodySmall" color="textSecondary">
          {text.indication(dosage)}
        </Text>
        <Text variant="title" color="primary">
          {text.doseRate(dosage)}
        </Text>
      </Column>
      <KeyValueRow label={t('dosage.route')} value={text.routes(dosage)} />
      <KeyValueRow
        label={t('dosage.activeDose')}
        value={activeDose && t('dosage.mgPerKg', { value: activeDose })}
      />
      <KeyValueRow label={t('dosage.doseCount')} value={text.doseCount(dosage)} />
      <KeyValueRow
        label={t('dosage.interval')}
        value={intervalHours ? t('common:counts.hours', { count: intervalHours }) : null}
      />
      <KeyValueRow
        label={t('dosage.course')}
        value={maxTreatmentDays ? t('dosage.maxDays', { count: maxTreatmentDays }) : null}
      />
      <KeyValueRow label={t('dosage.maxPerSite')} value={formatLimit(dosage.maxMlPerSite, 'ml')} />
      <KeyValueRow
        label={t('dosage.maxPerAnimal')}
        value={formatLimit(dosage.maxMlPerAnimal, 'ml')}
      />
      <KeyValueRow label={t('dosage.minWeight')} value={formatLimit(dosage.minWeightKg, 'kg')} />
      <KeyValueRow label={t('dosage.maxWeight')} value={formatLimit(dosage.maxWeightKg, 'kg')} />
      <WithdrawalBadges dosage={dosage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
  withdrawal: {
    padding: spacing.lg,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
