import type { Test } from 'supertest';
import type { z } from 'zod';
import type {
  AdminCourse,
  createCourseSchema,
  replaceCourseSchema,
} from '../../src/modules/courses/admin-courses.schemas.ts';
import { requireSuccess } from '../client.ts';
import { createAdmin, type TestMember } from './members.ts';

type CourseOptions = Partial<z.input<typeof createCourseSchema>>;
type CourseChanges = Partial<z.input<typeof replaceCourseSchema>>;
type ModuleInput = NonNullable<CourseOptions['modules']>[number];

/** The course as an admin reads it, with the ids of its lessons in order. */
export type TestCourse = AdminCourse & { lessonIds: string[] };

export function buildLessons(count: number): ModuleInput['lessons'] {
  return Array.from({ length: count }, (_, index) => ({
    title: `Lesson ${index + 1}`,
    kind: 'text',
    content: 'Text',
  }));
}

/** The first choice of every question is the correct one. */
function buildQuiz(questionCount: number) {
  return {
    questions: Array.from({ length: questionCount }, (_, index) => ({
      prompt: `Question ${index + 1}`,
      choices: ['Correct', 'Incorrect'],
      correctIndex: 0,
    })),
  };
}

export function buildModule(lessonCount: number, questionCount = 0): ModuleInput {
  return {
    title: 'Basics',
    lessons: buildLessons(lessonCount),
    quiz: questionCount > 0 ? buildQuiz(questionCount) : null,
  };
}

/** Returns the modules of a saved course as an edit sends them. */
export function buildModuleInputs(course: AdminCourse): ModuleInput[] {
  return course.modules.map(({ id, title, lessons, quiz }) => ({
    id,
    title,
    lessons: lessons.map(({ media, ...lesson }) => ({ ...lesson, fileId: media?.fileId })),
    quiz: quiz && { questions: quiz.questions },
  }));
}

async function saveCourse(request: Test): Promise<TestCourse> {
  const course = await requireSuccess<AdminCourse>(request);
  return {
    ...course,
    lessonIds: course.modules.flatMap((module) => module.lessons.map((lesson) => lesson.id)),
  };
}

/** Publishes a course of two text lessons to everyone, unless `options` says otherwise. */
export async function createCourse(options: CourseOptions = {}, admin?: TestMember): Promise<TestCourse> {
  const { client } = admin ?? (await createAdmin());
  return saveCourse(
    client.post('/admin/courses', {
      title: 'Safety',
      status: 'published',
      modules: [buildModule(2)],
      ...options,
    }),
  );
}

/** Publishes a course of one lesson and one quiz. */
export async function createQuizCourse(questionCount = 10, options: CourseOptions = {}) {
  const course = await createCourse({ modules: [buildModule(1, questionCount)], ...options });
  const quiz = course.modules[0]?.quiz;
  if (!quiz) {
    throw new Error(`module 0 of course ${course.id} has no quiz`);
  }
  return { course, quiz };
}

export async function editCourse(course: AdminCourse, changes: CourseChanges): Promise<TestCourse> {
  const { client } = await createAdmin();
  return saveCourse(
    client.put(`/admin/courses/${course.id}`, { modules: buildModuleInputs(course), ...changes }),
  );
}

export function deleteLessons(
  course: AdminCourse,
  lessonIds: string[],
  changes: CourseChanges = {},
): Promise<TestCourse> {
  const modules = buildModuleInputs(course).map((module) => ({
    ...module,
    lessons: module.lessons.filter(({ id }) => !id || !lessonIds.includes(id)),
  }));
  return editCourse(course, { modules, ...changes });
}

export async function completeLessons(member: TestMember, lessonIds: string[]): Promise<void> {
  for (const lessonId of lessonIds) {
    await requireSuccess(member.client.post(`/lessons/${lessonId}/complete`));
  }
}

interface TestQuiz {
  id: string;
  questions: { id: string }[];
}

export function buildAnswers(quiz: TestQuiz, correctCount: number) {
  return quiz.questions.map(({ id }, index) => ({
    questionId: id,
    choiceIndex: index < correctCount ? 0 : 1,
  }));
}

export function submitQuiz(member: TestMember, quiz: TestQuiz, correctCount: number): Test {
  return member.client.post(`/quizzes/${quiz.id}/submit`, { answers: buildAnswers(quiz, correctCount) });
}

/** Makes one attempt per element of `correctCounts`. */
export async function attemptQuiz(
  member: TestMember,
  quiz: TestQuiz,
  correctCounts: number[],
): Promise<void> {
  for (const correctCount of correctCounts) {
    await requireSuccess(submitQuiz(member, quiz, correctCount));
  }
}

export function getCourse(member: TestMember, course: { id: string }) {
  return requireSuccess(member.client.get(`/courses/${course.id}`));
}
