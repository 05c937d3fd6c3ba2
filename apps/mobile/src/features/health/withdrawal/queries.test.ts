import { recordTreatments } from '../records/writes';
import { buildPeriod, ONE_HEAD, setUpFarm, TODAY } from '../testing/setUpFarm';
import {
  listRestrictingTreatments,
  listRunningWithdrawals,
  listWithdrawalBatches,
} from './queries';

const UNKNOWN = { status: 'unknown' };
const PROHIBITED = { status: 'prohibited' };

const farm = setUpFarm();

function treatAnimals(animalIds, fields = {}) {
  const treatment = {
    date: TODAY,
    medicationName: 'Oksitetratsiklin',
    meatWithdrawal: buildPeriod(0),
    milkWithdrawal: buildPeriod(7),
    ...fields,
  };
  const doses = animalIds.map((animalId) => ({ animalId, doseMl: 5 }));
  return farm.write((writer) => recordTreatments(writer, treatment, doses));
}

async function readWithdrawal(animalId, onDate = TODAY) {
  return (await listRunningWithdrawals(farm.db, onDate)).get(animalId);
}

test.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
  ['2027-01-18', true],
  ['2027-01-19', false],
])('on %s a 7-day period from 11 January is running: %s', async (onDate, isRunning) => {
  const animalId = await farm.addAnimal();
  await treatAnimals([animalId]);

  expect((await readWithdrawal(animalId, onDate)) !== undefined).toBe(isRunning);
});

test.each([
  [[buildPeriod(9), buildPeriod(7)], { status: 'period', endDate: '2027-01-20' }],
  [[UNKNOWN, buildPeriod(90)], { status: 'unknown', endDate: null }],
  [[PROHIBITED, UNKNOWN], { status: 'prohibited', endDate: null }],
])('the strictest of %j holds', async (periods, expectedRestriction) => {
  const animalId = await farm.addAnimal();
  for (const milkWithdrawal of periods) await treatAnimals([animalId], { milkWithdrawal });

  expect(await readWithdrawal(animalId)).toEqual({ milk: expectedRestriction });
});

test('a male has no milk restriction', async () => {
  const animalId = await farm.addAnimal({ sex: 'male' });
  await treatAnimals([animalId], { milkWithdrawal: PROHIBITED });

  expect(await readWithdrawal(animalId)).toBeUndefined();
});

test('a hen has an unknown egg restriction when the treatment gives no period', async () => {
  const animalId = await farm.addAnimal({ species: 'poultry' });
  await treatAnimals([animalId]);

  expect(await readWithdrawal(animalId)).toEqual({ egg: { status: 'unknown', endDate: null } });
});

test('a deleted treatment restricts nothing', async () => {
  const animalId = await farm.addAnimal();
  const recordIds = await treatAnimals([animalId]);

  await farm.write((writer) => writer.delete('healthRecord', recordIds));

  expect(await readWithdrawal(animalId)).toBeUndefined();
});

test("correcting a treatment's date moves the end of its period", async () => {
  const animalId = await farm.addAnimal();
  const [recordId] = await treatAnimals([animalId]);

  await farm.write((writer) => writer.update('healthRecord', recordId, { date: '2027-01-09' }));

  expect((await readWithdrawal(animalId)).milk.endDate).toBe('2027-01-16');
});

test('active animals with the same restrictions share one row', async () => {
  const animalIds = [
    await farm.addAnimal({ tag: '1' }),
    await farm.addAnimal({ tag: '2' }),
    await farm.addAnimal({ tag: '3', status: 'sold' }),
  ];
  await treatAnimals(animalIds);
  await treatAnimals([await farm.addAnimal({ tag: '4' })], { milkWithdrawal: UNKNOWN });

  const batches = await listWithdrawalBatches(farm.db, ONE_HEAD, TODAY);

  expect(batches.map(({ withdrawal, headCount }) => [withdrawal.milk.status, headCount])).toEqual([
    ['unknown', 1],
    ['period', 2],
  ]);
});

test('one treatment of several animals is listed once, with all its records', async () => {
  const animalIds = [await farm.addAnimal({ tag: '1' }), await farm.addAnimal({ tag: '2' })];
  const recordIds = await treatAnimals(animalIds);
  await treatAnimals(animalIds, { date: '2026-01-01' });

  const treatments = await listRestrictingTreatments(farm.db, { cohortKey: 'cattle' }, TODAY);

  expect(treatments.map((row) => row.recordIds.toSorted())).toEqual([recordIds.toSorted()]);
});
