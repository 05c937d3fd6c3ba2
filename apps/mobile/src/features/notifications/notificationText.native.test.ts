import { createFormatter, i18n } from '../../i18n';
import { getNotificationText } from './notificationText';

const format = createFormatter('uz', () => new Date(2027, 0, 11));

beforeAll(() => {
  const order = { title: '{{title}}', body: '{{totalUzs}} · {{dueAt}}' };
  i18n.addResourceBundle('uz', 'example', { notifications: { order } });
});

test('formats money and instants by the suffix of their names', () => {
  const parameters = { title: '', totalUzs: 5000, dueAt: new Date(2027, 0, 12, 10).toISOString() };

  const { body } = getNotificationText({ kind: 'example.order', parameters }, format);

  expect(body).toBe('5\u00a0000\u00a0soʻm · Ertaga, 10:00');
});

test("keeps a user's text as it was written", () => {
  const parameters = { title: '$t(common:appName) {{totalUzs}} <b>', totalUzs: 1 };

  const { title } = getNotificationText({ kind: 'example.order', parameters }, format);

  expect(title).toBe(parameters.title);
});

test('gives a kind that this version lacks a general title', () => {
  const text = getNotificationText({ kind: 'example.unknown', parameters: {} }, format);

  expect(text).toEqual({ title: 'Yangi bildirishnoma', body: '' });
});
