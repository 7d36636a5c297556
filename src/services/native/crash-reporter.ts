import type { CrashReporter } from '../crash-reporter';

export const crashReporter: CrashReporter = { start() {}, reportCrash: console.error };
