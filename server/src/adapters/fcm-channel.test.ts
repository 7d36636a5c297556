import { describe, expect, it } from 'vitest';
import { PUSH_MESSAGE, startFcmMock } from '../../test/push-mocks.ts';
import { createFcmChannel } from './fcm-channel.ts';

async function sendPush(
  mockResponse: Parameters<typeof startFcmMock>[0],
  getAccessToken = () => Promise.resolve('access-token'),
) {
  const { origin, requests } = await startFcmMock(mockResponse);
  const channel = createFcmChannel({ origin, projectId: 'example-project', getAccessToken });
  return { result: await channel.sendPush('device:1', PUSH_MESSAGE), request: requests[0] };
}

function buildErrorResponse(status: number, errorCode: string, invalidField?: string) {
  const details: object[] = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  if (invalidField) {
    details.push({
      '@type': 'type.googleapis.com/google.rpc.BadRequest',
      fieldViolations: [{ field: invalidField }],
    });
  }
  return { status, body: { error: { code: status, details } } };
}

describe('the FCM request', () => {
  it('goes to the project with the access token', async () => {
    const { request } = await sendPush({ status: 200 });

    expect(request).toMatchObject({
      url: '/v1/projects/example-project/messages:send',
      headers: { authorization: 'Bearer access-token' },
    });
  });

  it('is a notification message with the custom data where expo-notifications reads it', async () => {
    const { request } = await sendPush({ status: 200 });

    expect(request?.body).toEqual({
      message: {
        token: 'device:1',
        notification: { title: 'New post', body: 'Opening day' },
        android: { priority: 'HIGH', ttl: '86400s', notification: { channel_id: 'updates', tag: 'key-1' } },
        data: { body: '{"url":"crewglow://posts/1","userId":"user-1"}', tag: 'key-1' },
      },
    });
  });

  it('is retried when no access token can be obtained', async () => {
    const { result } = await sendPush({ status: 200 }, () => Promise.reject(new Error('timeout')));

    expect(result).toEqual({ status: 'retry', reason: 'Error: timeout', minDelayMs: 60_000 });
  });
});

describe('the FCM response', () => {
  it('reports status 200 as sent', async () => {
    const { result } = await sendPush({ status: 200, body: { name: 'projects/example-project/messages/1' } });

    expect(result).toEqual({ status: 'sent' });
  });

  it.each([
    [404, 'UNREGISTERED', undefined],
    [400, 'INVALID_ARGUMENT', undefined],
    [400, 'INVALID_ARGUMENT', 'message.token'],
  ])('reports %i %s with field %s as an invalid token', async (status, errorCode, invalidField) => {
    const { result } = await sendPush(buildErrorResponse(status, errorCode, invalidField));

    expect(result).toEqual({ status: 'invalid_token' });
  });

  it.each([
    [400, 'INVALID_ARGUMENT', 'message.android.ttl'],
    [403, 'SENDER_ID_MISMATCH', undefined],
  ])('keeps the token and does not retry %i %s with field %s', async (status, errorCode, invalidField) => {
    const { result } = await sendPush(buildErrorResponse(status, errorCode, invalidField));

    expect(result).toEqual({ status: 'rejected', reason: errorCode });
  });

  it('keeps the token when the project is not found', async () => {
    const { result } = await sendPush({ status: 404 });

    expect(result).toEqual({ status: 'rejected', reason: 'HTTP status 404' });
  });

  it.each([
    [429, 'QUOTA_EXCEEDED'],
    [500, 'INTERNAL'],
    [503, 'UNAVAILABLE'],
  ])('retries %i %s after a minute', async (status, errorCode) => {
    const { result } = await sendPush(buildErrorResponse(status, errorCode));

    expect(result).toEqual({ status: 'retry', reason: errorCode, minDelayMs: 60_000 });
  });

  it('follows a Retry-After in seconds', async () => {
    const { result } = await sendPush({ status: 503, headers: { 'retry-after': '300' } });

    expect(result).toMatchObject({ minDelayMs: 300_000 });
  });

  it('follows a Retry-After with a date', async () => {
    const retryAfter = new Date(Date.now() + 3_600_000).toUTCString();

    const { result } = await sendPush({ status: 503, headers: { 'retry-after': retryAfter } });

    expect(result).toMatchObject({ minDelayMs: expect.closeTo(3_600_000, -5) });
  });
});
