import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRecordingMailer } from '../dev/recording-mailer.ts';
import { createRecordingPushSender } from '../dev/recording-push-sender.ts';
import { createDiskStorage } from '../src/adapters/disk-storage.ts';
import { createApp } from '../src/app.ts';
import { loadConfig } from '../src/config.ts';
import { createPool } from '../src/database/pool.ts';
import { createHttpServer } from '../src/http/http-server.ts';
import { jobHandlers } from '../src/jobs/handlers.ts';
import { runNextJob, scheduleRecurringJobs } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logger.ts';
import { createTestDatabase } from './test-database.ts';

const START_TIME = '2027-03-10T12:00:00.000Z';

let currentTimeMs = Date.parse(START_TIME);

/** Stands still at 2027-03-10T12:00:00Z until a test moves it. */
export const clock = {
  now: () => new Date(currentTimeMs),
  setTime(instant: string): void {
    currentTimeMs = Date.parse(instant);
  },
  advanceTime(durationMs: number): void {
    currentTimeMs += durationMs;
  },
};

const testDatabase = await createTestDatabase();
const config = loadConfig({
  DATABASE_URL: testDatabase.url,
  SIGNING_SECRET: 'test-signing-secret-0123456789-0123456789',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'no-reply@example.com',
  COMPANY_NAME: 'Example Ltd',
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'crewglow-test-')),
});

export const logLines: string[] = [];

export const dependencies = {
  config,
  clock,
  pool: createPool(testDatabase.url),
  mailer: createRecordingMailer(),
  pushSender: createRecordingPushSender(),
  storage: createDiskStorage(config.STORAGE_DIRECTORY),
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
  allowedPrivateAddresses: new Array<string>(),
};

export const server = createHttpServer(createApp(dependencies)).listen(0, '127.0.0.1').unref();
await once(server, 'listening');

export async function resetTestServer(): Promise<void> {
  await testDatabase.reset();
  clock.setTime(START_TIME);
  logLines.length = 0;
  dependencies.mailer = createRecordingMailer();
  dependencies.pushSender = createRecordingPushSender();
  dependencies.allowedPrivateAddresses = [];
}

/** Runs jobs, recurring ones included, until none is due at the clock's time. */
export async function runDueJobs(): Promise<void> {
  await scheduleRecurringJobs(dependencies, jobHandlers);
  let hasRunJob = true;
  while (hasRunJob) {
    hasRunJob = await runNextJob(dependencies, jobHandlers);
  }
}
