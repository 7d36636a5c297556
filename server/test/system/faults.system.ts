import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { selectRequiredRow, selectRows } from '../../src/database/sql.ts';
import { MINUTE_MS, SECOND_MS } from '../../src/lib/time.ts';
import { findLedgerViolations } from '../ledger/violations.ts';
import { startCluster, type Cluster } from './cluster.ts';
import { createRetryingClient, type RetryingClient } from './retrying-client.ts';
import { createPdf } from './uploads.ts';
import { createWriters, type Writer } from './writers.ts';

const ROUND_COUNT = 2;
// Longer than DATABASE_TIMEOUT_MS.
const FAULT_DURATION_MS = 4 * SECOND_MS;
const FAULT_INTERVAL_MS = 1.5 * SECOND_MS;
// A request can wait DATABASE_TIMEOUT_MS for a connection, and as long again on a connection that hangs.
const MAX_UNAVAILABLE_MS = 7 * SECOND_MS;
// Longer than the lease of a job or a push.
const CLOCK_STEP_MS = 6 * MINUTE_MS;
const MAX_CLOCK_STEP_COUNT = 60;

async function applyTemporarily<State>(
  setState: (state: State) => void,
  faultyState: State,
  normalState: State,
) {
  setState(faultyState);
  await sleep(FAULT_DURATION_MS);
  setState(normalState);
}

function listFaults({ instances, databaseProxy, smtpProxy, pushMock, restartInstance }: Cluster) {
  const setStorageFailing = (isStorageFailing: boolean) =>
    instances.forEach((instance) => instance.setControls({ isStorageFailing }));
  return {
    'push service hangs': () => applyTemporarily(pushMock.setState, 'hanging', 'accepting'),
    'first instance killed': () => restartInstance(0),
    'database connections dropped': () => applyTemporarily(databaseProxy.setState, 'closed', 'open'),
    'SMTP stopped': () => applyTemporarily(smtpProxy.setState, 'closed', 'open'),
    'database hangs': () => applyTemporarily(databaseProxy.setState, 'hanging', 'open'),
    'storage writes fail': () => applyTemporarily(setStorageFailing, true, false),
    'push service answers 429': () => applyTemporarily(pushMock.setState, 'throttling', 'accepting'),
    'second instance killed': () => restartInstance(1),
  };
}

async function injectFaults(cluster: Cluster, signal: AbortSignal): Promise<void> {
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    for (const injectFault of Object.values(listFaults(cluster))) {
      await sleep(FAULT_INTERVAL_MS, undefined, { signal });
      await injectFault();
    }
  }
}

/** Sends writes until `signal` aborts, and returns the markers of the acknowledged ones. */
async function runWriter(name: string, writer: Writer, signal: AbortSignal): Promise<string[]> {
  const markers: string[] = [];
  while (!signal.aborted) {
    const marker = `${name}-${markers.length}`;
    await writer.send(marker);
    markers.push(marker);
    await sleep(writer.intervalMs);
  }
  return markers;
}

async function runTrafficDuringFaults(cluster: Cluster, writers: Record<string, Writer>) {
  const controller = new AbortController();
  const [, ...entries] = await Promise.all([
    injectFaults(cluster, controller.signal).then(() => controller.abort()),
    ...Object.entries(writers).map(async ([name, writer]) => {
      return [name, await runWriter(name, writer, controller.signal)] as const;
    }),
  ]).finally(() => controller.abort());
  return new Map(entries);
}

/** Advances the instances' clocks past leases and retry delays until no job or push is left. */
async function drainQueues({ instances, pool }: Cluster): Promise<void> {
  for (let stepCount = 1; stepCount <= MAX_CLOCK_STEP_COUNT; stepCount += 1) {
    instances.forEach((instance) => instance.setControls({ clockOffsetMs: stepCount * CLOCK_STEP_MS }));
    await sleep(2 * SECOND_MS);
    const { rowCount } = await selectRequiredRow<{ rowCount: number }>(
      pool,
      `SELECT (SELECT COUNT(*) FROM jobs WHERE recurrence_key IS NULL) + (SELECT COUNT(*) FROM pending_pushes)
         AS rowCount`,
    );
    if (rowCount === 0) {
      return;
    }
  }
  throw new Error(`jobs or pushes remain after ${MAX_CLOCK_STEP_COUNT} clock steps`);
}

async function findDamagedFiles({ pool }: Cluster, client: RetryingClient, admin: { token: string }) {
  const files = await selectRows<{ id: string; marker: string }>(
    pool,
    'SELECT id, file_name AS marker FROM files',
  );
  const damagedMarkers: string[] = [];
  for (const { id, marker } of files) {
    const { url } = await client.callApi(admin, 'GET', `/files/${id}/link`);
    if (!(await client.sendRequest(url)).bytes.equals(createPdf(marker))) {
      damagedMarkers.push(marker);
    }
  }
  return damagedMarkers;
}

it('keeps every acknowledged write exactly once, and recovers from every fault', async () => {
  const cluster = await startCluster();
  const { instances, pool, mails, pushMock } = cluster;
  const client = createRetryingClient(cluster);
  const { writers, admin, storeItem } = await createWriters(cluster, client);

  const markersByWriter = await runTrafficDuringFaults(cluster, writers);
  await drainQueues(cluster);

  const getMarkers = (name: string) => markersByWriter.get(name) ?? [];
  const { accepting, hanging, throttling } = pushMock.tokensByState;
  console.log({
    faults: Object.keys(listFaults(cluster)).map((name) => `${ROUND_COUNT} × ${name}`),
    acknowledgedWrites: Object.fromEntries(
      [...markersByWriter].map(([name, markers]) => [name, markers.length]),
    ),
    ...client.statistics,
    mailCount: mails.length,
    pushCounts: { accepted: accepting.length, unanswered: hanging.length, throttled: throttling.length },
  });

  for (const [name, { storedMarkersSql }] of Object.entries(writers)) {
    const rows = await selectRows<{ marker: string }>(pool, storedMarkersSql);
    expect.soft(rows.map((row) => row.marker).toSorted(), name).toEqual(getMarkers(name).toSorted());
  }
  expect.soft(await findLedgerViolations(pool), 'ledger invariants').toEqual([]);
  expect
    .soft(await selectRows(pool, 'SELECT stock FROM store_items'), 'stock')
    .toEqual([{ stock: storeItem.stock - getMarkers('redemption').length }]);
  expect.soft(await findDamagedFiles(cluster, client, admin), 'stored bytes').toEqual([]);
  expect
    .soft(new Set(mails.flatMap((mail) => mail.recipients)), 'mails')
    .toEqual(new Set(getMarkers('invitation').map((marker) => `${marker}@example.com`)));
  expect.soft(new Set(accepting), 'pushes').toEqual(new Set(getMarkers('notification')));
  expect.soft(client.statistics.slowestUnavailableMs, 'slowest 503').toBeLessThan(MAX_UNAVAILABLE_MS);
  for (const { url } of instances) {
    expect.soft((await fetch(`${url}/ready`)).status, 'readiness').toBe(200);
  }
});
