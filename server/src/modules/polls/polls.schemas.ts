import { z } from 'zod';
import { instantPageQuerySchema } from '../../http/pagination.ts';
import { idSchema, instantSchema, titleSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import {
  audienceFields,
  contentStatusSchema,
  createAudienceFields,
  feedStatusFilterSchema,
  notificationFields,
  scheduleFields,
  scheduleSchema,
  updateAudienceFields,
} from '../content/content.schemas.ts';
import { pointsChangeFields } from '../points/ledger.schemas.ts';

const resultCountSchema = z
  .int()
  .optional()
  .meta({ description: 'For a member: absent until they have voted or the poll has closed.' });

const pollOptionSchema = z
  .object({ id: idSchema, label: z.string(), votes: resultCountSchema, percent: resultCountSchema })
  .meta({ id: 'PollOption' });

const pollFields = {
  kind: z.literal('poll'),
  id: idSchema,
  status: contentStatusSchema,
  question: z.string(),
  options: z.array(pollOptionSchema),
  closesAt: z.date(),
  isClosed: z.boolean(),
  ...audienceFields,
  publishedAt: z.date().nullable(),
  createdAt: z.date(),
};

export const pollSchema = z
  .object({
    ...pollFields,
    voteCount: resultCountSchema,
    votedOptionId: idSchema.nullable().meta({ description: "The caller's own choice." }),
    votePoints: z.int().meta({ description: 'What a vote would earn the caller now.' }),
  })
  .meta({ id: 'Poll' });
export type Poll = z.output<typeof pollSchema>;

export const adminPollSchema = z
  .object({ ...pollFields, voteCount: z.int(), schedule: scheduleSchema.nullable() })
  .meta({ id: 'AdminPoll' });
export type AdminPoll = z.output<typeof adminPollSchema>;

export const voteSchema = z.strictObject({ optionId: idSchema });

export const voteResultSchema = z
  .object({ ...pollSchema.shape, ...pointsChangeFields })
  .meta({ id: 'VoteResult' });
export type VoteResult = z.output<typeof voteResultSchema>;

const optionLabelsSchema = z
  .array(titleSchema)
  .min(LIMITS.minPollOptionCount)
  .max(LIMITS.pollOptionCount)
  .refine(
    (labels) => new Set(labels.map((label) => label.toLowerCase())).size === labels.length,
    'expected distinct labels',
  );

export const createPollSchema = z.strictObject({
  question: titleSchema,
  options: optionLabelsSchema,
  closesAt: instantSchema,
  status: contentStatusSchema.default('published'),
  ...createAudienceFields,
  ...scheduleFields,
  ...notificationFields,
});
export type CreatePollInput = z.output<typeof createPollSchema>;

export const updatePollSchema = z.strictObject({
  question: titleSchema.optional(),
  options: optionLabelsSchema.optional(),
  closesAt: instantSchema.optional(),
  status: contentStatusSchema.optional(),
  ...updateAudienceFields,
  ...scheduleFields,
  ...notificationFields,
});
export type UpdatePollInput = z.output<typeof updatePollSchema>;

export const adminPollsQuerySchema = instantPageQuerySchema.extend({
  status: feedStatusFilterSchema.optional(),
});
export type AdminPollsQuery = z.output<typeof adminPollsQuerySchema>;
