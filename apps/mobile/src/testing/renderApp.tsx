import { render } from '@testing-library/react-native';

import { createBarcodeScanner } from '../../../../dev/mobile/fakes/barcodeScanner';
import { DatePicker } from '../../../../dev/mobile/fakes/DatePicker';
import { MapView } from '../../../../dev/mobile/fakes/MapView';
import { createNodeDevice } from '../../../../dev/mobile/node';
import { App } from '../App';
import { AppProviders } from '../AppProviders';
import { changeLocale } from '../i18n';
import { SignedInApp } from '../navigation/SignedInApp';
import { useSession } from '../session';
import { SessionManager } from '../session/sessionManager';
import { writeStoredSession } from '../session/storedSession';
import { installApiStub } from './apiStub';

const DEFAULT_PROFILE = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'aziz@example.com',
  name: 'Aziz Karimov',
  phone: '+998901234567',
  region: 'UZ-SA',
  role: 'farmer',
  language: 'uz',
  isSeller: false,
  isAdmin: false,
  isComplete: true,
  createdAt: '2027-01-01T05:00:00Z',
};

const devices = [];

afterAll(() => devices.forEach((device) => device.deleteFiles()));

async function runWithStore(services, work) {
  const manager = new SessionManager(services);
  await manager.restore();
  const { store } = await manager.openAccount();
  const result = await work(store);
  await manager.closeAccount();
  return result;
}

function SignedInRoute({ route }) {
  const initialState = { routes: [{ name: 'Tabs' }, route] };
  return useSession().status === 'signedIn' ? <SignedInApp initialState={initialState} /> : null;
}

/**
 * Renders the app on a phone with a real SQLite database and a stored session.
 *
 * - `profile`: fields that override DEFAULT_PROFILE, or null for a signed-out phone.
 * - `arrange(writer)`: writes records before the app starts; its result is returned as `arranged`.
 * - `route`: `{ name, params }` of a screen to open above Home, or a function of `arranged`.
 * - `api`: handlers for installApiStub. Without it the phone is offline.
 *
 * The returned `readDatabase((db) => ...)` reads what the app has saved.
 */
export async function renderApp({
  profile = {},
  locale = 'uz',
  time = '2027-01-11T10:00:00+05:00',
  arrange,
  route,
  api,
  state,
  services: serviceOverrides,
} = {}) {
  const device = createNodeDevice({ state: { isOnline: api !== undefined, ...state } });
  devices.push(device);
  device.setTime(time);
  const services = {
    ...device.services,
    MapView,
    DatePicker,
    barcodeScanner: createBarcodeScanner(device.state),
    ...serviceOverrides,
  };
  const requests = installApiStub(api);
  await changeLocale(locale);
  if (profile) {
    await writeStoredSession(services.secureStorage, {
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
      refreshedAt: services.clock.getTime(),
      profile: { ...DEFAULT_PROFILE, ...profile },
      unsentLanguage: null,
    });
  }
  const arranged = arrange && (await runWithStore(services, (store) => store.write(arrange)));

  await render(
    route ? (
      <AppProviders services={services}>
        <SignedInRoute route={typeof route === 'function' ? route(arranged) : route} />
      </AppProviders>
    ) : (
      <App services={services} />
    ),
  );
  const readDatabase = (read) => runWithStore(services, (store) => read(store.db));
  return { device, arranged, requests, readDatabase };
}
