import { z } from 'zod';
import { definePageQuery } from '../../http/pagination.ts';
import { defineIdList, defineText, idSchema, roleSchema, userKindSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { personSchema } from '../members/person.ts';
import { tagSchema } from '../tags/tags.schemas.ts';

const MAX_FILE_NAME_LENGTH = 255;

export const TAG_DIMENSIONS = tagSchema.shape.dimension.options;
export type TagDimension = (typeof TAG_DIMENSIONS)[number];

export const columnSchema = z
  .enum(['email', 'name', 'firstName', 'lastName', 'kind', 'phone', 'birthday', ...TAG_DIMENSIONS])
  .meta({ id: 'ImportColumn' });
export type Column = z.output<typeof columnSchema>;

const dateOrderSchema = z.enum(['day_first', 'month_first']).meta({ id: 'DateOrder' });
export type DateOrder = z.output<typeof dateOrderSchema>;

const outcomeSchema = z.enum(['create', 'update', 'unchanged', 'invalid']).meta({ id: 'ImportOutcome' });
export type Outcome = z.output<typeof outcomeSchema>;

const tagNameSchema = tagSchema.omit({ id: true }).meta({ id: 'TagName' });
export type TagName = z.output<typeof tagNameSchema>;

const birthdaySchema = z.object({ day: z.int(), month: z.int() });
export type Birthday = z.output<typeof birthdaySchema>;

const problemSchema = z
  .object({
    code: z.enum([
      'missing_email',
      'invalid_email',
      'duplicate_email',
      'missing_name',
      'long_name',
      'invalid_kind',
      'invalid_phone',
      'invalid_birthday',
      'numeric_birthday',
      'impossible_birthday',
      'long_tag',
      'too_many_tags',
      'garbled_text',
      'extra_cells',
      'unclosed_quote',
    ]),
    value: z.string().optional().meta({ description: 'An excerpt of the refused value.' }),
    otherLineNumber: z.int().optional().meta({ description: 'For `duplicate_email`.' }),
  })
  .meta({ id: 'ImportProblem' });
export type Problem = z.output<typeof problemSchema>;

function defineChange<Value extends z.ZodType>(valueSchema: Value) {
  return z.object({ from: valueSchema.nullable(), to: valueSchema }).optional();
}

const changesSchema = z
  .object({
    name: defineChange(z.string()),
    kind: defineChange(z.enum(userKindSchema.options)),
    phone: defineChange(z.string()),
    birthday: defineChange(birthdaySchema),
    addedTags: z.array(tagNameSchema),
    removedTags: z.array(tagSchema),
  })
  .meta({ id: 'ImportChanges' });
export type Changes = z.output<typeof changesSchema>;

export const importRowSchema = z
  .object({
    id: z.string(),
    lineNumber: z.int(),
    outcome: outcomeSchema,
    email: z.string().nullable(),
    name: z.string().nullable(),
    isDeactivated: z.boolean().meta({ description: 'A deactivated account is left alone.' }),
    changes: changesSchema,
    problems: z.array(problemSchema),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.output<typeof importRowSchema>;

const previewSchema = z
  .object({
    columns: z.array(columnSchema),
    ignoredHeaders: z.array(z.string()),
    ambiguousDate: z
      .object({ first: z.int(), second: z.int() })
      .nullable()
      .meta({ description: 'The two numbers of the first birthday that is valid in both orders.' }),
    dateOrder: dateOrderSchema
      .nullable()
      .meta({ description: 'With an `ambiguousDate`, it must be set before the import is confirmed.' }),
    rowCounts: z.object({ create: z.int(), update: z.int(), unchanged: z.int(), invalid: z.int() }),
    deactivatedRowCount: z.int().meta({ description: 'Among the unchanged rows.' }),
    missingMemberCount: z.int(),
    newTags: z.array(tagNameSchema),
  })
  .meta({ id: 'ImportPreview' });
export type Preview = z.output<typeof previewSchema>;

export const memberImportSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    status: z.enum(['preview', 'applying', 'completed']),
    preview: previewSchema,
    totalStepCount: z.int().meta({ description: 'The accounts to create, change or deactivate.' }),
    completedStepCount: z.int(),
    createdCount: z.int(),
    updatedCount: z.int(),
    deactivatedCount: z.int(),
    uninvitedCount: z.int().meta({ description: 'Among the accounts that this import created.' }),
    invitationsPerMinute: z.int(),
    lastInvitationAt: z.date().nullable().meta({ description: 'When the last queued invitation is due.' }),
    expiresAt: z.date().nullable().meta({ description: 'When the rows are deleted. Null once they are.' }),
    createdAt: z.date(),
  })
  .meta({ id: 'MemberImport' });
export type MemberImport = z.output<typeof memberImportSchema>;

export const missingMemberSchema = z
  .object({ ...personSchema.shape, email: z.string(), kind: userKindSchema, role: roleSchema })
  .meta({ id: 'MissingMember' });
export type MissingMember = z.output<typeof missingMemberSchema>;

export const createImportSchema = z.strictObject({
  fileName: defineText(MAX_FILE_NAME_LENGTH),
  sizeBytes: z.int().min(0),
});
export type CreateImportInput = z.output<typeof createImportSchema>;

export const importUploadSchema = z
  .object({ id: idSchema, uploadUrl: z.string() })
  .meta({ id: 'ImportUpload' });

export const updateImportSchema = z.strictObject({ dateOrder: dateOrderSchema });

export const confirmImportSchema = z.strictObject({
  deactivateUserIds: defineIdList(LIMITS.importRowCount).default([]),
});

export const importRowsQuerySchema = definePageQuery(z.tuple([z.int()])).extend({
  outcome: outcomeSchema.optional(),
});
export type ImportRowsQuery = z.output<typeof importRowsQuerySchema>;
