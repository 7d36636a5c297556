import { z } from 'zod';
import { namePageQuerySchema } from '../../http/pagination.ts';
import { idSchema, instantSchema, tagIdsSchema, userKindSchema } from '../../lib/schemas.ts';
import { personSchema } from '../members/person.ts';

export type ContentKind = 'post' | 'poll' | 'raffle' | 'course' | 'event' | 'file_item';

export const contentStatusSchema = z.enum(['draft', 'published', 'archived']).meta({ id: 'ContentStatus' });
export type ContentStatus = z.output<typeof contentStatusSchema>;

export const feedStatusFilterSchema = z.enum([...contentStatusSchema.options, 'scheduled']);
export type FeedStatusFilter = z.output<typeof feedStatusFilterSchema>;

export const scheduleSchema = z
  .object({ publishAt: z.date(), shouldNotify: z.boolean() })
  .meta({ id: 'Schedule' });
export type Schedule = z.output<typeof scheduleSchema>;

export const scheduleFields = {
  scheduledAt: instantSchema
    .nullable()
    .optional()
    .meta({ description: 'Keeps the item a draft until this time, then publishes it. null cancels that.' }),
};

/** The audience in a response. For a member, `tagIds` holds only the tags that they have themselves. */
export const audienceFields = { tagIds: z.array(idSchema), isEmployeesOnly: z.boolean() };

export const createAudienceFields = {
  tagIds: tagIdsSchema.default([]),
  isEmployeesOnly: z.boolean().default(false),
};

/** Without defaults: an edit that omits `tagIds` must not open the item to everyone. */
export const updateAudienceFields = {
  tagIds: tagIdsSchema.optional(),
  isEmployeesOnly: z.boolean().optional(),
};

export const notificationFields = {
  shouldNotify: z
    .boolean()
    .optional()
    .meta({ description: 'false publishes without notifying the audience.' }),
};

export interface Audience {
  tagIds: string[];
  isEmployeesOnly: boolean;
}

export const audienceQuerySchema = z.object({
  tagIds: z
    .string()
    .default('')
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(tagIdsSchema)
    .meta({ description: 'Comma-separated tag ids. Empty means everyone.' }),
  isEmployeesOnly: z
    .enum(['true', 'false'])
    .optional()
    .transform((text) => text === 'true'),
});

export const audienceMembersQuerySchema = z.object({
  ...audienceQuerySchema.shape,
  ...namePageQuerySchema.shape,
});
export type AudienceMembersQuery = z.output<typeof audienceMembersQuerySchema>;

export const audienceSizeSchema = z
  .object({ memberCount: z.int(), partnerCount: z.int() })
  .meta({ id: 'AudienceSize' });
export type AudienceSize = z.output<typeof audienceSizeSchema>;

export const audienceMemberSchema = z
  .object({ ...personSchema.shape, kind: userKindSchema })
  .meta({ id: 'AudienceMember' });
export type AudienceMember = z.output<typeof audienceMemberSchema>;
