import { z } from 'zod';
import { namePageQuerySchema } from '../../http/pagination.ts';
import {
  booleanQuerySchema,
  defineText,
  idSchema,
  roleSchema,
  tagIdsSchema,
  titleSchema,
  userKindSchema,
} from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { emailSchema } from './members.schemas.ts';

export const userFiltersSchema = z.object({
  search: defineText(LIMITS.emailLength, 0).optional().meta({ description: 'Part of a name or an address.' }),
  role: roleSchema.optional(),
  kind: userKindSchema.optional(),
  tagId: idSchema.optional(),
  active: booleanQuerySchema.optional(),
  hasSignedIn: booleanQuerySchema.optional(),
});
export type UserFilters = z.output<typeof userFiltersSchema>;

export const usersQuerySchema = z.object({ ...namePageQuerySchema.shape, ...userFiltersSchema.shape });
export type UsersQuery = z.output<typeof usersQuerySchema>;

export const userCountsSchema = z
  .object({
    activeCount: z.int(),
    neverSignedInCount: z.int().meta({ description: 'Among the active members.' }),
    deactivatedCount: z.int(),
  })
  .meta({ id: 'UserCounts' });
export type UserCounts = z.output<typeof userCountsSchema>;

const endDateSchema = z.iso.date().nullable();

export const inviteUserSchema = z.strictObject({
  email: emailSchema,
  name: titleSchema,
  kind: userKindSchema.default('employee'),
  role: roleSchema.default('member'),
  tagIds: tagIdsSchema.default([]),
  endDate: endDateSchema.optional(),
});
export type InviteUserInput = z.output<typeof inviteUserSchema>;

export const updateUserSchema = z
  .strictObject({
    tagIds: tagIdsSchema,
    email: emailSchema,
    name: titleSchema,
    kind: userKindSchema,
    role: roleSchema,
    active: z.boolean().meta({ description: 'Reactivating clears an end date that has passed.' }),
    endDate: endDateSchema,
  })
  .partial();
export type UpdateUserInput = z.output<typeof updateUserSchema>;
