import { strToU8 } from 'fflate';

import {
  type DateOrder,
  matchColumns,
  parseRows,
  type ParseResult,
  readHerdTable,
} from '../parser';

export const TODAY = '2027-01-11';

/** Parses CSV text or a file's bytes with the automatically matched columns. */
export async function parseFile(
  content: string | Uint8Array,
  dateOrder: DateOrder | null = null,
): Promise<ParseResult> {
  const table = await readHerdTable(typeof content === 'string' ? strToU8(content) : content);
  return parseRows(table, { mapping: matchColumns(table.headers), dateOrder, today: TODAY });
}
