import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { deleteContent } from '../content/content.service.ts';
import {
  cancelRaffle,
  createRaffle,
  drawRaffle,
  getAdminRaffle,
  listAdminRaffles,
  updateRaffle,
} from './admin-raffles.service.ts';
import {
  adminRaffleSchema,
  createRaffleSchema,
  rafflesQuerySchema,
  updateRaffleSchema,
} from './raffles.schemas.ts';

export const adminRaffleEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/raffles',
    operationId: 'listAdminRaffles',
    summary: 'List all raffles',
    role: 'admin',
    query: rafflesQuerySchema,
    response: definePage(adminRaffleSchema),
    handle: (context, { query }) => listAdminRaffles(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/raffles',
    operationId: 'createRaffle',
    summary: 'Publish a raffle and schedule its draw',
    role: 'admin',
    body: createRaffleSchema,
    response: adminRaffleSchema,
    status: 201,
    handle: (context, { body }) => createRaffle(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/raffles/:id',
    operationId: 'getAdminRaffle',
    summary: "Get a raffle with its winner's contact details",
    role: 'admin',
    params: idParamsSchema,
    response: adminRaffleSchema,
    handle: (context, { params }) => getAdminRaffle(context, params.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/raffles/:id',
    operationId: 'updateRaffle',
    summary: 'Edit an open raffle',
    role: 'admin',
    params: idParamsSchema,
    body: updateRaffleSchema,
    response: adminRaffleSchema,
    handle: (context, { params, body }) => updateRaffle(context, params.id, body),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/raffles/:id/draw',
    operationId: 'drawRaffle',
    summary: 'Draw the winner now. A raffle without an entry of an active member is cancelled',
    role: 'admin',
    params: idParamsSchema,
    response: adminRaffleSchema,
    handle: (context, { params }) => drawRaffle(context, params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/raffles/:id/cancel',
    operationId: 'cancelRaffle',
    summary: 'Cancel an open raffle. Members keep their points',
    role: 'admin',
    params: idParamsSchema,
    response: adminRaffleSchema,
    handle: (context, { params }) => cancelRaffle(context, params.id),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/raffles/:id',
    operationId: 'deleteRaffle',
    summary: 'Delete a raffle with its entries. Members keep their points',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => deleteContent(context, 'raffle', params.id),
  }),
];
