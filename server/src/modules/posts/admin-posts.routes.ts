import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { deleteContent } from '../content/content.service.ts';
import { createPost, getAdminPost, listAdminPosts, updatePost } from './admin-posts.service.ts';
import { fetchLinkCard } from './link-cards.service.ts';
import {
  adminPostsQuerySchema,
  createPostSchema,
  linkCardRequestSchema,
  linkCardSchema,
  postSchema,
  updatePostSchema,
} from './posts.schemas.ts';

export const adminPostEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/posts',
    operationId: 'listAdminPosts',
    summary: 'List all posts, newest first',
    role: 'admin',
    query: adminPostsQuerySchema,
    response: definePage(postSchema),
    handle: (context, { query }) => listAdminPosts(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/posts',
    operationId: 'createPost',
    summary: 'Create a post',
    role: 'admin',
    body: createPostSchema,
    response: postSchema,
    status: 201,
    handle: (context, { body }) => createPost(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/posts/:id',
    operationId: 'getAdminPost',
    summary: 'Get a post in any status',
    role: 'admin',
    params: idParamsSchema,
    response: postSchema,
    handle: (context, { params }) => getAdminPost(context, params.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/posts/:id',
    operationId: 'updatePost',
    summary: 'Edit, publish or archive a post',
    role: 'admin',
    params: idParamsSchema,
    body: updatePostSchema,
    response: postSchema,
    handle: (context, { params, body }) => updatePost(context, params.id, body),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/posts/:id',
    operationId: 'deletePost',
    summary: 'Delete a post with its likes and comments. Members keep their points',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => deleteContent(context, 'post', params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/link-cards',
    operationId: 'fetchLinkCard',
    summary: "Fetch a web page's title and image. A part that cannot be fetched is null",
    role: 'admin',
    body: linkCardRequestSchema,
    response: linkCardSchema,
    isTransactional: false,
    handle: (context, { body }) => fetchLinkCard(context, body.url),
  }),
];
