import { memo } from 'react';
import { PollCard } from '@/features/polls/components/PollCard';
import { PostCard } from '@/features/posts/components/PostCard';
import type { FeedItem } from '../feed-cache';

/** Memoised, so that a change to one item renders only its card. */
export const FeedCard = memo(function FeedCard({ item }: { item: FeedItem }) {
  return item.kind === 'post' ? <PostCard post={item} /> : <PollCard key={item.id} poll={item} />;
});
