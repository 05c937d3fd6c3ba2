import { ANIMAL_LIMITS } from '../../../database/schema/animalLimits';
import { addCalendarMonths, parseDecimal, roundHalfUp } from '../../../text';
import { type Cell, getCellValueText } from './cells';
import { CellError } from './rowErrors';

/** A spreadsheet number holds 15 digits; the digits after them are stored as zeros. */
const MAX_EXACT_DIGIT_COUNT = 15;
const EXPONENT_PATTERN = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i;
/** Digits that a spreadsheet grouped in thousands. A plain space or a few dots may be part of a tag. */
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}(?:(?:[,\u00a0\u202f]\d{3})+|(?:\.\d{3}){3,})$/;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\d]/u;
const KILOGRAM_PATTERN = /\s*(?:kg|кг)\.?$/i;
const GROUPED_WEIGHT_PATTERN = /^(\d)(?:,(\d{3})\.|\.(\d{3}),)(\d+)$/;
/** Either 1234 kg or 1.234 kg, and both are valid weights. */
const AMBIGUOUS_WEIGHT_PATTERN = /^(?:1[.,]\d{3}|2[.,]000)$/;
const AGE_PATTERN = /^(?:([\d.,]+)\s*(?:y|г|л|ё|й)[^\d]*)?(?:(\d+)\s*(?:oy|ой|м|m)[^\d]*)?$/i;
const MONTH_UNIT_PATTERN = /\boy|ой|мес|month/i;

/** Undoes what a spreadsheet does to a tag that it takes for a number, unless digits were lost. */
export function parseTag(cell: Cell | undefined): string {
  const text = getCellValueText(cell).replace(FULL_WIDTH_PATTERN, (character) =>
    character.normalize('NFKC'),
  );
  if (!LETTER_OR_DIGIT_PATTERN.test(text)) throw new CellError('missing_tag', 'tag');
  if (cell instanceof Date || (typeof cell === 'number' && cell >= 10 ** MAX_EXACT_DIGIT_COUNT)) {
    throw new CellError('rounded_tag', 'tag');
  }

  const exponentMatch = EXPONENT_PATTERN.exec(text);
  if (exponentMatch) {
    const [, firstDigit = '', otherDigits = '', exponent] = exponentMatch;
    if (otherDigits.length !== Number(exponent)) throw new CellError('rounded_tag', 'tag');
    return firstDigit + otherDigits;
  }
  return GROUPED_DIGITS_PATTERN.test(text)
    ? text.replace(/\D/g, '')
    : text.replace(/^(\d+)[.,]0$/, '$1');
}

function parseWeightText(text: string): number | null {
  const numberText = text.normalize('NFKC').replace(KILOGRAM_PATTERN, '');
  if (AMBIGUOUS_WEIGHT_PATTERN.test(numberText))
    throw new CellError('ambiguous_weight', 'weightKg');
  if (/^[\d.]+e[+-]?\d+$/i.test(numberText)) return Number(numberText);
  return parseDecimal(numberText.replace(GROUPED_WEIGHT_PATTERN, '$1$2$3.$4'));
}

export function parseWeightKg(cell: Cell | undefined): number | undefined {
  const text = getCellValueText(cell);
  if (text === '') return undefined;
  const weightKg = typeof cell === 'number' ? cell : parseWeightText(text);
  if (weightKg === null || Number.isNaN(weightKg))
    throw new CellError('invalid_weight', 'weightKg');
  if (weightKg < ANIMAL_LIMITS.minWeightKg || weightKg > ANIMAL_LIMITS.maxWeightKg) {
    throw new CellError('weight_out_of_range', 'weightKg');
  }
  return roundHalfUp(weightKg, 2);
}

function countAgeMonths(text: string, header: string): number | null {
  const plainNumber = parseDecimal(text);
  if (plainNumber !== null) return MONTH_UNIT_PATTERN.test(header) ? plainNumber : plainNumber * 12;
  const match = AGE_PATTERN.exec(text);
  const yearCount = parseDecimal(match?.[1] ?? '0');
  return match && yearCount !== null ? yearCount * 12 + Number(match[2] ?? 0) : null;
}

/** Converts an age such as "3", "8 oy" or "2 года" to a birth date. A plain number is in the unit of `header`. */
export function parseAgeAsBirthDate(text: string, header: string, today: string): string {
  const monthCount = countAgeMonths(text, header);
  if (monthCount === null || monthCount < 0 || monthCount > ANIMAL_LIMITS.maxAgeYears * 12) {
    throw new CellError('invalid_age', 'age');
  }
  return addCalendarMonths(today, -Math.round(monthCount));
}
