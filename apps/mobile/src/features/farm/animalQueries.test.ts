import { countHeads, getAnimal, listAnimals } from './animalQueries';
import { listGroups, saveGroup } from './groupQueries';
import { openFarm, type TestFarm } from './testing/openFarm';
import type { AnimalFilter } from './types';

let farm: TestFarm;
beforeEach(async () => {
  farm = await openFarm();
});
afterEach(() => farm.close());

const listTags = async (filter?: AnimalFilter) =>
  (await listAnimals(farm.db, filter)).map(({ tag }) => tag);
const addGroup = (name: string) => farm.write((writer) => saveGroup(writer, name));

test('orders tag 9 before tag 10', async () => {
  await farm.addAnimal({ tag: '10' });
  await farm.addAnimal({ tag: '9' });

  expect(await listTags()).toEqual(['9', '10']);
});

test.each(['04', 'targ', "TARG'IL", 'тарғил', 'targil 42'])(
  'finds 0042 Targʻil by "%s"',
  async (search) => {
    await farm.addAnimal({ tag: '0042', name: 'Targʻil' });
    await farm.addAnimal({ tag: '0017' });

    expect(await listTags({ search })).toEqual(['0042']);
  },
);

test('treats SQL wildcards in a search as text', async () => {
  await farm.addAnimal();

  expect(await listTags({ search: '%' })).toEqual([]);
});

test('lists an exact tag before other matches', async () => {
  await farm.addAnimal({ tag: '1', name: 'Ola' });
  await farm.addAnimal({ tag: 'ola' });

  expect(await listTags({ search: 'ola' })).toEqual(['ola', '1']);
});

test('combines the species and group filters', async () => {
  const groupId = await addGroup('Yaylov');
  await farm.addAnimal({ tag: '1', species: 'sheep', groupId });
  await farm.addAnimal({ tag: '2', species: 'sheep' });
  await farm.addAnimal({ tag: '3', species: 'goat', groupId });

  expect(await listTags({ species: 'sheep', groupId })).toEqual(['1']);
});

test('counts neither sold nor deleted animals', async () => {
  await farm.addAnimal({ tag: '1' });
  await farm.addAnimal({ tag: '2', status: 'sold' });
  const deletedId = await farm.addAnimal({ tag: '3' });
  await farm.write((writer) => writer.delete('animal', [deletedId]));

  expect(await countHeads(farm.db)).toBe(1);
});

describe('groups', () => {
  test('reads a member of a deleted group as having no group', async () => {
    const groupId = await addGroup('Sogʻin');
    const animalId = await farm.addAnimal({ groupId });

    await farm.write((writer) => writer.delete('group', [groupId]));

    expect(await getAnimal(farm.db, animalId)).toMatchObject({ groupId: null, groupName: null });
    expect(await listTags({ groupId: null })).toEqual(['0042']);
  });

  test('counts active members only, and none in an empty group', async () => {
    const groupId = await addGroup('A');
    await addGroup('B');
    await farm.addAnimal({ tag: '1', groupId });
    await farm.addAnimal({ tag: '2', groupId, status: 'dead' });

    expect(await listGroups(farm.db)).toMatchObject([
      { name: 'A', animalCount: 1, headCount: 1 },
      { name: 'B', animalCount: 0, headCount: 0 },
    ]);
  });

  test('refuses a name that differs from another only in spelling', async () => {
    await addGroup('Sogʻin');

    await expect(addGroup("sog'in")).rejects.toMatchObject({ reason: 'duplicate_group_name' });
  });
});

test('leaves out an animal and its descendants, which cannot be its parents', async () => {
  const motherId = await farm.addAnimal({ tag: '1' });
  const cowId = await farm.addAnimal({ tag: '2', motherId });
  const sonId = await farm.addAnimal({ tag: '3', sex: 'male', motherId: cowId });
  await farm.addAnimal({ tag: '4', fatherId: sonId });

  expect(await listTags({ excludedLineageId: cowId })).toEqual(['1']);
});
