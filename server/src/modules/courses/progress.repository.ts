import {
  executeStatement,
  selectRequiredRow,
  selectRow,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { ContentStatus } from '../content/content.schemas.ts';
import type { QuizScore } from './courses.schemas.ts';

export interface EnrollmentKey {
  userId: string;
  courseId: string;
}

export interface EnrollmentRow {
  lastActivityAt: Date | null;
  stepCount: number;
  completedStepIds: string[] | null;
  quizScores: Omit<QuizScore, 'isPassed'>[] | null;
}

export const ENROLLMENT_JOIN = `LEFT JOIN course_enrollments AS enrollments
  ON enrollments.user_id = viewer.id AND enrollments.course_id = courses.id`;

const COMPLETED_STEP_IDS = `(SELECT JSON_ARRAYAGG(step_id) FROM step_completions
  WHERE user_id = viewer.id AND course_id = courses.id)`;

const QUIZ_SCORES = `(SELECT JSON_ARRAYAGG(
    (SELECT JSON_OBJECT('quizId', steps.id, 'score', MAX(score), 'attempts', COUNT(*))
     FROM quiz_attempts WHERE user_id = viewer.id AND quiz_id = steps.id))
  FROM course_steps AS steps
  WHERE steps.course_id = courses.id AND steps.kind = 'quiz'
    AND EXISTS (SELECT 1 FROM quiz_attempts WHERE user_id = viewer.id AND quiz_id = steps.id))`;

/** Selects the `EnrollmentRow` of `viewer` in `courses`. It needs `ENROLLMENT_JOIN`. */
export const ENROLLMENT_COLUMNS = `enrollments.last_activity_at AS lastActivityAt, courses.step_count AS stepCount,
  IF(enrollments.user_id IS NULL, NULL, ${COMPLETED_STEP_IDS}) AS completedStepIds,
  IF(enrollments.user_id IS NULL, NULL, ${QUIZ_SCORES}) AS quizScores`;

export function getEnrollment(
  database: Database,
  { userId, courseId }: EnrollmentKey,
): Promise<EnrollmentRow> {
  return selectRequiredRow(
    database,
    `SELECT ${ENROLLMENT_COLUMNS} FROM courses JOIN users AS viewer ON viewer.id = ? ${ENROLLMENT_JOIN}
     WHERE courses.id = ?`,
    [userId, courseId],
  );
}

export async function findStepCourseId(database: Database, stepId: string): Promise<string | undefined> {
  const row = await selectRow<{ courseId: string }>(
    database,
    'SELECT course_id AS courseId FROM course_steps WHERE id = ?',
    [stepId],
  );
  return row?.courseId;
}

/**
 * Keeps the course from being edited until the transaction ends. Without it, an edit that removes one step and the
 * completion of the only other step could each miss the other, and nobody would issue the certificate.
 */
export function lockCourseForProgress(database: Database, courseId: string) {
  return selectRow<{ title: string; status: ContentStatus }>(
    database,
    'SELECT title, status FROM content_items WHERE id = ? FOR SHARE',
    [courseId],
  );
}

export async function saveCourseActivity(
  database: Database,
  { userId, courseId }: EnrollmentKey,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO course_enrollments (user_id, course_id, last_activity_at) VALUES (?, ?, ?)
     ON DUPLICATE KEY UPDATE last_activity_at = ?`,
    [userId, courseId, now, now],
  );
}

/** Does nothing when the step is already completed. */
export async function saveStepCompletion(
  database: Database,
  { userId, courseId }: EnrollmentKey,
  stepId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO step_completions (user_id, course_id, step_id, completed_at) VALUES (?, ?, ?, ?)
     ON DUPLICATE KEY UPDATE step_id = step_id`,
    [userId, courseId, stepId, now],
  );
}

/** Marks a quiz as passed for every member whose best score reaches `passScore`. */
export async function saveReachedPasses(
  database: Database,
  courseId: string,
  passScore: number,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO step_completions (user_id, course_id, step_id, completed_at)
     SELECT attempts.user_id, steps.course_id, steps.id, ?
     FROM course_steps AS steps JOIN quiz_attempts AS attempts ON attempts.quiz_id = steps.id
     WHERE steps.course_id = ? AND attempts.score >= ?
     ON DUPLICATE KEY UPDATE step_id = step_id`,
    [now, courseId, passScore],
  );
}

/** Holds when the member of `enrollments` has completed every step and has no certificate yet. */
const IS_CERTIFICATE_DUE = `(
  (SELECT COUNT(*) FROM step_completions WHERE user_id = enrollments.user_id AND course_id = enrollments.course_id)
    = (SELECT COUNT(*) FROM course_steps WHERE course_id = enrollments.course_id)
  AND NOT EXISTS (SELECT 1 FROM certificates
                  WHERE user_id = enrollments.user_id AND course_id = enrollments.course_id))`;

export async function isCertificateDue(
  database: Database,
  { userId, courseId }: EnrollmentKey,
): Promise<boolean> {
  const row = await selectRow<{ isDue: SqlBoolean }>(
    database,
    `SELECT ${IS_CERTIFICATE_DUE} AS isDue FROM course_enrollments AS enrollments WHERE user_id = ? AND course_id = ?`,
    [userId, courseId],
  );
  return Boolean(row?.isDue);
}

export async function selectUserIdsDueCertificate(database: Database, courseId: string): Promise<string[]> {
  const rows = await selectRows<{ userId: string }>(
    database,
    `SELECT user_id AS userId FROM course_enrollments AS enrollments WHERE course_id = ? AND ${IS_CERTIFICATE_DUE}`,
    [courseId],
  );
  return rows.map((row) => row.userId);
}
