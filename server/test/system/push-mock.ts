import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export type PushMockState = 'accepting' | 'hanging' | 'throttling';

/** Starts a server that answers like the FCM v1 API, and records each request's device token by its state. */
export async function startPushMock() {
  const tokensByState: Record<PushMockState, string[]> = { accepting: [], hanging: [], throttling: [] };
  let state: PushMockState = 'accepting';

  const server = createServer((request, response) => {
    text(request).then(
      (body) => {
        tokensByState[state].push(JSON.parse(body).message.token);
        if (state !== 'hanging') {
          response.writeHead(state === 'accepting' ? 200 : 429, { 'Retry-After': '1' }).end('{}');
        }
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    // A TCP listener's address is never a string.
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    tokensByState,
    setState: (nextState: PushMockState) => {
      state = nextState;
    },
  };
}
