import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createPushService } from '../push';
import { defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

const crashReporter = { recordError: jest.fn() };

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('The server is unreachable.'))],
])('reports %s to the system', async (result, run) => {
  defineBackgroundTask('poll', run, crashReporter);

  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult[result]);
});

test('registering for push schedules the poll at the shortest interval', () => {
  const push = createPushService(defineBackgroundTask('poll', jest.fn(), crashReporter));

  push.register(() => jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith('poll', { minimumInterval: 15 });
});
