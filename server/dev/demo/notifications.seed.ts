import { selectRequiredRow } from '../../src/database/sql.ts';
import { jobHandlers } from '../../src/jobs/handlers.ts';
import { runNextJob } from '../../src/jobs/worker.ts';
import { markAllNotificationsRead } from '../../src/modules/notifications/inbox.service.ts';
import { updateNotificationSettings } from '../../src/modules/notifications/settings.service.ts';
import { createComment } from '../../src/modules/posts/comments.service.ts';
import type { Seeder } from './seeder.ts';

const LAST_INBOX_VISIT_DAY_OFFSET = -2;

/** Gives Sam a group of unread comments. */
async function seedReplies(seeder: Seeder): Promise<void> {
  const { database, actor } = seeder.createActorContext('sam');
  const { postId } = await selectRequiredRow<{ postId: string }>(
    database,
    'SELECT post_id AS postId FROM comments WHERE user_id = ? ORDER BY created_at DESC LIMIT 1',
    [actor.id],
  );
  await seeder.runAs('victor', -0.015, (context) => createComment(context, postId, 'Same here, Sam!'));
  await seeder.runAs('maya', -0.005, (context) => createComment(context, postId, 'See you all there.'));
}

/** Runs the jobs that the other features' data has queued, which fills the inboxes. */
export async function seedNotifications(seeder: Seeder): Promise<void> {
  await seedReplies(seeder);

  let hasRunJob = true;
  while (hasRunJob) {
    hasRunJob = await runNextJob(seeder.createActorContext('alex'), jobHandlers);
  }

  for (const username of seeder.getAudience([])) {
    await markAllNotificationsRead(seeder.createActorContext(username, LAST_INBOX_VISIT_DAY_OFFSET));
  }
  await seeder.runAs('sam', 0, (context) =>
    updateNotificationSettings(context, {
      topics: [{ topic: 'raffle', isEnabled: false }],
      quietHours: { isEnabled: true, startTime: '21:30', endTime: '07:00' },
    }),
  );
}
