/** `undetermined` means that the system's dialog can still be shown. After `denied`, only its settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

/** The data of a push or a local reminder. Only a push has `userId`, and only that of one inbox row `notificationId`. */
export interface NotificationData {
  url?: string;
  userId?: string;
  notificationId?: string;
}

export interface PushListeners {
  /** Called for a notification that arrives in the foreground. Returns whether the system shows it. */
  onReceive(data: NotificationData): boolean;
  /** Called once per tap, also for a tap before the subscription, such as the one that launched the app. */
  onOpen(data: NotificationData): void;
  /** Can also be called with an unchanged token. */
  onToken(token: string): void;
}

export interface PushNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Needs no permission. Resolves to null when this build cannot receive pushes. */
  getToken(): Promise<PushToken | null>;
  /** Returns the function that unsubscribes. */
  subscribe(listeners: PushListeners): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Called when a session ends, also offline: nothing of that account may stay on this phone or still arrive. */
  reset(): Promise<void>;
}
