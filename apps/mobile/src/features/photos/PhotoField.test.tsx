import { screen, userEvent } from '@testing-library/react-native';

import { PHOTO_URI } from '../../sync/testing/photoUri';
import { renderApp } from '../../testing/renderApp';

async function pickFromCamera(pickImage) {
  const app = await renderApp({
    locale: 'ru',
    route: { name: 'AnimalForm', params: {} },
    services: { imagePicker: { pickImage } },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Добавить фото' }));
  await userEvent.press(await screen.findByRole('button', { name: /Сфотографировать/ }));
  return app;
}

test('holds a photo that is picked offline', async () => {
  await pickFromCamera(async () => ({ status: 'picked', uri: PHOTO_URI }));

  expect(await screen.findByRole('button', { name: 'Заменить фото' })).toBeOnTheScreen();
});

test('removes the photo', async () => {
  await pickFromCamera(async () => ({ status: 'picked', uri: PHOTO_URI }));

  await userEvent.press(await screen.findByRole('button', { name: 'Убрать фото' }));

  expect(screen.getByRole('button', { name: 'Добавить фото' })).toBeOnTheScreen();
});

test('offers the settings when the camera is denied', async () => {
  const { device } = await pickFromCamera(async () => ({ status: 'denied' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Открыть настройки' }));

  expect(device.state.openedUrls).toEqual(['app-settings:']);
});

test('says so when the photo cannot be stored', async () => {
  await pickFromCamera(async () => ({ status: 'picked', uri: `${PHOTO_URI}.missing` }));

  expect(await screen.findByText(/Фото не сохранилось/)).toBeOnTheScreen();
});
