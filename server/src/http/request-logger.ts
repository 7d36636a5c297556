import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs each request without its query string, headers or body, which hold signatures, tokens and codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method: request.method, path: request.path, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}
