export interface CrashReporter {
  start(): void;
  /** Reports an error that took down the whole interface and was caught by the error boundary. */
  reportCrash(error: Error): void;
}
