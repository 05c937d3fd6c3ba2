import { countHeads } from '../../farm/animalQueries';
import { openFarm, type TestFarm } from '../../farm/testing/openFarm';
import { calculateBalance } from './balance';
import { listMovements } from './movements';

const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };

let farm: TestFarm;
beforeEach(async () => {
  farm = await openFarm();
});
afterEach(() => farm.close());

const readBalance = async (period = MARCH) =>
  calculateBalance(await listMovements(farm.db), period);
const soldOn = (disposedOn) => ({ status: 'sold', disposalReason: 'sold', disposedOn });

async function addFlock(changes, fields) {
  const animalId = await farm.addAnimal({ tag: null, name: 'Tovuqlar', isFlock: true, ...fields });
  const rows = changes.map(([date, reason, headCountChange]) => ({
    animalId,
    date,
    reason,
    headCountChange,
  }));
  await farm.write((writer) => writer.createMany('flockChange', rows));
}

test('counts a birth on the first day as born, not as opening', async () => {
  await farm.addAnimal({ birthDate: '2026-03-01' });

  expect(await readBalance()).toMatchObject({
    openingCount: 0,
    changes: { born: 1 },
    closingCount: 1,
  });
});

test('leaves a sale on the last day out of the closing count', async () => {
  await farm.addAnimal({ birthDate: '2024-01-01', ...soldOn('2026-03-31') });

  expect(await readBalance()).toMatchObject({
    openingCount: 1,
    changes: { sold: -1 },
    closingCount: 0,
  });
});

test('counts an animal that was born elsewhere as bought', async () => {
  await farm.addAnimal({ birthDate: '2026-03-02', acquiredOn: '2026-03-20' });

  expect(await readBalance()).toMatchObject({ changes: { born: 0, bought: 1 } });
});

test('counts an animal without dates as already on the farm', async () => {
  await farm.addAnimal();

  expect(await readBalance()).toMatchObject({ openingCount: 1, closingCount: 1 });
});

test('ignores a deleted animal', async () => {
  const animalId = await farm.addAnimal();
  await farm.write((writer) => writer.delete('animal', [animalId]));

  expect(await readBalance()).toMatchObject({ closingCount: 0 });
});

test('never counts below zero for a sale dated before the birth', async () => {
  await farm.addAnimal({ birthDate: '2026-06-01', ...soldOn('2026-03-10') });

  expect(await readBalance()).toMatchObject({ openingCount: 0, closingCount: 0 });
});

test('counts a flock by its heads', async () => {
  await addFlock([
    ['2026-02-01', 'initial', 30],
    ['2026-03-05', 'born', 12],
    ['2026-03-09', 'died', -2],
  ]);

  expect(await readBalance()).toMatchObject({
    openingCount: 30,
    changes: { born: 12, died: -2 },
    closingCount: 40,
  });
});

test('counts the remaining heads of a sold flock as sold', async () => {
  await addFlock(
    [
      ['2026-02-01', 'initial', 30],
      ['2026-02-09', 'died', -2],
    ],
    soldOn('2026-03-10'),
  );

  expect(await readBalance()).toMatchObject({ changes: { sold: -28 }, closingCount: 0 });
});

test("closes at the farm's head count after two phones recorded the same loss", async () => {
  await addFlock([
    ['2026-02-01', 'initial', 5],
    ['2026-03-02', 'sold', -5],
    ['2026-03-02', 'sold', -5],
    ['2026-03-20', 'bought', 8],
  ]);

  expect((await readBalance()).closingCount).toBe(await countHeads(farm.db));
});

test('counts each of two animals with the same dates', async () => {
  await farm.addAnimal({ tag: '1', birthDate: '2026-03-01', ...soldOn('2026-03-31') });
  await farm.addAnimal({ tag: '2', birthDate: '2026-03-01', ...soldOn('2026-03-31') });

  expect(await readBalance()).toMatchObject({ changes: { born: 2, sold: -2 }, closingCount: 0 });
});
