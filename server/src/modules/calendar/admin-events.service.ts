import { z } from 'zod';
import type { ActorContext, Context } from '../../context.ts';
import { InvalidInputError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { addMilliseconds, DAY_MS, getLocalDate } from '../../lib/time.ts';
import { presentAdminAudience } from '../content/content.presenter.ts';
import { createContent, deleteContent, lockContent, updateContent } from '../content/content.service.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import type {
  AdminEventsQuery,
  CalendarEvent,
  CreateEventInput,
  EventKind,
  UpdateEventInput,
} from './calendar.schemas.ts';
import { presentEvent } from './calendar.service.ts';
import { findAdminEvent, insertEvent, selectAdminEvents, updateEventRow } from './events.repository.ts';

/** How long a cancelled event stays archived, so that its notification can be delivered and read. */
const CANCELLED_EVENT_RETENTION_MS = 7 * DAY_MS;

export const purgeEventJobType = defineJobType('purge_event', z.object({ eventId: idSchema }));

const INAPPLICABLE_FIELD_NAMES: Record<EventKind, (keyof UpdateEventInput)[]> = {
  event: ['date', 'isYearly'],
  commemorative: ['startsAt', 'endsAt', 'location'],
};

function assertFieldsMatchKind(kind: EventKind, input: UpdateEventInput): void {
  const fieldName = INAPPLICABLE_FIELD_NAMES[kind].find((name) => input[name] !== undefined);
  if (fieldName) {
    throw new InvalidInputError({ [fieldName]: `does not apply to kind ${kind}` });
  }
}

function assertEndAfterStart({ startsAt, endsAt }: { startsAt: Date | null; endsAt?: Date | null }): void {
  if (startsAt && endsAt && endsAt <= startsAt) {
    throw new InvalidInputError({
      endsAt: `${endsAt.toISOString()} is not after startsAt ${startsAt.toISOString()}`,
    });
  }
}

/** Holds for a published event that is not over. Only changes to such an event notify its audience. */
function isEventPending({ status, startsAt, endsAt }: CalendarEvent, now: Date): boolean {
  return status === 'published' && startsAt !== null && (endsAt ?? startsAt) > now;
}

function isEventMoved(previous: CalendarEvent, current: CalendarEvent, now: Date): boolean {
  return (
    previous.status === 'published' &&
    current.status === 'published' &&
    previous.startsAt?.getTime() !== current.startsAt?.getTime() &&
    (isEventPending(previous, now) || isEventPending(current, now))
  );
}

export async function listAdminEvents(
  { database, actor, now }: ActorContext,
  query: AdminEventsQuery,
): Promise<Page<CalendarEvent>> {
  const rows = await selectAdminEvents(database, { now, today: getLocalDate(now, actor.timeZone) }, query);
  const page = buildPage(rows, query.limit, (row) => [row.occursAt, row.id]);
  return mapPage(page, (row) => presentEvent(row, presentAdminAudience(row)));
}

export async function getAdminEvent({ database }: Context, id: string): Promise<CalendarEvent> {
  const row = requireFound(await findAdminEvent(database, id), 'event', id);
  return presentEvent(row, presentAdminAudience(row));
}

export async function createEvent(context: ActorContext, input: CreateEventInput): Promise<CalendarEvent> {
  if (input.kind === 'event') {
    assertEndAfterStart(input);
  }
  const id = await createContent(context, 'event', input);
  await insertEvent(context.database, id, input);
  return getAdminEvent(context, id);
}

export async function updateEvent(
  context: Context,
  id: string,
  input: UpdateEventInput,
): Promise<CalendarEvent> {
  await lockContent(context, 'event', id);
  const previousEvent = await getAdminEvent(context, id);
  assertFieldsMatchKind(previousEvent.kind, input);
  assertEndAfterStart({ ...previousEvent, ...input });

  await updateContent(context, 'event', id, input);
  await updateEventRow(context.database, id, input);
  const event = await getAdminEvent(context, id);
  if (isEventMoved(previousEvent, event, context.now)) {
    await queueNotification(context, { kind: 'event_moved', contentId: id });
  }
  return event;
}

export async function deleteEvent(context: Context, id: string): Promise<void> {
  await lockContent(context, 'event', id);
  if (!isEventPending(await getAdminEvent(context, id), context.now)) {
    return deleteContent(context, 'event', id);
  }

  // The notification resolves its audience from the event's tags when it is sent, so the rows must outlive it.
  await updateContent(context, 'event', id, { status: 'archived' });
  await queueNotification(context, { kind: 'event_cancelled', contentId: id });
  const purgeAt = addMilliseconds(context.now, CANCELLED_EVENT_RETENTION_MS);
  await enqueueJob(context, purgeEventJobType, { eventId: id }, purgeAt);
}
