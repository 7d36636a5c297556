import { z } from 'zod';
import { instantPageQuerySchema } from '../../http/pagination.ts';
import { defineNullableText, idSchema, instantSchema, titleSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import {
  audienceFields,
  createAudienceFields,
  notificationFields,
  updateAudienceFields,
} from '../content/content.schemas.ts';
import { mediaSchema } from '../media/media.schemas.ts';
import { personSchema } from '../members/person.ts';
import { pointsChangeFields } from '../points/ledger.schemas.ts';

const raffleStatusSchema = z.enum(['open', 'drawn', 'cancelled']).meta({ id: 'RaffleStatus' });
export type RaffleStatus = z.output<typeof raffleStatusSchema>;

const cancellationReasonSchema = z.enum(['no_entries', 'admin']);
export type CancellationReason = z.output<typeof cancellationReasonSchema>;

const raffleFields = {
  id: idSchema,
  title: z.string(),
  prize: z.string(),
  rules: z.string(),
  image: mediaSchema.nullable(),
  imageUrl: z.string().nullable(),
  status: raffleStatusSchema,
  drawAt: z.date(),
  endedAt: z.date().nullable().meta({ description: 'When the raffle was drawn or cancelled.' }),
  cancellationReason: cancellationReasonSchema.nullable(),
  entryCount: z.int(),
  winner: personSchema.nullable(),
  winnerId: idSchema.nullable(),
  winnerName: z.string().nullable(),
  ...audienceFields,
  createdAt: z.date(),
};

export const raffleSchema = z
  .object({
    ...raffleFields,
    isEntered: z.boolean(),
    isWinner: z.boolean(),
    entryPoints: z.int().meta({ description: 'What an entry would earn the caller now.' }),
  })
  .meta({ id: 'Raffle' });
export type Raffle = z.output<typeof raffleSchema>;

export const adminRaffleSchema = z
  .object({ ...raffleFields, winnerEmail: z.string().nullable(), winnerPhone: z.string().nullable() })
  .meta({ id: 'AdminRaffle' });
export type AdminRaffle = z.output<typeof adminRaffleSchema>;

export const entryResultSchema = z
  .object({ ...raffleSchema.shape, ...pointsChangeFields })
  .meta({ id: 'RaffleEntryResult' });
export type EntryResult = z.output<typeof entryResultSchema>;

export const rafflesQuerySchema = instantPageQuerySchema.extend({
  phase: z.enum(['all', 'open', 'ended']).default('all').meta({
    description:
      '`open` lists the next draw first, `ended` the last drawn or cancelled first, `all` the latest drawAt first.',
  }),
});
export type RafflesQuery = z.output<typeof rafflesQuerySchema>;

const optionalRaffleFields = {
  rules: defineNullableText(LIMITS.descriptionLength)
    .optional()
    .meta({ description: 'null or a blank text selects the default rules.' }),
  imageFileId: idSchema.nullable().optional(),
};

export const createRaffleSchema = z.strictObject({
  title: titleSchema,
  prize: titleSchema,
  drawAt: instantSchema,
  ...optionalRaffleFields,
  ...createAudienceFields,
  ...notificationFields,
});
export type CreateRaffleInput = z.output<typeof createRaffleSchema>;

export const updateRaffleSchema = z.strictObject({
  title: titleSchema.optional(),
  prize: titleSchema.optional(),
  drawAt: instantSchema.optional(),
  ...optionalRaffleFields,
  ...updateAudienceFields,
});
export type UpdateRaffleInput = z.output<typeof updateRaffleSchema>;
