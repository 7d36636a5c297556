import { jobHandlers } from '../../src/jobs/handlers.ts';
import { runNextJob } from '../../src/jobs/worker.ts';
import { markAllNotificationsRead } from '../../src/modules/notifications/inbox.service.ts';
import { updateNotificationSettings } from '../../src/modules/notifications/settings.service.ts';
import type { Seeder } from './seeder.ts';

const LAST_INBOX_VISIT_DAY_OFFSET = -2;

/** Runs the jobs that the other features' data has queued, which fills the inboxes. */
export async function seedNotifications(seeder: Seeder): Promise<void> {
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
