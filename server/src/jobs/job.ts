import type { z } from 'zod';
import type { Context } from '../context.ts';
import { insertJobs } from './jobs.repository.ts';

/** Names a kind of deferred work and its JSON payload. It is separate from the handler so that services can queue it. */
export interface JobType<Payload> {
  kind: string;
  payloadSchema: z.ZodType<Payload>;
}

/** The same in every attempt of a job, so a handler can recognise work that it has already done. */
export interface JobIdentity {
  id: string;
  createdAt: Date;
}

export interface JobHandler {
  kind: string;
  /** Set for a job that the worker schedules itself and repeats. */
  intervalMs?: number;
  run(context: Context, payload: unknown, job: JobIdentity): Promise<void>;
}

export function defineJobType<Payload>(kind: string, payloadSchema: z.ZodType<Payload>): JobType<Payload> {
  return { kind, payloadSchema };
}

/**
 * `run` is called at least once, outside a transaction, and again with backoff if it throws. It must check that its
 * work is still due, inside the transaction that does the work.
 */
export function defineJobHandler<Payload>(
  { kind, payloadSchema }: JobType<Payload>,
  run: (context: Context, payload: Payload, job: JobIdentity) => Promise<void>,
): JobHandler {
  return { kind, run: (context, payload, job) => run(context, payloadSchema.parse(payload), job) };
}

export function defineRecurringJob(
  kind: string,
  intervalMs: number,
  run: (context: Context) => Promise<void>,
): JobHandler {
  return { kind, intervalMs, run };
}

/** Call it in the transaction of the job's cause, so that both are committed or neither is. */
export function enqueueJob<Payload>(
  { database, now }: Context,
  { kind }: JobType<Payload>,
  payload: NoInfer<Payload>,
  runAt = now,
): Promise<void> {
  return insertJobs(database, [{ kind, payload, runAt, createdAt: now }]);
}

/** Like `enqueueJob`, for many jobs of one type in one statement. */
export function enqueueJobs<Payload>(
  { database, now }: Context,
  { kind }: JobType<Payload>,
  jobs: { payload: NoInfer<Payload>; runAt: Date }[],
): Promise<void> {
  return insertJobs(
    database,
    jobs.map((job) => ({ ...job, kind, createdAt: now })),
  );
}
