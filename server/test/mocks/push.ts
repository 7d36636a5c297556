import { generateKeyPairSync } from 'node:crypto';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import tls from 'node:tls';
import { ApnsClient } from 'apns2';
import { listenOnLoopback, LOOPBACK_ADDRESS } from './loopback.ts';

export const APNS_KEYS = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

// A pre-shared key gives TLS without a certificate.
const PRE_SHARED_KEY = Buffer.alloc(32, 'apns-mock');

/** `no_response` leaves the request open. */
export type MockResponse =
  { status: number; body?: object; headers?: Record<string, string> } | 'no_response';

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

/** Starts an HTTP/2 server that answers like APNs. */
export async function listenAsApns(mockResponse: MockResponse) {
  const { requests, handleRequest } = createRequestRecorder(mockResponse);
  const server = createSecureServer({ pskCallback: () => PRE_SHARED_KEY }, handleRequest);
  return { port: await listenOnLoopback(server), requests, close: () => void server.close() };
}

/** Starts a server that answers like the FCM v1 API. */
export async function listenAsFcm(mockResponse: MockResponse) {
  const { requests, handleRequest } = createRequestRecorder(mockResponse);
  const server = createServer(handleRequest);
  const origin = `http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(server)}`;
  return { origin, requests, close: () => void server.close() };
}

/** Returns a real apns2 client for the mock on `port`. Until `close`, every TLS connection of the process goes there. */
export function connectApnsClient(port: number) {
  // apns2 always connects to port 443 and takes no TLS options.
  const connectTls = tls.connect;
  tls.connect = () =>
    connectTls({
      host: LOOPBACK_ADDRESS,
      port,
      ALPNProtocols: ['h2'],
      pskCallback: () => ({ psk: PRE_SHARED_KEY, identity: 'test' }),
      checkServerIdentity: () => undefined,
    });
  const client = new ApnsClient({
    host: LOOPBACK_ADDRESS,
    team: 'TEAM123456',
    keyId: 'KEY1234567',
    signingKey: APNS_KEYS.privateKey,
    defaultTopic: 'com.example.crewglow',
  });
  return {
    client,
    close: async () => {
      await client.destroy();
      tls.connect = connectTls;
    },
  };
}
