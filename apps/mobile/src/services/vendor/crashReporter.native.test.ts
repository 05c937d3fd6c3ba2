import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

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
