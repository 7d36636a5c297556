import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { HttpError, RateLimitError } from './errors.ts';

/** The shape of the client errors that Express, its body parser and its file sender raise. */
const frameworkErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  // The router raises it for a path parameter with a malformed percent-encoding.
  if (error instanceof URIError && 'status' in error) {
    return new HttpError(404, 'not_found', error.message);
  }
  const { data: frameworkError } = frameworkErrorSchema.safeParse(error);
  if (!frameworkError) {
    return new HttpError(500, 'internal_error', 'internal server error');
  }
  switch (frameworkError.status) {
    case 404:
      return new HttpError(404, 'not_found', 'resource not found');
    case 413:
      return new HttpError(413, 'too_large', `request body exceeds ${LIMITS.jsonBodyBytes} bytes`);
    default:
      return new HttpError(frameworkError.status, 'invalid_input', frameworkError.message);
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const httpError = convertToHttpError(error);
    const requestFields = { method: request.method, path: request.path };
    if (httpError.status >= 500) {
      logger.error({ ...requestFields, err: error }, 'request failed');
    } else if (httpError.status === 409) {
      logger.info({ ...requestFields, code: httpError.code }, httpError.message);
    }

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (httpError instanceof RateLimitError) {
      response.set('Retry-After', String(httpError.retryAfterSeconds));
    }
    response.status(httpError.status).type('json').json(httpError.getBody());
  };
}
