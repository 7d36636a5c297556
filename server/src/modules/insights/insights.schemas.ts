import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { tagSchema } from '../tags/tags.schemas.ts';

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;

export const overviewQuerySchema = z.object({
  dayCount: z.enum(['7', '30', '90']).default('30').transform(Number),
});

const dailyTotalsSchema = z
  .object({
    date: z.string(),
    activeMemberCount: z.int(),
    issuedPoints: z.int(),
    spentPoints: z.int(),
    certificateCount: z.int(),
  })
  .meta({ id: 'DailyTotals' });
export type DailyTotals = z.output<typeof dailyTotalsSchema>;

const tagReachTotalsSchema = z
  .object({
    ...tagSchema.shape,
    memberCount: z.int(),
    reachedMemberCount: z.int().meta({ description: 'Members who saw at least one new post in the period.' }),
  })
  .meta({ id: 'TagReachTotals' });
export type TagReachTotals = z.output<typeof tagReachTotalsSchema>;

export const overviewSchema = z
  .object({
    computedAt: z.date().nullable().meta({ description: 'Null, with all figures 0, until the job has run.' }),
    memberCount: z.int().meta({ description: 'Everyone who is not deactivated.' }),
    activeMemberCount: z.int().meta({ description: 'Those of them who used the app in the period.' }),
    certificateCount: z.int(),
    previousCertificateCount: z.int().meta({ description: 'For the equally long period before this one.' }),
    issuedPoints: z.int().meta({ description: 'Awards and adjustments, less reversals.' }),
    spentPoints: z.int().meta({ description: 'Redemptions, less refunds.' }),
    days: z.array(dailyTotalsSchema).meta({ description: 'One per date of the period, ending today.' }),
    tags: z.array(tagReachTotalsSchema).meta({ description: 'The tags that have members, by name.' }),
  })
  .meta({ id: 'Overview' });
export type Overview = z.output<typeof overviewSchema>;

export const adminTasksSchema = z
  .object({
    setup: z.object({ hasTags: z.boolean(), hasInvitedMembers: z.boolean(), hasPublishedPost: z.boolean() }),
    pendingRedemptionCount: z.int(),
    approvedRedemptionCount: z.int(),
    oldestPendingRedemptionAt: z.date().nullable(),
    reportedCommentCount: z.int(),
    outOfStockItemCount: z.int(),
    neverSignedInCount: z.int(),
    mustReads: z
      .array(z.object({ postId: idSchema, title: z.string(), unconfirmedCount: z.int() }))
      .meta({ description: "The newest must-read posts that lacked confirmations at the job's last run." }),
  })
  .meta({ id: 'AdminTasks' });
export type AdminTasks = z.output<typeof adminTasksSchema>;
