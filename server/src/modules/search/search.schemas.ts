import { z } from 'zod';
import { instantPageQuerySchema } from '../../http/pagination.ts';
import { defineText, idSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { fileItemSchema } from '../files/files.schemas.ts';
import { mediaSchema } from '../media/media.schemas.ts';

export const searchKindSchema = z
  .enum(['post', 'poll', 'course', 'event', 'file_item'])
  .meta({ id: 'SearchKind' });
export type SearchKind = z.output<typeof searchKindSchema>;

const textSegmentSchema = z.object({ text: z.string(), isMatch: z.boolean() }).meta({ id: 'TextSegment' });
export type TextSegment = z.output<typeof textSegmentSchema>;

export const searchResultSchema = z
  .object({
    id: idSchema,
    kind: searchKindSchema,
    title: z.array(textSegmentSchema).meta({ description: 'Empty for a post without a title.' }),
    snippet: z.array(textSegmentSchema).meta({ description: 'The text around the first match.' }),
    authorName: z.string().nullable().meta({ description: 'Set for a post.' }),
    publishedAt: z.date(),
    startsAt: z.date().nullable().meta({ description: 'Set for an event.' }),
    date: z.string().nullable().meta({ description: 'Set for a commemorative date.' }),
    isYearly: z.boolean(),
    thumbnail: mediaSchema.nullable(),
    fileItem: fileItemSchema.nullable().meta({ description: 'Set for kind `file_item`.' }),
  })
  .meta({ id: 'SearchResult' });
export type SearchResult = z.output<typeof searchResultSchema>;

export const searchGroupSchema = z
  .object({ kind: searchKindSchema, items: z.array(searchResultSchema), hasMore: z.boolean() })
  .meta({ id: 'SearchGroup' });
export type SearchGroup = z.output<typeof searchGroupSchema>;

const searchTextSchema = defineText(LIMITS.titleLength).meta({
  description: 'A result contains every word of it, in any order, whatever the case and accents.',
});

export const searchQuerySchema = z.object({ text: searchTextSchema });

export const searchResultsQuerySchema = instantPageQuerySchema.extend({
  text: searchTextSchema,
  kind: searchKindSchema,
});
export type SearchResultsQuery = z.output<typeof searchResultsQuerySchema>;
