import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'offline' | 'points';

const DURATIONS_MS: Record<ToastKind, number> = {
  success: 2_500,
  error: 4_500,
  offline: 3_000,
  points: 1_800,
};

let lastKind: ToastKind | undefined;

export function showToast(kind: ToastKind, message: string): void {
  lastKind = kind;
  Toast.show({ type: kind, text1: message, visibilityTime: DURATIONS_MS[kind] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Hides the toast of an earlier failure, which would seem to describe the request that starts now. */
export function hideFailureToast(): void {
  if (lastKind === 'error' || lastKind === 'offline') {
    lastKind = undefined;
    Toast.hide();
  }
}
