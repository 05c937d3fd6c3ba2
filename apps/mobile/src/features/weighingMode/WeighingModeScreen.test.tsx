import { screen } from '@testing-library/react-native';

import { fillInput, pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';
import { listAnimals } from '../farm';

async function openRound(...animalFields) {
  const animals = animalFields.map((fields, index) => ({
    tag: `000${index + 1}`,
    species: 'sheep',
    sex: 'female',
    ...fields,
  }));
  const { readDatabase } = await renderApp({
    arrange: (writer) => writer.createMany('animal', animals),
    route: { name: 'WeighingMode', params: { filter: {} } },
  });
  return async () => (await readDatabase(listAnimals)).map(({ weightKg }) => weightKg);
}

async function enterWeight(weightText) {
  await fillInput('Vazni', weightText);
  await pressLastControl('button', 'Saqlash va keyingisi');
}

test('goes on to the next tag that has no weight of today', async () => {
  await openRound({}, { weightKg: 50, weighedOn: '2027-01-11' }, {});

  await enterWeight('42,5');

  expect(await screen.findByDisplayValue('0003')).toBeOnTheScreen();
});

test('saves the weight to the typed tag', async () => {
  const readWeights = await openRound({}, {});
  await fillInput('Birka raqami', '2');

  await enterWeight('42,5');

  await screen.findByText('Bugun tortildi: 1 / 2');
  expect(await readWeights()).toEqual([null, 42.5]);
});

test('returns to a skipped animal at the end', async () => {
  await openRound({}, {});
  await pressLastControl('button', 'Oʻtkazib yuborish');

  await enterWeight('40');

  expect(await screen.findByDisplayValue('0001')).toBeOnTheScreen();
});

test('refuses an unknown tag', async () => {
  await openRound({});
  await fillInput('Birka raqami', '77');

  await enterWeight('40');

  expect(await screen.findByText('Bunday birka yoʻq')).toBeOnTheScreen();
});

test('asks before saving a weight that has jumped tenfold', async () => {
  const readWeights = await openRound({ weightKg: 42, weighedOn: '2027-01-01' });

  await enterWeight('425');

  await screen.findByText(/425\skg/);
  expect(await readWeights()).toEqual([42]);
});

test('undo removes the weight and returns to its animal', async () => {
  const readWeights = await openRound({}, {});
  await enterWeight('40');

  await pressLastControl('button', 'Qaytarish');

  await screen.findByDisplayValue('0001');
  expect(await readWeights()).toEqual([null, null]);
});

test('says when every animal is weighed', async () => {
  await openRound({});

  await enterWeight('40');

  expect(await screen.findByText('Bugun hammasi tortildi')).toBeOnTheScreen();
});
