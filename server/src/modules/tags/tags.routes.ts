import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, namePageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { adminTagSchema, createTagSchema, updateTagSchema } from './tags.schemas.ts';
import { createTag, deleteTag, getTag, listTags, updateTag } from './tags.service.ts';

export const tagEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/tags',
    operationId: 'listTags',
    summary: 'List tags by name',
    role: 'admin',
    query: namePageQuerySchema,
    response: definePage(adminTagSchema),
    handle: (context, { query }) => listTags(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/tags',
    operationId: 'createTag',
    summary: 'Create a tag',
    role: 'admin',
    body: createTagSchema,
    response: adminTagSchema,
    status: 201,
    handle: (context, { body }) => createTag(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/tags/:id',
    operationId: 'getTag',
    summary: 'Get a tag',
    role: 'admin',
    params: idParamsSchema,
    response: adminTagSchema,
    handle: (context, { params }) => getTag(context, params.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/tags/:id',
    operationId: 'updateTag',
    summary: 'Rename a tag or change its dimension',
    role: 'admin',
    params: idParamsSchema,
    body: updateTagSchema,
    response: adminTagSchema,
    handle: (context, { params, body }) => updateTag(context, params.id, body),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/tags/:id',
    operationId: 'deleteTag',
    summary: 'Delete a tag that no content uses',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => deleteTag(context, params.id),
  }),
];
