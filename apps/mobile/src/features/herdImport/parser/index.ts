export { getCellText } from './cells';
export {
  assignColumn,
  canFillField,
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
  isWeighingList,
  matchColumns,
} from './columns';
export { type DateOrder, parseDateText } from './dates';
export { HerdFileError, MAX_FILE_BYTE_COUNT } from './fileErrors';
export { findAmbiguousDate, hasBlankCell, parseRows, type ParseResult } from './parseRows';
export * from './planImport';
export { type HerdTable, readHerdTable } from './readHerdTable';
export type { RowError } from './rowErrors';
export { findAnimalKind } from './vocabulary';
