import { z } from 'zod';

export const summarySchema = z
  .object({
    pointBalance: z.int(),
    openRaffleCount: z.int(),
    unreadNotificationCount: z.int(),
    pendingRedemptionCount: z.int().meta({ description: "The admins' queue. 0 for a member." }),
  })
  .meta({ id: 'Summary' });
export type Summary = z.output<typeof summarySchema>;
