import { useQueryClient } from '@tanstack/react-query';
import { queueDeepLink } from '@/stores/link-store';
import { useMarkRead } from './queries';

/** Returns the function that opens a notification from the inbox or the system, and marks an unread one as read. */
export function useOpenNotification() {
  const queryClient = useQueryClient();
  const markRead = useMarkRead();
  return function openNotification(url: string, unreadNotificationId?: string): void {
    // A notification reports a change, so the screen that opens must not trust its cache.
    void queryClient.invalidateQueries({ refetchType: 'none' });
    queueDeepLink(url);
    if (unreadNotificationId) {
      markRead(unreadNotificationId);
    }
  };
}
