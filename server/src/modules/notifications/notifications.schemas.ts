import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { personSchema } from '../members/person.ts';

const notificationKindSchema = z
  .enum([
    'post',
    'must_read',
    'poll',
    'raffle',
    'course',
    'course_due',
    'event_moved',
    'event_cancelled',
    'comment',
    'raffle_win',
    'redemption_approved',
    'redemption_delivered',
    'redemption_rejected',
  ])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.output<typeof notificationKindSchema>;

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: notificationKindSchema,
    subject: z.string().nullable().meta({
      description: "The item's title, the start of an untitled post, or the redeemed item's name.",
    }),
    person: personSchema.nullable().meta({ description: "The post's author or the latest commenter." }),
    commentCount: z.int().meta({ description: 'The number of grouped comments. 0 for other kinds.' }),
    url: z.string().meta({ description: 'The crewglow:// link that the notification opens.' }),
    isRead: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

export const pushTopicSchema = z
  .enum([
    'post',
    'must_read',
    'comment',
    'poll',
    'raffle',
    'raffle_win',
    'course',
    'course_due',
    'event',
    'redemption',
  ])
  .meta({ id: 'PushTopic' });
export type PushTopic = z.output<typeof pushTopicSchema>;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected a time from 00:00 to 23:59');

const quietHoursSchema = z
  .strictObject({ isEnabled: z.boolean(), startTime: timeOfDaySchema, endTime: timeOfDaySchema })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'expected a time other than startTime',
  })
  .meta({ id: 'QuietHours' });
export type QuietHours = z.output<typeof quietHoursSchema>;

const topicSwitchSchema = z
  .strictObject({ topic: pushTopicSchema, isEnabled: z.boolean() })
  .meta({ id: 'PushTopicSwitch' });

export const notificationSettingsSchema = z
  .object({ topics: z.array(topicSwitchSchema), quietHours: quietHoursSchema })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const updateNotificationSettingsSchema = z.strictObject({
  topics: z
    .array(topicSwitchSchema)
    .max(pushTopicSchema.options.length)
    .optional()
    .meta({ description: 'A topic that is not listed keeps its value.' }),
  quietHours: quietHoursSchema.optional(),
});
export type UpdateNotificationSettingsInput = z.output<typeof updateNotificationSettingsSchema>;

export const pushTokenSchema = z.strictObject({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'expected an APNs or FCM token of at most 1024 characters'),
});
export type PushTokenInput = z.output<typeof pushTokenSchema>;
