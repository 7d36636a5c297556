import type { ActorContext } from '../../context.ts';
import { buildPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { presentMemberAudience } from '../content/content.presenter.ts';
import { presentPoll } from '../polls/polls.presenter.ts';
import { presentPost } from '../posts/posts.service.ts';
import { loadFeedItems, selectFeedEntries, type FeedEntryRow, type FeedItemRow } from './feed.repository.ts';
import type { FeedItem } from './feed.schemas.ts';

function presentFeedItem(context: ActorContext, row: FeedItemRow, entry: FeedEntryRow): FeedItem {
  return row.kind === 'poll'
    ? presentPoll(context, row, entry)
    : presentPost(context, row, entry, presentMemberAudience(context.actor, row));
}

/** The index only chooses a page's entries. The visibility predicate decides which of them the member gets. */
export async function getFeedPage(context: ActorContext, query: InstantPageQuery): Promise<Page<FeedItem>> {
  const entries = await selectFeedEntries(context.database, context.actor, query, context.now);
  const page = buildPage(entries, query.limit, (entry) => [entry.publishedAt, entry.id]);
  const visibleEntries = page.items.filter((entry) => entry.isVisible);
  const rows = await loadFeedItems(
    context.database,
    visibleEntries.map((entry) => entry.id),
  );

  const items: FeedItem[] = [];
  for (const [index, entry] of visibleEntries.entries()) {
    const row = rows[index];
    if (row?.version !== entry.version) {
      // The item was edited or deleted between the two statements, so its visibility is no longer known.
      return getFeedPage(context, query);
    }
    items.push(presentFeedItem(context, row, entry));
  }
  return { items, nextCursor: page.nextCursor };
}
