import { z } from 'zod';
import { defineText, idSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { personSchema } from '../members/person.ts';
import { pointsChangeFields } from '../points/ledger.schemas.ts';

export const commentSchema = z
  .object({
    id: idSchema,
    postId: idSchema,
    userId: idSchema,
    author: personSchema,
    text: z.string(),
    createdAt: z.date(),
    deleted: z.boolean(),
  })
  .meta({ id: 'Comment' });
export type Comment = z.output<typeof commentSchema>;

export const createCommentSchema = z.strictObject({ text: defineText(LIMITS.commentLength) });

export const commentResultSchema = z
  .object({
    ...commentSchema.shape,
    commentCount: z.int().meta({ description: "The post's count after the change." }),
    ...pointsChangeFields,
  })
  .meta({ id: 'CommentResult' });
export type CommentResult = z.output<typeof commentResultSchema>;
