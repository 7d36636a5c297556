import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { APNS_KEYS } from '../../test/mocks/push.ts';
import { PUSH_MESSAGE } from '../../test/push-mocks.ts';
import { dependencies, logLines } from '../../test/test-server.ts';
import { createPushSender } from './push-sender.ts';

function writeTemporaryFile(text: string): string {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'crewglow-push-')), 'credentials');
  writeFileSync(filePath, text);
  return filePath;
}

function getLogMessages(): string[] {
  return logLines.map((line) => JSON.parse(line).msg);
}

const APNS_VARIABLES = {
  APNS_KEY_FILE: writeTemporaryFile(APNS_KEYS.privateKey),
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_BUNDLE_ID: 'com.example.crewglow',
};

describe('createPushSender', () => {
  it('logs that push is off without credentials', () => {
    createPushSender({}, dependencies.logger);

    expect(getLogMessages()).toEqual([
      'push is off for iOS: APNS_KEY_FILE is not set',
      'push is off for Android: FCM_SERVICE_ACCOUNT_FILE is not set',
    ]);
  });

  it('skips a push without credentials', async () => {
    const sender = createPushSender({}, dependencies.logger);

    expect(await sender.sendPush({ platform: 'ios', token: 'a1' }, PUSH_MESSAGE)).toEqual({
      status: 'skipped',
    });
  });

  it('logs that push is on with credentials', () => {
    const account = {
      project_id: 'example',
      client_email: 'push@example.com',
      private_key: APNS_KEYS.privateKey,
    };

    createPushSender(
      { ...APNS_VARIABLES, FCM_SERVICE_ACCOUNT_FILE: writeTemporaryFile(JSON.stringify(account)) },
      dependencies.logger,
    );

    expect(getLogMessages()).toEqual(['push is on for iOS', 'push is on for Android']);
  });

  it('names the variable that an incomplete APNs configuration lacks', () => {
    expect(() => createPushSender({ ...APNS_VARIABLES, APNS_TEAM_ID: '' }, dependencies.logger)).toThrow(
      'APNS_TEAM_ID: required but not set',
    );
  });

  it('refuses a key file that holds no key', () => {
    const environment = { ...APNS_VARIABLES, APNS_KEY_FILE: writeTemporaryFile('text') };

    expect(() => createPushSender(environment, dependencies.logger)).toThrow(
      'APNS_KEY_FILE: expected the path of a readable .p8 key file',
    );
  });

  it('refuses a JSON file that is not a service account', () => {
    const environment = { FCM_SERVICE_ACCOUNT_FILE: writeTemporaryFile('{"project_info":{}}') };

    expect(() => createPushSender(environment, dependencies.logger)).toThrow(
      'FCM_SERVICE_ACCOUNT_FILE: expected the path of a readable service account JSON file',
    );
  });
});
