import { eq } from 'drizzle-orm';
import type { Cell } from 'write-excel-file/universal-single-thread';

import {
  feedingPlans,
  type HealthRecord,
  healthRecords,
  type Vaccination,
  vaccinations,
  type WithdrawalPeriod,
} from '../../../database';
import { i18n } from '../../../i18n';
import { toDateCell, toTextCell } from './cells';
import {
  buildAnimalRecordSheet,
  buildSheet,
  type Column,
  type FarmData,
  toFlagCell,
  toTitleCell,
  type WorkbookSheet,
} from './sheet';

const t = i18n.getFixedT(null, ['dataExport', 'farm', 'feeding', 'health']);

/** An unknown period is spelled out, because an empty cell would read as "no waiting". */
function toWithdrawalCell(period: WithdrawalPeriod | null): Cell {
  if (period === null) return null;
  if (period.status === 'prohibited') return toTextCell(t('health:withdrawal.prohibited'));
  return period.days ?? toTextCell(t('health:withdrawal.unknown'));
}

function listVetColumns(): Column<HealthRecord | Vaccination>[] {
  return [
    [t('health:details.vetName'), (row) => toTextCell(row.vetName)],
    [t('health:confirmed.title'), (row) => toFlagCell(row.confirmedByVetId !== null)],
    [t('farm:fields.notes'), (row) => toTextCell(row.notes)],
  ];
}

export async function buildHealthRecordSheets(farm: FarmData): Promise<WorkbookSheet[]> {
  const rows = await farm.db
    .select()
    .from(healthRecords)
    .where(eq(healthRecords.isDeleted, false))
    .orderBy(healthRecords.date);
  return [
    buildAnimalRecordSheet(farm, t('health:history.title'), rows, [
      [t('columns.date'), (row) => toDateCell(row.date)],
      [t('health:record.type'), (row) => toTextCell(t(`health:type.${row.type}`))],
      [t('health:record.diagnosis.treatment'), (row) => toTextCell(row.diagnosis)],
      [t('health:record.medicine'), (row) => toTextCell(row.medicationName)],
      [t('columns.doseMl'), (row) => row.doseMl],
      [t('columns.courseDays'), (row) => (row.medicationName ? row.courseDayCount : null)],
      [t('columns.meatWithdrawal'), (row) => toWithdrawalCell(row.meatWithdrawal)],
      [t('columns.milkWithdrawal'), (row) => toWithdrawalCell(row.milkWithdrawal)],
      [t('columns.eggWithdrawal'), (row) => toWithdrawalCell(row.eggWithdrawal)],
      ...listVetColumns(),
    ]),
  ];
}

export async function buildVaccinationSheets(farm: FarmData): Promise<WorkbookSheet[]> {
  const rows = await farm.db
    .select()
    .from(vaccinations)
    .where(eq(vaccinations.isDeleted, false))
    .orderBy(vaccinations.dueDate);
  return [
    buildAnimalRecordSheet(farm, t('sheets.vaccinations'), rows, [
      [t('health:type.vaccination'), (row) => toTextCell(row.vaccine)],
      [t('columns.dueDate'), (row) => toDateCell(row.dueDate)],
      [t('health:vaccination.doneDate'), (row) => toDateCell(row.doneDate)],
      [t('columns.boosterDays'), (row) => row.boosterAfterDays],
      [t('columns.repeatMonths'), (row) => row.repeatIntervalMonths],
      ...listVetColumns(),
    ]),
  ];
}

export async function buildFeedingPlanSheets(farm: FarmData): Promise<WorkbookSheet[]> {
  const plans = await farm.db
    .select()
    .from(feedingPlans)
    .where(eq(feedingPlans.isDeleted, false))
    .orderBy(feedingPlans.name);
  const rows = plans
    .filter(({ targetId }) => farm.titles.has(targetId))
    .flatMap((plan) => plan.items.map((item) => ({ plan, ...item })));
  return [
    buildSheet(t('feeding:title'), rows, [
      [t('feeding:form.target'), (row) => toTitleCell(farm, row.plan.targetId)],
      [t('feeding:planTitle'), (row) => toTextCell(row.plan.name)],
      [t('feeding:form.feed'), (row) => toTextCell(row.feed)],
      [t('columns.kgPerDay'), (row) => row.kgPerDay],
      [t('feeding:form.mealsPerDay'), (row) => row.mealsPerDay],
      [t('columns.pricePerKg'), (row) => row.pricePerKgUzs],
    ]),
  ];
}
