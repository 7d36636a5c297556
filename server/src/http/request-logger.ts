import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';
const REQUEST_ID_PATTERN = /^[\w.=-]{1,128}$/;

/**
 * Gives each request an id, which is the proxy's if it sent one, and logs the request without its query string,
 * headers or body, which hold signatures, tokens and codes.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const receivedId = request.get(REQUEST_ID_HEADER);
    const requestId = receivedId && REQUEST_ID_PATTERN.test(receivedId) ? receivedId : randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { requestId, method: request.method, path: request.path, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}
