import { defineEndpoint, definePublicEndpoint } from '../../http/endpoint.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { verifySignedPath } from '../media/media-links.ts';
import { signatureQuerySchema } from '../media/media.schemas.ts';
import { createExportSchema, exportLinkSchema } from './exports.schemas.ts';
import { createExport, sendExport } from './exports.service.ts';

export const exportEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/admin/exports',
    operationId: 'createExport',
    summary: 'Get a signed link to a CSV export, and record it in the audit log',
    role: 'admin',
    body: createExportSchema,
    response: exportLinkSchema,
    status: 201,
    handle: (context, { body }) => createExport(context, body),
  }),
  definePublicEndpoint({
    method: 'get',
    path: '/exports/:id',
    operationId: 'downloadExport',
    summary: 'Stream a CSV export through its signed link',
    params: idParamsSchema,
    query: signatureQuerySchema,
    status: 200,
    handle: (context, { params, query, request, response }) => {
      verifySignedPath(context, request.path, query);
      return sendExport(context, params.id, response);
    },
  }),
];
