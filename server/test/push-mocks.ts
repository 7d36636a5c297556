import { onTestFinished } from 'vitest';
import type { PushMessage } from '../src/adapters/push-channel.ts';
import { connectApnsClient, listenAsApns, listenAsFcm, type MockResponse } from './mocks/push.ts';

export const PUSH_MESSAGE: PushMessage = {
  title: 'New post',
  body: 'Opening day',
  collapseKey: 'key-1',
  badgeCount: 3,
  data: { url: 'crewglow://posts/1', userId: 'user-1' },
};

/** Starts an APNs mock for the current test, and returns a real apns2 client connected to it. */
export async function startApnsMock(mockResponse: MockResponse) {
  const { port, requests, close: closeServer } = await listenAsApns(mockResponse);
  onTestFinished(closeServer);
  const { client, close: closeClient } = connectApnsClient(port);
  onTestFinished(closeClient);
  return { client, requests };
}

/** Starts an FCM mock for the current test. */
export async function startFcmMock(mockResponse: MockResponse) {
  const { origin, requests, close } = await listenAsFcm(mockResponse);
  onTestFinished(close);
  return { origin, requests };
}
