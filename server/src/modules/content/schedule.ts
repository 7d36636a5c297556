import { z } from 'zod';
import { InvalidInputError } from '../../http/errors.ts';
import { assertFutureInstant } from '../../http/future-instant.ts';
import { defineJobType } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import type { ContentStatus } from './content.schemas.ts';

const scheduledItemSchema = z.object({ kind: z.enum(['post', 'poll']), contentId: idSchema });
export type ScheduledItem = z.output<typeof scheduledItemSchema>;

export const publishScheduledJobType = defineJobType('publish_scheduled_item', scheduledItemSchema);

/** Returns an item's `scheduledAt` after a change. Publishing or archiving it by hand cancels its schedule. */
export function resolveScheduledAt(
  item: { scheduledAt: Date | null; publishedAt: Date | null },
  { status, scheduledAt }: { status?: ContentStatus; scheduledAt?: Date | null },
  now: Date,
): Date | null {
  if (scheduledAt === undefined) {
    return status === 'published' || status === 'archived' ? null : item.scheduledAt;
  }
  if (scheduledAt !== null) {
    if (item.publishedAt !== null || status === 'archived') {
      throw new InvalidInputError(
        { scheduledAt: 'must be null for an item that has been published or gets status archived' },
        'not_schedulable',
      );
    }
    assertFutureInstant('scheduledAt', scheduledAt, now);
  }
  return scheduledAt;
}
