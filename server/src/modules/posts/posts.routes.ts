import { defineEndpoint } from '../../http/endpoint.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { likePost, unlikePost } from './likes.service.ts';
import { likeResultSchema, postSchema } from './posts.schemas.ts';
import { getPost } from './posts.service.ts';

export const postEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/posts/:id',
    operationId: 'getPost',
    summary: 'Get a post',
    role: 'member',
    params: idParamsSchema,
    response: postSchema,
    handle: (context, { params }) => getPost(context, params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/posts/:id/like',
    operationId: 'likePost',
    summary: 'Like a post',
    role: 'member',
    params: idParamsSchema,
    response: likeResultSchema,
    handle: (context, { params }) => likePost(context, params.id),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/posts/:id/like',
    operationId: 'unlikePost',
    summary: 'Remove a like and reverse its points',
    role: 'member',
    params: idParamsSchema,
    response: likeResultSchema,
    handle: (context, { params }) => unlikePost(context, params.id),
  }),
];
