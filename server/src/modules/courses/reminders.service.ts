import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { addMilliseconds, DAY_MS } from '../../lib/time.ts';
import { lockUsers } from '../members/members.repository.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import {
  insertReminderIfDue,
  selectCourseIdsWithDueDate,
  selectUnremindedMembers,
} from './reminders.repository.ts';

const REMINDER_LEAD_TIME_MS = 3 * DAY_MS;

/** Reminds each member once per unfinished course, three days before their due date. */
export async function queueDueDateReminders(context: Context): Promise<void> {
  const window = { start: context.now, end: addMilliseconds(context.now, REMINDER_LEAD_TIME_MS) };
  for (const courseId of await selectCourseIdsWithDueDate(context.database)) {
    for (const key of await selectUnremindedMembers(context.database, courseId, window)) {
      await runTransaction(context, async (transactionContext) => {
        await lockUsers(transactionContext.database, [key.userId]);
        if (await insertReminderIfDue(transactionContext.database, key, window)) {
          await queueNotification(transactionContext, {
            kind: 'course_due',
            contentId: courseId,
            userId: key.userId,
          });
        }
      });
    }
  }
}
