import type { Actor } from '../../context.ts';
import { buildCursorCondition, escapeValue, selectRows, type Database } from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import { EVERYONE_AUDIENCE_KEY } from '../content/content.repository.ts';

interface FeedEntryRow {
  id: string;
  publishedAt: Date;
}

/** Merges one short index range per tag, so the cost depends neither on the page's depth nor on how rare a tag is. */
export function selectFeedEntries(
  database: Database,
  actor: Actor,
  { cursor, limit }: InstantPageQuery,
): Promise<FeedEntryRow[]> {
  const ranges = [EVERYONE_AUDIENCE_KEY, ...actor.tagIds].map(
    (audienceKey) => `(SELECT content_id AS id, published_at AS publishedAt FROM feed_entries
      WHERE audience_key = ${escapeValue(audienceKey)}
        AND ${actor.kind === 'partner' ? 'NOT is_employees_only' : 'TRUE'}
        AND ${buildCursorCondition(['published_at', 'content_id'], 'DESC', cursor)}
      ORDER BY published_at DESC, content_id DESC LIMIT ${limit + 1})`,
  );
  return selectRows<FeedEntryRow>(
    database,
    `${ranges.join(' UNION ')} ORDER BY publishedAt DESC, id DESC LIMIT ${limit + 1}`,
  );
}
