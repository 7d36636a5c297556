import { z } from 'zod';
import { definePublicEndpoint } from '../../http/endpoint.ts';
import { pingDatabase } from './health.repository.ts';

const statusSchema = z.object({ status: z.literal('ok') });

export const healthEndpoints = [
  definePublicEndpoint({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the process is up',
    response: statusSchema,
    handle: () => Promise.resolve({ status: 'ok' as const }),
  }),
  definePublicEndpoint({
    method: 'get',
    path: '/ready',
    operationId: 'getReadiness',
    summary: 'Check that the instance reaches the database. It answers 503 otherwise',
    response: statusSchema,
    async handle({ database }) {
      await pingDatabase(database);
      return { status: 'ok' as const };
    },
  }),
];
