export const MAX_MONEY_UZS = 1_000_000_000_000;
export const NO_BREAK_SPACE = '\u00a0';

const SPACE_PATTERN = /[\s\u200b\u2060]/g;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
/** A double holds 15 decimal digits exactly; later digits are binary representation error. */
const SIGNIFICANT_DIGITS = 15;

/** Parses `2,5`, `2.5` or `5 100 000`. Returns null when `text` is not one number. */
export function parseDecimal(text: string): number | null {
  // A space groups thousands only: "2 5" is a mistyped 2,5 and must not become 25.
  if (/\d\s+\d{1,2}(?!\d)/.test(text)) return null;
  const compactText = text.replace(SPACE_PATTERN, '').replace('−', '-');
  if (!DECIMAL_PATTERN.test(compactText)) return null;
  const value = Number(compactText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Parses whole UZS, grouped by spaces, dots or commas. Returns null for any other text. */
export function parseMoney(text: string): number | null {
  const compactText = text.replace(SPACE_PATTERN, '');
  const digits = GROUPED_INTEGER_PATTERN.test(compactText)
    ? compactText.replace(/[.,]/g, '')
    : compactText.replace(/[.,]0{1,2}$/, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Rounds the decimal value half away from zero: 1.005 gives 1.01, where `toFixed` gives 1.00. */
export function roundHalfUp(value: number, fractionDigits = 0): number {
  const scale = 10 ** fractionDigits;
  const scaledValue = Number((Math.abs(value) * scale).toPrecision(SIGNIFICANT_DIGITS));
  const magnitude = Math.round(scaledValue) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** Formats with exactly `fractionDigits` decimals: `42,0`. */
export function formatFixed(value: number, fractionDigits: number): string {
  const [integerPart = '', fractionPart] = roundHalfUp(value, fractionDigits)
    .toFixed(fractionDigits)
    .split('.');
  return fractionPart ? `${groupDigits(integerPart)},${fractionPart}` : groupDigits(integerPart);
}

/** Formats without trailing zeros: `2,5`, `5 100 000`. */
export function formatNumber(value: number, maxFractionDigits = 2): string {
  const text = formatFixed(value, maxFractionDigits);
  return text.includes(',') ? text.replace(/,?0*$/, '') : text;
}

/** Returns the initial text of a number field: blank for a missing value. */
export function toInputText(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : formatNumber(value, 6);
}

/** `+18 kg` or `−3 kg`; `formatMagnitude` formats the absolute value. Zero has no sign. */
export function formatSigned(
  value: number,
  formatMagnitude: (magnitude: number) => string,
): string {
  if (value === 0) return formatMagnitude(0);
  return (value > 0 ? '+' : '−') + formatMagnitude(Math.abs(value));
}
