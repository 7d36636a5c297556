import { z } from 'zod';
import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import {
  searchGroupSchema,
  searchQuerySchema,
  searchResultSchema,
  searchResultsQuerySchema,
} from './search.schemas.ts';
import { listSearchResults, searchContent } from './search.service.ts';

export const searchEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/search',
    operationId: 'searchContent',
    summary: 'Get the three newest results of each kind',
    role: 'member',
    query: searchQuerySchema,
    response: z.object({ groups: z.array(searchGroupSchema) }),
    handle: async (context, { query }) => ({ groups: await searchContent(context, query.text) }),
  }),
  defineEndpoint({
    method: 'get',
    path: '/search/results',
    operationId: 'listSearchResults',
    summary: 'List the results of one kind, newest first',
    role: 'member',
    query: searchResultsQuerySchema,
    response: definePage(searchResultSchema),
    handle: (context, { query }) => listSearchResults(context, query),
  }),
];
