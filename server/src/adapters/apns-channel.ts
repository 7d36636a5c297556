import { setTimeout as sleep } from 'node:timers/promises';
import { ApnsError, Notification, type ApnsClient } from 'apns2';
import { MINUTE_MS, SECOND_MS } from '../lib/time.ts';
import {
  PUSH_REQUEST_TIMEOUT_MS,
  PUSH_TIME_TO_LIVE_SECONDS,
  type PushChannel,
  type PushResult,
} from './push-channel.ts';

// The rules below are those of Apple's "Handling notification responses from APNs".
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const SERVER_ERROR_DELAY_MS = 15 * MINUTE_MS;
const RETRY_DELAYS_MS_BY_REASON: Partial<Record<string, number>> = {
  // apns2 discards its provider token on this error, so the next attempt signs a new one.
  ExpiredProviderToken: 0,
  IdleTimeout: 0,
  TooManyRequests: MINUTE_MS,
  TooManyProviderTokenUpdates: 20 * MINUTE_MS,
};

function classifyError(error: unknown): PushResult {
  if (!(error instanceof ApnsError)) {
    return { status: 'retry', reason: String(error), minDelayMs: 0 };
  }
  const { statusCode, reason, timestamp } = error;
  if (statusCode === 410) {
    return { status: 'invalid_token', invalidSince: timestamp ? new Date(timestamp) : undefined };
  }
  if (INVALID_TOKEN_REASONS.includes(reason)) {
    return { status: 'invalid_token' };
  }
  const minDelayMs = statusCode >= 500 ? SERVER_ERROR_DELAY_MS : RETRY_DELAYS_MS_BY_REASON[reason];
  return minDelayMs === undefined ? { status: 'rejected', reason } : { status: 'retry', reason, minDelayMs };
}

export function createApnsChannel(client: ApnsClient, timeoutMs = PUSH_REQUEST_TIMEOUT_MS): PushChannel {
  return {
    sendPush(token, { title, body, collapseKey, badgeCount, data }) {
      const notification = new Notification(token, {
        alert: { title, body },
        sound: 'default',
        badge: badgeCount,
        collapseId: collapseKey,
        expiration: new Date(Date.now() + PUSH_TIME_TO_LIVE_SECONDS * SECOND_MS),
        // expo-notifications reads a push's custom data from the key `body`.
        data: { body: data },
      });
      const timeoutResult: PushResult = {
        status: 'retry',
        reason: `no response within timeoutMs ${timeoutMs}`,
        minDelayMs: 0,
      };
      // apns2 accepts a `requestTimeout` option but does not apply it.
      return Promise.race([
        client.send(notification).then((): PushResult => ({ status: 'sent' }), classifyError),
        sleep(timeoutMs, timeoutResult, { ref: false }),
      ]);
    },
  };
}
