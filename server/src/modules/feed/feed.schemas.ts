import { z } from 'zod';
import { postSchema } from '../posts/posts.schemas.ts';

export const feedItemSchema = z.discriminatedUnion('kind', [postSchema]).meta({ id: 'FeedItem' });
export type FeedItem = z.output<typeof feedItemSchema>;
