import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import {
  createEvent,
  deleteEvent,
  getAdminEvent,
  listAdminEvents,
  updateEvent,
} from './admin-events.service.ts';
import {
  adminEventsQuerySchema,
  createEventSchema,
  eventSchema,
  updateEventSchema,
} from './calendar.schemas.ts';

export const adminEventEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/admin/events',
    operationId: 'listAdminEvents',
    summary: 'List all events and commemorative dates, drafts included',
    role: 'admin',
    query: adminEventsQuerySchema,
    response: definePage(eventSchema),
    handle: (context, { query }) => listAdminEvents(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/admin/events',
    operationId: 'createEvent',
    summary: 'Create an event or a commemorative date',
    role: 'admin',
    body: createEventSchema,
    response: eventSchema,
    status: 201,
    handle: (context, { body }) => createEvent(context, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/admin/events/:id',
    operationId: 'getAdminEvent',
    summary: 'Get a draft or published event',
    role: 'admin',
    params: idParamsSchema,
    response: eventSchema,
    handle: (context, { params }) => getAdminEvent(context, params.id),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/events/:id',
    operationId: 'updateEvent',
    summary: 'Edit an event. A new start of a published event that is not over notifies its audience',
    role: 'admin',
    params: idParamsSchema,
    body: updateEventSchema,
    response: eventSchema,
    handle: (context, { params, body }) => updateEvent(context, params.id, body),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/events/:id',
    operationId: 'deleteEvent',
    summary: 'Delete an event. If it is published and not over, its audience is notified',
    role: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => deleteEvent(context, params.id),
  }),
];
