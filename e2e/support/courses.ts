import type { Page } from '@playwright/test';
import type { RequestBody, Schemas } from '@/api/types';
import { callApi, createMember, createSession, createTag, type Session } from './api';
import { expect, getButton, launchApp, openTab } from './test';

type CourseInput = RequestBody<'post', '/admin/courses'>;
type Quiz = NonNullable<Schemas['AdminCourseModule']['quiz']>;

export function buildTextLesson(title: string) {
  return { title, kind: 'text', content: `Read **${title}** with care.` } as const;
}

/** A lesson, then ten questions whose correct choice is "Right". */
export const QUIZ_MODULE = {
  title: 'Basics',
  lessons: [buildTextLesson('Rules')],
  quiz: {
    questions: Array.from({ length: 10 }, (_, index) => ({
      prompt: `Prompt ${index + 1}`,
      choices: ['Right', 'Wrong'],
      correctIndex: 0,
    })),
  },
};

/** Publishes a course to a new tag that one new member holds. */
export async function createMemberCourse(input: Partial<CourseInput>, memberName?: string) {
  const admin = await createSession('alex');
  const tagIds = [(await createTag('Training')).id];
  const member = await createMember({ tagIds, name: memberName });
  const course = await callApi(admin, 'post', '/admin/courses', {
    body: { title: 'Forklift basics', status: 'published', tagIds, ...input },
  });
  return { admin, member, course };
}

/** Deletes a test's course and its tags, which would otherwise appear in other tests' screenshots. */
export async function deleteCourse(admin: Session, { id, tagIds }: { id: string; tagIds: string[] }) {
  await callApi(admin, 'delete', '/admin/courses/{id}', { params: { id } });
  for (const tagId of tagIds) {
    await callApi(admin, 'delete', '/admin/tags/{id}', { params: { id: tagId } });
  }
}

export function getQuiz(course: Schemas['AdminCourse']): Quiz {
  const [quiz] = course.modules.flatMap((module) => module.quiz ?? []);
  if (!quiz) {
    throw new Error(`course ${course.id} has no quiz`);
  }
  return quiz;
}

export async function completeLessons(member: Session, course: Schemas['AdminCourse'], count = Infinity) {
  for (const { id } of course.modules.flatMap((module) => module.lessons).slice(0, count)) {
    await callApi(member, 'post', '/lessons/{id}/complete', { params: { id } });
  }
}

/** For a quiz whose correct choices are the first ones. */
export async function failQuiz(member: Session, quiz: Quiz, attemptCount: number) {
  const answers = quiz.questions.map(({ id }) => ({ questionId: id, choiceIndex: 1 }));
  for (let index = 0; index < attemptCount; index += 1) {
    await callApi(member, 'post', '/quizzes/{id}/submit', { params: { id: quiz.id }, body: { answers } });
  }
}

/** Presses the row or card whose text starts with `title`. */
export function pressRow(page: Page, title: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export function continueLearning(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Continue learning' }).click();
}

export async function openLearnTab(page: Page, member: Session): Promise<void> {
  await launchApp(page, member);
  await openTab(page, 'Learn');
}

export async function openCourse(page: Page, member: Session, title: string): Promise<void> {
  await openLearnTab(page, member);
  await pressRow(page, title);
}

/** Answers the questions of `QUIZ_MODULE`. */
export async function answerQuiz(page: Page, correctCount: number): Promise<void> {
  for (let index = 0; index < 10; index += 1) {
    const name = index < correctCount ? 'Right' : 'Wrong';
    await page.getByRole('radiogroup').nth(index).getByRole('radio', { name }).click();
  }
}

export async function shareCertificate(page: Page) {
  await expect(getButton(page, 'Share as image')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share as image').click(),
  ]);
  return download;
}
