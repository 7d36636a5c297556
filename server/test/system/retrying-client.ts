import { setTimeout as sleep } from 'node:timers/promises';
import type { Response } from 'supertest';
import { createId } from '../../src/lib/ids.ts';
import type { Cluster } from './cluster.ts';

// The app's request timeout.
const RESPONSE_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 200;
const MAX_ATTEMPT_COUNT = 300;

/** Sends requests to the instances in turn, and repeats one with its Idempotency-Key after a 503 or a lost connection. */
export function createRetryingClient({ instances }: Cluster) {
  const statistics = {
    requestCount: 0,
    lostConnectionCount: 0,
    unavailableCount: 0,
    slowestUnavailableMs: 0,
  };

  /** Returns undefined when the attempt has to be repeated. */
  async function sendAttempt(path: string, options: RequestInit) {
    const { url } = statistics.requestCount++ % 2 === 0 ? instances[0] : instances[1];
    const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
    const startTime = performance.now();
    try {
      const response = await fetch(url + path, { ...options, signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.status !== 503) {
        return { status: response.status, bytes };
      }
      const durationMs = Math.round(performance.now() - startTime);
      statistics.unavailableCount += 1;
      statistics.slowestUnavailableMs = Math.max(statistics.slowestUnavailableMs, durationMs);
    } catch (error) {
      if (signal.aborted) {
        throw new Error(`${path} got no response within ${RESPONSE_TIMEOUT_MS} ms`, { cause: error });
      }
      statistics.lostConnectionCount += 1;
    }
    return undefined;
  }

  async function sendRequest(path: string, options: RequestInit = {}) {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const response = await sendAttempt(path, options);
      if (response) {
        return response;
      }
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${path} was not acknowledged after ${MAX_ATTEMPT_COUNT} attempts`);
  }

  /** Returns the body of the acknowledgement. Any other answer, such as a 401 or a 500, is an error. */
  async function callApi(
    user: { token: string },
    method: string,
    path: string,
    body?: object,
  ): Promise<Response['body']> {
    const { status, bytes } = await sendRequest(path, {
      method,
      body: JSON.stringify(body),
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': createId(),
      },
    });
    if (status >= 300) {
      throw new Error(`${method} ${path} returned ${status}: ${bytes.toString()}`);
    }
    return bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined;
  }

  return { statistics, sendRequest, callApi };
}
export type RetryingClient = ReturnType<typeof createRetryingClient>;
