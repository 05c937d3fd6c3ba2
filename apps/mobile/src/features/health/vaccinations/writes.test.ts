import { ONE_HEAD, setUpFarm, TODAY } from '../testing/setUpFarm';
import { listAnimalVaccinations, listDueBatches } from './queries';
import {
  completeVaccinations,
  moveVaccinations,
  scheduleVaccinations,
  updateVaccinations,
} from './writes';

const ANTHRAX = { vaccine: 'Kuydirgi', dueDate: '2027-01-05', repeatIntervalMonths: 6 };

const farm = setUpFarm();
let animalId;

beforeEach(async () => {
  animalId = await farm.addAnimal();
});

function addDose(fields = {}) {
  return farm.write((writer) => writer.create('vaccination', { ...ANTHRAX, animalId, ...fields }));
}

function completeDose(id, doneDate = TODAY) {
  return farm.write((writer) => completeVaccinations(writer, [id], doneDate));
}

function scheduleDose(fields = {}) {
  return farm.write((writer) =>
    scheduleVaccinations(writer, { ...ANTHRAX, ...fields }, [animalId]),
  );
}

async function listOpenDueDates() {
  const doses = await listAnimalVaccinations(farm.db, animalId);
  return doses.filter(({ doneDate }) => doneDate === null).map(({ dueDate }) => dueDate);
}

test('completing a repeating dose schedules the next from the day it was given', async () => {
  await completeDose(await addDose());

  expect(await listOpenDueDates()).toEqual(['2027-07-11']);
});

test('completing a single dose schedules nothing', async () => {
  await completeDose(await addDose({ repeatIntervalMonths: null }));

  expect(await listOpenDueDates()).toEqual([]);
});

test('a second completion changes nothing', async () => {
  const id = await addDose();
  await completeDose(id, '2027-01-10');

  await completeDose(id);

  expect(await listOpenDueDates()).toEqual(['2027-07-10']);
});

test('the dose after a booster follows the regular interval', async () => {
  await completeDose(await addDose({ boosterAfterDays: 21 }), '2026-12-01');
  const [booster] = await listAnimalVaccinations(farm.db, animalId);

  await completeDose(booster.id, booster.dueDate);

  expect([booster.dueDate, ...(await listOpenDueDates())]).toEqual(['2026-12-22', '2027-06-22']);
});

test('undoing a completion reopens the dose and removes the next', async () => {
  const undo = await completeDose(await addDose());

  await farm.write(undo);

  expect(await listOpenDueDates()).toEqual([ANTHRAX.dueDate]);
});

test('completing again after an undo schedules the next dose again', async () => {
  const id = await addDose();
  await farm.write(await completeDose(id, '2027-01-09'));

  await completeDose(id);

  expect(await listOpenDueDates()).toEqual(['2027-07-11']);
});

test('correcting the day of a given dose moves the next', async () => {
  const id = await addDose();
  await completeDose(id);

  await farm.write((writer) => updateVaccinations(writer, [id], { doneDate: '2027-01-02' }));

  expect(await listOpenDueDates()).toEqual(['2027-07-02']);
});

test('scheduling the same vaccine for the same day twice leaves one dose', async () => {
  await scheduleDose();
  await scheduleDose();

  expect(await listOpenDueDates()).toHaveLength(1);
});

test('recording a given dose replaces the open dose of that vaccine', async () => {
  await addDose();

  await scheduleDose({ vaccine: 'kuydirgi', dueDate: TODAY, doneDate: TODAY });

  expect(await listOpenDueDates()).toEqual(['2027-07-11']);
});

test('a given dose without an interval continues the schedule that it replaces', async () => {
  await addDose();

  await scheduleDose({ dueDate: TODAY, doneDate: TODAY, repeatIntervalMonths: null });

  expect(await listOpenDueDates()).toEqual(['2027-07-11']);
});

test('a given dose keeps the booster of the first dose that it replaces', async () => {
  await addDose({ boosterAfterDays: 21 });

  await scheduleDose({ dueDate: TODAY, doneDate: TODAY });

  expect(await listOpenDueDates()).toEqual(['2027-02-01']);
});

test('a dose given long ago leaves a later open dose in place', async () => {
  await addDose({ dueDate: '2027-03-01' });

  await scheduleDose({ dueDate: '2025-09-01', doneDate: '2025-09-01' });

  expect(await listOpenDueDates()).toEqual(['2027-03-01']);
});

test('undoing a recorded dose brings back the dose that it replaced', async () => {
  const id = await addDose();
  const undo = await scheduleDose({ dueDate: TODAY, doneDate: TODAY });

  await farm.write(undo);

  expect(await listAnimalVaccinations(farm.db, animalId)).toMatchObject([{ id, doneDate: null }]);
});

test('undoing a postponement restores the due date', async () => {
  const id = await addDose();
  const undo = await farm.write((writer) => moveVaccinations(writer, [id], '2027-02-01'));

  await farm.write(undo);

  expect(await listOpenDueDates()).toEqual([ANTHRAX.dueDate]);
});

test('the members of a group share one due row, apart from other animals', async () => {
  const groupId = await farm.write((writer) => writer.create('group', { name: 'Poda' }));
  await addDose();
  await addDose({ animalId: await farm.addAnimal({ tag: '1', groupId }) });
  await addDose({ animalId: await farm.addAnimal({ tag: '2', groupId }) });

  const batches = await listDueBatches(farm.db, ONE_HEAD);

  expect(Object.fromEntries(batches.map((row) => [row.groupName, row.headCount]))).toEqual({
    Poda: 2,
    null: 1,
  });
});

test.each([
  ['sold', (writer) => writer.update('animal', animalId, { status: 'sold' })],
  ['deleted', (writer) => writer.delete('animal', [animalId])],
])('a %s animal is not in the due list', async (_, removeAnimal) => {
  await addDose();

  await farm.write(removeAnimal);

  expect(await listDueBatches(farm.db, ONE_HEAD)).toEqual([]);
});
