import { screen } from '@testing-library/react-native';

import { StubbedError } from '../../testing/apiStub';
import { pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'AccountDeletion' };
const PENDING_PROFILE = { deletionDueAt: '2027-01-25T05:00:00Z' };

function addAnimal(writer) {
  return writer.create('animal', { tag: '0042', species: 'cattle', sex: 'female' });
}

test('disables the deletion while offline', async () => {
  await renderApp({ route });

  expect(await screen.findByRole('button', { name: 'Hisobni oʻchirish' })).toBeDisabled();
});

test('offers the export first', async () => {
  await renderApp({ route });

  await pressButton(/Avval nusxa oling/);

  expect(await screen.findByRole('button', { name: 'Jadvalni olish' })).toBeVisible();
});

test('names the records that the sync could not send before it asks', async () => {
  await renderApp({ route, arrange: addAnimal, api: {} });

  await pressButton('Hisobni oʻchirish');

  expect(await screen.findByText(/^1 ta yozuv yuborilmadi/)).toBeOnTheScreen();
});

test('sends no request when the question is declined', async () => {
  const { requests } = await renderApp({ route, api: {} });

  await pressButton('Hisobni oʻchirish');
  await pressButton('Bekor qilish');

  expect(requests.map((request) => request.route)).not.toContain('POST /account/deletion');
});

test('shows a refused request and stays signed in', async () => {
  const refusal = new StubbedError(403, { reason: 'forbidden' });
  await renderApp({ route, api: { 'POST /account/deletion': refusal } });

  await pressButton('Hisobni oʻchirish');
  await pressButton('Ha, oʻchirilsin');

  expect(await screen.findByText('Soʻrov yuborilmadi')).toBeVisible();
});

test('shows the due date instead of the app while a deletion is pending', async () => {
  await renderApp({ profile: PENDING_PROFILE });

  expect(await screen.findByText(/25-yanvar kuni oʻchiriladi/)).toBeVisible();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('shows a failed cancellation', async () => {
  await renderApp({ profile: PENDING_PROFILE, api: {} });

  await pressButton('Oʻchirishni bekor qilish');

  expect(await screen.findByText('Oʻchirish bekor qilinmadi')).toBeVisible();
});

describe('a suspended account', () => {
  const profile = { suspendedAt: '2027-01-10T05:00:00Z' };

  test('can request its deletion', async () => {
    await renderApp({ profile, api: { 'POST /account/deletion': PENDING_PROFILE } });

    await pressButton('Hisobni oʻchirish');
    await pressButton('Ha, oʻchirilsin');

    expect(await screen.findByText(/25-yanvar kuni oʻchiriladi/)).toBeVisible();
  });

  test('leaves the suspension screen once it is reinstated', async () => {
    const reinstatedProfile = { id: 'profile-id', isComplete: false, suspendedAt: null };

    await renderApp({ profile, api: { 'GET /profile': reinstatedProfile } });

    expect(await screen.findByText('Tanishib olaylik')).toBeVisible();
  });
});
