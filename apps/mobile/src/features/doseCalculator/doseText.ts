import { formatFixed, formatNumber, roundHalfUp } from '../../text';

const MAX_FRACTION_DIGITS = 6;

/** `42,0`, or all digits of a small dose: `0,04`. */
export function formatDoseMl(doseMl: number): string {
  const hasOneFractionDigit = roundHalfUp(doseMl, 1) === doseMl;
  return hasOneFractionDigit ? formatFixed(doseMl, 1) : formatNumber(doseMl, MAX_FRACTION_DIGITS);
}

/** `42,0` or `12,6–33,6` */
export function formatDoseRange(dose: { doseMl: number; doseMlUpper: number | null }): string {
  return [dose.doseMl, dose.doseMlUpper]
    .filter((volumeMl) => volumeMl !== null)
    .map(formatDoseMl)
    .join('–');
}
