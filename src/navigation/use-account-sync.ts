import { useReminderSync } from '@/features/calendar/use-reminder-sync';
import { useOfflineCourseSync } from '@/features/courses/use-offline-course-sync';
import { useDownloadSync } from '@/features/files/use-download-sync';
import { useProfileSync } from '@/features/members/use-profile-sync';
import { usePushSync } from '@/features/notifications/use-push-sync';
import { usePostViewSync } from '@/features/reach/post-views';

/** Keeps what the phone holds of the account in step with the server, for as long as the tabs are mounted. */
export function useAccountSync(): void {
  useProfileSync();
  usePushSync();
  usePostViewSync();
  useReminderSync();
  useDownloadSync();
  useOfflineCourseSync();
}
