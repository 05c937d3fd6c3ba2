import { createNodeDevice } from '../../../../dev/mobile/node';

import { animals, groups, openDatabase, outbox } from '../database';
import { applyRecords } from './applyRecords';
import { createId } from './ids';
import { isDirty } from './outbox';
import { createStore } from './store';

const COW = { tag: ' Uz-42 ', species: 'cattle', sex: 'female' };

let device;
let database;
let store;
let onChangesQueued;

beforeEach(async () => {
  device = createNodeDevice();
  database = await openDatabase(device.services.sqlDriver, 'test.db');
  onChangesQueued = jest.fn();
  store = createStore(database, device.services.clock, onChangesQueued);
});

afterEach(async () => {
  await database.close();
  device.deleteFiles();
});

async function listQueuedFields() {
  return (await store.db.select().from(outbox)).map((change) => change.fields);
}

async function pullCow(id = createId(), fields = {}) {
  const updatedAt = '2025-01-01T00:00:00.000Z';
  await applyRecords(store.db, [
    { entityType: 'animal', id, updatedAt, fields: { ...COW, ...fields } },
  ]);
  return id;
}

test('queues a creation without its null and default fields', async () => {
  await store.write((writer) => writer.create('animal', { ...COW, name: null, status: 'active' }));

  expect(await listQueuedFields()).toEqual([COW]);
});

test('derives the tag key and the search text', async () => {
  await store.write((writer) => writer.create('animal', { ...COW, name: 'Тарғил' }));

  expect(await store.db.select().from(animals)).toMatchObject([
    { tagKey: 'uz-42', searchText: 'uz-42 targil' },
  ]);
});

test('queues only the fields that changed', async () => {
  const id = await pullCow();

  await store.write((writer) => writer.update('animal', id, { ...COW, name: 'Olacha' }));

  expect(await listQueuedFields()).toEqual([{ name: 'Olacha' }]);
});

test('queues a whole field group when one of its fields changes', async () => {
  const id = await pullCow(createId(), { weightKg: 400, weighedOn: '2025-01-01' });

  await store.write((writer) => writer.update('animal', id, { weightKg: 420 }));

  expect(await listQueuedFields()).toEqual([
    { weightKg: 420, weighedOn: '2025-01-01', isWeightEstimated: false },
  ]);
});

test('requests no sync for an update that changes nothing', async () => {
  const id = await pullCow();

  await store.write((writer) => writer.update('animal', id, COW));

  expect(onChangesQueued).not.toHaveBeenCalled();
});

test('rolls back every entity type and the outbox when a write fails', async () => {
  const result = store.write(async (writer) => {
    await writer.create('group', { name: 'Sogʻin' });
    await writer.update('animal', createId(), { name: 'Olacha' });
  });

  await expect(result).rejects.toThrow('the row does not exist');
  expect(await store.db.$count(groups)).toBe(0);
  expect(await listQueuedFields()).toEqual([]);
});

test('refuses to create a row over an existing one', async () => {
  const id = await pullCow();

  const result = store.write((writer) => writer.create('animal', { ...COW, id }));

  await expect(result).rejects.toThrow('the row exists');
});

test('skips a tombstone in createIfAbsent', async () => {
  const id = await pullCow(createId(), { isDeleted: true });

  const createdIds = await store.write((writer) =>
    writer.createIfAbsent('animal', [{ ...COW, id }]),
  );

  expect(createdIds).toEqual([]);
});

test('marks only rows with unsent changes as dirty', async () => {
  await pullCow();
  await store.write((writer) => writer.create('animal', COW));

  const rows = await store.db.select({ isDirty: isDirty('animal') }).from(animals);

  expect(rows.map((row) => row.isDirty).sort()).toEqual([false, true]);
});

test('keeps an unsent edit when the row is pulled', async () => {
  const id = await pullCow();
  await store.write((writer) => writer.update('animal', id, { name: 'Unsent' }));

  await pullCow(id, { name: 'Pulled', breed: 'Pulled' });

  expect(await store.db.select().from(animals)).toMatchObject([
    { name: 'Unsent', breed: 'Pulled' },
  ]);
});
