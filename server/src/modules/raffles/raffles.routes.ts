import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { entryResultSchema, raffleSchema, rafflesQuerySchema } from './raffles.schemas.ts';
import { enterRaffle, getRaffle, listRaffles } from './raffles.service.ts';

export const raffleEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/raffles',
    operationId: 'listRaffles',
    summary: 'List the raffles that the member may see',
    role: 'member',
    query: rafflesQuerySchema,
    response: definePage(raffleSchema),
    handle: (context, { query }) => listRaffles(context, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/raffles/:id',
    operationId: 'getRaffle',
    summary: 'Get a raffle',
    role: 'member',
    params: idParamsSchema,
    response: raffleSchema,
    handle: (context, { params }) => getRaffle(context, params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/raffles/:id/enter',
    operationId: 'enterRaffle',
    summary: 'Enter a raffle',
    role: 'member',
    params: idParamsSchema,
    response: entryResultSchema,
    handle: (context, { params }) => enterRaffle(context, params.id),
  }),
];
