import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask, CrashReporter } from '../types';

/** The shortest interval that Android accepts. Both systems may run the task much later. */
const INTERVAL_MINUTES = 15;

/** Call it while the entry module loads: the system starts the task without mounting any view. */
export function defineBackgroundTask(
  name: string,
  run: () => Promise<void>,
  crashReporter: CrashReporter,
): BackgroundTask {
  defineTask(name, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

  return {
    schedule() {
      registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES }).catch((error: unknown) =>
        crashReporter.recordError(error),
      );
    },
  };
}
