import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import type { Cell, Sheet } from './cells';
import { HerdFileError } from './fileErrors';
import { splitWorksheet } from './splitWorksheet';
import { convertZeroPaddedCells, findZeroPaddedStyles } from './zeroPaddedCells';

/** Fits 50,000 rows of 25 columns, and refuses an archive that would exhaust a phone's memory. */
const MAX_UNZIPPED_BYTE_COUNT = 64 * 1024 * 1024;
/** About 1,000 rows of six columns. */
const MIN_CHUNK_LENGTH = 256 * 1024;
const WORKSHEET_NAME_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const EMPTY_WORKSHEET = '<worksheet><sheetData></sheetData></worksheet>';
const NO_BYTES = new Uint8Array();

/** Awaited between chunks, so that a screen can draw. */
export type ProgressListener = (fraction: number) => Promise<void>;

function unzipXmlEntries(bytes: Uint8Array): Unzipped {
  let unzippedByteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unzippedByteCount += originalSize;
      if (unzippedByteCount > MAX_UNZIPPED_BYTE_COUNT) throw new HerdFileError('file_too_large');
      return true;
    },
  });
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'string' || typeof value === 'number' || value instanceof Date) return value;
  return typeof value === 'boolean' ? String(value) : '';
}

/**
 * read-excel-file parses a workbook without yielding, so it is given a sequence of workbooks that
 * each hold the next rows of every sheet.
 */
function splitWorkbook(entries: Unzipped): (() => Unzipped)[] {
  const paddedStyles = findZeroPaddedStyles(strFromU8(entries['xl/styles.xml'] ?? NO_BYTES));
  // The shared strings are parsed again for each chunk, so they must not outweigh its rows.
  const chunkLength = Math.max(
    MIN_CHUNK_LENGTH,
    2 * (entries['xl/sharedStrings.xml']?.length ?? 0),
  );
  const worksheets = Object.entries(entries)
    .filter(([name]) => WORKSHEET_NAME_PATTERN.test(name))
    .map(([name, content]) => ({ name, chunks: splitWorksheet(strFromU8(content), chunkLength) }));
  const chunkCount = Math.max(1, ...worksheets.map(({ chunks }) => chunks.length));

  return Array.from({ length: chunkCount }, (_, chunkIndex) => () => {
    const chunkEntries = { ...entries };
    for (const { name, chunks } of worksheets) {
      const xml = chunks[chunkIndex] ?? EMPTY_WORKSHEET;
      chunkEntries[name] = strToU8(
        paddedStyles.size > 0 ? convertZeroPaddedCells(xml, paddedStyles) : xml,
      );
    }
    return chunkEntries;
  });
}

/** Makes all rows as wide as the widest, as they are when a sheet is read whole. */
function padRows(rows: Cell[][]): Cell[][] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  return rows.map((row) => [...row, ...Array<Cell>(columnCount - row.length).fill('')]);
}

export async function readWorkbook(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Sheet[]> {
  try {
    const chunkBuilders = splitWorkbook(unzipXmlEntries(bytes));
    const rowsBySheet: Cell[][][] = [];
    for (const [chunkIndex, buildChunk] of chunkBuilders.entries()) {
      await onProgress?.(chunkIndex / chunkBuilders.length);
      // read-excel-file inflates large entries in a Worker, which Hermes lacks; stored entries need none.
      const sheets = await readXlsxFile(zipSync(buildChunk(), { level: 0 }));
      sheets.forEach(({ data }, sheetIndex) => {
        const rows = rowsBySheet[sheetIndex] ?? [];
        // The rows of earlier chunks come back as empty rows.
        const newRows = data.slice(rows.length).map((row) => row.map(convertCell));
        rowsBySheet[sheetIndex] = rows.concat(newRows);
      });
    }
    return rowsBySheet.map((rows) => ({ rows: padRows(rows) }));
  } catch (error) {
    throw error instanceof HerdFileError ? error : new HerdFileError('unreadable_workbook');
  }
}
