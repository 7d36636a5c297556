import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createEvent,
  deleteEvent,
  getAdminEvent,
  getCalendar,
  getEvent,
  listAdminEvents,
  listBirthdays,
  updateEvent,
  type EventChanges,
  type EventInput,
  type EventPeriod,
} from '@/api/calendar.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { tagKeys } from '@/features/tags/queries';

export const calendarKeys = {
  all: ['calendar'] as const,
  month: (month: string) => ['calendar', 'month', month] as const,
  birthdays: (date: string) => ['calendar', 'birthdays', date] as const,
  firstBirthdays: (date: string) => ['calendar', 'first-birthdays', date] as const,
  event: (id: string) => ['calendar', 'event', id] as const,
  reminderSync: ['calendar', 'reminder-sync'] as const,
  adminList: (period: EventPeriod) => ['calendar', 'admin', period] as const,
  // Outside `all`, so that a write does not reload the open editor.
  editor: (id: string) => ['event-editor', id] as const,
};

export function useCalendar(month: string) {
  return useQuery({ queryKey: calendarKeys.month(month), queryFn: () => getCalendar(month) });
}

/** The first page of a day's birthdays, for a day that the month's response omits. */
export function useFirstBirthdays(date: string, isEnabled: boolean) {
  return useQuery({
    queryKey: calendarKeys.firstBirthdays(date),
    queryFn: () => listBirthdays(date, ''),
    enabled: isEnabled,
  });
}

export function useBirthdays(date: string) {
  return usePagedQuery({
    queryKey: calendarKeys.birthdays(date),
    async getPage(cursor) {
      const page = await listBirthdays(date, cursor);
      return { ...page, items: page.items.map((birthday) => ({ ...birthday, id: birthday.userId })) };
    },
  });
}

export function useEvent(id: string) {
  // Always reloaded on opening, since a notification about a change leads here.
  return useQuery({ queryKey: calendarKeys.event(id), queryFn: () => getEvent(id), staleTime: 0 });
}

export function useAdminEvents(period: EventPeriod) {
  return usePagedQuery({
    queryKey: calendarKeys.adminList(period),
    getPage: (cursor) => listAdminEvents(period, cursor),
  });
}

/** Loads once for each opening of the editor. */
export function useEditableEvent(id: string) {
  return useQuery({
    queryKey: calendarKeys.editor(id),
    queryFn: () => getAdminEvent(id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

function useInvalidateCalendar() {
  const queryClient = useQueryClient();
  return () =>
    [calendarKeys.all, tagKeys.all].forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

export function useSaveEvent(id: string | undefined, getChangedFields: (input: EventInput) => EventChanges) {
  return useApiMutation({
    mutationFn: (input: EventInput, idempotencyKey) =>
      id ? updateEvent(id, getChangedFields(input)) : createEvent(input, idempotencyKey),
    onSettled: useInvalidateCalendar(),
  });
}

export function useDeleteEvent() {
  return useApiMutation({ mutationFn: deleteEvent, onSettled: useInvalidateCalendar() });
}
