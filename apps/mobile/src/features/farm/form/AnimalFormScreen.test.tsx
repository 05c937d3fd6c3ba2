import { screen } from '@testing-library/react-native';

import { fillInput, pressLastControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';

const addCow = (writer) =>
  writer.create('animal', { tag: 'UZ-041', species: 'cattle', sex: 'female' });
const openForm = () => renderApp({ arrange: addCow, route: { name: 'AnimalForm' } });

async function chooseEwe() {
  await pressLastControl('radio', 'Qoʻy');
  await pressLastControl('radio', 'Urgʻochi');
}

test('suggests the next free tag', async () => {
  await openForm();

  expect(await screen.findByLabelText('Birka raqami')).toHaveDisplayValue('UZ-042');
});

test('shows an error under a tag that is taken', async () => {
  await openForm();
  await fillInput('Birka raqami', ' uz-041 ');
  await chooseEwe();

  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText('Bu birka boshqa hayvoningizda bor')).toBeOnTheScreen();
});

test('fills in the breed from a suggestion for the species', async () => {
  await openForm();
  await chooseEwe();
  await fillInput('Zoti', 'his');

  await pressLastControl('button', 'Hisori');

  expect(screen.getByLabelText('Zoti')).toHaveDisplayValue('Hisori');
});

test('starts the next animal with the next tag and the same species', async () => {
  await openForm();
  await chooseEwe();
  await fillInput('Vazni', '60');

  await pressLastControl('button', 'Saqlab, yana qoʻshish');

  expect(await screen.findByDisplayValue('UZ-043')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Qoʻy' })).toBeChecked();
  expect(screen.getByLabelText('Vazni')).toHaveDisplayValue('');
});

test('asks before leaving with typed text', async () => {
  await openForm();
  await fillInput('Laqabi', 'Momiq');

  await pressLastControl('button', 'Orqaga');

  expect(await screen.findByText('Saqlamasdan chiqasizmi?')).toBeOnTheScreen();
});

test('questions an edited weight that is a tenth of the current one', async () => {
  const cow = {
    tag: '1',
    species: 'cattle',
    sex: 'female',
    weightKg: 420,
    weighedOn: '2027-01-05',
  };
  await renderApp({
    arrange: (writer) => writer.create('animal', cow),
    route: (animalId) => ({ name: 'AnimalForm', params: { animalId } }),
  });
  await fillInput('Vazni', '42');

  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText(/42\skg toʻgʻrimi/)).toBeOnTheScreen();
});
