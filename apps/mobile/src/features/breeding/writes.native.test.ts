import { disposeAnimals, getAnimal, listAnimals } from '../farm';
import { setUpFarm, TODAY } from '../health/testing/setUpFarm';
import { listPregnancies, listUntaggedNewborns } from './queries';
import { recordBirth } from './writes';

const farm = setUpFarm();
let mother;

beforeEach(async () => {
  mother = await getAnimal(farm.db, await farm.addAnimal({ species: 'sheep', breed: 'Hisori' }));
});

function addBreeding(fields = {}) {
  const breeding = { animalId: mother.id, method: 'mating', bredOn: '2026-08-14', ...fields };
  return farm.write((writer) => writer.create('breeding', breeding));
}

function addBirth(tags, birthDate = TODAY) {
  const young = tags.map((tag) => ({ tag, sex: 'female', weightKg: null }));
  return farm.write((writer) => recordBirth(writer, mother, { birthDate, young }, TODAY));
}

test('a birth creates twins linked to both parents', async () => {
  const sireId = await farm.addAnimal({ tag: '0001', species: 'sheep', sex: 'male' });
  await addBreeding({ sireId });

  await addBirth(['L1', 'L2']);

  const lamb = { motherId: mother.id, fatherId: sireId, breed: 'Hisori', birthDate: TODAY };
  expect(await listAnimals(farm.db, { search: 'L' })).toMatchObject([lamb, lamb]);
});

test('a birth ends the pregnancy', async () => {
  await addBreeding();

  await addBirth(['L1']);

  expect(await listPregnancies(farm.db)).toEqual([]);
});

test('a birth entered late leaves a later mating open', async () => {
  await addBreeding({ bredOn: '2027-01-05' });

  await addBirth(['L1'], '2026-10-01');

  expect(await listPregnancies(farm.db)).toHaveLength(1);
});

test('undoing a birth removes the young and reopens the pregnancy', async () => {
  await addBreeding();

  await farm.write(await addBirth(['L1', 'L2']));

  expect(await listAnimals(farm.db)).toHaveLength(1);
  expect(await listPregnancies(farm.db)).toHaveLength(1);
});

test('a taken tag saves none of the young', async () => {
  await expect(addBirth(['L1', mother.tag])).rejects.toMatchObject({ reason: 'duplicate_tag' });

  expect(await listAnimals(farm.db)).toHaveLength(1);
});

test('a newborn awaits its tag', async () => {
  await addBirth(['L1']);

  expect(await listUntaggedNewborns(farm.db)).toMatchObject([
    { tag: 'L1', deadline: '2027-01-25' },
  ]);
});

test('a repeated mating replaces the earlier one', async () => {
  await addBreeding({ bredOn: '2026-09-01' });
  await addBreeding({ bredOn: '2026-08-14' });

  expect(await listPregnancies(farm.db)).toMatchObject([{ bredOn: '2026-09-01' }]);
});

test('a sold animal has no expected birth', async () => {
  await addBreeding();

  await farm.write((writer) =>
    disposeAnimals(writer, [mother.id], { reason: 'sold', date: TODAY }),
  );

  expect(await listPregnancies(farm.db)).toEqual([]);
});
