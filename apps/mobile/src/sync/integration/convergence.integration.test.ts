import * as fc from 'fast-check';

import { groups } from '../../database';
import { discardRejectedRow } from '../resolveRejections';
import { dropResponse } from '../testing/faultProxy';
import { setUpPhoneFactory } from '../testing/setUpPhones';
import { createSubject, syncInOrder } from '../testing/testPhone';

const SEED = 20270111;
const RUN_COUNT = 25;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const startPhone = setUpPhoneFactory();

/** Builds an action on one of the phone's animals, which `rowIndex` selects. */
function onAnimal(act) {
  return async (phone, { rowIndex, value }) => {
    const rows = await phone.listAnimals();
    if (rows.length > 0) {
      await act(phone, rows[rowIndex % rows.length].id, value);
    }
  };
}

const ACTIONS = {
  create: (phone, { value }) => phone.addAnimal({ tag: String(value) }),
  createCalf: onAnimal((phone, motherId, value) => phone.addAnimal({ tag: `c${value}`, motherId })),
  editTag: onAnimal((phone, id, value) => phone.editAnimal(id, { tag: String(value) })),
  editName: onAnimal((phone, id, value) => phone.editAnimal(id, { name: `Name ${value}` })),
  clearName: onAnimal((phone, id) => phone.editAnimal(id, { name: null })),
  editWeight: onAnimal((phone, id, value) =>
    phone.editAnimal(id, { weightKg: 100 + value, weighedOn: `2025-01-1${value}` }),
  ),
  moveToNewGroup: onAnimal(async (phone, id) =>
    phone.editAnimal(id, { groupId: await phone.addGroup() }),
  ),
  delete: onAnimal((phone, id) => phone.write((writer) => writer.delete('animal', [id]))),
  restore: onAnimal((phone, id) => phone.write((writer) => writer.restore('animal', [id]))),
  shiftClock: (phone, { value }) => phone.shiftClock(((value % 3) - 1) * YEAR_MS),
  restart: (phone) => phone.restart(),
  sync: (phone) => phone.sync(),
  async syncWithLostResponse(phone) {
    phone.proxy.interceptOnce('/sync', dropResponse);
    await expect(phone.sync()).rejects.toThrow();
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.integer({ min: 0, max: 2 }),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 1, arbitrary: fc.constant('sync') },
  ),
  rowIndex: fc.nat(3),
  value: fc.nat(5),
});

async function syncAndDiscardConflicts(phone) {
  await phone.sync();
  const conflict = (await phone.listRejections()).find((row) => row.blockingParentId === null);
  if (conflict) {
    await phone.write((writer) => discardRejectedRow(writer, conflict.entityId));
    await syncAndDiscardConflicts(phone);
  }
}

async function readFarm(phone) {
  const groupRows = await phone.account.store.db.select().from(groups).orderBy(groups.id);
  const rows = [...groupRows, ...(await phone.listAnimals())];
  const { pendingCount, rejectedCount } = await phone.getCounts();
  return { pendingCount, rejectedCount, rows: rows.map((row) => ({ ...row, updatedAt: null })) };
}

test('converges on three phones after any interleaving of edits and syncs', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const subject = createSubject();
    const phones = [
      await startPhone(subject),
      await startPhone(subject),
      await startPhone(subject),
    ];
    await phones[0].addAnimal({ tag: '0' });
    await syncInOrder(...phones);

    for (const step of steps) {
      await ACTIONS[step.action](phones[step.phoneIndex], step);
    }
    for (const phone of phones) {
      await syncAndDiscardConflicts(phone);
    }
    const newPhone = await startPhone(subject);
    await syncInOrder(...phones, newPhone);

    const serverFarm = await readFarm(newPhone);
    for (const phone of phones) {
      expect(await readFarm(phone)).toEqual(serverFarm);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
}, 300_000);
