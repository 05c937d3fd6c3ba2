import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { changeLocale, LOCALES } from '../../../i18n';
import { listAnimals, recordWeights } from '../../farm';
import { openFarm, TODAY } from '../../farm/testing/openFarm';
import { importHerd } from '../../herdImport/importHerd';
import { parseFile } from '../../herdImport/testing/parseFile';
import { writeFarmWorkbook } from './writeFarmWorkbook';

const COW = { species: 'cattle', sex: 'female' };
const ANIMALS = [
  {
    ...COW,
    tag: '0042',
    name: 'Targʻil',
    breed: 'Qora-ola',
    birthDate: '2022-03-05',
    weightKg: 420.5,
    weighedOn: '2026-12-01',
    notes: 'Line 1\n<Line> & "2"',
  },
  { tag: '=1+1', name: '=SUM(A1:A9)', species: 'sheep', sex: 'male', notes: '@home' },
  { tag: '+7', name: '-Oqtosh', species: 'goat', sex: 'unknown', notes: '+998901234567' },
  {
    tag: '-3',
    species: 'horse',
    sex: 'male',
    status: 'sold',
    disposalReason: 'sold',
    disposedOn: TODAY,
  },
  {
    tag: '@9',
    species: 'other',
    sex: 'unknown',
    status: 'dead',
    disposalReason: 'slaughtered',
    disposedOn: TODAY,
  },
  {
    tag: '860000000000000042',
    species: 'poultry',
    sex: 'unknown',
    status: 'dead',
    disposalReason: 'lost',
    disposedOn: TODAY,
  },
  {
    ...COW,
    tag: '42',
    birthDate: '2024-01-11',
    isBirthDateApproximate: true,
    weightKg: 1.25,
    weighedOn: '2024-01-12',
  },
];
const IMPORTED_FIELDS = [
  'tag',
  'name',
  'species',
  'sex',
  'breed',
  'birthDate',
  'isBirthDateApproximate',
  'weightKg',
  'weighedOn',
  'groupName',
  'status',
  'disposalReason',
  'disposedOn',
  'notes',
];

let farm;
let emptyFarm;

beforeEach(async () => {
  await changeLocale('ru');
  farm = await openFarm();
  emptyFarm = await openFarm();
});
afterEach(() => Promise.all([farm.close(), emptyFarm.close()]));

async function addEveryKindOfRecord(writer) {
  const groupId = await writer.create('group', { name: '=Sogʻin' });
  const [animalId] = await writer.createMany(
    'animal',
    ANIMALS.map((animal) => ({ ...animal, groupId })),
  );
  const target = { targetType: 'animal', targetId: animalId };
  const flockId = await writer.create('animal', {
    name: 'Tovuqlar',
    isFlock: true,
    species: 'poultry',
    sex: 'unknown',
  });
  await writer.create('flockChange', {
    animalId: flockId,
    date: TODAY,
    reason: 'initial',
    headCountChange: 30,
  });
  await recordWeights(writer, [{ animalId, weightKg: 431, weighedOn: TODAY }]);
  await writer.create('healthRecord', {
    animalId,
    type: 'treatment',
    date: TODAY,
    medicationName: 'Ivermektin',
    doseMl: 8.4,
    meatWithdrawal: { status: 'period', days: 49 },
    milkWithdrawal: { status: 'unknown' },
  });
  await writer.create('vaccination', { animalId, vaccine: 'Kuydirgi', dueDate: TODAY });
  await writer.create('feedingPlan', {
    ...target,
    name: 'Qish',
    items: [{ feed: 'Beda', kgPerDay: 6, mealsPerDay: 2 }],
  });
  await writer.create('breeding', { animalId, method: 'mating', bredOn: TODAY });
  await writer.create('dailyYield', { ...target, product: 'milk', date: TODAY, quantity: 14.5 });
  return animalId;
}

async function importInto(targetFarm, workbook) {
  const parsed = await parseFile(workbook);
  const options = { defaultSpecies: null, isWeighingList: false, today: TODAY };
  return targetFarm.write((writer) => importHerd(writer, parsed, options, async () => {}));
}

async function listImportedFields({ db }) {
  const animals = await listAnimals(db, { status: 'all', isFlock: false });
  return animals.map((animal) => IMPORTED_FIELDS.map((field) => animal[field]));
}

async function readRowsBySheet() {
  const sheets = await readXlsxFile(await writeFarmWorkbook(farm.db));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(1)]));
}

describe.each(LOCALES)('in locale %s', (locale) => {
  let workbook;

  beforeEach(async () => {
    await changeLocale(locale);
    await farm.write(addEveryKindOfRecord);
    workbook = await writeFarmWorkbook(farm.db);
  });

  test('the importer rebuilds the animals on another farm', async () => {
    const { errors } = await importInto(emptyFarm, workbook);

    expect(errors).toEqual([]);
    expect(await listImportedFields(emptyFarm)).toEqual(await listImportedFields(farm));
  });

  test('the importer reads a workbook of format 1', async () => {
    const path = join(__dirname, '..', 'testing', `format-1-${locale}.xlsx`);

    await importInto(emptyFarm, new Uint8Array(readFileSync(path)));

    expect(await listImportedFields(emptyFarm)).toEqual(await listImportedFields(farm));
  });

  test('the importer changes nothing on the same farm', async () => {
    expect(await importInto(farm, workbook)).toMatchObject({ unchangedRowCount: ANIMALS.length });
  });
});

test('writes a sheet for every kind of record', async () => {
  await farm.write(addEveryKindOfRecord);

  expect(Object.keys(await readRowsBySheet())).toEqual([
    'Животные',
    'Стада без бирок',
    'Группы',
    'История здоровья',
    'Прививки',
    'Рационы',
    'Взвешивания',
    'Случки',
    'Молоко и яйца',
    'Изменения поголовья',
  ]);
});

test('writes no formula', async () => {
  await farm.write(addEveryKindOfRecord);

  const entries = unzipSync(await writeFarmWorkbook(farm.db));

  expect(
    Object.values(entries)
      .map((entry) => strFromU8(entry))
      .join(''),
  ).not.toMatch(/<f[\s>]/);
});

test('tells an unknown withdrawal period from one that does not apply', async () => {
  await farm.write(addEveryKindOfRecord);

  const [row] = (await readRowsBySheet())['История здоровья'];

  expect(row.slice(4, 10)).toEqual(['Ivermektin', 8.4, 1, 49, 'неизвестно', null]);
});

test('leaves out the records of a deleted animal', async () => {
  const animalId = await farm.write(addEveryKindOfRecord);
  await farm.write((writer) => writer.delete('animal', [animalId]));

  expect(JSON.stringify(await readRowsBySheet())).not.toMatch(/0042 ·|Ivermektin|Kuydirgi|Beda/);
});

test('writes only the header of the animals for an empty farm', async () => {
  expect(await readRowsBySheet()).toEqual({ Животные: [] });
});
