import { readReleaseSettings } from './releaseSettings';

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.uz/';
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client-id';
});

test('accepts an https address and drops its trailing slash', () => {
  expect(readReleaseSettings().apiUrl).toBe('https://api.example.uz');
});

test('refuses an http address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://api.example.uz';

  expect(readReleaseSettings).toThrow('EXPO_PUBLIC_API_URL must be an https address');
});

test('refuses a missing Google client id', () => {
  delete process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;

  expect(readReleaseSettings).toThrow('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is required');
});
