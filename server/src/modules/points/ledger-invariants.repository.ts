import { selectRows, type Database } from '../../database/sql.ts';

const MAX_ID_COUNT = 20;

/**
 * Each statement selects the ids that violate the invariant that names it. A statement reads one snapshot and takes
 * no locks, so concurrent writes cause no false report.
 */
const VIOLATION_STATEMENTS = {
  'a balance equals its ledger sum': `SELECT id FROM users
    WHERE point_balance <> (SELECT COALESCE(SUM(amount), 0) FROM point_entries WHERE user_id = users.id)`,
  'a like count equals its rows': `SELECT id FROM posts
    WHERE like_count <> (SELECT COUNT(*) FROM likes WHERE post_id = posts.id)`,
  'a comment count equals its rows': `SELECT id FROM posts
    WHERE comment_count <> (SELECT COUNT(*) FROM comments WHERE post_id = posts.id AND NOT is_deleted)`,
  'a vote count equals its rows': `SELECT id FROM poll_options WHERE vote_count <>
    (SELECT COUNT(*) FROM poll_votes WHERE poll_id = poll_options.poll_id AND option_id = poll_options.id)`,
  'an entry count equals its rows': `SELECT id FROM raffles
    WHERE entry_count <> (SELECT COUNT(*) FROM raffle_entries WHERE raffle_id = raffles.id)`,
  'stock is not negative': 'SELECT id FROM store_items WHERE stock < 0',
  'a redemption has cost its price, or nothing once rejected': `SELECT id FROM redemptions
    WHERE IF(status = 'rejected', 0, -cost) <> (SELECT COALESCE(SUM(amount), 0) FROM point_entries
      WHERE user_id = redemptions.user_id AND reason IN ('redemption', 'refund') AND ref_id = redemptions.id)`,
  // Points outlive a deleted post, so the next two consider only posts and comments that still have a row.
  'a removed like has earned nothing': `SELECT MIN(entries.id) AS id FROM point_entries AS entries
    JOIN posts ON posts.id = entries.ref_id
    WHERE reason = 'like'
      AND NOT EXISTS (SELECT 1 FROM likes WHERE post_id = entries.ref_id AND user_id = entries.user_id)
    GROUP BY entries.user_id, entries.ref_id HAVING SUM(amount) <> 0`,
  'a removed comment has earned nothing': `SELECT id FROM comments
    WHERE is_deleted AND 0 <> (SELECT COALESCE(SUM(amount), 0) FROM point_entries
      WHERE user_id = comments.user_id AND reason = 'comment' AND ref_id = comments.id)`,
  // The certificate of a deleted course has no course_id.
  'a course award comes with a certificate': `SELECT id FROM point_entries AS entries
    WHERE reason = 'course' AND NOT EXISTS (SELECT 1 FROM certificates
      WHERE user_id = entries.user_id AND (course_id = entries.ref_id OR course_id IS NULL))`,
};

export interface InvariantResult {
  invariant: string;
  /** The first ids that violate it. Empty when it holds. */
  violatingIds: string[];
}

export async function checkLedgerInvariants(database: Database): Promise<InvariantResult[]> {
  const results: InvariantResult[] = [];
  for (const [invariant, statement] of Object.entries(VIOLATION_STATEMENTS)) {
    const rows = await selectRows<{ id: string }>(database, `${statement} LIMIT ${MAX_ID_COUNT}`);
    results.push({ invariant, violatingIds: rows.map((row) => row.id) });
  }
  return results;
}
