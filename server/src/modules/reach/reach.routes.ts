import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { postSchema } from '../posts/posts.schemas.ts';
import { confirmPost, listConfirmations, listUnconfirmedPosts, sendReminder } from './must-reads.service.ts';
import {
  confirmationSchema,
  confirmationsQuerySchema,
  confirmPostSchema,
  postReachSchema,
  postViewsSchema,
} from './reach.schemas.ts';
import { getPostReach } from './reach.service.ts';
import { upsertPostViews } from './views.repository.ts';

export const reachEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/me/must-reads',
    operationId: 'listMustReads',
    summary: 'List the must-read posts that the member has not confirmed, newest first',
    role: 'member',
    query: instantPageQuerySchema,
    response: definePage(postSchema),
    handle: (context, { query }) => listUnconfirmedPosts(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/posts/:id/confirm',
    operationId: 'confirmPost',
    summary: 'Confirm having read a must-read post. A repeat changes nothing',
    role: 'member',
    params: idParamsSchema,
    body: confirmPostSchema,
    response: postSchema,
    handle: (context, { params, body }) => confirmPost(context, params.id, body.revision),
  }),
  defineEndpoint({
    method: 'post',
    path: '/post-views',
    operationId: 'reportPostViews',
    summary: 'Report a batch of seen and opened posts. Hidden and missing ones are skipped',
    role: 'member',
    body: postViewsSchema,
    handle: ({ database, actor, now }, { body }) => upsertPostViews(database, actor.id, body, now),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/posts/:id/reach',
    operationId: 'getPostReach',
    summary: "Count a post's audience, views, reactions and confirmations, in total and by tag",
    role: 'admin',
    params: idParamsSchema,
    response: postReachSchema,
    handle: (context, { params }) => getPostReach(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/posts/:id/confirmations',
    operationId: 'listConfirmations',
    summary: 'List by name the members of the audience who have, or have not, confirmed a must-read post',
    role: 'admin',
    params: idParamsSchema,
    query: confirmationsQuerySchema,
    response: definePage(confirmationSchema),
    handle: (context, { params, query }) => listConfirmations(context, params.id, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/posts/:id/remind',
    operationId: 'sendMustReadReminder',
    summary: 'Notify those who have not confirmed a must-read post, at most once in 24 hours',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => sendReminder(context, params.id),
  }),
];
