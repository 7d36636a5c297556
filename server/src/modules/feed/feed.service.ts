import type { ActorContext } from '../../context.ts';
import { buildPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { getVisiblePosts } from '../posts/posts.service.ts';
import { selectFeedEntries } from './feed.repository.ts';
import type { FeedItem } from './feed.schemas.ts';

/** The index only chooses and orders the ids. Loading the items applies the visibility predicate. */
export async function getFeedPage(context: ActorContext, query: InstantPageQuery): Promise<Page<FeedItem>> {
  const entries = await selectFeedEntries(context.database, context.actor, query);
  const page = buildPage(entries, query.limit, (entry) => [entry.publishedAt, entry.id]);
  const ids = page.items.map((entry) => entry.id);

  const items = await getVisiblePosts(context, ids);
  return {
    ...page,
    items: items.toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id)),
  };
}
