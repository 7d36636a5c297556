import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { countUsers } from './admin-members.repository.ts';
import {
  inviteUserSchema,
  updateUserSchema,
  userCountsSchema,
  usersQuerySchema,
} from './admin-members.schemas.ts';
import { inviteUser, listUsers, updateUser } from './admin-members.service.ts';
import { resendInvitation } from './invitations.service.ts';
import { userSchema } from './members.schemas.ts';
import { getUser } from './members.service.ts';

export const adminMemberEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/users',
    operationId: 'listUsers',
    summary: 'List members by name',
    role: 'admin',
    query: usersQuerySchema,
    response: definePage(userSchema),
    handle: (context, { query }) => listUsers(context, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/user-counts',
    operationId: 'getUserCounts',
    summary: 'Count members by state',
    role: 'admin',
    response: userCountsSchema,
    handle: ({ database }) => countUsers(database),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/users',
    operationId: 'inviteUser',
    summary: 'Create an account and mail its invitation',
    role: 'superadmin',
    body: inviteUserSchema,
    response: userSchema,
    status: 201,
    handle: (context, { body }) => inviteUser(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/users/:id',
    operationId: 'getUser',
    summary: 'Get a member',
    role: 'admin',
    params: idParamsSchema,
    response: userSchema,
    handle: (context, { params }) => getUser(context, params.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/users/:id',
    operationId: 'updateUser',
    summary: 'Edit or deactivate a member. Every field but tagIds requires the superadmin role',
    role: 'admin',
    params: idParamsSchema,
    body: updateUserSchema,
    response: userSchema,
    handle: (context, { params, body }) => updateUser(context, params.id, body),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/users/:id/resend-invitation',
    operationId: 'resendInvitation',
    summary: 'Mail the invitation again to an active member who has never signed in',
    role: 'superadmin',
    params: idParamsSchema,
    response: userSchema,
    handle: (context, { params }) => resendInvitation(context, params.id),
  }),
];
