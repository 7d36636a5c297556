import { z } from 'zod';
import { definePage, definePageQuery, instantPageQuerySchema } from '../../http/pagination.ts';
import {
  defineNullableText,
  idSchema,
  instantSchema,
  titleSchema,
  yearRangeCheck,
} from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import {
  audienceFields,
  contentStatusSchema,
  createAudienceFields,
  updateAudienceFields,
} from '../content/content.schemas.ts';
import { personSchema } from '../members/person.ts';

const dateSchema = z.iso.date().check(yearRangeCheck);
const yearMonthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'expected YYYY-MM')
  .check(yearRangeCheck);

const eventKindSchema = z.enum(['event', 'commemorative']).meta({ id: 'EventKind' });
export type EventKind = z.output<typeof eventKindSchema>;

const eventSummaryFields = {
  id: idSchema,
  kind: eventKindSchema,
  title: z.string(),
  location: z.string().nullable(),
  startsAt: z.date().nullable().meta({ description: 'Set for kind `event`.' }),
  endsAt: z.date().nullable(),
  date: z.string().nullable().meta({
    description:
      'Set for kind `commemorative`. For a yearly date: its first occurrence, or in a month its occurrence there.',
  }),
  isYearly: z.boolean(),
  ...audienceFields,
};

export const eventSummarySchema = z.object(eventSummaryFields).meta({ id: 'EventSummary' });
export type EventSummary = z.output<typeof eventSummarySchema>;

export const eventSchema = z
  .object({ ...eventSummaryFields, description: z.string().nullable(), status: contentStatusSchema })
  .meta({ id: 'Event' });
export type CalendarEvent = z.output<typeof eventSchema>;

const birthdaySchema = z
  .object({ date: z.string(), userId: idSchema, ...personSchema.omit({ id: true }).shape })
  .meta({ id: 'Birthday' });
export type Birthday = z.output<typeof birthdaySchema>;

export const calendarQuerySchema = z.object({ month: yearMonthSchema });

export const calendarSchema = z
  .object({
    events: z.array(eventSummarySchema).meta({
      description: 'Includes every event that touches the month in some time zone.',
    }),
    birthdayDates: z.array(z.string()).meta({ description: 'Every date that has a birthday.' }),
    birthdays: z.array(birthdaySchema).meta({
      description:
        'At most 20 per date, teammates first. A month with more than 100 lists one date: today, or else its first.',
    }),
    birthdayCounts: z
      .array(z.object({ date: z.string(), count: z.int() }))
      .meta({ description: 'For each date in `birthdays`.' }),
  })
  .meta({ id: 'Calendar' });
export type Calendar = z.output<typeof calendarSchema>;

export const birthdaysQuerySchema = definePageQuery(z.tuple([z.int(), z.string(), idSchema])).extend({
  date: dateSchema,
});
export type BirthdaysQuery = z.output<typeof birthdaysQuerySchema>;

export const birthdayPageSchema = definePage(birthdaySchema).extend({ totalCount: z.int() });
export type BirthdayPage = z.output<typeof birthdayPageSchema>;

// Status `archived` is reserved for a deleted event that waits to be purged.
const editableStatusSchema = z.enum(['draft', 'published']);
const descriptionSchema = defineNullableText(LIMITS.descriptionLength);
const locationSchema = defineNullableText(LIMITS.titleLength);

const sharedCreateFields = {
  title: titleSchema,
  description: descriptionSchema.optional(),
  status: editableStatusSchema.default('published'),
  ...createAudienceFields,
};

export const createEventSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    ...sharedCreateFields,
    kind: z.literal('event'),
    startsAt: instantSchema,
    endsAt: instantSchema.nullish(),
    location: locationSchema.optional(),
  }),
  z.strictObject({
    ...sharedCreateFields,
    kind: z.literal('commemorative'),
    date: dateSchema,
    isYearly: z.boolean().default(false),
  }),
]);
export type CreateEventInput = z.output<typeof createEventSchema>;

export const updateEventSchema = z
  .strictObject({
    title: titleSchema,
    description: descriptionSchema,
    status: editableStatusSchema,
    startsAt: instantSchema,
    endsAt: instantSchema.nullable(),
    location: locationSchema,
    date: dateSchema,
    isYearly: z.boolean(),
    ...updateAudienceFields,
  })
  .partial();
export type UpdateEventInput = z.output<typeof updateEventSchema>;

export const adminEventsQuerySchema = instantPageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).optional().meta({
    description: '`upcoming` lists the next occurrence first. Otherwise the latest comes first.',
  }),
});
export type AdminEventsQuery = z.output<typeof adminEventsQuerySchema>;
