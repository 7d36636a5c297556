import type { Actor } from '../../context.ts';
import { createBatchLoader } from '../../database/batch-loader.ts';
import {
  buildCursorCondition,
  buildValueList,
  escapeValue,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import { getAudienceKeys } from '../content/audience-entries.repository.ts';
import { CONTENT_COLUMNS, SCHEDULE_COLUMNS } from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import {
  buildPollStateColumns,
  POLL_COLUMNS,
  type PollRow,
  type PollStateRow,
} from '../polls/polls.repository.ts';
import {
  buildPostStateColumns,
  POST_COLUMNS,
  type PostRow,
  type PostStateRow,
} from '../posts/posts.repository.ts';

/** What differs between members in an item of the feed. */
export interface FeedEntryRow extends PostStateRow, PollStateRow {
  id: string;
  version: string;
  publishedAt: Date;
  isVisible: SqlBoolean;
}

/** What is the same for every member. */
export type FeedItemRow = { version: string } & (({ kind: 'post' } & PostRow) | ({ kind: 'poll' } & PollRow));

const VERSION_COLUMN = 'CAST(content_items.updated_at AS CHAR) AS version';

/** Merges one short index range per tag, so the cost depends neither on the page's depth nor on how rare a tag is. */
function buildIndexSelect(actor: Actor, { cursor, limit }: InstantPageQuery): string {
  const order = `ORDER BY published_at DESC, content_id DESC LIMIT ${limit + 1}`;
  const ranges = getAudienceKeys(actor).map(
    (audienceKey) => `(SELECT content_id, published_at FROM feed_entries
      WHERE audience_key = ${escapeValue(audienceKey)}
        AND ${actor.kind === 'partner' ? 'NOT is_employees_only' : 'TRUE'}
        AND ${buildCursorCondition(['published_at', 'content_id'], 'DESC', cursor)}
      ${order})`,
  );
  return `${ranges.join(' UNION ')} ${order}`;
}

/** Returns up to `limit + 1` rows, newest first. */
export function selectFeedEntries(
  database: Database,
  actor: Actor,
  query: InstantPageQuery,
  now: Date,
): Promise<FeedEntryRow[]> {
  // The hint spares MySQL an estimate of each range's size, which cannot change the plan.
  return selectRows<FeedEntryRow>(
    database,
    `SELECT /*+ SET_VAR(eq_range_index_dive_limit = 1) */
       content_items.id, ${VERSION_COLUMN}, entries.published_at AS publishedAt, viewer.id IS NOT NULL AS isVisible,
       ${buildPostStateColumns(actor.id)}, ${buildPollStateColumns(actor, now)}
     FROM (${buildIndexSelect(actor, query)}) AS entries
     STRAIGHT_JOIN content_items ON content_items.id = entries.content_id
     LEFT ${buildVisibilityJoin(actor.id)}
     ORDER BY entries.published_at DESC, entries.content_id DESC`,
  );
}

async function selectFeedItems(database: Database, idLists: readonly string[][]) {
  const rows = await selectRows<FeedItemRow>(
    database,
    `SELECT content_items.kind, ${VERSION_COLUMN}, ${CONTENT_COLUMNS}, ${SCHEDULE_COLUMNS}, ${POST_COLUMNS}, ${POLL_COLUMNS}
     FROM content_items
     STRAIGHT_JOIN users AS author ON author.id = content_items.author_id
     LEFT JOIN posts ON posts.id = content_items.id
     LEFT JOIN polls ON polls.id = content_items.id
     WHERE content_items.id IN (${buildValueList([...new Set(idLists.flat())])})`,
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return idLists.map((ids) => ids.map((id) => rowsById.get(id)));
}

/**
 * Returns one row per id, or undefined for a deleted item, without checking visibility. Members who open the feed at
 * the same time mostly get the same items, so their requests share one statement and its rows.
 */
export const loadFeedItems = createBatchLoader(selectFeedItems, { isSequential: true });
