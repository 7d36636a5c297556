import { z } from 'zod';
import { definePublicEndpoint } from '../../http/endpoint.ts';

export const healthEndpoints = [
  definePublicEndpoint({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the process is up',
    response: z.object({ status: z.literal('ok') }),
    handle: () => Promise.resolve({ status: 'ok' as const }),
  }),
];
