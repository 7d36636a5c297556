import { defineEndpoint } from '../../http/endpoint.ts';
import { definePage, instantPageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './inbox.service.ts';
import {
  notificationSchema,
  notificationSettingsSchema,
  pushTokenSchema,
  updateNotificationSettingsSchema,
} from './notifications.schemas.ts';
import { savePushToken } from './push-tokens.repository.ts';
import { getNotificationSettings, updateNotificationSettings } from './settings.service.ts';

export const notificationEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the member's notifications, newest first",
    role: 'member',
    query: instantPageQuerySchema,
    response: definePage(notificationSchema),
    handle: (context, { query }) => listNotifications(context, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark all notifications as read',
    role: 'member',
    handle: (context) => markAllNotificationsRead(context),
  }),
  defineEndpoint({
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    role: 'member',
    params: idParamsSchema,
    handle: (context, { params }) => markNotificationRead(context, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Get the push switches and quiet hours',
    role: 'member',
    response: notificationSettingsSchema,
    handle: (context) => getNotificationSettings(context),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Change push switches or quiet hours',
    role: 'member',
    body: updateNotificationSettingsSchema,
    response: notificationSettingsSchema,
    handle: (context, { body }) => updateNotificationSettings(context, body),
  }),
  defineEndpoint({
    method: 'put',
    path: '/me/push-token',
    operationId: 'registerPushToken',
    summary: "Attach the phone's APNs or FCM token to this session, taking it from any other",
    role: 'member',
    body: pushTokenSchema,
    handle: ({ database, actor, now }, { body }) =>
      savePushToken(database, actor.sessionTokenHash, body, now),
  }),
];
