import { setUpFarm, TODAY } from '../health/testing/setUpFarm';
import { countHeads } from './animalQueries';
import { createFlock, recordFlockChange } from './flockChanges';
import { listGroups } from './groupQueries';

const farm = setUpFarm();
let animalId;

beforeEach(async () => {
  const flock = {
    name: 'Hens',
    species: 'poultry',
    weightKg: null,
    headCount: 50,
    countedOn: TODAY,
  };
  animalId = await farm.write((writer) => createFlock(writer, flock, TODAY));
});

function recordChange(reason, headCount) {
  const change = { animalId, date: TODAY, reason, headCount };
  return farm.write((writer) => recordFlockChange(writer, change));
}

test('the farm counts a flock by its heads', async () => {
  await farm.addAnimal();
  await recordChange('bought', 10);
  await recordChange('died', 3);

  expect(await countHeads(farm.db)).toBe(58);
});

test('a group counts a flock by its heads', async () => {
  await farm.write(async (writer) => {
    const groupId = await writer.create('group', { name: 'Yard' });
    await writer.update('animal', animalId, { groupId });
  });

  expect(await listGroups(farm.db)).toMatchObject([{ animalCount: 1, headCount: 50 }]);
});

test('the head count is never negative', async () => {
  await recordChange('sold', 50);
  await recordChange('sold', 50);

  expect(await countHeads(farm.db)).toBe(0);
});

test('an undone change does not count', async () => {
  await farm.write(await recordChange('died', 3));

  expect(await countHeads(farm.db)).toBe(50);
});
