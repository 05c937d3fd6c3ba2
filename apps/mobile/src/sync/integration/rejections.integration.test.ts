import { healthRecords } from '../../database';
import { discardRejectedRow } from '../resolveRejections';
import { setUpTwoPhones } from '../testing/setUpPhones';
import { syncInOrder } from '../testing/testPhone';

const phones = setUpTwoPhones();

async function listTags(phone) {
  return (await phone.listAnimals()).filter((row) => !row.isDeleted).map((row) => row.tag);
}

describe('when two offline phones create tag 0042', () => {
  let acceptedId;
  let duplicateId;

  beforeEach(async () => {
    acceptedId = await phones.first.addAnimal({ tag: '0042' });
    duplicateId = await phones.second.addAnimal({ tag: '0042' });
    await phones.first.sync();
  });

  test('syncs the other rows and lists the conflict', async () => {
    const { first, second } = phones;
    await second.addAnimal({ tag: '0050' });

    await syncInOrder(second, first);

    expect(await listTags(first)).toEqual(['0042', '0050']);
    expect(await listTags(second)).toEqual(['0042', '0042', '0050']);
    expect(await second.listRejections()).toMatchObject([
      { entityId: duplicateId, reason: 'duplicate_tag' },
    ]);
  });

  test('sends the animal after it is renamed', async () => {
    const { first, second } = phones;
    await second.sync();

    await second.editAnimal(duplicateId, { tag: '0043' });
    await syncInOrder(second, first);

    expect(await listTags(first)).toEqual(['0042', '0043']);
    expect(await second.getCounts()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });

  test('sends the animal after the other one is renamed', async () => {
    const { first, second } = phones;
    await second.sync();

    await second.editAnimal(acceptedId, { tag: '0041' });
    await syncInOrder(second, first);

    expect(await first.getAnimal(duplicateId)).toMatchObject({ tag: '0042' });
  });

  test('reports no conflict for an animal that was deleted before the push', async () => {
    const { second } = phones;
    await second.write((writer) => writer.delete('animal', [duplicateId]));

    await second.sync();

    expect(await second.getCounts()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });

  test('pauses a dependent row without listing it as a conflict', async () => {
    const { second } = phones;
    await second.addAnimal({ motherId: duplicateId });

    await second.sync();

    expect(await second.getCounts()).toMatchObject({ pendingCount: 1, rejectedCount: 1 });
  });

  test('sends a dependent row after its parent is renamed', async () => {
    const { first, second } = phones;
    const calfId = await second.addAnimal({ motherId: duplicateId });
    await second.sync();

    await second.editAnimal(duplicateId, { tag: '0043' });
    await syncInOrder(second, first);

    expect(await first.getAnimal(calfId)).toMatchObject({ motherId: duplicateId });
  });

  test('removes the health records of a discarded animal', async () => {
    const { second } = phones;
    const record = {
      animalId: duplicateId,
      type: 'illness',
      date: '2025-01-05',
      diagnosis: 'Yoʻtal',
    };
    await second.write((writer) => writer.create('healthRecord', record));
    await second.sync();

    await second.write((writer) => discardRejectedRow(writer, duplicateId));

    expect(await second.account.store.db.$count(healthRecords)).toBe(0);
    expect(await second.getCounts()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });

  test('removes a discarded animal and keeps its calf', async () => {
    const { first, second } = phones;
    const calfId = await second.addAnimal({ motherId: duplicateId });
    await second.sync();

    await second.write((writer) => discardRejectedRow(writer, duplicateId));
    await syncInOrder(second, first);

    expect(await second.getAnimal(duplicateId)).toBeUndefined();
    expect(await first.getAnimal(calfId)).toMatchObject({ motherId: null });
  });
});

test('restores the server version of a row whose rejected edit is discarded', async () => {
  const { first, second } = phones;
  const id = await second.addAnimal({ tag: '0001' });
  await first.addAnimal({ tag: '0042' });
  await syncInOrder(second, first);
  await second.editAnimal(id, { tag: '0042' });
  await second.sync();

  await second.write((writer) => discardRejectedRow(writer, id));

  expect(await second.getAnimal(id)).toMatchObject({ tag: '0001', tagKey: '0001' });
  expect(await second.getCounts()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

test('swaps two tags through a temporary one', async () => {
  const { first, second } = phones;
  const firstId = await first.addAnimal({ tag: '1' });
  const secondId = await first.addAnimal({ tag: '2' });
  await first.sync();

  await first.editAnimal(firstId, { tag: 'temporary' });
  await first.editAnimal(secondId, { tag: '1' });
  await first.editAnimal(firstId, { tag: '2' });
  await syncInOrder(first, second);

  expect((await second.listAnimals()).map((row) => row.id)).toEqual([secondId, firstId]);
});

test('keeps a row with invalid fields paused across a restart', async () => {
  const { first } = phones;
  await first.addAnimal({ weightKg: 9000, weighedOn: '2025-01-05' });
  await first.sync();

  await first.restart();
  await first.sync();

  expect(await first.listRejections()).toMatchObject([{ reason: 'invalid_fields' }]);
  expect(await first.listAnimals()).toHaveLength(1);
});

test.each([
  ['half an emoji', 'Olacha \ud83d'],
  ['a NUL character', 'Ola\u0000cha'],
])('syncs the other rows when a name holds %s', async (_, name) => {
  const { first, second } = phones;
  await first.addAnimal({ tag: '1', name });
  await first.addAnimal({ tag: '2' });

  await syncInOrder(first, second);

  expect(await listTags(second)).toContain('2');
});
