export interface Reminders {
  cancelAll(): Promise<void>;
}
