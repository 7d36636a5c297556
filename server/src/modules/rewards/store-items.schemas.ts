import { z } from 'zod';
import { definePageQuery } from '../../http/pagination.ts';
import { defineText, idSchema, titleSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { mediaSchema } from '../media/media.schemas.ts';

export const storeItemSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string(),
    image: mediaSchema.nullable(),
    imageUrl: z.string().nullable(),
    cost: z.int(),
    stock: z.int(),
    active: z.boolean(),
    isEmployeesOnly: z.boolean(),
  })
  .meta({ id: 'StoreItem' });
export type StoreItem = z.output<typeof storeItemSchema>;

export const adminStoreItemSchema = z
  .object({ ...storeItemSchema.shape, hasRedemptions: z.boolean() })
  .meta({ id: 'AdminStoreItem' });
export type AdminStoreItem = z.output<typeof adminStoreItemSchema>;

export const storeItemsQuerySchema = z.object({
  ...definePageQuery(z.tuple([z.int(), idSchema])).shape,
  maxCost: z.coerce.number().int().optional(),
});
export type StoreItemsQuery = z.output<typeof storeItemsQuerySchema>;

export const costSchema = z.int().min(1).max(LIMITS.pointAmount);

const storeItemFields = {
  name: titleSchema,
  description: defineText(LIMITS.descriptionLength, 0),
  imageFileId: idSchema.nullable(),
  cost: costSchema,
  stock: z.int().min(0).max(LIMITS.stockCount),
  active: z.boolean(),
  isEmployeesOnly: z.boolean(),
};

export const createStoreItemSchema = z.strictObject({
  ...storeItemFields,
  imageFileId: storeItemFields.imageFileId.optional(),
  isEmployeesOnly: storeItemFields.isEmployeesOnly.default(false),
});
export type CreateStoreItemInput = z.output<typeof createStoreItemSchema>;

export const updateStoreItemSchema = z
  .strictObject({
    ...storeItemFields,
    expectedStock: z
      .int()
      .meta({ description: 'The stock that the editor saw. The edit gets a 409 if it has changed since.' }),
  })
  .partial();
export type UpdateStoreItemInput = z.output<typeof updateStoreItemSchema>;
