import type { Actor } from '../../context.ts';
import {
  buildCursorCondition,
  buildValueList,
  escapeValue,
  selectRequiredRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import { buildVisibleEntryTables } from '../content/audience-entries.repository.ts';
import { CONTENT_COLUMNS, type ContentRow } from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { buildMediaColumn, type MediaRow } from '../media/media.repository.ts';
import type { CertificateRow } from './certificates.repository.ts';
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

/** Returns the due date of `viewer`, or NULL. It counts from the later of publication and the member's joining. */
function buildDueAtExpression(publishedAt: string, dueDayCount: string): string {
  return `DATE_ADD(GREATEST(${publishedAt}, viewer.created_at), INTERVAL ${dueDayCount} DAY)`;
}

export const DUE_AT = buildDueAtExpression('content_items.published_at', 'courses.due_day_count');

export const CERTIFICATE_JOIN = `LEFT JOIN certificates
  ON certificates.user_id = viewer.id AND certificates.course_id = courses.id`;

/** Holds when the actor has a row in `table` for the course of `entries`. */
function buildOwnRowCondition(table: 'certificates' | 'course_enrollments', actor: Actor): string {
  // Reading the member's few rows once is faster than an index lookup for each course.
  return `entries.content_id IN (
    SELECT /*+ SUBQUERY(MATERIALIZATION) */ course_id FROM ${table} WHERE user_id = ${escapeValue(actor.id)})`;
}

export function selectCoursePage(database: Database, actor: Actor, { cursor, limit }: CoursesQuery) {
  const dueAt = buildDueAtExpression('entries.published_at', 'entries.due_day_count');
  // In descending order: the earliest due date, started courses, new courses, completed courses.
  const priority = `CASE
    WHEN ${buildOwnRowCondition('certificates', actor)} THEN 0
    WHEN entries.due_day_count IS NOT NULL THEN TIMESTAMPDIFF(SECOND, ${dueAt}, '9999-01-01')
    WHEN ${buildOwnRowCondition('course_enrollments', actor)} THEN 2
    ELSE 1 END`;
  return selectRows<{ id: string; priority: number }>(
    database,
    `SELECT DISTINCT entries.content_id AS id, ${priority} AS priority
     FROM ${buildVisibleEntryTables('course_entries', actor)}
     WHERE ${buildCursorCondition([priority, 'entries.content_id'], 'DESC', cursor)}
     ORDER BY priority DESC, id DESC LIMIT ${limit + 1}`,
  );
}

interface MemberCourseFields extends CourseRow, EnrollmentRow {
  dueAt: Date | null;
  /** JSON of the course's `ModuleSummary` list. */
  outline: string;
}

type CertificateFields = Omit<CertificateRow, 'id' | 'userId' | 'courseId'> & { certificateId: string };

export type MemberCourseRow = MemberCourseFields & (CertificateFields | { certificateId: null });

export function selectVisibleCourses(database: Database, userId: string, ids: string[]) {
  return selectRows<MemberCourseRow>(
    database,
    `SELECT STRAIGHT_JOIN ${COURSE_COLUMNS}, ${ENROLLMENT_COLUMNS}, ${DUE_AT} AS dueAt, courses.outline,
       certificates.id AS certificateId, certificates.code, certificates.course_title AS courseTitle,
       certificates.recipient_name AS recipientName, certificates.issued_at AS issuedAt
     FROM ${COURSE_TABLES} ${buildVisibilityJoin(userId)} ${ENROLLMENT_JOIN} ${CERTIFICATE_JOIN}
     WHERE courses.id IN (${buildValueList(ids)})`,
  );
}

export async function selectVisibleCourseIds(database: Database, actor: Actor): Promise<string[]> {
  // One row of JSON costs the driver less than a row per course.
  const { ids } = await selectRequiredRow<{ ids: string[] | null }>(
    database,
    `SELECT JSON_ARRAYAGG(content_id) AS ids FROM ${buildVisibleEntryTables('course_entries', actor)}`,
  );
  return [...new Set(ids)];
}
