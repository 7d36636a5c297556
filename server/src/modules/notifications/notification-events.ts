import { z } from 'zod';
import type { Context } from '../../context.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';

/** What happened. Recipients and texts are resolved when the job runs, so they follow changes made in between. */
const notificationEventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['post', 'poll', 'raffle', 'course', 'event_moved', 'event_cancelled']),
    contentId: idSchema,
  }),
  z.object({ kind: z.literal('must_read'), contentId: idSchema, isReminder: z.boolean().optional() }),
  z.object({ kind: z.literal('comment'), contentId: idSchema, commentId: idSchema }),
  z.object({ kind: z.enum(['raffle_win', 'course_due']), contentId: idSchema, userId: idSchema }),
  z.object({
    kind: z.enum(['redemption_approved', 'redemption_delivered', 'redemption_rejected']),
    redemptionId: idSchema,
    userId: idSchema,
    itemName: z.string(),
  }),
]);
export type NotificationEvent = z.output<typeof notificationEventSchema>;

export const notifyJobType = defineJobType('notify', notificationEventSchema);

/** Call it in the transaction of the event. */
export function queueNotification(context: Context, event: NotificationEvent): Promise<void> {
  return enqueueJob(context, notifyJobType, event);
}
