import type { Cell } from 'write-excel-file/universal-single-thread';

import { i18n } from '../../../i18n';
import { type Animal, listGroups } from '../../farm';
import { toDateCell, toTextCell } from './cells';
import { buildSheet, type Column, type FarmData, toTitleCell, type WorkbookSheet } from './sheet';

const t = i18n.getFixedT(null, ['dataExport', 'common', 'farm']);

function getStatusText({ status, disposalReason }: Animal): string {
  return disposalReason ? t(`farm:disposalReason.${disposalReason}`) : t(`farm:status.${status}`);
}

function toBirthDateCell({ birthDate, isBirthDateApproximate }: Animal): Cell {
  return birthDate && isBirthDateApproximate ? toTextCell(`≈${birthDate}`) : toDateCell(birthDate);
}

/** The importer recognises these headers and values. Of two similar headers it reads the first. */
function listDetailColumns(): Column<Animal>[] {
  return [
    [t('farm:fields.species'), (animal) => toTextCell(t(`common:species.${animal.species}`))],
    [t('farm:fields.sex'), (animal) => toTextCell(t(`common:sex.${animal.sex}`))],
    [t('farm:fields.breed'), (animal) => toTextCell(animal.breed)],
    [t('farm:fields.birthDate'), toBirthDateCell],
    [t('columns.weightKg'), (animal) => animal.weightKg],
    [t('farm:fields.weighedOn'), (animal) => toDateCell(animal.weighedOn)],
    [t('farm:fields.groupName'), (animal) => toTextCell(animal.groupName)],
    [t('farm:fields.status'), (animal) => toTextCell(getStatusText(animal))],
    [t('farm:fields.notes'), (animal) => toTextCell(animal.notes)],
    [t('farm:fields.acquiredOn'), (animal) => toDateCell(animal.acquiredOn)],
    [t('columns.disposedOn'), (animal) => toDateCell(animal.disposedOn)],
    [t('columns.disposalPrice'), (animal) => animal.disposalPriceUzs],
    [t('columns.reason'), (animal) => toTextCell(animal.disposalCause)],
  ];
}

/** A flock has no tag, so it would be an invalid row on the sheet that the importer reads. */
export function buildAnimalSheets(farm: FarmData): WorkbookSheet[] {
  const taggedAnimals = farm.animals.filter(({ isFlock }) => !isFlock);
  const flocks = farm.animals.filter(({ isFlock }) => isFlock);
  return [
    buildSheet(t('sheets.animals'), taggedAnimals, [
      [t('farm:fields.tag'), (animal) => toTextCell(animal.tag)],
      [t('farm:fields.name'), (animal) => toTextCell(animal.name)],
      ...listDetailColumns(),
      [t('columns.mother'), (animal) => toTitleCell(farm, animal.motherId)],
      [t('columns.father'), (animal) => toTitleCell(farm, animal.fatherId)],
    ]),
    buildSheet(t('sheets.flocks'), flocks, [
      [t('farm:fields.flockName'), (flock) => toTitleCell(farm, flock.id)],
      [t('columns.headCount'), (flock) => flock.headCount],
      ...listDetailColumns(),
    ]),
  ];
}

export async function buildGroupSheets({ db }: FarmData): Promise<WorkbookSheet[]> {
  return [
    buildSheet(t('farm:groups.title'), await listGroups(db), [
      [t('farm:groups.name'), (group) => toTextCell(group.name)],
      [t('columns.headCount'), (group) => group.headCount],
    ]),
  ];
}
