/**
 * Excel stores tag 0042 as the number 42 with the format `0000`. read-excel-file does not expose
 * formats, so such cells are rewritten as text before it reads the sheet.
 */

function getAttribute(attributes: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(attributes)?.[1];
}

/** Maps the index of each style whose format is only zeros to its digit count. */
export function findZeroPaddedStyles(stylesXml: string): Map<string, number> {
  const digitCountsByFormatId = new Map<string | undefined, number>();
  for (const [element] of stylesXml.matchAll(/<numFmt\s[^<>]*>/g)) {
    const formatCode = getAttribute(element, 'formatCode') ?? '';
    if (/^0{2,40}$/.test(formatCode)) {
      digitCountsByFormatId.set(getAttribute(element, 'numFmtId'), formatCode.length);
    }
  }

  const cellStylesXml = stylesXml.slice(
    stylesXml.indexOf('<cellXfs'),
    stylesXml.indexOf('</cellXfs>'),
  );
  const digitCountsByStyle = new Map<string, number>();
  [...cellStylesXml.matchAll(/<xf\b[^<>]*>/g)].forEach(([element], styleIndex) => {
    const digitCount = digitCountsByFormatId.get(getAttribute(element, 'numFmtId'));
    if (digitCount !== undefined) digitCountsByStyle.set(String(styleIndex), digitCount);
  });
  return digitCountsByStyle;
}

export function convertZeroPaddedCells(
  sheetXml: string,
  digitCountsByStyle: Map<string, number>,
): string {
  return sheetXml.replace(
    /<c(\s[^<>]*)><v>(\d{1,15})<\/v><\/c>/g,
    (element, attributes: string, digits: string) => {
      const digitCount = digitCountsByStyle.get(getAttribute(attributes, 's') ?? '');
      const isNumber = (getAttribute(attributes, 't') ?? 'n') === 'n';
      if (digitCount === undefined || !isNumber) return element;
      const address = getAttribute(attributes, 'r');
      return `<c r="${address}" t="str"><v>${digits.padStart(digitCount, '0')}</v></c>`;
    },
  );
}
