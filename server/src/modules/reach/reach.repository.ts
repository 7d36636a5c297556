import {
  escapeValue,
  selectRequiredRow,
  selectRow,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import { buildConfirmationTables } from './confirmations.repository.ts';
import type { ReachCounts, TagReach } from './reach.schemas.ts';

export interface ReportedPost {
  id: string;
  isTargeted: SqlBoolean;
  updatedAt: Date;
  remindedAt: Date | null;
}

export function findReportedPost(database: Database, id: string): Promise<ReportedPost | undefined> {
  return selectRow<ReportedPost>(
    database,
    `SELECT id, is_targeted AS isTargeted, updated_at AS updatedAt, reminded_at AS remindedAt
     FROM posts JOIN content_items USING (id) WHERE id = ?`,
    [id],
  );
}

/** One row per member of the post's current audience. */
function buildMemberActivityTable({ id: postId, isTargeted }: ReportedPost): string {
  // The audience predicate already implies this condition, which lets MySQL start from the tags instead of all users.
  const hasPostTag = `viewer.id IN (SELECT user_id FROM content_tags JOIN user_tags USING (tag_id)
    WHERE content_id = ${escapeValue(postId)})`;
  return `(SELECT viewer.id, post_views.seen_at, post_views.opened_at, likes.created_at AS liked_at,
      commenters.comment_count, confirmations.confirmed_at
    FROM ${buildConfirmationTables(postId)}
    LEFT JOIN post_views ON post_views.post_id = content_items.id AND post_views.user_id = viewer.id
    LEFT JOIN likes ON likes.post_id = content_items.id AND likes.user_id = viewer.id
    LEFT JOIN (SELECT user_id, COUNT(*) AS comment_count FROM comments
               WHERE post_id = ${escapeValue(postId)} AND is_deleted = FALSE GROUP BY user_id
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
  return selectRows<TagReach>(
    database,
    `SELECT tags.name, tags.dimension, counts.* FROM (
       SELECT user_tags.tag_id AS id, ${COUNT_COLUMNS}
       FROM ${buildMemberActivityTable(post)} JOIN user_tags ON user_tags.user_id = members.id
       GROUP BY user_tags.tag_id
     ) AS counts JOIN tags ON tags.id = counts.id
     ORDER BY tags.name, tags.id`,
  );
}
