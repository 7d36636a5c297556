import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Express } from 'express';
import type { Dependencies } from './context.ts';
import { createMonitoredPool } from './database/monitored-pool.ts';
import { createHttpServer } from './http/http-server.ts';
import { jobHandlers } from './jobs/handlers.ts';
import { JOB_POOL_SIZE, startJobWorker } from './jobs/worker.ts';
import { SECOND_MS } from './lib/time.ts';
import { createMetricsApp } from './modules/health/metrics.ts';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

async function bindServer(server: Server, port: number, host: string): Promise<Server> {
  await once(server.listen(port, host), 'listening');
  return server;
}

async function closeServer(server: Server): Promise<void> {
  // `close` leaves open a keep-alive connection whose request is in progress.
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(interval);
}

/** Listens, runs jobs, and on SIGINT or SIGTERM finishes the requests and jobs in progress before it exits. */
export async function startServer(dependencies: Dependencies, app: Express): Promise<void> {
  const { config, logger, pool } = dependencies;
  const apiServer = createHttpServer(app);
  const servers = [await bindServer(apiServer, config.PORT, config.HOST)];
  if (config.METRICS_PORT !== undefined) {
    const metricsServer = createServer(createMetricsApp(dependencies, apiServer));
    servers.push(await bindServer(metricsServer, config.METRICS_PORT, config.METRICS_HOST));
    logger.info({ address: metricsServer.address() }, 'metrics server listening');
  }
  // Jobs have connections of their own, so that a long one takes none from requests.
  const jobPool = createMonitoredPool({ ...config, DATABASE_POOL_SIZE: JOB_POOL_SIZE }, logger);
  const jobWorker = await startJobWorker({ ...dependencies, pool: jobPool }, jobHandlers);
  logger.info({ address: apiServer.address() }, 'server listening');

  async function shutDown(signal: string): Promise<void> {
    logger.info({ signal }, 'server shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([...servers.map(closeServer), jobWorker.stop()]);
    await Promise.all([pool.end(), jobPool.end()]);
  }

  process.once('SIGINT', (signal) => void shutDown(signal));
  process.once('SIGTERM', (signal) => void shutDown(signal));
}
