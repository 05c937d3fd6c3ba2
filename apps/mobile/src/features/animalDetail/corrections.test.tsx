import { screen } from '@testing-library/react-native';

import { fillInput, pressButton, pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';
import { createFlock, recordFlockChange, recordWeights } from '../farm';
import { TODAY } from '../farm/testing/openFarm';

const COW = {
  tag: '0042',
  species: 'cattle',
  sex: 'female',
  weightKg: 400,
  weighedOn: '2027-01-01',
};
const HENS = { name: 'Tovuqlar', species: 'poultry', weightKg: 2, headCount: 30, countedOn: TODAY };

function openScreen(name, arrange) {
  return renderApp({ arrange, route: (animalId) => ({ name, params: { animalId } }) });
}

async function addMisweighedCow(writer) {
  const animalId = await writer.create('animal', COW);
  await recordWeights(writer, [{ animalId, weightKg: 42, weighedOn: TODAY }]);
  return animalId;
}

async function addHensWithLoss(writer) {
  const animalId = await createFlock(writer, HENS, TODAY);
  await recordFlockChange(writer, { animalId, date: TODAY, reason: 'died', headCount: 20 });
  return animalId;
}

async function addCowCheckedNegative(writer) {
  const animalId = await writer.create('animal', COW);
  await writer.create('breeding', {
    animalId,
    method: 'mating',
    bredOn: '2026-04-17',
    expectedBirthOn: '2027-01-25',
    outcome: 'not_pregnant',
    endedOn: '2026-06-20',
  });
  return animalId;
}

test('a mistyped weight is corrected without a question', async () => {
  await openScreen('WeightHistory', addMisweighedCow);

  await pressButton(/42\skg/);
  await fillInput('Vazni', '420');
  await pressButton('Saqlash');

  expect(await screen.findByRole('button', { name: /420\skg/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /42\skg/ })).toBeNull();
});

test('deleting a weight closes its changed form without a question', async () => {
  await openScreen('WeightHistory', addMisweighedCow);
  await pressButton(/42\skg/);
  await fillInput('Vazni', '4');

  await pressButton('Oʻchirish');

  expect(await screen.findByText('Grafik keyingi oʻlchovdan soʻng chiqadi')).toBeOnTheScreen();
  expect(screen.queryByText('Saqlamasdan chiqasizmi?')).toBeNull();
});

test('a corrected loss may use the heads that it had removed', async () => {
  await openScreen('AnimalDetail', addHensWithLoss);
  await pressLastControl('radio', 'Bosh soni');

  await pressButton(/−20/);
  await fillInput('Necha bosh', '25');
  await pressButton('Saqlash');

  expect(await screen.findByText('5 bosh')).toBeOnTheScreen();
});

test('a first count cannot be corrected to less than the later losses', async () => {
  await openScreen('AnimalDetail', addHensWithLoss);
  await pressLastControl('radio', 'Bosh soni');

  await pressButton(/\+30/);
  await fillInput('Necha bosh', '19');
  await pressButton('Saqlash');

  expect(await screen.findByText(/^20 dan/)).toBeOnTheScreen();
});

test('correcting a negative check reopens the pregnancy', async () => {
  await openScreen('AnimalDetail', addCowCheckedNegative);
  await pressLastControl('radio', 'Nasl');

  await pressButton(/Boʻgʻoz emas/);
  await pressLastControl('radio', 'Boʻgʻoz');
  await pressButton('Saqlash');

  expect(await screen.findByText(/14 kun qoldi/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Boʻgʻoz · .*20-iyun/)).toBeOnTheScreen();
});

test('a mother is chosen in the form of her calf', async () => {
  await openScreen('AnimalDetail', async (writer) => {
    await writer.create('animal', COW);
    return writer.create('animal', { tag: '0065', species: 'cattle', sex: 'male' });
  });

  await pressButton('Tahrirlash');
  await pressButton(/^Onasi/);
  await pressLastControl('radio', /^0042/);
  await pressButton('Saqlash');
  await pressLastControl('radio', 'Nasl');

  expect(await screen.findByRole('button', { name: /^0042.*Onasi/ })).toBeOnTheScreen();
});
