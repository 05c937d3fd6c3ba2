import type { Dosage } from '@yaylov/api-client';
import { useState } from 'react';

import { toInputText } from '../../text';
import { calculateDose, type Dose, getCourseDayCount } from '../reference';
import { formatDoseMl } from './doseText';
import { type NumberInput, readNumberInput } from './numberInput';
import type { DoseSelection } from './useDoseSelection';

const HEAD_COUNT_LIMITS = { min: 1, max: 1_000_000 };

interface Adjustments {
  volumeText?: string;
  headCountText?: string;
  quarterCount?: number;
  courseDayCount?: number;
}

export interface TreatmentPlan {
  dosage: Dosage;
  dose: Dose;
  /** The volume chosen within the label's range. */
  volume: NumberInput;
  /** The number of heads that share the medicated drinking water. */
  headCount: NumberInput;
  quarterCount: number;
  courseDayCount: number;
  /** What one head receives at a time; null while `volume` is invalid. */
  recordedDoseMl: number | null;
  adjust: (adjustments: Adjustments) => void;
}

/** Combines the calculated dose with the user's adjustments. Returns null while there is no dose. */
export function useTreatmentPlan({ dosage, animal, weight }: DoseSelection): TreatmentPlan | null {
  const [stored, setStored] = useState<{ key: string; adjustments: Adjustments }>();
  if (!dosage) return null;
  const dose = calculateDose(dosage, weight.value);
  if (dose.status !== 'calculated') return null;

  // Adjustments lapse with the dosage, the animal or the weight that they were made for.
  const key = JSON.stringify([dosage, animal?.id, weight.value]);
  const adjustments = stored?.key === key ? stored.adjustments : {};
  const {
    volumeText = formatDoseMl(dose.doseMl),
    headCountText = toInputText(animal?.headCount),
    quarterCount = 1,
    courseDayCount = getCourseDayCount(dosage),
  } = adjustments;
  const volumeLimits = { min: dose.doseMl, max: dose.doseMlUpper ?? dose.doseMl };
  const volume = readNumberInput(volumeText, volumeLimits, 'decimal');

  return {
    dosage,
    dose,
    volume,
    headCount: readNumberInput(headCountText, HEAD_COUNT_LIMITS, 'optionalInteger'),
    quarterCount,
    courseDayCount,
    recordedDoseMl: volume.value === null ? null : volume.value * quarterCount,
    adjust: (changes) => setStored({ key, adjustments: { ...adjustments, ...changes } }),
  };
}
