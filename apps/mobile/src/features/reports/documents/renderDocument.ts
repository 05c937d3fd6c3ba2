import escapeHtml from 'escape-html';

import { colors, printSizes, tones } from '../../../theme';

type CellText = string | null | undefined;

export interface DocumentTable {
  title?: string;
  /** `widthPercent` values add up to 100. */
  columns: { title: string; widthPercent: number }[];
  rows: CellText[][];
  emptyText: string;
}

/** Every string is plain text. A line break in it is kept. */
export interface PrintedDocument {
  language: string;
  appName: string;
  title: string;
  subtitle: string;
  /** A fact without a value is omitted. */
  facts: [label: string, value: CellText][];
  warning?: { title: string; message: string } | null;
  tables: DocumentTable[];
  footer: string;
}

const { hairline, gap, margin, smallText, text, heading, title } = printSizes;

const STYLE_SHEET = `
  @page { size: A4; margin: ${margin}; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { font: ${text}/1.35 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  header { padding-bottom: ${gap}; border-bottom: calc(3 * ${hairline}) solid ${colors.primary}; }
  header b { float: right; font-size: ${heading}; color: ${colors.primary}; }
  h1 { font-size: ${title}; }
  h2, header p { font-size: ${heading}; }
  h2 { margin-bottom: ${gap}; break-after: avoid; }
  dl, aside, section, footer { margin-top: calc(2 * ${gap}); }
  dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: ${gap}; }
  dt, footer, section > p { font-size: ${smallText}; color: ${colors.neutral}; }
  dd { font-weight: bold; }
  aside { padding: ${gap}; border: ${hairline} solid ${tones.warning.text}; background: ${tones.warning.fill}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: ${smallText}; }
  tr { break-inside: avoid; }
  th { background: ${tones.neutral.fill}; text-align: left; }
  th, td { padding: calc(${gap} / 2); border-bottom: ${hairline} solid ${colors.inputBorder}; vertical-align: top; }
  td, aside p { white-space: pre-line; }`;

/** The only way for text to enter the page, so all of it is escaped. */
function renderText(tagName: string, content: CellText): string {
  return `<${tagName}>${escapeHtml(content ?? '')}</${tagName}>`;
}

function renderRow(cellTagName: 'th' | 'td', cells: CellText[]): string {
  return `<tr>${cells.map((cell) => renderText(cellTagName, cell)).join('')}</tr>`;
}

function renderTable({ title: tableTitle, columns, rows, emptyText }: DocumentTable): string {
  const tableHeading = tableTitle ? renderText('h2', tableTitle) : '';
  if (rows.length === 0) return `<section>${tableHeading}${renderText('p', emptyText)}</section>`;
  const widths = columns.map(({ widthPercent }) => `<col style="width: ${widthPercent}%">`);
  const columnTitles = columns.map((column) => column.title);
  return `<section>${tableHeading}<table>
    <colgroup>${widths.join('')}</colgroup>
    <thead>${renderRow('th', columnTitles)}</thead>
    <tbody>${rows.map((cells) => renderRow('td', cells)).join('\n')}</tbody>
  </table></section>`;
}

export function renderDocument(document: PrintedDocument): string {
  const { warning } = document;
  const facts = document.facts
    .filter(([, value]) => value)
    .map(([label, value]) => `<div>${renderText('dt', label)}${renderText('dd', value)}</div>`);
  return `<!doctype html>
<html lang="${escapeHtml(document.language)}">
<head><meta charset="utf-8">${renderText('title', document.title)}<style>${STYLE_SHEET}</style></head>
<body>
  <header>
    ${renderText('b', document.appName)}${renderText('h1', document.title)}${renderText('p', document.subtitle)}
  </header>
  <dl>${facts.join('')}</dl>
  ${warning ? `<aside>${renderText('b', warning.title)}${renderText('p', warning.message)}</aside>` : ''}
  ${document.tables.map(renderTable).join('\n')}
  ${renderText('footer', document.footer)}
</body>
</html>`;
}
