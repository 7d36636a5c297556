import { createStorage } from './adapters/create-storage.ts';
import { createPushSender } from './adapters/push-sender.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { createApp } from './app.ts';
import { runCommand } from './cli/run-command.ts';
import { loadConfig } from './config.ts';
import type { Dependencies } from './context.ts';
import { assertDatabaseMigrated } from './database/migrations.ts';
import { createMonitoredPool } from './database/monitored-pool.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';

await runCommand(async () => {
  const config = loadConfig(process.env);
  await assertDatabaseMigrated(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const dependencies: Dependencies = {
    config,
    logger,
    pool: createMonitoredPool(config, logger),
    mailer: createSmtpMailer(config),
    storage: await createStorage(config, process.env),
    pushSender: createPushSender(process.env, logger),
    clock: { now: () => new Date() },
    allowedPrivateAddresses: [],
  };
  await startServer(dependencies, createApp(dependencies));
});
