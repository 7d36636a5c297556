import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { StorageError } from '../adapters/storage.ts';
import { isDatabaseUnavailableError } from '../database/errors.ts';
import { LIMITS } from '../limits.ts';
import { HttpError, RateLimitError } from './errors.ts';
import { REQUEST_ID_HEADER } from './request-logger.ts';

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

/** The shape of the client errors that Express, its body parser and its file sender raise. */
const frameworkErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToHttpError(error: unknown, request: Request): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  // The router raises it for a path parameter with a malformed percent-encoding.
  if (error instanceof URIError && 'status' in error) {
    return new HttpError(404, 'not_found', error.message);
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(503, 'unavailable', 'the database is unavailable');
  }
  if (error instanceof StorageError) {
    return new HttpError(503, 'unavailable', 'media storage is unavailable');
  }
  if (request.errored && error === request.errored) {
    return new HttpError(400, 'invalid_input', 'the client closed the connection before the end of the body');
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
    const httpError = convertToHttpError(error, request);
    const requestFields = {
      requestId: response.get(REQUEST_ID_HEADER),
      method: request.method,
      path: request.path,
    };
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
    } else if (httpError.status === 503) {
      response.set('Retry-After', String(UNAVAILABLE_RETRY_AFTER_SECONDS));
    }
    response.status(httpError.status).type('json').json(httpError.getBody());
  };
}
