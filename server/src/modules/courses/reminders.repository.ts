import { escapeValue, executeStatement, selectRows, type Database } from '../../database/sql.ts';
import { IS_VISIBLE } from '../content/visibility.repository.ts';
import { CERTIFICATE_JOIN, COURSE_TABLES, DUE_AT } from './courses.repository.ts';
import type { EnrollmentKey } from './progress.repository.ts';

/** Members whose due date lies after `start` and not after `end` are reminded. */
interface ReminderWindow {
  start: Date;
  end: Date;
}

export async function selectCourseIdsWithDueDate(database: Database): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT courses.id FROM ${COURSE_TABLES}
     WHERE content_items.status = 'published' AND courses.due_day_count IS NOT NULL`,
  );
  return rows.map((row) => row.id);
}

function buildUnremindedSelect(courseId: string, window: ReminderWindow): string {
  const start = escapeValue(window.start, true, 'Z');
  const earliestStart = `DATE_SUB(${start}, INTERVAL courses.due_day_count DAY)`;
  // `DUE_AT > start` is written out so that an older course reads only its new hires, through an index.
  return `SELECT courses.id AS courseId, viewer.id AS userId
    FROM ${COURSE_TABLES} JOIN users AS viewer ON ${IS_VISIBLE} ${CERTIFICATE_JOIN}
    WHERE courses.id = ${escapeValue(courseId)} AND certificates.id IS NULL
      AND (content_items.published_at > ${earliestStart} OR viewer.created_at > ${earliestStart})
      AND ${DUE_AT} <= ${escapeValue(window.end, true, 'Z')}
      AND NOT EXISTS (SELECT 1 FROM course_reminders WHERE course_id = courses.id AND user_id = viewer.id)`;
}

export function selectUnremindedMembers(database: Database, courseId: string, window: ReminderWindow) {
  return selectRows<EnrollmentKey>(database, buildUnremindedSelect(courseId, window));
}

/** Records the reminder. Returns false when the member no longer needs one. Call it with the user locked. */
export async function insertReminderIfDue(
  database: Database,
  { courseId, userId }: EnrollmentKey,
  window: ReminderWindow,
): Promise<boolean> {
  const result = await executeStatement(
    database,
    `INSERT INTO course_reminders (course_id, user_id) ${buildUnremindedSelect(courseId, window)} AND viewer.id = ?`,
    [userId],
  );
  return result.affectedRows === 1;
}
