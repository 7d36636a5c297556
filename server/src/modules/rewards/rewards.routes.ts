import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { createRedemptionSchema, redemptionResultSchema, redemptionSchema } from './redemptions.schemas.ts';
import { createRedemption, getRedemption, listRedemptions } from './redemptions.service.ts';
import { storeItemSchema, storeItemsQuerySchema } from './store-items.schemas.ts';
import { getStoreItem, listStoreItems } from './store-items.service.ts';

export const rewardEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/store-items',
    operationId: 'listStoreItems',
    summary: 'List the active store items, cheapest first',
    role: 'member',
    query: storeItemsQuerySchema,
    response: definePage(storeItemSchema),
    handle: (context, { query }) => listStoreItems(context, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/store-items/:id',
    operationId: 'getStoreItem',
    summary: 'Get an active store item',
    role: 'member',
    params: idParamsSchema,
    response: storeItemSchema,
    handle: (context, { params }) => getStoreItem(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/redemptions',
    operationId: 'listRedemptions',
    summary: "List the member's redemptions, newest first",
    role: 'member',
    query: instantPageQuerySchema,
    response: definePage(redemptionSchema),
    handle: (context, { query }) => listRedemptions(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/redemptions',
    operationId: 'createRedemption',
    summary: 'Spend points on a store item',
    role: 'member',
    body: createRedemptionSchema,
    response: redemptionResultSchema,
    status: 201,
    handle: (context, { body }) => createRedemption(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/redemptions/:id',
    operationId: 'getRedemption',
    summary: "Get one of the member's redemptions",
    role: 'member',
    params: idParamsSchema,
    response: redemptionSchema,
    handle: (context, { params }) => getRedemption(context, params.id),
  }),
];
