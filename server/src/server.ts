import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Dependencies } from './context.ts';
import { jobHandlers } from './jobs/handlers.ts';
import { startJobWorker } from './jobs/worker.ts';
import { MINUTE_MS, SECOND_MS } from './lib/time.ts';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
// Long enough for a 200 MB upload at 0.5 Mbit/s.
const REQUEST_TIMEOUT_MS = 60 * MINUTE_MS;

/** Listens, runs jobs, and on SIGINT or SIGTERM finishes the requests and jobs in progress before it exits. */
export async function startServer(
  dependencies: Dependencies,
  requestListener: RequestListener,
): Promise<void> {
  const { config, logger, pool } = dependencies;
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, requestListener);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const jobWorker = await startJobWorker(dependencies, jobHandlers);
  logger.info({ address: server.address() }, 'server listening');

  async function shutDown(signal: string): Promise<void> {
    logger.info({ signal }, 'server shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([once(server.close(), 'close'), jobWorker.stop()]);
    await pool.end();
  }

  process.once('SIGINT', (signal) => void shutDown(signal));
  process.once('SIGTERM', (signal) => void shutDown(signal));
}
