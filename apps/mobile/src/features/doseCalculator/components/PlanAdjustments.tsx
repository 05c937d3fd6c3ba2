import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Input, Notice, Stepper, Text } from '../../../components';
import { calculateFlockWaterDose, getCourseDayCount, splitAcrossSites } from '../../reference';
import { formatDoseMl, formatDoseRange } from '../doseText';
import type { TreatmentPlan } from '../useTreatmentPlan';

const UDDER_QUARTER_COUNT = 4;

function VolumeCard({ plan }: { plan: TreatmentPlan }): ReactNode {
  const { t } = useTranslation(['doseCalculator', 'common']);
  const { dosage, volume } = plan;
  const split = volume.value === null ? null : splitAcrossSites(dosage, volume.value);
  const hint = split
    ? t('split', { count: split.siteCount, volume: formatDoseMl(split.mlPerSite) })
    : t('volume.hint');
  return (
    <Card>
      <Input
        label={t('volume.label')}
        unit={t('common:units.ml')}
        inputMode="decimal"
        selectTextOnFocus
        value={volume.text}
        onChangeText={(volumeText) => plan.adjust({ volumeText })}
        error={volume.error}
        hint={hint}
      />
    </Card>
  );
}

function FlockWaterCard({ plan, weightKg }: PlanAdjustmentsProps): ReactNode {
  const { t } = useTranslation('doseCalculator');
  const { dosage, headCount } = plan;
  const total =
    weightKg !== null && headCount.value !== null
      ? calculateFlockWaterDose(dosage, weightKg, headCount.value)
      : null;
  return (
    <Card>
      <Input
        label={t('water.headCount')}
        inputMode="numeric"
        selectTextOnFocus
        value={headCount.text}
        onChangeText={(headCountText) => plan.adjust({ headCountText })}
        error={headCount.error}
      />
      {total && (
        <Notice
          icon="water-outline"
          title={t('water.total', { volume: formatDoseRange(total) })}
          message={t('water.hint')}
        />
      )}
    </Card>
  );
}

interface CourseCardProps {
  plan: Pick<TreatmentPlan, 'dosage' | 'courseDayCount' | 'adjust'>;
}

export function CourseCard({ plan }: CourseCardProps): ReactNode {
  const { t } = useTranslation(['doseCalculator', 'common']);
  const { dosage } = plan;
  const schedule = [
    dosage.maxDoseCount !== 1 &&
      dosage.intervalHours &&
      t('course.interval', { hours: dosage.intervalHours }),
    t('course.hint'),
  ];
  return (
    <Card>
      <Text variant="label">{t('course.label')}</Text>
      <Stepper
        label={t('course.label')}
        value={plan.courseDayCount}
        onChange={(courseDayCount) => plan.adjust({ courseDayCount })}
        min={1}
        max={getCourseDayCount(dosage)}
        formatValue={(count) => t('common:counts.days', { count })}
      />
      <Text variant="caption">{schedule.filter(Boolean).join('. ')}</Text>
    </Card>
  );
}

interface PlanAdjustmentsProps {
  plan: TreatmentPlan;
  weightKg: number | null;
}

/** Shows only the choices that the label leaves open. Each has a default, so none needs a tap. */
export function PlanAdjustments({ plan, weightKg }: PlanAdjustmentsProps): ReactNode {
  const { t } = useTranslation('doseCalculator');
  const { dosage, dose } = plan;
  return (
    <>
      {dose.doseMlUpper !== null && <VolumeCard plan={plan} />}
      {dosage.doseBasis === 'drinking_water' && <FlockWaterCard plan={plan} weightKg={weightKg} />}
      {dosage.doseBasis === 'per_quarter' && (
        <Card>
          <Text variant="label">{t('quarterCount')}</Text>
          <Stepper
            label={t('quarterCount')}
            value={plan.quarterCount}
            onChange={(quarterCount) => plan.adjust({ quarterCount })}
            min={1}
            max={UDDER_QUARTER_COUNT}
          />
        </Card>
      )}
      {getCourseDayCount(dosage) > 1 && <CourseCard plan={plan} />}
    </>
  );
}
