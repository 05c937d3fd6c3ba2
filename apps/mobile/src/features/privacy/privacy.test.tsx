import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

test.each([
  ['the sign-in screen', { profile: null }],
  ['Settings', { route: { name: 'Settings' } }],
])('opens from %s while offline', async (_, options) => {
  await renderApp(options);

  await userEvent.press(await screen.findByRole('button', { name: /Maxfiylik siyosati/ }));

  expect(await screen.findByRole('heading', { name: 'Ferma yozuvlari' })).toBeVisible();
});

test("starts a mail to the operator's address", async () => {
  const { device } = await renderApp({ route: { name: 'Privacy' } });

  await userEvent.press(await screen.findByRole('button', { name: /«Yaylov» MChJ/ }));

  expect(device.state.openedUrls).toEqual(['mailto:yordam@example.com']);
});
