import Papa from 'papaparse';

import type { Sheet } from './cells';
import { HerdFileError } from './fileErrors';
import { findBestHeader, HEADER_SEARCH_ROW_COUNT } from './findHeader';

const DELIMITERS = [';', ',', '\t', '|'];

function decodeUtf8(bytes: Uint8Array): string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new HerdFileError('not_utf8');
  }
}

/** Title rows and decimal commas mislead Papa's own guess, so the best header row decides. */
function findDelimiter(text: string): string | undefined {
  const previews = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT })
      .data,
  }));
  return findBestHeader(previews)?.sheet.delimiter;
}

export function readCsv(bytes: Uint8Array): Sheet {
  const text = decodeUtf8(bytes).replace(/\r+\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
  });
  // After a misplaced quote Papa reads on to the next quote, which merges rows.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new HerdFileError('unclosed_quote', (quoteError.row ?? 0) + 1);
  return { rows: data };
}
