import { z } from 'zod';
import { defineText, idSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { awardReasonSchema, pointReasonSchema, pointsChangeFields } from './ledger.schemas.ts';

export const pointEntrySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    amount: z.int(),
    reason: pointReasonSchema,
    refId: idSchema.nullable(),
    isReversal: z.boolean(),
    description: z
      .string()
      .nullable()
      .meta({ description: "The item's title at the time, or the note of an adjustment." }),
    createdAt: z.date(),
  })
  .meta({ id: 'PointEntry' });
export type PointEntry = z.output<typeof pointEntrySchema>;

export const pointRuleSchema = z
  .object({ reason: awardReasonSchema, amount: z.int(), dailyCap: z.int().nullable() })
  .meta({ id: 'PointRule' });
export type PointRule = z.output<typeof pointRuleSchema>;

export const memberPointRuleSchema = z
  .object({
    ...pointRuleSchema.shape,
    remainingCount: z
      .int()
      .nullable()
      .meta({ description: 'The actions that still earn points today. Null without a daily cap.' }),
  })
  .meta({ id: 'MemberPointRule' });
export type MemberPointRule = z.output<typeof memberPointRuleSchema>;

export const pointRuleParamsSchema = z.object({ reason: awardReasonSchema });

export const updatePointRuleSchema = z.strictObject({
  amount: z.int().min(0).max(LIMITS.pointAmount),
  dailyCap: z.int().min(1).max(LIMITS.pointAmount).nullable(),
});

export const createPointAdjustmentSchema = z.strictObject({
  amount: z
    .int()
    .min(-LIMITS.pointAmount)
    .max(LIMITS.pointAmount)
    .refine((amount) => amount !== 0, 'expected an amount other than 0'),
  note: defineText(LIMITS.noteLength),
});
export type CreatePointAdjustmentInput = z.output<typeof createPointAdjustmentSchema>;

export const pointAdjustmentSchema = z
  .object({
    ...pointEntrySchema.shape,
    ...pointsChangeFields,
    memberPointBalance: z
      .int()
      .meta({ description: "The adjusted member's balance. `pointBalance` is the caller's." }),
  })
  .meta({ id: 'PointAdjustment' });
export type PointAdjustment = z.output<typeof pointAdjustmentSchema>;
