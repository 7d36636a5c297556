import { defineEndpoint } from '../../http/endpoint.ts';
import { adminTasksSchema, overviewQuerySchema, overviewSchema } from './insights.schemas.ts';
import { getAdminTasks, getOverview } from './insights.service.ts';

export const insightEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/overview',
    operationId: 'getOverview',
    summary: 'Get the figures of the last 7, 30 or 90 days, which a job updates every five minutes',
    role: 'admin',
    query: overviewQuerySchema,
    response: overviewSchema,
    handle: (context, { query }) => getOverview(context, query.dayCount),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/tasks',
    operationId: 'getAdminTasks',
    summary: 'Get the first steps of a new company and the work that waits for an admin',
    role: 'admin',
    response: adminTasksSchema,
    handle: (context) => getAdminTasks(context),
  }),
];
