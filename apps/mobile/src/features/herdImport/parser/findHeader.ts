import { countFilledCells, getCellText, type Sheet } from './cells';
import { matchColumns } from './columns';

export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 200;

interface HeaderCandidate<Source> {
  sheet: Source;
  rowIndex: number;
  matchedFieldCount: number;
  filledCellCount: number;
}

/**
 * Finds the row, in any of `sheets`, that names the most known fields; the widest, then the first, wins a tie.
 * Returns `undefined` when every sheet is empty.
 */
export function findBestHeader<Source extends Sheet>(
  sheets: readonly Source[],
): HeaderCandidate<Source> | undefined {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, rowIndex) => {
      const cells = row.slice(0, MAX_COLUMN_COUNT);
      return {
        sheet,
        rowIndex,
        matchedFieldCount: Object.keys(matchColumns(cells.map(getCellText))).length,
        filledCellCount: countFilledCells(cells),
      };
    }),
  );
  return candidates
    .filter((candidate) => candidate.filledCellCount > 0)
    .reduce<HeaderCandidate<Source> | undefined>((best, candidate) => {
      if (!best) return candidate;
      const advantage =
        candidate.matchedFieldCount - best.matchedFieldCount ||
        candidate.filledCellCount - best.filledCellCount;
      return advantage > 0 ? candidate : best;
    }, undefined);
}
