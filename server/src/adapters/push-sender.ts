import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { ApnsClient, Host } from 'apns2';
import { JWT } from 'google-auth-library';
import type { Logger } from 'pino';
import { z } from 'zod';
import { parseOptionalEnvironment, type Environment } from '../config.ts';
import { createApnsChannel } from './apns-channel.ts';
import { createFcmChannel } from './fcm-channel.ts';
import {
  PUSH_REQUEST_TIMEOUT_MS,
  type PushChannel,
  type PushMessage,
  type PushPlatform,
  type PushResult,
} from './push-channel.ts';

export interface PushSender {
  sendPush(device: { platform: PushPlatform; token: string }, message: PushMessage): Promise<PushResult>;
}

/** A variable that names a file. `parseText` throws on invalid content, whose text must not reach the message. */
function defineFileVariable<Value>(description: string, parseText: (text: string) => Value) {
  return z.string().transform((filePath, refinement) => {
    try {
      return parseText(readFileSync(filePath, 'utf8'));
    } catch {
      refinement.addIssue(`expected the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(text: string): string {
  return createPrivateKey(text).export({ type: 'pkcs8', format: 'pem' }).toString();
}

const appleIdSchema = z.string().regex(/^[A-Z0-9]{10}$/, 'expected 10 upper-case letters or digits');

const apnsEnvironmentSchema = z.object({
  APNS_KEY_FILE: defineFileVariable('.p8 key file', parsePrivateKey),
  APNS_KEY_ID: appleIdSchema,
  APNS_TEAM_ID: appleIdSchema,
  APNS_BUNDLE_ID: z.string(),
  APNS_ENVIRONMENT: z.enum(['production', 'development']).default('production'),
});

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform(parsePrivateKey),
});

const fcmEnvironmentSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: defineFileVariable('service account JSON file', (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ),
});

function configureApns(variables: z.output<typeof apnsEnvironmentSchema>): PushChannel {
  const client = new ApnsClient({
    host: Host[variables.APNS_ENVIRONMENT],
    team: variables.APNS_TEAM_ID,
    keyId: variables.APNS_KEY_ID,
    signingKey: variables.APNS_KEY_FILE,
    defaultTopic: variables.APNS_BUNDLE_ID,
  });
  return createApnsChannel(client);
}

function configureFcm(serviceAccount: z.output<typeof serviceAccountSchema>): PushChannel {
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { timeout: PUSH_REQUEST_TIMEOUT_MS },
  });
  return createFcmChannel({
    origin: 'https://fcm.googleapis.com',
    projectId: serviceAccount.project_id,
    getAccessToken: async () => (await authClient.getAccessToken()).token,
  });
}

export function createPushSender(environment: Environment, logger: Logger): PushSender {
  const apnsVariables = parseOptionalEnvironment(apnsEnvironmentSchema, environment);
  const fcmVariables = parseOptionalEnvironment(fcmEnvironmentSchema, environment);
  const channels: Record<PushPlatform, PushChannel | undefined> = {
    ios: apnsVariables && configureApns(apnsVariables),
    android: fcmVariables && configureFcm(fcmVariables.FCM_SERVICE_ACCOUNT_FILE),
  };

  logger.info(channels.ios ? 'push is on for iOS' : 'push is off for iOS: APNS_KEY_FILE is not set');
  logger.info(
    channels.android
      ? 'push is on for Android'
      : 'push is off for Android: FCM_SERVICE_ACCOUNT_FILE is not set',
  );

  return {
    sendPush: ({ platform, token }, message) =>
      channels[platform]?.sendPush(token, message) ?? Promise.resolve({ status: 'skipped' }),
  };
}
