export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  /** The deep link that a tap opens. */
  url: string;
}

/** Local notifications. They are shown only with the notification permission. */
export interface Reminders {
  /** Replaces a scheduled reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  /** Cancelling an unknown id succeeds. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
