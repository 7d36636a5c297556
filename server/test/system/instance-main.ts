// Like src/main.ts, but with pushes sent to a mock, and with a clock and a storage that the parent process controls.
import { Readable } from 'node:stream';
import { createStorage } from '../../src/adapters/create-storage.ts';
import { createFcmChannel } from '../../src/adapters/fcm-channel.ts';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer.ts';
import { createApp } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import type { Dependencies } from '../../src/context.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { createMonitoredPool } from '../../src/database/monitored-pool.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/server.ts';

export interface InstanceControls {
  clockOffsetMs: number;
  isStorageFailing: boolean;
}

const controls: InstanceControls = { clockOffsetMs: 0, isStorageFailing: false };
process.on('message', (changes) => Object.assign(controls, changes));
process.channel?.unref();

async function* failAfterContent(content: Readable): AsyncGenerator<Buffer> {
  yield* content;
  throw new Error('injected storage failure');
}

const config = loadConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const storage = await createStorage(config, process.env);
const pushChannel = createFcmChannel({
  origin: String(process.env.PUSH_MOCK_ORIGIN),
  projectId: 'system-test',
  getAccessToken: () => Promise.resolve('access-token'),
});

const dependencies: Dependencies = {
  config,
  logger,
  pool: createMonitoredPool(config, logger),
  mailer: createSmtpMailer(config),
  storage: {
    ...storage,
    writeObject: (key, content) =>
      storage.writeObject(
        key,
        controls.isStorageFailing ? Readable.from(failAfterContent(content)) : content,
      ),
  },
  pushSender: { sendPush: ({ token }, message) => pushChannel.sendPush(token, message) },
  clock: { now: () => new Date(Date.now() + controls.clockOffsetMs) },
  allowedPrivateAddresses: [],
};
await migrateDatabase(config.DATABASE_URL);
await startServer(dependencies, createApp(dependencies));
