import { z } from 'zod';
import { definePageQuery, instantPageQuerySchema } from '../../http/pagination.ts';
import { defineIdList, idSchema, titleSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { audienceFields, createAudienceFields, updateAudienceFields } from '../content/content.schemas.ts';
import { mediaSchema } from '../media/media.schemas.ts';

const fileItemKindSchema = z.enum(['document', 'gallery']).meta({ id: 'FileItemKind' });
export type FileItemKind = z.output<typeof fileItemKindSchema>;

export const fileItemSchema = z
  .object({
    id: idSchema,
    kind: fileItemKindSchema,
    title: z.string(),
    directoryName: z.string(),
    media: z.array(mediaSchema).meta({ description: "In a list: only a gallery's first three images." }),
    urls: z.array(z.string()).meta({ description: 'The `url` of each element of `media`.' }),
    fileCount: z.int(),
    fileName: z.string().meta({ description: 'The name under which the first file was uploaded.' }),
    mimeType: z.string().meta({ description: 'The type of the first file.' }),
    sizeBytes: z.int().meta({ description: 'The size of all files.' }),
    uploadedAt: z.date().meta({ description: 'When a file was last added or replaced.' }),
    ...audienceFields,
  })
  .meta({ id: 'FileItem' });
export type FileItem = z.output<typeof fileItemSchema>;

export const fileDirectorySchema = z
  .object({ name: z.string(), itemCount: z.int() })
  .meta({ id: 'FileDirectory' });
export type FileDirectory = z.output<typeof fileDirectorySchema>;

export const recentFileItemsSchema = z
  .object({ documents: z.array(fileItemSchema), galleries: z.array(fileItemSchema) })
  .meta({ id: 'RecentFileItems' });
export type RecentFileItems = z.output<typeof recentFileItemsSchema>;

export const fileDirectoriesQuerySchema = definePageQuery(z.tuple([z.string()]));
export type FileDirectoriesQuery = z.output<typeof fileDirectoriesQuerySchema>;

export const fileItemsQuerySchema = instantPageQuerySchema.extend({
  directoryName: z.string().trim().optional().meta({ description: 'Absent or empty: every directory.' }),
  kind: fileItemKindSchema.optional(),
});
export type FileItemsQuery = z.output<typeof fileItemsQuerySchema>;

const editableFields = {
  title: titleSchema,
  directoryName: titleSchema,
  fileIds: defineIdList(LIMITS.galleryImageCount),
};

export const createFileItemSchema = z.strictObject({
  ...editableFields,
  ...createAudienceFields,
  kind: fileItemKindSchema,
});
export type CreateFileItemInput = z.output<typeof createFileItemSchema>;

export const updateFileItemSchema = z.strictObject({ ...editableFields, ...updateAudienceFields }).partial();
export type UpdateFileItemInput = z.output<typeof updateFileItemSchema>;

export const renameFileDirectorySchema = z.strictObject({ name: titleSchema, newName: titleSchema });
export type RenameFileDirectoryInput = z.output<typeof renameFileDirectorySchema>;
