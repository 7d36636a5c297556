import type { ActorContext } from '../../context.ts';
import { buildPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { getVisiblePolls } from '../polls/polls.service.ts';
import { getVisiblePosts } from '../posts/posts.service.ts';
import { selectFeedEntries } from './feed.repository.ts';
import type { FeedItem } from './feed.schemas.ts';

/** The index only chooses and orders the ids. Loading the items applies the visibility predicate. */
export async function getFeedPage(context: ActorContext, query: InstantPageQuery): Promise<Page<FeedItem>> {
  const entries = await selectFeedEntries(context.database, context.actor, query);
  const page = buildPage(entries, query.limit, (entry) => [entry.publishedAt, entry.id]);
  const ids = page.items.map((entry) => entry.id);

  const posts = await getVisiblePosts(context, ids);
  const remainingIds = ids.filter((id) => !posts.some((post) => post.id === id));
  const polls = remainingIds.length > 0 ? await getVisiblePolls(context, remainingIds) : [];
  return {
    ...page,
    items: [...posts, ...polls].sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id)),
  };
}
