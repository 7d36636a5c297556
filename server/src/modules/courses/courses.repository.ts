import { buildCursorCondition, buildValueList, selectRows, type Database } from '../../database/sql.ts';
import { CONTENT_COLUMNS, type ContentRow } from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { buildMediaColumn, type MediaRow } from '../media/media.repository.ts';
import type { CoursesQuery } from './courses.schemas.ts';
import { ENROLLMENT_COLUMNS, ENROLLMENT_JOIN, type EnrollmentRow } from './progress.repository.ts';

export interface CourseRow extends ContentRow {
  title: string;
  description: string;
  cover: MediaRow | null;
  passScore: number;
  dueDayCount: number | null;
}

/** Selects a `CourseRow` from `COURSE_TABLES`. */
export const COURSE_COLUMNS = `${CONTENT_COLUMNS}, courses.description, courses.pass_score AS passScore,
  courses.due_day_count AS dueDayCount, ${buildMediaColumn('courses.cover_file_id')} AS cover`;

export const COURSE_TABLES = 'courses JOIN content_items ON content_items.id = courses.id';

/** The due date of `viewer`, or NULL. It counts from the later of publication and the member's joining. */
export const DUE_AT = `DATE_ADD(GREATEST(content_items.published_at, viewer.created_at),
  INTERVAL courses.due_day_count DAY)`;

export const CERTIFICATE_JOIN = `LEFT JOIN certificates
  ON certificates.user_id = viewer.id AND certificates.course_id = courses.id`;

// In descending order: the earliest due date, started courses, new courses, completed courses.
const PRIORITY = `CASE
  WHEN certificates.id IS NOT NULL THEN 0
  WHEN courses.due_day_count IS NOT NULL THEN TIMESTAMPDIFF(SECOND, ${DUE_AT}, '9999-01-01')
  WHEN enrollments.user_id IS NOT NULL THEN 2
  ELSE 1 END`;

export function selectCoursePage(database: Database, userId: string, { cursor, limit }: CoursesQuery) {
  return selectRows<{ id: string; priority: number }>(
    database,
    `SELECT courses.id, ${PRIORITY} AS priority
     FROM ${COURSE_TABLES} ${buildVisibilityJoin(userId)} ${ENROLLMENT_JOIN} ${CERTIFICATE_JOIN}
     WHERE content_items.kind = 'course' AND ${buildCursorCondition([PRIORITY, 'courses.id'], 'DESC', cursor)}
     ORDER BY priority DESC, courses.id DESC LIMIT ${limit + 1}`,
  );
}

interface MemberCourseRow extends CourseRow, EnrollmentRow {
  dueAt: Date | null;
}

export function selectVisibleCourses(database: Database, userId: string, ids: string[]) {
  return selectRows<MemberCourseRow>(
    database,
    `SELECT ${COURSE_COLUMNS}, ${ENROLLMENT_COLUMNS}, ${DUE_AT} AS dueAt
     FROM ${COURSE_TABLES} ${buildVisibilityJoin(userId)} ${ENROLLMENT_JOIN}
     WHERE courses.id IN (${buildValueList(ids)})`,
  );
}

export async function selectVisibleCourseIds(database: Database, userId: string): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT content_items.id FROM content_items ${buildVisibilityJoin(userId)} WHERE content_items.kind = 'course'`,
  );
  return rows.map((row) => row.id);
}
