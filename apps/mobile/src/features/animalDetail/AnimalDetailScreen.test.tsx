import { screen } from '@testing-library/react-native';

import { readSyncState, saveSyncState } from '../../sync/syncState';
import { fillInput, pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

function openCow() {
  return renderApp({
    async arrange(writer) {
      const { db, nowMs } = writer;
      await saveSyncState(db, { ...(await readSyncState(db)), lastSyncedAt: nowMs });
      return writer.create('animal', { tag: '0042', species: 'cattle', sex: 'female' });
    },
    route: (animalId) => ({ name: 'AnimalDetail', params: { animalId } }),
  });
}

async function deleteCow() {
  await pressLastControl('button', 'Boshqa amallar');
  await pressLastControl('button', /Hayvonni oʻchirish/);
}

test('shows an edit after it is saved', async () => {
  await openCow();
  await pressLastControl('button', 'Tahrirlash');
  await fillInput('Vazni', '420,5');

  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText('420,5 kg')).toBeOnTheScreen();
});

test('removes a deleted animal from the count on Home', async () => {
  await openCow();

  await deleteCow();

  expect(await screen.findByRole('button', { name: /^Hayvon.*: 0$/ })).toBeOnTheScreen();
});

test('brings a deleted animal back with undo', async () => {
  await openCow();
  await deleteCow();
  await screen.findByRole('button', { name: /^Hayvon.*: 0$/ });

  await pressLastControl('button', 'Qaytarish');

  expect(await screen.findByRole('button', { name: /^Hayvon.*: 1$/ })).toBeOnTheScreen();
});

test('says so when the animal no longer exists', async () => {
  await renderApp({ route: { name: 'AnimalDetail', params: { animalId: 'unknown' } } });

  expect(await screen.findByText('Hayvon topilmadi')).toBeOnTheScreen();
});
