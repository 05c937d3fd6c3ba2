/** CSS lengths of the PDF documents. */
export const printSizes = {
  margin: '14mm',
  hairline: '0.5pt',
  gap: '7pt',
  smallText: '8.5pt',
  text: '10pt',
  heading: '12pt',
  title: '20pt',
} as const;
