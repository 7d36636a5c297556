import { z } from 'zod';
import { idSchema, titleSchema } from '../../lib/schemas.ts';

const tagDimensionSchema = z.enum(['sector', 'region', 'role', 'project']).meta({ id: 'TagDimension' });

export const tagSchema = z
  .object({ id: idSchema, name: z.string(), dimension: tagDimensionSchema })
  .meta({ id: 'Tag' });
export type Tag = z.output<typeof tagSchema>;

export const adminTagSchema = z
  .object({ ...tagSchema.shape, memberCount: z.int(), isUsedByContent: z.boolean() })
  .meta({ id: 'AdminTag' });
export type AdminTag = z.output<typeof adminTagSchema>;

export const createTagSchema = z.strictObject({ name: titleSchema, dimension: tagDimensionSchema });
export type CreateTagInput = z.output<typeof createTagSchema>;

export const updateTagSchema = createTagSchema.partial();
export type UpdateTagInput = z.output<typeof updateTagSchema>;
