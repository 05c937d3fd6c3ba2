import { upsertRows, vets } from '../../../database';
import { buildVetRow } from '../../../testing/vetFactories';
import { openFarm } from '../../farm/testing/openFarm';
import { listEmergencyVets, listNearestVets } from './queries';

const NOW = new Date('2027-01-11T05:00:00Z');
const TOMORROW = '2027-01-12T00:00:00.000Z';
const VIEWER = { profileId: 'viewer', region: 'UZ-SA', position: { lat: 40, lon: 67 } };

let store;

beforeEach(async () => {
  store = await openFarm();
});

afterEach(() => store.close());

const addVets = (...rows) => store.write(({ db }) => upsertRows(db, vets, rows.map(buildVetRow)));
const getIds = (rankedVets) => rankedVets.map(({ vet }) => vet.id);

function listVets({ position = VIEWER.position, search, limit = 50 } = {}) {
  return listNearestVets(store.db, { ...VIEWER, position }, { search, limit });
}

test('measures one degree of latitude as 111.2 km', async () => {
  await addVets({ lat: 41, lon: 67 });

  const [{ distanceKm }] = await listVets();

  expect(distanceKm).toBeCloseTo(111.2, 1);
});

test('selects by distance on the ground, where a degree of longitude is shorter', async () => {
  await addVets({ id: 'north', lat: 40.9, lon: 67 }, { id: 'west', lat: 40, lon: 66 });

  expect(getIds(await listVets({ limit: 1 }))).toEqual(['west']);
});

test("without a position ranks the profile's region first, then the nearest regions", async () => {
  await addVets(...['UZ-QR', 'UZ-TK', 'UZ-JI', 'UZ-SA'].map((region) => ({ id: region, region })));

  expect(getIds(await listVets({ position: null }))).toEqual(['UZ-SA', 'UZ-JI', 'UZ-TK', 'UZ-QR']);
});

test('gives no distance without a position', async () => {
  await addVets({});

  expect(await listVets({ position: null })).toMatchObject([{ distanceKm: null }]);
});

test('matches each search word with the vet or with the region', async () => {
  await addVets(
    { id: 'match', searchText: 'malika', region: 'UZ-JI' },
    { id: 'other-region', searchText: 'malika' },
    { id: 'other-name', searchText: 'dilshod', region: 'UZ-JI' },
  );
  const search = { text: 'Малика jizz', regionNames: { 'UZ-JI': 'Jizzax viloyati' } };

  expect(getIds(await listVets({ search }))).toEqual(['match']);
});

test('keeps the nearest vet for an emergency although many distant ones are on duty', async () => {
  const distantVets = Array.from({ length: 50 }, (_, index) => ({
    id: `distant-${index}`,
    lat: 42,
    emergencyUntil: TOMORROW,
  }));
  await addVets(...distantVets, { id: 'nearest' });

  const { others } = await listEmergencyVets(store.db, VIEWER, null, NOW);

  expect(getIds(others)).toEqual(['nearest']);
});

test("lists the viewer's own vet once for an emergency", async () => {
  await addVets({ id: 'own', emergencyUntil: TOMORROW });

  const emergencyVets = await listEmergencyVets(store.db, VIEWER, 'own', NOW);

  expect(emergencyVets).toMatchObject({ ownVet: { vet: { id: 'own' } }, onDuty: [], others: [] });
});
