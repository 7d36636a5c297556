import type { Actor } from '../../context.ts';
import {
  buildCursorCondition,
  escapeValue,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import { CONTENT_COLUMNS, EVERYONE_AUDIENCE_KEY, SCHEDULE_COLUMNS } from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { buildMemberPollColumns, type MemberPollRow } from '../polls/polls.repository.ts';
import { buildPostColumns, type PostRow } from '../posts/posts.repository.ts';

export type FeedRow = { publishedAt: Date; isVisible: SqlBoolean } & (
  ({ kind: 'post' } & PostRow) | ({ kind: 'poll' } & MemberPollRow)
);

/** Merges one short index range per tag, so the cost depends neither on the page's depth nor on how rare a tag is. */
function buildEntrySelect(actor: Actor, { cursor, limit }: InstantPageQuery): string {
  const order = `ORDER BY published_at DESC, content_id DESC LIMIT ${limit + 1}`;
  const ranges = [EVERYONE_AUDIENCE_KEY, ...actor.tagIds].map(
    (audienceKey) => `(SELECT content_id, published_at FROM feed_entries
      WHERE audience_key = ${escapeValue(audienceKey)}
        AND ${actor.kind === 'partner' ? 'NOT is_employees_only' : 'TRUE'}
        AND ${buildCursorCondition(['published_at', 'content_id'], 'DESC', cursor)}
      ${order})`,
  );
  return `${ranges.join(' UNION ')} ${order}`;
}

/** Returns up to `limit + 1` rows in no defined order, since MySQL would copy their texts to sort them. */
export function selectFeedRows(
  database: Database,
  actor: Actor,
  query: InstantPageQuery,
  now: Date,
): Promise<FeedRow[]> {
  return selectRows<FeedRow>(
    database,
    `SELECT content_items.kind, viewer.id IS NOT NULL AS isVisible, ${CONTENT_COLUMNS}, ${SCHEDULE_COLUMNS},
       ${buildPostColumns(actor.id)}, ${buildMemberPollColumns(actor, now)}
     FROM (${buildEntrySelect(actor, query)}) AS entries
     STRAIGHT_JOIN content_items ON content_items.id = entries.content_id
     STRAIGHT_JOIN users AS author ON author.id = content_items.author_id
     LEFT ${buildVisibilityJoin(actor.id)}
     LEFT JOIN posts ON posts.id = content_items.id
     LEFT JOIN polls ON polls.id = content_items.id`,
  );
}
