import { defineEndpoint } from '../../http/endpoint.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { pollSchema, voteResultSchema, voteSchema } from './polls.schemas.ts';
import { castVote, getPoll } from './polls.service.ts';

export const pollEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/polls/:id',
    operationId: 'getPoll',
    summary: 'Get a poll',
    role: 'member',
    params: idParamsSchema,
    response: pollSchema,
    handle: (context, { params }) => getPoll(context, params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/polls/:id/vote',
    operationId: 'castVote',
    summary: 'Cast a final vote and get the results',
    role: 'member',
    params: idParamsSchema,
    body: voteSchema,
    response: voteResultSchema,
    handle: (context, { params, body }) => castVote(context, params.id, body.optionId),
  }),
];
