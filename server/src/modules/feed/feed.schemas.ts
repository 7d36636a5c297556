import { z } from 'zod';
import { pollSchema } from '../polls/polls.schemas.ts';
import { postSchema } from '../posts/posts.schemas.ts';

export const feedItemSchema = z.discriminatedUnion('kind', [postSchema, pollSchema]).meta({ id: 'FeedItem' });
export type FeedItem = z.output<typeof feedItemSchema>;
