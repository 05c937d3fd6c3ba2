const ROWS_PATTERN = /<sheetData>|<\/sheetData>/;
const UNNUMBERED_ROW_PATTERN = /<row(?![^<>]*\sr=")[\s/>]/;
const ROW_END_TAG = '</row>';

/**
 * Splits a worksheet into worksheets that each hold about `chunkLength` characters of its rows.
 * Every row keeps its number. A sheet whose rows are not all numbered stays whole.
 */
export function splitWorksheet(sheetXml: string, chunkLength: number): string[] {
  const [head, rowsXml, tail] = sheetXml.split(ROWS_PATTERN);
  if (!rowsXml || tail === undefined || UNNUMBERED_ROW_PATTERN.test(rowsXml)) return [sheetXml];

  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < rowsXml.length;) {
    const tagIndex = rowsXml.indexOf(ROW_END_TAG, startIndex + chunkLength);
    const endIndex = tagIndex === -1 ? rowsXml.length : tagIndex + ROW_END_TAG.length;
    chunks.push(`${head}<sheetData>${rowsXml.slice(startIndex, endIndex)}</sheetData>${tail}`);
    startIndex = endIndex;
  }
  return chunks;
}
