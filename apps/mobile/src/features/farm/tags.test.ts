import { restoreAnimal, updateAnimal } from './animalWrites';
import { suggestTags } from './tags';
import { openFarm, type TestFarm } from './testing/openFarm';

let farm: TestFarm;
beforeEach(async () => {
  farm = await openFarm();
});
afterEach(() => farm.close());

test.each([
  ['0099', '0100'],
  ['999', '1000'],
  ['UZ-7-009b', 'UZ-7-010b'],
  ['86000031234100199', '86000031234100200'],
])('suggests the tag after %s: %s', async (tag, expectedTag) => {
  await farm.addAnimal({ tag });

  expect(await suggestTags(farm.db)).toEqual([expectedTag]);
});

test('suggests 0001 on an empty farm', async () => {
  expect(await suggestTags(farm.db)).toEqual(['0001']);
});

test('continues the latest series and skips taken tags', async () => {
  await farm.addAnimal({ tag: '0043', registeredOn: '2026-01-01' });
  await farm.addAnimal({ tag: '0041' });

  expect(await suggestTags(farm.db, 2)).toEqual(['0042', '0044']);
});

test('refuses a tag that differs only in case and outer spaces', async () => {
  await farm.addAnimal({ tag: 'Б-12' });

  await expect(farm.addAnimal({ tag: ' б-12 ' })).rejects.toMatchObject({
    reason: 'duplicate_tag',
  });
});

test('lets an animal change the case of its own tag', async () => {
  const animalId = await farm.addAnimal({ tag: 'a1' });

  await expect(
    farm.write((writer) => updateAnimal(writer, animalId, { tag: 'A1' })),
  ).resolves.toBeUndefined();
});

test('refuses to restore an animal whose tag was reused', async () => {
  const deletedId = await farm.addAnimal({ tag: '7' });
  await farm.write((writer) => writer.delete('animal', [deletedId]));
  await farm.addAnimal({ tag: '7' });

  await expect(farm.write((writer) => restoreAnimal(writer, deletedId))).rejects.toMatchObject({
    reason: 'duplicate_tag',
  });
});
