import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types';

/** Drops the message, which can quote user data such as the parameters of a failed query. */
function createTraceOnlyError(error: unknown): Error {
  const name = error instanceof Error ? error.name : typeof error;
  const traceOnlyError = new Error(name);
  if (error instanceof Error && error.stack) {
    traceOnlyError.stack = error.stack.replace(error.message, '');
  }
  return traceOnlyError;
}

export function createCrashReporter(): CrashReporter {
  // Creating the instance installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return {
    recordError(error) {
      try {
        recordError(crashlytics, createTraceOnlyError(error));
      } catch {
        // A reporting failure must not affect the app, and there is nowhere else to report it.
      }
    },
  };
}
