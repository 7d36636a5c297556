import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/services/services';
import { calendarKeys } from './queries';
import { syncReminders } from './reminders';

const SYNC_INTERVAL_MS = 15 * 60_000;

/** Syncs when it is mounted, when the app returns to the foreground or reconnects, and every 15 minutes. */
export function useReminderSync() {
  const { reminders } = useServices();
  return useQuery({
    queryKey: calendarKeys.reminderSync,
    queryFn: () => syncReminders(reminders).then(() => null),
    staleTime: 0,
    refetchInterval: SYNC_INTERVAL_MS,
  });
}
