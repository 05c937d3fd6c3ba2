import * as Notifications from 'expo-notifications';

import { createLocalNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('creates the Android channel before asking for permission', async () => {
  await createLocalNotifications().requestPermission();

  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(requestOrder);
});

test('schedules a notification under its own id with a date trigger', async () => {
  const fireAt = new Date('2027-01-12T09:00:00+05:00');
  const content = { title: 'Title', body: 'Body', data: { route: 'Health' } };

  await createLocalNotifications().schedule({ id: 'reminder', ...content }, fireAt);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content,
    trigger: { type: 'date', date: fireAt, channelId: 'default' },
  });
});

test('reports the press that launched the app', () => {
  const data = { route: 'Health' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createLocalNotifications().onPress(listener);

  expect(listener).toHaveBeenCalledWith(data);
});
