/** A CSV cell is always a string; a workbook cell keeps its type. An empty cell is `''`. */
export type Cell = string | number | Date;

export interface Sheet {
  rows: Cell[][];
}

// Spreadsheets protect leading zeros in CSV by writing ="0042" or '0042.
const PROTECTED_TEXT_PATTERN = /^="(.*)"$|^'(\d+)$|^"(.*)"$/;
/** Control characters other than white space (PostgreSQL refuses NUL), and zero-width marks. */
const INVISIBLE_CHARACTER_PATTERN = /(?!\s)\p{Cc}|[\u200B\u200E\u200F\u2060\uFEFF]/gu;
const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|n\/a|nan|null|н\/д|нет|yo.?q|йўқ)$/i;

/** Returns the trimmed text of `cell`; a date is written as YYYY-MM-DD. */
export function getCellText(cell: Cell | undefined): string {
  if (cell === undefined) return '';
  if (typeof cell === 'number') return String(cell);
  // Workbook dates have no time zone; the reader returns them as UTC.
  if (cell instanceof Date)
    return Number.isNaN(cell.getTime()) ? '' : cell.toISOString().slice(0, 10);
  const text = cell.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  return text.replace(PROTECTED_TEXT_PATTERN, '$1$2$3').trim();
}

/** Like `getCellText`, but a placeholder for "no value", such as a dash, gives `''`. */
export function getCellValueText(cell: Cell | undefined): string {
  const text = getCellText(cell);
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function countFilledCells(row: readonly Cell[]): number {
  return row.filter((cell) => getCellText(cell) !== '').length;
}
