import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import type { Cell, Sheet } from './cells';
import { HerdFileError } from './fileErrors';
import { convertZeroPaddedCells, findZeroPaddedStyles } from './zeroPaddedCells';

/** Fits 50,000 rows of 25 columns, and refuses an archive that would exhaust a phone's memory. */
const MAX_UNZIPPED_BYTE_COUNT = 64 * 1024 * 1024;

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

function restoreLeadingZeros(entries: Unzipped): Unzipped {
  const styles = entries['xl/styles.xml'];
  const paddedStyles = findZeroPaddedStyles(styles ? strFromU8(styles) : '');
  if (paddedStyles.size === 0) return entries;
  return Object.fromEntries(
    Object.entries(entries).map(([name, content]) => [
      name,
      name.startsWith('xl/worksheets/')
        ? strToU8(convertZeroPaddedCells(strFromU8(content), paddedStyles))
        : content,
    ]),
  );
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'string' || typeof value === 'number' || value instanceof Date) return value;
  return typeof value === 'boolean' ? String(value) : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    // read-excel-file inflates large entries in a Worker, which Hermes lacks; stored entries need none.
    const storedArchive = zipSync(restoreLeadingZeros(unzipXmlEntries(bytes)), { level: 0 });
    const sheets = await readXlsxFile(storedArchive);
    return sheets.map(({ data }) => ({ rows: data.map((row) => row.map(convertCell)) }));
  } catch (error) {
    throw error instanceof HerdFileError ? error : new HerdFileError('unreadable_workbook');
  }
}
