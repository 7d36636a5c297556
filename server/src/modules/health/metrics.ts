import type { IncomingMessage, Server } from 'node:http';
import express, { type Express } from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Dependencies } from '../../context.ts';
import { SECOND_MS } from '../../lib/time.ts';
import { selectBacklog } from './health.repository.ts';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15];

/** Express sets `route` on a request that matches one. */
type RoutedRequest = IncomingMessage & { route?: { path: string } };

function observeRequests(registry: Registry, apiServer: Server): void {
  const durations = new Histogram({
    name: 'crewglow_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  apiServer.prependListener('request', (request: RoutedRequest, response) => {
    const startTime = performance.now();
    response.on('finish', () => {
      // The route's pattern keeps the number of series bounded, where the path would not.
      const route = request.route?.path ?? 'unmatched';
      durations.observe(
        { method: request.method, route, status: response.statusCode },
        (performance.now() - startTime) / SECOND_MS,
      );
    });
  });
}

function observePool(registry: Registry, { pool }: Dependencies): void {
  const waits = new Counter({
    name: 'crewglow_database_pool_waits_total',
    help: 'Times that no database connection was free',
    registers: [registry],
  });
  pool.on('enqueue', () => waits.inc());
}

/** Returns the function that refreshes the gauges from the database. */
function defineBacklogGauges(registry: Registry, { pool, clock }: Dependencies): () => Promise<void> {
  const defineGauge = (name: string, help: string) => new Gauge({ name, help, registers: [registry] });
  const databaseUp = defineGauge('crewglow_database_up', '1 if the database answered this scrape');
  const dueJobs = defineGauge('crewglow_jobs_due', 'Jobs that wait for a worker');
  const jobDelay = defineGauge('crewglow_job_delay_seconds', 'Time that the oldest due job has waited');
  const retryingJobs = defineGauge('crewglow_jobs_retrying', 'Jobs whose last attempt failed');
  const abandonedJobs = defineGauge('crewglow_jobs_abandoned', 'Jobs that used all their attempts');
  const duePushes = defineGauge('crewglow_pushes_due', 'Pushes that wait for a worker');

  return async () => {
    const now = clock.now();
    const backlog = await selectBacklog(pool, now).catch(() => undefined);
    databaseUp.set(backlog ? 1 : 0);
    if (backlog) {
      dueJobs.set(backlog.dueJobCount);
      jobDelay.set((now.getTime() - (backlog.oldestDueAt ?? now).getTime()) / SECOND_MS);
      retryingJobs.set(backlog.retryingJobCount);
      abandonedJobs.set(backlog.abandonedJobCount);
      duePushes.set(backlog.duePushCount);
    }
  };
}

/** Starts measuring `apiServer`, and returns an application that serves GET /metrics on a port of its own. */
export function createMetricsApp(dependencies: Dependencies, apiServer: Server): Express {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  observeRequests(registry, apiServer);
  observePool(registry, dependencies);
  const refreshBacklogGauges = defineBacklogGauges(registry, dependencies);

  return express().get('/metrics', async (_request, response) => {
    await refreshBacklogGauges();
    response.type(registry.contentType).send(await registry.metrics());
  });
}
