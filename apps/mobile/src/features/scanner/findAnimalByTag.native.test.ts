import { openFarm, type TestFarm } from '../farm/testing/openFarm';
import { findAnimalByTag } from './findAnimalByTag';

let farm: TestFarm;
beforeEach(async () => {
  farm = await openFarm();
});
afterEach(() => farm.close());

test.each([
  ['0042', '42'],
  ['UZ 123-45', 'uz12345'],
])('finds tag %s by %s', async (tag, text) => {
  await farm.addAnimal({ tag });

  expect(await findAnimalByTag(farm.db, text)).toMatchObject({ tag });
});

test('prefers the exact tag', async () => {
  await farm.addAnimal({ tag: '0042' });
  await farm.addAnimal({ tag: '42' });

  expect(await findAnimalByTag(farm.db, '42')).toMatchObject({ tag: '42' });
});

test('does not guess between two similar tags', async () => {
  await farm.addAnimal({ tag: '0042' });
  await farm.addAnimal({ tag: '042' });

  expect(await findAnimalByTag(farm.db, '42')).toBeNull();
});

test('ignores a deleted animal', async () => {
  const animalId = await farm.addAnimal({ tag: '0042' });
  await farm.write((writer) => writer.delete('animal', [animalId]));

  expect(await findAnimalByTag(farm.db, '0042')).toBeNull();
});
