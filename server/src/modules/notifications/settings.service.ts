import type { ActorContext } from '../../context.ts';
import {
  pushTopicSchema,
  type NotificationSettings,
  type QuietHours,
  type UpdateNotificationSettingsInput,
} from './notifications.schemas.ts';
import { rescheduleWaitingPushes } from './pushes.service.ts';
import {
  deleteMutedTopic,
  findQuietHours,
  insertMutedTopic,
  saveQuietHours,
  selectMutedTopics,
} from './settings.repository.ts';

const DEFAULT_QUIET_HOURS: QuietHours = { isEnabled: false, startTime: '22:00', endTime: '07:00' };

export async function getNotificationSettings({
  database,
  actor,
}: ActorContext): Promise<NotificationSettings> {
  const mutedTopics = await selectMutedTopics(database, actor.id);
  return {
    topics: pushTopicSchema.options.map((topic) => ({ topic, isEnabled: !mutedTopics.includes(topic) })),
    quietHours: (await findQuietHours(database, actor.id)) ?? DEFAULT_QUIET_HOURS,
  };
}

export async function updateNotificationSettings(
  context: ActorContext,
  { topics = [], quietHours }: UpdateNotificationSettingsInput,
): Promise<NotificationSettings> {
  const { database, actor } = context;
  for (const { topic, isEnabled } of topics) {
    if (isEnabled) {
      await deleteMutedTopic(database, actor.id, topic);
    } else {
      await insertMutedTopic(database, actor.id, topic);
    }
  }
  if (quietHours) {
    await saveQuietHours(database, actor.id, quietHours);
    await rescheduleWaitingPushes(context, actor.id);
  }
  return getNotificationSettings(context);
}
