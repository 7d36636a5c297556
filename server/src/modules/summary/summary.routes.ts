import { defineEndpoint } from '../../http/endpoint.ts';
import { summarySchema } from './summary.schemas.ts';
import { getSummary } from './summary.service.ts';

export const summaryEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/me/summary',
    operationId: 'getSummary',
    summary: "Get the balance and the counts of the header and the Feed's shortcuts",
    role: 'member',
    response: summarySchema,
    handle: (context) => getSummary(context),
  }),
];
