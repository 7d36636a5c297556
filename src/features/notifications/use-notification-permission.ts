import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { useServices } from '@/services/services';
import { notificationKeys } from './queries';

export function useNotificationPermission() {
  const { t } = useTranslation();
  const { pushNotifications } = useServices();
  const queryClient = useQueryClient();
  // Always stale, so it is read again whenever the app returns from the phone's settings.
  const { data: permission } = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => pushNotifications.getPermission(),
    staleTime: 0,
  });

  /** Shows the system's dialog. Call it only after the member has read why. */
  async function showSystemDialog(): Promise<boolean> {
    const newPermission = await pushNotifications.requestPermission();
    queryClient.setQueryData(notificationKeys.permission, newPermission);
    return newPermission === 'granted';
  }

  /** Explains and asks, or offers the phone's settings once asking is no longer possible. Returns whether it is granted. */
  async function requestPermission(): Promise<boolean> {
    const currentPermission = await pushNotifications.getPermission();
    const cancelLabel = t('notifications.permission.notNow');
    if (currentPermission === 'undetermined') {
      const isAccepted = await requestConfirmation({
        title: t('notifications.permission.explanationTitle'),
        message: t('notifications.permission.explanation'),
        confirmLabel: t('notifications.permission.allow'),
        cancelLabel,
      });
      return isAccepted && showSystemDialog();
    }

    if (currentPermission === 'denied') {
      const isAccepted = await requestConfirmation({
        title: t('notifications.permission.deniedTitle'),
        message: t('notifications.permission.denied'),
        confirmLabel: t('notifications.permission.openSettings'),
        cancelLabel,
      });
      if (isAccepted) {
        await pushNotifications.openSettings();
      }
    }
    return currentPermission === 'granted';
  }

  return { permission, requestPermission, showSystemDialog };
}
