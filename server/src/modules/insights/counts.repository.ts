// These statements read whole tables, so only the recurring job runs them.
import { selectRequiredRow, selectRows, type Database } from '../../database/sql.ts';
import { IS_IN_AUDIENCE } from '../content/visibility.repository.ts';
import { IS_CONFIRMED } from '../reach/confirmations.repository.ts';
import type { DailyTotals } from './insights.schemas.ts';

export interface ActivityCounts {
  memberCount: number;
  activeMemberCount: number;
}

/** Reads `active_dates` once. With outdated statistics, MySQL runs a subquery per member as a scan of the table. */
export function countActiveMembers(database: Database, firstDate: string): Promise<ActivityCounts> {
  return selectRequiredRow<ActivityCounts>(
    database,
    `SELECT COUNT(*) AS memberCount, COALESCE(SUM(latest_dates.date >= ?), 0) AS activeMemberCount
     FROM users
     LEFT JOIN (SELECT user_id, MAX(date) AS date FROM active_dates GROUP BY user_id) AS latest_dates
       ON latest_dates.user_id = users.id
     WHERE users.is_active`,
    [firstDate],
  );
}

export function countActiveMembersByDate(database: Database, dates: string[]) {
  return selectRows<Pick<DailyTotals, 'date' | 'activeMemberCount'>>(
    database,
    'SELECT date, COUNT(*) AS activeMemberCount FROM active_dates WHERE date IN (?) GROUP BY date',
    [dates],
  );
}

export interface TagReachCounts {
  tagId: string;
  memberCount: number;
  reachedMemberCount: number;
}

export function countReachedMembersByTag(database: Database, since: Date): Promise<TagReachCounts[]> {
  return selectRows<TagReachCounts>(
    database,
    `SELECT user_tags.tag_id AS tagId, COUNT(*) AS memberCount,
       COALESCE(SUM(latest_views.seen_at >= ?), 0) AS reachedMemberCount
     FROM users
     LEFT JOIN (SELECT user_id, MAX(seen_at) AS seen_at FROM post_views GROUP BY user_id) AS latest_views
       ON latest_views.user_id = users.id
     JOIN user_tags ON user_tags.user_id = users.id
     WHERE users.is_active GROUP BY user_tags.tag_id`,
    [since],
  );
}

/** Looks each member's dates up in `point_entries_daily`, since an index by date alone would slow every like. */
export function sumPointsByDate(database: Database, dates: string[]) {
  return selectRows<Pick<DailyTotals, 'date' | 'issuedPoints' | 'spentPoints'>>(
    database,
    `SELECT STRAIGHT_JOIN dates.date,
       SUM(IF(reason IN ('redemption', 'refund'), 0, amount)) AS issuedPoints,
       SUM(IF(reason IN ('redemption', 'refund'), -amount, 0)) AS spentPoints
     FROM JSON_TABLE(?, '$[*]' COLUMNS (date DATE PATH '$')) AS dates
     JOIN users
     JOIN point_entries FORCE INDEX (point_entries_daily)
       ON point_entries.user_id = users.id AND point_entries.local_date = dates.date
     GROUP BY dates.date`,
    [JSON.stringify(dates)],
  );
}

/** Every time zone's midnight falls on a quarter hour, so each row belongs to one local date. */
export function countCertificatesByQuarterHour(database: Database, since: Date) {
  return selectRows<{ issuedAt: Date; certificateCount: number }>(
    database,
    `SELECT MIN(issued_at) AS issuedAt, COUNT(*) AS certificateCount FROM certificates WHERE issued_at >= ?
     GROUP BY TO_SECONDS(issued_at) DIV 900`,
    [since],
  );
}

export interface MustReadCounts {
  postId: string;
  unconfirmedCount: number;
}

/** Covers the newest `postCount` published must-read posts, and leaves out those that everyone has confirmed. */
export function countUnconfirmedMembers(database: Database, postCount: number): Promise<MustReadCounts[]> {
  return selectRows<MustReadCounts>(
    database,
    `SELECT content_items.id AS postId, COUNT(*) AS unconfirmedCount
     FROM (SELECT posts.id FROM posts STRAIGHT_JOIN content_items ON content_items.id = posts.id
           WHERE posts.is_must_read = TRUE AND content_items.status = 'published'
           ORDER BY content_items.published_at DESC, posts.id DESC LIMIT ?) AS must_reads
     JOIN content_items ON content_items.id = must_reads.id
     JOIN users AS viewer ON ${IS_IN_AUDIENCE} AND NOT ${IS_CONFIRMED}
     GROUP BY content_items.id`,
    [postCount],
  );
}
