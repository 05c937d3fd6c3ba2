import type { Medication } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hero, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { NO_BREAK_SPACE } from '../../../text';
import { colors, radius, spacing } from '../../../theme';
import { formatFigures, splitAcrossSites, useMedicationText } from '../../reference';
import { formatDoseMl, formatDoseRange } from '../doseText';
import type { TreatmentPlan } from '../useTreatmentPlan';

interface DoseHeroProps {
  medication: Medication;
  plan: TreatmentPlan;
  weightKg: number | null;
  isFlock: boolean;
}

/** The large figure is always one head's dose, never a flock's total. */
export function DoseHero({ medication, plan, weightKg, isFlock }: DoseHeroProps): ReactNode {
  const { t } = useTranslation(['doseCalculator', 'common']);
  const format = useFormat();
  const text = useMedicationText();
  const { dosage, dose } = plan;
  const caption = isFlock && dosage.doseBasis === 'per_kg' ? 'per_head' : dosage.doseBasis;

  function describeSites(): string | null {
    const split = splitAcrossSites(dosage, dose.doseMlUpper ?? dose.doseMl);
    if (!split) return null;
    return dose.doseMlUpper === null
      ? t('split', { count: split.siteCount, volume: formatDoseMl(split.mlPerSite) })
      : t('maxPerSite', { volume: formatFigures([dosage.maxMlPerSite]) });
  }

  const details = [
    dosage.dosePerKgMl !== null &&
      weightKg !== null &&
      `${text.doseRate(dosage)} × ${format.quantity(weightKg, 'kg', 3)}`,
    dose.isCapped && t('capped', { volume: formatFigures([dosage.maxMlPerAnimal]) }),
    describeSites(),
    dosage.maxDoseCount === 1 ? t('singleDose') : text.doseCount(dosage),
  ].filter(Boolean);

  return (
    <View accessible aria-live="polite">
      <Hero isCard>
        <Text variant="bodySmall" color="onPrimary" align="center">
          {t(`captions.${caption}`)}
        </Text>
        <Text
          variant={dose.doseMlUpper === null ? 'display' : 'headline'}
          color="onPrimary"
          align="center"
        >
          {`${formatDoseRange(dose)}${NO_BREAK_SPACE}${t('common:units.ml')}`}
        </Text>
        {details.map((detail, index) => (
          <Text key={index} variant="bodySmall" color="onPrimary" align="center">
            {detail}
          </Text>
        ))}
        <View style={styles.strength}>
          <Text variant="label" weight="bold" color="primary" align="center">
            {medication.strengthMgPerMl === null && medication.strengthIuPerMl === null
              ? text.strength(medication)
              : t('forStrength', { strength: text.strength(medication) })}
          </Text>
        </View>
      </Hero>
    </View>
  );
}

const styles = StyleSheet.create({
  strength: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
