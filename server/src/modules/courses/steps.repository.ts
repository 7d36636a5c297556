import { insertRow, selectRow, type Database, type SqlBoolean } from '../../database/sql.ts';
import { createId } from '../../lib/ids.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import type { AdminQuestion } from './admin-courses.schemas.ts';

interface StepRow {
  courseId: string;
  courseTitle: string;
}

interface LessonStepRow extends StepRow {
  title: string;
  isCompleted: SqlBoolean;
}

export interface QuizStepRow extends StepRow {
  moduleId: string;
  moduleTitle: string;
  passScore: number;
  questions: AdminQuestion[];
  bestScore: number | null;
  todayAttemptCount: number;
}

const STEP_COLUMNS = 'steps.course_id AS courseId, content_items.title AS courseTitle';

function buildVisibleStepTables(userId: string): string {
  return `course_steps AS steps JOIN content_items ON content_items.id = steps.course_id ${buildVisibilityJoin(userId)}`;
}

export function findVisibleLesson(database: Database, userId: string, lessonId: string) {
  return selectRow<LessonStepRow>(
    database,
    `SELECT ${STEP_COLUMNS}, lessons.title,
       EXISTS (SELECT 1 FROM step_completions
               WHERE user_id = viewer.id AND course_id = steps.course_id AND step_id = steps.id) AS isCompleted
     FROM ${buildVisibleStepTables(userId)} JOIN lessons ON lessons.id = steps.id
     WHERE steps.id = ?`,
    [lessonId],
  );
}

export function findVisibleQuiz(database: Database, userId: string, quizId: string, localDate: string) {
  return selectRow<QuizStepRow>(
    database,
    `SELECT ${STEP_COLUMNS}, modules.id AS moduleId, modules.title AS moduleTitle,
       courses.pass_score AS passScore, quizzes.questions,
       (SELECT MAX(score) FROM quiz_attempts WHERE user_id = viewer.id AND quiz_id = steps.id) AS bestScore,
       (SELECT COUNT(*) FROM quiz_attempts
        WHERE user_id = viewer.id AND quiz_id = steps.id AND local_date = ?) AS todayAttemptCount
     FROM ${buildVisibleStepTables(userId)}
     JOIN quizzes ON quizzes.id = steps.id
     JOIN course_modules AS modules ON modules.id = steps.module_id
     JOIN courses ON courses.id = steps.course_id
     WHERE steps.id = ?`,
    [localDate, quizId],
  );
}

export function insertQuizAttempt(
  database: Database,
  attempt: { userId: string; quizId: string; score: number; localDate: string; createdAt: Date },
): Promise<void> {
  return insertRow(database, 'quiz_attempts', {
    id: createId(),
    user_id: attempt.userId,
    quiz_id: attempt.quizId,
    score: attempt.score,
    local_date: attempt.localDate,
    created_at: attempt.createdAt,
  });
}
