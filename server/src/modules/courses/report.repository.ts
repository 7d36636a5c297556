import { buildCursorCondition, escapeValue, selectRows, type Database } from '../../database/sql.ts';
import type { UserKind } from '../../lib/schemas.ts';
import { IS_IN_AUDIENCE } from '../content/visibility.repository.ts';
import type { PersonRow } from '../members/person.ts';
import { CERTIFICATE_JOIN, COURSE_TABLES, DUE_AT } from './courses.repository.ts';
import { ENROLLMENT_COLUMNS, ENROLLMENT_JOIN, type EnrollmentRow } from './progress.repository.ts';
import type { ReportMembersQuery, ReportQuery, ReportState } from './report.schemas.ts';

/** Holds when `viewer` has a row for the course in `table`. The hint reads the ids once, not once per member. */
function buildRowExistsCondition(table: 'certificates' | 'course_enrollments', courseId: string): string {
  return `viewer.id IN (SELECT /*+ SUBQUERY(MATERIALIZATION) */ user_id FROM ${table}
    WHERE course_id = ${escapeValue(courseId)})`;
}

/** Returns the expression for the `ReportState` of `viewer`. It takes the current time as its one placeholder. */
function buildStateExpression(courseId: string): string {
  return `CASE
    WHEN ${buildRowExistsCondition('certificates', courseId)} THEN 'completed'
    WHEN ${DUE_AT} < ? THEN 'overdue'
    WHEN ${buildRowExistsCondition('course_enrollments', courseId)} THEN 'in_progress'
    ELSE 'not_started' END`;
}

/** Returns the tables that yield one row per member of the course's audience. */
function buildAudienceTables(courseId: string, { tagId }: ReportQuery): string {
  const tagCondition = tagId
    ? `viewer.id IN (SELECT user_id FROM user_tags WHERE tag_id = ${escapeValue(tagId)})`
    : 'TRUE';
  return `${COURSE_TABLES}
    JOIN users AS viewer ON courses.id = ${escapeValue(courseId)} AND ${IS_IN_AUDIENCE} AND ${tagCondition}`;
}

export function countMembersByState(database: Database, courseId: string, query: ReportQuery, now: Date) {
  return selectRows<{ state: ReportState; memberCount: number }>(
    database,
    `SELECT ${buildStateExpression(courseId)} AS state, COUNT(*) AS memberCount
     FROM ${buildAudienceTables(courseId, query)} GROUP BY state`,
    [now],
  );
}

export interface ReportMemberRow extends PersonRow, EnrollmentRow {
  kind: UserKind;
  state: ReportState;
  dueAt: Date | null;
  completedAt: Date | null;
  certificateCode: string | null;
}

export function selectReportMembers(
  database: Database,
  courseId: string,
  query: ReportMembersQuery,
  now: Date,
) {
  const state = buildStateExpression(courseId);
  // The cursor condition follows every placeholder, because the name in it may contain a question mark.
  return selectRows<ReportMemberRow>(
    database,
    `SELECT viewer.id, viewer.name, viewer.photo_file_id AS photoFileId, viewer.kind, ${ENROLLMENT_COLUMNS},
       ${state} AS state, ${DUE_AT} AS dueAt, certificates.issued_at AS completedAt,
       certificates.code AS certificateCode
     FROM ${buildAudienceTables(courseId, query)} ${ENROLLMENT_JOIN} ${CERTIFICATE_JOIN}
     WHERE ${query.state ? `${state} = ?` : 'TRUE'}
       AND ${buildCursorCondition(['viewer.name', 'viewer.id'], 'ASC', query.cursor)}
     ORDER BY viewer.name, viewer.id LIMIT ${query.limit + 1}`,
    query.state ? [now, now, query.state] : [now],
  );
}
