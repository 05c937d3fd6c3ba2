import { strToU8, zipSync } from 'fflate';

/** Indexes of the workbook's cell styles. */
export const CELL_STYLES = { date: 1, fourDigits: 2 };

type WorkbookCell = string | number | { value: number; style: number } | null;

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES_XML = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0000"/></numFmts>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`;

function renderCell(cell: WorkbookCell, address: string): string {
  if (cell === null) return '';
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="${cell.style}"><v>${cell.value}</v></c>`;
}

function renderSheet(rows: WorkbookCell[][]): string {
  const rowElements = rows.map((row, rowIndex) => {
    const cells = row.map((cell, index) =>
      renderCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds a minimal compressed XLSX file with one sheet per argument. */
export function buildWorkbook(...sheets: WorkbookCell[][][]): Uint8Array {
  const sheetElements = sheets.map(
    (_, index) => `<sheet name="S${index}" sheetId="${index + 1}" r:id="s${index}"/>`,
  );
  const relationships = sheets.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationships.join('')}</Relationships>`,
    ),
    'xl/styles.xml': strToU8(STYLES_XML),
    ...Object.fromEntries(
      sheets.map((rows, index) => [`xl/worksheets/sheet${index}.xml`, strToU8(renderSheet(rows))]),
    ),
  });
}
