import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema, lookupSchema } from '../../lib/schemas.ts';
import {
  fileDirectoriesQuerySchema,
  fileDirectorySchema,
  fileItemSchema,
  fileItemsQuerySchema,
  recentFileItemsSchema,
} from './files.schemas.ts';
import {
  getFileItem,
  getRecentFileItems,
  getVisibleFileItems,
  listFileDirectories,
  listFileItems,
} from './files.service.ts';

export const fileEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/file-directories',
    operationId: 'listFileDirectories',
    summary: 'List the directories that hold a visible item, by name',
    role: 'member',
    query: fileDirectoriesQuerySchema,
    response: definePage(fileDirectorySchema),
    handle: (context, { query }) => listFileDirectories(context, 'member', query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/file-items',
    operationId: 'listFileItems',
    summary: 'List documents and galleries, newest first',
    role: 'member',
    query: fileItemsQuerySchema,
    response: definePage(fileItemSchema),
    handle: (context, { query }) => listFileItems(context, 'member', query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/recent-file-items',
    operationId: 'getRecentFileItems',
    summary: 'Get the five newest documents and the three newest galleries',
    role: 'member',
    response: recentFileItemsSchema,
    handle: (context) => getRecentFileItems(context),
  }),
  defineEndpoint({
    method: 'get',
    path: '/file-items/:id',
    operationId: 'getFileItem',
    summary: 'Get a document, or a gallery with all its images',
    role: 'member',
    params: idParamsSchema,
    response: fileItemSchema,
    handle: (context, { params }) => getFileItem(context, 'member', params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/file-items/lookup',
    operationId: 'lookUpFileItems',
    summary: 'Get the current state of those of the given items that are still visible',
    role: 'member',
    isTransactional: false,
    body: lookupSchema,
    response: definePage(fileItemSchema),
    handle: async (context, { body }) => ({
      items: await getVisibleFileItems(context, body.ids),
      nextCursor: null,
    }),
  }),
];
