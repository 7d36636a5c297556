import axios, { isAxiosError } from 'axios';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../lib/time.ts';
import {
  PUSH_REQUEST_TIMEOUT_MS,
  PUSH_TIME_TO_LIVE_SECONDS,
  type PushChannel,
  type PushMessage,
  type PushResult,
} from './push-channel.ts';

// The app creates the notification channel with this id.
const ANDROID_CHANNEL_ID = 'updates';
const DEFAULT_RETRY_DELAY_MS = MINUTE_MS;

interface FcmOptions {
  origin: string;
  projectId: string;
  getAccessToken: () => Promise<string | null | undefined>;
}

const errorBodySchema = z.object({
  error: z.object({
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string().optional() })).optional(),
      }),
    ),
  }),
});

function buildMessage(token: string, { title, body, collapseKey, data }: PushMessage) {
  return {
    token,
    // Without `notification`, expo-notifications shows nothing while the app is in the foreground.
    notification: { title, body },
    android: {
      priority: 'HIGH',
      ttl: `${PUSH_TIME_TO_LIVE_SECONDS}s`,
      notification: { channel_id: ANDROID_CHANNEL_ID, tag: collapseKey },
    },
    // expo-notifications reads the custom data from `body`, and replaces a notification that has the same `tag`.
    data: { body: JSON.stringify(data), tag: collapseKey },
  };
}

/** `Retry-After` holds a number of seconds or an HTTP date. */
function parseRetryAfter(header: unknown): number {
  const text = String(header);
  const delayMs = /^\d+$/.test(text) ? Number(text) * SECOND_MS : Date.parse(text) - Date.now();
  return delayMs > 0 ? delayMs : DEFAULT_RETRY_DELAY_MS;
}

/** Follows Firebase's "FCM error codes" and "Best practices when sending FCM messages at scale". */
function classifyError(error: unknown): PushResult {
  if (!isAxiosError(error) || !error.response) {
    return { status: 'retry', reason: String(error), minDelayMs: DEFAULT_RETRY_DELAY_MS };
  }
  const { status, headers } = error.response;
  const details = errorBodySchema.safeParse(error.response.data).data?.error.details ?? [];
  const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
  // INVALID_ARGUMENT also reports a malformed message, and then names the message's field.
  const isMessageValid = details
    .flatMap((detail) => detail.fieldViolations ?? [])
    .every(({ field }) => field === 'message.token');
  if (errorCode === 'UNREGISTERED' || (errorCode === 'INVALID_ARGUMENT' && isMessageValid)) {
    return { status: 'invalid_token' };
  }

  const reason = errorCode ?? `HTTP status ${status}`;
  return status === 429 || status >= 500
    ? { status: 'retry', reason, minDelayMs: parseRetryAfter(headers['retry-after']) }
    : { status: 'rejected', reason };
}

export function createFcmChannel({ origin, projectId, getAccessToken }: FcmOptions): PushChannel {
  const url = `${origin}/v1/projects/${encodeURIComponent(projectId)}/messages:send`;
  return {
    async sendPush(token, message) {
      try {
        const headers = { Authorization: `Bearer ${await getAccessToken()}` };
        await axios.post(
          url,
          { message: buildMessage(token, message) },
          // FCM never redirects, and without redirects axios uses Node's client directly, which costs less CPU.
          { headers, timeout: PUSH_REQUEST_TIMEOUT_MS, maxRedirects: 0 },
        );
        return { status: 'sent' };
      } catch (error) {
        return classifyError(error);
      }
    },
  };
}
