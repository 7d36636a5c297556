import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { clock, dependencies } from '../../test/test-server.ts';
import { createContext, type Context } from '../context.ts';
import { executeStatement, selectRows } from '../database/sql.ts';
import { runTransaction } from '../database/transaction.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../lib/time.ts';
import { defineJobHandler, defineJobType, defineRecurringJob, enqueueJob } from './job.ts';
import { runNextJob, scheduleRecurringJobs, startJobWorker } from './worker.ts';

const testJobType = defineJobType('test_job', z.object({ index: z.int() }));

function createHandler() {
  const run = vi.fn<(context: Context, payload: { index: number }) => Promise<void>>().mockResolvedValue();
  const handlers = [defineJobHandler(testJobType, run)];
  return { run, handlers, runJob: () => runNextJob(dependencies, handlers) };
}

function enqueueTestJob(index = 0, runAt?: Date): Promise<void> {
  return enqueueJob(createContext(dependencies), testJobType, { index }, runAt);
}

function selectJobs() {
  return selectRows<{ runAt: Date | null; lastError: string | null }>(
    dependencies.pool,
    'SELECT run_at AS runAt, last_error AS lastError FROM jobs',
  );
}

describe('runNextJob', () => {
  it('passes the payload to the handler', async () => {
    const { run, runJob } = createHandler();
    await enqueueTestJob(7);

    await runJob();

    expect(run.mock.calls.map(([, payload]) => payload)).toEqual([{ index: 7 }]);
  });

  it('deletes a job that succeeded', async () => {
    await enqueueTestJob();

    await createHandler().runJob();

    expect(await selectJobs()).toEqual([]);
  });

  it('leaves a job that is not due', async () => {
    await enqueueTestJob(0, addMilliseconds(clock.now(), 1));

    expect(await createHandler().runJob()).toBe(false);
  });

  it('never runs a job whose cause was rolled back', async () => {
    const transaction = runTransaction(createContext(dependencies), async (context) => {
      await enqueueJob(context, testJobType, { index: 0 });
      throw new Error('write failed');
    });
    await expect(transaction).rejects.toThrow('write failed');

    expect(await createHandler().runJob()).toBe(false);
  });

  it('gives a job to only one of several concurrent workers', async () => {
    const { run, runJob } = createHandler();
    await enqueueTestJob();

    await Promise.all(Array.from({ length: 5 }, runJob));

    expect(run).toHaveBeenCalledTimes(1);
  });

  it.each([
    { previousAttemptCount: 0, expectedRunAt: new Date('2027-03-10T12:00:05Z') },
    { previousAttemptCount: 1, expectedRunAt: new Date('2027-03-10T12:00:10Z') },
    { previousAttemptCount: 2, expectedRunAt: new Date('2027-03-10T12:00:20Z') },
    { previousAttemptCount: 20, expectedRunAt: new Date('2027-03-10T13:00:00Z') },
    { previousAttemptCount: 79, expectedRunAt: null },
  ])(
    'schedules a failure after $previousAttemptCount attempts for $expectedRunAt',
    async ({ previousAttemptCount, expectedRunAt }) => {
      const { run, runJob } = createHandler();
      run.mockRejectedValue(new Error('handler failed'));
      await enqueueTestJob();
      await executeStatement(dependencies.pool, 'UPDATE jobs SET attempt_count = ?', [previousAttemptCount]);

      await runJob();

      expect(await selectJobs()).toEqual([{ runAt: expectedRunAt, lastError: 'Error: handler failed' }]);
    },
  );

  it('runs a failed job again after its delay', async () => {
    const { run, runJob } = createHandler();
    run.mockRejectedValueOnce(new Error('handler failed'));
    await enqueueTestJob();
    await runJob();
    clock.advanceTime(5 * SECOND_MS);

    await runJob();

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('keeps a job of an unknown kind for a newer instance', async () => {
    await enqueueTestJob();

    await runNextJob(dependencies, []);

    expect(await selectJobs()).toMatchObject([{ lastError: 'Error: no handler for job kind test_job' }]);
  });

  it.each([
    { elapsedMs: 5 * MINUTE_MS - 1, isRunAgain: false },
    { elapsedMs: 5 * MINUTE_MS, isRunAgain: true },
  ])(
    'returns $isRunAgain for a job whose worker has been silent for $elapsedMs ms',
    async ({ elapsedMs, isRunAgain }) => {
      const { run, runJob } = createHandler();
      run.mockReturnValueOnce(new Promise(() => {}));
      await enqueueTestJob();
      void runJob();
      await vi.waitUntil(() => run.mock.calls.length === 1, { timeout: 10_000 });
      clock.advanceTime(elapsedMs);

      expect(await runJob()).toBe(isRunAgain);
    },
  );
});

describe('a recurring job', () => {
  const handlers = [defineRecurringJob('test_recurring_job', HOUR_MS, () => Promise.resolve())];

  it('is due again one interval after it ran', async () => {
    await scheduleRecurringJobs(dependencies, handlers);

    await runNextJob(dependencies, handlers);

    expect(await selectJobs()).toEqual([{ runAt: new Date('2027-03-10T13:00:00Z'), lastError: null }]);
  });

  it('keeps its one schedule when another instance starts', async () => {
    await scheduleRecurringJobs(dependencies, handlers);
    await runNextJob(dependencies, handlers);

    await scheduleRecurringJobs(dependencies, handlers);

    expect(await runNextJob(dependencies, handlers)).toBe(false);
  });
});

describe('startJobWorker', () => {
  it('finishes the job in progress before it stops', async () => {
    const { run, handlers } = createHandler();
    let finishJob = () => {};
    run.mockReturnValue(new Promise((resolve) => (finishJob = resolve)));
    await enqueueTestJob();
    const worker = await startJobWorker(dependencies, handlers);
    await vi.waitUntil(() => run.mock.calls.length === 1, { timeout: 10_000 });

    const stopPromise = worker.stop();
    finishJob();
    await stopPromise;

    expect(await selectJobs()).toEqual([]);
  });
});
