import { defineEndpoint } from '../../http/endpoint.ts';
import { updateProfileSchema, userSchema } from './members.schemas.ts';
import { getUser } from './members.service.ts';
import { updateProfile } from './profile.service.ts';

export const memberEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/me',
    operationId: 'getMe',
    summary: "Get the signed-in member's account",
    role: 'member',
    response: userSchema,
    handle: (context) => getUser(context, context.actor.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/me',
    operationId: 'updateMe',
    summary: "Edit the signed-in member's profile",
    role: 'member',
    body: updateProfileSchema,
    response: userSchema,
    handle: (context, { body }) => updateProfile(context, body),
  }),
];
