import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { countAudience } from './audience.repository.ts';
import { listAudienceMembers } from './audience.service.ts';
import {
  audienceMemberSchema,
  audienceMembersQuerySchema,
  audienceQuerySchema,
  audienceSizeSchema,
} from './content.schemas.ts';

export const audienceEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/audience/size',
    operationId: 'getAudienceSize',
    summary: 'Count the active members, and the partners among them, whom a choice of tags reaches',
    role: 'admin',
    query: audienceQuerySchema,
    response: audienceSizeSchema,
    handle: ({ database }, { query }) => countAudience(database, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/audience/members',
    operationId: 'listAudienceMembers',
    summary: 'List the active members whom a choice of tags reaches',
    role: 'admin',
    query: audienceMembersQuerySchema,
    response: definePage(audienceMemberSchema),
    handle: (context, { query }) => listAudienceMembers(context, query),
  }),
];
