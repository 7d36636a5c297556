import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    setupFiles: 'test/setup.ts',
    // The files of one worker share its database and loaded modules. `test/setup.ts` resets the state per test.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
