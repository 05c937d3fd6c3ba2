import { canBreed, getExpectedBirthDate, getTaggingDeadline } from './rules';

const COW = { species: 'cattle', sex: 'female', isFlock: false, status: 'active', birthDate: null };

test.each([
  ['cattle', '2027-10-11'],
  ['sheep', '2027-05-31'],
  ['goat', '2027-05-31'],
  ['horse', '2027-12-07'],
  ['other', null],
])('%s bred on 1 January is due on %s', (species, expectedDate) => {
  expect(getExpectedBirthDate(species, '2027-01-01')).toBe(expectedDate);
});

test.each([
  ['cattle', '2027-03-15'],
  ['horse', '2027-07-01'],
  ['other', null],
])('%s born on 1 March must be tagged by %s', (species, expectedDate) => {
  expect(getTaggingDeadline(species, '2027-03-01')).toBe(expectedDate);
});

test('a cow of unknown age can breed', () => {
  expect(canBreed(COW, '2027-01-11')).toBe(true);
});

test.each([
  { sex: 'male' },
  { species: 'poultry' },
  { isFlock: true },
  { status: 'sold' },
  { birthDate: '2026-12-01' },
])('an animal with %j cannot breed', (fields) => {
  expect(canBreed({ ...COW, ...fields }, '2027-01-11')).toBe(false);
});
