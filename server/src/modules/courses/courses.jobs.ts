import { defineJobHandler, defineRecurringJob } from '../../jobs/job.ts';
import { HOUR_MS } from '../../lib/time.ts';
import { completeFinishedMembers, completeFinishedMembersJobType } from './progress.service.ts';
import { queueDueDateReminders } from './reminders.service.ts';

export const courseJobHandlers = [
  defineJobHandler(completeFinishedMembersJobType, (context, { courseId }) =>
    completeFinishedMembers(context, courseId),
  ),
  defineRecurringJob('queue_due_date_reminders', HOUR_MS, queueDueDateReminders),
];
