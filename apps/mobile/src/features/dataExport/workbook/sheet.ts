import type { Cell, SheetOptions } from 'write-excel-file/universal-single-thread';

import type { Db } from '../../../database';
import { i18n } from '../../../i18n';
import { colors } from '../../../theme';
import type { Animal } from '../../farm';
import { toTextCell } from './cells';

/** In characters. */
const MIN_COLUMN_WIDTH = 14;
const MAX_COLUMN_WIDTH = 45;
const COLUMN_PADDING = 3;

export type WorkbookSheet = SheetOptions<never> & { data: Cell[][] };
export type Column<Row> = [header: string, getCell: (row: Row) => Cell];

export interface FarmData {
  db: Db;
  /** Every undeleted animal and flock, in the order of the farm list. */
  animals: Animal[];
  /** The tag and name of each undeleted animal, and the name of each undeleted group, by id. */
  titles: ReadonlyMap<string, string>;
}

export type BuildSheets = (farm: FarmData) => WorkbookSheet[] | Promise<WorkbookSheet[]>;

function getTextLength(cell: Cell): number {
  return cell && typeof cell === 'object' && 'value' in cell && typeof cell.value === 'string'
    ? cell.value.length
    : 0;
}

function getColumnWidth(rows: Cell[][], columnIndex: number): number {
  const textLength = rows.reduce((max, row) => Math.max(max, getTextLength(row[columnIndex])), 0);
  return Math.min(Math.max(textLength + COLUMN_PADDING, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}

export function buildSheet<Row>(name: string, rows: Row[], columns: Column<Row>[]): WorkbookSheet {
  const headerRow = columns.map(([value]): Cell => ({
    value,
    fontWeight: 'bold',
    textColor: colors.onPrimary,
    backgroundColor: colors.primary,
  }));
  const data = [headerRow, ...rows.map((row) => columns.map(([, getCell]) => getCell(row)))];
  return {
    sheet: name,
    data,
    columns: columns.map((_, index) => ({ width: getColumnWidth(data, index) })),
    stickyRowsCount: 1,
  };
}

export function toFlagCell(isSet: boolean): Cell {
  return toTextCell(isSet ? i18n.t('common:yes') : null);
}

export function toTitleCell({ titles }: FarmData, id: string | null): Cell {
  return toTextCell(id && titles.get(id));
}

/** The records of a deleted animal are hidden in the app, and so left out of the workbook. */
export function buildAnimalRecordSheet<Row extends { animalId: string }>(
  farm: FarmData,
  name: string,
  rows: Row[],
  columns: Column<Row>[],
): WorkbookSheet {
  return buildSheet(
    name,
    rows.filter(({ animalId }) => farm.titles.has(animalId)),
    [[i18n.t('farm:animal'), ({ animalId }) => toTitleCell(farm, animalId)], ...columns],
  );
}
