import pLimit from 'p-limit';
import { z } from 'zod';
import type { PushResult } from '../../adapters/push-channel.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { createEventLoopLimit } from '../../lib/event-loop-limit.ts';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.ts';
import { isSessionExpired } from '../auth/sessions.service.ts';
import { NOTIFICATION_KINDS } from './notification-kinds.ts';
import { buildPushMessage } from './push-messages.ts';
import { deleteInvalidPushToken } from './push-tokens.repository.ts';
import {
  deletePushes,
  leasePushes,
  lockDuePushTokens,
  postponePushes,
  releaseWaitingPushes,
  selectDevices,
  selectDuePushes,
  type DeviceRow,
  type PendingPushRow,
} from './pushes.repository.ts';
import { getQuietPeriodEnd } from './quiet-hours.ts';

const PUSH_BATCH_SIZE = 200;
const SEND_CONCURRENCY = 50;
// Longer than a batch in which every request times out.
const LEASE_DURATION_MS = 5 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_JITTER_RATIO = 0.2;
const MAX_ATTEMPT_COUNT = 6;

// A send costs about as much CPU as a small request, so without this limit an announcement would delay every request.
const waitForSendSlot = createEventLoopLimit(1);

export const sendPushesJobType = defineJobType('send_pushes', z.object({}));

/** The due pushes of one phone, which it receives as one. */
interface Delivery {
  device: DeviceRow;
  pushes: PendingPushRow[];
}

function isPushAllowed(device: DeviceRow, push: PendingPushRow, now: Date): boolean {
  return (
    Boolean(push.isUnreadAndVisible) &&
    !device.mutedTopics?.includes(NOTIFICATION_KINDS[push.kind].topic) &&
    !isSessionExpired(device.session, now) &&
    push.attemptCount < MAX_ATTEMPT_COUNT
  );
}

/** Drops the due pushes that may no longer be sent, postpones all but urgent ones in quiet hours and leases the rest. */
async function leaseDeliveries(context: Context): Promise<Delivery[]> {
  const { database, config, now } = context;
  const pushTokenIds = await lockDuePushTokens(database, now, PUSH_BATCH_SIZE);
  if (pushTokenIds.length === 0) {
    return [];
  }
  if (pushTokenIds.length === PUSH_BATCH_SIZE) {
    await enqueueJob(context, sendPushesJobType, {});
  }

  const duePushes = await selectDuePushes(database, pushTokenIds, now);
  // Another worker has leased them while this one waited for the locks.
  if (duePushes.length === 0) {
    return [];
  }
  const droppedPushes: PendingPushRow[] = [];
  const deliveries: Delivery[] = [];
  for (const device of await selectDevices(database, pushTokenIds)) {
    const devicePushes = duePushes.filter((push) => push.pushTokenId === device.id);
    const pushes = devicePushes.filter((push) => isPushAllowed(device, push, now));
    droppedPushes.push(...devicePushes.filter((push) => !pushes.includes(push)));

    const timeZone = device.timeZone ?? config.COMPANY_TIME_ZONE;
    const quietPeriodEnd = device.quietHours && getQuietPeriodEnd(now, timeZone, device.quietHours);
    const immediatePushes = quietPeriodEnd ? pushes.filter((push) => push.isUrgent) : pushes;
    if (quietPeriodEnd) {
      await postponePushes(
        database,
        pushes.filter((push) => !push.isUrgent),
        quietPeriodEnd,
      );
    }
    if (immediatePushes.length > 0) {
      deliveries.push({ device, pushes: immediatePushes });
    }
  }

  await deletePushes(database, droppedPushes);
  const leasedPushes = deliveries.flatMap((delivery) => delivery.pushes);
  await leasePushes(database, leasedPushes, addMilliseconds(now, LEASE_DURATION_MS));
  return deliveries;
}

/** Exponential backoff with jitter, never sooner than the service asks. */
function getRetryDelayMs(pushes: PendingPushRow[], minDelayMs: number): number {
  const retryCount = Math.max(...pushes.map((push) => push.attemptCount));
  const delayMs = Math.max(minDelayMs, FIRST_RETRY_DELAY_MS * 2 ** retryCount);
  return Math.round(delayMs * (1 + Math.random() * MAX_JITTER_RATIO));
}

async function recordResults(
  context: Context,
  results: (Delivery & { result: PushResult })[],
): Promise<void> {
  const { database, clock, logger, now } = context;
  const finishedPushes = results.flatMap(({ pushes, result }) => (result.status === 'retry' ? [] : pushes));
  await deletePushes(database, finishedPushes);

  for (const { device, pushes, result } of results) {
    if ('reason' in result) {
      logger.warn({ pushTokenId: device.id, platform: device.platform, ...result }, 'push not delivered');
    }
    if (result.status === 'retry') {
      await postponePushes(
        database,
        pushes,
        addMilliseconds(clock.now(), getRetryDelayMs(pushes, result.minDelayMs)),
      );
    } else if (result.status === 'invalid_token') {
      await deleteInvalidPushToken(database, device.id, result.invalidSince ?? now);
    }
  }
}

/** Sends one batch of due pushes, and queues another job while more may be due. */
export async function sendDuePushes(context: Context): Promise<void> {
  const deliveries = await runTransaction(context, leaseDeliveries);
  const results = await pLimit(SEND_CONCURRENCY).map(deliveries, async ({ device, pushes }) => {
    await waitForSendSlot();
    const result = await context.pushSender.sendPush(device, buildPushMessage(device, pushes));
    return { device, pushes, result };
  });
  await recordResults(context, results);
}

/** Decides again when the user's waiting pushes are sent, after a change of their quiet hours. */
export async function rescheduleWaitingPushes(context: Context, userId: string): Promise<void> {
  await releaseWaitingPushes(context.database, userId, context.now);
  await enqueueJob(context, sendPushesJobType, {});
}
