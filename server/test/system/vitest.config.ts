import { defineConfig } from 'vitest/config';

// These tests start several processes or need an S3-compatible store, so `npm test` leaves them out.
export default defineConfig({
  test: {
    include: ['test/system/*.system.ts'],
    fileParallelism: false,
    testTimeout: 600_000,
  },
});
