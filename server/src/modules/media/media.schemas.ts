import { z } from 'zod';
import { defineText, idSchema } from '../../lib/schemas.ts';

const fileKindSchema = z.enum(['image', 'video', 'document']);
export type FileKind = z.output<typeof fileKindSchema>;

export const mediaVariantSchema = z.enum(['thumbnail', 'display', 'original']).meta({ id: 'MediaVariant' });
export type MediaVariant = z.output<typeof mediaVariantSchema>;

export const mediaSchema = z
  .object({
    fileId: idSchema,
    url: z.string().meta({ description: 'A signed path. Append `&variant=` to choose a MediaVariant.' }),
    kind: fileKindSchema,
    width: z.int().nullable(),
    height: z.int().nullable(),
    blurhash: z
      .string()
      .nullable()
      .meta({ description: 'Set for an image, and for a video that has a poster.' }),
  })
  .meta({ id: 'Media' });
export type Media = z.output<typeof mediaSchema>;

export const createUploadSchema = z.strictObject({
  fileName: defineText(255),
  mimeType: z
    .string()
    .toLowerCase()
    .max(255)
    .regex(/^[\w.+-]+\/[\w.+-]+$/, 'expected type/subtype'),
  sizeBytes: z.int().min(1),
  posterFileId: idSchema
    .optional()
    .meta({ description: 'For a video: an uploaded image to show before playback.' }),
});
export type CreateUploadInput = z.output<typeof createUploadSchema>;

export const uploadSchema = z.object({ fileId: idSchema, uploadUrl: z.string() });

export const mediaLinkSchema = z.object({ url: z.string(), expiresAt: z.date() });

export const signatureQuerySchema = z.object({
  expires: z.coerce.number().int().meta({ description: 'Unix time in seconds.' }),
  signature: z.string(),
});
export type SignatureQuery = z.output<typeof signatureQuerySchema>;

export const mediaQuerySchema = z.object({
  ...signatureQuerySchema.shape,
  variant: mediaVariantSchema.optional(),
});
