import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { reportMembersQuerySchema } from '../courses/report.schemas.ts';
import { usersQuerySchema } from '../members/admin-members.schemas.ts';
import { adminRedemptionsQuerySchema } from '../rewards/redemptions.schemas.ts';

const PAGE_FIELDS = { cursor: true, limit: true } as const;

const sourceSchema = z
  .discriminatedUnion('kind', [
    z.strictObject({ kind: z.literal('members'), filters: usersQuerySchema.omit(PAGE_FIELDS).strict() }),
    z.strictObject({
      kind: z.literal('course_report'),
      courseId: idSchema,
      filters: reportMembersQuerySchema.omit(PAGE_FIELDS).strict(),
    }),
    z.strictObject({
      kind: z.literal('confirmations'),
      postId: idSchema,
      filters: z.strictObject({ tagId: idSchema.optional() }),
    }),
    z.strictObject({
      kind: z.literal('redemptions'),
      filters: adminRedemptionsQuerySchema.omit(PAGE_FIELDS).strict(),
    }),
    z.strictObject({ kind: z.literal('import_template') }),
  ])
  .meta({ id: 'ExportSource', description: "`filters` holds the query parameters of the source's list." });
export type ExportSource = z.output<typeof sourceSchema>;
export type SourceOfKind<Kind> = Extract<ExportSource, { kind: Kind }>;

export const createExportSchema = z.strictObject({
  source: sourceSchema,
  delimiter: z
    .enum([',', ';'])
    .default(',')
    .meta({ description: 'Excel expects a semicolon where the decimal separator is a comma.' }),
});
export type CreateExportInput = z.output<typeof createExportSchema>;

export const exportLinkSchema = z
  .object({ url: z.string(), fileName: z.string(), expiresAt: z.date() })
  .meta({ id: 'ExportLink' });
export type ExportLink = z.output<typeof exportLinkSchema>;
