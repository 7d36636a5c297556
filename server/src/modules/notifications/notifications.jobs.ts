import { defineJobHandler, defineRecurringJob } from '../../jobs/job.ts';
import { HOUR_MS, MINUTE_MS } from '../../lib/time.ts';
import { deleteExpiredNotifications } from './inbox.service.ts';
import { notifyJobType } from './notification-events.ts';
import { sendDuePushes, sendPushesJobType } from './pushes.service.ts';
import { notifyRecipients } from './recipients.service.ts';

export const notificationJobHandlers = [
  defineJobHandler(notifyJobType, (context, event, { id, createdAt }) =>
    notifyRecipients(context, { ...event, id, createdAt }),
  ),
  defineJobHandler(sendPushesJobType, sendDuePushes),
  // Sends the pushes that waited for the end of quiet hours, for more comments or for a retry.
  defineRecurringJob('send_postponed_pushes', MINUTE_MS, sendDuePushes),
  defineRecurringJob('delete_expired_notifications', HOUR_MS, deleteExpiredNotifications),
];
