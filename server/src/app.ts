import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './context.ts';
import { endpoints } from './endpoints.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { NotFoundError } from './http/errors.ts';
import { createRequestLogger } from './http/request-logger.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  // Media links carry their own authorisation, so any origin may embed them.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Compressing a stored file would break its byte ranges and its Content-Length.
  app.use(compression({ filter: (request) => !request.path.startsWith('/media/') }));
  app.use((_request, response, next) => {
    // Keeps responses out of the phone's HTTP cache, which outlives a sign-out.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  for (const endpoint of endpoints) {
    app[endpoint.method](endpoint.path, (request, response) =>
      endpoint.serveRequest(dependencies, request, response),
    );
  }

  app.use((request) => {
    throw new NotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
