export interface PushNotifications {
  /** Called when a session ends, also offline: nothing of that account may stay on this phone or still arrive. */
  reset(): Promise<void>;
}
