import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage } from '../../http/pagination.ts';
import { idParamsSchema, lookupSchema } from '../../lib/schemas.ts';
import { listBirthdays } from './birthdays.service.ts';
import {
  birthdayPageSchema,
  birthdaysQuerySchema,
  calendarQuerySchema,
  calendarSchema,
  eventSchema,
  eventSummarySchema,
} from './calendar.schemas.ts';
import { getCalendar, getEvent, getVisibleEvents } from './calendar.service.ts';

export const calendarEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/calendar',
    operationId: 'getCalendar',
    summary: "Get a month's events, commemorative dates and birthdays",
    role: 'member',
    query: calendarQuerySchema,
    response: calendarSchema,
    handle: (context, { query }) => getCalendar(context, query.month),
  }),
  defineEndpoint({
    method: 'get',
    path: '/calendar/birthdays',
    operationId: 'listBirthdays',
    summary: 'List all birthdays of a date, teammates first',
    role: 'member',
    query: birthdaysQuerySchema,
    response: birthdayPageSchema,
    handle: (context, { query }) => listBirthdays(context, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/events/:id',
    operationId: 'getEvent',
    summary: 'Get an event or a commemorative date',
    role: 'member',
    params: idParamsSchema,
    response: eventSchema,
    handle: (context, { params }) => getEvent(context, params.id),
  }),
  defineEndpoint({
    method: 'post',
    path: '/events/lookup',
    operationId: 'lookUpEvents',
    summary: 'Get the current state of those of the given events that are still visible',
    role: 'member',
    isTransactional: false,
    body: lookupSchema,
    response: definePage(eventSummarySchema),
    handle: async (context, { body }) => ({
      items: await getVisibleEvents(context, body.ids),
      nextCursor: null,
    }),
  }),
];
