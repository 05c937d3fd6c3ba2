import { setUpFarm, TODAY } from '../health/testing/setUpFarm';
import { getAnimal, listAnimals } from './animalQueries';
import { disposeAnimals, returnAnimals } from './disposal';

const farm = setUpFarm();

function recordDisposal(animalIds, fields = {}) {
  const disposal = { reason: 'sold', date: TODAY, ...fields };
  return farm.write((writer) => disposeAnimals(writer, animalIds, disposal));
}

test.each([
  ['sold', 'sold'],
  ['slaughtered', 'dead'],
  ['died', 'dead'],
  ['lost', 'dead'],
])('reason %s gives status %s', async (reason, status) => {
  const animalId = await farm.addAnimal();

  await recordDisposal([animalId], { reason });

  expect(await getAnimal(farm.db, animalId)).toMatchObject({ status, disposalReason: reason });
});

test('a total price is split into whole amounts that add up to it', async () => {
  const animalIds = [];
  for (const tag of ['1', '2', '3']) animalIds.push(await farm.addAnimal({ tag }));

  await recordDisposal(animalIds, { totalPriceUzs: 1000 });

  const animals = await listAnimals(farm.db, { status: 'sold' });
  expect(animals.map(({ disposalPriceUzs }) => disposalPriceUzs)).toEqual([333, 334, 333]);
});

test('an animal that has already left keeps its disposal', async () => {
  const animalId = await farm.addAnimal();
  await recordDisposal([animalId], { reason: 'died' });

  await recordDisposal([animalId], { reason: 'sold' });

  expect(await getAnimal(farm.db, animalId)).toMatchObject({ disposalReason: 'died' });
});

test('undo makes the animal active and clears the disposal', async () => {
  const animalId = await farm.addAnimal();
  const undo = await recordDisposal([animalId], { totalPriceUzs: 1000 });

  await farm.write(undo);

  expect(await getAnimal(farm.db, animalId)).toMatchObject({
    status: 'active',
    disposedOn: null,
    disposalPriceUzs: null,
  });
});

test('an animal sold at auction cannot be returned', async () => {
  const animalId = await farm.addAnimal({ status: 'sold', soldLotId: 'lot' });

  await farm.write((writer) => returnAnimals(writer, [animalId]));

  expect(await getAnimal(farm.db, animalId)).toMatchObject({ status: 'sold' });
});
