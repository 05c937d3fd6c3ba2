import { setUpTwoPhones } from '../../sync/testing/setUpPhones';
import { syncInOrder } from '../../sync/testing/testPhone';
import { getAnimal } from './animalQueries';
import { createFlock, recordFlockChange } from './flockChanges';
import { recordWeights } from './weights';

const DATE = '2025-03-01';
const phones = setUpTwoPhones();

/** Syncs both phones, and returns the animal's `field` on each. */
async function listConvergedValues(animalId, field) {
  const { first, second } = phones;
  await syncInOrder(first, second, first);
  const animals = await Promise.all(
    [first, second].map((phone) => getAnimal(phone.account.store.db, animalId)),
  );
  return animals.map((animal) => animal[field]);
}

test('the weight with the latest date wins over one entered later on another phone', async () => {
  const { first, second } = phones;
  const animalId = await first.addAnimal();
  await syncInOrder(first, second);

  await first.write((writer) =>
    recordWeights(writer, [{ animalId, weightKg: 420, weighedOn: DATE }]),
  );
  second.shiftClock(60_000);
  await second.write((writer) =>
    recordWeights(writer, [{ animalId, weightKg: 300, weighedOn: '2024-09-01' }]),
  );

  expect(await listConvergedValues(animalId, 'weightKg')).toEqual([420, 420]);
});

test('the flock changes of two phones add up', async () => {
  const { first, second } = phones;
  const flock = {
    name: 'Hens',
    species: 'poultry',
    weightKg: null,
    headCount: 50,
    countedOn: DATE,
  };
  const animalId = await first.write((writer) => createFlock(writer, flock, DATE));
  await syncInOrder(first, second);

  const loss = { animalId, date: DATE, reason: 'died' };
  await first.write((writer) => recordFlockChange(writer, { ...loss, headCount: 2 }));
  await second.write((writer) => recordFlockChange(writer, { ...loss, headCount: 3 }));

  expect(await listConvergedValues(animalId, 'headCount')).toEqual([45, 45]);
});
