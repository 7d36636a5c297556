import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../crash-reporter';
import { hasFirebase } from './firebase';

type CrashlyticsLibrary = Pick<typeof Crashlytics, 'getCrashlytics' | 'recordError'>;

/** Keeps an error's type and stack frames. Its message can quote a member's data. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`thrown value of type ${typeof error}`);
  }
  return Object.assign(new Error(error.name), { stack: error.stack?.replace(error.message, '') });
}

export function createCrashReporter(loadLibrary: () => Promise<CrashlyticsLibrary>): CrashReporter {
  let recordError: ((error: Error) => void) | undefined;

  async function startCrashlytics(): Promise<void> {
    const library = await loadLibrary();
    const defaultHandler = ErrorUtils.getGlobalHandler();
    // This installs a global handler that reports every error as a crash. It also tracks rejections, but only those
    // of the `promise` package, which Hermes does not use.
    const crashlytics = library.getCrashlytics();
    const crashlyticsHandler = ErrorUtils.getGlobalHandler();

    // Collection is off in a debug build, whose error screen needs the message.
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      isFatal && crashlytics.isCrashlyticsCollectionEnabled
        ? crashlyticsHandler(redactError(error), isFatal)
        : defaultHandler(error, isFatal),
    );
    recordError = (error) => library.recordError(crashlytics, redactError(error));
  }

  return {
    start() {
      if (hasFirebase()) {
        startCrashlytics().catch(console.error);
      }
    },
    reportCrash: (error) => recordError?.(error),
  };
}

// A build without a Google services file does not link Firebase, and importing the library would throw.
export const crashReporter = createCrashReporter(() => import('@react-native-firebase/crashlytics'));
