import { eq } from 'drizzle-orm';

import { breedings, dailyYields, flockChanges } from '../../../database';
import { i18n } from '../../../i18n';
import { listWeights } from '../../farm';
import { toDateCell, toTextCell } from './cells';
import {
  buildAnimalRecordSheet,
  buildSheet,
  type FarmData,
  toFlagCell,
  toTitleCell,
  type WorkbookSheet,
} from './sheet';

const t = i18n.getFixedT(null, ['dataExport', 'farm', 'feeding']);

export async function buildWeighingSheets(farm: FarmData): Promise<WorkbookSheet[]> {
  return [
    buildAnimalRecordSheet(farm, t('sheets.weighings'), await listWeights(farm.db), [
      [t('farm:fields.weighedOn'), (row) => toDateCell(row.weighedOn)],
      [t('columns.weightKg'), (row) => row.weightKg],
      [t('columns.isEstimated'), (row) => toFlagCell(row.isEstimated)],
    ]),
  ];
}

export async function buildFlockChangeSheets(farm: FarmData): Promise<WorkbookSheet[]> {
  const rows = await farm.db
    .select()
    .from(flockChanges)
    .where(eq(flockChanges.isDeleted, false))
    .orderBy(flockChanges.date);
  return [
    buildAnimalRecordSheet(farm, t('sheets.flockChanges'), rows, [
      [t('columns.date'), (row) => toDateCell(row.date)],
      [t('columns.reason'), (row) => toTextCell(t(`flockChangeReasons.${row.reason}`))],
      [t('columns.headCount'), (row) => row.headCountChange],
    ]),
  ];
}

export async function buildBreedingSheets(farm: FarmData): Promise<WorkbookSheet[]> {
  const rows = await farm.db
    .select()
    .from(breedings)
    .where(eq(breedings.isDeleted, false))
    .orderBy(breedings.bredOn);
  return [
    buildAnimalRecordSheet(farm, t('sheets.breedings'), rows, [
      [t('columns.date'), (row) => toDateCell(row.bredOn)],
      [t('columns.method'), (row) => toTextCell(t(`breedingMethods.${row.method}`))],
      [t('columns.father'), (row) => toTitleCell(farm, row.sireId) ?? toTextCell(row.sireName)],
      [t('columns.confirmedOn'), (row) => toDateCell(row.confirmedOn)],
      [t('columns.expectedBirthOn'), (row) => toDateCell(row.expectedBirthOn)],
      [
        t('columns.outcome'),
        (row) => toTextCell(row.outcome && t(`breedingOutcomes.${row.outcome}`)),
      ],
      [t('columns.endedOn'), (row) => toDateCell(row.endedOn)],
    ]),
  ];
}

export async function buildYieldSheets(farm: FarmData): Promise<WorkbookSheet[]> {
  const rows = await farm.db
    .select()
    .from(dailyYields)
    .where(eq(dailyYields.isDeleted, false))
    .orderBy(dailyYields.date, dailyYields.updatedAt, dailyYields.id);
  // Of two phones' rows for one day, the later counts.
  const latestRows = new Map(
    rows.map((row) => [`${row.targetId} ${row.product} ${row.date}`, row]),
  );
  const visibleRows = [...latestRows.values()].filter(({ targetId }) => farm.titles.has(targetId));
  return [
    buildSheet(t('sheets.yields'), visibleRows, [
      [t('feeding:form.target'), (row) => toTitleCell(farm, row.targetId)],
      [t('columns.date'), (row) => toDateCell(row.date)],
      [t('columns.milkLitres'), (row) => (row.product === 'milk' ? row.quantity : null)],
      [t('columns.eggCount'), (row) => (row.product === 'egg' ? row.quantity : null)],
    ]),
  ];
}
