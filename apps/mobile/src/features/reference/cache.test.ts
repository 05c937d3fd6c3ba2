import { referenceState } from '../../database';
import { buildMedication, buildReferenceChanges } from '../../testing/referenceFactories';
import { openFarm } from '../farm/testing/openFarm';
import { getReferenceItem, listReferenceItems, refreshReference } from './cache';

let store;
beforeEach(async () => {
  store = await openFarm();
});
afterEach(() => store.close());

const receiveChanges = (fields) =>
  refreshReference(store, () => Promise.resolve(buildReferenceChanges(fields)));

test('asks for everything first, then for the changes since the last response', async () => {
  const changes = buildReferenceChanges({ medications: [buildMedication()] });
  const fetchChanges = jest.fn().mockResolvedValue(changes);

  await refreshReference(store, fetchChanges);
  await refreshReference(store, fetchChanges);

  expect(fetchChanges.mock.calls).toEqual([[undefined], [changes.nextSince]]);
});

test('replaces a corrected medication', async () => {
  const medication = buildMedication();
  const corrected = { ...medication, strengthMgPerMl: 20 };
  await receiveChanges({ medications: [medication] });

  await receiveChanges({ medications: [corrected] });

  expect(await listReferenceItems(store.db, 'medications')).toEqual([corrected]);
});

test('finds a retired medication by id but not in the list', async () => {
  const medication = buildMedication({ isRetired: true });

  await receiveChanges({ medications: [medication] });

  expect(await listReferenceItems(store.db, 'medications')).toEqual([]);
  expect(await getReferenceItem(store.db, 'medications', medication.id)).toEqual(medication);
});

test('retires an item that a full download after a restore lacks', async () => {
  const [kept, lost] = [buildMedication({ id: 'kept' }), buildMedication({ id: 'lost' })];
  await receiveChanges({ medications: [kept, lost] });
  await store.db.delete(referenceState);

  await receiveChanges({ medications: [kept] });

  expect(await listReferenceItems(store.db, 'medications')).toEqual([kept]);
  expect(await getReferenceItem(store.db, 'medications', 'lost')).toEqual({
    ...lost,
    isRetired: true,
  });
});
