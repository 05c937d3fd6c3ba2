import { getCellText, getCellValueText, type Cell, type Sheet } from './cells';
import { canFillField, matchColumns } from './columns';
import { HerdFileError, MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from './fileErrors';
import { findBestHeader, MAX_COLUMN_COUNT } from './findHeader';
import { readCsv } from './readCsv';
import { type ProgressListener, readWorkbook } from './readWorkbook';
import { findAnimalKind, findSex } from './vocabulary';

export interface TableRow {
  /** One-based, as a spreadsheet numbers its rows. */
  rowNumber: number;
  cells: Cell[];
}

export interface HerdTable {
  /** One per column; `''` where the file does not name the column. */
  headers: string[];
  rows: TableRow[];
  /** Other sheets of the workbook that also have a header row, and are not imported. */
  skippedSheetCount: number;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Starts both .xls files and password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const TOTAL_ROW_PATTERN =
  /^(?:(?:grand |sub)?totals?|jami|hammasi|жами|ҳаммаси|итого?|всего)(?:$|[\s:])/i;
const UNIT_PATTERN = /^[([]?(?:kg|кг)[)\]]?$/i;
const MAX_MERGED_COLUMN_COUNT = 3;
const MIN_HEADER_FIELD_COUNT = 2;

async function readSheets(bytes: Uint8Array, onProgress?: ProgressListener): Promise<Sheet[]> {
  const hasSignature = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (bytes.length > MAX_FILE_BYTE_COUNT) throw new HerdFileError('file_too_large');
  if (hasSignature(COMPOUND_FILE_SIGNATURE)) throw new HerdFileError('legacy_workbook');
  return hasSignature(ZIP_SIGNATURE) ? readWorkbook(bytes, onProgress) : [readCsv(bytes)];
}

function getRowTexts(row: readonly Cell[] | undefined): string[] {
  return (row ?? []).slice(0, MAX_COLUMN_COUNT).map(getCellText);
}

function hasDigit(texts: readonly string[]): boolean {
  return texts.some((text) => /\d/.test(text));
}

/** A second header row holds units, or the parts of a merged header such as "Weight": "at birth", "now". */
function isSubheader(headers: readonly string[], texts: readonly string[]): boolean {
  const tagIndex = matchColumns(headers).tag;
  const describesAnimal =
    hasDigit(texts) || texts.some((text) => findAnimalKind(text) ?? findSex(text));
  if (tagIndex === undefined || describesAnimal) return false;
  return texts[tagIndex] ? texts.some((text) => UNIT_PATTERN.test(text)) : texts.some(Boolean);
}

function mergeHeaders(headers: readonly string[], subheaders: readonly string[]): string[] {
  let parentHeader = '';
  return headers.map((header, index) => {
    const subheader = subheaders[index];
    if (header || !subheader) parentHeader = header;
    return subheader ? `${parentHeader} ${subheader}`.trim() : header;
  });
}

/** Under a merged "Birth" cell, a column named only "Weight" holds birth weights. */
function markBirthWeight(headers: readonly string[], upperTexts: readonly string[]): string[] {
  return headers.map((header, index) => {
    // The first cell of the row above is a title rather than a merged header.
    const spanStart = Math.max(1, index - MAX_MERGED_COLUMN_COUNT + 1);
    const parentHeader =
      upperTexts
        .slice(spanStart, index + 1)
        .filter(Boolean)
        .at(-1) ?? '';
    const isBirthWeight =
      !canFillField(parentHeader, 'weightKg') && matchColumns([header]).weightKg !== undefined;
    return isBirthWeight ? `${parentHeader} ${header}` : header;
  });
}

/** Leaves out empty rows, totals, and the header where a printout repeats it. */
function isDataRow(cells: readonly Cell[], firstHeader: string | undefined): boolean {
  const firstText = getCellText(cells.find((cell) => getCellValueText(cell) !== ''));
  return firstText !== '' && firstText !== firstHeader && !TOTAL_ROW_PATTERN.test(firstText);
}

/** Reads the table of a CSV or XLSX file. Throws `HerdFileError` when no row can be read. */
export async function readHerdTable(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<HerdTable> {
  const sheets = await readSheets(bytes, onProgress);
  const header = findBestHeader(sheets);
  if (!header) throw new HerdFileError('no_rows');

  const { sheet, rowIndex, matchedFieldCount } = header;
  let headers = markBirthWeight(
    getRowTexts(sheet.rows[rowIndex]),
    getRowTexts(sheet.rows[rowIndex - 1]),
  );
  let firstDataIndex = rowIndex + 1;
  const nextTexts = getRowTexts(sheet.rows[firstDataIndex]);
  if (matchedFieldCount === 0 && hasDigit(headers)) {
    // The file has no header row, so its first row is an animal.
    headers = headers.map(() => '');
    firstDataIndex = 0;
  } else if (isSubheader(headers, nextTexts)) {
    headers = mergeHeaders(headers, nextTexts);
    firstDataIndex += 1;
  }

  const firstHeader = headers.find(Boolean);
  const rows: TableRow[] = [];
  sheet.rows.forEach((cells, index) => {
    if (index < firstDataIndex || !isDataRow(cells, firstHeader)) return;
    if (rows.length === MAX_ROW_COUNT) throw new HerdFileError('too_many_rows');
    rows.push({ rowNumber: index + 1, cells });
  });
  if (rows.length === 0) throw new HerdFileError('no_rows');

  const skippedSheets = sheets.filter(
    (other) =>
      other !== sheet &&
      (findBestHeader([other])?.matchedFieldCount ?? 0) >= MIN_HEADER_FIELD_COUNT,
  );
  return { headers, rows, skippedSheetCount: skippedSheets.length };
}
