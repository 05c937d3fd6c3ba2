import { listAnimals, listGroups, listWeights } from '../farm';
import { openFarm, type TestFarm, TODAY } from '../farm/testing/openFarm';
import { importHerd } from './importHerd';
import { parseFile } from './testing/parseFile';

const HERD_FILE = "Birka;Turi;Vazni;Guruh\n0042;sigir;420,5;Sog'in\n0043;sigir;;sogʻin";

let farm: TestFarm;
beforeEach(async () => {
  farm = await openFarm();
});
afterEach(() => farm.close());

async function importFile(content: string, onProgress = async () => {}) {
  const parsed = await parseFile(content);
  const options = { defaultSpecies: null, isWeighingList: false, today: TODAY };
  return farm.write((writer) => importHerd(writer, parsed, options, onProgress));
}

test('creates the animals with their weights', async () => {
  await importFile(HERD_FILE);

  expect(await listAnimals(farm.db)).toMatchObject([
    { tag: '0042', species: 'cattle', sex: 'female', weightKg: 420.5, weighedOn: TODAY },
    { tag: '0043', weightKg: null },
  ]);
});

test('creates one group for two spellings of its name', async () => {
  await importFile(HERD_FILE);

  expect(await listGroups(farm.db)).toMatchObject([{ animalCount: 2 }]);
});

test('changes nothing when the same file is imported again', async () => {
  await importFile(HERD_FILE);

  expect(await importFile(HERD_FILE)).toEqual({
    newAnimals: [],
    updates: [],
    weighings: [],
    unchangedRowCount: 2,
    errors: [],
  });
});

test('keeps the values of an existing animal where its cells are blank', async () => {
  await farm.addAnimal({ tag: '0042', name: 'Targʻil' });

  await importFile('Birka;Laqabi;Zoti\n0042;;Shvis');

  expect(await listAnimals(farm.db)).toMatchObject([{ name: 'Targʻil', breed: 'Shvis' }]);
});

test('keeps the current weight when an older weighing is imported', async () => {
  await importFile(HERD_FILE);

  await importFile('Birka;Sana;Vazn\n0042;2026-05-01;300');

  expect(await listAnimals(farm.db, { search: '0042' })).toMatchObject([{ weightKg: 420.5 }]);
});

test('keeps every weighing of an animal once, also after a second import', async () => {
  const weighingsFile = 'Birka;Sana;Vazn\n0042;2026-07-01;350\n0042;2026-05-01;300';
  await farm.addAnimal({ tag: '0042' });

  await importFile(weighingsFile);
  await importFile(weighingsFile);

  expect(await listWeights(farm.db)).toMatchObject([
    { weighedOn: '2026-05-01', weightKg: 300 },
    { weighedOn: '2026-07-01', weightKg: 350 },
  ]);
});

test.each([
  ['sotilgan', 'sold', 'sold'],
  ['забита', 'dead', 'slaughtered'],
  ['нобуд бўлган', 'dead', 'died'],
  ['lost', 'dead', 'lost'],
])('imports the status "%s" as %s, %s', async (text, status, disposalReason) => {
  await importFile(`Birka;Turi;Holati\n1;buqa;${text}`);

  expect(await listAnimals(farm.db, { status: 'all' })).toMatchObject([
    { status, disposalReason, disposedOn: TODAY },
  ]);
});

test.each([
  'Birka;Turi;Holati;Fermaga kelgan sana;Chiqqan sanasi',
  'Бирка;Тури;Ҳолати;Фермага келган сана;Чиққан санаси',
  'Бирка;Вид;Статус;Дата поступления;Дата выбытия',
])('reads the dates of arrival and disposal under "%s"', async (header) => {
  await importFile(`${header}\n1;buqa;sotilgan;05.03.2025;07.09.2026`);

  expect(await listAnimals(farm.db, { status: 'all' })).toMatchObject([
    { acquiredOn: '2025-03-05', disposedOn: '2026-09-07' },
  ]);
});

test('saves nothing when the import fails halfway', async () => {
  await expect(
    importFile(HERD_FILE, () => Promise.reject(new Error('Disk is full'))),
  ).rejects.toThrow('Disk is full');

  expect(await listAnimals(farm.db)).toEqual([]);
});

test('stores each row of a weighing list once, however often it is imported', async () => {
  const weighingList = 'Birka;Sana;Vazn\n0042;2026-09-01;380\n0042;2026-05-01;300';
  await farm.addAnimal({ tag: '0042' });

  await importFile(weighingList);
  await importFile(weighingList);

  expect(await listWeights(farm.db)).toMatchObject([{ weightKg: 300 }, { weightKg: 380 }]);
});
