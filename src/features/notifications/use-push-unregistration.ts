import { useEffect } from 'react';
import { useIsOffline } from '@/lib/network';
import { useServices } from '@/services/services';

/** After an offline sign-out the server still has the phone's token, and Android needs a connection to revoke it. */
export function usePushUnregistration(hasSession: boolean): void {
  const { pushNotifications } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!hasSession && !isOffline) {
      void pushNotifications.reset();
    }
  }, [hasSession, isOffline, pushNotifications]);
}
