import { z } from 'zod';
import { pinnedPostSchema } from '../reach/reach.schemas.ts';

export const summarySchema = z
  .object({
    pointBalance: z.int(),
    openRaffleCount: z.int(),
    mustReadCount: z.int().meta({ description: 'The must-read posts that the member has not confirmed.' }),
    pinnedPosts: z.array(pinnedPostSchema),
    unreadNotificationCount: z.int(),
    pendingRedemptionCount: z.int().meta({ description: "The admins' queue. 0 for a member." }),
    reportedCommentCount: z.int().meta({ description: 'The moderation queue. 0 for a member.' }),
  })
  .meta({ id: 'Summary' });
export type Summary = z.output<typeof summarySchema>;
