import { z } from 'zod';
import { instantPageQuerySchema } from '../../http/pagination.ts';
import {
  defineIdList,
  defineNullableText,
  defineText,
  httpUrlSchema,
  idSchema,
  instantSchema,
} from '../../lib/schemas.ts';
import { LIMITS } from '../../limits.ts';
import {
  audienceFields,
  contentStatusSchema,
  createAudienceFields,
  feedStatusFilterSchema,
  notificationFields,
  scheduleFields,
  scheduleSchema,
  updateAudienceFields,
} from '../content/content.schemas.ts';
import { mediaSchema } from '../media/media.schemas.ts';
import { personSchema } from '../members/person.ts';
import { pointsChangeFields } from '../points/ledger.schemas.ts';

const postTypeSchema = z.enum(['text', 'photo', 'video', 'carousel', 'link']).meta({ id: 'PostType' });
export type PostType = z.output<typeof postTypeSchema>;

const mustReadSchema = z
  .object({ isUrgent: z.boolean(), isConfirmed: z.boolean(), revision: z.int() })
  .meta({ id: 'MustRead' });

export const postSchema = z
  .object({
    kind: z.literal('post'),
    id: idSchema,
    type: postTypeSchema,
    status: contentStatusSchema,
    title: z.string().nullable(),
    body: z.string(),
    media: z.array(mediaSchema).meta({ description: "For a link post: the card's image, if it has one." }),
    mediaUrls: z.array(z.string()).meta({ description: 'The `url` of each element of `media`.' }),
    linkUrl: z.string().nullable(),
    linkTitle: z.string().nullable(),
    authorId: idSchema,
    author: personSchema,
    ...audienceFields,
    likeCount: z.int(),
    commentCount: z.int(),
    areCommentsEnabled: z.boolean(),
    isLiked: z.boolean(),
    mustRead: mustReadSchema.nullable(),
    pinnedUntil: z.date().nullable().meta({ description: 'Null once the pin has ended.' }),
    schedule: scheduleSchema.nullable(),
    publishedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Post' });
export type Post = z.output<typeof postSchema>;

export const likeResultSchema = z.object({ isLiked: z.boolean(), likeCount: z.int(), ...pointsChangeFields });
export type LikeResult = z.output<typeof likeResultSchema>;

const optionalPostFields = z
  .object({
    title: defineNullableText(LIMITS.titleLength),
    body: defineText(LIMITS.postBodyLength, 0),
    fileIds: defineIdList(LIMITS.carouselImageCount),
    areCommentsEnabled: z.boolean(),
    linkUrl: httpUrlSchema.nullable(),
    linkTitle: defineNullableText(LIMITS.titleLength).meta({
      description: 'When a new link comes without this field, a job fetches its card.',
    }),
    isMustRead: z.boolean(),
    isUrgent: z.boolean().meta({ description: 'The push of an urgent must-read post ignores quiet hours.' }),
    pinnedUntil: instantSchema.nullable(),
    ...scheduleFields,
    ...notificationFields,
  })
  .partial().shape;

export const createPostSchema = z.strictObject({
  ...optionalPostFields,
  ...createAudienceFields,
  type: postTypeSchema,
  status: contentStatusSchema,
});
export type CreatePostInput = z.output<typeof createPostSchema>;

export const updatePostSchema = z.strictObject({
  ...optionalPostFields,
  ...updateAudienceFields,
  type: postTypeSchema.optional(),
  status: contentStatusSchema.optional(),
  shouldAskAgain: z
    .boolean()
    .optional()
    .meta({ description: "true discards a must-read post's confirmations." }),
});
export type UpdatePostInput = z.output<typeof updatePostSchema>;

export const linkCardRequestSchema = z.strictObject({ url: httpUrlSchema });

export const linkCardSchema = z
  .object({ title: z.string().nullable(), image: mediaSchema.nullable() })
  .meta({ id: 'LinkCard' });
export type LinkCard = z.output<typeof linkCardSchema>;

export const adminPostsQuerySchema = instantPageQuerySchema.extend({
  status: feedStatusFilterSchema.optional(),
});
export type AdminPostsQuery = z.output<typeof adminPostsQuerySchema>;
