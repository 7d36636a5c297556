import { defineEndpoint, definePublicEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema, namePageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { verifySignedPath } from '../media/media-links.ts';
import { signatureQuerySchema } from '../media/media.schemas.ts';
import { confirmImport } from './apply.service.ts';
import {
  confirmImportSchema,
  createImportSchema,
  importRowSchema,
  importRowsQuerySchema,
  importUploadSchema,
  memberImportSchema,
  missingMemberSchema,
  updateImportSchema,
} from './imports.schemas.ts';
import {
  discardImport,
  getImportDetail,
  inviteImportedMembers,
  listImportRows,
  listImports,
  listMissingMembers,
} from './imports.service.ts';
import { createImport, receiveImportFile, setDateOrder } from './preview.service.ts';

export const importEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/admin/imports',
    operationId: 'createImport',
    summary: 'Start a member import and get a signed link to upload its CSV file',
    role: 'superadmin',
    body: createImportSchema,
    response: importUploadSchema,
    status: 201,
    handle: (context, { body }) => createImport(context, body),
  }),
  definePublicEndpoint({
    method: 'put',
    path: '/import-uploads/:id',
    operationId: 'uploadImportFile',
    summary: "Send a CSV file's bytes, as the request body, to its signed link and get the preview",
    params: idParamsSchema,
    query: signatureQuerySchema,
    response: memberImportSchema,
    handle: (context, { params, query, request }) => {
      verifySignedPath(context, request.path, query);
      // Destroying the request would close the connection before a refusal is sent.
      return receiveImportFile(context, params.id, request.iterator({ destroyOnReturn: false }));
    },
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/imports',
    operationId: 'listImports',
    summary: 'List imports, the newest first',
    role: 'superadmin',
    query: instantPageQuerySchema,
    response: definePage(memberImportSchema),
    handle: (context, { query }) => listImports(context, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/imports/:id',
    operationId: 'getImport',
    summary: "Get an import's preview, progress and result",
    role: 'superadmin',
    params: idParamsSchema,
    response: memberImportSchema,
    handle: (context, { params }) => getImportDetail(context, params.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/imports/:id',
    operationId: 'updateImport',
    summary: 'Set the order of day and month, and compute the preview again',
    role: 'superadmin',
    params: idParamsSchema,
    body: updateImportSchema,
    response: memberImportSchema,
    handle: (context, { params, body }) => setDateOrder(context, params.id, body.dateOrder),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/imports/:id',
    operationId: 'discardImport',
    summary: 'Discard an import that has not been confirmed',
    role: 'superadmin',
    params: idParamsSchema,
    handle: (context, { params }) => discardImport(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/imports/:id/rows',
    operationId: 'listImportRows',
    summary: 'List the rows with their changes or problems. A completed import keeps only its invalid rows',
    role: 'superadmin',
    params: idParamsSchema,
    query: importRowsQuerySchema,
    response: definePage(importRowSchema),
    handle: (context, { params, query }) => listImportRows(context, params.id, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/imports/:id/missing-members',
    operationId: 'listMissingMembers',
    summary: 'List the active members whose address is not in the file',
    role: 'superadmin',
    params: idParamsSchema,
    query: namePageQuerySchema,
    response: definePage(missingMemberSchema),
    handle: (context, { params, query }) => listMissingMembers(context, params.id, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/imports/:id/confirm',
    operationId: 'confirmImport',
    summary: 'Apply the preview in a job. It sends no invitation',
    role: 'superadmin',
    params: idParamsSchema,
    body: confirmImportSchema,
    response: memberImportSchema,
    handle: (context, { params, body }) => confirmImport(context, params.id, body.deactivateUserIds),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/imports/:id/invite',
    operationId: 'inviteImportedMembers',
    summary: 'Queue paced invitations for the accounts that the import created',
    role: 'superadmin',
    params: idParamsSchema,
    response: memberImportSchema,
    handle: (context, { params }) => inviteImportedMembers(context, params.id),
  }),
];
