import { animals, syncState } from '../../database';
import { deriveId } from '../ids';
import { parseSyncRequest } from '../testing/faultProxy';
import { setUpTwoPhones } from '../testing/setUpPhones';
import { buildAnimal, syncInOrder } from '../testing/testPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const YEAR_MS = 365 * DAY_MS;

const phones = setUpTwoPhones();

async function addSharedAnimal(fields = {}) {
  const id = await phones.first.addAnimal(fields);
  await syncInOrder(phones.first, phones.second);
  return id;
}

test('restores a herd of several pages on a second phone', async () => {
  const { first, second } = phones;
  await first.addAnimals(2500);

  await syncInOrder(first, second);

  expect(await second.listAnimals()).toHaveLength(2500);
  expect(await first.getCounts()).toMatchObject({ pendingCount: 0 });
});

test('pulls from the start after an app update that adds entity types or fields', async () => {
  const { second } = phones;
  await addSharedAnimal();
  const { db } = second.account.store;
  await db.delete(animals);
  await db.update(syncState).set({ registrySignature: 'group(isDeleted,name)' });

  await second.sync();

  expect(await second.listAnimals()).toHaveLength(1);
});

test('delivers every animal field unchanged', async () => {
  const { first, second } = phones;
  const fields = {
    tag: '0042',
    name: 'Таргил',
    breed: 'Qora-ola',
    birthDate: '2023-03-01',
    isBirthDateApproximate: true,
    weightKg: 420.5,
    weighedOn: '2025-01-05',
    isWeightEstimated: true,
    groupId: await first.addGroup(),
    motherId: await first.addAnimal(),
    notes: 'Oʻng quloq "yirtiq"\n\\ 🐄',
    status: 'sold',
    disposalReason: 'sold',
    disposedOn: '2025-02-01',
    disposalPriceUzs: 12_000_000_000,
    acquiredOn: '2024-01-01',
    registeredOn: '2024-01-02',
  };

  const id = await addSharedAnimal(fields);

  expect(await second.getAnimal(id)).toMatchObject(fields);
});

test('keeps a weight edited on one phone and a group edited on another', async () => {
  const { first, second } = phones;
  const groupId = await first.addGroup();
  const id = await addSharedAnimal();
  await first.editAnimal(id, { weightKg: 420, weighedOn: '2025-01-05' });
  await second.editAnimal(id, { groupId });

  await syncInOrder(first, second, first);

  expect(await first.getAnimal(id)).toMatchObject({ weightKg: 420, groupId });
  expect(await second.getAnimal(id)).toMatchObject({ weightKg: 420, groupId });
});

test('keeps the later edit of a field when the earlier one arrives last', async () => {
  const { first, second } = phones;
  const id = await addSharedAnimal();
  await first.editAnimal(id, { name: 'Earlier' });
  second.shiftClock(1000);
  await second.editAnimal(id, { name: 'Later' });

  await syncInOrder(second, first);

  expect(await first.getAnimal(id)).toMatchObject({ name: 'Later' });
});

test('keeps an edit that is made while a push is in flight', async () => {
  const { first, second } = phones;
  const id = await addSharedAnimal();
  await first.editAnimal(id, { name: 'Pushed' });
  first.proxy.interceptOnce('/sync', async (_, forward) => {
    await first.editAnimal(id, { name: 'Edited in flight' });
    return forward();
  });

  await syncInOrder(first, second);

  expect(await first.getAnimal(id)).toMatchObject({ name: 'Edited in flight' });
  expect(await second.getAnimal(id)).toMatchObject({ name: 'Edited in flight' });
});

test('overwrites a synced edit from a phone whose clock is a year ahead', async () => {
  const { first, second } = phones;
  const id = await addSharedAnimal();
  first.shiftClock(YEAR_MS);
  await first.editAnimal(id, { name: 'From the future' });
  await syncInOrder(first, second);

  await second.editAnimal(id, { name: 'Corrected' });
  await syncInOrder(second, first);

  expect(await first.getAnimal(id)).toMatchObject({ name: 'Corrected' });
});

test('corrects the timestamp of an unsent edit when the clock is a year ahead', async () => {
  const { first } = phones;
  const id = await addSharedAnimal();
  first.shiftClock(YEAR_MS);
  await first.editAnimal(id, { name: 'From the future' });

  await first.sync();

  const [change] = parseSyncRequest(first.proxy.requests.at(-1)).changes;
  expect(Math.abs(Date.parse(change.updatedAt) - Date.now())).toBeLessThan(DAY_MS);
});

test('delivers an edit from a phone whose clock fell a year behind', async () => {
  const { first, second } = phones;
  const id = await addSharedAnimal({ name: 'Original' });
  second.shiftClock(-YEAR_MS);

  await second.editAnimal(id, { name: 'Edited' });
  await syncInOrder(second, first);

  expect(await first.getAnimal(id)).toMatchObject({ name: 'Edited' });
});

test('keeps an animal that was added to a group which another phone deleted', async () => {
  const { first, second } = phones;
  const groupId = await first.addGroup();
  await syncInOrder(first, second);
  await first.write((writer) => writer.delete('group', [groupId]));
  const id = await second.addAnimal({ groupId });

  await syncInOrder(first, second, first);

  expect(await first.getAnimal(id)).toMatchObject({ isDeleted: false });
  expect(await second.listRejections()).toEqual([]);
});

test('does not revive a deleted animal through a later edit', async () => {
  const { first, second } = phones;
  const id = await addSharedAnimal();
  await first.write((writer) => writer.delete('animal', [id]));
  await second.editAnimal(id, { name: 'Edited' });

  await syncInOrder(first, second);

  expect(await second.getAnimal(id)).toMatchObject({ isDeleted: true, name: 'Edited' });
});

test('keeps the edits of a derived row that a second phone derives later', async () => {
  const { first, second } = phones;
  const id = deriveId(await addSharedAnimal(), 'successor');
  const derivedRow = buildAnimal({ id, name: 'Derived' });
  await first.write((writer) => writer.createIfAbsent('animal', [derivedRow]));
  await first.editAnimal(id, { name: 'Edited' });
  await second.write((writer) => writer.createIfAbsent('animal', [derivedRow]));

  await syncInOrder(first, second, first);

  expect(await first.getAnimal(id)).toMatchObject({ name: 'Edited' });
  expect(await second.getAnimal(id)).toMatchObject({ name: 'Edited' });
});
