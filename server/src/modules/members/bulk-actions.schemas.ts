import { z } from 'zod';
import { defineIdList, idSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';

/** A bulk action covers as many members as an import can create. */
export const MAX_BULK_USER_COUNT = LIMITS.importRowCount;

export const userIdsSchema = z.object({ ids: z.array(idSchema) }).meta({ id: 'UserIds' });

export const bulkActionSchema = z.strictObject({ userIds: defineIdList(MAX_BULK_USER_COUNT) });

export const bulkTagActionSchema = bulkActionSchema.extend({ tagId: idSchema });
export type BulkTagActionInput = z.output<typeof bulkTagActionSchema>;

export const bulkActionResultSchema = z
  .object({
    changedCount: z.int(),
    skippedCount: z.int().meta({ description: 'Members to whom the action did not apply.' }),
  })
  .meta({ id: 'BulkActionResult' });
export type BulkActionResult = z.output<typeof bulkActionResultSchema>;
