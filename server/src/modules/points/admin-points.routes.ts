import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import {
  createPointAdjustmentSchema,
  pointAdjustmentSchema,
  pointEntrySchema,
  pointRuleParamsSchema,
  pointRuleSchema,
  updatePointRuleSchema,
} from './points.schemas.ts';
import { adjustPoints, listPointRules, listUserPointEntries, updatePointRule } from './points.service.ts';

export const adminPointEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/point-rules',
    operationId: 'listPointRules',
    summary: 'List the point rules',
    role: 'superadmin',
    response: definePage(pointRuleSchema),
    handle: (context) => listPointRules(context),
  }),
  defineEndpoint({
    method: 'put',
    path: '/admin/point-rules/:reason',
    operationId: 'updatePointRule',
    summary: 'Set the amount and the daily cap of a rule. Past entries keep their amounts',
    role: 'superadmin',
    params: pointRuleParamsSchema,
    body: updatePointRuleSchema,
    response: pointRuleSchema,
    handle: (context, { params, body }) => updatePointRule(context, { ...params, ...body }),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/users/:id/point-entries',
    operationId: 'listUserPointEntries',
    summary: "List a member's point history, newest first",
    role: 'superadmin',
    params: idParamsSchema,
    query: instantPageQuerySchema,
    response: definePage(pointEntrySchema),
    handle: (context, { params, query }) => listUserPointEntries(context, params.id, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/users/:id/point-adjustments',
    operationId: 'adjustPoints',
    summary: "Add to or subtract from a member's points, with a note that the member sees",
    role: 'superadmin',
    params: idParamsSchema,
    body: createPointAdjustmentSchema,
    response: pointAdjustmentSchema,
    status: 201,
    handle: (context, { params, body }) => adjustPoints(context, params.id, body),
  }),
];
