import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { deleteContent } from '../content/content.service.ts';
import { createFileItem, renameFileDirectory, updateFileItem } from './admin-files.service.ts';
import {
  createFileItemSchema,
  fileDirectoriesQuerySchema,
  fileDirectorySchema,
  fileItemSchema,
  fileItemsQuerySchema,
  renameFileDirectorySchema,
  updateFileItemSchema,
} from './files.schemas.ts';
import { getFileItem, listFileDirectories, listFileItems } from './files.service.ts';

export const adminFileEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/file-directories',
    operationId: 'listAdminFileDirectories',
    summary: 'List all directories by name',
    role: 'admin',
    query: fileDirectoriesQuerySchema,
    response: definePage(fileDirectorySchema),
    handle: (context, { query }) => listFileDirectories(context, 'admin', query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/file-directories/rename',
    operationId: 'renameFileDirectory',
    summary: 'Rename a directory. The name of another directory merges the two',
    role: 'admin',
    body: renameFileDirectorySchema,
    handle: (context, { body }) => renameFileDirectory(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/file-items',
    operationId: 'listAdminFileItems',
    summary: 'List all documents and galleries, newest first',
    role: 'admin',
    query: fileItemsQuerySchema,
    response: definePage(fileItemSchema),
    handle: (context, { query }) => listFileItems(context, 'admin', query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/file-items',
    operationId: 'createFileItem',
    summary: 'Publish a document or a gallery from uploaded files',
    role: 'admin',
    body: createFileItemSchema,
    response: fileItemSchema,
    status: 201,
    handle: (context, { body }) => createFileItem(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/file-items/:id',
    operationId: 'getAdminFileItem',
    summary: 'Get any document or gallery',
    role: 'admin',
    params: idParamsSchema,
    response: fileItemSchema,
    handle: (context, { params }) => getFileItem(context, 'admin', params.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/file-items/:id',
    operationId: 'updateFileItem',
    summary: 'Rename, move or retag an item, or replace its files',
    role: 'admin',
    params: idParamsSchema,
    body: updateFileItemSchema,
    response: fileItemSchema,
    handle: (context, { params, body }) => updateFileItem(context, params.id, body),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/file-items/:id',
    operationId: 'deleteFileItem',
    summary: 'Delete a document or a gallery',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => deleteContent(context, 'file_item', params.id),
  }),
];
