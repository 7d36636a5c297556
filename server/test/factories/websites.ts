import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';

interface TestWebsite {
  url: string;
  requestedPaths: string[];
}

/** Starts a loopback web server that stops with the current test. */
export async function startWebsite(handlersByPath: Record<string, RequestHandler>): Promise<TestWebsite> {
  const requestedPaths: string[] = [];
  const app = express().use((request, _response, next) => {
    requestedPaths.push(request.path);
    next();
  });
  for (const [path, handler] of Object.entries(handlersByPath)) {
    app.get(path, handler);
  }

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  // A TCP server's address is an object. Only a pipe's is a string.
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, requestedPaths };
}

export function createContentHandler(content: string | Buffer, contentType = 'text/html'): RequestHandler {
  return (_request, response) => void response.setHeader('Content-Type', contentType).end(content);
}

export function createRedirectHandler(url: string): RequestHandler {
  return (_request, response) => response.redirect(url);
}
