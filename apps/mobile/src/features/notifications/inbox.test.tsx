import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeLocale } from '../../i18n';
import { buildPage, StubbedError } from '../../testing/apiStub';
import {
  buildConversation,
  buildNotification,
  CONVERSATION_ID,
  PEER,
} from '../../testing/chatFactories';
import { renderApp } from '../../testing/renderApp';

const CHAT_API = { [`GET /conversations/${CONVERSATION_ID}`]: buildConversation() };

beforeEach(() => AsyncStorage.clear());

function renderInbox(notifications, options = {}) {
  return renderApp({
    route: { name: 'Inbox' },
    api: { ...CHAT_API, 'GET /notifications': () => buildPage([...notifications]) },
    ...options,
  });
}

function renderSettings(response) {
  return renderApp({
    route: { name: 'NotificationSettings' },
    api: {
      'GET /notification-settings': { mutedCategories: [] },
      'PUT /notification-settings/orders': response,
    },
  });
}

test("Home's bell shows the unread count", async () => {
  await renderApp({ api: { 'GET /notifications/unread-count': { count: 3 } } });

  expect(await screen.findByRole('button', { name: /Oʻqilmagan: 3/ })).toBeOnTheScreen();
});

test('words a stored entry in the current language', async () => {
  await renderInbox([buildNotification({ kind: 'chat.consultationClosed' })]);
  await screen.findByText('Maslahat yakunlandi');

  await act(() => changeLocale('ru'));

  expect(screen.getByText('Консультация завершена')).toBeOnTheScreen();
});

test('opens the subject of an entry and marks the entry as read', async () => {
  const { requests } = await renderInbox([buildNotification()]);

  await fireEvent.press(await screen.findByText('Salom'));

  expect(await screen.findByRole('heading', { name: PEER.name })).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).toContain('POST /notifications/notification-id/read');
});

test('lists and announces an entry that arrives on the socket', async () => {
  const notifications = [];
  const { device } = await renderInbox(notifications);
  await screen.findByText('Hozircha yangilik yoʻq');
  await waitFor(() => expect(device.socketServer.receivedMessages).toHaveLength(1));
  const notification = buildNotification();
  notifications.push(notification);

  await act(() => device.socketServer.emit({ type: 'notification.new', notification }));

  expect(await screen.findByText('Salom')).toBeOnTheScreen();
  expect(device.state.shownNotifications).toMatchObject([{ title: PEER.name, body: 'Salom' }]);
});

test('opens the subject of a pressed system notification', async () => {
  const { device } = await renderApp({ api: CHAT_API });
  await screen.findByRole('button', { name: 'Bildirishnomalar' });
  await act(() => device.services.push.emitTestMessage(buildNotification()));
  await waitFor(() => expect(device.state.shownNotifications).toHaveLength(1));

  await act(() => device.pressNotification(device.state.shownNotifications[0].data));

  expect(await screen.findByRole('heading', { name: PEER.name })).toBeOnTheScreen();
});

test("leads to the phone's settings when notifications are denied", async () => {
  const { device } = await renderInbox([], { state: { deniedPermissions: ['notifications'] } });

  await fireEvent.press(await screen.findByText('Bildirishnomalar oʻchiq'));

  await waitFor(() => expect(device.state.openedUrls).toEqual(['app-settings:']));
});

test('switches a category off', async () => {
  const { requests } = await renderSettings({ mutedCategories: ['orders'] });

  await fireEvent.press(await screen.findByRole('switch', { name: /Buyurtmalar/ }));

  await screen.findByRole('switch', { name: /Buyurtmalar/, checked: false });
  expect(requests.find(({ route }) => route.startsWith('PUT')).body).toEqual({ isEnabled: false });
});

test('switches a category back on when the change is not saved', async () => {
  await renderSettings(new StubbedError(429, { reason: 'rate_limited' }));

  await fireEvent.press(await screen.findByRole('switch', { name: /Buyurtmalar/ }));

  await screen.findByText(/Urinishlar juda koʻp/);
  await screen.findByRole('switch', { name: /Buyurtmalar/, checked: true });
});
