import { setTimeout as sleep } from 'node:timers/promises';
import { createContext, type Context, type Dependencies } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { createExcerpt } from '../lib/text.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../lib/time.ts';
import type { JobHandler } from './job.ts';
import { deleteJob, insertRecurringJob, lockDueJob, updateJob, type JobRow } from './jobs.repository.ts';

const POLL_INTERVAL_MS = SECOND_MS;
const LEASE_DURATION_MS = 5 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
// With the delays above, a job is retried for about three days.
const MAX_ATTEMPT_COUNT = 80;
// A slow mail or push server then delays only its own jobs.
const CONCURRENCY = 3;
// One connection stays free for a job that needs a second one.
export const JOB_POOL_SIZE = CONCURRENCY + 1;

function leaseDueJob(context: Context): Promise<JobRow | undefined> {
  return runTransaction(context, async ({ database, now }) => {
    const job = await lockDueJob(database, now);
    if (!job) {
      return undefined;
    }
    const attemptCount = job.attemptCount + 1;
    await updateJob(database, job.id, { runAt: addMilliseconds(now, LEASE_DURATION_MS), attemptCount });
    return { ...job, attemptCount };
  });
}

function getRetryTime(now: Date, attemptCount: number): Date | null {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return attemptCount < MAX_ATTEMPT_COUNT ? addMilliseconds(now, delayMs) : null;
}

/** Runs the job that has been due longest. Returns false when none is due. */
export async function runNextJob(dependencies: Dependencies, handlers: JobHandler[]): Promise<boolean> {
  const context = createContext(dependencies);
  const { database, now, clock, logger } = context;
  const job = await leaseDueJob(context);
  if (!job) {
    return false;
  }

  try {
    const handler = handlers.find(({ kind }) => kind === job.kind);
    if (!handler) {
      throw new Error(`no handler for job kind ${job.kind}`);
    }
    await handler.run(context, job.payload, job);
    if (handler.intervalMs) {
      await updateJob(database, job.id, {
        runAt: addMilliseconds(now, handler.intervalMs),
        attemptCount: 0,
        lastError: null,
      });
    } else {
      await deleteJob(database, job.id);
    }
  } catch (error) {
    logger.error({ err: error, jobId: job.id, kind: job.kind, attemptCount: job.attemptCount }, 'job failed');
    const runAt = getRetryTime(clock.now(), job.attemptCount);
    await updateJob(database, job.id, { runAt, lastError: createExcerpt(String(error), 1_000) });
  }
  return true;
}

export async function scheduleRecurringJobs(
  { pool, clock }: Dependencies,
  handlers: JobHandler[],
): Promise<void> {
  for (const { kind } of handlers.filter((handler) => handler.intervalMs)) {
    await insertRecurringJob(pool, kind, clock.now());
  }
}

export async function startJobWorker(
  dependencies: Dependencies,
  handlers: JobHandler[],
): Promise<{ stop(): Promise<void> }> {
  await scheduleRecurringJobs(dependencies, handlers);
  let isStopping = false;

  async function pollJobs(): Promise<void> {
    while (!isStopping) {
      const hasRunJob = await runNextJob(dependencies, handlers).catch((error: unknown) => {
        dependencies.logger.error({ err: error }, 'job polling failed');
        return false;
      });
      if (!hasRunJob) {
        await sleep(POLL_INTERVAL_MS);
      }
    }
  }

  const pollingLoops = Array.from({ length: CONCURRENCY }, pollJobs);
  return {
    async stop() {
      isStopping = true;
      await Promise.all(pollingLoops);
    },
  };
}
