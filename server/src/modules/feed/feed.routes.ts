import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema } from '../../http/pagination.ts';
import { feedItemSchema } from './feed.schemas.ts';
import { getFeedPage } from './feed.service.ts';

export const feedEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/feed',
    operationId: 'getFeed',
    summary: 'List the posts and polls that the member may see, newest first',
    role: 'member',
    query: instantPageQuerySchema,
    response: definePage(feedItemSchema),
    handle: (context, { query }) => getFeedPage(context, query),
  }),
];
