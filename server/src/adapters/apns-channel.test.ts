import { verify } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { APNS_KEYS } from '../../test/mocks/push.ts';
import { PUSH_MESSAGE, startApnsMock } from '../../test/push-mocks.ts';
import { createApnsChannel } from './apns-channel.ts';

async function sendPush(mockResponse: Parameters<typeof startApnsMock>[0], timeoutMs?: number) {
  const { client, requests } = await startApnsMock(mockResponse);
  const result = await createApnsChannel(client, timeoutMs).sendPush('a1b2', PUSH_MESSAGE);
  return { result, request: requests[0] };
}

describe('the APNs request', () => {
  it('addresses the device over HTTP/2', async () => {
    const { request } = await sendPush({ status: 200 });

    expect(request).toMatchObject({
      httpVersion: '2.0',
      url: '/3/device/a1b2',
      headers: {
        'apns-topic': 'com.example.crewglow',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'key-1',
      },
    });
  });

  it('puts the custom data where expo-notifications reads it', async () => {
    const { request } = await sendPush({ status: 200 });

    expect(request?.body).toEqual({
      aps: { alert: { title: 'New post', body: 'Opening day' }, sound: 'default', badge: 3 },
      body: { url: 'crewglow://posts/1', userId: 'user-1' },
    });
  });

  it('carries a provider token signed with the key', async () => {
    const { request } = await sendPush({ status: 200 });

    const [header, claims, signature = ''] = String(request?.headers.authorization)
      .slice('bearer '.length)
      .split('.');
    const key = { key: APNS_KEYS.publicKey, dsaEncoding: 'ieee-p1363' } as const;
    expect(
      verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')),
    ).toBe(true);
  });
});

describe('the APNs response', () => {
  it('reports status 200 as sent', async () => {
    const { result } = await sendPush({ status: 200 });

    expect(result).toEqual({ status: 'sent' });
  });

  it.each(['Unregistered', 'ExpiredToken'])(
    'reports 410 %s as an invalid token with its time',
    async (reason) => {
      const { result } = await sendPush({ status: 410, body: { reason, timestamp: 1_800_000_000_000 } });

      expect(result).toEqual({ status: 'invalid_token', invalidSince: new Date('2027-01-15T08:00:00Z') });
    },
  );

  it.each(['BadDeviceToken', 'DeviceTokenNotForTopic'])(
    'reports 400 %s as an invalid token',
    async (reason) => {
      const { result } = await sendPush({ status: 400, body: { reason } });

      expect(result).toEqual({ status: 'invalid_token' });
    },
  );

  it.each([
    [500, 'InternalServerError', 900_000],
    [503, 'Shutdown', 900_000],
    [429, 'TooManyRequests', 60_000],
    [429, 'TooManyProviderTokenUpdates', 1_200_000],
    [403, 'ExpiredProviderToken', 0],
  ])('retries %i %s after at least %i ms', async (status, reason, minDelayMs) => {
    const { result } = await sendPush({ status, body: { reason } });

    expect(result).toEqual({ status: 'retry', reason, minDelayMs });
  });

  it.each([
    [403, 'Forbidden'],
    [403, 'InvalidProviderToken'],
    [413, 'PayloadTooLarge'],
  ])('does not retry %i %s', async (status, reason) => {
    const { result } = await sendPush({ status, body: { reason } });

    expect(result).toEqual({ status: 'rejected', reason });
  });

  it('retries a request that times out', async () => {
    const { result } = await sendPush('no_response', 200);

    expect(result).toEqual({ status: 'retry', reason: 'no response within timeoutMs 200', minDelayMs: 0 });
  });
});
