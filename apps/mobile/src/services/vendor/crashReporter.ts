import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types';

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled: (id: number, error: unknown) => void;
    }): void;
  };
}

/** Drops the message, which can quote user data such as the parameters of a failed query. */
function createTraceOnlyError(error: unknown): Error {
  const name = error instanceof Error ? error.name : typeof error;
  const traceOnlyError = new Error(name);
  if (error instanceof Error && error.stack) {
    traceOnlyError.stack = error.stack.replace(error.message, '');
  }
  return traceOnlyError;
}

/** Crashlytics's own handler would send the message, and so would the native crash after it. */
function stripUncaughtErrorMessages(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleError(createTraceOnlyError(error), isFatal),
  );
}

/** Crashlytics tracks only the `promise` package's rejections, and Hermes has its own Promise. */
function trackUnhandledRejections(report: (error: unknown) => void): void {
  const { HermesInternal } = globalThis as HermesGlobal;
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => report(error),
  });
}

export function createCrashReporter(): CrashReporter {
  // Creating the instance installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();

  function reportError(error: unknown): void {
    try {
      recordError(crashlytics, createTraceOnlyError(error));
    } catch {
      // A reporting failure must not affect the app, and there is nowhere else to report it.
    }
  }

  stripUncaughtErrorMessages();
  trackUnhandledRejections(reportError);
  return { recordError: reportError };
}
