import { z } from 'zod';
import { instantPageQuerySchema } from '../../http/pagination.ts';
import { defineNullableText, idSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { mediaSchema } from '../media/media.schemas.ts';
import { personSchema } from '../members/person.ts';
import { pointsChangeFields } from '../points/ledger.schemas.ts';
import { costSchema } from './store-items.schemas.ts';

/** In the order in which a redemption can have them. */
export const redemptionStatusSchema = z
  .enum(['pending', 'approved', 'delivered', 'rejected'])
  .meta({ id: 'RedemptionStatus' });
export type RedemptionStatus = z.output<typeof redemptionStatusSchema>;

const redemptionEventSchema = z
  .object({
    status: redemptionStatusSchema,
    actorName: z.string(),
    note: z.string().nullable().meta({ description: "The admin's note on this step." }),
    createdAt: z.date(),
  })
  .meta({ id: 'RedemptionEvent' });

export const redemptionSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    itemId: idSchema,
    itemName: z.string(),
    itemImage: mediaSchema.nullable(),
    cost: z.int().meta({ description: 'The points paid, which a rejection returns.' }),
    status: redemptionStatusSchema,
    memberNote: z.string().nullable(),
    note: z.string().nullable().meta({ description: "The admin's latest note." }),
    timeline: z.array(redemptionEventSchema),
    createdAt: z.date(),
  })
  .meta({ id: 'Redemption' });
export type Redemption = z.output<typeof redemptionSchema>;

export const redemptionResultSchema = z
  .object({ ...redemptionSchema.shape, ...pointsChangeFields })
  .meta({ id: 'RedemptionResult' });
export type RedemptionResult = z.output<typeof redemptionResultSchema>;

export const adminRedemptionSchema = z
  .object({
    ...redemptionSchema.shape,
    member: z.object({
      ...personSchema.shape,
      email: z.string().nullable().meta({ description: 'Null once the account is deleted.' }),
      phone: z.string().nullable(),
      active: z.boolean(),
    }),
  })
  .meta({ id: 'AdminRedemption' });
export type AdminRedemption = z.output<typeof adminRedemptionSchema>;

export const rejectionResultSchema = z
  .object({ ...adminRedemptionSchema.shape, ...pointsChangeFields })
  .meta({ id: 'RejectionResult' });
export type RejectionResult = z.output<typeof rejectionResultSchema>;

const noteSchema = defineNullableText(LIMITS.noteLength).optional();

export const createRedemptionSchema = z.strictObject({
  itemId: idSchema,
  expectedCost: costSchema,
  memberNote: noteSchema,
});
export type CreateRedemptionInput = z.output<typeof createRedemptionSchema>;

export const reviewRedemptionSchema = z.strictObject({ note: noteSchema });
export type ReviewRedemptionInput = z.output<typeof reviewRedemptionSchema>;

export const adminRedemptionsQuerySchema = z.object({
  ...instantPageQuerySchema.shape,
  status: z
    .enum([...redemptionStatusSchema.options, 'closed'])
    .optional()
    .meta({ description: '`closed` lists delivered and rejected redemptions, the last closed first.' }),
});
export type AdminRedemptionsQuery = z.output<typeof adminRedemptionsQuerySchema>;
