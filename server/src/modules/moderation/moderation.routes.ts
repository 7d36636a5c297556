import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema, namePageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { personSchema } from '../members/person.ts';
import { commentResultSchema, commentSchema } from '../posts/comments.schemas.ts';
import {
  dismissReports,
  listAdminComments,
  listReportedComments,
  removeComment,
} from './admin-moderation.service.ts';
import { reportCommentSchema, reportedCommentSchema } from './moderation.schemas.ts';
import { blockCommentAuthor, listBlockedPeople, reportComment, unblockPerson } from './moderation.service.ts';

export const moderationEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/comments/:id/report',
    operationId: 'reportComment',
    summary: 'Report a comment to the admins',
    role: 'member',
    params: idParamsSchema,
    body: reportCommentSchema,
    handle: (context, { params, body }) => reportComment(context, params.id, body.reason),
  }),
  defineEndpoint({
    method: 'post',
    path: '/comments/:id/block-author',
    operationId: 'blockCommentAuthor',
    summary: "Hide all comments of a comment's author from the member",
    role: 'member',
    params: idParamsSchema,
    response: personSchema,
    handle: (context, { params }) => blockCommentAuthor(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/me/blocked-people',
    operationId: 'listBlockedPeople',
    summary: 'List the people whom the member has blocked, by name',
    role: 'member',
    query: namePageQuerySchema,
    response: definePage(personSchema),
    handle: (context, { query }) => listBlockedPeople(context, query),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/me/blocked-people/:id',
    operationId: 'unblockPerson',
    summary: 'Unblock a person',
    role: 'member',
    params: idParamsSchema,
    handle: (context, { params }) => unblockPerson(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/reported-comments',
    operationId: 'listReportedComments',
    summary: 'List the comments with open reports, longest waiting first',
    role: 'admin',
    query: instantPageQuerySchema,
    response: definePage(reportedCommentSchema),
    handle: (context, { query }) => listReportedComments(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/reported-comments/:id/dismiss',
    operationId: 'dismissReports',
    summary: 'Keep a comment and close its open reports',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => dismissReports(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/posts/:id/comments',
    operationId: 'listAdminComments',
    summary: 'List the comments of any post, oldest first',
    role: 'admin',
    params: idParamsSchema,
    query: instantPageQuerySchema,
    response: definePage(commentSchema),
    handle: (context, { params, query }) => listAdminComments(context, params.id, query),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/comments/:id',
    operationId: 'removeComment',
    summary: 'Remove any comment and reverse its points',
    role: 'admin',
    params: idParamsSchema,
    response: commentResultSchema,
    handle: (context, { params }) => removeComment(context, params.id),
  }),
];
