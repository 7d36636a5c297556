export type PushPlatform = 'ios' | 'android';

export interface PushMessage {
  title: string;
  body: string;
  /** A push replaces an earlier one with the same key on the phone. At most 64 bytes. */
  collapseKey: string;
  /** For the app's icon on iOS. Android counts the visible notifications itself. */
  badgeCount: number;
  /** What the app receives: the link to open, the recipient, and the inbox row unless the push covers several. */
  data: { url: string; userId: string; notificationId?: string };
}

export type PushResult =
  | { status: 'sent' }
  /** The platform has no credentials. */
  | { status: 'skipped' }
  /** `invalidSince` is set when the service reports from when the token was invalid. */
  | { status: 'invalid_token'; invalidSince?: Date }
  | { status: 'retry'; reason: string; minDelayMs: number }
  | { status: 'rejected'; reason: string };

/** One push service. `sendPush` reports every failure in its result and never rejects. */
export interface PushChannel {
  sendPush(token: string, message: PushMessage): Promise<PushResult>;
}

/** How long a service keeps a push for a phone that is switched off. */
export const PUSH_TIME_TO_LIVE_SECONDS = 24 * 60 * 60;
export const PUSH_REQUEST_TIMEOUT_MS = 15_000;
