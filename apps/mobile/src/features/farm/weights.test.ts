import { setUpFarm } from '../health/testing/setUpFarm';
import { getAnimal } from './animalQueries';
import { clearWeight, deleteWeight, listWeights, recordWeights, updateWeight } from './weights';

const farm = setUpFarm();
let animalId;

beforeEach(async () => {
  animalId = await farm.addAnimal({ weightKg: 420, weighedOn: '2027-01-05' });
});

function recordWeight(weightKg, weighedOn, isEstimated = false) {
  const weight = { animalId, weightKg, weighedOn, isEstimated };
  return farm.write((writer) => recordWeights(writer, [weight]));
}

async function getCurrentWeightKg() {
  return (await getAnimal(farm.db, animalId)).weightKg;
}

test('a later weighing becomes the current weight, with its date and mark', async () => {
  await recordWeight(431, '2027-01-10', true);

  expect(await getAnimal(farm.db, animalId)).toMatchObject({
    weightKg: 431,
    weighedOn: '2027-01-10',
    isWeightEstimated: true,
  });
});

test('a back-dated weighing keeps the current weight', async () => {
  await recordWeight(300, '2026-06-01');

  expect(await getCurrentWeightKg()).toBe(420);
});

test('the last entry of a day corrects the earlier ones', async () => {
  for (const weightKg of [42, 4, 421, 425]) await recordWeight(weightKg, '2027-01-05');

  expect(await getCurrentWeightKg()).toBe(425);
});

test('the history is ordered by date and includes the weight at registration', async () => {
  await recordWeight(431, '2027-01-10');
  await recordWeight(300, '2026-06-01');

  const weights = await listWeights(farm.db, [animalId]);

  expect(weights.map(({ weightKg }) => weightKg)).toEqual([300, 420, 431]);
});

test('undoing a weighing restores the previous weight', async () => {
  const undo = await recordWeight(431, '2027-01-10');

  await farm.write(undo);

  expect(await getCurrentWeightKg()).toBe(420);
});

test('clearing the current weight falls back to the previous one', async () => {
  await recordWeight(300, '2026-06-01');

  await farm.write((writer) => clearWeight(writer, animalId));

  expect(await getCurrentWeightKg()).toBe(300);
});

test('an undone deletion does not make a corrected entry current', async () => {
  await recordWeight(43, '2027-01-10');
  await recordWeight(431, '2027-01-10');
  const [, mistypedWeight] = await listWeights(farm.db, [animalId]);

  await farm.write(await farm.write((writer) => deleteWeight(writer, mistypedWeight)));

  expect(await getCurrentWeightKg()).toBe(431);
});

test('a corrected earlier entry of a day does not become the current weight', async () => {
  for (const weightKg of [42, 425]) await recordWeight(weightKg, '2027-01-10');
  const [, mistypedWeight] = await listWeights(farm.db, [animalId]);

  await farm.write((writer) =>
    updateWeight(writer, mistypedWeight, { weightKg: 424, weighedOn: '2027-01-10' }),
  );

  expect(await getCurrentWeightKg()).toBe(425);
});

test('undo reverts a correction of the weight at registration', async () => {
  const [weight] = await listWeights(farm.db, [animalId]);
  const undo = await farm.write((writer) =>
    updateWeight(writer, weight, { weightKg: 402, weighedOn: '2027-01-02' }),
  );
  expect(await getCurrentWeightKg()).toBe(402);

  await farm.write(undo);

  expect(await listWeights(farm.db, [animalId])).toEqual([weight]);
});
