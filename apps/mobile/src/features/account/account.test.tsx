import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { listBodies, StubbedError } from '../../testing/apiStub';
import { pressControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const NEW_PROFILE = { phone: null, region: null, isComplete: false };

test('choosing Russian translates the sign-in screen', async () => {
  await renderApp({ profile: null });

  await pressControl('radio', 'Русский');

  expect(await screen.findByText('Добро пожаловать')).toBeOnTheScreen();
});

test('says that signing in needs internet', async () => {
  await renderApp({ profile: null });

  expect(await screen.findByText(/Kirish uchun internet kerak/)).toBeOnTheScreen();
});

test('explains a refused sign-in', async () => {
  await renderApp({
    profile: null,
    services: { googleSignIn: { signIn: async () => 'id-token' } },
    api: { 'POST /auth/google': new StubbedError(401, { reason: 'invalid_id_token' }) },
  });

  await pressControl('button', /Google/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/hisobingizni tasdiqlamadi/);
});

describe('signing in to a profile in Cyrillic', () => {
  const profile = {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Aziz',
    role: 'farmer',
    language: 'uz',
    uzbekScript: 'cyrillic',
    isComplete: true,
  };

  function renderSignIn() {
    return renderApp({ profile: null, api: { 'POST /auth/google': { profile } } });
  }

  test('switches a new phone to Cyrillic', async () => {
    await renderSignIn();
    await AsyncStorage.clear();

    await pressControl('button', /Google/);

    expect(await screen.findByRole('tab', { name: /Бозор/ })).toBeOnTheScreen();
  });

  test('sends the language that was chosen on this phone', async () => {
    const { requests } = await renderSignIn();
    await pressControl('radio', 'Русский');

    await pressControl('button', /Google/);

    await waitFor(() => expect(listBodies(requests, 'PATCH /profile')[0]?.language).toBe('ru'));
  });
});

test('the first run refuses an incomplete phone number', async () => {
  await renderApp({ profile: NEW_PROFILE });

  await userEvent.paste(await screen.findByLabelText('Telefon raqami'), '90 123');
  await pressControl('button', 'Davom etish');

  expect(await screen.findByText(/Raqamni toʻliq kiriting/)).toBeOnTheScreen();
});

test('leaving a changed profile asks first', async () => {
  await renderApp({ route: { name: 'ProfileEdit' } });
  await userEvent.paste(await screen.findByLabelText('Ism va familiya'), 'Bobur');

  await pressControl('button', 'Orqaga');

  expect(await screen.findByText('Saqlamasdan chiqasizmi?')).toBeOnTheScreen();
});

test('signing out says how many records are unsent', async () => {
  await renderApp({
    route: { name: 'Settings' },
    arrange: (writer) => writer.createMany('group', [{ name: 'Sogʻin' }, { name: 'Boʻrdoqi' }]),
  });
  await screen.findByText(/2 ta yozuv kutmoqda/);

  await pressControl('button', 'Hisobdan chiqish');

  expect(await screen.findByText('2 ta yozuv hali yuborilmagan')).toBeOnTheScreen();
});
