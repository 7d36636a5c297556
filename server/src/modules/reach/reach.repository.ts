import {
  escapeValue,
  selectRequiredRow,
  selectRow,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import { IS_IN_AUDIENCE } from '../content/visibility.repository.ts';
import type { ReachCounts, TagReach } from './reach.schemas.ts';

export interface ReportedPost {
  id: string;
  isTargeted: SqlBoolean;
  remindedAt: Date | null;
}

export function findReportedPost(database: Database, id: string): Promise<ReportedPost | undefined> {
  return selectRow<ReportedPost>(
    database,
    `SELECT id, is_targeted AS isTargeted, reminded_at AS remindedAt
     FROM posts JOIN content_items USING (id) WHERE id = ?`,
    [id],
  );
}

/**
 * One row per member of the post's current audience. NO_MERGE copies the post's rows of each table into memory, where
 * a lookup per member is several times faster than in the table's own index.
 */
function buildMemberActivityTable({ id, isTargeted }: ReportedPost): string {
  const postId = escapeValue(id);
  // The audience predicate already implies this condition, which lets MySQL start from the tags instead of all users.
  const hasPostTag = `viewer.id IN (SELECT user_id FROM content_tags JOIN user_tags USING (tag_id)
    WHERE content_id = ${postId})`;
  return `(SELECT /*+ NO_MERGE(views, likers, confirmations) */ viewer.id, views.seen_at, views.opened_at,
      likers.liked_at, commenters.comment_count, confirmations.confirmed_at
    FROM content_items JOIN users AS viewer ON content_items.id = ${postId} AND ${IS_IN_AUDIENCE}
    LEFT JOIN (SELECT user_id, seen_at, opened_at FROM post_views WHERE post_id = ${postId}
    ) AS views ON views.user_id = viewer.id
    LEFT JOIN (SELECT user_id, created_at AS liked_at FROM likes WHERE post_id = ${postId}
    ) AS likers ON likers.user_id = viewer.id
    LEFT JOIN (SELECT user_id, confirmed_at FROM must_read_confirmations WHERE post_id = ${postId}
    ) AS confirmations ON confirmations.user_id = viewer.id
    LEFT JOIN (SELECT user_id, COUNT(*) AS comment_count FROM comments
               WHERE post_id = ${postId} AND is_deleted = FALSE GROUP BY user_id
    ) AS commenters ON commenters.user_id = viewer.id
    WHERE ${isTargeted ? hasPostTag : 'TRUE'}) AS members`;
}

const COUNT_COLUMNS = `COUNT(*) AS audienceCount, COUNT(seen_at) AS seenCount, COUNT(opened_at) AS openedCount,
  COUNT(liked_at) AS likeCount, COALESCE(SUM(comment_count), 0) AS commentCount, COUNT(confirmed_at) AS confirmedCount`;

export function countReach(database: Database, post: ReportedPost): Promise<ReachCounts> {
  return selectRequiredRow<ReachCounts>(
    database,
    `SELECT ${COUNT_COLUMNS} FROM ${buildMemberActivityTable(post)}`,
  );
}

export function countReachByTag(database: Database, post: ReportedPost): Promise<TagReach[]> {
  // An untargeted post needs nearly every row of `user_tags`, and a hash join reads them in one scan.
  const hints = post.isTargeted ? '' : '/*+ NO_JOIN_INDEX(user_tags) SET_VAR(join_buffer_size = 16M) */';
  return selectRows<TagReach>(
    database,
    `SELECT tags.name, tags.dimension, counts.* FROM (
       SELECT ${hints} user_tags.tag_id AS id, ${COUNT_COLUMNS}
       FROM ${buildMemberActivityTable(post)} STRAIGHT_JOIN user_tags ON user_tags.user_id = members.id
       GROUP BY user_tags.tag_id
     ) AS counts JOIN tags ON tags.id = counts.id
     ORDER BY tags.name, tags.id`,
  );
}
