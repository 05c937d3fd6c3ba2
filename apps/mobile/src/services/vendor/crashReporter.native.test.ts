import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

afterEach(() => delete globalThis.HermesInternal);

test('reports the trace without the message', () => {
  createCrashReporter().recordError(new TypeError('Failed query, params: +998901234567'));

  const [, reportedError] = recordError.mock.lastCall;
  expect(reportedError.stack).toContain('crashReporter.native.test');
  expect(`${reportedError.message} ${reportedError.stack}`).not.toContain('+998901234567');
});

test('does not throw when Crashlytics fails', () => {
  recordError.mockImplementationOnce(() => {
    throw new Error('Crashlytics is unavailable');
  });

  expect(() => createCrashReporter().recordError(new Error('crash'))).not.toThrow();
});

test("passes an uncaught error to Crashlytics's handler without the message", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('params: +998901234567'), true);

  const [error, isFatal] = crashlyticsHandler.mock.lastCall;
  expect(`${error.message} ${error.stack}`).not.toContain('+998901234567');
  expect(isFatal).toBe(true);
});

test('reports an unhandled rejection', () => {
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  createCrashReporter();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new RangeError('+998901234567'));

  expect(recordError.mock.lastCall[1].message).toBe('RangeError');
});
