import { createCrashReporter } from './crash-reporter';
import { hasFirebase } from './firebase';

jest.mock('./firebase');

const originalHandler = ErrorUtils.getGlobalHandler();
const PERSONAL_ERROR = new TypeError('no member sam@example.com');

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

async function startReporter({ isFirebaseLinked = true, isCollectionEnabled = true } = {}) {
  jest.mocked(hasFirebase).mockReturnValue(isFirebaseLinked);
  const defaultHandler = jest.fn();
  const crashlyticsHandler = jest.fn();
  const recordError = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  const getCrashlytics = jest.fn().mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled: isCollectionEnabled };
  });
  const loadLibrary = jest.fn(async () => ({ getCrashlytics, recordError }));

  const reporter = createCrashReporter(loadLibrary);
  reporter.start();
  await loadLibrary.mock.results[0]?.value;
  return { reporter, loadLibrary, defaultHandler, crashlyticsHandler, recordError };
}

describe('crash reporter', () => {
  it('does not load Firebase in a build without a Google services file', async () => {
    const { reporter, loadLibrary } = await startReporter({ isFirebaseLinked: false });

    reporter.reportCrash(PERSONAL_ERROR);

    expect(loadLibrary).not.toHaveBeenCalled();
  });

  it('reports a fatal error by its type', async () => {
    const { crashlyticsHandler } = await startReporter();

    ErrorUtils.getGlobalHandler()(PERSONAL_ERROR, true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });

  it('keeps the frames of the stack without the message', async () => {
    const { reporter, recordError } = await startReporter();

    reporter.reportCrash(PERSONAL_ERROR);

    expect(recordError.mock.calls[0][1].stack).toMatch(/^TypeError: \n\s+at .*crash-reporter\.test/);
  });

  it('does not report the text of a thrown string', async () => {
    const { crashlyticsHandler } = await startReporter();

    ErrorUtils.getGlobalHandler()('sam@example.com', true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('thrown value of type string'), true);
  });

  it('does not report an error that is not fatal', async () => {
    const { crashlyticsHandler } = await startReporter();

    ErrorUtils.getGlobalHandler()(PERSONAL_ERROR, false);

    expect(crashlyticsHandler).not.toHaveBeenCalled();
  });

  it('leaves the error whole while collection is off', async () => {
    const { defaultHandler } = await startReporter({ isCollectionEnabled: false });

    ErrorUtils.getGlobalHandler()(PERSONAL_ERROR, true);

    expect(defaultHandler).toHaveBeenCalledWith(PERSONAL_ERROR, true);
  });
});
