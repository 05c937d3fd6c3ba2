import { ChangeNotifier, DEFERRED_NOTIFICATION_DELAY_MS } from './changeNotifier';

let notifier;
let listener;

beforeEach(() => {
  jest.useFakeTimers();
  notifier = new ChangeNotifier();
  listener = jest.fn();
  notifier.subscribe(listener);
});

afterEach(() => jest.useRealTimers());

test('merges deferred notifications into one', () => {
  notifier.notify(new Set(['animals']), true);
  notifier.notify(new Set(['groups']), true);

  jest.advanceTimersByTime(DEFERRED_NOTIFICATION_DELAY_MS);

  expect(listener.mock.calls).toEqual([[new Set(['animals', 'groups'])]]);
});

test('an immediate notification includes the deferred tables', () => {
  notifier.notify(new Set(['animals']), true);

  notifier.notify(new Set(['groups']), false);

  expect(listener.mock.calls).toEqual([[new Set(['animals', 'groups'])]]);
});
