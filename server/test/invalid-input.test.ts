import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSuperadmin } from './factories/members.ts';
import { createRecords } from './invalid-input/records.ts';
import {
  listMutatedRequests,
  operations,
  type ExistingValues,
  type Operation,
} from './invalid-input/requests.ts';
import { SERVER_ORIGIN } from './invalid-input/values.ts';
import { logLines } from './test-server.ts';

const SEED = Number(process.env.INVALID_INPUT_SEED ?? 20270310);
const MAX_REQUEST_COUNT_PER_OPERATION = Number(process.env.INVALID_INPUT_COUNT ?? 12);
const RESPONSE_TIMEOUT_MS = 15_000;
const TEST_TIMEOUT_MS = 600_000;

function selectSample<Element>(elements: Element[]): Element[] {
  const length = Math.min(elements.length, MAX_REQUEST_COUNT_PER_OPERATION);
  const arbitrary = fc.shuffledSubarray(elements, { minLength: length, maxLength: length });
  return fc.sample(arbitrary, { seed: SEED, numRuns: 1, unbiased: true }).flat();
}

/** Returns a description of each request that ended in a server error or a timeout. */
async function findFailures(operation: Operation, existingValues: ExistingValues): Promise<string[]> {
  const { method } = operation;
  // An operation such as signing out changes its own account.
  const { token } = await createSuperadmin({ pointBalance: 1_000 });
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  const failures: string[] = [];

  for (const request of selectSample(listMutatedRequests(operation, existingValues))) {
    const body = JSON.stringify(request.body);
    const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
    logLines.length = 0;
    const error = await fetch(SERVER_ORIGIN + request.url, { method, headers, body, signal })
      .then(async (response) => {
        await response.arrayBuffer();
        return response.status >= 500 ? (logLines[0] ?? response.statusText) : undefined;
      })
      .catch(String);
    if (error) {
      failures.push([method, request.url, body, error].map((text) => text?.slice(0, 400)).join(' '));
    }
  }
  return failures;
}

it.each(['GET', 'POST', 'PUT', 'PATCH', 'DELETE'])(
  'answers invalid values for every %s operation of the OpenAPI file without a server error or a timeout',
  async (method) => {
    const existingValues = await createRecords();
    const failures: string[] = [];

    for (const operation of operations.filter((candidate) => candidate.method === method)) {
      failures.push(...(await findFailures(operation, existingValues)));
    }

    expect(failures).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
