import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { createDiskStorage } from '../src/adapters/disk-storage.ts';
import { createApp } from '../src/app.ts';
import { runCommand } from '../src/cli/run-command.ts';
import { loadConfig } from '../src/config.ts';
import type { Dependencies } from '../src/context.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { createPool } from '../src/database/pool.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { createDatabase, dropDatabase, getDatabaseName, getDatabaseUrl } from './database.ts';
import { seedEmptyDatabase } from './demo/seed.ts';
import { createDevRouter } from './dev-routes.ts';
import { printInstructions } from './print-instructions.ts';
import { createRecordingMailer } from './recording-mailer.ts';
import { createRecordingPushSender } from './recording-push-sender.ts';

// --e2e uses a database of its own, recreates it at each start and adds the routes that the end-to-end tests call.
const { values: options } = parseArgs({ options: { e2e: { type: 'boolean', default: false } } });

await runCommand(async () => {
  const databaseUrl = getDatabaseUrl(options.e2e ? '_e2e' : '');
  const config = loadConfig({
    SIGNING_SECRET: 'development-signing-secret-0123456789',
    SMTP_URL: 'smtp://127.0.0.1:1025',
    MAIL_FROM: 'Crewglow <no-reply@example.com>',
    COMPANY_NAME: 'Harborline Logistics',
    HOST: options.e2e ? '127.0.0.1' : '0.0.0.0',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: `storage/${getDatabaseName(databaseUrl)}`,
  });

  if (options.e2e) {
    await dropDatabase(databaseUrl);
    await rm(config.STORAGE_DIRECTORY, { recursive: true, force: true });
  }
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);

  const mailer = createRecordingMailer(
    options.e2e ? undefined : (mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`),
  );
  const dependencies: Dependencies = {
    config,
    mailer,
    logger: createLogger(config.LOG_LEVEL),
    pool: createPool(databaseUrl),
    storage: createDiskStorage(config.STORAGE_DIRECTORY),
    pushSender: createRecordingPushSender(),
    clock: { now: () => new Date() },
    allowedPrivateAddresses: [],
  };
  await seedEmptyDatabase(dependencies);

  // The browser preview runs on another origin. A phone needs no CORS headers.
  const app = express().use(cors({ exposedHeaders: ['Retry-After'] }));
  if (options.e2e) {
    app.use('/dev', createDevRouter(dependencies, mailer));
  }
  await startServer(dependencies, app.use(createApp(dependencies)));

  printInstructions(config.PORT);
});
