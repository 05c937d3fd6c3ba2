import { screen, waitFor } from '@testing-library/react-native';

import { healthRecords, vaccinations } from '../../database';
import { fillInput, pressLastControl } from '../../testing/interactions';
import { buildDosage, buildMedication, writeReference } from '../../testing/referenceFactories';
import { renderApp } from '../../testing/renderApp';
import { listAnimals } from '../farm';

const DAYS_28 = { status: 'period', days: 28 };
const DAYS_14 = { status: 'period', days: 14 };
const DOSAGES = [
  buildDosage({ species: 'sheep', dosePerKgMl: 0.1, meatWithdrawal: DAYS_14 }),
  buildDosage({ species: 'cattle', dosePerKgMl: 0.02, meatWithdrawal: DAYS_28 }),
];

function buildEwe(index, fields) {
  const tag = String(index + 1).padStart(4, '0');
  return {
    tag,
    species: 'sheep',
    sex: 'female',
    weightKg: 40 + index,
    weighedOn: '2027-01-10',
    ...fields,
  };
}

/** Opens the selection of a whole group, and returns a reader of the phone's database. */
async function selectGroup(animals, dosages = DOSAGES) {
  const { readDatabase } = await renderApp({
    arrange: async (writer) => {
      await writeReference(writer, { medications: [buildMedication({ dosages })] });
      const groupId = await writer.create('group', { name: 'Otar' });
      await writer.create('group', { name: 'Boʻrdoqi' });
      await writer.createMany(
        'animal',
        animals.map((animal) => ({ ...animal, groupId })),
      );
      return groupId;
    },
    route: (groupId) => ({ name: 'GroupDetail', params: { groupId } }),
  });
  await pressLastControl('button', 'Hayvonlar: Tanlash');
  await screen.findByRole('heading', { name: /^Tanlandi: [1-9]/ });
  return readDatabase;
}

async function selectLargeGroupWithExclusions() {
  const statuses = { 10: 'sold', 11: 'sold', 12: 'dead' };
  const readDatabase = await selectGroup(
    Array.from({ length: 300 }, (_, index) => buildEwe(index, { status: statuses[index] })),
  );
  for (const tag of [/^0001/, /^0002/, /^0003/]) await pressLastControl('checkbox', tag);
  return readDatabase;
}

async function chooseMedication() {
  await pressLastControl('button', 'Davolash');
  await pressLastControl('button', /Dorini tanlang/);
  await pressLastControl('radio', /Ivermektin/);
  await screen.findByText(/^Manba: Test label/);
}

async function openDoses() {
  await chooseMedication();
  await pressLastControl('button', 'Dozalarni hisoblash');
}

async function recordDoses() {
  await pressLastControl('button', /Yozib qoʻyish/);
  await screen.findByText(/^Davolash yozildi/);
}

const listRecords = (db) => db.select().from(healthRecords).orderBy(healthRecords.doseMl);

test('a group of 300 with 2 sold, 1 dead and 3 excluded gets 294 treatment records', async () => {
  const readDatabase = await selectLargeGroupWithExclusions();
  await openDoses();

  await recordDoses();

  expect(await readDatabase(listRecords)).toHaveLength(294);
});

test('a group of 300 with 2 sold, 1 dead and 3 excluded gets 294 vaccinations', async () => {
  const readDatabase = await selectLargeGroupWithExclusions();
  await pressLastControl('button', 'Emlash');
  await fillInput('Qaysi kasallikka qarshi', 'Oqsil');

  await pressLastControl('button', 'Saqlash');

  await screen.findByRole('button', { name: 'Qaytarish' });
  expect(await readDatabase((db) => db.select().from(vaccinations))).toHaveLength(294);
});

test('records the dose and the withdrawal period of each species', async () => {
  const readDatabase = await selectGroup([
    buildEwe(0),
    buildEwe(1, { species: 'cattle', weightKg: 250 }),
  ]);
  await openDoses();

  await recordDoses();

  expect(await readDatabase(listRecords)).toMatchObject([
    { doseMl: 4, meatWithdrawal: DAYS_14 },
    { doseMl: 5, meatWithdrawal: DAYS_28 },
  ]);
});

test('leaves out an animal that is unticked in the list of doses', async () => {
  const readDatabase = await selectGroup([buildEwe(0), buildEwe(1)]);
  await openDoses();
  await pressLastControl('checkbox', /^0001.*ml/);

  await recordDoses();

  expect(await readDatabase(listRecords)).toMatchObject([{ doseMl: 4.1 }]);
});

test('names an animal without a weight before recording the others', async () => {
  await selectGroup([buildEwe(0), buildEwe(1, { weightKg: null, weighedOn: null })]);
  await openDoses();

  await pressLastControl('button', /Yozib qoʻyish/);

  expect(await screen.findByText('Bularga davolash yozilmaydi: 0002.')).toBeOnTheScreen();
});

test('calculates nothing until one of several indications is chosen', async () => {
  await selectGroup([buildEwe(0)], [DOSAGES[0], buildDosage({ species: 'sheep' })]);

  await chooseMedication();

  expect(screen.getByRole('button', { name: 'Dozalarni hisoblash' })).toBeDisabled();
});

test("calculates nothing for a rate outside the label's range", async () => {
  await selectGroup([buildEwe(0)], [buildDosage({ species: 'sheep', dosePerKgMlUpper: 0.04 })]);
  await chooseMedication();

  await fillInput('1 kg vaznga', '0,4');

  expect(screen.getByRole('button', { name: 'Dozalarni hisoblash' })).toBeDisabled();
});

test('doses a typed medicine from each weight', async () => {
  const readDatabase = await selectGroup([buildEwe(0), buildEwe(20)]);
  await pressLastControl('button', 'Davolash');
  await pressLastControl('button', /Boshqa dori/);
  await fillInput('Dori', 'Klozantel');
  await fillInput('Miqdori', '1');
  await fillInput('Har necha kg ga', '20');
  await pressLastControl('button', 'Dozalarni hisoblash');

  await recordDoses();

  expect(await readDatabase(listRecords)).toMatchObject([
    { medicationName: 'Klozantel', doseMl: 2, meatWithdrawal: { status: 'unknown' } },
    { doseMl: 3 },
  ]);
});

test('undo deletes every record of the treatment', async () => {
  const readDatabase = await selectGroup([buildEwe(0), buildEwe(1)]);
  await openDoses();
  await recordDoses();

  await pressLastControl('button', 'Qaytarish');

  await waitFor(async () =>
    expect(await readDatabase(listRecords)).toMatchObject([
      { isDeleted: true },
      { isDeleted: true },
    ]),
  );
});

test('moves only the selected animals', async () => {
  const readDatabase = await selectGroup([buildEwe(0), buildEwe(1)]);
  await pressLastControl('checkbox', /^0001/);
  await pressLastControl('button', 'Koʻchirish');

  await pressLastControl('radio', /Boʻrdoqi/);

  await screen.findByText('Guruhga qoʻshildi: 1');
  expect(await readDatabase(listAnimals)).toMatchObject([
    { groupName: 'Otar' },
    { groupName: 'Boʻrdoqi' },
  ]);
});

test('drops sold animals from the selection', async () => {
  await selectGroup([buildEwe(0), buildEwe(1)]);
  await pressLastControl('button', 'Sotish');

  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByRole('heading', { name: 'Tanlandi: 0' })).toBeOnTheScreen();
});
