import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema } from '../../http/pagination.ts';
import { memberPointRuleSchema, pointEntrySchema } from './points.schemas.ts';
import { listMemberPointRules, listPointEntries } from './points.service.ts';

export const pointEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/me/point-entries',
    operationId: 'listPointEntries',
    summary: 'List the point history, newest first',
    role: 'member',
    query: instantPageQuerySchema,
    response: definePage(pointEntrySchema),
    handle: (context, { query }) => listPointEntries(context, context.actor.id, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/me/point-rules',
    operationId: 'listMemberPointRules',
    summary: "List the point rules with what remains of today's caps",
    role: 'member',
    response: definePage(memberPointRuleSchema),
    handle: (context) => listMemberPointRules(context),
  }),
];
