import dayjs from 'dayjs';
import type { Audience } from '@/api/audience.api';
import type { CalendarEvent, EventInput, EventKind } from '@/api/calendar.api';
import { getAudience } from '@/features/content/audience';
import { formatIsoDate } from './agenda';

const DEFAULT_START_HOUR = 9;

export interface EventFormValues {
  kind: EventKind;
  title: string;
  description: string;
  location: string;
  /** The start of an event, or any time on the day of a commemorative date. */
  start: Date;
  end: Date | null;
  isYearly: boolean;
  audience: Audience;
}

export function buildEventFormValues(event: CalendarEvent | undefined): EventFormValues {
  const defaultStart = dayjs().add(1, 'day').hour(DEFAULT_START_HOUR).startOf('hour');
  return {
    kind: event?.kind ?? 'event',
    title: event?.title ?? '',
    description: event?.description ?? '',
    location: event?.location ?? '',
    start: dayjs(event?.startsAt ?? event?.date ?? defaultStart).toDate(),
    end: event?.endsAt ? new Date(event.endsAt) : null,
    isYearly: event?.isYearly ?? true,
    audience: getAudience(event),
  };
}

export function buildEventInput(values: EventFormValues, status: EventInput['status']): EventInput {
  const { kind, title, description, location, start, end, isYearly, audience } = values;
  const sharedFields = { title, description, status, ...audience };
  return kind === 'event'
    ? { ...sharedFields, kind, location, startsAt: start.toISOString(), endsAt: end?.toISOString() ?? null }
    : { ...sharedFields, kind, isYearly, date: formatIsoDate(start) };
}
