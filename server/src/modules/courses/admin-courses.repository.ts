import {
  buildCursorCondition,
  escapeValue,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
} from '../../database/sql.ts';
import type { AdminCoursesQuery } from './admin-courses.schemas.ts';
import { COURSE_COLUMNS, COURSE_TABLES, type CourseRow } from './courses.repository.ts';

export interface AdminCourseRow extends CourseRow {
  moduleCount: number;
  lessonCount: number;
  quizCount: number;
  certificateCount: number;
  version: number;
  editorName: string;
  updatedAt: Date;
}

const ADMIN_COURSE_SELECT = `SELECT ${COURSE_COLUMNS}, courses.version, content_items.updated_at AS updatedAt,
    (SELECT name FROM users WHERE id = courses.editor_id) AS editorName,
    (SELECT COUNT(*) FROM course_modules WHERE course_id = courses.id) AS moduleCount,
    (SELECT COUNT(*) FROM course_steps WHERE course_id = courses.id AND kind = 'lesson') AS lessonCount,
    (SELECT COUNT(*) FROM course_steps WHERE course_id = courses.id AND kind = 'quiz') AS quizCount,
    (SELECT COUNT(*) FROM certificates WHERE course_id = courses.id) AS certificateCount
  FROM ${COURSE_TABLES}`;

export function findAdminCourse(database: Database, id: string): Promise<AdminCourseRow | undefined> {
  return selectRow<AdminCourseRow>(database, `${ADMIN_COURSE_SELECT} WHERE courses.id = ?`, [id]);
}

export function selectAdminCourses(database: Database, query: AdminCoursesQuery): Promise<AdminCourseRow[]> {
  // The derived table keeps the counts from being computed for courses outside the page.
  return selectRows<AdminCourseRow>(
    database,
    `${ADMIN_COURSE_SELECT}
     JOIN (SELECT id FROM content_items
           WHERE kind = 'course' AND ${query.status ? `status = ${escapeValue(query.status)}` : 'TRUE'}
             AND ${buildCursorCondition(['created_at', 'id'], 'DESC', query.cursor)}
           ORDER BY created_at DESC, id DESC LIMIT ${query.limit + 1}) AS page ON page.id = courses.id
     ORDER BY content_items.created_at DESC, content_items.id DESC`,
  );
}

interface CourseFields {
  description: string;
  coverFileId: string | null;
  passScore: number;
  dueDayCount: number | null;
  version: number;
  editorId: string;
}

function getColumnValues(fields: Partial<CourseFields>) {
  return {
    description: fields.description,
    cover_file_id: fields.coverFileId,
    pass_score: fields.passScore,
    due_day_count: fields.dueDayCount,
    version: fields.version,
    editor_id: fields.editorId,
  };
}

export function insertCourse(database: Database, id: string, fields: CourseFields): Promise<void> {
  return insertRow(database, 'courses', { id, ...getColumnValues(fields) });
}

export function updateCourseRow(
  database: Database,
  id: string,
  changes: Partial<CourseFields>,
): Promise<void> {
  return updateRow(database, 'courses', id, getColumnValues(changes));
}
