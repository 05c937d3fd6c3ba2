import { screen, waitFor } from '@testing-library/react-native';

import { upsertRows, vets } from '../../../database';
import { fillInput, pressLastControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import {
  buildListedVet,
  buildVetPage,
  buildVetRow,
  FARMER_ID,
} from '../../../testing/vetFactories';

const MALIKA = buildListedVet({ profileId: 'malika', name: 'Malika Rahimova', region: 'UZ-JI' });

async function openVetsTab(options) {
  const result = await renderApp(options);
  await pressLastControl('tab', 'Shifokor');
  return result;
}

const listVets = (...items) => ({ 'GET /vets': buildVetPage(items) });

test("shows a vet's distance under the map", async () => {
  await openVetsTab({ api: listVets(buildListedVet()) });

  expect(await screen.findByText(/^2,4\skm · Samarqand$/)).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('shows no map when location is denied', async () => {
  await openVetsTab({ api: listVets(MALIKA), state: { location: { status: 'denied' } } });

  expect(await screen.findByText('Avval viloyatingizdagilar')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

test("omits the user's own vet profile", async () => {
  await openVetsTab({ api: listVets(buildListedVet({ profileId: FARMER_ID })) });

  expect(await screen.findByText('Hozircha veterinar yoʻq')).toBeOnTheScreen();
});

test('finds a vet by a region typed in Cyrillic', async () => {
  await openVetsTab({ api: listVets(buildListedVet(), MALIKA) });

  await fillInput('Ism, klinika yoki viloyat', 'жиззах');

  await waitFor(() => expect(screen.queryByText('Dilshod Yusupov')).toBeNull());
  expect(screen.getByText('Malika Rahimova')).toBeOnTheScreen();
});

test('needs internet when the phone has never seen the list', async () => {
  await openVetsTab();

  expect(await screen.findByText('Internet kerak')).toBeOnTheScreen();
});

test('shows the stored vets offline, marked as possibly stale', async () => {
  await openVetsTab({ arrange: ({ db }) => upsertRows(db, vets, [buildVetRow()]) });

  expect(await screen.findByText('Dilshod Yusupov')).toBeOnTheScreen();
  expect(screen.getByText(/^Internet kerak · /)).toBeOnTheScreen();
});
