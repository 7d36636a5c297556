import type { Page } from '@playwright/test';
import type { RequestBody } from '@/api/types';
import { callApi, createMember, createSession, createTag, type Session } from './api';
import { expect, getButton, getText, launchApp, openAdminSection } from './test';

/** Creates a complete draft course with a unique title, for a tag of its own. */
export async function createDraftCourse(fields: Partial<RequestBody<'post', '/admin/courses'>> = {}) {
  const tag = await createTag('Yard');
  const admin = await createMember({ name: 'Noa Lind', role: 'admin' });
  const lessons = ['Chock the wheels', 'Lower the ramp'].map(
    (title) => ({ title, kind: 'text', content: 'Check it twice.' }) as const,
  );
  const questions = [{ prompt: 'What comes first?', choices: ['The chocks', 'The ramp'], correctIndex: 0 }];
  const course = await callApi(await createSession('lia'), 'post', '/admin/courses', {
    body: {
      title: `Loading at ${tag.name}`,
      tagIds: [tag.id],
      modules: [{ title: 'Arrival', lessons, quiz: { questions } }],
      ...fields,
    },
  });
  return { admin, tag, course };
}

export async function openCourseList(page: Page, admin: Session): Promise<void> {
  await launchApp(page, admin);
  await openAdminSection(page, 'Courses');
}

/** Scrolls the list until the course is mounted, since other tests add newer courses above it. */
export async function chooseCourseAction(page: Page, title: string, action: string): Promise<void> {
  const menuButton = getButton(page, `Actions for ${title}`);
  await expect(page.getByRole('button', { name: 'Actions for' }).first()).toBeVisible();
  await expect(async () => {
    if ((await menuButton.count()) === 0) {
      await page.getByRole('button', { name: 'Actions for' }).last().scrollIntoViewIfNeeded();
    }
    await expect(menuButton).toBeVisible({ timeout: 2_000 });
  }).toPass();
  await menuButton.click();
  await getButton(page.getByRole('dialog'), action).click();
}

export async function openBuilder(page: Page, admin: Session, title: string): Promise<void> {
  await openCourseList(page, admin);
  await chooseCourseAction(page, title, 'Edit');
  await expect(getTextbox(page, 'Title')).toHaveValue(title);
}

/** Presses "Save draft" and returns the course as the server then has it. */
export async function saveDraftCourse(page: Page, admin: Session, id: string) {
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'Draft saved')).toBeVisible();
  return callApi(admin, 'get', '/admin/courses/{id}', { params: { id } });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function selectSegment(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function addLesson(
  page: Page,
  kind: 'Reading' | 'Picture' | 'Video',
  title: string,
): Promise<void> {
  await getButton(page, 'Add a lesson to module 1').click();
  await getButton(page.getByRole('dialog'), kind).click();
  await getTextbox(page, 'Lesson title').fill(title);
}
