import { buildCursorCondition, escapeValue, selectRows, type Database } from '../../database/sql.ts';
import type { UserKind } from '../../lib/schemas.ts';
import { IS_IN_AUDIENCE } from '../content/visibility.repository.ts';
import type { PersonRow } from '../members/person.ts';
import { CERTIFICATE_JOIN, COURSE_TABLES, DUE_AT } from './courses.repository.ts';
import { ENROLLMENT_COLUMNS, ENROLLMENT_JOIN, type EnrollmentRow } from './progress.repository.ts';
import type { ReportMembersQuery, ReportQuery, ReportState } from './report.schemas.ts';

/** Takes the current time as its one placeholder. */
const STATE = `CASE
  WHEN certificates.id IS NOT NULL THEN 'completed'
  WHEN ${DUE_AT} < ? THEN 'overdue'
  WHEN enrollments.user_id IS NOT NULL THEN 'in_progress'
  ELSE 'not_started' END`;

/** Returns the FROM and WHERE clauses that yield one row per member of the course's audience. */
function buildAudienceClauses(courseId: string, { tagId }: ReportQuery): string {
  const tagCondition = tagId
    ? `viewer.id IN (SELECT user_id FROM user_tags WHERE tag_id = ${escapeValue(tagId)})`
    : 'TRUE';
  return `FROM ${COURSE_TABLES} JOIN users AS viewer ON ${IS_IN_AUDIENCE} ${ENROLLMENT_JOIN} ${CERTIFICATE_JOIN}
    WHERE courses.id = ${escapeValue(courseId)} AND ${tagCondition}`;
}

export function countMembersByState(database: Database, courseId: string, query: ReportQuery, now: Date) {
  return selectRows<{ state: ReportState; memberCount: number }>(
    database,
    `SELECT ${STATE} AS state, COUNT(*) AS memberCount ${buildAudienceClauses(courseId, query)} GROUP BY state`,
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
  // The cursor condition follows every placeholder, because the name in it may contain a question mark.
  return selectRows<ReportMemberRow>(
    database,
    `SELECT viewer.id, viewer.name, viewer.photo_file_id AS photoFileId, viewer.kind, ${ENROLLMENT_COLUMNS},
       ${STATE} AS state, ${DUE_AT} AS dueAt, certificates.issued_at AS completedAt,
       certificates.code AS certificateCode
     ${buildAudienceClauses(courseId, query)}
       AND ${query.state ? `${STATE} = ?` : 'TRUE'}
       AND ${buildCursorCondition(['viewer.name', 'viewer.id'], 'ASC', query.cursor)}
     ORDER BY viewer.name, viewer.id LIMIT ${query.limit + 1}`,
    query.state ? [now, now, query.state] : [now],
  );
}
