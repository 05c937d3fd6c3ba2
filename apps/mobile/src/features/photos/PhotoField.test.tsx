import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { PHOTO_URI } from '../../sync/testing/photoUri';
import { fillInput, pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

beforeEach(() => AsyncStorage.clear());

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

describe('after the app was destroyed while the camera was open', () => {
  async function restartApp(pendingImageUri, options) {
    const pickImage = jest.fn(() => new Promise(() => {}));
    const services = {
      imagePicker: { pickImage, getPendingImageUri: async () => pendingImageUri },
    };
    await renderApp({ locale: 'ru', route: { name: 'AnimalForm' }, services });
    await fillInput('Номер бирки', 'UZ-77');
    await pressButton('Добавить фото');
    await pressButton(/Сфотографировать/);
    await waitFor(() => expect(pickImage).toHaveBeenCalled());
    await screen.unmount();
    await renderApp({ locale: 'ru', services, ...options });
  }

  test('reopens the form with its text and the photo', async () => {
    await restartApp(PHOTO_URI);

    expect(await screen.findByRole('button', { name: 'Заменить фото' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('UZ-77')).toBeOnTheScreen();
  });

  test('asks before the restored text is discarded', async () => {
    await restartApp(null);
    await screen.findByDisplayValue('UZ-77');

    await pressButton('Назад');

    expect(await screen.findByRole('button', { name: 'Остаться' })).toBeOnTheScreen();
  });

  test('discards the form when another account is signed in', async () => {
    await restartApp(PHOTO_URI, { profile: { id: '00000000-0000-4000-8000-000000000002' } });

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('interruptedPhotoPick')).toBeNull(),
    );
    expect(screen.queryByText('Новое животное')).toBeNull();
  });
});
