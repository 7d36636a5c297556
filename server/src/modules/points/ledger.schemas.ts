import { z } from 'zod';

export const awardReasonSchema = z
  .enum(['like', 'comment', 'poll', 'raffle_entry', 'lesson', 'course'])
  .meta({ id: 'AwardReason' });
export type AwardReason = z.output<typeof awardReasonSchema>;

export const pointReasonSchema = z
  .enum([...awardReasonSchema.options, 'redemption', 'refund', 'admin'])
  .meta({ id: 'PointReason' });
export type PointReason = z.output<typeof pointReasonSchema>;

/** Part of the response of every write that can change the caller's points. */
export const pointsChangeFields = { pointsDelta: z.int(), pointBalance: z.int() };

export interface PointsChange {
  pointsDelta: number;
  pointBalance: number;
}
