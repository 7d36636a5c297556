import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { commentSchema } from '../posts/comments.schemas.ts';

const reportReasonSchema = z
  .enum(['harassment', 'inappropriate', 'confidential', 'spam', 'other'])
  .meta({ id: 'ReportReason' });
export type ReportReason = z.output<typeof reportReasonSchema>;

export const reportCommentSchema = z.strictObject({ reason: reportReasonSchema });

/** It names no reporter, because the comment's author may be an admin who reads the queue. */
export const reportedCommentSchema = z
  .object({
    id: idSchema.meta({ description: "The comment's id." }),
    comment: commentSchema,
    postTitle: z.string().nullable().meta({ description: "The post's title, or the start of its text." }),
    reasons: z.array(z.object({ reason: reportReasonSchema, reportCount: z.int() })),
    firstReportedAt: z.date(),
  })
  .meta({ id: 'ReportedComment' });
export type ReportedComment = z.output<typeof reportedCommentSchema>;
