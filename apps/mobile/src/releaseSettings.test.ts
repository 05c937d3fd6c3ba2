import { readReleaseSettings } from './releaseSettings';

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.uz/';
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client-id';
  process.env.EXPO_PUBLIC_OPERATOR_NAME = 'Example LLC';
  process.env.EXPO_PUBLIC_OPERATOR_EMAIL = 'help@example.uz';
});

test('accepts an https address and drops its trailing slash', () => {
  expect(readReleaseSettings().apiUrl).toBe('https://api.example.uz');
});

test('refuses an http address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://api.example.uz';

  expect(readReleaseSettings).toThrow('EXPO_PUBLIC_API_URL must be an https address');
});

test.each([
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_OPERATOR_NAME',
  'EXPO_PUBLIC_OPERATOR_EMAIL',
])('refuses a missing %s', (name) => {
  delete process.env[name];

  expect(readReleaseSettings).toThrow(name);
});
