import { setUpTwoPhones } from '../../../sync/testing/setUpPhones';
import { syncInOrder } from '../../../sync/testing/testPhone';
import { listAnimalVaccinations } from './queries';
import { completeVaccinations, moveVaccinations } from './writes';

const phones = setUpTwoPhones();
let animalId;
let doseId;

beforeEach(async () => {
  animalId = await phones.first.addAnimal();
  const dose = { animalId, vaccine: 'Oqsil', dueDate: '2025-03-01', repeatIntervalMonths: 6 };
  doseId = await phones.first.write((writer) => writer.create('vaccination', dose));
  await syncInOrder(phones.first, phones.second);
});

function completeDose(phone, doneDate) {
  return phone.write((writer) => completeVaccinations(writer, [doseId], doneDate));
}

async function listOpenDoses(phone) {
  const doses = await listAnimalVaccinations(phone.account.store.db, animalId);
  return doses.filter(({ doneDate }) => doneDate === null);
}

/** Syncs both phones, and returns each one's open due dates. */
async function listConvergedDueDates() {
  const { first, second } = phones;
  await syncInOrder(first, second, first);
  const dosesByPhone = await Promise.all([first, second].map(listOpenDoses));
  return dosesByPhone.map((doses) => doses.map(({ dueDate }) => dueDate));
}

test('two completions schedule one next dose, from the later entry', async () => {
  await completeDose(phones.first, '2025-03-01');
  phones.second.shiftClock(60_000);
  await completeDose(phones.second, '2025-03-02');

  expect(await listConvergedDueDates()).toEqual([['2025-09-02'], ['2025-09-02']]);
});

test("a completion after another phone's undo keeps its next dose", async () => {
  await phones.first.write(await completeDose(phones.first, '2025-03-01'));
  phones.second.shiftClock(60_000);
  await completeDose(phones.second, '2025-03-02');

  expect(await listConvergedDueDates()).toEqual([['2025-09-02'], ['2025-09-02']]);
});

test('a second completion keeps the date to which the next dose was moved', async () => {
  await completeDose(phones.first, '2025-03-01');
  const [nextDose] = await listOpenDoses(phones.first);
  await phones.first.write((writer) => moveVaccinations(writer, [nextDose.id], '2025-10-15'));
  phones.second.shiftClock(60_000);
  await completeDose(phones.second, '2025-03-02');

  expect(await listConvergedDueDates()).toEqual([['2025-10-15'], ['2025-10-15']]);
});
