import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type Notification = Schemas['Notification'];
export type NotificationKind = Schemas['NotificationKind'];
export type NotificationSettings = Schemas['NotificationSettings'];
export type NotificationSettingsChanges = RequestBody<'patch', '/me/notification-settings'>;
export type PushTopic = Schemas['PushTopic'];
export type QuietHours = Schemas['QuietHours'];

export function listNotifications(cursor: string) {
  return requestApi('get', '/notifications', { query: { cursor } });
}

export function markNotificationRead(id: string) {
  return requestApi('post', '/notifications/{id}/read', { params: { id } });
}

export function markAllNotificationsRead() {
  return requestApi('post', '/notifications/read');
}

export function getNotificationSettings() {
  return requestApi('get', '/me/notification-settings');
}

export function updateNotificationSettings(body: NotificationSettingsChanges) {
  return requestApi('patch', '/me/notification-settings', { body });
}

export function registerPushToken(body: RequestBody<'put', '/me/push-token'>) {
  return requestApi('put', '/me/push-token', { body });
}
