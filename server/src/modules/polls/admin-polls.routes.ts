import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { deleteContent } from '../content/content.service.ts';
import { closePoll, createPoll, getAdminPoll, listAdminPolls, updatePoll } from './admin-polls.service.ts';
import {
  adminPollSchema,
  adminPollsQuerySchema,
  createPollSchema,
  updatePollSchema,
} from './polls.schemas.ts';

export const adminPollEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/polls',
    operationId: 'listAdminPolls',
    summary: 'List all polls with their results, newest first',
    role: 'admin',
    query: adminPollsQuerySchema,
    response: definePage(adminPollSchema),
    handle: (context, { query }) => listAdminPolls(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/polls',
    operationId: 'createPoll',
    summary: 'Create a poll',
    role: 'admin',
    body: createPollSchema,
    response: adminPollSchema,
    status: 201,
    handle: (context, { body }) => createPoll(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/polls/:id',
    operationId: 'getAdminPoll',
    summary: 'Get a poll in any status, with its results',
    role: 'admin',
    params: idParamsSchema,
    response: adminPollSchema,
    handle: (context, { params }) => getAdminPoll(context, params.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/polls/:id',
    operationId: 'updatePoll',
    summary: 'Edit, publish or archive a poll',
    role: 'admin',
    params: idParamsSchema,
    body: updatePollSchema,
    response: adminPollSchema,
    handle: (context, { params, body }) => updatePoll(context, params.id, body),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/polls/:id/close',
    operationId: 'closePoll',
    summary: 'Close a poll before its closing time',
    role: 'admin',
    params: idParamsSchema,
    response: adminPollSchema,
    handle: (context, { params }) => closePoll(context, params.id),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/polls/:id',
    operationId: 'deletePoll',
    summary: 'Delete a poll with its votes. Members keep their points',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => deleteContent(context, 'poll', params.id),
  }),
];
