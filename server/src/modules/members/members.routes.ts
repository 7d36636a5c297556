import { defineEndpoint } from '../../http/endpoint.ts';
import { userSchema } from './members.schemas.ts';
import { getUser } from './members.service.ts';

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
];
