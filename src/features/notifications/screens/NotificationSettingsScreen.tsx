export function NotificationSettingsScreen() {
  return null;
}
