import {
  buildValueList,
  executeStatement,
  selectRows,
  updateRow,
  type Database,
} from '../../database/sql.ts';
import { buildMediaColumn, type MediaRow } from '../media/media.repository.ts';
import type { AdminQuestion } from './admin-courses.schemas.ts';
import type { LessonSummary, ModuleSummary } from './courses.schemas.ts';

export interface StoredLesson extends LessonSummary {
  content: string;
  fileId: string | null;
  youtubeUrl: string | null;
}

export interface LessonRow extends StoredLesson {
  media: MediaRow | null;
}

export interface StoredModule<Lesson = StoredLesson> {
  id: string;
  title: string;
  lessons: Lesson[];
  quiz: { id: string; questions: AdminQuestion[] } | null;
}

const LESSON_FIELDS = `'id', lessons.id, 'title', lessons.title, 'kind', lessons.kind, 'content', lessons.content,
  'fileId', lessons.file_id, 'youtubeUrl', lessons.youtube_url, 'media', ${buildMediaColumn('lessons.file_id')}`;
const QUIZ_SUMMARY_FIELDS = "'id', quizzes.id, 'questionCount', quizzes.question_count";
const QUIZ_FIELDS = "'id', quizzes.id, 'questions', quizzes.questions";

interface StepRow<Quiz> {
  moduleId: string;
  moduleIndex: number;
  moduleTitle: string;
  stepIndex: number;
  lesson: LessonRow | null;
  quiz: Quiz | null;
}

interface ModuleRow<Quiz> {
  id: string;
  courseId: string;
  title: string;
  lessons: LessonRow[];
  quiz: Quiz | null;
}

/** Returns the modules of the course in order, with the given JSON_OBJECT arguments for their quizzes. */
async function selectModules<Quiz>(
  database: Database,
  courseId: string,
  quizFields: string,
): Promise<ModuleRow<Quiz>[]> {
  const rows = await selectRows<StepRow<Quiz>>(
    database,
    `SELECT modules.id AS moduleId, modules.sort_index AS moduleIndex,
       modules.title AS moduleTitle, steps.sort_index AS stepIndex,
       IF(lessons.id IS NULL, NULL, JSON_OBJECT(${LESSON_FIELDS})) AS lesson,
       IF(quizzes.id IS NULL, NULL, JSON_OBJECT(${quizFields})) AS quiz
     FROM course_modules AS modules
     LEFT JOIN course_steps AS steps ON steps.module_id = modules.id
     LEFT JOIN lessons ON lessons.id = steps.id
     LEFT JOIN quizzes ON quizzes.id = steps.id
     WHERE modules.course_id = ?`,
    [courseId],
  );
  // ORDER BY would copy the JSON values into MySQL's sort buffer, which a long lesson or quiz overflows.
  rows.sort((first, second) => first.moduleIndex - second.moduleIndex || first.stepIndex - second.stepIndex);

  const modulesById = new Map<string, ModuleRow<Quiz>>();
  for (const { moduleId, moduleTitle, lesson, quiz } of rows) {
    const module = modulesById.get(moduleId) ?? {
      id: moduleId,
      courseId,
      title: moduleTitle,
      lessons: [],
      quiz: null,
    };
    if (lesson) {
      module.lessons.push(lesson);
    }
    module.quiz ??= quiz;
    modulesById.set(moduleId, module);
  }
  return [...modulesById.values()];
}

type QuizSummary = NonNullable<ModuleSummary['quiz']>;
export type MemberModuleRow = ModuleRow<QuizSummary>;

/** Reads the lessons whole, and no question. */
export function selectMemberModules(database: Database, courseId: string): Promise<MemberModuleRow[]> {
  return selectModules(database, courseId, QUIZ_SUMMARY_FIELDS);
}

export function selectAdminModules(database: Database, courseId: string): Promise<StoredModule<LessonRow>[]> {
  return selectModules(database, courseId, QUIZ_FIELDS);
}

async function upsertRows(
  database: Database,
  table: 'course_modules' | 'course_steps' | 'lessons' | 'quizzes',
  rows: Record<string, string | number | null>[],
): Promise<void> {
  if (rows[0]) {
    const columns = Object.keys(rows[0]);
    const assignments = columns.map((column) => `${column} = incoming.${column}`);
    await executeStatement(
      database,
      `INSERT INTO ${table} (??) VALUES ? AS incoming ON DUPLICATE KEY UPDATE ${assignments.join(', ')}`,
      [columns, rows.map((row) => columns.map((column) => row[column]))],
    );
  }
}

async function deleteOtherRows(
  database: Database,
  table: 'course_modules' | 'course_steps',
  courseId: string,
  keptRows: { id: string }[],
): Promise<void> {
  const keptIds = keptRows.map((row) => row.id);
  await executeStatement(
    database,
    `DELETE FROM ${table} WHERE course_id = ? ${keptIds.length > 0 ? `AND id NOT IN (${buildValueList(keptIds)})` : ''}`,
    [courseId],
  );
}

function summarizeModule({ id, title, lessons, quiz }: StoredModule): ModuleSummary {
  return {
    id,
    title,
    lessons: lessons.map((lesson) => ({ id: lesson.id, title: lesson.title, kind: lesson.kind })),
    quiz: quiz && { id: quiz.id, questionCount: quiz.questions.length },
  };
}

/** Makes `modules` the whole structure of the course. A step that keeps its id keeps its completions. */
export async function replaceModules(
  database: Database,
  courseId: string,
  modules: StoredModule[],
): Promise<void> {
  const moduleRows = modules.map(({ id, title }, index) => ({
    id,
    title,
    course_id: courseId,
    sort_index: index,
  }));
  const stepRows = modules.flatMap(({ id: moduleId, lessons, quiz }) =>
    [
      ...lessons.map(({ id }) => ({ id, kind: 'lesson' })),
      ...(quiz ? [{ id: quiz.id, kind: 'quiz' }] : []),
    ].map((step, index) => ({ ...step, course_id: courseId, module_id: moduleId, sort_index: index })),
  );
  const lessonRows = modules
    .flatMap((module) => module.lessons)
    .map(({ id, title, kind, content, fileId, youtubeUrl }) => ({
      id,
      title,
      kind,
      content,
      file_id: fileId,
      youtube_url: youtubeUrl,
    }));
  const quizRows = modules.flatMap(({ quiz }) =>
    quiz ? [{ id: quiz.id, questions: JSON.stringify(quiz.questions) }] : [],
  );

  await upsertRows(database, 'course_modules', moduleRows);
  await upsertRows(database, 'course_steps', stepRows);
  await upsertRows(database, 'lessons', lessonRows);
  await upsertRows(database, 'quizzes', quizRows);
  // Deletion comes last, because a lesson may have moved out of a removed module.
  await deleteOtherRows(database, 'course_steps', courseId, stepRows);
  await deleteOtherRows(database, 'course_modules', courseId, moduleRows);
  await updateRow(database, 'courses', courseId, {
    step_count: stepRows.length,
    outline: JSON.stringify(modules.map(summarizeModule)),
  });
}
