import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getNotificationSettings,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  updateNotificationSettings,
  type Notification,
  type NotificationSettings,
  type NotificationSettingsChanges,
} from '@/api/notifications.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { mapPagedItems, usePagedQuery, type PagedData } from '@/api/use-paged-query';
import { isOffline } from '@/lib/network';

export const notificationKeys = {
  inbox: ['notifications', 'inbox'] as const,
  settings: ['notifications', 'settings'] as const,
  permission: ['notifications', 'permission'] as const,
  pushToken: ['notifications', 'push-token'] as const,
};

export function useInbox() {
  return usePagedQuery({ queryKey: notificationKeys.inbox, getPage: listNotifications });
}

function useMarkCachedRead() {
  const queryClient = useQueryClient();
  return function markCachedRead(isAffected: (notification: Notification) => boolean): void {
    queryClient.setQueryData<PagedData<Notification>>(notificationKeys.inbox, (data) =>
      mapPagedItems(data, (item) => (isAffected(item) ? { ...item, isRead: true } : item)),
    );
  };
}

/** A side effect of opening a notification, so a failure shows no message and leaves it unread. */
export function useMarkRead(): (id: string) => void {
  const markCachedRead = useMarkCachedRead();
  const { submitRequest } = useApiMutation({
    scope: { id: 'mark-notification-read' },
    mutationFn: (id: string) => markNotificationRead(id),
    onSuccess: (_result, id) => markCachedRead((notification) => notification.id === id),
    isErrorShownInline: () => true,
  });
  return (id) => {
    if (!isOffline()) {
      submitRequest(id);
    }
  };
}

export function useMarkAllRead() {
  const markCachedRead = useMarkCachedRead();
  return useApiMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: () => markCachedRead(() => true),
  });
}

export function useNotificationSettings() {
  return useQuery({ queryKey: notificationKeys.settings, queryFn: getNotificationSettings });
}

function applyChanges(
  settings: NotificationSettings,
  changes: NotificationSettingsChanges,
): NotificationSettings {
  return {
    ...settings,
    quietHours: changes.quietHours ?? settings.quietHours,
    topics: settings.topics.map(
      (current) => changes.topics?.find(({ topic }) => topic === current.topic) ?? current,
    ),
  };
}

/** Shows each change at once, sends the changes in order, and takes back one that fails. */
export function useUpdateNotificationSettings() {
  const queryClient = useQueryClient();
  const queryKey = notificationKeys.settings;
  return useApiMutation({
    mutationKey: queryKey,
    scope: { id: 'update-notification-settings' },
    mutationFn: (changes: NotificationSettingsChanges) => updateNotificationSettings(changes),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey });
      const settings = queryClient.getQueryData<NotificationSettings>(queryKey);
      queryClient.setQueryData(queryKey, settings && applyChanges(settings, changes));
      return settings;
    },
    onSettled(savedSettings, _error, _changes, previousSettings) {
      // While later changes are queued, the response of the last one decides.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        queryClient.setQueryData(queryKey, savedSettings ?? previousSettings);
      }
    },
    // A request that timed out may have been saved.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
