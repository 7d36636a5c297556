import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { registerPushToken } from '@/api/notifications.api';
import { summaryKeys, useSummary } from '@/features/shell/queries';
import type { NotificationData } from '@/services/push-notifications';
import { useServices } from '@/services/services';
import { createAccountStore } from '@/stores/account-store';
import { useCurrentUser } from '@/stores/current-user';
import { notificationKeys } from './queries';
import { useNotificationPermission } from './use-notification-permission';
import { useOpenNotification } from './use-open-notification';

const TOKEN_REGISTRATION_INTERVAL_MS = 24 * 60 * 60 * 1_000;

const useExplanationStore = createAccountStore('notification-explanation', { hasBeenShown: false });

/**
 * Registers without waiting for permission, since that also takes the token from the phone's previous account. As a
 * query, a failed registration is repeated when the connection or the app returns. Returns the registered token.
 */
function useTokenRegistration(): string | null | undefined {
  const { pushNotifications } = useServices();
  return useQuery({
    queryKey: notificationKeys.pushToken,
    staleTime: TOKEN_REGISTRATION_INTERVAL_MS,
    async queryFn() {
      const pushToken = await pushNotifications.getToken();
      if (pushToken) {
        await registerPushToken(pushToken);
      }
      return pushToken?.token ?? null;
    },
  }).data;
}

function usePushListeners(registeredToken: string | null | undefined): void {
  const { pushNotifications } = useServices();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const openNotification = useOpenNotification();
  const isForCurrentUser = ({ userId = user.id }: NotificationData) => userId === user.id;

  const onReceive = useEffectEvent((data: NotificationData) => {
    void queryClient.invalidateQueries({ queryKey: summaryKeys.all });
    void queryClient.invalidateQueries({ queryKey: notificationKeys.inbox });
    return isForCurrentUser(data);
  });

  const onOpen = useEffectEvent((data: NotificationData) => {
    if (data.url && isForCurrentUser(data)) {
      openNotification(data.url, data.notificationId);
    }
  });

  const onToken = useEffectEvent((token: string) => {
    if (token !== registeredToken) {
      // Reading the token calls this listener, so a registration in progress must not be restarted.
      void queryClient.invalidateQueries({ queryKey: notificationKeys.pushToken }, { cancelRefetch: false });
    }
  });

  useEffect(() => pushNotifications.subscribe({ onReceive, onOpen, onToken }), [pushNotifications]);
}

function useUnreadCountSync(): void {
  const { pushNotifications } = useServices();
  const queryClient = useQueryClient();
  const unreadCount = useSummary().data?.unreadNotificationCount;

  useEffect(() => {
    if (unreadCount !== undefined) {
      void pushNotifications.setBadgeCount(unreadCount);
      void queryClient.invalidateQueries({ queryKey: notificationKeys.inbox, refetchType: 'none' });
    }
  }, [unreadCount, pushNotifications, queryClient]);
}

/** Explains once per sign-in. After "Not now", Profile keeps the offer. */
function usePermissionExplanation(): void {
  const { permission, requestPermission } = useNotificationPermission();
  const showExplanation = useEffectEvent(requestPermission);

  useEffect(() => {
    if (permission === 'undetermined' && !useExplanationStore.getState().hasBeenShown) {
      useExplanationStore.setState({ hasBeenShown: true });
      void showExplanation();
    }
  }, [permission]);
}

export function usePushSync(): void {
  usePushListeners(useTokenRegistration());
  useUnreadCountSync();
  usePermissionExplanation();
}
