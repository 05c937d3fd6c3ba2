import { screen } from '@testing-library/react-native';

import { renderApp } from './testing/renderApp';

test('opens a stored session on Home with no connection', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Asosiy', selected: true })).toBeOnTheScreen();
});

test('opens on the sign-in screen without a stored session', async () => {
  await renderApp({ profile: null });

  expect(await screen.findByRole('button', { name: /Google/ })).toBeOnTheScreen();
});
