import { screen, waitFor } from '@testing-library/react-native';

import { EMPTY_SYNC_RESPONSE, StubbedError } from '../../testing/apiStub';
import { pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'DataExport' };

test('shares the spreadsheet while offline', async () => {
  const { device } = await renderApp({ route });

  await pressButton('Jadvalni olish');

  await waitFor(() =>
    expect(device.state.sharedFiles).toMatchObject([{ name: 'yaylov-2027-01-11.xlsx' }]),
  );
});

test('warns that a farm which was never synced may be incomplete', async () => {
  await renderApp({ route });

  expect(await screen.findByText(/hali toʻliq yuklanmagan/)).toBeVisible();
});

test('disables the full copy while offline', async () => {
  await renderApp({ route });

  expect(await screen.findByRole('button', { name: 'Toʻliq nusxani olish' })).toBeDisabled();
});

test("shares the server's export as JSON", async () => {
  const serverExport = { exportedAt: '2027-01-11T05:00:00Z', sections: { animals: [] } };
  const api = { 'POST /sync': EMPTY_SYNC_RESPONSE, 'GET /account/export': serverExport };
  const { device } = await renderApp({ route, api });

  await pressButton('Toʻliq nusxani olish');

  await waitFor(() => expect(device.state.sharedFiles).toHaveLength(1));
  expect(JSON.parse(device.state.sharedFiles[0].content)).toEqual(serverExport);
});

test('shows a refused export', async () => {
  const refusal = new StubbedError(403, { reason: 'forbidden' });
  await renderApp({
    route,
    api: { 'POST /sync': EMPTY_SYNC_RESPONSE, 'GET /account/export': refusal },
  });

  await pressButton('Toʻliq nusxani olish');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Fayl tayyorlanmadi/);
});
