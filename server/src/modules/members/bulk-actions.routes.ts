import { defineEndpoint } from '../../http/endpoint.ts';
import { selectUserIds } from './admin-members.repository.ts';
import { userFiltersSchema } from './admin-members.schemas.ts';
import {
  bulkActionResultSchema,
  bulkActionSchema,
  bulkTagActionSchema,
  MAX_BULK_USER_COUNT,
  userIdsSchema,
} from './bulk-actions.schemas.ts';
import { addTagInBulk, deactivateInBulk, inviteInBulk, removeTagInBulk } from './bulk-actions.service.ts';

export const bulkActionEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/user-ids',
    operationId: 'listUserIds',
    summary: "List the ids of all members who match the member list's filters, for a bulk action",
    role: 'admin',
    query: userFiltersSchema,
    response: userIdsSchema,
    handle: async ({ database }, { query }) => ({
      ids: await selectUserIds(database, query, MAX_BULK_USER_COUNT),
    }),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/bulk-actions/add-tag',
    operationId: 'addTagInBulk',
    summary: 'Add a tag to members',
    role: 'admin',
    body: bulkTagActionSchema,
    response: bulkActionResultSchema,
    handle: (context, { body }) => addTagInBulk(context, body),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/bulk-actions/remove-tag',
    operationId: 'removeTagInBulk',
    summary: 'Remove a tag from members',
    role: 'admin',
    body: bulkTagActionSchema,
    response: bulkActionResultSchema,
    handle: (context, { body }) => removeTagInBulk(context, body),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/bulk-actions/invite',
    operationId: 'inviteInBulk',
    summary: 'Queue paced invitations for those of the members who are active and have never signed in',
    role: 'superadmin',
    body: bulkActionSchema,
    response: bulkActionResultSchema,
    handle: (context, { body }) => inviteInBulk(context, body.userIds),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/bulk-actions/deactivate',
    operationId: 'deactivateInBulk',
    summary: 'Deactivate members, except the caller',
    role: 'superadmin',
    body: bulkActionSchema,
    response: bulkActionResultSchema,
    handle: (context, { body }) => deactivateInBulk(context, body.userIds),
  }),
];
