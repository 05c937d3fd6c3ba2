import type { Dosage, Medication } from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n';
import { formatNumber, NO_BREAK_SPACE } from '../../text';

/** Shows every digit of a label's figure, so the displayed arithmetic gives the displayed dose. */
const MAX_FRACTION_DIGITS = 6;

export interface MedicationText {
  /** `200 mg/ml`, `200 + 40 mg/ml` or `10 XB/ml` */
  strength: (medication: Medication) => string;
  /** `200 mg/ml · ukol` */
  summary: (medication: Medication) => string;
  /** `teri ostiga yoki mushak orasiga` */
  routes: (dosage: Dosage) => string;
  /** `0,03–0,08 ml/kg` or `Bir boshga 2–5 ml` */
  doseRate: (dosage: Dosage) => string;
  indication: (dosage: Dosage) => string;
  /** `Bir marta` or `2 martagacha`; null when the label sets no limit. */
  doseCount: (dosage: Dosage) => string | null;
}

/** Joins the known `values`. */
export function formatFigures(values: (number | null)[], separator = '–'): string {
  return values
    .filter((value) => value !== null)
    .map((value) => formatNumber(value, MAX_FRACTION_DIGITS))
    .join(separator);
}

export function useMedicationText(): MedicationText {
  const { t } = useTranslation('reference');
  const format = useFormat();

  function formatStrength(medication: Medication): string {
    if (medication.strengthMgPerMl !== null) {
      const strengths = [medication.strengthMgPerMl, medication.secondStrengthMgPerMl];
      const value = formatFigures(strengths, `${NO_BREAK_SPACE}+${NO_BREAK_SPACE}`);
      return t('strength.mgPerMl', { value });
    }
    return medication.strengthIuPerMl === null
      ? t('strength.unknown')
      : t('strength.iuPerMl', { value: formatFigures([medication.strengthIuPerMl]) });
  }

  function formatDoseCount({ maxDoseCount: count }: Dosage): string | null {
    if (count === null) return null;
    return count === 1 ? t('dosage.singleDose') : t('dosage.maxDoseCount', { count });
  }

  return {
    indication: (dosage) => format.localized(dosage, 'indication') || t('dosage.anyIndication'),
    doseCount: formatDoseCount,
    strength: formatStrength,
    summary: (medication) => `${formatStrength(medication)} · ${t(`forms.${medication.form}`)}`,
    routes: ({ routes }) => routes.map((route) => t(`routes.${route}`)).join(t('routeSeparator')),
    doseRate: ({ doseBasis, dosePerKgMl, dosePerKgMlUpper, doseMl, doseMlUpper }) =>
      t(`doseRates.${doseBasis}`, {
        value: formatFigures([dosePerKgMl, dosePerKgMlUpper, doseMl, doseMlUpper]),
      }),
  };
}
