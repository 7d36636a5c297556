import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds the phone's connection and foreground state to TanStack Query, which is also where the app reads them. */
export function watchDeviceState(): void {
  // The reachability probe would contact a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        // iOS reports no change of connection that happens while the app is in the background.
        void NetInfo.refresh();
      }
      setFocused(status === 'active');
    });
    return () => subscription.remove();
  });
}

export function isOffline(): boolean {
  return !onlineManager.isOnline();
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOffline);
}
