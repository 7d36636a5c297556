import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import tls from 'node:tls';
import { ApnsClient } from 'apns2';
import { onTestFinished, vi } from 'vitest';
import type { PushMessage } from '../src/adapters/push-channel.ts';

const LOOPBACK_ADDRESS = '127.0.0.1';

export const PUSH_MESSAGE: PushMessage = {
  title: 'New post',
  body: 'Opening day',
  collapseKey: 'key-1',
  badgeCount: 3,
  data: { url: 'crewglow://posts/1', userId: 'user-1' },
};

export const APNS_KEYS = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

/** `no_response` leaves the request open. */
type MockResponse = { status: number; body?: object; headers?: Record<string, string> } | 'no_response';

interface RecordedRequest {
  url?: string;
  httpVersion: string;
  headers: IncomingHttpHeaders;
}

interface ResponseWriter {
  writeHead(status: number, headers: Record<string, string>): unknown;
  end(body: string): unknown;
}

function createRequestRecorder(mockResponse: MockResponse) {
  const requests: (RecordedRequest & { body: unknown })[] = [];

  function handleRequest(request: RecordedRequest & Readable, response: ResponseWriter): void {
    void json(request).then((body) => {
      requests.push({ url: request.url, httpVersion: request.httpVersion, headers: request.headers, body });
      if (mockResponse !== 'no_response') {
        response.writeHead(mockResponse.status, {
          'content-type': 'application/json',
          ...mockResponse.headers,
        });
        response.end(mockResponse.body ? JSON.stringify(mockResponse.body) : '');
      }
    });
  }

  return { requests, handleRequest };
}

async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(() => void server.close());
  // `address` returns a string only for a pipe.
  return (server.address() as AddressInfo).port;
}

/** Starts an HTTP/2 server that answers like APNs, and returns a real apns2 client connected to it. */
export async function startApnsMock(mockResponse: MockResponse) {
  const { requests, handleRequest } = createRequestRecorder(mockResponse);
  // A pre-shared key gives TLS without a certificate.
  const psk = randomBytes(32);
  const port = await listenOnLoopback(createSecureServer({ pskCallback: () => psk }, handleRequest));

  // apns2 always connects to port 443 and takes no TLS options.
  const connectTls = tls.connect;
  const connectSpy = vi.spyOn(tls, 'connect').mockImplementation(() =>
    connectTls({
      host: LOOPBACK_ADDRESS,
      port,
      ALPNProtocols: ['h2'],
      pskCallback: () => ({ psk, identity: 'test' }),
      checkServerIdentity: () => undefined,
    }),
  );
  const client = new ApnsClient({
    host: LOOPBACK_ADDRESS,
    team: 'TEAM123456',
    keyId: 'KEY1234567',
    signingKey: APNS_KEYS.privateKey,
    defaultTopic: 'com.example.crewglow',
  });
  onTestFinished(async () => {
    await client.destroy();
    connectSpy.mockRestore();
  });
  return { client, requests };
}

/** Starts a server that answers like the FCM v1 API. */
export async function startFcmMock(mockResponse: MockResponse) {
  const { requests, handleRequest } = createRequestRecorder(mockResponse);
  const port = await listenOnLoopback(createServer(handleRequest));
  return { origin: `http://${LOOPBACK_ADDRESS}:${port}`, requests };
}
