import { onTestFinished } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/database.ts';

/** Creates a database without tables for the current test, and returns its URL. */
export async function createEmptyDatabase(): Promise<string> {
  const url = getDatabaseUrl(`_empty_${process.env.VITEST_POOL_ID}`);
  await dropDatabase(url);
  await createDatabase(url);
  onTestFinished(() => dropDatabase(url));
  return url;
}
