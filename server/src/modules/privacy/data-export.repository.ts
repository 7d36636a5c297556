import { escapeValue, selectRows, type Database } from '../../database/sql.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import type { DataExport } from './privacy.schemas.ts';

function buildStatements(userId: string): Record<string, string> {
  const id = escapeValue(userId);
  // An item that is no longer shared with the member is exported without its current text.
  const buildIfVisible = (expression: string, contentIdColumn: string) =>
    `(SELECT ${expression} FROM content_items ${buildVisibilityJoin(userId)}
      WHERE content_items.id = ${contentIdColumn})`;
  const buildTitle = (contentIdColumn: string) => buildIfVisible('content_items.title', contentIdColumn);

  return {
    sessions: `SELECT created_at AS signedInAt, last_used_at AS lastUsedAt, platform AS pushPlatform
      FROM sessions LEFT JOIN push_tokens ON session_token_hash = token_hash
      WHERE user_id = ${id} ORDER BY created_at`,
    activeDates: `SELECT date FROM active_dates WHERE user_id = ${id} ORDER BY date`,
    comments: `SELECT post_id AS postId, ${buildTitle('post_id')} AS postTitle, text, created_at AS createdAt
      FROM comments WHERE user_id = ${id} AND NOT is_deleted ORDER BY created_at`,
    likes: `SELECT post_id AS postId, ${buildTitle('post_id')} AS postTitle, created_at AS createdAt
      FROM likes WHERE user_id = ${id} ORDER BY created_at`,
    postViews: `SELECT post_id AS postId, ${buildTitle('post_id')} AS postTitle, seen_at AS seenAt, opened_at AS openedAt
      FROM post_views WHERE user_id = ${id} ORDER BY seen_at`,
    mustReadConfirmations: `SELECT post_id AS postId, ${buildTitle('post_id')} AS postTitle, confirmed_at AS confirmedAt
      FROM must_read_confirmations WHERE user_id = ${id} ORDER BY confirmed_at`,
    pollVotes: `SELECT ${buildTitle('poll_id')} AS question, created_at AS createdAt,
        (SELECT label FROM poll_options WHERE poll_options.poll_id = poll_votes.poll_id AND id = option_id) AS choice
      FROM poll_votes WHERE user_id = ${id} ORDER BY created_at`,
    raffleEntries: `SELECT ${buildTitle('raffle_id')} AS raffleTitle, created_at AS createdAt,
        IF(winner_id = user_id, 'won', status) AS result
      FROM raffle_entries JOIN raffles ON raffles.id = raffle_id WHERE user_id = ${id} ORDER BY created_at`,
    completedCourseSteps: `SELECT ${buildTitle('step_completions.course_id')} AS courseTitle, course_steps.kind,
        ${buildIfVisible('lessons.title', 'step_completions.course_id')} AS lessonTitle, completed_at AS completedAt
      FROM step_completions JOIN course_steps ON course_steps.id = step_id LEFT JOIN lessons ON lessons.id = step_id
      WHERE user_id = ${id} ORDER BY completed_at`,
    quizAttempts: `SELECT ${buildTitle('course_id')} AS courseTitle, score, created_at AS createdAt
      FROM quiz_attempts JOIN course_steps ON course_steps.id = quiz_id WHERE user_id = ${id} ORDER BY created_at`,
    certificates: `SELECT course_title AS courseTitle, recipient_name AS recipientName, code, issued_at AS issuedAt
      FROM certificates WHERE user_id = ${id} ORDER BY issued_at`,
    pointEntries: `SELECT amount, reason, description, created_at AS createdAt
      FROM point_entries WHERE user_id = ${id} ORDER BY created_at, id`,
    redemptions: `SELECT item_name AS itemName, cost, status, member_note AS memberNote, created_at AS createdAt,
        (SELECT JSON_ARRAYAGG(note) FROM redemption_events
         WHERE redemption_id = redemptions.id AND note IS NOT NULL) AS adminNotes
      FROM redemptions WHERE user_id = ${id} ORDER BY created_at`,
    notifications: `SELECT kind, COALESCE(item_name, ${buildTitle('notifications.content_id')}) AS title,
        last_event_at AS receivedAt, IF(is_read, 'read', 'unread') AS status
      FROM notifications WHERE user_id = ${id} ORDER BY last_event_at`,
    mutedNotificationTopics: `SELECT topic FROM muted_push_topics WHERE user_id = ${id}`,
    quietHours: `SELECT IF(is_enabled, 'on', 'off') AS status, start_time AS startTime, end_time AS endTime
      FROM quiet_hours WHERE user_id = ${id}`,
    commentReports: `SELECT comment_id AS commentId, reason, created_at AS createdAt
      FROM comment_reports WHERE reporter_id = ${id} ORDER BY created_at`,
    blockedMembers: `SELECT name, user_blocks.created_at AS createdAt
      FROM user_blocks JOIN users ON users.id = blocked_id WHERE blocker_id = ${id} ORDER BY createdAt`,
    uploads: `SELECT file_name AS fileName, mime_type AS mimeType, size_bytes AS sizeBytes, created_at AS createdAt
      FROM files WHERE uploader_id = ${id} ORDER BY created_at`,
    authoredContent: `SELECT kind, ${buildTitle('authored.id')} AS title, status, created_at AS createdAt
      FROM content_items AS authored WHERE author_id = ${id} ORDER BY created_at`,
    accountChanges: `SELECT details->>'$.action' AS action, created_at AS createdAt
      FROM audit_events WHERE member_id = ${id} ORDER BY created_at, id`,
  };
}

export async function selectPersonalRecords(
  database: Database,
  userId: string,
): Promise<DataExport['records']> {
  const records: DataExport['records'] = {};
  for (const [name, sql] of Object.entries(buildStatements(userId))) {
    records[name] = await selectRows(database, sql);
  }
  return records;
}
