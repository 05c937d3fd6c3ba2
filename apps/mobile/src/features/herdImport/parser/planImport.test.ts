import { parseFile, TODAY } from '../testing/parseFile';
import { type Herd, type HerdAnimal, planImport, type PlanOptions } from './planImport';

const COW: HerdAnimal = {
  id: 'cow',
  tag: 'UZ-42',
  species: 'cattle',
  sex: 'female',
  name: 'Targʻil',
  breed: 'Shvis',
  birthDate: '2022-03-05',
  isBirthDateApproximate: false,
  groupName: 'Sogʻin',
  status: 'active',
  notes: null,
};
const HERD: Herd = {
  animals: [COW],
  weighings: [{ tag: 'UZ-42', weightKg: 400, weighedOn: '2026-06-01' }],
};

async function planFile(content: string, options: Partial<PlanOptions> = {}) {
  const defaults = { defaultSpecies: null, isWeighingList: false, today: TODAY };
  return planImport(await parseFile(content), HERD, { ...defaults, ...options });
}

test('gives the default species only to rows without one', async () => {
  const plan = await planFile('Tag;Species\n1;\n2;goat', { defaultSpecies: 'sheep' });

  expect(plan.newAnimals).toMatchObject([
    { species: 'sheep', sex: 'unknown' },
    { species: 'goat' },
  ]);
});

test('reports a new animal without a species', async () => {
  expect((await planFile('Tag;Sex\n1;F')).errors).toMatchObject([{ reason: 'missing_species' }]);
});

test('keeps the first of two rows with the same tag in another case', async () => {
  const plan = await planFile('Tag;Species\na1;goat\n A1 ;goat');

  expect(plan).toMatchObject({
    newAnimals: [{ tag: 'a1' }],
    errors: [{ rowNumber: 3, reason: 'repeated_tag' }],
  });
});

test('updates only the filled cells of an existing animal', async () => {
  const plan = await planFile('Tag;Name;Breed\nuz-42;;Qora-ola');

  expect(plan.updates).toEqual([{ animal: COW, changes: { breed: 'Qora-ola' } }]);
});

test('does not replace a known birth date or sex with a vaguer one', async () => {
  expect((await planFile('Tag;Born;Sex\nUZ-42;2022;unknown')).updates).toEqual([]);
});

test('matches a group in any apostrophe spelling', async () => {
  expect((await planFile("Tag;Group\nUZ-42;sog'in")).unchangedRowCount).toBe(1);
});

test('refuses to turn an existing cow into a sheep', async () => {
  const plan = await planFile('Tag;Species;Name\nUZ-42;sheep;Momiq');

  expect(plan).toMatchObject({ updates: [], errors: [{ reason: 'species_conflict' }] });
});

test('dates an undated weight today', async () => {
  expect((await planFile('Tag;Weight\nUZ-42;410')).weighings).toEqual([
    { tag: 'UZ-42', weightKg: 410, weighedOn: TODAY },
  ]);
});

test('does not record an undated weight that is already in the history', async () => {
  expect((await planFile('Tag;Weight\nUZ-42;400')).weighings).toEqual([]);
});

describe('a list of weighings', () => {
  const planWeighings = (lines: string) =>
    planFile(`Tag;Date;Weight\n${lines}`, { isWeighingList: true });

  test('gives one animal a weighing for each date', async () => {
    const plan = await planWeighings('UZ-42;2026-07-01;405\nUZ-42;2026-08-01;412');

    expect(plan.weighings.map((weighing) => weighing.weightKg)).toEqual([405, 412]);
  });

  test('skips a weighing that is already recorded', async () => {
    expect(await planWeighings('UZ-42;2026-06-01;400')).toMatchObject({
      weighings: [],
      unchangedRowCount: 1,
    });
  });

  test.each([
    ['unknown_tag', '99;2026-07-01;405'],
    ['repeated_weighing', 'UZ-42;2026-07-01;405\nUZ-42;2026-07-01;406'],
    ['weighed_before_birth', 'UZ-42;2021-07-01;405'],
  ])('reports %s', async (reason, lines) => {
    expect((await planWeighings(lines)).errors).toMatchObject([{ reason }]);
  });
});
