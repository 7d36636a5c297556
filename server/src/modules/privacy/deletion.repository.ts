import { buildValueList, executeStatement, selectRows, type Database } from '../../database/sql.ts';
import { en } from '../../i18n/en.ts';

// Deleting a session also deletes its push token and pending pushes, and deleting an enrollment its completed steps.
const TABLES_DELETED_BY_USER_ID = [
  'sessions',
  'active_dates',
  'user_tags',
  'notifications',
  'muted_push_topics',
  'quiet_hours',
  'post_views',
  'must_read_confirmations',
  'course_enrollments',
  'quiz_attempts',
  'course_reminders',
];

interface UserIdentity {
  id: string;
  name: string;
}

async function selectIds(database: Database, sql: string, userId: string): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(database, sql, [userId]);
  return rows.map((row) => row.id);
}

export function selectPendingRedemptionIds(database: Database, userId: string): Promise<string[]> {
  const sql = "SELECT id FROM redemptions WHERE user_id = ? AND status = 'pending' ORDER BY item_id";
  return selectIds(database, sql, userId);
}

export function selectUploadedFileIds(database: Database, userId: string): Promise<string[]> {
  return selectIds(database, 'SELECT id FROM files WHERE uploader_id = ?', userId);
}

export async function deleteRowsByUserId(database: Database, userId: string): Promise<void> {
  for (const table of TABLES_DELETED_BY_USER_ID) {
    await executeStatement(database, 'DELETE FROM ?? WHERE user_id = ?', [table, userId]);
  }
  await executeStatement(database, 'DELETE FROM user_blocks WHERE blocker_id = ?', [userId]);
}

export async function deleteRowsByEmail(database: Database, email: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sign_in_codes WHERE email = ?', [email]);
  await executeStatement(database, 'DELETE FROM member_import_rows WHERE email = ?', [email]);
}

/** Deletes queued mail and notifications, and failed jobs, whose error may quote the address. */
export async function deleteUserJobs(database: Database, userId: string): Promise<void> {
  // The read comes first because a DELETE without an index would wait for every uncommitted row of the table.
  const jobIds = await selectIds(database, "SELECT id FROM jobs WHERE payload->>'$.userId' = ?", userId);
  await executeStatement(database, `DELETE FROM jobs WHERE id IN (${buildValueList(jobIds)})`);
}

/** Deletes the stored responses to the user's own requests, and those to anyone else that name the user. */
export async function deleteStoredResponses(database: Database, { id, name }: UserIdentity): Promise<void> {
  // A name without its user's id is in a field such as actorName. Matched anywhere, the name "id" would be in every row.
  const rows = await selectRows<{ userId: string; idempotencyKey: string }>(
    database,
    `SELECT user_id AS userId, idempotency_key AS idempotencyKey FROM idempotency_keys
     WHERE user_id = ? OR LOCATE(?, response_body) > 0
       OR LOCATE(CONCAT('Name": ', JSON_QUOTE(?)), response_body) > 0`,
    [id, id, name],
  );
  if (rows.length > 0) {
    await executeStatement(database, 'DELETE FROM idempotency_keys WHERE (user_id, idempotency_key) IN (?)', [
      rows.map((row) => [row.userId, row.idempotencyKey]),
    ]);
  }
}

/** Clears the name and the free-text notes on the records that stay. */
export async function anonymizeRecords(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'UPDATE certificates SET recipient_name = ? WHERE user_id = ?', [
    en.formerMember,
    userId,
  ]);
  await executeStatement(
    database,
    `UPDATE redemptions JOIN redemption_events ON redemption_id = redemptions.id
     SET member_note = NULL, note = NULL WHERE user_id = ?`,
    [userId],
  );
  await executeStatement(
    database,
    "UPDATE point_entries SET description = NULL WHERE user_id = ? AND reason = 'admin'",
    [userId],
  );
}

export async function anonymizeUser(database: Database, userId: string, deletedAt: Date): Promise<void> {
  await executeStatement(
    database,
    `UPDATE users SET name = ?, email = NULL, phone = NULL, birthday_day = NULL, birthday_month = NULL,
       is_birthday_hidden = FALSE, photo_file_id = NULL, role = 'member', is_active = FALSE, time_zone = NULL,
       time_zone_changed_at = NULL, locale = NULL, language = DEFAULT, invited_at = NULL, last_signed_in_at = NULL,
       end_date = NULL, terms_accepted_at = NULL, deleted_at = ?
     WHERE id = ?`,
    [en.formerMember, deletedAt, userId],
  );
}
