import { screen, waitFor } from '@testing-library/react-native';

import { markAsSynced } from '../../sync/testing/markAsSynced';
import { fillInput, pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const addHerd = (writer) =>
  writer.createMany('animal', [
    { tag: '0042', name: 'Targʻil', species: 'cattle', sex: 'female' },
    { tag: '0103', species: 'sheep', sex: 'female' },
    { tag: '0777', species: 'cattle', sex: 'male', status: 'sold' },
  ]);

async function openFarmTab(arrange = addHerd) {
  await renderApp({ arrange });
  await pressLastControl('tab', 'Ferma');
}

function waitForTitles(expectedTitles) {
  return waitFor(() =>
    expect(screen.queryAllByText(/^0\d{3}/).map(({ children }) => children[0])).toEqual(
      expectedTitles,
    ),
  );
}

test('shows the empty state for a new account', async () => {
  await openFarmTab(markAsSynced);

  expect(await screen.findByText('Birinchi hayvoningizni qoʻshing')).toBeOnTheScreen();
});

test('does not call the farm empty before the first sync', async () => {
  await openFarmTab(async () => {});

  expect(await screen.findAllByText('Fermangiz hali yuklanmadi')).not.toHaveLength(0);
  expect(screen.queryByText('Birinchi hayvoningizni qoʻshing')).toBeNull();
});

test('lists the animals that are on the farm', async () => {
  await openFarmTab();

  await waitForTitles(['0042 · Targʻil', '0103']);
});

test('filters by a species chip', async () => {
  await openFarmTab();

  await pressLastControl('radio', /^Qoʻylar 1/);

  await waitForTitles(['0103']);
});

test('finds an animal by a part of its name', async () => {
  await openFarmTab();

  await fillInput('Birka yoki laqab', "arg'");

  await waitForTitles(['0042 · Targʻil']);
});

test('offers a sold animal when only it matches the search', async () => {
  await openFarmTab();
  await fillInput('Birka yoki laqab', '777');

  await pressLastControl('button', 'Chiqqanlarni koʻrsatish: 1');

  await waitForTitles(['0777']);
});
