import type { Dosage } from '@yaylov/api-client';
import { type Dose, splitAcrossSites } from '@yaylov/common/dose';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findDose, getTypicalWeightKg } from '../content/workedDose';
import { formatFigure } from '../labels';

function formatRange(lower: number, upper: number | null): string {
  return [lower, upper]
    .filter((value) => value !== null)
    .map(formatFigure)
    .join('–');
}

function formatVolume({ doseMl, doseMlUpper }: Dose): string {
  return formatRange(doseMl, doseMlUpper);
}

interface WorkedDoseProps {
  dosage: Dosage;
  /** What phones have now; its dose is shown when it differs. */
  previousDosage?: Dosage | null;
}

export function WorkedDose({ dosage, previousDosage }: WorkedDoseProps): ReactNode {
  const { t, i18n } = useTranslation();
  const weightKg = getTypicalWeightKg(dosage);
  const dose = findDose(dosage, weightKg);
  const previousDose = previousDosage && findDose(previousDosage, weightKg);
  const split = dose && splitAcrossSites(dosage, dose.doseMl);
  const weight = formatFigure(weightKg);
  const details = [
    dosage.dosePerKgMl !== null &&
      t('dose.formula', { rate: formatRange(dosage.dosePerKgMl, dosage.dosePerKgMlUpper), weight }),
    dosage.doseBasis !== 'per_kg' && t(`options.doseBasis.${dosage.doseBasis}`),
    dose?.isCapped && t('dose.capped'),
    split && t('dose.split', { siteCount: split.siteCount, volume: formatFigure(split.mlPerSite) }),
    i18n.language === 'ru' ? dosage.indicationRu : dosage.indicationUz,
  ];

  return (
    <div className="flex items-center justify-between gap-4 rounded-xl border border-primary-border bg-primary-tint px-4 py-3">
      <div className="min-w-0">
        <p className="font-semibold">
          {t('dose.animal', { species: t(`options.species.${dosage.species}`), weight })}
        </p>
        <p className="line-clamp-2 text-[13px] text-body">{details.filter(Boolean).join(' · ')}</p>
      </div>
      <div className="shrink-0 text-right">
        <p className="text-2xl font-extrabold text-primary">
          {dose ? t('dose.volume', { volume: formatVolume(dose) }) : t('dose.none')}
        </p>
        {previousDose && dose && formatVolume(previousDose) !== formatVolume(dose) && (
          <p className="text-[13px] text-body">
            {t('dose.previous', { volume: formatVolume(previousDose) })}
          </p>
        )}
      </div>
    </div>
  );
}
