import { screen } from '@testing-library/react-native';

import { markAsSynced } from '../../../sync/testing/markAsSynced';
import { renderApp } from '../../../testing/renderApp';

const SHEEP = { species: 'sheep', sex: 'female' };

test('greets the user by first name', async () => {
  await renderApp({ profile: { name: 'Malika Yusupova' } });

  expect(await screen.findByRole('heading', { name: 'Malika' })).toBeOnTheScreen();
});

test('invites a farmer with no animals to add one', async () => {
  await renderApp({ arrange: markAsSynced });

  expect(await screen.findByRole('button', { name: /Birinchi hayvonni/ })).toBeOnTheScreen();
});

test('counts only the animals that are on the farm', async () => {
  await renderApp({
    arrange: (writer) =>
      writer.createMany('animal', [
        { ...SHEEP, tag: '1' },
        { ...SHEEP, tag: '2' },
        { ...SHEEP, tag: '3', status: 'sold' },
      ]),
  });

  expect(await screen.findByRole('button', { name: 'Hayvonlar: 2' })).toBeOnTheScreen();
});

test('says that the phone is offline', async () => {
  await renderApp();

  expect(await screen.findByText('Internet yoʻq')).toBeOnTheScreen();
});

test('shows no head count before the first sync of an empty phone', async () => {
  await renderApp();

  await screen.findByText('Fermangiz hali yuklanmadi');

  expect(screen.getByRole('button', { name: /^Hayvon.*: –$/ })).toBeOnTheScreen();
});
