import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { commentResultSchema, commentSchema, createCommentSchema } from './comments.schemas.ts';
import { createComment, deleteComment, listComments } from './comments.service.ts';

export const commentEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/posts/:id/comments',
    operationId: 'listComments',
    summary: "List a post's comments, oldest first",
    role: 'member',
    params: idParamsSchema,
    query: instantPageQuerySchema,
    response: definePage(commentSchema),
    handle: (context, { params, query }) => listComments(context, params.id, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/posts/:id/comments',
    operationId: 'createComment',
    summary: 'Comment on a post',
    role: 'member',
    params: idParamsSchema,
    body: createCommentSchema,
    response: commentResultSchema,
    status: 201,
    handle: (context, { params, body }) => createComment(context, params.id, body.text),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/comments/:id',
    operationId: 'deleteComment',
    summary: "Delete one of the member's own comments and reverse its points",
    role: 'member',
    params: idParamsSchema,
    response: commentResultSchema,
    handle: (context, { params }) => deleteComment(context, params.id),
  }),
];
