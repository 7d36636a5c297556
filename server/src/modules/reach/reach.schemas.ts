import { z } from 'zod';
import { namePageQuerySchema } from '../../http/pagination.ts';
import { booleanQuerySchema, defineIdList, idSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { personSchema } from '../members/person.ts';
import { tagSchema } from '../tags/tags.schemas.ts';

export const pinnedPostSchema = z
  .object({ id: idSchema, title: z.string(), pinnedUntil: z.date() })
  .meta({ id: 'PinnedPost' });
export type PinnedPost = z.output<typeof pinnedPostSchema>;

export const confirmPostSchema = z.strictObject({
  revision: z.int().optional().meta({
    description: 'The `mustRead.revision` that the member has read. An outdated one gives 409.',
  }),
});

export const postViewsSchema = z.strictObject({
  seenPostIds: defineIdList(LIMITS.lookupIdCount),
  openedPostIds: defineIdList(LIMITS.lookupIdCount),
});
export type PostViewsInput = z.output<typeof postViewsSchema>;

const reachCountsSchema = z
  .object({
    audienceCount: z.int(),
    seenCount: z.int(),
    openedCount: z.int(),
    likeCount: z.int(),
    commentCount: z.int(),
    confirmedCount: z.int(),
  })
  .meta({ id: 'ReachCounts', description: 'Every figure counts only the current audience.' });
export type ReachCounts = z.output<typeof reachCountsSchema>;

const tagReachSchema = z.object({ ...tagSchema.shape, ...reachCountsSchema.shape }).meta({ id: 'TagReach' });

export const postReachSchema = z
  .object({
    total: reachCountsSchema,
    tags: z.array(tagReachSchema).meta({ description: 'Every tag that someone in the audience holds.' }),
    nextReminderAt: z.date().nullable().meta({ description: 'Null while a reminder may be sent.' }),
  })
  .meta({ id: 'PostReach' });
export type PostReach = z.output<typeof postReachSchema>;

export const confirmationsQuerySchema = namePageQuerySchema.extend({
  isConfirmed: booleanQuerySchema,
  tagId: idSchema.optional(),
});
export type ConfirmationsQuery = z.output<typeof confirmationsQuerySchema>;

export const confirmationSchema = z
  .object({ ...personSchema.shape, confirmedAt: z.date().nullable() })
  .meta({ id: 'MustReadConfirmation' });
export type Confirmation = z.output<typeof confirmationSchema>;
