import { buildVetRow } from '../../../testing/vetFactories';
import { selectEmergencyVets } from '../emergency/selection';
import { getDistanceKm, isOnDuty, rankByDistance, rankByRegion } from './ranking';

const NOW = Date.parse('2027-01-11T05:00:00Z');

const getIds = (rankedVets) => rankedVets.map(({ vet }) => vet.id);

test('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceKm({ lat: 39, lon: 66 }, { lat: 40, lon: 66 })).toBeCloseTo(111.2, 1);
});

test('ranks by distance on the ground, where a degree of longitude is shorter', () => {
  const vets = [
    buildVetRow({ id: 'north', lat: 40.9, lon: 67 }),
    buildVetRow({ id: 'east', lat: 40, lon: 68 }),
  ];

  expect(getIds(rankByDistance(vets, { lat: 40, lon: 67 }))).toEqual(['east', 'north']);
});

test("ranks the profile's region first, then the nearest regions", () => {
  const vets = ['UZ-QR', 'UZ-TK', 'UZ-JI', 'UZ-SA'].map((region) =>
    buildVetRow({ id: region, region }),
  );

  expect(getIds(rankByRegion(vets, 'UZ-SA'))).toEqual(['UZ-SA', 'UZ-JI', 'UZ-TK', 'UZ-QR']);
});

test('gives no distance when ranking by region', () => {
  expect(rankByRegion([buildVetRow()], 'UZ-SA')).toMatchObject([{ distanceKm: null }]);
});

test.each([
  ['2027-01-11T05:00:01Z', true],
  ['2027-01-11T05:00:00Z', false],
  [null, false],
])('a vet available until %s is on duty at 05:00: %s', (emergencyUntil, expected) => {
  expect(isOnDuty({ emergencyUntil }, NOW)).toBe(expected);
});

test('keeps the nearest vet for an emergency although many distant ones are on duty', () => {
  const distantVets = Array.from({ length: 50 }, (_, index) =>
    buildVetRow({ id: `distant-${index}`, lat: 42, emergencyUntil: '2027-01-12T00:00:00Z' }),
  );
  const nearestVet = buildVetRow({ id: 'nearest' });

  const { others } = selectEmergencyVets(
    rankByDistance([...distantVets, nearestVet], nearestVet),
    NOW,
  );

  expect(getIds(others)).toEqual(['nearest']);
});
