import { setUpFarm, TODAY } from '../health/testing/setUpFarm';
import { deleteDayTotal, listDayTotals, listRecentSources, saveDayTotal } from './queries';
import { listRecentDays, summarizeDays } from './rules';

const farm = setUpFarm();
let source;

beforeEach(async () => {
  source = { targetType: 'animal', targetId: await farm.addAnimal(), product: 'milk' };
});

function saveQuantity(quantity, target = source) {
  return farm.write((writer) => saveDayTotal(writer, target, { date: TODAY, quantity }));
}

/** The rows that two phones leave after each recorded the same day. */
function addRowsOfTwoPhones() {
  const row = { ...source, date: TODAY, quantity: 12 };
  return farm.write((writer) => writer.createMany('dailyYield', [row, row]));
}

test('a second entry replaces the total of its day', async () => {
  await saveQuantity(7);
  await saveQuantity(12.5);

  expect(await listDayTotals(farm.db, source)).toEqual([{ date: TODAY, quantity: 12.5 }]);
});

test('undo restores the replaced total', async () => {
  await saveQuantity(7);

  await farm.write(await saveQuantity(12.5));

  expect(await listDayTotals(farm.db, source)).toEqual([{ date: TODAY, quantity: 7 }]);
});

test('a day recorded on two phones counts once', async () => {
  await addRowsOfTwoPhones();

  expect(await listDayTotals(farm.db, source)).toEqual([{ date: TODAY, quantity: 12 }]);
});

test('deleting a day removes the rows of both phones', async () => {
  await addRowsOfTwoPhones();

  await farm.write((writer) => deleteDayTotal(writer, source, TODAY));

  expect(await listDayTotals(farm.db, source)).toEqual([]);
});

test('an animal and a group with an entry are recent sources', async () => {
  const targetId = await farm.write((writer) => writer.create('group', { name: 'Dairy' }));
  await saveQuantity(7);
  await saveQuantity(30, { ...source, targetType: 'group', targetId });

  expect(await listRecentSources(farm.db, TODAY)).toMatchObject([
    { name: 'Dairy' },
    { tag: '0042' },
  ]);
});

test('a sold animal is not a recent source', async () => {
  await saveQuantity(7);

  await farm.write((writer) => writer.update('animal', source.targetId, { status: 'sold' }));

  expect(await listRecentSources(farm.db, TODAY)).toEqual([]);
});

test('a day without an entry does not lower the average', () => {
  const entries = [
    { date: TODAY, quantity: 12 },
    { date: '2027-01-09', quantity: 10 },
  ];

  expect(summarizeDays(listRecentDays(entries, TODAY, 14))).toEqual({ total: 22, average: 11 });
});
