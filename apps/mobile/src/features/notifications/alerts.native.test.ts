import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNodeDevice } from '../../../../../dev/mobile/node';
import { shareSessionManager } from '../../session/backgroundSession';
import { SessionManager } from '../../session/sessionManager';
import { readStoredSession, writeStoredSession } from '../../session/storedSession';
import { buildPage, installApiStub, StubbedError } from '../../testing/apiStub';
import { buildNotification } from '../../testing/chatFactories';
import { pollInbox } from './alerts';

const PROFILE = { id: 'profile-id', language: 'uz' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh', profile: PROFILE };

let device, services;

beforeEach(async () => {
  await AsyncStorage.clear();
  device = createNodeDevice();
  services = device.services;
  await writeStoredSession(services.secureStorage, {
    accessToken: 'old-access',
    refreshToken: 'old-refresh',
    refreshedAt: 0,
    profile: PROFILE,
    unsentLanguage: null,
  });
});

afterEach(() => device.deleteFiles());

function stubInbox(...notifications) {
  return installApiStub({ 'GET /notifications': buildPage(notifications) });
}

function stubExpiredToken(refreshSession = () => NEW_TOKENS) {
  installApiStub({
    'GET /notifications': jest
      .fn(() => buildPage([]))
      .mockReturnValueOnce(new StubbedError(401, { reason: 'unauthorized' })),
    'POST /auth/refresh': refreshSession,
  });
}

async function readStoredRefreshToken() {
  return (await readStoredSession(services.secureStorage)).refreshToken;
}

test('raises one alert for an entry that two polls find', async () => {
  stubInbox(buildNotification());

  await pollInbox(services);
  await pollInbox(services);

  expect(device.state.shownNotifications).toHaveLength(1);
});

test('raises no alert for a read or a muted entry', async () => {
  stubInbox(buildNotification({ isRead: true }), buildNotification({ id: 'other', isMuted: true }));

  await pollInbox(services);

  expect(device.state.shownNotifications).toEqual([]);
});

test('words the alert in the stored language', async () => {
  await AsyncStorage.setItem('locale', 'ru');
  stubInbox(buildNotification({ parameters: { name: 'Aziz', context: 'photo' } }));

  await pollInbox(services);

  expect(device.state.shownNotifications).toMatchObject([{ title: 'Aziz', body: 'Фото' }]);
});

test('sends no request when nobody is signed in', async () => {
  await writeStoredSession(services.secureStorage, null);
  const requests = stubInbox(buildNotification());

  await pollInbox(services);

  expect(requests).toEqual([]);
});

test('stores the tokens that it refreshed while the app is closed', async () => {
  stubExpiredToken();

  await pollInbox(services);

  expect(await readStoredRefreshToken()).toBe('new-refresh');
});

test("refreshes the mounted app's session instead of a copy", async () => {
  stubExpiredToken();
  const manager = new SessionManager(services);
  await manager.restore();
  const stopSharing = shareSessionManager(manager);

  await pollInbox(services).finally(stopSharing);

  expect(manager.getSession().data.refreshToken).toBe('new-refresh');
});

test('leaves the stored session to an app that opens during the poll', async () => {
  let stopSharing;
  stubExpiredToken(() => {
    stopSharing = shareSessionManager(new SessionManager(services));
    return NEW_TOKENS;
  });

  await pollInbox(services).finally(() => stopSharing());

  expect(await readStoredRefreshToken()).toBe('old-refresh');
});
