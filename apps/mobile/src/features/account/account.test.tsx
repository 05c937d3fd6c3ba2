import { screen, userEvent } from '@testing-library/react-native';

import { StubbedError } from '../../testing/apiStub';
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
  await screen.findByText(/2 ta yozuv keyin yuboriladi/);

  await pressControl('button', 'Hisobdan chiqish');

  expect(await screen.findByText('2 ta yozuv hali yuborilmagan')).toBeOnTheScreen();
});
