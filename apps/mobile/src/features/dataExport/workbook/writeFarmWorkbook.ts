// This entry point needs neither a Worker nor a Blob; Hermes has no Worker.
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import type { Db } from '../../../database';
import type { EntityType } from '../../../sync';
import { getAnimalTitle, listAnimals, listGroups } from '../../farm';
import { buildAnimalSheets, buildGroupSheets } from './animalSheets';
import {
  buildFeedingPlanSheets,
  buildHealthRecordSheets,
  buildVaccinationSheets,
} from './healthSheets';
import {
  buildBreedingSheets,
  buildFlockChangeSheets,
  buildWeighingSheets,
  buildYieldSheets,
} from './herdSheets';
import type { BuildSheets, FarmData, WorkbookSheet } from './sheet';

type FarmEntityType = Exclude<EntityType, 'vetContact'>;

/** In sheet order. A new synced entity type does not compile until it has an entry. */
const SHEET_BUILDERS: Record<FarmEntityType, BuildSheets> = {
  animal: buildAnimalSheets,
  group: buildGroupSheets,
  healthRecord: buildHealthRecordSheets,
  vaccination: buildVaccinationSheets,
  feedingPlan: buildFeedingPlanSheets,
  weighing: buildWeighingSheets,
  breeding: buildBreedingSheets,
  dailyYield: buildYieldSheets,
  flockChange: buildFlockChangeSheets,
};

async function readFarmData(db: Db): Promise<FarmData> {
  const animals = await listAnimals(db, { status: 'all' });
  const groups = await listGroups(db);
  const titles = new Map([
    ...animals.map((animal) => [animal.id, getAnimalTitle(animal)] as const),
    ...groups.map((group) => [group.id, group.name] as const),
  ]);
  return { db, animals, titles };
}

/** Returns an XLSX file, in the current language, with a sheet for each kind of record in use. */
export async function writeFarmWorkbook(db: Db): Promise<Uint8Array> {
  const farm = await readFarmData(db);
  const sheets: WorkbookSheet[] = [];
  for (const buildSheets of Object.values(SHEET_BUILDERS)) {
    sheets.push(...(await buildSheets(farm)));
  }
  // The sheet of animals stays even when empty, so that the importer never picks another.
  const usedSheets = sheets.filter(({ data }, index) => index === 0 || data.length > 1);
  return new Uint8Array(await writeXlsxFile(usedSheets).toArrayBuffer());
}
