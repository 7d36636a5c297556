import type { ActorContext } from '../../context.ts';
import { buildPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { presentMemberAudience } from '../content/content.presenter.ts';
import { presentPoll } from '../polls/polls.presenter.ts';
import { presentPost } from '../posts/posts.service.ts';
import { selectFeedRows, type FeedRow } from './feed.repository.ts';
import type { FeedItem } from './feed.schemas.ts';

function compareNewestFirst(first: FeedRow, second: FeedRow): number {
  return second.publishedAt.getTime() - first.publishedAt.getTime() || (first.id < second.id ? 1 : -1);
}

function presentFeedItem(context: ActorContext, row: FeedRow): FeedItem {
  return row.kind === 'poll'
    ? presentPoll(context, row)
    : presentPost(context, row, presentMemberAudience(context.actor, row));
}

/** The index only chooses a page's rows. The visibility predicate decides which of them the member gets. */
export async function getFeedPage(context: ActorContext, query: InstantPageQuery): Promise<Page<FeedItem>> {
  const rows = await selectFeedRows(context.database, context.actor, query, context.now);
  const page = buildPage(rows.sort(compareNewestFirst), query.limit, (row) => [row.publishedAt, row.id]);
  return {
    items: page.items.filter((row) => row.isVisible).map((row) => presentFeedItem(context, row)),
    nextCursor: page.nextCursor,
  };
}
