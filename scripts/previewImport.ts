/** Prints what the herd importer makes of a file on an empty farm. See docs/import.md. */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import {
  type DateOrder,
  findAnimalKind,
  findLatestWeighings,
  HerdFileError,
  isWeighingList,
  matchColumns,
  parseRows,
  planImport,
  readHerdTable,
} from '../apps/mobile/src/features/herdImport/parser';
import { getTagKey } from '../apps/mobile/src/sync/tagKey';
import { toCalendarDate } from '../apps/mobile/src/text';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--species NAME] [--date-order day-first|month-first]';
const DATE_ORDERS = new Map<string, DateOrder>([
  ['day-first', 'dayFirst'],
  ['month-first', 'monthFirst'],
]);
const FILE_ERROR_MESSAGES: Record<HerdFileError['reason'], string> = {
  file_too_large: 'The file exceeds 10 MB, or 64 MB after decompression. Split it.',
  too_many_rows: 'The file has more than 50,000 rows. Split it.',
  not_utf8: 'The file is not UTF-8 text. Save it as "CSV UTF-8" or as XLSX.',
  legacy_workbook:
    'The file is an XLS or a password-protected workbook. Save it as XLSX without a password.',
  unreadable_workbook: 'The file is not a readable XLSX workbook. Save it again as XLSX.',
  unclosed_quote: 'A double quote is not closed. Correct the row, or save the file as XLSX.',
  no_rows: 'The file has no data rows.',
};

function parseArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { species: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);

  const defaultSpecies = findAnimalKind(values.species ?? '')?.species ?? null;
  if (values.species !== undefined && defaultSpecies === null) {
    throw new Error(
      `Unknown --species "${values.species}". Use cattle, sheep, goat, horse, poultry or other.`,
    );
  }
  const dateOrder = DATE_ORDERS.get(values['date-order'] ?? '') ?? null;
  if (values['date-order'] !== undefined && dateOrder === null) throw new Error(USAGE);
  return { filePath, defaultSpecies, dateOrder };
}

async function buildPreview(): Promise<object> {
  const { filePath, defaultSpecies, dateOrder } = parseArguments();
  const today = toCalendarDate(new Date());
  const table = await readHerdTable(await readFile(filePath));
  const mapping = matchColumns(table.headers);
  if (mapping.tag === undefined) {
    throw new Error(
      `No tag column among the headers ${JSON.stringify(table.headers)}. Name one "Tag".`,
    );
  }

  const parsed = await parseRows(table, { mapping, dateOrder, today });
  const options = { defaultSpecies, isWeighingList: isWeighingList(mapping), today };
  if (options.isWeighingList && defaultSpecies === null) {
    // There is no farm to match the tags against, so the weighings are listed as read.
    const weighings = parsed.rows.map(({ tag, weightKg, weighedOn }) => ({
      tag,
      weightKg,
      weighedOn,
    }));
    return { animals: [], weighings, errors: parsed.errors };
  }

  const { newAnimals, weighings, errors } = planImport(
    parsed,
    { animals: [], weighings: [] },
    options,
  );
  const latestWeighings = findLatestWeighings(weighings);
  const animals = newAnimals.map((animal) => ({
    ...animal,
    weightKg: latestWeighings.get(getTagKey(animal.tag))?.weightKg,
  }));
  return { animals, weighings, errors };
}

function describeError(error: unknown): string {
  if (!(error instanceof HerdFileError))
    return error instanceof Error ? error.message : String(error);
  const location = error.rowNumber === null ? '' : ` in row ${error.rowNumber}`;
  return `${error.reason}${location}: ${FILE_ERROR_MESSAGES[error.reason]}`;
}

buildPreview().then(
  (preview) => {
    console.log(JSON.stringify(preview, (_key, value: unknown) => value ?? null, 2));
  },
  (error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  },
);
