import { escapeValue, selectRows, type Database } from '../../database/sql.ts';
import type { Audience } from '../content/content.schemas.ts';
import { buildAudienceSetCondition } from '../content/visibility.repository.ts';
import type { Tag } from '../tags/tags.schemas.ts';
import type { ReachCounts } from './reach.schemas.ts';

/** One row per tag that someone in the audience holds, by name, and one row without a tag for the whole audience. */
export function countAudienceByTag(database: Database, audience: Audience) {
  return selectRows<{ tag: Tag | null; audienceCount: number }>(
    database,
    `SELECT IF(tags.id IS NULL, NULL, JSON_OBJECT('id', tags.id, 'name', name, 'dimension', dimension)) AS tag,
       audienceCount
     FROM (
       SELECT NULL AS tag_id, COUNT(*) AS audienceCount FROM users
       WHERE ${buildAudienceSetCondition('users.id', audience)}
       UNION ALL
       SELECT tag_id, COUNT(*) FROM user_tags
       WHERE ${buildAudienceSetCondition('user_tags.user_id', audience)} GROUP BY tag_id
     ) AS counts LEFT JOIN tags ON tags.id = counts.tag_id
     ORDER BY tags.name, tags.id`,
  );
}

/** The row whose `tagId` is null counts the whole audience. */
export type ActivityCountRow = Partial<ReachCounts> & { tagId: string | null };

/** `activitySelect` yields rows with a `user_id`, which `countColumns` aggregates. */
function countActivityByTag(
  database: Database,
  audience: Audience,
  activitySelect: string,
  countColumns: string,
): Promise<ActivityCountRow[]> {
  // A popular post needs nearly every row of `user_tags`, and a hash join reads them in one scan.
  return selectRows<ActivityCountRow>(
    database,
    `WITH audience_activity AS (
       SELECT * FROM (${activitySelect}) AS activity WHERE ${buildAudienceSetCondition('activity.user_id', audience)}
     )
     SELECT /*+ NO_MERGE(audience_activity) SET_VAR(join_buffer_size = 16M) */ NULL AS tagId, ${countColumns}
     FROM audience_activity
     UNION ALL
     SELECT /*+ NO_MERGE(audience_activity) NO_JOIN_INDEX(user_tags) */ tag_id, ${countColumns}
     FROM audience_activity STRAIGHT_JOIN user_tags USING (user_id) GROUP BY tag_id`,
  );
}

export function countViewsByTag(database: Database, postId: string, audience: Audience) {
  return countActivityByTag(
    database,
    audience,
    `SELECT user_id, opened_at FROM post_views WHERE post_id = ${escapeValue(postId)}`,
    'COUNT(*) AS seenCount, COUNT(opened_at) AS openedCount',
  );
}

export function countConfirmationsByTag(database: Database, postId: string, audience: Audience) {
  return countActivityByTag(
    database,
    audience,
    `SELECT user_id FROM must_read_confirmations WHERE post_id = ${escapeValue(postId)}`,
    'COUNT(*) AS confirmedCount',
  );
}

export function countReactionsByTag(database: Database, postId: string, audience: Audience) {
  return countActivityByTag(
    database,
    audience,
    `SELECT user_id, TRUE AS is_like, NULL AS is_comment FROM likes WHERE post_id = ${escapeValue(postId)}
     UNION ALL
     SELECT user_id, NULL, TRUE FROM comments WHERE post_id = ${escapeValue(postId)} AND is_deleted = FALSE`,
    'COUNT(is_like) AS likeCount, COUNT(is_comment) AS commentCount',
  );
}
