import { defineEndpoint, definePublicEndpoint } from '../../http/endpoint.ts';
import { requestCodeSchema, sessionSchema, verifyCodeSchema } from './auth.schemas.ts';
import { issueSignInCode, sendSignInCode, verifySignInCode } from './auth.service.ts';
import { consumeRateLimit } from './rate-limits.service.ts';
import { deleteSession, deleteUserSessions } from './sessions.repository.ts';

export const authEndpoints = [
  definePublicEndpoint({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestSignInCode',
    summary: 'Mail a one-time code. The response is the same whether or not the address has an account',
    body: requestCodeSchema,
    status: 202,
    async handle(context, { body, request, response }) {
      await consumeRateLimit(context, 'requestsPerIpAddress', request.ip ?? '');
      const { code, hasAccount } = await issueSignInCode(context, body.email);
      // The mail follows the response, whose timing would otherwise reveal that the account exists.
      response.status(202).end();
      if (hasAccount) {
        await sendSignInCode(context, body, code);
      }
    },
  }),
  definePublicEndpoint({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a one-time code for a session token',
    body: verifyCodeSchema,
    response: sessionSchema,
    async handle(context, { body, request }) {
      await consumeRateLimit(context, 'requestsPerIpAddress', request.ip ?? '');
      return verifySignInCode(context, body);
    },
  }),
  defineEndpoint({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: "End the request's session",
    role: 'member',
    handle: ({ database, actor }) => deleteSession(database, actor.sessionTokenHash),
  }),
  defineEndpoint({
    method: 'post',
    path: '/auth/sign-out-everywhere',
    operationId: 'signOutEverywhere',
    summary: "End all of the member's sessions, including the request's",
    role: 'member',
    handle: ({ database, actor }) => deleteUserSessions(database, actor.id),
  }),
];
