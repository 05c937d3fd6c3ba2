import type { Animal } from '../../../database';
import { ANIMAL_LIMITS } from '../../../database/schema/animalLimits';
import { type Cell, countFilledCells, getCellText, getCellValueText } from './cells';
import { type ColumnMapping, type ImportField, isWeighingList } from './columns';
import { type DateOrder, type DateOrderInference, inferDateOrder, parseDateText } from './dates';
import type { HerdTable, TableRow } from './readHerdTable';
import { CellError, type RowError } from './rowErrors';
import { parseAgeAsBirthDate, parseTag, parseWeightKg } from './values';
import { findAnimalKind, findDisposalReason, findSex } from './vocabulary';

/** The values of one row. A blank cell gives `undefined`. */
export interface ParsedRow {
  rowNumber: number;
  tag: string;
  species?: Animal['species'];
  sex?: Animal['sex'];
  name?: string;
  breed?: string;
  birthDate?: string;
  isBirthDateApproximate?: boolean;
  weightKg?: number;
  weighedOn?: string;
  groupName?: string;
  acquiredOn?: string;
  disposalReason?: NonNullable<Animal['disposalReason']>;
  disposedOn?: string;
  notes?: string;
}

export interface ParseOptions {
  mapping: ColumnMapping;
  /** The user's answer, which applies to each date column that does not settle its own order. */
  dateOrder: DateOrder | null;
  today: string;
}

export interface ParseResult {
  rows: ParsedRow[];
  errors: RowError[];
}

const DATE_FIELDS = ['birthDate', 'weighedOn', 'acquiredOn', 'disposedOn'] as const;

type DateField = (typeof DATE_FIELDS)[number];

interface RowContext extends ParseOptions {
  headers: string[];
  dateOrders: Map<DateField, DateOrder | null>;
}

/** The app's own export writes it before an approximate birth date. */
const APPROXIMATION_SIGN = '≈';
const ROWS_PER_BATCH = 1000;
const MAX_TEXT_LENGTHS = {
  tag: ANIMAL_LIMITS.tagLength,
  name: ANIMAL_LIMITS.nameLength,
  breed: ANIMAL_LIMITS.breedLength,
  groupName: ANIMAL_LIMITS.groupNameLength,
  notes: ANIMAL_LIMITS.notesLength,
};

function getCell(
  row: TableRow,
  mapping: ColumnMapping,
  field: ImportField | null,
): Cell | undefined {
  const columnIndex = field === null ? undefined : mapping[field];
  return columnIndex === undefined ? undefined : row.cells[columnIndex];
}

function inferColumnOrder(
  table: HerdTable,
  mapping: ColumnMapping,
  field: DateField,
): DateOrderInference {
  return inferDateOrder(table.rows.map((row) => getCellValueText(getCell(row, mapping, field))));
}

/** Returns a date such as 03/05/2022 when the file does not settle how to read it, else null. */
export function findAmbiguousDate(table: HerdTable, mapping: ColumnMapping): string | null {
  const inferences = DATE_FIELDS.map((field) => inferColumnOrder(table, mapping, field));
  return (
    inferences.find(({ order, example }) => order === null && example !== null)?.example ?? null
  );
}

/** True when `field` has no column, or is blank in some row. */
export function hasBlankCell(
  table: HerdTable,
  mapping: ColumnMapping,
  field: ImportField,
): boolean {
  return table.rows.some((row) => getCellValueText(getCell(row, mapping, field)) === '');
}

function parseDate(text: string, field: DateField, context: RowContext) {
  if (text === '') return undefined;
  const result = parseDateText(text, context.dateOrders.get(field) ?? null, context.today);
  if (result === 'ambiguous') throw new CellError('ambiguous_date', field);
  if (result === 'invalid' || (field !== 'birthDate' && result.isApproximate)) {
    throw new CellError('invalid_date', field);
  }
  if (result.date > context.today) throw new CellError('future_date', field);
  return result;
}

function parseBirth(dateText: string, ageText: string, context: RowContext) {
  if (dateText.startsWith(APPROXIMATION_SIGN)) {
    const birth = parseDate(dateText.slice(1).trim(), 'birthDate', context);
    return birth && { ...birth, isApproximate: true };
  }
  if (dateText !== '' || ageText === '') return parseDate(dateText, 'birthDate', context);
  const ageHeader = context.headers[context.mapping.age ?? 0] ?? '';
  return { date: parseAgeAsBirthDate(ageText, ageHeader, context.today), isApproximate: true };
}

/** Either column may hold a word such as "bull", which gives both values; an explicit sex wins. */
function parseKind(speciesText: string, sexText: string): Pick<ParsedRow, 'species' | 'sex'> {
  const kind = findAnimalKind(speciesText);
  if (speciesText !== '' && !kind) throw new CellError('unknown_species', 'species');
  const kindInSexColumn = findAnimalKind(sexText);
  const sex = findSex(sexText) ?? kindInSexColumn?.sex;
  if (sexText !== '' && !sex && !kindInSexColumn) throw new CellError('unknown_sex', 'sex');
  return { species: (kind ?? kindInSexColumn)?.species, sex: sex ?? kind?.sex };
}

function checkLength(text: string, field: keyof typeof MAX_TEXT_LENGTHS): string {
  if (text.length > MAX_TEXT_LENGTHS[field]) throw new CellError('too_long', field);
  return text;
}

function parseRow(row: TableRow, context: RowContext): ParsedRow {
  const { mapping, headers } = context;
  const readText = (field: ImportField) => getCellValueText(getCell(row, mapping, field));
  const readDate = (field: DateField) => parseDate(readText(field), field, context)?.date;
  const readLine = (field: 'name' | 'breed' | 'groupName') =>
    checkLength(readText(field).replace(/\s+/g, ' '), field) || undefined;

  // An unquoted decimal comma splits a cell and shifts every later column.
  if (countFilledCells(row.cells.slice(headers.length)) > 0)
    throw new CellError('extra_cells', null);

  const tag = checkLength(parseTag(getCell(row, mapping, 'tag')).replace(/\s+/g, ' '), 'tag');
  const { species, sex } = parseKind(readText('species'), readText('sex'));
  const birth = parseBirth(readText('birthDate'), readText('age'), context);
  const weightKg = parseWeightKg(getCell(row, mapping, 'weightKg'));
  const weighedOn = readDate('weighedOn');
  if (isWeighingList(mapping)) {
    if (weightKg === undefined) throw new CellError('missing_weight', 'weightKg');
    if (weighedOn === undefined) throw new CellError('missing_weighing_date', 'weighedOn');
  }

  return {
    rowNumber: row.rowNumber,
    tag,
    species,
    sex,
    name: readLine('name'),
    breed: readLine('breed'),
    birthDate: birth?.date,
    isBirthDateApproximate: birth?.isApproximate,
    weightKg,
    weighedOn,
    groupName: readLine('groupName'),
    acquiredOn: readDate('acquiredOn'),
    // Status columns also hold words such as "pregnant", which leave the animal in the herd.
    disposalReason: findDisposalReason(readText('status')),
    disposedOn: readDate('disposedOn'),
    notes: checkLength(readText('notes'), 'notes') || undefined,
  };
}

/** Parses every row. `onProgress` is awaited between batches, so that a screen can draw. */
export async function parseRows(
  table: HerdTable,
  options: ParseOptions,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<ParseResult> {
  const getOrder = (field: DateField) =>
    inferColumnOrder(table, options.mapping, field).order ?? options.dateOrder;
  const context: RowContext = {
    ...options,
    headers: table.headers,
    dateOrders: new Map(DATE_FIELDS.map((field) => [field, getOrder(field)])),
  };

  const result: ParseResult = { rows: [], errors: [] };
  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_BATCH === 0) await onProgress?.(index / table.rows.length);
    try {
      result.rows.push(parseRow(row, context));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const value = getCellText(getCell(row, options.mapping, error.field));
      result.errors.push({
        rowNumber: row.rowNumber,
        reason: error.reason,
        field: error.field,
        value,
      });
    }
  }
  return result;
}
