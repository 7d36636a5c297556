import { defineEndpoint, definePublicEndpoint } from '../../http/endpoint.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { verifySignedPath } from './media-links.ts';
import {
  createUploadSchema,
  mediaLinkSchema,
  mediaQuerySchema,
  mediaSchema,
  signatureQuerySchema,
  uploadSchema,
} from './media.schemas.ts';
import { getMediaLink, sendMedia } from './media.service.ts';
import { createUpload, receiveUpload } from './uploads.service.ts';

export const mediaEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/files/upload-url',
    operationId: 'createUpload',
    summary: 'Check the type and size of a file and get a signed link to upload it',
    role: 'member',
    body: createUploadSchema,
    response: uploadSchema,
    handle: (context, { body }) => createUpload(context, body),
  }),
  definePublicEndpoint({
    method: 'put',
    path: '/uploads/:id',
    operationId: 'uploadFile',
    summary: "Send a file's bytes, as the request body, to its signed upload link",
    params: idParamsSchema,
    query: signatureQuerySchema,
    response: mediaSchema,
    handle: (context, { params, query, request }) => {
      verifySignedPath(context, request.path, query);
      return receiveUpload(context, params.id, request);
    },
  }),
  defineEndpoint({
    method: 'get',
    path: '/files/:id/link',
    operationId: 'getMediaLink',
    summary: 'Get a new signed link to a file',
    role: 'member',
    params: idParamsSchema,
    response: mediaLinkSchema,
    handle: (context, { params }) => getMediaLink(context, params.id),
  }),
  definePublicEndpoint({
    method: 'get',
    path: '/media/:id',
    operationId: 'getMedia',
    summary: 'Read a file, or a byte range of it, through its signed link',
    params: idParamsSchema,
    query: mediaQuerySchema,
    status: 200,
    handle: (context, { params, query, request, response }) => {
      verifySignedPath(context, request.path, query);
      return sendMedia(context, params.id, query.variant, response);
    },
  }),
];
