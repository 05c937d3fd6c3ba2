import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPickedImage(size) {
  const image = { ...size, saveAsync: async () => ({ uri: 'file:///resized.jpg' }) };
  const context = { resize: jest.fn(), renderAsync: async () => image };
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.heic' }],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('shrinks the longer edge of a large photo', async () => {
  const context = mockPickedImage({ width: 3000, height: 4000 });

  const result = await imagePicker.pickImage('gallery');

  expect(context.resize).toHaveBeenCalledWith({ height: 1280 });
  expect(result).toEqual({ status: 'picked', uri: 'file:///resized.jpg' });
});

test('does not enlarge a small photo', async () => {
  const context = mockPickedImage({ width: 640, height: 480 });

  await imagePicker.pickImage('gallery');

  expect(context.resize).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('gallery')).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

test('reports the storage permission that an old Android refused the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

test('resizes the photo that was picked while the app was destroyed', async () => {
  mockPickedImage({ width: 3000, height: 4000 });
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg' }] });

  expect(await imagePicker.getPendingImageUri()).toBe('file:///resized.jpg');
});

test.each([null, { code: 'ERR_CAMERA', message: 'Failed' }])(
  'has no pending photo when the result is %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.getPendingImageUri()).toBeNull();
  },
);
